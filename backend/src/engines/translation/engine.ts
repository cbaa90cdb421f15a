import type { EngineHealth, Formality, Language, SpanishRegion } from '@lorito/contract';

/** Source words as they are written, and the translation wanted for them. */
export interface Hint {
  term: string;
  meaning: string;
  /** Other forms of the meaning, any of which will do. */
  wordings?: string[];
}

/** The meaning first, and no wording twice. */
export function everyWording({ meaning, wordings = [] }: Hint): string[] {
  return [...new Set([meaning, ...wordings])];
}

export interface Sentence {
  /** One clean sentence that `fits`: Latin-1, € and placeholders only, and not all in capitals. */
  text: string;
  target: Language;
  formality?: Formality;
  region?: SpanishRegion;
  hints?: Hint[];
}

export interface Candidate {
  text: string;
  /** False when the model ran out of room, which means that it was looping. */
  finished: boolean;
}

/** Private-use characters that the model copies through, to stand for what it cannot read. */
export const PLACEHOLDERS = Array.from({ length: 8 }, (_, index) => String.fromCharCode(0xe000 + index));

export interface TranslationEngine {
  health(): EngineHealth;
  /** Sentences that no worker has started on. */
  waiting(): number;
  /** Whether a text is short enough to be one `Sentence`. */
  fits(text: string): boolean;
  /** The likeliest translation of each. Give it a whole request at once: it batches, and puts short requests first. */
  translate(sentences: Sentence[], signal?: AbortSignal): Promise<Candidate[]>;
  /** Several translations of each, best first, from a search that costs about four times as much. */
  alternatives(sentences: Sentence[], signal?: AbortSignal): Promise<Candidate[][]>;
  close(): Promise<void>;
}
