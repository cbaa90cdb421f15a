import { minBy } from '../numbers';
import { widened, type Plane } from '../plane';
import { CONFIDENCE, type Reading } from '../reader';
import type { ReadStrip } from './recogniser';
import { unslanted } from './tidy';

/** Condensed print often reads better once it is widened, and blurred print once it is narrowed. */
const WIDTHS_FOR_WORDS = { wide: 1.4, narrow: 0.7 };
const NARROWED = 0.88;
const WIDTHS_FOR_FIGURES = [1.15, NARROWED];
const LONGEST_PRICE = 12;

/** Reads a strip, and again in another way where the first reading cannot be trusted. */
export async function readCarefully(strip: Plane, read: ReadStrip): Promise<Reading> {
  const first = await read(strip);
  const price = await asDollarPrice(first, strip, read);
  if (price) return price;
  if (first.text.length <= LONGEST_PRICE && /\d/.test(first.text)) return confirmFigures(first, strip, read);

  const isHopeless =
    first.confidence < CONFIDENCE.legible && (!/\S{4}/.test(first.text) || strip.width > 20 * strip.height);
  if (first.confidence > CONFIDENCE.sure || isHopeless) return first;
  const upright = first.text.includes('7') ? strip : unslanted(strip);
  const better = surest([first, await read(widened(upright, WIDTHS_FOR_WORDS.wide))]);
  if (better.confidence > CONFIDENCE.doubtful) return better;
  return surest([better, await read(widened(upright, WIDTHS_FOR_WORDS.narrow))]);
}

function surest(readings: Reading[]): Reading {
  return minBy(readings, ({ confidence }) => -confidence) ?? readings[0];
}

/** A "$" looks like an S, after which Tesseract expects letters: "$80" comes out as "seo". */
async function asDollarPrice(first: Reading, strip: Plane, read: ReadStrip): Promise<Reading | undefined> {
  const isSuspect = /^[$sS]\S{2,6}$/.test(first.text) && /\p{L}/u.test(first.text);
  if (!isSuspect || (first.confidence > CONFIDENCE.sure && !/[$\d]/.test(first.text))) return undefined;
  for (const width of [NARROWED, WIDTHS_FOR_WORDS.narrow]) {
    const { text } = await read(widened(strip, width), '$0123456789.,');
    if (/^\$\d[\d.,]*\d$/.test(text) && Math.abs(text.length - first.text.length) <= 1)
      return { text, confidence: CONFIDENCE.doubtful };
  }
  return undefined;
}

/** Tesseract is as sure of a wrong digit as of a right one, so a figure must come out the same twice. */
async function confirmFigures(first: Reading, strip: Plane, read: ReadStrip): Promise<Reading> {
  const readings = [first];
  for (const width of WIDTHS_FOR_FIGURES) {
    const next = await read(widened(strip, width));
    const same = readings.find((reading) => figuresOf(reading) === figuresOf(next));
    readings.push(next);
    if (!same) continue;
    const { text, confidence } = surest([same, next]);
    // A speck beside a price can bring the confidence to nothing, but texture never spells one price twice.
    return {
      text,
      confidence: /\d[.,]\d\d/.test(text) ? Math.max(confidence, CONFIDENCE.doubtful) : confidence,
    };
  }
  const { text, confidence } = surest(readings);
  return { text, confidence: Math.min(confidence, CONFIDENCE.doubtful) };
}

/** A point and a comma count as the same, and so do a 9 and a g, which are told apart later by their row. */
function figuresOf({ text }: Reading): string {
  return (
    text
      .replaceAll(',', '.')
      .replace(/ ?g/g, '9')
      .match(/\d+(\.\d+)*/g)
      ?.join() ?? ''
  );
}
