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

/** The indices of the `count` highest values, highest first. */
export function highest(values: Float32Array, count: number): number[] {
  let top: number[] = [];
  let bar = -Infinity;
  for (let index = 0; index < values.length; index++) {
    if (values[index] <= bar) continue;
    top = [...top, index].sort((a, b) => values[b] - values[a]).slice(0, count);
    if (top.length === count) bar = values[top[count - 1]];
  }
  return top;
}

/** Leaves room for a translation half as long again. */
const MAX_SENTENCE_PIECES = 80;

export function fitsSearch(text: string, split: (text: string) => unknown[]): boolean {
  return text.length < MAX_SENTENCE_PIECES || split(text).length <= MAX_SENTENCE_PIECES;
}
