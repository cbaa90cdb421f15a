import { foldedWordsOf, wordSet } from '../words';

const MAX_PHRASE_WORDS = 8;
/** A loop inside a word, or of full stops. Laughter is none. */
const STUTTER = /(?!a?[jh][aei]|[ei][jh])([a-z]{2,6})\1{2}|\.{4}/;
const JOINERS = wordSet('and or y o');
/** As in "gave her her key", "twenty twenty" and "bigger and bigger". */
const DOUBLES_BY_NATURE = /^(?:(?!the$).{1,3}|that|very|more|less|again|twenty|[a-z]+er)$/;

/** A phrase that is said several times in a row. Places count words. */
export interface Repetition {
  start: number;
  length: number;
  times: number;
}

/** The repetition that takes up the most words. */
export function longestRepetition(words: string[]): Repetition | undefined {
  let longest: Repetition | undefined;
  for (let length = 1; length <= MAX_PHRASE_WORDS; length++) {
    let matched = 0;
    for (let at = length; at < words.length; at++) {
      matched = words[at] === words[at - length] ? matched + 1 : 0;
      if (matched % length === 0 && matched > surplus(longest)) {
        longest = { start: at + 1 - matched - length, length, times: matched / length + 1 };
      }
    }
  }
  return longest;
}

/** Whether a translation repeats itself where its source does not, as in "of the of the" and "chicken and chicken". */
export function repeatsItself(source: string, translation: string): boolean {
  if (STUTTER.test(translation) && !STUTTER.test(source)) return true;
  const theirs = timesRepeated(translation);
  return theirs > 1 && theirs > timesRepeated(source) + Number(hasRepeatedWord(source));
}

function timesRepeated(text: string): number {
  const words = text.toLowerCase().match(/\p{L}+|\d+(?:[., :]\d+)*|\p{Co}/gu) ?? [];
  const times = [words, words.filter((word) => !JOINERS.has(word))].map((each) => {
    const { start = 0, length = 0, times = 1 } = longestRepetition(each) ?? {};
    return times === 2 && DOUBLES_BY_NATURE.test(each.slice(start, start + length).join(' ')) ? 1 : times;
  });
  return Math.max(...times);
}

function hasRepeatedWord(text: string): boolean {
  const stems = foldedWordsOf(text).flatMap((word) => (word.length > 3 ? word.slice(0, 5) : []));
  return new Set(stems).size < stems.length;
}

function surplus(repetition?: Repetition): number {
  return repetition ? repetition.length * (repetition.times - 1) : 0;
}
