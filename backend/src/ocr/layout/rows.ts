import { boundsOf, centreOf, cornersOf, sharedHeight, widthOf, type Rect } from '../../engines/ocr/geometry';
import { minBy, ratio } from '../../engines/ocr/numbers';
import type { PlacedLine } from './flatten';
import { endsInPrice, isAmount, startsWithLabel } from './wording';

/** Lines side by side that are read as one: the pieces of a widely spaced line, or a dish and its price. */
export interface Row extends Rect {
  lines: PlacedLine[];
  /** The longest of them, which shows how the row is printed. */
  main: PlacedLine;
  text: string;
  /** Whether it ends in a price or a table's figure. */
  hasAmount: boolean;
}

export function joinRows(lines: PlacedLine[]): Row[] {
  const links = lines.flatMap((right) => {
    const candidates = lines.filter((left) => isBeside(left, right));
    return candidates.map((left) => ({ left, right, cost: separation(left, right) }));
  });
  const next = new Map<PlacedLine, PlacedLine>();
  const previous = new Map<PlacedLine, PlacedLine>();
  for (const { left, right } of links.sort((a, b) => a.cost - b.cost)) {
    if (next.has(left) || previous.has(right)) continue;
    next.set(left, right);
    previous.set(right, left);
  }

  const rows: PlacedLine[][] = [];
  for (const first of lines.filter((line) => !previous.has(line))) {
    rows.push([first]);
    for (let left = first, right = next.get(left); right; left = right, right = next.get(left)) {
      if (belongTogether(left, right, next.get(right), lines)) rows[rows.length - 1].push(right);
      else rows.push([right]);
    }
  }
  return rows.map(toRow);
}

function isBeside(left: PlacedLine, right: PlacedLine): boolean {
  const size = Math.min(left.size, right.size);
  return (
    right.left > Math.max(centreOf(left)[0], left.right - 2 * size) && sharedHeight(left, right) > 0.25 * size
  );
}

function separation(left: PlacedLine, right: PlacedLine): number {
  return right.left - left.right + 12 * Math.abs(centreOf(left)[1] - centreOf(right)[1]);
}

function belongTogether(
  left: PlacedLine,
  right: PlacedLine,
  after: PlacedLine | undefined,
  all: PlacedLine[],
): boolean {
  const size = Math.max(left.size, right.size);
  const gap = right.left - left.right;
  if (isAmount(right.text)) {
    const numbersNextItem =
      /^\d{1,2}[.)]?$/.test(right.text) &&
      after &&
      !isAmount(after.text) &&
      after.left - right.right < Math.min(size, gap);
    return !numbersNextItem && ratio(left.size, right.size) < 2.2;
  }
  if (endsInPrice(left.text) && !/^\p{Ll}/u.test(right.text)) return false;
  if (ratio(left.size, right.size) > 1.7 || startsWithLabel(right.text)) return false;
  if (left.text.endsWith(':') || /^\d{1,2}[.)x]?$/.test(left.text)) return gap < 5 * size;

  const within = (reach: number): PlacedLine[] =>
    all.filter((line) => line !== left && line !== right && sharedHeight(line, right) > -reach * size);
  const isSpanned = within(1).some((line) => line.left < left.right - size && line.right > right.left + size);
  const startsColumn = within(4).filter((line) => Math.abs(line.left - right.left) < size / 2).length >= 2;
  return isSpanned ? gap < (startsColumn ? 1 : 1.8) * size : !startsColumn && gap < 1.2 * size;
}

function toRow(lines: PlacedLine[]): Row {
  const text = lines.map((line) => line.text).join(' ');
  return {
    ...boundsOf(lines.flatMap(cornersOf)),
    lines,
    main: minBy(lines, (line) => -widthOf(line)) ?? lines[0],
    text,
    hasAmount: endsInPrice(text) || (lines.length > 1 && isAmount(lines[lines.length - 1].text)),
  };
}
