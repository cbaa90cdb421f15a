import { sum } from './numbers';
import { aspectOf, type Ribbon } from './ribbon';

/** About two full pages of a book. More could not be read and translated while the user waits. */
export const MOST_CHARACTERS = 10_000;
/** Each cell of a table is a line, and laying them out takes time that grows with the square of their number. */
export const MOST_LINES = 600;
/** In a stretch of a line that is as long as it is high. */
const CHARACTERS_PER_SQUARE = 3;

export class TooMuchText extends Error {}

export function estimateCharacters(ribbons: Ribbon[]): number {
  return CHARACTERS_PER_SQUARE * sum(ribbons.map(aspectOf));
}

/** Asked before any line is read, so that the refusal is quick and a page is never half read. */
export function requireReadableAmount(ribbons: Ribbon[]): void {
  if (estimateCharacters(ribbons) > MOST_CHARACTERS || ribbons.length > MOST_LINES) throw new TooMuchText();
}
