import { LIMITS, MEGABYTE } from '@lorito/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { EN_TO_ES, postForm, postJson, postPhoto, readMetric, type FormPart } from '../support/api-calls';
import {
  eventually,
  expectRefusal,
  openSocket,
  serveStandIns,
  slowServices,
  STAND_INS,
} from '../support/stand-in-server';

const bytes = Buffer.from([0xff, 0xd8, 0, 13, 10, 45, 45, 0xd9]);
const [source, target, image]: FormPart[] = [...Object.entries(EN_TO_ES), ['image', bytes]];
const FORM_TYPE = 'multipart/form-data; boundary=b';
const FILE_START = '--b\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\n';

/** Sends the start of a photo, and leaves the rest to the test. */
async function beginUpload(url: string, { length = MEGABYTE, connection = 'keep-alive' } = {}) {
  const client = await openSocket(url);
  const headers = `Host: localhost\r\nConnection: ${connection}\r\nContent-Type: ${FORM_TYPE}`;
  client.socket.write(`POST /ocr-translate HTTP/1.1\r\n${headers}\r\nContent-Length: ${length}\r\n\r\n`);
  client.socket.write(FILE_START.padEnd(1_000, 'x'));
  return client;
}

const heldBytes = (url: string) => eventually(() => readMetric(url, 'lorito_upload_bytes'));

test.each([0, 1, 2, 3])('takes the image as part %i of the form', async (place) => {
  const translate = vi.fn(STAND_INS.photos.translate);
  const { url } = await serveStandIns({}, { photos: { ...STAND_INS.photos, translate } });
  const fields: FormPart[] = [target, ['region', 'es-ES'], source];

  const reply = await postForm(url, fields.toSpliced(place, 0, image));

  expect(await reply.json()).toEqual({ blocks: [], ...EN_TO_ES });
  expect(translate).toHaveBeenCalledWith(bytes, { ...EN_TO_ES, region: 'es-ES' }, expect.any(AbortSignal));
});

test.each<[string, FormPart[], RegExp]>([
  ['no image', [source, target], /^image: must be a file/],
  ['an image sent as text', [source, target, ['image', 'photo.jpg']], /^image: must be a file/],
  ['no source', [image, target], /^source: /],
  ['one language', [image, source, ['target', 'en']], /^target: must differ/],
  ['two images', [image, source, image, target], /same field twice/],
])('refuses a form with %s', async (_name, parts, cause) => {
  const { url } = await serveStandIns();
  await expectRefusal(postForm(url, parts), 'invalid', cause);
  await heldBytes(url).toBe(0);
});

test('refuses what is not one whole, small form', async () => {
  const { url } = await serveStandIns();
  const post = (type: string, body: string) => postForm(url, [], { body, headers: { 'content-type': type } });
  const extras = Array.from({ length: 40 }, (_, index): FormPart => [`extra${index}`, 'x']);

  await expectRefusal(postJson(`${url}/ocr-translate`, EN_TO_ES), 'unsupported', /multipart\/form-data/);
  await expectRefusal(post(FORM_TYPE, `${FILE_START}half a photo`), 'invalid', /cut short/);
  await expectRefusal(post('multipart/form-data', FILE_START), 'invalid', /malformed/);
  await expectRefusal(postForm(url, [...extras, image]), 'tooLong', /16 fields/);
});

test('takes an image of exactly the limit, and refuses larger ones', async () => {
  const { url } = await serveStandIns();
  expect((await postPhoto(url, Buffer.alloc(LIMITS.imageBytes))).status).toBe(200);
  await expectRefusal(postPhoto(url, Buffer.alloc(LIMITS.imageBytes + 1)), 'tooLong', /10 MB/);
  await expectRefusal(postPhoto(url, Buffer.alloc(LIMITS.imageBytes * 3)), 'tooLong', /10 MB/);
});

test('refuses a large image whose length was not declared', async () => {
  const { url } = await serveStandIns();
  const body = new Blob([FILE_START, Buffer.alloc(LIMITS.imageBytes * 2)]).stream();
  const init = { body, duplex: 'half', headers: { 'content-type': FORM_TYPE } };
  await expectRefusal(postForm(url, [], init), 'tooLong', /10 MB/);
  await heldBytes(url).toBe(0);
});

test('refuses a large image before it has arrived', async () => {
  const { url } = await serveStandIns();
  const { received } = await beginUpload(url, { length: 500 * MEGABYTE });
  await eventually(received).toMatch(/^HTTP\/1.1 413 /);
});

test('lets a client that reads only after sending see the refusal', async () => {
  const { url } = await serveStandIns();
  const { socket, answer } = await beginUpload(url, { length: 30 * MEGABYTE + 1_000, connection: 'close' });
  const failure = await new Promise((resolve) => socket.write(Buffer.alloc(30 * MEGABYTE), resolve));
  expect(failure).toBeFalsy();
  expect(await answer).toMatch(/^HTTP\/1.1 413 /);
});

test('holds only so many bytes of photos, and takes more once they are answered', async () => {
  const { parts, signals, finish } = slowServices();
  const { url } = await serveStandIns({ LORITO_UPLOAD_MEMORY: '11' }, parts);
  const photo = Buffer.alloc(6 * MEGABYTE);
  const first = postPhoto(url, photo);
  await eventually(() => signals.length).toBe(1);

  await expectRefusal(postPhoto(url, photo), 'busy', /Too many photos/);
  finish();
  expect((await first).status).toBe(200);
  expect((await postPhoto(url, photo)).status).toBe(200);
});

test('an abandoned upload frees its memory', async () => {
  const { url, logged } = await serveStandIns();
  const { socket } = await beginUpload(url);
  await heldBytes(url).toBeGreaterThan(0);
  socket.destroy();
  await heldBytes(url).toBe(0);
  expect(await readMetric(url, 'lorito_open_requests')).toBe(0);
  expect(logged).toEqual([]);
});

test.each(['stalls', 'trickles'])('an upload that %s is told so, and frees its memory', async (kind) => {
  const { url } = await serveStandIns({ LORITO_DEADLINE: '1' });
  const { socket, answer } = await beginUpload(url);
  const drip = setInterval(() => kind === 'trickles' && socket.write('x'), 300);
  onTestFinished(() => clearInterval(drip));
  expect(await answer).toMatch(/^HTTP\/1.1 400 .*took too long to arrive/s);
  await heldBytes(url).toBe(0);
});
