import { fold, type Language } from '@lorito/contract';
import { isShouted } from '../clean/capitals';
import type { Dictionary } from '../dictionary';
import { detachPronouns } from '../dictionary/spanish/pronouns';
import { givesOrder } from '../formality';
import { isUnitSymbol } from '../numbers/units';
import { findNames } from '../protect/names';
import { capitaliseLike, LETTER, startsUpper, whole, WORD, wordsOf } from '../words';

const PLAIN_DASH = / -(?: |(?=[.,]))/g;
const GERUND = new RegExp(whole(`[${LETTER}]+(?:ando|[iy]endo)[a-z]{2,6}`), 'g');
const ORDER_OR_GERUND = new RegExp(
  `(?<=^¡?|[,;:] | y |[Pp]or favor |[Ll]uego )[${LETTER}]+|${GERUND.source}`,
  'g',
);

/** Answers capitals with capitals. "mg" stays as the source has it, and "µg" never becomes what looks like "MG". */
export function restoreCapitals(source: string, translation: string): string {
  if (!isShouted(source)) return translation;
  const symbols = new Set(wordsOf(source).filter(isUnitSymbol));
  return translation.replace(/\p{L}+/gu, (word) =>
    symbols.has(word) || word.includes('µ') ? word : word.toUpperCase(),
  );
}

/** The model is apt to add or drop the accent of a name. */
export function restoreNames(source: string, translation: string, language: Language): string {
  const words = findNames(source, language).flatMap(({ start, end }) => wordsOf(source.slice(start, end)));
  if (words.length === 0) return translation;
  const spellings = new Map(words.map((word) => [fold(word), word]));
  return translation.replace(WORD, (word) => {
    const name = word.replace(/'s$/, '');
    return startsUpper(word) ? (spellings.get(fold(name)) ?? name) + word.slice(name.length) : word;
  });
}

/** The model joins a pronoun to a verb without the accent that the verb then needs, as in "pongalo". */
export function restoreStress(source: string, spanish: string, dictionary: Dictionary): string {
  // Elsewhere such a word may be a noun that the dictionary lacks, as "corrales" and "remate" are.
  return spanish.replace(givesOrder(source) ? ORDER_OR_GERUND : GERUND, (word) => {
    const typed = word.toLowerCase();
    if (detachPronouns(typed).length === 0 || source.includes(word)) return word;
    const [spelling, another] = dictionary.spellings(typed, 'es');
    return spelling && !another && spelling !== typed ? capitaliseLike(word, spelling) : word;
  });
}

/** The model was given " - " for each dash. */
export function restoreDashes(source: string, translation: string): string {
  const dashes = source.match(/ ?(?<!\d)— ?| [-–] /g);
  if (!dashes || dashes.length !== translation.match(PLAIN_DASH)?.length) return translation;
  return translation.replace(PLAIN_DASH, (plain) => dashes.shift() ?? plain);
}
