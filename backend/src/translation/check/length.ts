import type { Warning } from '@lorito/contract';
import { SMALL_WORDS, widestGap } from './gaps';
import { excerptFrom, type Reading } from './reading';

/** In standard deviations of length. */
const TOO_SHORT = 4.1;
const TOO_LONG = 4;
/** What other signs of a loss add to those. */
const WORTH = { fewerClauses: 1, surprise: 0.3 };
/** The variance of the log of a sound translation's length ratio: a floor, and a part that falls with bulk. */
const VARIANCE = { floor: 0.005, overBulk: 1.3 };
/** How much bulkier Spanish is than English that says the same. */
const SPANISH_BULK = 1.08;
/** A word counts for this much on top of its letters. */
const WORD_BULK = 5;
const SMALL_WORD_BULK = 3;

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

/** Finds a translation that is too short to hold all of its source, and quotes the words that it seems to lack. */
export function checkCompleteness(source: Reading, translation: Reading): Warning[] {
  const shortness = -deviation(source, translation);
  if (shortness < 1) return [];
  const [ours, theirs] = [source, translation].map(countClauseMarks);
  const gap = widestGap(source, translation);
  const doubt = shortness + WORTH.fewerClauses * Number(theirs < ours) + WORTH.surprise * gap.surprise;
  return doubt > TOO_SHORT ? [{ kind: 'incomplete', excerpt: excerptFrom(source, gap.start) }] : [];
}

export function isFarTooLong(source: Reading, translation: Reading): boolean {
  return deviation(source, translation) > TOO_LONG;
}
