import {
  boundsAround,
  centreOf,
  sharedHeight,
  sharedWidth,
  widthOf,
  type Rect,
} from '../../engines/ocr/geometry';
import { minBy } from '../../engines/ocr/numbers';
import { startsLower } from '../../translation/words';
import { sizeRatio } from '../print';
import type { PlacedLine } from './flatten';
import { endsInPrice, isAmount, startsWithLabel, wordCount } from './wording';

/** Lines side by side that are read as one: the pieces of a widely spaced line, or a dish and its price. */
export interface Row extends Rect {
  lines: PlacedLine[];
  /** The longest of them, which shows how the row is printed. */
  main: PlacedLine;
  text: string;
  /** The text in two parts: its words, and any price or figures that stand apart at its end. */
  label: string;
  amount: string;
}

const ITEM_NUMBER = /^\d{1,2}[.)x]?$/;

export function joinRows(lines: PlacedLine[]): Row[] {
  const rows: PlacedLine[][] = [];
  for (const level of levelsOf(lines)) {
    level.forEach((line, i) => {
      const row = rows[rows.length - 1];
      if (i > 0 && extendsRow(row, line, level[i + 1], lines)) row.push(line);
      else rows.push([line]);
    });
  }
  return withTableHeads(rows.map(toRow));
}

/** The lines at each height, from left to right across the whole page. */
function levelsOf(lines: PlacedLine[]): PlacedLine[][] {
  const links = lines.flatMap((right) =>
    lines
      .filter((left) => isBeside(left, right))
      .map((left) => ({ left, right, cost: separation(left, right) })),
  );
  const next = new Map<PlacedLine, PlacedLine>();
  const following = new Set<PlacedLine>();
  for (const { left, right } of links.sort((a, b) => a.cost - b.cost)) {
    if (next.has(left) || following.has(right)) continue;
    next.set(left, right);
    following.add(right);
  }
  const from = (line: PlacedLine | undefined): PlacedLine[] => (line ? [line, ...from(next.get(line))] : []);
  return lines.filter((line) => !following.has(line)).map(from);
}

function isBeside(left: PlacedLine, right: PlacedLine): boolean {
  const size = Math.min(left.size, right.size);
  return (
    sharedHeight(left, right) > 0.25 * size && right.left > Math.max(centreOf(left)[0], left.right - 2 * size)
  );
}

function separation(left: PlacedLine, right: PlacedLine): number {
  return right.left - left.right + 12 * Math.abs(centreOf(left)[1] - centreOf(right)[1]);
}

function extendsRow(
  row: PlacedLine[],
  right: PlacedLine,
  after: PlacedLine | undefined,
  all: PlacedLine[],
): boolean {
  const left = row[row.length - 1];
  const size = Math.max(left.size, right.size);
  const gap = right.left - left.right;
  if (isAmount(right.text)) {
    const numbersNextItem =
      ITEM_NUMBER.test(right.text) &&
      after &&
      !isAmount(after.text) &&
      after.left - right.right < Math.min(size, gap);
    return !numbersNextItem && sizeRatio(left, right) < 2.2;
  }
  const isPriced = endsInPrice(left.text) || (row.length > 1 && isAmount(left.text));
  if (isPriced && !(startsLower(right.text) && gap < size)) return false;
  if (sizeRatio(left, right) > 1.7 || startsWithLabel(right.text)) return false;
  if (left.text.endsWith(':') || ITEM_NUMBER.test(left.text)) return gap < 5 * size;

  // A wide space inside a paragraph has other lines passing over and under it. A gutter has lines starting at it.
  const nearby = all.filter((line) => line !== right && sharedHeight(line, right) > -3 * size);
  const crossing = nearby.filter(
    (line) => line.left < left.right - size && line.right > right.left + size,
  ).length;
  const starting = nearby.filter((line) => Math.abs(line.left - right.left) < size / 2).length;
  if (crossing >= Math.max(1, Math.min(starting, 3))) return gap < 2 * size;
  return gap < (starting >= 2 ? 0.4 : 1.2) * size;
}

/** The column headings over a row of figures make one row too. */
function withTableHeads(rows: Row[]): Row[] {
  let joined = rows;
  for (const row of rows.filter(({ lines }) => lines.filter(({ text }) => isAmount(text)).length > 1)) {
    const over = joined.filter(
      (other) =>
        other.bottom < centreOf(row)[1] &&
        row.top - other.bottom < 1.5 * row.main.size &&
        sharedWidth(other, row) > 0,
    );
    const areHeads = over.every(
      (head) =>
        !/\d$/.test(head.text) && !head.amount && wordCount(head.text) < 4 && sharedHeight(head, over[0]) > 0,
    );
    if (over.length < 2 || !areHeads) continue;
    const heads = toRow(over.flatMap(({ lines }) => lines).sort((a, b) => a.left - b.left));
    joined = [...joined.filter((other) => !over.includes(other)), heads];
  }
  return joined;
}

/** A tab marks where dots led to a price, and a wide gap counts the same. */
function followOn(before: PlacedLine, line: PlacedLine): string {
  // The last of the dots is often read with the price.
  if (before.text.endsWith('\t')) return line.text.replace(/^\./, '');
  return (line.left - before.right > 0.6 * line.size ? '\t' : ' ') + line.text;
}

function toRow(lines: PlacedLine[]): Row {
  const spaced = lines.map((line, i) => (i > 0 ? followOn(lines[i - 1], line) : line.text));
  const cells = spaced
    .join('')
    .split('\t')
    .map((cell) => cell.trim())
    .filter(Boolean);
  const words = cells.findLastIndex((cell) => !isAmount(cell)) + 1 || cells.length;
  return {
    ...boundsAround(lines),
    lines,
    main: minBy(lines, (line) => (isAmount(line.text) ? 0 : -widthOf(line))) ?? lines[0],
    text: cells.join(' '),
    label: cells.slice(0, words).join(' '),
    amount: cells.slice(words).join(' '),
  };
}
