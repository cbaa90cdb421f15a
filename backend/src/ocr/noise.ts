import { distance } from '../engines/ocr/geometry';
import { ratio } from '../engines/ocr/numbers';
import { angleOf, lengthOf, spineAt } from '../engines/ocr/ribbon';
import { wordsOf } from '../translation/words';
import { isAmount } from './layout/wording';
import type { PrintedLine } from './print';

/**
 * Readers find letters in railings and leaves. A line stays if it is plainly text, or if it could be text and
 * stands near a line that plainly is.
 */
export function withoutNoise(lines: PrintedLine[], isWord: (word: string) => boolean): PrintedLine[] {
  const longestWord = ({ text }: PrintedLine): number =>
    Math.max(
      0,
      ...wordsOf(text)
        .filter(isWord)
        .map((word) => word.length),
    );

  function isPlainlyText(line: PrintedLine): boolean {
    const { text, confidence } = line;
    if (confidence > 0.8 && /[\p{L}\d]{4}|\d[.,:]\d\d/u.test(text)) return true;
    if (confidence > 0.92 && /[\p{Lu}\d]{2}/u.test(text)) return true;
    return confidence > 0.45 && longestWord(line) >= (confidence > 0.85 ? 3 : confidence > 0.65 ? 4 : 5);
  }

  function couldBeText(line: PrintedLine): boolean {
    const { text, confidence } = line;
    if (text.length === 1) return confidence > 0.85 && /[\d%&\p{Sc}yY]/u.test(text);
    if (/\d.*\d|[\p{L}\d]{5}/u.test(text)) return confidence > 0.55;
    return (
      confidence > 0.7 &&
      (isAmount(text) || longestWord(line) >= 2 || (confidence > 0.85 && /\p{L}.*\p{L}/u.test(text)))
    );
  }

  const anchors = new Set(lines.filter(isPlainlyText));
  return lines.filter(
    (line) =>
      anchors.has(line) || (couldBeText(line) && [...anchors].some((anchor) => standsNear(line, anchor))),
  );
}

function standsNear(line: PrintedLine, anchor: PrintedLine): boolean {
  const apart =
    distance(spineAt(line.ribbon, 0.5), spineAt(anchor.ribbon, 0.5)) - lengthOf(anchor.ribbon) / 2;
  return (
    ratio(line.size, anchor.size) < 2.5 &&
    Math.cos(angleOf(line.ribbon) - angleOf(anchor.ribbon)) > 0.95 &&
    // A price may be a page's width from its dish.
    apart < (isAmount(line.text) && (line.confidence > 0.85 || line.text.length > 2) ? 25 : 3) * anchor.size
  );
}
