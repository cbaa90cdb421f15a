import type { Sentence } from '../../engines/translation/engine';
import { widestGap } from '../check/gaps';
import { read, type Reading } from '../check/reading';
import type { References } from '../context';
import { suits } from '../suits';

/** The surprise of lacking one word whose listed translations the corpus uses nine times in ten. */
const LOST_WORD = 1.6;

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
  return Number(!suits(sentence, translation, references)) + (surprise > LOST_WORD ? 1 - 1 / surprise : 0);
}
