import { fold } from '@lorito/contract';
import type { Sentence } from '../../engines/translation/engine';
import type { Context } from '../context';
import { startsLower, WORD, wordsOf } from '../words';

/** A made-up word is taken for a try at a listed one when it starts alike and is about as long. */
const ALIKE = { firstLetters: 5, lengthWithin: 2 };

/** A small model can start a rare noun well and make up the rest: "peniciro" for "penicilina". */
export function restoreSpellings({ text }: Sentence, translation: string, context: Context): string {
  const { dictionary, source, target, region } = context;
  if (!dictionary) return translation;
  const isOnlyNoun = (word: string): boolean =>
    dictionary.lookUp(word, source).every(({ partOfSpeech }) => partOfSpeech === 'noun');

  return translation.replace(WORD, (written) => {
    if (written.length < ALIKE.firstLetters || !startsLower(written) || dictionary.knows(written, target))
      return written;
    for (const word of wordsOf(text)) {
      const listed = dictionary.answer(word, source, region);
      if (listed && isTryAt(listed, written) && isOnlyNoun(word) && !translation.includes(listed))
        return listed;
    }
    return written;
  });
}

function isTryAt(listed: string, written: string): boolean {
  return (
    !listed.includes(' ') &&
    Math.abs(listed.length - written.length) <= ALIKE.lengthWithin &&
    fold(listed).startsWith(fold(written).slice(0, ALIKE.firstLetters))
  );
}
