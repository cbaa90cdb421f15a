import { describe, expect, test } from 'vitest';
import { postPhoto, postTexts } from '../support/api-calls';
import { expectRefusal, serveStandIns } from '../support/stand-in-server';

async function statusesFrom(url: string, addresses: string[]) {
  const statuses = [];
  for (const address of addresses) {
    statuses.push((await postTexts(url, ['hi'], { headers: { 'x-forwarded-for': address } })).status);
  }
  return statuses;
}

describe('rate limits', () => {
  test('are on by default, with room for a class of 40 who all send as fast as the app can', async () => {
    const { url } = await serveStandIns();
    const limit = (await postTexts(url, ['hi'])).headers.get('x-ratelimit-limit');
    expect(Number(limit)).toBeGreaterThan(40 * (60_000 / 600));
  });

  test('can be switched off', async () => {
    const { url } = await serveStandIns({ LORITO_RATE_LIMIT: 'off' });
    for (const reply of [await postTexts(url, ['hi']), await postPhoto(url, Buffer.alloc(1))]) {
      expect([reply.status, reply.headers.has('x-ratelimit-limit')]).toEqual([200, false]);
    }
  });

  test('say when to come back, and count each call apart', async () => {
    const { url } = await serveStandIns({ LORITO_RATE_LIMIT: '20' });
    await postPhoto(url, Buffer.alloc(1));

    const reply = await postPhoto(url, Buffer.alloc(5_000_000));

    await expectRefusal(reply, 'quota', /requests a minute/);
    expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await postTexts(url, ['hi'])).status).toBe(200);
  });

  test("leave an operator's probes alone", async () => {
    const { url } = await serveStandIns({ LORITO_RATE_LIMIT: '1' });
    for (const path of ['health', 'health', 'metrics', 'metrics']) {
      expect((await fetch(`${url}/${path}`)).status).toBe(200);
    }
  });

  test.each(['', '10.0.0.0/8'])(
    'ignore forwarded addresses when the trusted proxies are "%s"',
    async (proxies) => {
      const { url } = await serveStandIns({ LORITO_RATE_LIMIT: '1', LORITO_TRUSTED_PROXIES: proxies });
      expect(await statusesFrom(url, ['203.0.113.1', '203.0.113.2'])).toEqual([200, 429]);
    },
  );

  test('believe only the address that a trusted proxy itself added', async () => {
    const { url } = await serveStandIns({ LORITO_RATE_LIMIT: '1', LORITO_TRUSTED_PROXIES: '127.0.0.1' });
    const addresses = ['203.0.113.1', '203.0.113.2', '203.0.113.3, 203.0.113.1'];
    expect(await statusesFrom(url, addresses)).toEqual([200, 200, 429]);
  });
});

describe('a page on another origin', () => {
  test.each([
    ['http://127.0.0.1:8081', true],
    ['http://localhost:8081', true],
    ['https://listed.example', true],
    ['https://other.example', false],
    ['http://localhost.other.example', false],
    ['null', false],
  ])('%s may call the API: %s', async (origin, allowed) => {
    const { url } = await serveStandIns({ LORITO_CORS_ORIGINS: 'https://listed.example' });
    const headers = { origin, 'access-control-request-method': 'POST' };
    const reply = await fetch(`${url}/translate`, { method: 'OPTIONS', headers });
    expect(reply.headers.get('access-control-allow-origin')).toBe(allowed ? origin : null);
  });

  test('can read a refusal and its Retry-After', async () => {
    const { url } = await serveStandIns({ LORITO_RATE_LIMIT: '1' });
    const origin = 'http://localhost:8081';
    await postTexts(url, ['hi']);
    const { status, headers } = await postTexts(url, ['hi'], { headers: { origin } });
    expect({ status, ...Object.fromEntries(headers) }).toMatchObject({
      status: 429,
      'access-control-allow-origin': origin,
      'access-control-expose-headers': 'Retry-After',
    });
  });
});
