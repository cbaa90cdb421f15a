import { MAX_PIECES } from './control-ids';

/** A sentence as a model reads it. */
export interface Source {
  ids: number[];
}

export interface Search {
  source: Source;
  /** How many translations to follow. With 1, the likeliest piece is taken at every step. */
  width: number;
}

export interface Written {
  ids: number[];
  finished: boolean;
}

/** For each search, its translations, best first. */
export type SearchResult = Written[][];

/** No sound translation is longer than this, so a loop is stopped here. */
export function roomFor({ ids }: Source): number {
  return Math.min(MAX_PIECES, 2 * ids.length + 10);
}

/** Leaves room for a translation half as long again. */
const MAX_SENTENCE_PIECES = 80;

export function fitsSearch(text: string, split: (text: string) => unknown[]): boolean {
  return text.length < MAX_SENTENCE_PIECES || split(text).length <= MAX_SENTENCE_PIECES;
}
