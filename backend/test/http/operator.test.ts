import { describe, expect, test } from 'vitest';
import { VERSION } from '../../src/config/version';
import { postJson, postTexts, readMetric } from '../support/api-calls';
import { expectRefusal, serveStandIns, STAND_INS } from '../support/stand-in-server';

test.each([
  ['engine', 'translator'],
  ['photos', 'photoReader'],
] as const)('/health follows the workers of the %s', async (service, field) => {
  const state = { name: 'Model', ready: false };
  const { url } = await serveStandIns({}, { [service]: { ...STAND_INS[service], health: () => state } });

  const down = await fetch(`${url}/health`);
  expect([down.status, await down.json()]).toMatchObject([503, { status: 'unavailable', [field]: state }]);

  state.ready = true;
  const up = await fetch(`${url}/health`);
  expect([up.status, await up.json()]).toMatchObject([
    200,
    { status: 'ok', version: VERSION, [field]: state },
  ]);
});

describe('/diagnostics', () => {
  const total = (url: string, name: string) => readMetric(url, `lorito_diagnostics_total{name="${name}"}`);

  test('adds up the counts for the operator', async () => {
    const { url } = await serveStandIns();
    await postJson(`${url}/diagnostics`, { counts: { crash: 1, timeout: 4 } });
    const reply = await postJson(`${url}/diagnostics`, { counts: { crash: 2 } });
    expect(reply.status).toBe(204);
    expect(await Promise.all(['crash', 'timeout', 'camera'].map((name) => total(url, name)))).toEqual([
      3, 4, 0,
    ]);
  });

  test.each([
    [{ counts: { crash: 1, 'my words': 1 } }, /^counts: holds a name that is not on the fixed list\.$/],
    [{ counts: { crash: 1 }, device: 'a1b2' }, /^body: holds a name that is not on the fixed list\.$/],
    [{ counts: { crash: 'a stack' } }, /^counts\.crash: .*expected number/],
    [{ counts: { crash: -1 } }, /^counts\.crash: /],
    [{ counts: { crash: 1e9 } }, /^counts\.crash: /],
  ])('counts nothing of %j', async (body, cause) => {
    const { url } = await serveStandIns();
    await expectRefusal(postJson(`${url}/diagnostics`, body), 'invalid', cause);
    expect(await total(url, 'crash')).toBe(0);
  });
});

test('/metrics shows requests by status, the queue and memory', async () => {
  const { url } = await serveStandIns({}, { engine: { ...STAND_INS.engine, waiting: () => 7 } });
  await Promise.all([
    postTexts(url, ['a']),
    postTexts(url, ['b']),
    postJson(`${url}/translate?q=private`, {}),
  ]);
  const count = (status: number) =>
    readMetric(url, `lorito_request_duration_seconds_count{route="/translate",status="${status}"}`);

  expect([await count(200), await count(400)]).toEqual([2, 1]);
  expect(await readMetric(url, 'lorito_waiting_sentences')).toBe(7);
  expect(await readMetric(url, 'process_resident_memory_bytes')).toBeGreaterThan(0);
});

test('/openapi.json describes every call from the contract', async () => {
  const { url } = await serveStandIns();
  const { paths } = await (await fetch(`${url}/openapi.json`)).json();

  expect(Object.keys(paths)).toEqual(['/translate', '/ocr-translate', '/diagnostics', '/health', '/metrics']);
  const { requestBody, responses } = paths['/translate'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['source', 'target', 'texts']);
  expect(Object.keys(responses)).toEqual(['200', '400', '413', '415', '429', '500', '503']);
  expect(paths['/ocr-translate'].post.requestBody.content['multipart/form-data'].schema).toMatchObject({
    required: ['source', 'target', 'image'],
    properties: { image: { type: 'string', format: 'binary' }, source: { enum: ['en', 'es'] } },
  });
});
