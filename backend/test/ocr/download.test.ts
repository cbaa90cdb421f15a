import { readdir, readFile, writeFile } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { download, missingFiles } from '../../src/engines/download';
import { pinOf, startLocalHub } from '../support/local-hub';

const MODEL = Buffer.alloc(300_000, 'weights');
const OPTIONS = { signal: new AbortController().signal, onProgress() {} };

async function offer(answer: RequestListener) {
  const { url, folder } = await startLocalHub(answer);
  return {
    folder,
    file: { url: `${url}/model`, path: join(folder, 'reader', 'model.onnx'), ...pinOf(MODEL) },
  };
}

test('follows a redirect, reports progress and keeps the file', async () => {
  const { file, folder } = await offer((request, reply) =>
    request.url === '/model' ? reply.writeHead(302, { location: '/storage' }).end() : reply.end(MODEL),
  );
  const shares: number[] = [];
  expect(await missingFiles([file])).toEqual([file]);

  await download([file], { ...OPTIONS, onProgress: (share) => shares.push(share) });

  expect(MODEL.equals(await readFile(file.path))).toBe(true);
  expect(await readdir(join(folder, 'reader'))).toEqual(['model.onnx']);
  expect(shares.at(-1)).toBe(1);
  expect(await missingFiles([file])).toEqual([]);
});

test('a file that was damaged on disk counts as missing', async () => {
  const { file } = await offer((_, reply) => reply.end(MODEL));
  await download([file], OPTIONS);
  await writeFile(file.path, Buffer.alloc(MODEL.length));
  expect(await missingFiles([file])).toEqual([file]);
});

test.each<[string, RequestListener, RegExp]>([
  ['a refusal', (_, reply) => reply.writeHead(403).end(), /answered 403/],
  ['other bytes', (_, reply) => reply.end(Buffer.alloc(MODEL.length)), /wrong checksum/],
  ['too few bytes', (_, reply) => reply.end(MODEL.subarray(1_000)), /wrong checksum/],
  ['too many bytes', (_, reply) => reply.end(Buffer.concat([MODEL, MODEL])), /larger than expected/],
  [
    'a dropped connection',
    (_, reply) => reply.write(MODEL.subarray(1_000), () => reply.destroy()),
    /terminated/,
  ],
])('%s leaves nothing on disk', async (_, answer, reason) => {
  const { file, folder } = await offer(answer);
  await expect(download([file], OPTIONS)).rejects.toThrow(reason);
  expect(await readdir(folder)).toEqual([]);
});

test('gives up on a server that goes silent', async () => {
  const { file } = await offer((_, reply) => reply.write(MODEL.subarray(1_000)));
  await expect(download([file], { ...OPTIONS, stallMs: 200 })).rejects.toThrow(/stopped answering/);
});
