import { MAX_PIECES } from './control-ids';

/** A sentence as a model reads it. */
export interface Source {
  ids: number[];
}

export interface Breadth {
  /** The most translations to follow at once. */
  width: number;
  /** One is dropped when its log probability falls this far behind the best one's. */
  margin: number;
  /** What a sentence then costs, against following one translation. */
  cost: number;
}

/** Few choices are close, so following only those finds most of what a wide search would. */
export const CLOSE_CALLS: Breadth = { width: 3, margin: 0.4, cost: 1 };
export const WIDE: Breadth = { width: 5, margin: Infinity, cost: 3 };

export interface Search {
  source: Source;
  breadth: Breadth;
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
