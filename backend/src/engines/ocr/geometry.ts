import type { Box, Point } from '@lorito/contract';

export function distance([ax, ay]: Point, [bx, by]: Point): number {
  return Math.hypot(bx - ax, by - ay);
}

export function between([ax, ay]: Point, [bx, by]: Point, share = 0.5): Point {
  return [ax + (bx - ax) * share, ay + (by - ay) * share];
}

export function mapBox(box: Box, move: (corner: Point) => Point): Box {
  return box.map((corner) => move(corner)) as Box;
}
