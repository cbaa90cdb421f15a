import { serveJobs } from '../workers/serve-jobs';
import { beamSearch } from './beam-search';
import { loadGraphs } from './decoding';
import { greedySearch } from './greedy-search';
import type { SearchJob, SearchResult } from './search';

const SEARCHES = { greedy: greedySearch, beam: beamSearch };

await serveJobs<string, SearchJob, SearchResult>(async (folder) => {
  const graphs = await loadGraphs(folder);
  return ({ search, sources }, cancelled) => SEARCHES[search](graphs, sources, cancelled);
});
