import { ORNAMENT } from '../protect/masks';
import { keep, splitAtGaps, type Piece } from './pieces';

export const LINE_BREAK = /(\r\n|[\n-\r\x85\u2028\u2029])/;

/** A bullet, a number, a letter, a tick box or a mark of quoting, and the white space around it. */
export const LIST_MARK = new RegExp(
  String.raw`^\s*(?:(?:[-*+·>#]{1,6}\s|[-*·](?=\p{L}[^*]*$)|[–—>${ORNAMENT}]|\[[ xX]?\]|\(?(?:\d{1,3}(?:\.\d{1,2}){0,3}|[a-zA-H]|[ivx]{2,4}|[IVX]{1,4})(?:\.-|[.)])\s|\d{1,2}(?:\.-|[.)])(?=\p{Lu}))\s*){1,4}`,
  'u',
);

/** What parts the cells of a row: a tab, a wide space, a bar, or a line of dots or dashes. */
export const CELL_GAP = /(\t| {4,}|\||(?:\. ?){4,}|[_·=*~-]{3,}| · )/;

/** Parts a text's layout from its lines and cells. */
export function splitLines(text: string): Piece[] {
  return text.split(LINE_BREAK).flatMap((line) => {
    const mark = LIST_MARK.exec(line)?.[0] ?? '';
    return [...keep(mark), ...splitAtGaps(line.slice(mark.length), CELL_GAP)];
  });
}
