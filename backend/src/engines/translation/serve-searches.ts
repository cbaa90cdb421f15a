import { serveJobs } from '../workers/serve-jobs';
import { beamSearch } from './beam-search';
import { greedySearch } from './greedy-search';
import type { Network } from './network';
import type { SearchJob, SearchResult } from './search';

const SEARCHES = { greedy: greedySearch, beam: beamSearch };

/** The body of a translation worker. */
export function serveSearches(load: (folder: string) => Promise<Network>): Promise<void> {
  return serveJobs<string, SearchJob, SearchResult>(async (folder) => {
    const network = await load(folder);
    return ({ search, sources }, cancelled) => SEARCHES[search](network, sources, cancelled);
  });
}
