import type { Language } from '@lorito/contract';
import { append } from '../../lists';
import type { Phrase } from './entries';

export type PhraseIndex = Record<Language, Map<string, Phrase[]>>;

export function indexPhrases(phrases: Phrase[], keysOf: (phrase: Phrase) => Iterable<string>): PhraseIndex {
  const index: PhraseIndex = { en: new Map(), es: new Map() };
  for (const phrase of phrases) {
    for (const key of keysOf(phrase)) append(index[phrase.language], key, phrase);
  }
  return index;
}
