import { fold, type Language } from '@lorito/contract';
import { isShouted } from '../clean/capitals';
import { isUnitSymbol } from '../numbers/units';
import { findNames } from '../protect/names';
import { startsUpper, WORD, wordsOf } from '../words';

const PLAIN_DASH = / -(?: |(?=[.,]))/g;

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

/** The model was given " - " for each dash. */
export function restoreDashes(source: string, translation: string): string {
  const dashes = source.match(/ ?(?<!\d)— ?| [-–] /g);
  if (!dashes || dashes.length !== translation.match(PLAIN_DASH)?.length) return translation;
  return translation.replace(PLAIN_DASH, (plain) => dashes.shift() ?? plain);
}
