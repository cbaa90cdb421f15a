import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { WorkerPool } from '../../src/engines/workers/worker-pool';
import { quietLog } from '../support/quiet-log';

const folder = mkdtempSync(join(tmpdir(), 'lorito-pool-'));
const file = join(folder, 'worker.mjs');
const blocker = join(folder, 'blocker');
buildSync({
  entryPoints: [join(import.meta.dirname, 'obedient.worker.ts')],
  outfile: file,
  bundle: true,
  platform: 'node',
  format: 'esm',
});
afterAll(() => rmSync(folder, { recursive: true }));

async function startPool({ size = 1, jobTimeoutMs = 60_000 } = {}) {
  const pool = await WorkerPool.start<string, { job: string; threadId: number }>({
    name: 'test',
    file,
    setup: blocker,
    size,
    jobTimeoutMs,
    log: quietLog,
  });
  onTestFinished(() => pool.close());
  const run = (job: string, signal?: AbortSignal) => pool.withWorker((turn) => turn(job, signal), signal);
  return Object.assign(pool, { run });
}

function blockStarts() {
  writeFileSync(blocker, '');
  onTestFinished(() => rmSync(blocker, { force: true }));
}

test('each job gets its own answer, from every worker', async () => {
  const pool = await startPool({ size: 2 });
  const jobs = Array.from({ length: 50 }, (_, index) => `job ${index}`);
  const answers = await Promise.all(jobs.map((job) => pool.run(job)));
  expect(answers.map(({ job }) => job)).toEqual(jobs);
  expect(new Set(answers.map(({ threadId }) => threadId)).size).toBe(2);
});

test('a job that throws fails alone, and its worker goes on', async () => {
  const pool = await startPool();
  const { threadId } = await pool.run('before');
  await expect(pool.run('throw')).rejects.toThrow('bad job');
  expect(await pool.run('after')).toEqual({ job: 'after', threadId });
});

test.each(['die', 'stick'])(
  'a worker that is told to %s is replaced, and the next job waits for the new one',
  async (job) => {
    const pool = await startPool({ jobTimeoutMs: 2_000 });
    const [failing, next] = [pool.run(job), pool.run('next')];
    await expect(failing).rejects.toMatchObject({ code: 'busy' });
    expect(pool.ready).toBe(false);
    expect((await next).job).toBe('next');
    expect(pool.ready).toBe(true);
  },
);

test('cancelling stops the running job and drops a waiting one', async () => {
  const pool = await startPool();
  const cancel = new AbortController();
  const jobs = Promise.allSettled([
    pool.run('work until cancelled', cancel.signal),
    pool.run('stick', cancel.signal),
  ]);
  await new Promise(setImmediate);
  expect(pool.idleWorkers).toBe(0);
  cancel.abort('gone');
  expect(await jobs).toEqual(Array(2).fill({ status: 'rejected', reason: 'gone' }));
  expect((await pool.run('next')).job).toBe('next');
});

test('a pool whose workers cannot load says why', async () => {
  blockStarts();
  await expect(startPool({ size: 2 })).rejects.toThrow('cannot load');
});

test('while no replacement can start jobs are refused, and the pool recovers by itself', async () => {
  const pool = await startPool();
  blockStarts();
  const [, waiting] = await Promise.allSettled([pool.run('die'), pool.run('waiting')]);
  expect(waiting).toMatchObject({ reason: { code: 'busy' } });
  rmSync(blocker);
  await vi.waitUntil(() => pool.ready, 60_000);
  expect((await pool.run('again')).job).toBe('again');
});

test('a job for a lent worker that has since gone is refused, and does not hang', async () => {
  const pool = await startPool();
  const lateJob = pool.withWorker(async (turn) => {
    await pool.close();
    return turn('late');
  });
  await expect(lateJob).rejects.toMatchObject({ code: 'busy' });
});
