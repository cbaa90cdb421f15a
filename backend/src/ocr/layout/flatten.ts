import type { Point } from '@lorito/contract';
import { between, meanDirection, rotate, type Rect } from '../../engines/ocr/geometry';
import { mean, median, minBy, sum } from '../../engines/ocr/numbers';
import { angleOf, aspectOf, spineAt } from '../../engines/ocr/ribbon';
import type { PrintedLine } from '../print';

/** A line, with its place on the page as that would look from straight ahead. */
export type PlacedLine = PrintedLine & Rect;

interface Slope {
  at: Point;
  slope: number;
  weight: number;
}

function readingDirection(lines: PrintedLine[]): number {
  return meanDirection(
    lines.map(({ ribbon }) => ({ angle: angleOf(ribbon), weight: aspectOf(ribbon) ** 2 })),
  );
}

/** Undoes the camera's turn, tilt and perspective, so that rows are level and columns are upright. */
export function flatten(lines: PrintedLine[]): PlacedLine[] {
  const angle = readingDirection(lines);
  const spines = lines.map(({ ribbon }) =>
    [0, 0.5, 1].map((share) => rotate(spineAt(ribbon, share), -angle)),
  );
  const level = leveller(
    spines.flatMap(([start, middle, end], i) => {
      const weight = Math.min(aspectOf(lines[i].ribbon), 12) ** 3;
      return [slopeBetween(start, middle, weight), slopeBetween(middle, end, weight)];
    }),
  );
  const placed = lines.map((line, i) => {
    const y = mean(spines[i].map(level));
    return {
      ...line,
      left: spines[i][0][0],
      right: spines[i][2][0],
      top: y - line.size / 2,
      bottom: y + line.size / 2,
    };
  });
  const lean = leanOf(placed);
  return placed.map((line) => ({
    ...line,
    left: line.left - lean * line.top,
    right: line.right - lean * line.top,
  }));
}

function slopeBetween(a: Point, b: Point, weight: number): Slope {
  return { at: between(a, b), slope: (b[1] - a[1]) / (b[0] - a[0]), weight };
}

/**
 * In perspective the rows' slope changes down the page, and round a bottle it changes across it. The result gives
 * the height at which the row through a point meets the middle of the page.
 */
function leveller(slopes: Slope[]): (point: Point) => number {
  const total = sum(slopes.map(({ weight }) => weight));
  const average = (of: (slope: Slope) => number): number =>
    sum(slopes.map((item) => item.weight * of(item))) / total;
  const centre = [average(({ at }) => at[0]), average(({ at }) => at[1])];
  const variances = [0, 1].map((axis) => average(({ at }) => (at[axis] - centre[axis]) ** 2));
  const overall = average(({ slope }) => slope);
  const [bend, fan] = [0, 1].map(
    (axis) =>
      average(({ at, slope }) => (at[axis] - centre[axis]) * slope) /
      (variances[axis] + 0.03 * sum(variances)),
  );
  return ([x, y]) => {
    const dx = x - centre[0];
    return (y - centre[1] - overall * dx - (bend * dx * dx) / 2) / Math.max(0.3, 1 + fan * dx);
  };
}

/** The sideways drift, for each pixel down, at which the most starts, middles and ends of lines fall in line. */
function leanOf(lines: PlacedLine[]): number {
  const tolerance = 0.3 * median(lines.map(({ size }) => size));
  const alignment = (lean: number, share: number): number => {
    const edges = lines
      .map(({ left, right, top }) => left + share * (right - left) - lean * top)
      .sort((a, b) => a - b);
    return sum(edges.slice(2).map((edge, i) => Math.exp(-(((edge - edges[i]) / tolerance) ** 2))));
  };
  const leans = Array.from({ length: 61 }, (_, i) => (i - 30) / 100);
  return (
    minBy(leans, (lean) => 4 * Math.abs(lean) - sum([0, 0.5, 1].map((share) => alignment(lean, share)))) ?? 0
  );
}
