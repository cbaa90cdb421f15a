import type { Box, Point } from '@lorito/contract';

export function distance(a: Point, b: Point): number {
  return Math.sqrt((b[0] - a[0]) ** 2 + (b[1] - a[1]) ** 2);
}

export function between(a: Point, b: Point, share = 0.5): Point {
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

export function mapBox(box: Box, move: (corner: Point) => Point): Box {
  return box.map((corner) => move(corner)) as Box;
}

/** Turns a point about the origin. Angles are in radians, and clockwise, since y points down. */
export function rotate([x, y]: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return [x * cos - y * sin, x * sin + y * cos];
}

export function direction([ax, ay]: Point, [bx, by]: Point): number {
  return Math.atan2(by - ay, bx - ax);
}

export interface Vote {
  angle: number;
  weight: number;
}

export function meanDirection(votes: Vote[]): number {
  let [x, y] = [0, 0];
  for (const { angle, weight } of votes) {
    x += weight * Math.cos(angle);
    y += weight * Math.sin(angle);
  }
  return Math.atan2(y, x);
}

/** Like `meanDirection`, where a direction and its opposite are the same. The result never points left. */
export function meanAxis(votes: Vote[]): number {
  return meanDirection(votes.map(({ angle, weight }) => ({ angle: 2 * angle, weight }))) / 2;
}

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = ({ left, right }: Rect): number => right - left;
export const heightOf = ({ top, bottom }: Rect): number => bottom - top;
export const centreOf = ({ left, top, right, bottom }: Rect): Point => [
  (left + right) / 2,
  (top + bottom) / 2,
];

/** Negative where there is a gap. */
export const sharedWidth = (a: Rect, b: Rect): number =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const sharedHeight = (a: Rect, b: Rect): number =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export function cornersOf({ left, top, right, bottom }: Rect): Box {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

export function boundsOf(points: Point[]): Rect {
  const rect = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    rect.left = Math.min(rect.left, x);
    rect.top = Math.min(rect.top, y);
    rect.right = Math.max(rect.right, x);
    rect.bottom = Math.max(rect.bottom, y);
  }
  return rect;
}

export function boundsAround(rects: Rect[]): Rect {
  return boundsOf(rects.flatMap(cornersOf));
}
