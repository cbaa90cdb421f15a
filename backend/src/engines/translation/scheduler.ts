import { Refusal } from '../../refusal';
import type { Turn, WorkerPool } from '../workers/worker-pool';
import { BatchQueue } from './batch-queue';
import type { Search, SearchResult, Written } from './search';

interface Task extends Search {
  resolve(translations: Written[]): void;
  reject(reason: unknown): void;
  abandoned?: boolean;
  /** Set once a worker has it. Stops its batch if no request wants that any more. */
  stopIfUnwanted?: () => void;
}

/** Shares the workers among requests: whenever one comes free, it gets a batch of the most urgent sentences. */
export class Scheduler {
  private readonly queue = new BatchQueue<Task>();
  private awaitingWorker = false;

  constructor(
    private readonly pool: WorkerPool<Search[], SearchResult>,
    private readonly maxWaiting: number,
  ) {}

  get waiting(): number {
    return this.queue.size;
  }

  /** Throws where `run` would refuse, so that a caller need not prepare searches in vain. */
  requireRoom(sentences: number, signal?: AbortSignal): void {
    signal?.throwIfAborted();
    if (sentences > 0 && this.queue.size >= this.maxWaiting)
      throw new Refusal('busy', 'Too many sentences are waiting to be translated. Try again in a moment.');
  }

  async run(searches: Search[], signal?: AbortSignal): Promise<SearchResult> {
    this.requireRoom(searches.length, signal);
    if (!searches.length) return [];

    const tasks: Task[] = [];
    const results = searches.map(
      (search) => new Promise<Written[]>((resolve, reject) => tasks.push({ ...search, resolve, reject })),
    );
    const onAbort = (): void => tasks.forEach((task) => task.reject(signal?.reason));
    signal?.addEventListener('abort', onAbort);
    this.queue.add(tasks, performance.now());
    this.askForWorker();
    try {
      return await Promise.all(results);
    } catch (error) {
      this.abandon(tasks);
      throw error;
    } finally {
      signal?.removeEventListener('abort', onAbort);
    }
  }

  private abandon(tasks: Task[]): void {
    this.queue.remove(tasks);
    for (const task of tasks) {
      task.abandoned = true;
      task.stopIfUnwanted?.();
    }
  }

  private askForWorker(): void {
    if (this.awaitingWorker || !this.queue.size) return;
    this.awaitingWorker = true;
    this.pool
      .withWorker((turn) => this.runNextBatch(turn))
      .catch((noWorker: unknown) => this.runNextBatch(() => Promise.reject(noWorker)));
  }

  private async runNextBatch(turn: Turn<Search[], SearchResult>): Promise<void> {
    const batch = this.queue.take(this.pool.idleWorkers + 1, performance.now());
    this.awaitingWorker = false;
    this.askForWorker();
    if (!batch.length) return;

    const unwanted = new AbortController();
    for (const task of batch) {
      task.stopIfUnwanted = () => {
        if (batch.every(({ abandoned }) => abandoned)) unwanted.abort();
      };
    }
    try {
      const results = await turn(
        batch.map(({ source, breadth }) => ({ source, breadth })),
        unwanted.signal,
      );
      batch.forEach((task, index) => task.resolve(results[index]));
    } catch (error) {
      for (const task of batch) task.reject(error);
    }
  }
}
