import type { Language, PartOfSpeech, WordSense } from '@lorito/contract';

export type InBothLanguages = Record<Language, string>;

export interface Word extends Pick<WordSense, 'gender' | 'article' | 'regions'> {
  text: string;
  /** Where this meaning stands among the word's meanings. 1 is what the word means when typed alone. */
  rank: number;
  /** "profesora" for "profesor", and the reverse. */
  otherGender?: string;
}

/** One line of the data: a meaning, and the words for it in each language. */
export interface Meaning {
  partOfSpeech: PartOfSpeech;
  words: Record<Language, Word[]>;
  /** The label and examples, as written. They are parsed only when shown, to keep start-up short. */
  notes: string;
}

export interface Notes {
  label?: InBothLanguages;
  /** A label such as "vulgar" is shown even where there is no other meaning to tell this one from. */
  labelWarns: boolean;
  examples: InBothLanguages[];
}

/** One word in one of its meanings. */
export interface Use {
  word: Word;
  meaning: Meaning;
  /** The meaning's place in the data. */
  position: number;
}

export interface Grammar {
  /** Takes and gives lower case. The headword itself may be among the forms. */
  inflect(headword: string, partOfSpeech: PartOfSpeech): string[];
  /** How many first letters every form is sure to share with this one word. It may err low, never high. */
  fixedLetters(word: string): number;
  /** The ways to read a folded word as a verb form with pronouns joined to it. */
  detachPronouns(word: string): { host: string; pronouns: string }[];
  /** Every rightly spelled form of the verb that ends in these pronouns. */
  attachPronouns(verb: string, pronouns: string): string[];
  /** Little words that people type before a headword, and the part of speech that each announces. */
  leadIns: [RegExp, PartOfSpeech][];
}
