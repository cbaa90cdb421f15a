import { isUnitSymbol } from '../numbers/units';
import { isCode } from '../protect/codes';
import { LETTER, wordsOf } from '../words';

/** A stretch of a text. A text's pieces, joined, are the text. */
export interface Piece {
  text: string;
  /** True of what is not translated: white space, list marks, a price, anything with no words. */
  kept: boolean;
}

const ALPHANUMERIC = new RegExp(`[${LETTER}\\d]+`, 'g');

export function keep(text: string): Piece[] {
  return text ? [{ text, kept: true }] : [];
}

/** A stretch to translate, apart from the white space around it, unless it has no words. */
export function passage(text: string): Piece[] {
  if (!hasWords(text)) return keep(text);
  const start = text.length - text.trimStart().length;
  const words = text.trim();
  return [
    ...keep(text.slice(0, start)),
    { text: words, kept: false },
    ...keep(text.slice(start + words.length)),
  ];
}

/** Splits at a pattern that captures the whole of each gap. */
export function splitAtGaps(text: string, gap: RegExp): Piece[] {
  return text.split(gap).flatMap((part, index) => (index % 2 ? keep(part) : passage(part)));
}

/** Splits further whatever is still to be translated. */
export function refine(pieces: Piece[], split: (text: string) => Piece[]): Piece[] {
  return pieces.flatMap((piece) => (piece.kept ? piece : split(piece.text)));
}

/** "5 kg", "B12" and a lone "x" read the same in both languages. */
export function hasWords(text: string): boolean {
  const hasDigits = /\d/.test(text);
  const words = wordsOf(hasDigits ? text.replace(ALPHANUMERIC, (word) => (isCode(word) ? '' : word)) : text);
  return words.some((word) => {
    if (word.length > 1) return !(hasDigits && isUnitSymbol(word));
    return /[aiyo]/i.test(word) && (!hasDigits || text.includes(` ${word} `));
  });
}
