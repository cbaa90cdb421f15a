import type { Point } from '@lorito/contract';
import { between, direction, distance, rotate } from './geometry';
import { clamp, mean } from './numbers';

export type Rung = [top: Point, bottom: Point];

/**
 * The box of a line of text, which may bend round a bottle and shrink into the distance: evenly spaced rungs
 * from the first letter to the last.
 */
export type Ribbon = Rung[];

const RUNGS = 9;

/** `from`, `to` and `edgesAt` are in the frame that has been turned by `angle`, where the line is about level. */
export function traceRibbon(
  angle: number,
  [from, to]: [number, number],
  edgesAt: (x: number) => [top: number, bottom: number],
): Ribbon {
  return Array.from({ length: RUNGS }, (_, i) => {
    const x = from + ((to - from) * i) / (RUNGS - 1);
    return edgesAt(x).map((y) => rotate([x, y], angle)) as Rung;
  });
}

/** `share` runs from 0 at the start to 1 at the end. */
export function rungAt(ribbon: Ribbon, share: number): Rung {
  const position = share * (ribbon.length - 1);
  const i = clamp(Math.floor(position), 0, ribbon.length - 2);
  return [
    between(ribbon[i][0], ribbon[i + 1][0], position - i),
    between(ribbon[i][1], ribbon[i + 1][1], position - i),
  ];
}

export function spineAt(ribbon: Ribbon, share: number): Point {
  return between(...rungAt(ribbon, share));
}

export const lengthOf = (ribbon: Ribbon): number => distance(spineAt(ribbon, 0), spineAt(ribbon, 1));
export const angleOf = (ribbon: Ribbon): number => direction(spineAt(ribbon, 0), spineAt(ribbon, 1));
export const thicknessOf = (ribbon: Ribbon): number => mean(ribbon.map((rung) => distance(...rung)));
export const aspectOf = (ribbon: Ribbon): number => lengthOf(ribbon) / thicknessOf(ribbon);

export function upsideDown(ribbon: Ribbon): Ribbon {
  return ribbon.map(([top, bottom]): Rung => [bottom, top]).reverse();
}

/** The stretch between two shares of the length. */
export function partOf(ribbon: Ribbon, from: number, to: number): Ribbon {
  return ribbon.map((_, i) => rungAt(ribbon, from + ((to - from) * i) / (ribbon.length - 1)));
}

export function covers(ribbon: Ribbon, [x, y]: Point): boolean {
  const start = ribbon[0][0];
  const dx = ribbon[ribbon.length - 1][0][0] - start[0];
  const dy = ribbon[ribbon.length - 1][0][1] - start[1];
  const share = ((x - start[0]) * dx + (y - start[1]) * dy) / (dx * dx + dy * dy);
  if (share < 0 || share > 1) return false;
  const rung = rungAt(ribbon, share);
  return distance(between(...rung), [x, y]) < distance(...rung) / 2;
}

/** How much of a ribbon's length lies under any of the others. */
export function coveredShare(ribbon: Ribbon, others: Ribbon[]): number {
  const points = ribbon.map((_, i) => spineAt(ribbon, (i + 0.5) / ribbon.length));
  return points.filter((point) => others.some((other) => covers(other, point))).length / points.length;
}

/** By more than their ends' margins. */
export function overlap(a: Ribbon, b: Ribbon): boolean {
  return Math.max(coveredShare(a, [b]), coveredShare(b, [a])) > 0.25;
}
