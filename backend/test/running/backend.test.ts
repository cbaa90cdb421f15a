import { errorReplySchema, photoReplySchema, translateReplySchema } from '@lorito/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  EN_TO_ES,
  PHARMACY_SIGN,
  postForm,
  postJson,
  postPhoto,
  postTexts,
  readMetric,
} from '../support/api-calls';
import { startBackend, type BackendProcess } from '../support/backend-process';
import { eventually } from '../support/stand-in-server';

const seeded = (numRuns: number) => ({ seed: 2027, numRuns, endOnFailure: true });

let backend: BackendProcess;
let startMessage: string;

beforeAll(async () => {
  backend = await startBackend({ LORITO_WORKERS: '1', LORITO_OCR_MODELS: '', LORITO_DEADLINE: '100' });
  startMessage = backend.output();
});
afterAll(() => backend.stop());

async function expectAnswerOrClientError(call: Promise<Response>, answerSchema) {
  const reply = await call;
  expect([200, 400, 413, 415]).toContain(reply.status);
  (reply.ok ? answerSchema : errorReplySchema).parse(await reply.json());
}

test('is healthy as soon as it prints its address, and says which reader it has', async () => {
  const reply = await fetch(`${backend.url}/health`);
  expect(await reply.json()).toMatchObject({ status: 'ok', photoReader: { name: 'Tesseract', ready: true } });
  expect(startMessage).toContain('Tesseract');
});

describe('/translate', () => {
  const awkward = [
    ...' \t\n\0\u00a0\u200b\u202e\ue000¿?.…-"',
    '\ud83e',
    '\r\n',
    '🦜',
    '$5',
    '1,5 mg',
    'a@b.co',
  ];
  const words = ['the ', 'casa ', 'NO ', 'Dr. ', 'constructor', '__proto__'];
  const unit = fc.oneof(fc.constantFrom(...awkward, ...words), fc.string({ unit: 'binary', maxLength: 2 }));
  const request = fc.record({
    texts: fc.array(fc.string({ unit }), { maxLength: 3 }),
    formality: fc.constantFrom(undefined, 'formal', 'informal'),
    region: fc.constantFrom(undefined, 'es-MX', 'es-ES'),
  });
  const pair = fc.constantFrom(EN_TO_ES, { source: 'es', target: 'en' });

  test('gives one translation for each text, whatever it holds', () =>
    fc.assert(
      fc.asyncProperty(pair, request, async (languages, body) => {
        const reply = await postJson(`${backend.url}/translate`, { ...languages, ...body });
        expect(translateReplySchema.parse(await reply.json()).translations).toHaveLength(body.texts.length);
      }),
      seeded(40),
    ));

  test('never fails on a malformed body', () => {
    const oneFieldWrong = fc
      .tuple(fc.constantFrom('source', 'target', 'texts', 'formality', 'region', '__proto__'), fc.jsonValue())
      .map(([field, value]) => JSON.stringify({ ...EN_TO_ES, texts: ['1'], [field]: value }));
    return fc.assert(
      fc.asyncProperty(fc.oneof(oneFieldWrong, fc.json(), fc.uint8Array()), (body) =>
        expectAnswerOrClientError(postTexts(backend.url, [], { body }), translateReplySchema),
      ),
      seeded(150),
    );
  });
});

describe('/ocr-translate', () => {
  const format = fc.constantFrom('jpeg', 'png', 'webp');
  const damage = fc.tuple(fc.boolean(), fc.nat(), fc.nat(255)).map(([cut, place, byte]) => (file: Buffer) => {
    const at = place % file.length;
    return cut ? file.subarray(0, at) : file.with(at, byte);
  });

  test('never fails on a damaged picture', () =>
    fc.assert(
      fc.asyncProperty(format, damage, async (type, harm) => {
        const file = await sharp(PHARMACY_SIGN).resize(200).toFormat(type).toBuffer();
        await expectAnswerOrClientError(postPhoto(backend.url, harm(file)), photoReplySchema);
      }),
      seeded(20),
    ));

  test('finds no text in a blank picture of any shape', () => {
    const side = fc.constantFrom(1, 2, 31, 2_500);
    const shape = fc.record({ width: side, height: side, channels: fc.constantFrom(3, 4) });
    return fc.assert(
      fc.asyncProperty(format, shape, async (type, size) => {
        const blank = sharp({ create: { ...size, background: '#8888' } }).toFormat(type);
        expect(await (await postPhoto(backend.url, await blank.toBuffer())).json()).toMatchObject({
          blocks: [],
        });
      }),
      seeded(12),
    );
  });

  test('never fails on a damaged form', () => {
    const part = (disposition: string, value: string) =>
      `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${value}\r\n`;
    const form = Buffer.from(
      `${part('name="source"', 'en')}${part('name="image"; filename="a"', 'x')}${part('name="target"', 'es')}--b--`,
    );
    const headers = { 'content-type': 'multipart/form-data; boundary=b' };
    return fc.assert(
      fc.asyncProperty(damage, (harm) =>
        expectAnswerOrClientError(postForm(backend.url, [], { body: harm(form), headers }), photoReplySchema),
      ),
      seeded(200),
    );
  });
});

test("logs nothing about any request, so neither users' words nor their addresses", async () => {
  const secret = 'Marisol has diabetes.';
  const headers = { 'x-forwarded-for': '203.0.113.7', 'user-agent': secret };
  const replies = await Promise.all([
    postTexts(backend.url, [secret], { headers }),
    postTexts(backend.url, [secret.repeat(300)], { headers }),
    postTexts(backend.url, [], { headers, body: secret }),
    postPhoto(backend.url, PHARMACY_SIGN, { headers }),
    postJson(`${backend.url}/diagnostics`, { counts: { [secret]: 1 } }),
    fetch(`${backend.url}/${secret}`),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([200, 413, 400, 200, 400, 404]);

  expect(backend.output()).toBe(startMessage);
  for (const reply of [...replies.filter(({ ok }) => !ok), await fetch(`${backend.url}/metrics`)]) {
    expect(await reply.text()).not.toMatch(/Marisol|Farmacia|203\.0\.113\.7|127\.0\.0\.1/);
  }
});

// Windows has no signal that a process can catch from another.
test.skipIf(process.platform === 'win32')('answers what it accepted before SIGTERM, then exits', async () => {
  const { readable, writable } = new TextEncoderStream();
  const body = writable.getWriter();
  const accepted = postTexts(backend.url, [], { body: readable, duplex: 'half' } as RequestInit);
  await body.write(JSON.stringify({ ...EN_TO_ES, texts: ['The train leaves in the morning.'] }));
  await eventually(() => readMetric(backend.url, 'lorito_open_requests')).toBe(1);

  const exited = backend.stop('SIGTERM');
  await eventually(async () => (await fetch(`${backend.url}/health`)).status).toBe(503);
  await body.close();

  expect(await (await accepted).json()).toMatchObject({ translations: [expect.stringMatching(/\p{L}/u)] });
  expect(await exited).toBe(0);
});
