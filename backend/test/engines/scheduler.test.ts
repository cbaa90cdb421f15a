import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BatchQueue } from '../../src/engines/translation/batch-queue';
import { Scheduler } from '../../src/engines/translation/scheduler';
import { CLOSE_CALLS, WIDE } from '../../src/engines/translation/search';

const sentence = (mark, length = 20) => ({ ids: Array(length).fill(mark) });
const narrow = (...sources) => sources.map((source) => ({ source, breadth: CLOSE_CALLS }));
const settle = () => new Promise(setImmediate);

/** One worker that echoes its batch, when the test lets it. */
function pausedPool() {
  const batches = [];
  let free = Promise.resolve();
  const turn = (job, signal) =>
    new Promise((resolve) =>
      batches.push({
        sources: job.map(({ source }) => source),
        signal,
        finish: () => resolve(job.map(({ source: { ids } }) => [{ ids, finished: true }])),
      }),
    );
  return {
    batches,
    idleWorkers: 0,
    withWorker: (use) => (free = free.then(() => use(turn))),
    async finishAll() {
      await settle();
      for (const batch of batches) {
        batch.finish();
        await settle();
      }
    },
  };
}

test('every request gets its own sentences back, in order', async () => {
  const requests = fc.array(
    fc.tuple(
      fc.constantFrom(CLOSE_CALLS, WIDE),
      fc.array(fc.integer({ min: 1, max: 128 }), { maxLength: 30 }),
    ),
  );
  await fc.assert(
    fc.asyncProperty(requests, async (shapes) => {
      const pool = pausedPool();
      const scheduler = new Scheduler(pool, 10_000);
      const jobs = shapes.map(([breadth, lengths], request) =>
        lengths.map((length, index) => ({ source: sentence(100 * request + index, length), breadth })),
      );
      const results = Promise.all(jobs.map((job) => scheduler.run(job)));
      await pool.finishAll();
      expect((await results).map((result) => result.map(([{ ids }]) => ({ ids })))).toEqual(
        jobs.map((job) => job.map(({ source }) => source)),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a typed sentence overtakes what is left of a long text, and does not wait for a batch of it', async () => {
  const pool = pausedPool();
  const scheduler = new Scheduler(pool, 10_000);
  scheduler.run(narrow(...Array(100).fill(sentence(1))));
  await settle();
  scheduler.run(narrow(sentence(2)));
  await pool.finishAll();
  expect(pool.batches.length).toBeGreaterThan(4);
  expect(pool.batches[1].sources).toEqual([sentence(2)]);
});

test('a long text is not overtaken for ever', () => {
  const queue = new BatchQueue();
  queue.add(
    Array.from({ length: 100 }, () => ({ breadth: CLOSE_CALLS, source: sentence(1) })),
    0,
  );
  queue.add([{ breadth: CLOSE_CALLS, source: sentence(2) }], 60_000);
  expect(queue.take(1, 60_000)[0].source).toEqual(sentence(1));
});

test('a long text goes in small batches only while someone is typing', () => {
  const queue = new BatchQueue();
  queue.add(narrow(...Array(100).fill(sentence(1))), 0);
  queue.add(narrow(sentence(2)), 0);
  expect([0, 100, 5_000].map((now) => queue.take(1, now).length)).toEqual([1, 4, 12]);
});

test('a cancelled request stops its batch and starts no other', async () => {
  const pool = pausedPool();
  const scheduler = new Scheduler(pool, 10_000);
  const cancel = new AbortController();
  const request = scheduler.run(narrow(...Array(100).fill(sentence(1))), cancel.signal);
  await settle();
  cancel.abort('gone');
  await expect(request).rejects.toBe('gone');
  await pool.finishAll();
  expect(pool.batches.map(({ signal }) => signal.aborted)).toEqual([true]);
  expect(scheduler.waiting).toBe(0);
});

test('a batch goes on while another request still wants it', async () => {
  const pool = pausedPool();
  const scheduler = new Scheduler(pool, 10_000);
  const cancel = new AbortController();
  const [leaving, staying] = [
    scheduler.run(narrow(sentence(1)), cancel.signal),
    scheduler.run(narrow(sentence(2))),
  ];
  await settle();
  cancel.abort('gone');
  await expect(leaving).rejects.toBe('gone');
  await pool.finishAll();
  expect(pool.batches.map(({ signal }) => signal.aborted)).toEqual([false]);
  expect((await staying)[0][0].ids).toEqual(sentence(2).ids);
});

test('a full queue refuses at once', async () => {
  const scheduler = new Scheduler(pausedPool(), 50);
  scheduler.run(narrow(...Array(100).fill(sentence(1))));
  await expect(scheduler.run(narrow(sentence(2)))).rejects.toMatchObject({ code: 'busy' });
});

test('with no worker to be had, requests fail and do not hang', async () => {
  const scheduler = new Scheduler({ idleWorkers: 0, withWorker: () => Promise.reject('no worker') }, 1_000);
  await expect(scheduler.run(narrow(...Array(100).fill(sentence(1))))).rejects.toBe('no worker');
});
