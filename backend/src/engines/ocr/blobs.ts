import type { Point } from '@lorito/contract';
import { append } from '../../lists';
import type { Rect } from './geometry';
import type { Plane } from './plane';

/** Pixels `from` up to but not including `to`, in row `y`. */
interface Run {
  y: number;
  from: number;
  to: number;
}

/** A patch of touching pixels. */
export interface Blob {
  runs: Run[];
  area: number;
  centre: Point;
  /** The direction in which it is longest. */
  axis: number;
}

/** The patches of a mask's non-zero pixels that cover at least `minArea`. */
export function findBlobs({ values, width, height }: Plane, minArea: number): Blob[] {
  const runs: Run[] = [];
  const parents: number[] = [];
  const rootOf = (run: number): number => {
    while (parents[run] !== run) run = parents[run] = parents[parents[run]];
    return run;
  };

  for (let y = 0, above = 0; y < height; y++) {
    const rowStart = runs.length;
    const offset = y * width;
    for (let x = 0; x < width; x++) {
      if (!values[offset + x]) continue;
      const from = x;
      while (x < width && values[offset + x]) x++;
      const run = runs.push({ y, from, to: x }) - 1;
      parents.push(run);
      while (above < rowStart && runs[above].to < from) above++;
      for (let other = above; other < rowStart && runs[other].from <= x; other++)
        parents[rootOf(other)] = run;
    }
    above = rowStart;
  }

  const areas = new Uint32Array(runs.length);
  runs.forEach(({ from, to }, i) => (areas[rootOf(i)] += to - from));
  const patches = new Map<number, Run[]>();
  runs.forEach((run, i) => {
    const root = rootOf(i);
    if (areas[root] >= minArea) append(patches, root, run);
  });
  return [...patches.values()].map(blobOf);
}

export function blobOf(runs: Run[]): Blob {
  let [area, sx, sy, sxx, syy, sxy] = [0, 0, 0, 0, 0, 0];
  for (const run of runs) {
    const count = run.to - run.from;
    const x = (run.from + run.to) / 2;
    const y = run.y + 0.5;
    area += count;
    sx += count * x;
    sy += count * y;
    sxx += count * (x * x + (count * count - 1) / 12);
    syy += count * y * y;
    sxy += count * x * y;
  }
  const [x, y] = [sx / area, sy / area];
  const axis = Math.atan2(2 * (sxy / area - x * y), sxx / area - x * x - (syy / area - y * y)) / 2;
  return { runs, area, centre: [x, y], axis };
}

/** Its bounds in the frame that has been turned by `angle`. */
export function boundsAlong({ runs }: Blob, angle: number): Rect {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const rect = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const run of runs) {
    const x = (run.from + run.to) / 2;
    const y = run.y + 0.5;
    const half = (run.to - run.from - 1) / 2;
    const along = half * Math.abs(cos) + 0.5;
    const across = half * Math.abs(sin) + 0.5;
    rect.left = Math.min(rect.left, x * cos + y * sin - along);
    rect.right = Math.max(rect.right, x * cos + y * sin + along);
    rect.top = Math.min(rect.top, y * cos - x * sin - across);
    rect.bottom = Math.max(rect.bottom, y * cos - x * sin + across);
  }
  return rect;
}
