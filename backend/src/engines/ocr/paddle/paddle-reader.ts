import { readFile } from 'node:fs/promises';
import { InferenceSession } from 'onnxruntime-node';
import { mean, quantile } from '../numbers';
import type { Picture, Reader, ReaderSetup, TextLine } from '../reader';
import { angleOf, aspectOf, thicknessOf, type Ribbon } from '../ribbon';
import { requireReadableAmount } from '../text-limit';
import { groupByAxis, pointing, turnUpright, type Recognise } from '../upright';
import { parseAlphabet } from './alphabet';
import { detectLines } from './detect';
import { withLoneDigits } from './lone-digits';
import { modelPath } from './model-files';
import { recogniseLines } from './recognise';
import { stackedRows } from './stacked-rows';

/** The pixels that the detector looks at. Its time grows with them, and most print is found at a glance. */
const GLANCE = 600_000;
const CLOSE_LOOK = 1_300_000;
/** At a glance, lines that come out thinner than this many pixels run together or are missed. */
const FINE_PRINT = 11;

export async function loadPaddleReader({ modelFolder, threads }: ReaderSetup): Promise<Reader> {
  const load = (part: 'detector' | 'recogniser'): Promise<InferenceSession> =>
    InferenceSession.create(modelPath(modelFolder, part), {
      intraOpNumThreads: threads,
      // No two inputs have the same shape, so a plan of memory for each would only pile up.
      enableMemPattern: false,
      logSeverityLevel: 3,
      // Threads that spin while they wait would take the cores from typed sentences.
      extra: { session: { intra_op: { allow_spinning: '0' } } },
    });
  const detector = await load('detector');
  const recogniser = {
    session: await load('recogniser'),
    alphabet: parseAlphabet(await readFile(modelPath(modelFolder, 'alphabet'), 'utf8')),
  };

  return async (picture, cancelled) => {
    const recognise: Recognise = (ribbons) => recogniseLines(recogniser, picture, ribbons, cancelled);
    const readAll = async (ribbons: Ribbon[]): Promise<TextLine[]> => {
      const { read, unread } = await turnUpright(ribbons, recognise);
      return [...read, ...(await recognise(unread))];
    };
    const [main, crosswise] = groupByAxis(await locateLines(detector, picture));
    const lines = await readAll(main);
    for (const line of await readAll(crosswise)) {
      const downwards = pointing(line.ribbon, angleOf((lines[0] ?? line).ribbon) + Math.PI / 2);
      const rows = line.confidence < 0.9 ? await recognise(stackedRows(picture, downwards)) : [];
      const isColumn = rows.length > 1 && mean(rows.map(({ confidence }) => confidence)) > line.confidence;
      lines.push(...(isColumn ? rows : [line]));
    }
    return withLoneDigits(picture, lines, recognise);
  };
}

/** Longest first. */
async function locateLines(detector: InferenceSession, picture: Picture): Promise<Ribbon[]> {
  let ribbons = await detectLines(detector, picture, GLANCE);
  const scale = Math.sqrt(GLANCE / (picture.width * picture.height));
  if (quantile(ribbons.map(thicknessOf), 0.3) * scale < FINE_PRINT)
    ribbons = await detectLines(detector, picture, CLOSE_LOOK);
  requireReadableAmount(ribbons);
  return ribbons.sort((a, b) => aspectOf(b) - aspectOf(a));
}
