import { cropRibbon } from '../crop';
import { between } from '../geometry';
import { quantile } from '../numbers';
import { brightnessOf } from '../plane';
import type { Picture } from '../reader';
import { rungAt, type Ribbon, type Rung } from '../ribbon';

const HEIGHT = 32;
const SHORTEST_ROW = 6;

/**
 * The detector knows Chinese, which can run downwards, so it sometimes takes a column of short prices or amounts
 * for one line. This cuts such a column into its rows, at the gaps in its ink.
 */
export function stackedRows(picture: Picture, column: Ribbon): Ribbon[] {
  const { values, width } = brightnessOf(cropRibbon(picture, column, HEIGHT));
  const edges = Array.from({ length: width }, (_, x) => {
    let total = 0;
    for (let y = 1; y < HEIGHT; y++) total += Math.abs(values[y * width + x] - values[(y - 1) * width + x]);
    return total;
  });
  const threshold = 0.6 * quantile(edges, 0.05) + 0.4 * quantile(edges, 0.8);

  const rows: Ribbon[] = [];
  for (let x = 0, from = 0; x <= width; x++) {
    if (edges[x] > threshold) continue;
    if (x - from >= SHORTEST_ROW) {
      const margin = 0.4 * (x - from);
      const [top, bottom] = [from - margin, x + margin].map((at) => rungAt(column, at / width));
      rows.push([1.2, -0.2].map((across): Rung => [between(...top, across), between(...bottom, across)]));
    }
    from = x + 1;
  }
  return rows;
}
