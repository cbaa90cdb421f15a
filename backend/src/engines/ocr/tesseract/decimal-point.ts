import { boundsAlong, findBlobs } from '../blobs';
import { centreOf, heightOf } from '../geometry';
import type { Plane } from '../plane';

/**
 * Tesseract sometimes skips a small point or comma, which makes 12,2 into 122. Where each character that it read
 * is a mark of its own on the strip, a low speck between two digits is put back.
 */
export function withDecimalPoint(text: string, { values, width, height }: Plane): string {
  if (!/^\p{Sc}?\d{2,5} ?[\p{Sc}g]?$/u.test(text)) return text;
  const marks = findBlobs({ values: values.map((shade) => Number(shade < 128)), width, height }, 8)
    .map((blob) => boundsAlong(blob, 0))
    .sort((a, b) => centreOf(a)[0] - centreOf(b)[0]);
  const characters = [...text.matchAll(/\S/gu)];
  const at = marks.findIndex((mark) => heightOf(mark) < 0.3 * height && mark.top > 0.5 * height);
  if (marks.length !== characters.length + 1 || at < 1 || at >= characters.length) return text;

  const { index } = characters[at];
  if (!/^\d\d/.test(text.slice(index - 1))) return text;
  const hangsBelow = marks[at].bottom > marks[at - 1].bottom + 0.04 * height;
  return text.slice(0, index) + (hangsBelow ? ',' : '.') + text.slice(index);
}
