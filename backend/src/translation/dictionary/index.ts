import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { DictionaryEntry, Language, SpanishRegion } from '@lorito/contract';

import { readTextFiles } from '../data-files';
import { Direction } from './direction';
import { parseFalseFriends, parseMeanings } from './parse';

export interface Dictionary {
  /** The word card for a word or set phrase, in any form and however it was typed. Likeliest entry first. */
  lookUp(text: string, language: Language): DictionaryEntry[];
  /**
   * The translation of a headword or a plural typed alone, in the dictionary's own capitals. Case and missing accents
   * are forgiven. Punctuation, articles and other inflection are not, since the translation would lose them.
   */
  answer(text: string, language: Language, region: SpanishRegion): string | undefined;
  /** Whether this is a headword or a form of one, in any case, with or without its accents. */
  knows(word: string, language: Language): boolean;
  /** The lower-case words that this could be, likeliest first: itself, or itself with its accents put back. */
  spellings(word: string, language: Language): string[];
}

export function loadDictionary(folder: string): Dictionary {
  const meanings = readTextFiles(join(folder, 'words')).flatMap(parseMeanings);
  const falseFriends = readFileSync(join(folder, 'false-friends.txt'), 'utf8');
  const from = {
    en: new Direction('en', meanings, parseFalseFriends(falseFriends, 'en')),
    es: new Direction('es', meanings, parseFalseFriends(falseFriends, 'es')),
  };
  return {
    lookUp: (text, language) => from[language].lookUp(text),
    answer: (text, language, region) => from[language].answer(text, region),
    knows: (word, language) => from[language].knows(word),
    spellings: (word, language) => from[language].spellings(word),
  };
}
