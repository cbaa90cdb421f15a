import type { Language, Warning } from '@lorito/contract';
import { splitClauses } from '../split/clauses';
import { wordSet } from '../words';
import { excerptFrom, type Reading } from './reading';

/** In standard deviations. A translation that also has fewer clauses is doubted sooner. */
const TOO_SHORT = -3.4;
const TOO_SHORT_WITH_FEWER_CLAUSES = -1.7;
const TOO_LONG = 4;
/** The variance of the log of a sound translation's length ratio: a floor, and a part that falls with bulk. */
const VARIANCE = { floor: 0.005, overBulk: 1.3 };
/** How much bulkier Spanish is than English that says the same. */
const SPANISH_BULK = 1.08;
/** A word counts for this much on top of its letters. */
const WORD_BULK = 5;
const SMALL_WORD_BULK = 3;

/** Words that one language needs where the other often has an ending, or nothing. */
const SMALL_WORDS: Record<Language, Set<string>> = {
  en: wordSet(`i you he she it we they i'm i'll i've i'd you're you'll you've he's she's it's we're we'll they're that's there there's
    the a an of to do does did will would have has had been be is are am was were up out on off over that one get got going`),
  es: wordSet('el la los las un una de del a al que se me te le lo nos les en por para es esta ha han he'),
};

const CLAUSE_MARK =
  /[,;:.?!] |\(| - | (?:and|but|or|so|because|y|e|pero|sino|o|u|ni|porque) (?!medi[oa]\b|a half)/g;

/** How much a sentence says, by a measure that changes little in translation. A number is one word however it is written. */
function bulkOf({ tokens, quantities, language }: Reading): number {
  const numbers = quantities.filter(({ form }) => form !== 'loose');
  const bulk = tokens.reduce((sum, { text, start }) => {
    const number = numbers.find((quantity) => quantity.start <= start && start < quantity.end);
    if (number) return sum + (number.start === start ? 2 * WORD_BULK : 0);
    return sum + (SMALL_WORDS[language].has(text) ? SMALL_WORD_BULK : WORD_BULK + text.length);
  }, 1);
  return language === 'es' ? bulk / SPANISH_BULK : bulk;
}

/** How far a translation is from the length expected of it, in standard deviations. Short sentences vary more. */
function deviation(source: Reading, translation: Reading): number {
  const expected = bulkOf(source);
  const variance = VARIANCE.floor + VARIANCE.overBulk / expected;
  return Math.log(bulkOf(translation) / expected) / Math.sqrt(variance);
}

/** The "y" of "treinta y dos" is not one. */
function countClauseMarks({ text, quantities }: Reading): number {
  return [...text.matchAll(CLAUSE_MARK)].filter(
    ({ index }) => !quantities.some(({ start, end }) => start < index && index < end),
  ).length;
}

/** Finds a translation too short to hold all of its source. */
export function checkCompleteness(source: Reading, translation: Reading): Warning[] {
  const [ours, theirs] = [source, translation].map(countClauseMarks);
  if (deviation(source, translation) > (theirs < ours ? TOO_SHORT_WITH_FEWER_CLAUSES : TOO_SHORT)) return [];
  // A model most often stops early.
  const last = splitClauses(source.text).findLast(({ kept }) => !kept)?.text ?? source.text;
  return [{ kind: 'incomplete', excerpt: excerptFrom(source, source.text.lastIndexOf(last)) }];
}

export function isFarTooLong(source: Reading, translation: Reading): boolean {
  return deviation(source, translation) > TOO_LONG;
}
