import { meanAxis } from './geometry';
import { mean, sum } from './numbers';
import { CONFIDENCE, type TextLine } from './reader';
import { angleOf, aspectOf, upsideDown, type Ribbon } from './ribbon';

export type Recognise = (ribbons: Ribbon[]) => Promise<TextLine[]>;

const PROBES = 3;
/** Most photos are the right way up, so the other way must read clearly better. */
const TURN_MARGIN = 1.15;

export function pointing(ribbon: Ribbon, angle: number): Ribbon {
  return Math.cos(angleOf(ribbon) - angle) < 0 ? upsideDown(ribbon) : ribbon;
}

/** Parts the lines that run across the others, such as one up a ticket's edge. Each group is made to point one way. */
export function groupByAxis(ribbons: Ribbon[]): [main: Ribbon[], crosswise: Ribbon[]] {
  const axis = meanAxis(ribbons.map((ribbon) => ({ angle: angleOf(ribbon), weight: aspectOf(ribbon) ** 2 })));
  const isMain = (ribbon: Ribbon): boolean => Math.abs(Math.cos(angleOf(ribbon) - axis)) > Math.SQRT1_2;
  const across = axis > 0 ? axis - Math.PI / 2 : axis + Math.PI / 2;
  return [
    ribbons.filter(isMain).map((ribbon) => pointing(ribbon, axis)),
    ribbons.filter((ribbon) => !isMain(ribbon)).map((ribbon) => pointing(ribbon, across)),
  ];
}

/** How much text was read, and how surely. */
export function legibility(lines: TextLine[]): number {
  return sum(
    lines.map(({ text, confidence }) => text.replace(/[^\p{L}\p{N}]/gu, '').length * confidence ** 3),
  );
}

/** A line's shape does not tell which end it starts at, so the first few are read, and the rest follow them. */
export async function turnUpright(
  ribbons: Ribbon[],
  recognise: Recognise,
): Promise<{ read: TextLine[]; unread: Ribbon[] }> {
  const [probes, unread] = [ribbons.slice(0, PROBES), ribbons.slice(PROBES)];
  const forwards = await recognise(probes);
  if (mean(forwards.map(({ confidence }) => confidence)) > CONFIDENCE.sure) return { read: forwards, unread };
  const backwards = await recognise(probes.map(upsideDown));
  return legibility(backwards) > TURN_MARGIN * legibility(forwards)
    ? { read: backwards, unread: unread.map(upsideDown) }
    : { read: forwards, unread };
}
