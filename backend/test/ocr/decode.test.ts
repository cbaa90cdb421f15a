import sharp from 'sharp';
import { expect, test } from 'vitest';
import type { Picture } from '../../src/engines/ocr/reader';
import { decodePhoto, inspectPhoto } from '../../src/ocr/decode';
import { drawPhoto } from '../support/draw-photo';

const blank = (width: number, height: number, background = 'white') =>
  sharp({ create: { width, height, channels: 4, background } });

/** A square of ink in the top left corner. */
async function marked(ink = 'black', paper = 'white') {
  const input = await blank(20, 20, ink).png().toBuffer();
  return sharp(
    await blank(80, 40, paper)
      .composite([{ input, left: 0, top: 0 }])
      .png()
      .toBuffer(),
  );
}

const shadeAt = ({ pixels, width }: Picture, x: number, y: number) => pixels[3 * (y * width + x) + 1];

test.each<[string, (image: ReturnType<typeof sharp>) => ReturnType<typeof sharp>]>([
  ['JPEG', (image) => image.jpeg()],
  ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['grey JPEG', (image) => image.toColourspace('b-w').jpeg()],
  ['CMYK JPEG', (image) => image.flatten().toColourspace('cmyk').jpeg()],
  ['grey PNG with alpha', (image) => image.toColourspace('b-w').png()],
  ['16-bit PNG', (image) => image.toColourspace('rgb16').png()],
  ['palette PNG', (image) => image.png({ palette: true })],
  ['WebP', (image) => image.webp()],
])('a %s becomes plain RGB', async (_, encode) => {
  const file = await encode(await marked()).toBuffer();
  expect(await inspectPhoto(file)).toEqual({ width: 80, height: 40 });
  const picture = await decodePhoto(file);
  expect(picture.pixels).toHaveLength(80 * 40 * 3);
  expect(shadeAt(picture, 5, 5)).toBeLessThan(60);
  expect(shadeAt(picture, 70, 30)).toBeGreaterThan(230);
});

test.each(['black', 'white'])('%s print on transparency stays visible', async (ink) => {
  const picture = await decodePhoto(await (await marked(ink, 'transparent')).png().toBuffer());
  expect(Math.abs(shadeAt(picture, 5, 5) - shadeAt(picture, 70, 30))).toBe(255);
});

test.each([
  [1, 5, 5],
  [2, 75, 5],
  [3, 75, 35],
  [4, 5, 35],
  [5, 5, 5],
  [6, 35, 5],
  [7, 35, 75],
  [8, 5, 75],
])('rotation tag %i is applied', async (orientation, x, y) => {
  const file = await (await marked()).jpeg().withMetadata({ orientation }).toBuffer();
  expect((await inspectPhoto(file)).width).toBe(orientation > 4 ? 40 : 80);
  expect(shadeAt(await decodePhoto(file), x, y)).toBeLessThan(60);
});

test('other kinds of file are refused by name', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const file of [Buffer.alloc(0), Buffer.from('%PDF-1.7'), svg, await blank(9, 9).gif().toBuffer()]) {
    await expect(inspectPhoto(file)).rejects.toMatchObject({
      code: 'unsupported',
      message: expect.stringContaining('JPEG'),
    });
  }
});

test.each(['jpeg', 'png', 'webp'] as const)('a cut %s file is refused', async (format) => {
  const whole = await sharp(await drawPhoto([{ text: 'Salida', left: 40, top: 300 }]))
    .toFormat(format)
    .toBuffer();
  for (const file of [whole.subarray(0, 16), whole.subarray(0, 0.7 * whole.length)]) {
    await expect(inspectPhoto(file).then(() => decodePhoto(file))).rejects.toMatchObject({ code: 'invalid' });
  }
});

test('too many pixels are refused from the header alone', async () => {
  const header = (await blank(5_100, 5_000).jpeg().toBuffer()).subarray(0, 2_000);
  await expect(inspectPhoto(header)).rejects.toMatchObject({
    code: 'tooLong',
    message: expect.stringContaining('5100 × 5000'),
  });
});
