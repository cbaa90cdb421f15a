import type { Language } from '@lorito/contract';
import type { Phrase } from './entries';

export type PhraseIndex = Record<Language, Map<string, Phrase[]>>;

export function indexPhrases(phrases: Phrase[], keysOf: (phrase: Phrase) => Iterable<string>): PhraseIndex {
  const index: PhraseIndex = { en: new Map(), es: new Map() };
  for (const phrase of phrases) {
    for (const key of keysOf(phrase)) {
      const filed = index[phrase.language].get(key);
      if (filed) filed.push(phrase);
      else index[phrase.language].set(key, [phrase]);
    }
  }
  return index;
}
