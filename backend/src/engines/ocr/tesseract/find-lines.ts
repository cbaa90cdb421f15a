import { between } from '../geometry';
import { clamp, mean, ratio, sum } from '../numbers';
import { brightnessOf, halved, inverted, type Plane } from '../plane';
import type { Picture } from '../reader';
import {
  aspectOf,
  coveredShare,
  covers,
  rungAt,
  spineAt,
  thicknessOf,
  type Ribbon,
  type Rung,
} from '../ribbon';
import { chainLetters, ribbonAround } from './chains';
import { inkMasks } from './ink';
import { findLetters } from './letters';

/** A row of marks that may be text. The same line is usually found at more than one scale. */
interface Candidate {
  ribbon: Ribbon;
  /** About how many letters it holds, less where it looks like texture. */
  promise: number;
}

const SMALLEST_SIDE = 100;
const MIN_PROMISE = 1.2;
const MIN_CALM = 0.55;

/**
 * Tesseract's own page analysis wants a flat, level, dark-on-light scan. This finds lines in a photo instead, at
 * any size and angle, dark or light. The most promising come first.
 */
export function findLines(picture: Picture): Ribbon[] {
  const candidates: Candidate[] = [];
  let plane = brightnessOf(picture);
  for (let scale = 1; scale === 1 || Math.max(plane.width, plane.height) >= SMALLEST_SIDE; scale *= 2) {
    const negative = inverted(plane);
    // At full size the camera's grain has not been averaged away.
    const [dark, light] = inkMasks(plane, negative, scale === 1 ? 36 : 24);
    candidates.push(...darkLines(plane, dark, scale), ...darkLines(negative, light, scale));
    plane = halved(plane);
  }
  const ribbons: Ribbon[] = [];
  for (const { ribbon, promise } of candidates.sort((a, b) => b.promise - a.promise)) {
    if (promise > MIN_PROMISE && !repeats(ribbon, ribbons)) ribbons.push(ribbon);
  }
  return ribbons;
}

function repeats(ribbon: Ribbon, others: Ribbon[]): boolean {
  const middle = spineAt(ribbon, 0.5);
  return others.some(
    (other) =>
      covers(other, middle) &&
      ratio(thicknessOf(ribbon), thicknessOf(other)) < 1.25 &&
      coveredShare(ribbon, [other]) === 1,
  );
}

function darkLines(plane: Plane, mask: Plane, scale: number): Candidate[] {
  return chainLetters(findLetters(mask)).flatMap((chain) => {
    const count = sum(chain.map(({ length, size }) => Math.max(1, length / size)));
    // A mark that stands quite alone may be a one-digit price.
    const isLone = chain.length === 1 && chain[0].size > 12 && chain[0].neighbours.length < 8;
    if (count < 2 && !isLone) return [];
    const ribbon = ribbonAround(chain);
    const calm = calmAround(ribbon, plane);
    if (calm < MIN_CALM) return [];
    const unscaled = ribbon.map((rung) => rung.map(([x, y]) => [x * scale, y * scale]) as Rung);
    return [{ ribbon: unscaled, promise: (isLone ? Math.max(count, 1.6) : count) * calm ** 2 }];
  });
}

/**
 * Text is busy along its middle, and plain and lighter along its edges: near 1. Leaves and gravel are busy
 * all over.
 */
function calmAround(ribbon: Ribbon, { values, width, height }: Plane): number {
  const steps = Math.round(clamp(10 * aspectOf(ribbon), 20, 150));
  const rungs = Array.from({ length: steps }, (_, i) => rungAt(ribbon, (i + 0.5) / steps));
  const walk = (down: number): { shade: number; busy: number } => {
    const shades = rungs.map(([top, bottom]) => {
      const [x, y] = between(top, bottom, down);
      return values[clamp(Math.floor(y), 0, height - 1) * width + clamp(Math.floor(x), 0, width - 1)];
    });
    return {
      shade: mean(shades),
      busy: mean(shades.slice(1).map((shade, i) => Math.abs(shade - shades[i]))),
    };
  };
  const [upper, lower] = [0.42, 0.6].map(walk);
  const edges = [0.05, 0.13, 0.87, 0.95].map(walk);
  if (upper.shade + lower.shade >= Math.max(edges[0].shade + edges[3].shade, edges[1].shade + edges[2].shade))
    return 0;
  // Where lines are set tight, the outer walk runs into the next one.
  const busyEdges = Math.min(edges[0].busy, edges[1].busy) + Math.min(edges[2].busy, edges[3].busy);
  return 1 - busyEdges / (upper.busy + lower.busy + 1);
}
