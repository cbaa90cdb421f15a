import { getPriority, setPriority } from 'node:os';
import type { Picture, Reader, ReaderSetup } from '../engines/ocr/reader';
import { TooMuchText } from '../engines/ocr/text-limit';
import { serveJobs } from '../engines/workers/serve-jobs';
import { measurePrint, type PrintedLine } from './print';

export interface Page {
  /** Of the picture that the lines were found in. */
  width: number;
  lines: PrintedLine[];
}

export type PhotoResult = Page | 'tooMuchText';

/** The body of a reader's worker. */
export function servePhotos(loadReader: (setup: ReaderSetup) => Promise<Reader>): Promise<void> {
  // Typed sentences go first. Only on Linux is a priority the thread's own, and not the whole process's.
  if (process.platform === 'linux') setPriority(Math.min(19, getPriority() + 3));

  return serveJobs<ReaderSetup, Picture, PhotoResult>(async (setup) => {
    const read = await loadReader(setup);
    return async (picture, cancelled) => {
      try {
        const lines = await read(picture, cancelled);
        return { width: picture.width, lines: lines.map((line) => measurePrint(picture, line)) };
      } catch (error) {
        if (error instanceof TooMuchText) return 'tooMuchText';
        throw error;
      }
    };
  });
}
