import { LIMITS } from '@lorito/contract';
import { expect, test, vi } from 'vitest';
import { Refusal } from '../../src/refusal';
import { EN_TO_ES, postJson, postTexts } from '../support/api-calls';
import { expectRefusal, serveStandIns, STAND_INS } from '../support/stand-in-server';

const cafe = JSON.stringify({ ...EN_TO_ES, texts: ['café'] });

test('answers each text in order, passing on the style and ignoring unknown fields', async () => {
  const translate = vi.fn(STAND_INS.texts.translate);
  const { url } = await serveStandIns({}, { texts: { translate } });
  const request = { ...EN_TO_ES, texts: ['one', '', 'año'], formality: 'informal', region: 'es-ES' };

  const reply = await postJson(`${url}/translate`, { ...request, later: true });

  expect(await reply.json()).toEqual({ translations: ['ONE', '', 'AÑO'], details: [{}, {}, {}] });
  expect(reply.headers.get('cache-control')).toBe('no-store');
  expect(translate).toHaveBeenCalledWith(request, expect.objectContaining({ aborted: false }));
});

test.each([
  [{ source: 'fr', target: 'es', texts: [] }, /^source: .*"en"\|"es"/],
  [{ source: 'es', target: 'es', texts: [] }, /^target: must differ from source/],
  [EN_TO_ES, /^texts: .*expected array/],
  [{ ...EN_TO_ES, texts: ['one', 2] }, /^texts\.1: .*expected string/],
  [{ ...EN_TO_ES, texts: [], formality: 'rude' }, /^formality: /],
  [null, /^body: .*expected object/],
])('names the field at fault in %j', async (body, cause) => {
  const { url } = await serveStandIns();
  await expectRefusal(postJson(`${url}/translate`, body), 'invalid', cause);
});

test.each([
  ['cut JSON', { body: cafe.slice(0, -3) }, 'invalid', /not valid JSON/],
  ['an empty body', { body: '' }, 'invalid', /not valid JSON/],
  ['Latin-1', { body: Buffer.from(cafe, 'latin1') }, 'invalid', /not UTF-8/],
  [
    'plain text',
    { body: cafe, headers: { 'content-type': 'text/plain' } },
    'unsupported',
    /application\/json/,
  ],
  ['a body far over the limit', { body: ' '.repeat(LIMITS.jsonBytes * 40) }, 'tooLong', /262144 bytes/],
] as const)('refuses %s', async (_name, init, code, cause) => {
  const { url } = await serveStandIns();
  await expectRefusal(postTexts(url, [], init), code, cause);
});

test('reads a file saved with a byte order mark', async () => {
  const { url } = await serveStandIns();
  const reply = await postTexts(url, [], { body: `\uFEFF${cafe}\r\n` });
  expect(await reply.json()).toMatchObject({ translations: ['CAFÉ'] });
});

test('takes a request at every limit, counting code points, even with each one escaped', async () => {
  const { url } = await serveStandIns();
  const texts = Array(LIMITS.texts).fill('').fill('🦜'.repeat(LIMITS.textCharacters), 0, 4);
  const body = JSON.stringify({ ...EN_TO_ES, texts }).replaceAll('🦜', '\\ud83e\\udd9c');
  expect(await (await postTexts(url, [], { body })).json()).toMatchObject({ translations: texts });
});

test('refuses a request just past each limit', async () => {
  const { url } = await serveStandIns();
  const full = 'a'.repeat(LIMITS.textCharacters);
  await expectRefusal(postTexts(url, ['', `${full}a`]), 'tooLong', /^texts\.1: 5001 characters/);
  await expectRefusal(postTexts(url, Array(LIMITS.texts + 1).fill('a')), 'tooLong', /501 texts/);
  await expectRefusal(postTexts(url, [full, full, full, full, 'a']), 'tooLong', /20001 characters in all/);
});

test('says when to come back if the queue is full', async () => {
  const translate = () => Promise.reject(new Refusal('busy', 'The queue is full.'));
  const { url, logged } = await serveStandIns({}, { texts: { translate } });
  const reply = await postTexts(url, ['hello']);
  await expectRefusal(reply, 'busy', /queue is full/);
  expect(reply.headers.get('retry-after')).toBe('2');
  expect(logged).toEqual([]);
});
