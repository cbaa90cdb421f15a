import { fold } from '@lorito/contract';
import { type Hint, MAX_HINTS } from '../engines/translation/engine';
import type { Context } from './context';
import { COMMON_WORDS, WORD_NAMES } from './word-lists';
import { startsLower, wordsOf } from './words';

const SHORTEST_HINTED = 4;

/** The glossary's terms first, and then the longest uncommon words for which the dictionary has one meaning only. */
export function hintsFor(text: string, context: Context): Hint[] {
  const { dictionary, glossary, source, region } = context;
  const hints = glossary?.hints(text, context) ?? [];
  const notNames = wordsOf(text).filter(
    (word, place) => startsLower(word) || (place === 0 && !WORD_NAMES.has(fold(word))),
  );
  for (const term of notNames.sort((a, b) => b.length - a.length)) {
    if (hints.length === MAX_HINTS || term.length < SHORTEST_HINTED) break;
    if (COMMON_WORDS[source].has(fold(term)) || hints.some((hint) => hint.term.includes(term))) continue;
    const meaning = dictionary?.soleMeaning(term, source, region);
    if (meaning) hints.push({ term, meaning, optional: true });
  }
  return hints;
}
