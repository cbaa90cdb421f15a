import { existsSync } from 'node:fs';
import { threadId } from 'node:worker_threads';
import { serveJobs } from '../../src/engines/workers/serve-jobs';

/** Does what each job says, and cannot start while the file named in its setup exists. */
await serveJobs(async (blocker: string) => {
  if (existsSync(blocker)) throw new Error('cannot load');
  return async (job: string, cancelled) => {
    if (job === 'die') process.exit(1);
    if (job === 'throw') throw new Error('bad job');
    while (job === 'stick' || (job === 'work until cancelled' && !cancelled()));
    return { job, threadId };
  };
});
