import { serveJobs } from '../workers/serve-jobs';
import { beamSearch } from './beam-search';
import type { Network } from './network';
import type { Search, SearchResult } from './search';

/** The body of a translation worker. */
export function serveSearches(load: (folder: string) => Promise<Network>): Promise<void> {
  return serveJobs<string, Search[], SearchResult>(async (folder) => {
    const network = await load(folder);
    return (searches, cancelled) => beamSearch(network, searches, cancelled);
  });
}
