import type { Box, OcrBlock } from '@lorito/contract';
import {
  boundsAround,
  boundsOf,
  cornersOf,
  direction,
  mapBox,
  meanDirection,
  rotate,
  widthOf,
  type Rect,
} from '../../engines/ocr/geometry';
import { minBy } from '../../engines/ocr/numbers';
import { angleOf, aspectOf, spineAt } from '../../engines/ocr/ribbon';
import { toHex, typicalColour, type PrintedLine } from '../print';
import { alignAmounts } from './amounts';
import { flatten } from './flatten';
import { inReadingOrder } from './order';
import { splitParagraphs, type GuessLanguage } from './paragraphs';
import { joinRows, type Row } from './rows';
import { stackRows } from './stacks';
import { isAmount } from './wording';

export interface Block {
  /** The text of each row. A price comes after the whole of its dish's name. */
  rows: string[];
  lines: PrintedLine[];
  box: Box;
  look: NonNullable<OcrBlock['look']>;
}

/** Groups lines into blocks, in reading order. Text that runs across the rest comes last. */
export function layOut(lines: PrintedLine[], guessLanguage: GuessLanguage): Block[] {
  const longest = minBy(lines, ({ ribbon }) => -aspectOf(ribbon));
  if (!longest) return [];
  const runsAlong = ({ ribbon }: PrintedLine): boolean =>
    Math.cos(angleOf(ribbon) - angleOf(longest.ribbon)) > Math.SQRT1_2;
  const paragraphs = stackRows(joinRows(alignAmounts(flatten(lines.filter(runsAlong))))).flatMap((stack) =>
    splitParagraphs(stack, guessLanguage),
  );
  const along = inReadingOrder(paragraphs.map((rows) => ({ ...coreOf(rows), rows }))).map(({ rows }) =>
    toBlock(rows),
  );
  const others = layOut(
    lines.filter((line) => !runsAlong(line)),
    guessLanguage,
  );
  return others.length > along.length ? [...others, ...along] : [...along, ...others];
}

/** Drawn in a little, so that a cut can pass between blocks that touch. */
function coreOf(rows: Row[]): Rect {
  const { left, top, right, bottom } = boundsAround(rows);
  const { size } = rows[0].main;
  const inset = Math.min(0.6 * size, (right - left) / 4);
  return { left: left + inset, right: right - inset, top: top + 0.2 * size, bottom: bottom - 0.2 * size };
}

function toBlock(rows: Row[]): Block {
  const lines = rows.flatMap((row) => row.lines);
  const worded = rows.slice(0, rows.findLastIndex(({ text }) => !isAmount(text)) + 1);
  const angle = meanDirection(rows.map((row) => ({ angle: directionOf(row), weight: widthOf(row) })));
  const bounds = boundsOf(lines.flatMap(({ ribbon }) => ribbon.flat().map((point) => rotate(point, -angle))));
  return {
    rows: [
      ...worded.map(({ label }) => label),
      ...rows.map((row) => (worded.includes(row) ? row.amount : row.text)),
    ].filter(Boolean),
    lines,
    box: mapBox(cornersOf(bounds), (corner) => rotate(corner, angle)),
    look: {
      paper: toHex(typicalColour(rows.map(({ main }) => main.paper))),
      ink: toHex(typicalColour(rows.map(({ main }) => main.ink))),
      lines: rows.length,
    },
  };
}

function directionOf({ lines }: Row): number {
  return direction(spineAt(lines[0].ribbon, 0), spineAt(lines[lines.length - 1].ribbon, 1));
}
