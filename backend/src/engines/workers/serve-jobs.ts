import { parentPort, workerData } from 'node:worker_threads';
import type { WorkerAnswer, WorkerStart } from './protocol';

/** Long work asks `cancelled` between its steps, and may return anything once it says yes. */
export type JobHandler<Job, Result> = (job: Job, cancelled: () => boolean) => Promise<Result>;

/** The body of a `*.worker.ts` file: loads once, then answers a `WorkerPool`'s jobs one at a time. */
export async function serveJobs<Setup, Job, Result>(
  load: (setup: Setup) => Promise<JobHandler<Job, Result>>,
): Promise<void> {
  const { setup, cancelFlag } = workerData as WorkerStart<Setup>;
  const answer = (message: WorkerAnswer<Result | undefined>): void => parentPort?.postMessage(message);
  const handle = await load(setup);

  parentPort?.on('message', (job: Job) => {
    handle(job, () => Atomics.load(cancelFlag, 0) === 1).then(
      (result) => answer({ result }),
      (error: unknown) => answer({ failure: String(error) }),
    );
  });
  answer({ result: undefined });
}
