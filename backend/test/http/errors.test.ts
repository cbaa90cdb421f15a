import { expect, test } from 'vitest';
import { postTexts } from '../support/api-calls';
import { expectRefusal, openSocket, serveStandIns } from '../support/stand-in-server';

test("a fault of the backend's own is logged by its place, without the text that it quotes", async () => {
  async function failingTranslate({ texts }): Promise<never> {
    throw new RangeError(`Cannot read ${texts[0]}`);
  }
  const { url, logged } = await serveStandIns({}, { texts: { translate: failingTranslate } });

  const reply = postTexts(url, ['my diagnosis\n    at the clinic']);

  await expectRefusal(reply, 'server', /^The backend met a fault of its own\. Its log says where\.$/);
  expect(logged).toEqual([
    expect.stringMatching(/^POST \/translate failed with RangeError\n.*failingTranslate/),
  ]);
  expect(logged[0]).not.toMatch(/diagnosis|clinic|127\.0\.0\.1/);
});

test('unknown and malformed addresses get the same shape of error', async () => {
  const { url } = await serveStandIns();
  await expectRefusal(fetch(`${url}/translate`), 'notFound', /Nothing answers GET/);
  await expectRefusal(postTexts(`${url}/v2`, ['hi']), 'notFound', /Nothing answers POST/);
  await expectRefusal(fetch(`${url}/%zz`), 'invalid', /address/);
  await expectRefusal(fetch(url, { headers: { cookie: 'x'.repeat(20_000) } }), 'tooLong', /headers/);
});

test('so does what is not HTTP', async () => {
  const { url } = await serveStandIns();
  const { socket, answer } = await openSocket(url);
  socket.write('hola\r\n\r\n');
  expect(await answer).toMatch(/^HTTP\/1.1 400 .*\{"error":\{"code":"invalid","message":".*valid HTTP/s);
});
