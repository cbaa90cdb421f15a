import type { Source } from './search';

/** What a search needs of a translation model. */
export interface Network<Read extends Source = Source> {
  /** The id that a translation grows from. */
  start: number;
  /** The id that ends one. */
  end: number;
  begin(sources: Read[]): Promise<Decoding>;
}

export interface NextPiece {
  id: number;
  logProbability: number;
}

/** Rows of translations that are being written together, a piece at a time. */
export interface Decoding {
  /** Appends one piece to each row, and gives each row's `count` likeliest next pieces. */
  likeliest(ids: number[], count: number): Promise<NextPiece[][]>;
  /** Drops, repeats or reorders rows. */
  keep(rows: number[]): void;
}

/** Shapes change at every run, so remembered memory plans would only pile up. */
export const SESSION_OPTIONS = { intraOpNumThreads: 1, enableMemPattern: false };
