import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { sum } from '../numbers';
import type { Plane } from '../plane';
import type { Reading } from '../reader';

/** Tesseract, reading one line at a time. Its Spanish model holds every English letter too. */
export async function loadRecogniser(): Promise<(strip: Plane) => Promise<Reading>> {
  const data = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/spa'));
  const worker = await createWorker('spa', OEM.LSTM_ONLY, {
    langPath: join(data, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    // A path in WebAssembly's own file system, so it exists on Windows too.
    debug_file: '/dev/null',
  });

  return async ({ values, width, height }) => {
    const pgm = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), values]);
    const { data } = await worker.recognize(pgm, {}, { text: false, blocks: true });
    const words = (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines.flatMap((line) => line.words)))
      .filter(({ text, confidence }) => confidence > 60 || /[\p{L}\p{N}\p{Sc}%]/u.test(text));
    const letters = sum(words.map(({ text }) => text.length));
    return {
      text: words.map(({ text }) => text).join(' '),
      confidence: sum(words.map(({ text, confidence }) => text.length * confidence)) / (100 * letters || 1),
    };
  };
}
