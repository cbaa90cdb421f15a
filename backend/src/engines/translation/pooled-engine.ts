import type { Log } from '../../log';
import { backendPath } from '../../paths';
import { WorkerPool } from '../workers/worker-pool';
import type { Candidate, Sentence, TranslationEngine } from './engine';
import { Scheduler } from './scheduler';
import { CLOSE_CALLS, WIDE, type Breadth, type Search, type SearchResult, type Source } from './search';

/** Turns sentences into what a model reads, and the ids that it writes into text. */
export interface Pieces {
  fits(text: string): boolean;
  source(sentence: Sentence): Source;
  text(ids: number[], source: Sentence): string;
}

export interface Model {
  name: string;
  /** The file in dist/ that serves its searches. */
  worker: string;
  loadPieces(folder: string): Promise<Pieces>;
}

export interface EngineOptions {
  /** Holds the model's files. */
  folder: string;
  workers: number;
  /** New requests are refused while this many sentences wait. */
  maxWaiting: number;
  log: Log;
}

const BATCH_TIMEOUT_MS = 30_000;

/** Runs a model on worker threads. Resolves once `trial` has, and leaves nothing running if that rejects. */
export async function startPooledEngine(
  { name, worker, loadPieces }: Model,
  { folder, workers, maxWaiting, log }: EngineOptions,
  trial: (engine: TranslationEngine) => Promise<void>,
): Promise<TranslationEngine> {
  const loading = loadPieces(folder);
  // Its failure is thrown below, once there is a pool to close.
  loading.catch(() => {});
  const pool = await WorkerPool.start<Search[], SearchResult>({
    name: 'translation',
    file: backendPath('dist', worker),
    setup: folder,
    size: workers,
    jobTimeoutMs: BATCH_TIMEOUT_MS,
    log,
  });
  try {
    const engine = createEngine(name, pool, new Scheduler(pool, maxWaiting), await loading);
    await trial(engine);
    return engine;
  } catch (error) {
    await pool.close();
    throw error;
  }
}

function createEngine(
  name: string,
  pool: WorkerPool<Search[], SearchResult>,
  scheduler: Scheduler,
  pieces: Pieces,
): TranslationEngine {
  async function run(breadth: Breadth, sentences: Sentence[], signal?: AbortSignal): Promise<Candidate[][]> {
    scheduler.requireRoom(sentences.length, signal);
    const results = await scheduler.run(
      sentences.map((sentence) => ({ source: pieces.source(sentence), breadth })),
      signal,
    );
    return results.map((written, index) =>
      written.map(({ ids, finished }) => ({ text: pieces.text(ids, sentences[index]), finished })),
    );
  }

  return {
    health: () => ({ name, ready: pool.ready }),
    waiting: () => scheduler.waiting,
    fits: (text) => pieces.fits(text),
    translate: async (sentences, signal) => (await run(CLOSE_CALLS, sentences, signal)).map(([best]) => best),
    alternatives: (sentences, signal) => run(WIDE, sentences, signal),
    close: () => pool.close(),
  };
}
