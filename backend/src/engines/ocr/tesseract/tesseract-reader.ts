import { CONFIDENCE, type Reader, type TextLine } from '../reader';
import { aspectOf, coveredShare, covers, partOf, spineAt, type Ribbon } from '../ribbon';
import { groupByAxis, turnUpright } from '../upright';
import { findLines } from './find-lines';
import { loadRecogniser } from './recogniser';
import { readCarefully } from './second-look';
import { cutStrip } from './strip';

/** The candidates come best first, so after this many illegible ones in a row only texture is left. A page of text earns more. */
const PATIENCE = 12;
const MOST_OVERLAP = 0.25;

export async function loadTesseractReader(): Promise<Reader> {
  const recognise = await loadRecogniser();

  return async (picture, cancelled) => {
    const lines: TextLine[] = [];
    const taken: Ribbon[] = [];

    async function read(found: Ribbon): Promise<TextLine> {
      const { plane, ribbon } = cutStrip(picture, found, taken);
      return { ...(await readCarefully(plane, recognise)), ribbon };
    }

    async function readEach(ribbons: Ribbon[]): Promise<TextLine[]> {
      const readings: TextLine[] = [];
      for (const ribbon of ribbons) readings.push(await read(ribbon));
      return readings;
    }

    function keep(line: TextLine): boolean {
      if (line.confidence < CONFIDENCE.legible || coveredShare(line.ribbon, taken) > MOST_OVERLAP)
        return false;
      if (taken.some((other) => coveredShare(other, [line.ribbon]) > 0.5)) return false;
      lines.push(line);
      taken.push(line.ribbon);
      return true;
    }

    for (const group of groupByAxis(findLines(picture))) {
      const free = group.filter((ribbon) => coveredShare(ribbon, taken) < MOST_OVERLAP);
      const probed = await turnUpright(free, readEach);
      const overlapping = probed.read.filter((line) => !keep(line) && line.confidence >= CONFIDENCE.legible);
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
