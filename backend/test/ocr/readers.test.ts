import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../../src/config/settings';
import { pinnedModelFiles } from '../../src/engines/ocr/paddle/model-files';
import { readerSettings } from '../../src/ocr/reader-settings';
import type { Readers } from '../../src/ocr/readers';
import { PHARMACY_SIGN } from '../support/api-calls';
import { pinOf, startLocalHub } from '../support/local-hub';
import { PADDLE_FOLDER, startReaders } from '../support/photo-parts';

const PATIENTLY = { timeout: 100_000 };

/** A hub that holds its answers back until it is opened. */
async function startBesideHub(contentOf: (repository: string, name: string) => Buffer, status = 200) {
  const contentAt = (url = '') => {
    const [, repository, name] = /\/PaddlePaddle\/([^/]+)\/resolve\/[0-9a-f]{40}\/(.+)$/.exec(url) ?? [];
    return contentOf(repository, name);
  };
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  const asked: unknown[] = [];
  const hub = await startLocalHub(async ({ url }, reply) => {
    asked.push(url);
    await opened;
    reply.writeHead(status).end(contentAt(url));
  });
  const log = { info: vi.fn(), warn: vi.fn() };
  const modelFiles = pinnedModelFiles(hub.url, hub.folder).map((file) => ({
    ...file,
    ...pinOf(contentAt(file.url)),
  }));
  const start = async () => {
    const readers = await startReaders({ modelFolder: hub.folder, modelFiles, log });
    onTestFinished(() => readers.close());
    return readers;
  };
  return { readers: await start(), start, log, open, asked };
}

async function expectToRead(readers: Readers, name: string) {
  expect(readers).toMatchObject({ name, ready: true });
  expect((await readers.read(PHARMACY_SIGN)).lines[0].text).toBe('Farmacia abierta 24 horas');
}

test('the built-in reader works while the hub is silent, and closing ends the download', async () => {
  const { readers, log } = await startBesideHub(() => Buffer.from('model'));
  await expectToRead(readers, 'Tesseract');
  await readers.close();
  expect(log.warn).not.toHaveBeenCalled();
});

test.each([
  ['the hub refuses', 403, /answered 403.*Tesseract reads photos/],
  ['what arrives does not run', 200, /not available.*Tesseract reads photos/s],
])('the built-in reader stays when %s', async (_, status, warning) => {
  const { readers, log, open } = await startBesideHub(() => Buffer.from('not a model'), status);
  open();
  await vi.waitFor(() => expect(log.warn).toHaveBeenCalledWith(expect.stringMatching(warning)), PATIENTLY);
  await expectToRead(readers, 'Tesseract');
});

test.runIf(PADDLE_FOLDER)(
  'PP-OCR takes over with no photo lost, and starts at once the next time',
  async () => {
    const { readers, start, log, open, asked } = await startBesideHub((...path) =>
      readFileSync(join(PADDLE_FOLDER!, ...path)),
    );
    open();
    while (readers.name === 'Tesseract' && !log.warn.mock.calls.length)
      await expectToRead(readers, 'Tesseract');
    await expectToRead(readers, 'PP-OCRv6');
    expect(log.info).toHaveBeenCalledWith('Downloading PP-OCRv6: 100%');

    await expectToRead(await start(), 'PP-OCRv6');
    expect(asked).toHaveLength(3);
  },
);

test('the settings choose where PP-OCR comes from', () => {
  const from = (environment: NodeJS.ProcessEnv) => readerSettings(readSettings(environment));
  expect(from({ LORITO_DOWNLOAD: 'off' }).modelFiles).toBeUndefined();
  expect(
    from({ LORITO_HUB: 'http://127.0.0.1:1/', LORITO_MODEL_STORE: 'kept' }).modelFiles?.[0],
  ).toMatchObject({
    url: expect.stringMatching('^http://127.0.0.1:1/PaddlePaddle/PP-OCRv6_small_det_onnx/resolve/'),
    path: join('kept', 'PP-OCRv6_small_det_onnx', 'inference.onnx'),
  });
  expect(() => from({ LORITO_OCR_MODELS: 'nowhere' })).toThrow(/nowhere.*inference.onnx does not exist/);
});
