/** What a search needs of a translation model. */
export interface Network {
  /** The id that a translation grows from. */
  start: number;
  /** The id that ends one. */
  end: number;
  begin(sources: number[][]): Promise<Decoding>;
}

/** Rows of translations that are being written together, a piece at a time. */
export interface Decoding {
  /** Appends one piece to each row, and gives each row's likeliest next piece. */
  best(ids: number[]): Promise<number[]>;
  /** Appends one piece to each row, and gives each row's score for every next piece. */
  logits(ids: number[]): Promise<Float32Array[]>;
  /** Drops, repeats or reorders rows. */
  keep(rows: number[]): void;
}

/** Shapes change at every run, so remembered memory plans would only pile up. */
export const SESSION_OPTIONS = { intraOpNumThreads: 1, enableMemPattern: false };
