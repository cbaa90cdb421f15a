import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expectRefusal, openSocket, serveStandIns } from '../support/stand-in-server';

const SCRIPT = `index-${'0a'.repeat(16)}.js`;
const asBrowser = { headers: { accept: 'text/html,*/*', 'accept-encoding': 'gzip, deflate, br' } };
const folder = await mkdtemp(join(tmpdir(), 'lorito-web-'));
const webFolder = join(folder, '.installed', 'dist');

beforeAll(async () => {
  await mkdir(webFolder, { recursive: true });
  const files = {
    'index.html': 'the page',
    [SCRIPT]: 'the script',
    [`${SCRIPT}.gz`]: gzipSync('the script'),
    'sqlite.wasm': 'the module',
    '.sources': 'hidden',
    '../outside.txt': 'hidden',
  };
  for (const [name, content] of Object.entries(files)) await writeFile(join(webFolder, name), content);
});
afterAll(() => rm(folder, { recursive: true }));

test.each(['/', '/history', '/translate', '/detail/12?from=a.b'])('opens the app at %s', async (path) => {
  const { url } = await serveStandIns({}, { webFolder });
  const reply = await fetch(url + path, asBrowser);
  expect([reply.status, await reply.text()]).toEqual([200, 'the page']);
  expect(reply.headers.get('cache-control')).toBe('no-cache');
  expect(reply.headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
});

test('sends a hashed file compressed, to be kept for good', async () => {
  const { url } = await serveStandIns({}, { webFolder });
  const reply = await fetch(`${url}/${SCRIPT}`, asBrowser);
  expect(await reply.text()).toBe('the script');
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'cache-control': expect.stringContaining('immutable'),
    'content-encoding': 'gzip',
    'content-type': expect.stringContaining('javascript'),
    vary: 'Accept-Encoding',
  });
});

test('gives wasm its type, and does not send an unchanged file again', async () => {
  const { url } = await serveStandIns({}, { webFolder });
  const first = await fetch(`${url}/sqlite.wasm`);
  const headers = { 'if-none-match': first.headers.get('etag')!, 'cache-control': 'max-age=0' };
  expect(first.headers.get('content-type')).toBe('application/wasm');
  expect((await fetch(`${url}/sqlite.wasm`, { headers })).status).toBe(304);
});

test('does not answer a missing script with the page', async () => {
  const { url } = await serveStandIns({}, { webFolder });
  await expectRefusal(fetch(`${url}/old.js`, asBrowser), 'notFound', /Nothing answers/);
});

test.each([
  '/.sources',
  '/../outside.txt',
  '/%2e%2e/outside.txt',
  '/%00',
  '/index.html/x',
  `/${'x'.repeat(300)}`,
])('serves nothing but the build (%#)', async (path) => {
  const { url } = await serveStandIns({}, { webFolder });
  const { socket, answer } = await openSocket(url);
  socket.write(`GET ${path} HTTP/1.0\r\n\r\n`);
  expect(await answer).toMatch(/^HTTP\/1.1 40[04] .*\{"error":\{"code"/s);
});

test('says how to build the app where it is missing', async () => {
  const { url } = await serveStandIns();
  await expectRefusal(fetch(url, asBrowser), 'notFound', /npm start builds it/);
});
