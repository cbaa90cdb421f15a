import type { InferenceSession } from 'onnxruntime-node';
import { cropRibbon } from '../crop';
import { clamp } from '../numbers';
import type { Picture, TextLine } from '../reader';
import { aspectOf, type Ribbon } from '../ribbon';
import { estimateCharacters } from '../text-limit';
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

/** A page with more characters than this is read narrower, which is quicker and costs an accent now and then. */
const DENSE_PAGE = { characters: 1_200, narrowest: 0.85 };

interface Batch {
  ribbons: Ribbon[];
  width: number;
}

function batchesOf(ribbons: Ribbon[]): Batch[] {
  const squeeze = clamp(DENSE_PAGE.characters / estimateCharacters(ribbons), DENSE_PAGE.narrowest, 1);
  const lines = ribbons.map((ribbon) => {
    const aspect = aspectOf(ribbon);
    const steps = Math.round((HEIGHT * aspect * (aspect > 8 ? squeeze : 1)) / STEP);
    return { ribbon, width: clamp(STEP * steps, 3 * STEP, WIDEST) };
  });
  const batches: Batch[] = [];
  for (const { ribbon, width } of lines.sort((a, b) => b.width - a.width)) {
    const last = batches.at(-1);
    const fits =
      last && last.width <= MOST_STRETCH * width && last.width * (last.ribbons.length + 1) <= BATCH_WIDTH;
    if (fits) last.ribbons.push(ribbon);
    else batches.push({ ribbons: [ribbon], width });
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
  for (const { ribbons: batch, width } of batchesOf(ribbons)) {
    if (cancelled()) break;
    const strips = batch.map((ribbon) => cropRibbon(picture, ribbon, HEIGHT, width));
    const odds = await runOnPictures(session, strips, NORMALISATION);
    const size = odds.length / batch.length;
    lines.push(
      ...batch.map((ribbon, i) => ({ ...spell(odds.subarray(i * size, (i + 1) * size), alphabet), ribbon })),
    );
  }
  return lines;
}
