import type { Hint } from '../engines/translation/engine';
import { phrasesInto } from '../engines/translation/offers/phrase-table';
import type { Context } from './context';
import { wordingsOf } from './glossary/wordings';
import { spelledNumbers } from './numbers/spelled-out';
import { findNames } from './protect/names';
import { startsLower, wordsOf } from './words';

type Setting = Omit<Context, 'engine' | 'formality'>;

/** Names as they are, the glossary's terms, numbers in words, and the dictionary's meaning for a word that the model's corpus lacks. */
export function hintsFor(text: string, context: Setting): Hint[] {
  const names = findNames(text, context.source).map(({ start, end }) => text.slice(start, end));
  const found = [
    ...names.map((name) => ({ term: name, meaning: name })),
    ...(context.glossary?.hints(text, context) ?? []),
    ...spelledNumbers(text, context.source),
    ...wordsOf(text)
      .filter(
        (word, place) =>
          (place === 0 || startsLower(word)) && !phrasesInto(context.target).findWord(word).votes,
      )
      .flatMap((word) => fromDictionary(word, context)),
  ];
  return found.filter(
    ({ term }, index) => !found.slice(0, index).some((earlier) => earlier.term.includes(term)),
  );
}

function fromDictionary(term: string, { dictionary, source, target, region }: Setting): Hint[] {
  const [entry] = dictionary?.lookUp(term, source) ?? [];
  const meaning =
    entry && dictionary?.answer(entry.partOfSpeech === 'noun' ? term : entry.headword, source, region);
  if (!meaning) return [];
  return [{ term, meaning, ...(entry.partOfSpeech === 'verb' && { wordings: wordingsOf(meaning, target) }) }];
}
