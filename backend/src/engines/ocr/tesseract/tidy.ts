import { findBlobs } from '../blobs';
import { minBy } from '../numbers';
import { blankPlane, type Plane } from '../plane';

const WHITE = 255;
const BORDER = 8;
const SLANTS = [-0.6, -0.45, -0.3, -0.15, 0, 0.15, 0.3, 0.45, 0.6, 0.8];

/** The columns `from` to `to` of a strip, with nothing in them but its own letters. */
export function tidy(strip: Plane, from: number, to: number): Plane {
  eraseRules(strip);
  eraseIntruders(strip);
  return sheared(strip, from, to, 0);
}

/** Stands up letters that lean, as on a sign seen from one side. Not for figures: it would stand a 7 up into a 1. */
export function unslanted(strip: Plane): Plane {
  const sharpness = (slant: number): number =>
    uprightness(sheared(strip, 0, Math.min(strip.width, 300), slant));
  const slant = minBy(SLANTS, (each) => -sharpness(each) * (each === 0 ? 1.03 : 1)) ?? 0;
  return sheared(strip, 0, strip.width, slant);
}

/** Underlines and a table's rules: no letter has a level stroke this long. */
function eraseRules({ values, width, height }: Plane): void {
  for (let y = 0; y < height; y++) {
    if (y > 0.15 * height && y < 0.74 * height) continue;
    for (let x = 0, from = 0; x <= width; x++) {
      if (x < width && values[y * width + x] < 170) continue;
      if (x - from > 1.5 * height) values.fill(WHITE, y * width + from, y * width + x);
      from = x + 1;
    }
  }
}

/** Bits of the lines above and below, and upright rules. */
function eraseIntruders({ values, width, height }: Plane): void {
  const mask = values.map((shade) => Number(shade < 190));
  for (const { runs, area } of findBlobs({ values: mask, width, height }, 1)) {
    const [top, bottom] = [runs[0].y, runs[runs.length - 1].y + 1];
    const mayBeComma = top < 0.88 * height && area < 2 * height;
    const isNeighbour =
      (top === 0 && bottom < 0.3 * height) || (bottom === height && top > 0.75 * height && !mayBeComma);
    const isRule = bottom - top === height && area < 7 * height;
    if (!isNeighbour && !isRule) continue;
    for (const { y, from, to } of runs)
      values.fill(WHITE, y * width + Math.max(0, from - 1), y * width + to + 1);
  }
}

function sheared({ values, width, height }: Plane, from: number, to: number, slant: number): Plane {
  const border = BORDER + Math.round((Math.abs(slant) * height) / 4);
  const result = blankPlane(to - from + 2 * border, height);
  for (let y = 0, at = 0; y < height; y++) {
    const shift = from - border + slant * (height / 2 - y);
    const share = shift - Math.floor(shift);
    for (let x = Math.floor(shift), end = x + result.width; x < end; x++) {
      const i = y * width + x;
      result.values[at++] = x < from || x + 1 >= to ? WHITE : values[i] + (values[i + 1] - values[i]) * share;
    }
  }
  return result;
}

/** Highest when the ink is gathered in few columns. */
function uprightness({ values, width }: Plane): number {
  let total = 0;
  for (let x = 0; x < width; x++) {
    let ink = 0;
    for (let i = x; i < values.length; i += width) ink += WHITE - values[i];
    total += ink * ink;
  }
  return total;
}
