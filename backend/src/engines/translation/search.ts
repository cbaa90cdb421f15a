import { MAX_PIECES } from './control-ids';

export type Search = 'greedy' | 'beam';

export interface SearchJob {
  search: Search;
  sources: number[][];
}

export interface Written {
  ids: number[];
  finished: boolean;
}

/** For each source, its translations, best first. */
export type SearchResult = Written[][];

/** No sound translation is longer than this, so a loop is stopped here. */
export function roomFor(source: number[]): number {
  return Math.min(MAX_PIECES, 2 * source.length + 10);
}
