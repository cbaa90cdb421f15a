import { readFile } from 'node:fs/promises';
import { download, missingFiles, type PinnedFile } from '../engines/download';
import { progressReporter, warnOfFallback, type ModelSource } from '../engines/model-source';
import type { Picture, ReaderSetup } from '../engines/ocr/reader';
import { MOST_CHARACTERS, MOST_LINES } from '../engines/ocr/text-limit';
import { WorkerPool } from '../engines/workers/worker-pool';
import type { Log } from '../log';
import { backendPath } from '../paths';
import { Refusal } from '../refusal';
import { decodePhoto } from './decode';
import type { Page, PhotoResult } from './serve-photos';

export interface ReadersOptions extends ReaderSetup, ModelSource {
  workers: number;
  log: Log;
}

const TESSERACT = { name: 'Tesseract', worker: 'tesseract.worker.js' };
const PADDLE = { name: 'PP-OCRv6', worker: 'paddle.worker.js' };
const FALLBACK = `the built-in ${TESSERACT.name} reads photos`;
const SAMPLE = { file: backendPath('data', 'reader-sample.png'), text: 'Farmacia abierta 24 horas' };
const STUCK_AFTER_MS = 60_000;

interface RunningReader {
  name: string;
  pool: WorkerPool<Picture, PhotoResult>;
}

/** A photo is decoded only when its turn comes, so that those waiting stay small. */
async function readWith({ pool }: RunningReader, file: Buffer, signal?: AbortSignal): Promise<Page> {
  const result = await pool.withWorker(async (turn) => turn(await decodePhoto(file), signal), signal);
  if (result !== 'tooMuchText') return result;
  throw new Refusal(
    'tooLong',
    `The photo holds more than about ${MOST_CHARACTERS} characters or ${MOST_LINES} lines. Crop it to a part.`,
  );
}

/** Resolves only once the reader has read a drawn sample correctly. */
async function startReader(
  { name, worker }: typeof PADDLE,
  { modelFolder, threads, workers, log }: ReadersOptions,
): Promise<RunningReader> {
  const pool = await WorkerPool.start<Picture, PhotoResult>({
    name: 'photo',
    file: backendPath('dist', worker),
    setup: { modelFolder, threads } satisfies ReaderSetup,
    size: workers,
    jobTimeoutMs: STUCK_AFTER_MS,
    log,
  });
  try {
    const { lines } = await readWith({ name, pool }, await readFile(SAMPLE.file));
    if (!lines.some(({ text }) => text === SAMPLE.text)) throw new Error(`${name} misread its sample`);
    return { name, pool };
  } catch (error) {
    await pool.close();
    throw error;
  }
}

/** Keeps the best reader at hand running: Tesseract at once, and PP-OCR from the moment that it works. */
export class Readers {
  /** Kept so that the built-in reader can finish its photos before it gives way. */
  private readonly reads = new Set<Promise<Page>>();
  private readonly closing = new AbortController();
  private upgrade?: Promise<void>;

  private constructor(
    private current: RunningReader,
    private readonly options: ReadersOptions,
  ) {}

  /** Never waits for a download. */
  static async start(options: ReadersOptions): Promise<Readers> {
    const missing = options.modelFiles && (await missingFiles(options.modelFiles));
    if (missing?.length === 0) {
      try {
        return new Readers(await startReader(PADDLE, options), options);
      } catch (error) {
        warnOfFallback(PADDLE.name, FALLBACK, error, options.log);
      }
    }
    const readers = new Readers(await startReader(TESSERACT, options), options);
    if (missing?.length) readers.upgrade = readers.fetchAndHandOver(missing);
    return readers;
  }

  get name(): string {
    return this.current.name;
  }

  get ready(): boolean {
    return this.current.pool.ready;
  }

  read(file: Buffer, signal?: AbortSignal): Promise<Page> {
    const read = readWith(this.current, file, signal).finally(() => this.reads.delete(read));
    this.reads.add(read);
    return read;
  }

  async close(): Promise<void> {
    this.closing.abort();
    await this.upgrade;
    await this.current.pool.close();
  }

  private async fetchAndHandOver(files: PinnedFile[]): Promise<void> {
    const { log } = this.options;
    try {
      await download(files, { signal: this.closing.signal, onProgress: progressReporter(PADDLE.name, log) });
      const builtIn = this.current;
      this.current = await startReader(PADDLE, this.options);
      log.info(`${PADDLE.name} now reads photos.`);
      await Promise.allSettled(this.reads);
      await builtIn.pool.close();
    } catch (error) {
      if (!this.closing.signal.aborted) warnOfFallback(PADDLE.name, FALLBACK, error, log);
    }
  }
}
