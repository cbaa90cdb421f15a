import { countCharacters, fold, LIMITS } from '@lorito/contract';
import { graphemeSegments, splitGraphemes } from 'unicode-segmenter/grapheme';

/** How much of the start and of the end an edit left as it was. */
function untouchedEnds(before: string, after: string): { start: number; end: number } {
  const most = Math.min(before.length, after.length);
  let start = 0;
  while (start < most && before[start] === after[start]) start++;
  let end = 0;
  while (start + end < most && before.at(-1 - end) === after.at(-1 - end)) end++;
  return { start, end };
}

/** True when `after` is still the same text being worked on: at least half of `before` is left in it. */
export function isRelated(before: string, after: string): boolean {
  const [earlier, later] = [fold(before), fold(after)];
  const { start, end } = untouchedEnds(earlier, later);
  return later.includes(earlier) || 2 * (start + end) >= earlier.length;
}

/** True when `after` is what is left of `before` part-way through deleting it. */
export function isFragment(before: string, after: string): boolean {
  return after !== before && before.includes(after);
}

function wholeCharactersWithin(text: string, room: number): string {
  let kept = '';
  for (const character of splitGraphemes(text)) {
    room -= countCharacters(character);
    if (room < 0) break;
    kept += character;
  }
  return kept;
}

/** What already stood after the place where `before` was edited, in whole characters. */
function textAfterEdit(before: string, after: string): string {
  const editEnd = before.length - untouchedEnds(before, after).end;
  for (const { index, segment } of graphemeSegments(before)) {
    if (index + segment.length > editEnd && after.endsWith(before.slice(index))) return before.slice(index);
  }
  return '';
}

/** Holds edited text to the limit. It is the new text that is cut, never what was there, and never mid-character. */
export function limitText(after: string, before: string = ''): string {
  if (countCharacters(after) <= LIMITS.textCharacters) return after;
  const tail = isRelated(before, after) ? textAfterEdit(before, after) : '';
  const rest = after.slice(0, after.length - tail.length);
  return wholeCharactersWithin(rest, LIMITS.textCharacters - countCharacters(tail)) + tail;
}
