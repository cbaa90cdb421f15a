import type { Box, OcrBlock } from '@lorito/contract';
import type { Picture, Reader } from '../engines/ocr/reader';
import { serveJobs } from '../engines/workers/serve-jobs';
import { measurePrint, toHex } from './print';

export interface PrintedBlock {
  lines: string[];
  box: Box;
  look: NonNullable<OcrBlock['look']>;
}

export interface Page {
  width: number;
  blocks: PrintedBlock[];
}

/** The body of a reader's worker: pictures in, blocks in reading order out. */
export function servePhotos<Setup>(loadReader: (setup: Setup) => Promise<Reader>): Promise<void> {
  return serveJobs<Setup, Picture, Page>(async (setup) => {
    const read = await loadReader(setup);
    return async (picture, cancelled) => ({
      width: picture.width,
      blocks: (await read(picture, cancelled))
        .filter(({ text, confidence }) => confidence > 0.6 && /[\p{L}\p{N}]{2}/u.test(text))
        .map(({ text, box }) => {
          const { paper, ink } = measurePrint(picture, box);
          return { lines: [text], box, look: { paper: toHex(paper), ink: toHex(ink), lines: 1 } };
        }),
    });
  });
}
