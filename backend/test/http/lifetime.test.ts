import { describe, expect, test } from 'vitest';
import { EN_TO_ES, postPhoto, postTexts, readMetric } from '../support/api-calls';
import {
  eventually,
  expectRefusal,
  openSocket,
  serveStandIns,
  slowServices,
} from '../support/stand-in-server';

describe.each([
  ['/translate', (url: string, init?: RequestInit) => postTexts(url, ['hello'], init)],
  ['/ocr-translate', (url: string, init?: RequestInit) => postPhoto(url, Buffer.alloc(9), init)],
])('%s', (route, call) => {
  test('stops its work when the client cancels, and not before', async () => {
    const { parts, signals } = slowServices();
    const { url, logged } = await serveStandIns({ LORITO_DEADLINE: '600' }, parts);
    const client = new AbortController();
    const reply = call(url, { signal: client.signal });
    await eventually(() => signals.length).toBe(1);
    expect(signals[0].aborted).toBe(false);

    client.abort();

    await expect(reply).rejects.toThrow();
    await eventually(() => signals[0].aborted).toBe(true);
    expect(
      await readMetric(url, `lorito_request_duration_seconds_count{route="${route}",status="499"}`),
    ).toBe(1);
    expect(logged).toEqual([]);
  });

  test('is refused at the deadline, even if its work ignores the signal', async () => {
    const { parts, signals } = slowServices();
    const { url } = await serveStandIns({ LORITO_DEADLINE: '1' }, parts);
    await expectRefusal(call(url), 'busy', /within 1 s/);
    expect(signals[0].aborted).toBe(true);
  });

  test('is finished by a stopping server, which refuses new ones and says that it is unavailable', async () => {
    const { parts, signals, finish } = slowServices();
    const { url, stop } = await serveStandIns({}, parts);
    const accepted = call(url);
    await eventually(() => signals.length).toBe(1);

    const stopped = stop();
    await expectRefusal(call(url), 'busy', /stopping/);
    expect((await fetch(`${url}/health`)).status).toBe(503);
    finish();

    expect((await accepted).status).toBe(200);
    await stopped;
    await expect(fetch(`${url}/health`)).rejects.toThrow();
  });
});

test('a silent connection does not hold up stopping', async () => {
  const { url, stop } = await serveStandIns({ LORITO_DEADLINE: '600' });
  const { answer } = await openSocket(url);
  await stop();
  expect(await answer).toBe('');
});

describe('requests sent one behind another on a connection', () => {
  async function sendTwo() {
    const { parts, signals, finish } = slowServices();
    const { url } = await serveStandIns({}, parts);
    const client = await openSocket(url);
    for (const text of ['one', 'two']) {
      const body = JSON.stringify({ ...EN_TO_ES, texts: [text] });
      const headers = `Host: localhost\r\nContent-Type: application/json\r\nContent-Length: ${body.length}`;
      client.socket.write(`POST /translate HTTP/1.1\r\n${headers}\r\n\r\n${body}`);
    }
    await eventually(() => signals.length).toBeGreaterThan(0);
    return { url, finish, ...client };
  }

  test('are answered in order', async () => {
    const { finish, received } = await sendTwo();
    finish();
    await eventually(received).toMatch(/"ONE".*"TWO"/s);
  });

  test('all free their place when the client leaves', async () => {
    const { url, socket } = await sendTwo();
    socket.destroy();
    await eventually(() => readMetric(url, 'lorito_open_requests')).toBe(0);
  });
});
