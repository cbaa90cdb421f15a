import { sum } from '../numbers';
import { CONFIDENCE, type Reader, type TextLine } from '../reader';
import { aspectOf, coveredShare, covers, overlap, partOf, spineAt, type Ribbon } from '../ribbon';
import { requireReadableAmount } from '../text-limit';
import { groupByAxis, legibility, turnUpright } from '../upright';
import { findLines } from './find-lines';
import { loadRecogniser } from './recogniser';
import { readCarefully } from './second-look';
import { cutStrip } from './strip';

/**
 * Candidates come best first, so after this many useless ones in a row only texture is left. A long one
 * counts as several, and each line read earns one more.
 */
const PATIENCE = 12;
const MOST_OVERLAP = 0.25;

export async function loadTesseractReader(): Promise<Reader> {
  const readStrip = await loadRecogniser();

  return async (picture, cancelled) => {
    let lines: TextLine[] = [];
    /** A doubtful line leaves its place open to a better candidate. */
    const taken = (): Ribbon[] =>
      lines.filter(({ confidence }) => confidence >= CONFIDENCE.doubtful).map(({ ribbon }) => ribbon);

    async function read(candidates: Ribbon[]): Promise<TextLine[]> {
      const readings: TextLine[] = [];
      for (const candidate of candidates) {
        const { plane, ribbon } = cutStrip(picture, candidate, taken());
        readings.push({ ...(await readCarefully(plane, readStrip)), ribbon });
      }
      return readings;
    }

    function keep(line: TextLine): boolean {
      const rivals = lines.filter(({ ribbon }) => overlap(ribbon, line.ribbon));
      if (line.confidence < CONFIDENCE.legible || !beats(line, rivals)) return false;
      lines = [...lines.filter((other) => !rivals.includes(other)), line];
      return true;
    }

    for (const group of groupByAxis(findLines(picture))) {
      const before = lines.map(({ ribbon }) => ribbon);
      const probed = await turnUpright(
        group.filter((ribbon) => coveredShare(ribbon, before) < MOST_OVERLAP),
        read,
      );
      const beaten = probed.read.filter((line) => !keep(line) && line.confidence >= CONFIDENCE.legible);
      // Asked only now, since a wire mesh has as many rows as a dense page.
      if (taken().length > 0) requireReadableAmount(distinctLongLines(group));
      let failures = 0;
      for (const candidate of [...beaten.map(({ ribbon }) => ribbon), ...probed.unread]) {
        if (cancelled() || failures >= PATIENCE + lines.length) break;
        const ribbon = freePartOf(candidate, taken());
        if (ribbon)
          failures = (await read([ribbon])).some(keep) ? 0 : failures + Math.ceil(aspectOf(ribbon) / 10);
      }
    }
    return lines;
  };
}

/** A clearer reading of only a part must not cost the rest of the line. */
function beats(line: TextLine, rivals: TextLine[]): boolean {
  return (
    legibility([line]) >= legibility(rivals) &&
    line.text.length > 0.7 * sum(rivals.map(({ text }) => text.length))
  );
}

/** The candidates of a dense page, without those that are the same line at another scale. */
function distinctLongLines(candidates: Ribbon[]): Ribbon[] {
  const long = candidates.filter((ribbon) => aspectOf(ribbon) > 8);
  return long.filter((ribbon, i) => coveredShare(ribbon, long.slice(0, i)) === 0);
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
