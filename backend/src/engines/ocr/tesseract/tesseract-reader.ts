import { widened } from '../plane';
import type { Reader, TextLine } from '../reader';
import { aspectOf, coveredShare, covers, partOf, spineAt, type Ribbon } from '../ribbon';
import { groupByAxis, turnUpright } from '../upright';
import { findLines } from './find-lines';
import { loadRecogniser } from './recogniser';
import { cutStrip } from './strip';

const LEGIBLE = 0.5;
const SURE = 0.85;
/** Narrow and tightly set print often reads better once it is widened. */
const SECOND_TRY_WIDTH = 1.4;
/** The candidates come best first, so after this many illegible ones in a row only texture is left. A page of text earns more. */
const PATIENCE = 12;

export async function loadTesseractReader(): Promise<Reader> {
  const recognise = await loadRecogniser();

  return async (picture, cancelled) => {
    const lines: TextLine[] = [];
    const taken: Ribbon[] = [];

    async function read(found: Ribbon): Promise<TextLine> {
      const { plane, ribbon } = cutStrip(picture, found, taken);
      const first = await recognise(plane);
      const isHopeless = first.confidence < LEGIBLE && !/\S{4}/.test(first.text);
      const second =
        first.confidence > SURE || isHopeless ? first : await recognise(widened(plane, SECOND_TRY_WIDTH));
      return { ...(second.confidence > first.confidence ? second : first), ribbon };
    }

    function keep(line: TextLine): boolean {
      if (line.confidence < LEGIBLE || coveredShare(line.ribbon, taken) > 0.25) return false;
      lines.push(line);
      taken.push(line.ribbon);
      return true;
    }

    const found = findLines(picture);
    for (const group of groupByAxis(found)) {
      const free = group.filter((ribbon) => coveredShare(ribbon, taken) < 0.25);
      const probed = await turnUpright(free, (probes) => Promise.all(probes.map(read)));
      const overlapping = probed.read.filter((line) => !keep(line) && line.confidence >= LEGIBLE);
      let failures = 0;
      for (const candidate of [...overlapping.map(({ ribbon }) => ribbon), ...probed.unread]) {
        if (cancelled() || failures >= PATIENCE + lines.length) break;
        const ribbon = freePartOf(candidate, taken);
        if (ribbon) failures = keep(await read(ribbon)) ? 0 : failures + 1;
      }
    }
    return lines;
  };
}

/** The longest stretch that no line has taken, if a word would fit in it. */
function freePartOf(ribbon: Ribbon, taken: Ribbon[]): Ribbon | undefined {
  const steps = Math.ceil(4 * aspectOf(ribbon));
  let [from, to] = [0, 0];
  for (let step = 0, start = 0; step < steps; step++) {
    const point = spineAt(ribbon, (step + 0.5) / steps);
    if (taken.some((other) => covers(other, point))) start = step + 1;
    else if (step + 1 - start > to - from) [from, to] = [start, step + 1];
  }
  return to - from >= Math.min(steps, 6) ? partOf(ribbon, from / steps, to / steps) : undefined;
}
