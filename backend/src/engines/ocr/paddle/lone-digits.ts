import { rotate } from '../geometry';
import { ratio } from '../numbers';
import { CONFIDENCE, type Picture, type TextLine } from '../reader';
import { angleOf, aspectOf, coveredShare, overlap, spineAt, thicknessOf, type Ribbon } from '../ribbon';
import { findLines } from '../tesseract/find-lines';
import { cutStrip } from '../tesseract/strip';
import { pointing, type Recognise } from '../upright';

const isShortNumber = ({ text, confidence }: TextLine): boolean =>
  /^[1-9]\d?$/.test(text) && confidence > CONFIDENCE.sure;

/**
 * The detector overlooks a digit that stands alone, or the 1 of a 13, and many menus print whole prices so. Where
 * it has found such a number, the built-in line finder goes over that column again.
 */
export async function withLoneDigits(
  picture: Picture,
  found: TextLine[],
  recognise: Recognise,
): Promise<TextLine[]> {
  const numbers = found.filter(isShortNumber).map(({ ribbon }) => ribbon);
  if (numbers.length === 0) return found;
  const settled = found.filter(({ text }) => text.length > 1).map(({ ribbon }) => ribbon);
  const candidates = findLines(picture)
    .filter((ribbon) => aspectOf(ribbon) < 2 && numbers.some((number) => sharesColumn(ribbon, number)))
    .filter((ribbon) => coveredShare(ribbon, settled) < 0.3)
    .map((ribbon) => cutStrip(picture, pointing(ribbon, angleOf(numbers[0])), settled).ribbon);

  let lines = found;
  for (const line of (await recognise(candidates)).filter(isShortNumber)) {
    const rivals = lines.filter(({ ribbon }) => overlap(ribbon, line.ribbon));
    if (rivals.some((rival) => rival.confidence > CONFIDENCE.sure && rival.text.length >= line.text.length))
      continue;
    lines = [...lines.filter((other) => !rivals.includes(other)), line];
  }
  return lines;
}

function sharesColumn(ribbon: Ribbon, number: Ribbon): boolean {
  const [a, b] = [ribbon, number].map((each) => rotate(spineAt(each, 0.5), -angleOf(number)));
  const leeway = thicknessOf(number) + 0.15 * Math.abs(a[1] - b[1]);
  return (
    Math.abs(a[0] - b[0]) < leeway &&
    Math.abs(Math.cos(angleOf(ribbon) - angleOf(number))) > 0.9 &&
    ratio(thicknessOf(ribbon), thicknessOf(number)) < 1.6
  );
}
