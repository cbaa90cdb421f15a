import { boundsAlong } from '../blobs';
import { centreOf, direction, distance, heightOf, meanAxis, sharedHeight, type Rect } from '../geometry';
import { clamp, mean, quantile, ratio, trend } from '../numbers';
import { traceRibbon, type Ribbon } from '../ribbon';
import type { Letter } from './letters';

/** The widest gap inside a line, in letter heights. */
const WORD_GAP = 1.5;
/**
 * Paper left round the letters, in letter heights. The ends have room for the punctuation that is too small
 * to find.
 */
const MARGINS = { across: 0.28, along: 0.5 };

interface Link {
  a: Letter;
  b: Letter;
  cost: number;
}

function linkBetween(a: Letter, first: Rect, b: Letter): Link[] {
  if (distance(a.centre, b.centre) > (a.length + b.length) / 2 + WORD_GAP * Math.max(a.size, b.size))
    return [];
  if (Math.abs(Math.sin(direction(a.centre, b.centre) - a.angle)) > 0.75) return [];
  if (Math.abs(Math.cos(a.angle - b.angle)) < 0.85) return [];
  const second = boundsAlong(b, a.angle);
  const [lower, taller] = [heightOf(first), heightOf(second)].sort((x, y) => x - y);
  const gap = Math.max(first.left - second.right, second.left - first.right);
  const shared = sharedHeight(first, second);
  if (lower < 5 || taller > 2.2 * lower || shared < 0.55 * lower || gap > WORD_GAP * taller) return [];
  return [{ a, b, cost: (Math.max(0, gap) + taller - shared) / taller }];
}

/**
 * Rows of letters. The closest pairs are joined first, so words are whole before a stray mark can bridge
 * two lines.
 */
export function chainLetters(letters: Letter[]): Letter[][] {
  const links = letters.flatMap((a) => {
    const bounds = boundsAlong(a, a.angle);
    return a.neighbours.filter((b) => isBefore(a, b)).flatMap((b) => linkBetween(a, bounds, b));
  });
  const chainOf = new Map(letters.map((letter) => [letter, [letter]]));
  /** The band that a letter's own chain fills close to it. */
  const bandAt = (letter: Letter, angle: number): Rect => {
    const near = [letter, ...letter.neighbours.filter((other) => chainOf.get(other) === chainOf.get(letter))];
    const rects = near.map((other) => boundsAlong(other, angle));
    return {
      ...rects[0],
      top: mean(rects.map(({ top }) => top)),
      bottom: mean(rects.map(({ bottom }) => bottom)),
    };
  };

  for (const { a, b } of links.sort((x, y) => x.cost - y.cost)) {
    const [first = [], second = []] = [chainOf.get(a), chainOf.get(b)];
    if (first === second) continue;
    const [here, there] = [bandAt(a, a.angle), bandAt(b, a.angle)];
    if (sharedHeight(here, there) < 0.5 * Math.min(heightOf(here), heightOf(there))) continue;
    if (ratio(heightOf(here), heightOf(there)) > 2) continue;
    for (const letter of second) chainOf.set(letter, first);
    first.push(...second);
  }
  return [...new Set(chainOf.values())];
}

function isBefore({ centre: [ax, ay] }: Letter, { centre: [bx, by] }: Letter): boolean {
  return ax < bx || (ax === bx && ay < by);
}

export function ribbonAround(chain: Letter[]): Ribbon {
  const angle = meanAxis(chain.map((letter) => ({ angle: letter.angle, weight: 1 })));
  const rects = chain.map((letter) => boundsAlong(letter, angle));
  const centres = rects.map(centreOf);
  const typical = mean(rects.map(heightOf));
  // Digits and capitals are all of one height, so their middles can be followed more closely.
  const isEven = rects.every((rect) => ratio(heightOf(rect), typical) < 1.12);
  const middleAt = trend(centres, (isEven ? 2 : 5) * typical);
  const heightAt = trend(
    rects.map((rect, i) => [centres[i][0], heightOf(rect)]),
    15 * typical,
  );
  const scaleAt = (x: number): number => clamp(heightAt(x), 0.7 * typical, 1.4 * typical);
  const offsets = (edge: 'top' | 'bottom'): number[] =>
    centres.map(([x], i) => (rects[i][edge] - middleAt(x)) / scaleAt(x));
  const [top, bottom] = [quantile(offsets('top'), 0.07), quantile(offsets('bottom'), 0.96)];

  const across = MARGINS.across * (bottom - top);
  const along = MARGINS.along * (bottom - top) * typical;
  const from = Math.min(...rects.map(({ left }) => left)) - along;
  const to = Math.max(...rects.map(({ right }) => right)) + along;
  return traceRibbon(angle, [from, to], (x) => [
    middleAt(x) + (top - across) * scaleAt(x),
    middleAt(x) + (bottom + across) * scaleAt(x),
  ]);
}
