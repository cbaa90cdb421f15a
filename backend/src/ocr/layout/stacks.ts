import { centreOf, sharedWidth, widthOf } from '../../engines/ocr/geometry';
import { minBy, ratio, sum } from '../../engines/ocr/numbers';
import { startsLower } from '../../translation/words';
import { sizeRatio, type PrintedLine } from '../print';
import type { Row } from './rows';
import { breaksOff } from './wording';

/** From the middle of one row to the middle of the next. */
export function pitch(above: Row, below: Row): number {
  return centreOf(below)[1] - centreOf(above)[1];
}

/** Runs of rows that stand close under one another in the same type: a paragraph or several, or a list. */
export function stackRows(rows: Row[]): Row[][] {
  const stacks = new Map<Row, Row[]>();
  for (const row of rows.toSorted((a, b) => pitch(b, a))) {
    const above = minBy(
      rows.filter((other) => isOver(other, row)),
      (other) => remoteness(other, row),
    );
    const below =
      above &&
      minBy(
        rows.filter((other) => isOver(above, other)),
        (other) => remoteness(above, other),
      );
    const stack = (above && below === row && looksContinuous(above, row) && stacks.get(above)) || [];
    stack.push(row);
    stacks.set(row, stack);
  }
  return [...new Set(stacks.values())];
}

function isOver(above: Row, below: Row): boolean {
  return (
    sharedWidth(above, below) > 0.3 * Math.min(widthOf(above), widthOf(below)) &&
    pitch(above, below) > 0.5 * Math.min(above.main.size, below.main.size)
  );
}

function remoteness(above: Row, below: Row): number {
  return pitch(above, below) + 0.03 * Math.abs(above.left - below.left);
}

function looksContinuous(above: Row, below: Row): boolean {
  const [a, b] = [above.main, below.main];
  // Signs print it larger and in red, and without it the next row says the opposite.
  if (/^(no|do not)$/i.test(above.text)) return pitch(above, below) < 3 * Math.max(a.size, b.size);
  // Where the words plainly run on, hand lettering and a rough measure are forgiven more.
  const runsOn = breaksOff(above.label) || startsLower(below.text);
  const limits = runsOn ? { pitch: 2.8, size: 1.6, stroke: 2 } : { pitch: 2, size: 1.22, stroke: 1.35 };
  return (
    pitch(above, below) < limits.pitch * Math.max(a.size, b.size) &&
    sizeRatio(a, b) < limits.size &&
    ratio(a.stroke, b.stroke) < limits.stroke &&
    colourLikeness(a, b) > (runsOn ? 0 : 0.93)
  );
}

/** The cosine between two lines' steps from paper to ink, which shade changes little. */
function colourLikeness(...lines: [PrintedLine, PrintedLine]): number {
  const [a, b] = lines.map(({ paper, ink }) => ink.map((value, channel) => value - paper[channel]));
  return sum(a.map((value, channel) => value * b[channel])) / (Math.hypot(...a) * Math.hypot(...b));
}
