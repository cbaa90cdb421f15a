import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Word } from 'tesseract.js';
import { sum } from '../numbers';
import type { Plane } from '../plane';
import type { Reading } from '../reader';
import { withDecimalPoint } from './decimal-point';

/** `only` limits the characters that may be read. */
export type ReadStrip = (strip: Plane, only?: string) => Promise<Reading>;

/** Tesseract, reading one line at a time. Its Spanish model holds every English letter too. */
export async function loadRecogniser(): Promise<ReadStrip> {
  const data = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/spa'));
  const worker = await createWorker('spa', OEM.LSTM_ONLY, {
    langPath: join(data, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    // A path in WebAssembly's own file system, so it exists on Windows too.
    debug_file: '/dev/null',
  });

  async function wordsIn({ values, width, height }: Plane, mode: PSM): Promise<Word[]> {
    const pgm = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), values]);
    await worker.setParameters({ tessedit_pageseg_mode: mode });
    const { data } = await worker.recognize(pgm, {}, { text: false, blocks: true });
    return (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap(({ lines }) => lines)
      .flatMap(({ words }) => words);
  }

  return async (strip, only = '') => {
    await worker.setParameters({ tessedit_char_whitelist: only });
    let found = await wordsIn(strip, PSM.SINGLE_LINE);
    // Tesseract takes very heavy type for a picture. In raw mode it reads whatever it is given, though less well.
    if (!found.length && strip.width > 4 * strip.height) found = await wordsIn(strip, PSM.RAW_LINE);
    const words = found.filter(
      (word, i) => !isSpeck(word, found.length > 1 && (i === 0 || i === found.length - 1)),
    );
    const letters = sum(words.map(({ text }) => text.length));
    return {
      text: withDecimalPoint(words.map(({ text }) => text).join(' '), strip),
      confidence: sum(words.map(({ text, confidence }) => text.length * confidence)) / (100 * letters || 1),
    };
  };
}

/** At a line's ends, a bit of frame or of a picture is often read as a letter or two. */
function isSpeck({ text, confidence }: Word, isAtEnd: boolean): boolean {
  if (confidence > 60 || /[\d\p{Sc}%]|^(no|ni|m?[gl])$/iu.test(text)) return false;
  return !/\p{L}/u.test(text) || (isAtEnd && text.length < 3);
}
