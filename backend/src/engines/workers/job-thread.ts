import { setTimeout as sleep } from 'node:timers/promises';
import { Worker, type ResourceLimits } from 'node:worker_threads';
import type { WorkerAnswer, WorkerStart } from './protocol';

export interface ThreadOptions {
  file: string;
  /** Handed to the worker's `serveJobs` loader. */
  setup: unknown;
  resourceLimits?: ResourceLimits;
}

/** The thread died or stopped answering. */
export class ThreadLost extends Error {}

const START_TIMEOUT_MS = 120_000;
const STOP_GRACE_MS = 10_000;

/** One worker thread, asked one thing at a time. */
export class JobThread<Job, Result> {
  readonly started: Promise<unknown>;
  private readonly cancelFlag = new Int32Array(new SharedArrayBuffer(4));
  private readonly worker: Worker;
  private settle?: (answer: WorkerAnswer<Result> | ThreadLost) => void;
  private lost = false;
  /** Resolves when the thread has nothing in hand, even if that is after we gave up on it. */
  private atRest = Promise.resolve();
  private cameToRest = (): void => {};

  constructor(
    { file, setup, resourceLimits }: ThreadOptions,
    private readonly onLost: (reason: string) => void,
  ) {
    const workerData: WorkerStart<unknown> = { setup, cancelFlag: this.cancelFlag };
    this.worker = new Worker(file, { workerData, resourceLimits })
      .on('message', (answer: WorkerAnswer<Result>) => this.settle?.(answer))
      .on('error', (error) => this.lose(`crashed: ${error.message}`))
      .on('exit', () => this.lose('stopped'));
    for (const event of ['message', 'exit']) this.worker.on(event, () => this.cameToRest());
    this.started = this.nextAnswer(START_TIMEOUT_MS);
  }

  run(job: Job, timeoutMs: number): Promise<Result> {
    Atomics.store(this.cancelFlag, 0, 0);
    this.worker.postMessage(job);
    return this.nextAnswer(timeoutMs);
  }

  cancel(): void {
    Atomics.store(this.cancelFlag, 0, 1);
  }

  /** Ending a thread in the middle of an ONNX Runtime call aborts the whole process, so it first gets time to leave one. */
  async stop(): Promise<void> {
    this.cancel();
    await Promise.race([this.atRest, sleep(STOP_GRACE_MS, undefined, { ref: false })]);
    await this.worker.terminate();
  }

  private nextAnswer(timeoutMs: number): Promise<Result> {
    this.atRest = new Promise((resolve) => (this.cameToRest = resolve));
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        this.lose(`gave no answer in ${timeoutMs / 1000} s`);
        void this.stop();
      }, timeoutMs);
      this.settle = (answer) => {
        clearTimeout(timer);
        this.settle = undefined;
        if (answer instanceof ThreadLost) reject(answer);
        else if ('failure' in answer) reject(new Error(answer.failure));
        else resolve(answer.result);
      };
    });
  }

  private lose(reason: string): void {
    if (this.lost) return;
    this.lost = true;
    this.onLost(reason);
    this.settle?.(new ThreadLost(`The worker ${reason}`));
  }
}
