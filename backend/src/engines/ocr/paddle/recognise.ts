import type { InferenceSession } from 'onnxruntime-node';
import { cropRibbon } from '../crop';
import { clamp } from '../numbers';
import type { Picture, TextLine } from '../reader';
import { aspectOf, type Ribbon } from '../ribbon';
import { spell, type Alphabet } from './alphabet';
import { runOnPictures } from './tensor';

export interface Recogniser {
  session: InferenceSession;
  alphabet: Alphabet;
}

const NORMALISATION = { mean: [0.5, 0.5, 0.5], spread: [0.5, 0.5, 0.5] };
const HEIGHT = 48;
/** The recogniser gives one row of outputs for each this many pixels. */
const STEP = 8;
const WIDEST = 3_200;
/** A batch's widths in all. Each row of outputs takes 75 KB, and a larger batch falls out of the processor's cache. */
const BATCH_WIDTH = 1_200;
/** Lines are stretched to their batch's width, which reads better than padding. */
const MOST_STRETCH = 1.12;

function widthFor(ribbon: Ribbon): number {
  return clamp(STEP * Math.round((HEIGHT * aspectOf(ribbon)) / STEP), 3 * STEP, WIDEST);
}

function batchesOf(ribbons: Ribbon[]): Ribbon[][] {
  const batches: Ribbon[][] = [];
  for (const ribbon of ribbons.toSorted((a, b) => widthFor(b) - widthFor(a))) {
    const batch = batches.at(-1);
    const width = widthFor(batch?.[0] ?? ribbon);
    if (batch && width <= MOST_STRETCH * widthFor(ribbon) && width * (batch.length + 1) <= BATCH_WIDTH)
      batch.push(ribbon);
    else batches.push([ribbon]);
  }
  return batches;
}

export async function recogniseLines(
  { session, alphabet }: Recogniser,
  picture: Picture,
  ribbons: Ribbon[],
  cancelled: () => boolean,
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const batch of batchesOf(ribbons)) {
    if (cancelled()) break;
    const strips = batch.map((ribbon) => cropRibbon(picture, ribbon, HEIGHT, widthFor(batch[0])));
    const odds = await runOnPictures(session, strips, NORMALISATION);
    const size = odds.length / batch.length;
    lines.push(
      ...batch.map((ribbon, i) => ({ ...spell(odds.subarray(i * size, (i + 1) * size), alphabet), ribbon })),
    );
  }
  return lines;
}
