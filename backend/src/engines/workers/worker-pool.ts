import type { Log } from '../../log';
import { Refusal } from '../../refusal';
import { JobThread, ThreadLost, type ThreadOptions } from './job-thread';

export interface PoolOptions extends ThreadOptions {
  /** What the log calls these workers. */
  name: string;
  size: number;
  /** A worker that takes longer over one job is stuck, and is replaced. */
  jobTimeoutMs: number;
  log: Log;
}

/** A free worker, lent for one job. */
export type Turn<Job, Result> = (job: Job, signal?: AbortSignal) => Promise<Result>;

interface Waiter<Job, Result> {
  resolve(thread: JobThread<Job, Result>): void;
  reject(reason: unknown): void;
}

const RESTART_PAUSE_MS = 1_000;

/** A fixed number of worker threads that take jobs in order of arrival. One that dies or sticks is replaced. */
export class WorkerPool<Job, Result> {
  private readonly starting = new Set<JobThread<Job, Result>>();
  private readonly running = new Set<JobThread<Job, Result>>();
  private readonly idle = new Set<JobThread<Job, Result>>();
  private readonly waiters = new Set<Waiter<Job, Result>>();
  private closed = false;

  private constructor(private readonly options: PoolOptions) {}

  /** Resolves once every worker has loaded, and rejects if one cannot. */
  static async start<Job, Result>(options: PoolOptions): Promise<WorkerPool<Job, Result>> {
    const pool = new WorkerPool<Job, Result>(options);
    try {
      await Promise.all(Array.from({ length: options.size }, () => pool.addThread()));
    } catch (error) {
      await pool.close();
      throw error;
    }
    return pool;
  }

  get ready(): boolean {
    return this.running.size > 0;
  }

  get idleWorkers(): number {
    return this.idle.size;
  }

  /** Lends a worker, so that its job, such as a batch, can be chosen at the moment when it comes free. */
  async withWorker<T>(use: (turn: Turn<Job, Result>) => Promise<T>, signal?: AbortSignal): Promise<T> {
    const thread = await this.borrow(signal);
    try {
      return await use((job, jobSignal) => this.runOn(thread, job, jobSignal));
    } finally {
      this.offer(thread);
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    this.refuseWaiters();
    await Promise.all([...this.starting, ...this.running].map((thread) => thread.stop()));
  }

  private async runOn(thread: JobThread<Job, Result>, job: Job, signal?: AbortSignal): Promise<Result> {
    signal?.throwIfAborted();
    // A lent worker can be lost before its job is ready.
    if (this.closed || !this.running.has(thread)) throw this.unavailable();
    const cancel = (): void => thread.cancel();
    signal?.addEventListener('abort', cancel);
    try {
      const result = await thread.run(job, this.options.jobTimeoutMs);
      // A job that was cut short answers with part of its work.
      signal?.throwIfAborted();
      if (this.closed) throw this.unavailable();
      return result;
    } catch (error) {
      throw error instanceof ThreadLost ? this.unavailable() : error;
    } finally {
      signal?.removeEventListener('abort', cancel);
    }
  }

  private async borrow(signal?: AbortSignal): Promise<JobThread<Job, Result>> {
    signal?.throwIfAborted();
    if (this.closed) throw this.unavailable();
    // The worker used last still has its model in the processor's cache.
    const thread = [...this.idle].at(-1);
    if (thread) {
      this.idle.delete(thread);
      return thread;
    }
    let leave = (): void => {};
    try {
      return await new Promise((resolve, reject) => {
        const waiter = { resolve, reject };
        leave = () => {
          this.waiters.delete(waiter);
          reject(signal?.reason);
        };
        this.waiters.add(waiter);
        signal?.addEventListener('abort', leave);
      });
    } finally {
      signal?.removeEventListener('abort', leave);
    }
  }

  private offer(thread: JobThread<Job, Result>): void {
    if (!this.running.has(thread)) return;
    const [waiter] = this.waiters;
    if (!waiter) return void this.idle.add(thread);
    this.waiters.delete(waiter);
    waiter.resolve(thread);
  }

  private async addThread(): Promise<void> {
    const thread: JobThread<Job, Result> = new JobThread(this.options, (reason) => {
      this.idle.delete(thread);
      if (this.running.delete(thread)) this.replaceThread(reason);
    });
    this.starting.add(thread);
    await thread.started.finally(() => this.starting.delete(thread));
    this.running.add(thread);
    this.offer(thread);
  }

  private replaceThread(reason: string): void {
    if (this.closed) return;
    this.options.log.warn(`A ${this.options.name} worker ${reason}. Starting another.`);
    this.addThread().catch(() => {
      if (!this.ready) this.refuseWaiters();
      setTimeout(() => this.replaceThread('could not start'), RESTART_PAUSE_MS).unref();
    });
  }

  private refuseWaiters(): void {
    for (const waiter of this.waiters) waiter.reject(this.unavailable());
    this.waiters.clear();
  }

  private unavailable(): Refusal {
    return new Refusal('busy', `The ${this.options.name} worker is restarting. Try again in a moment.`);
  }
}
