import { fold, otherLanguage } from '@lorito/contract';
import { everyWording, type Sentence } from '../../engines/translation/engine';
import { phrasesInto } from '../../engines/translation/offers/phrase-table';
import { widestGap } from '../check/gaps';
import { read, type Reading } from '../check/reading';
import type { References } from '../context';
import { suits } from '../suits';
import { wordsOf } from '../words';

/** The surprise of lacking one word whose listed translations the corpus uses nine times in ten. */
const LOST_WORD = 1.6;
/** A word that does not exist is about as bad as a lost one. */
const MADE_UP_WORD = 0.5;

/** Grounds for another try that are too weak for a warning. Together they weigh less than any fault. */
export function doubtOf(
  sentence: Sentence,
  source: Reading,
  translation: string,
  references: References,
): number {
  const tokens = source.tokens.filter(
    ({ start, end }) => !sentence.hints?.some(({ term }) => term.includes(source.text.slice(start, end))),
  );
  const { surprise } = widestGap({ ...source, tokens }, read(translation, sentence.target));
  const lostWord = surprise > LOST_WORD ? 1 - 1 / surprise : 0;
  const madeUp = hasMadeUpWord(sentence, translation, references) ? MADE_UP_WORD : 0;
  return Number(!suits(sentence, translation, references)) + Math.max(lostWord, madeUp);
}

/** The model builds words from pieces, and some are in neither its corpus, the dictionary, the source nor a hint. */
function hasMadeUpWord(
  { text, target, hints = [] }: Sentence,
  translation: string,
  { dictionary }: References,
): boolean {
  if (!dictionary) return false;
  const given = fold([text, ...hints.flatMap(everyWording)].join(' '));
  return wordsOf(translation)
    .map((word) => word.replace(/'s$/, ''))
    .some(
      (word) =>
        !phrasesInto(otherLanguage(target)).findWord(word).votes &&
        !dictionary.knows(word, target) &&
        !given.includes(fold(word)),
    );
}
