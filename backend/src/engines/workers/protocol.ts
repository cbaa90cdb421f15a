export interface WorkerStart<Setup> {
  setup: Setup;
  /** Shared memory, set to 1 when the running job is no longer wanted. A busy thread would not see a message. */
  cancelFlag: Int32Array;
}

/** The first one answers the start, and each later one a job. */
export type WorkerAnswer<Result> = { result: Result } | { failure: string };
