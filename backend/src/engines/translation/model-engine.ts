import type { Log } from '../../log';
import { backendPath } from '../../paths';
import { WorkerPool } from '../workers/worker-pool';
import type { Candidate, Sentence, TranslationEngine } from './engine';
import { Scheduler } from './scheduler';
import type { Search, SearchJob, SearchResult } from './search';
import { Vocabulary } from './vocabulary';

export interface ModelEngineOptions {
  /** Holds encoder.onnx, decoder.onnx and tokenizer.json. */
  folder: string;
  workers: number;
  /** New requests are refused while this many sentences wait. */
  maxWaiting: number;
  log: Log;
}

const BATCH_TIMEOUT_MS = 30_000;

const TRIAL: Sentence[] = [
  { text: 'The house is very big.', target: 'es' },
  { text: 'La casa es muy grande.', target: 'en' },
];

/** Lorito's own model. Resolves once it has translated in both directions. */
export async function startModelEngine({
  folder,
  workers,
  maxWaiting,
  log,
}: ModelEngineOptions): Promise<TranslationEngine> {
  const pool = await WorkerPool.start<SearchJob, SearchResult>({
    name: 'translation',
    file: backendPath('dist', 'translation.worker.js'),
    setup: folder,
    size: workers,
    jobTimeoutMs: BATCH_TIMEOUT_MS,
    log,
  });
  try {
    const engine = createEngine(pool, new Scheduler(pool, maxWaiting), await Vocabulary.load(folder));
    if ((await engine.translate(TRIAL)).some(({ text }) => !text))
      throw new Error(`The model in ${folder} writes nothing.`);
    return engine;
  } catch (error) {
    await pool.close();
    throw error;
  }
}

function createEngine(
  pool: WorkerPool<SearchJob, SearchResult>,
  scheduler: Scheduler,
  vocabulary: Vocabulary,
): TranslationEngine {
  async function run(search: Search, sentences: Sentence[], signal?: AbortSignal): Promise<Candidate[][]> {
    const results = await scheduler.run(
      { search, sources: sentences.map((sentence) => vocabulary.sourceIds(sentence)) },
      signal,
    );
    return results.map((written) =>
      written.map(({ ids, finished }) => ({ text: vocabulary.text(ids), finished })),
    );
  }

  return {
    health: () => ({ name: 'Lorito', ready: pool.ready }),
    waiting: () => scheduler.waiting,
    fits: (text) => vocabulary.fits(text),
    translate: async (sentences, signal) => (await run('greedy', sentences, signal)).flat(),
    alternatives: (sentences, signal) => run('beam', sentences, signal),
    close: () => pool.close(),
  };
}
