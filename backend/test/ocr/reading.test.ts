import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { direction } from '../../src/engines/ocr/geometry';
import type { PhotoTranslator } from '../../src/ocr/photo-translator';
import { column, drawPhoto } from '../support/draw-photo';
import { PADDLE_FOLDER, photoTranslatorOn, startReaders } from '../support/photo-parts';

const ES_TO_EN = { source: 'es', target: 'en' } as const;

const menu = await drawPhoto(
  [
    { text: 'Casa del Puerto', left: 370, top: 30, size: 52, weight: 'Bold' },
    { text: 'COMIDAS', left: 40, top: 130, weight: 'Bold', ink: '#a01818' },
    ...column(['Sopa de fideos', 'Pollo al horno', 'Ensalada mixta'], { left: 40, top: 190, pitch: 50 }),
    ...column(['6,50 €', '12,00 €', '9,20 €'], { left: 400, top: 190, pitch: 50 }),
    { text: 'DULCES', left: 600, top: 130, weight: 'Bold', ink: '#a01818' },
    ...column(['Flan de huevo', 'Helado de fresa'], { left: 600, top: 190, pitch: 50 }),
    ...column(['3,50 €', '2,80 €'], { left: 960, top: 190, pitch: 50 }),
  ],
  { width: 1100, height: 380, paper: '#f4ecd8' },
);
const MENU_BLOCKS = [
  'Casa del Puerto',
  'COMIDAS',
  'Sopa de fideos 6,50 €',
  'Pollo al horno 12,00 €',
  'Ensalada mixta 9,20 €',
  'DULCES',
  'Flan de huevo 3,50 €',
  'Helado de fresa 2,80 €',
];

/** A decimal comma that is read as a point means the same. */
function expectMenu(texts: string[]) {
  expect(texts.map((text) => text.replace('.', ','))).toEqual(MENU_BLOCKS);
}

const sign = await drawPhoto([{ text: 'Cerrado los lunes', left: 200, top: 100, size: 48, ink: '#ffffff' }], {
  paper: '#14305c',
});

const READERS = [
  { name: 'Tesseract', options: {} },
  ...(PADDLE_FOLDER ? [{ name: 'PP-OCRv6', options: { modelFolder: PADDLE_FOLDER, modelFiles: [] } }] : []),
];

describe.each(READERS)('$name', ({ name, options }) => {
  let photos: PhotoTranslator;
  beforeAll(async () => {
    photos = photoTranslatorOn(await startReaders(options));
  });
  afterAll(() => photos.close());

  const blocksIn = async (file: Buffer) => (await photos.translate(file, ES_TO_EN)).blocks;
  const textsIn = async (file: Buffer) => (await blocksIn(file)).map(({ text }) => text);

  test('says that it is the one reading', () => {
    expect(photos.health()).toEqual({ name, ready: true });
  });

  test.each([0, 14, -25, 90, 180, 262])('reads a two-column menu that is turned by %i°', async (degrees) => {
    const blocks = await blocksIn(
      await sharp(menu).rotate(degrees, { background: '#705030' }).jpeg().toBuffer(),
    );
    expectMenu(blocks.map(({ text }) => text));
    for (const { box } of blocks)
      expect(Math.cos(direction(box[0], box[1]) - (degrees * Math.PI) / 180)).toBeGreaterThan(0.995);
  });

  test('reads through a shadow', async () => {
    const shadow = { create: { width: 580, height: 380, channels: 4, background: '#00000080' } } as const;
    const band = await sharp(shadow)
      .extend({ left: 150, right: 370, background: 'transparent' })
      .png()
      .toBuffer();
    const shaded = sharp(menu).composite([{ input: await sharp(band).blur(8).toBuffer() }]);
    expectMenu(await textsIn(await shaded.jpeg().toBuffer()));
  });

  test('finds prices of a single digit', async () => {
    const photo = await drawPhoto([
      ...column(['Arroz negro', 'Yuca frita', 'Pan de ajo', 'Pollo asado'], { left: 40, top: 60, pitch: 60 }),
      ...column(['23', '7', '3', '12'], { left: 620, top: 60, pitch: 60 }),
    ]);
    expect(await textsIn(photo)).toEqual([
      'Arroz negro 23',
      'Yuca frita 7',
      'Pan de ajo 3',
      'Pollo asado 12',
    ]);
  });

  test('reads light print on dark, and tells its colours', async () => {
    const [{ text, look }] = await blocksIn(sign);
    expect(text).toBe('Cerrado los lunes');
    expect(look).toEqual({ paper: '#14305c', ink: expect.stringMatching(/^#(f.){3}$/), lines: 1 });
  });

  test("gives boxes in the upright picture's own pixels, however large it was", async () => {
    const onItsSide = await sharp(sign).resize(3_200).jpeg().toBuffer();
    const [{ box }] = await blocksIn(
      await sharp(onItsSide).rotate(270).withMetadata({ orientation: 6 }).toBuffer(),
    );
    const [left, top] = box[0].map((position) => position / 4);
    expect(left).toBeGreaterThan(170);
    expect(left).toBeLessThan(202);
    expect(top).toBeGreaterThan(80);
    expect(top).toBeLessThan(102);
  });

  test('joins a paragraph and its broken words', async () => {
    const lines = [
      'Los pacientes deben entregar sus docu-',
      'mentos en la ventanilla antes de pasar',
      'a la sala de espera.',
    ];
    expect(await blocksIn(await drawPhoto(column(lines, { left: 60, top: 80 })))).toMatchObject([
      {
        text: 'Los pacientes deben entregar sus documentos en la ventanilla antes de pasar a la sala de espera.',
        look: { lines: 3 },
      },
    ]);
  });

  test('keeps a large red NO with the words that it forbids', async () => {
    const photo = await drawPhoto([
      { text: 'NO', left: 310, top: 70, size: 110, weight: 'Bold', ink: '#d01010' },
      { text: 'ESTACIONAR', left: 220, top: 190, size: 56, weight: 'Bold' },
    ]);
    expect(await textsIn(photo)).toEqual(['NO ESTACIONAR']);
  });

  test('keeps a NO that is picked out in yellow', async () => {
    const text = 'FAVOR DE <span foreground="#ffe838">NO</span>';
    expect(
      await textsIn(
        await drawPhoto(column([text, 'TOCAR EL TIMBRE'], { left: 60, top: 80, weight: 'Bold' })),
      ),
    ).toEqual(['FAVOR DE NO TOCAR EL TIMBRE']);
  });

  test('keeps the opening exclamation mark', async () => {
    expect(await textsIn(await drawPhoto([{ text: '¡Cuidado con el perro!', left: 60, top: 80 }]))).toEqual([
      '¡Cuidado con el perro!',
    ]);
  });

  test('turns the pair round for a photo in the target language', async () => {
    expect(await photos.translate(sign, { source: 'en', target: 'es' })).toMatchObject({
      ...ES_TO_EN,
      blocks: [{ index: 0, translated: 'en: Cerrado los lunes' }],
    });
  });

  test('finds nothing in gravel, in railings, or in a sliver of a picture', async () => {
    let seed = 1;
    const shades = (count: number) =>
      Uint8Array.from({ length: count }, () => (seed = (seed * 48_271) % 2_147_483_647));
    const grain = (width: number, height: number) =>
      sharp(shades(width * height), { raw: { width, height, channels: 1 } });
    for (const image of [
      grain(100, 75).resize(800),
      grain(90, 2).resize(800, 600, { fit: 'fill' }),
      grain(1, 1),
      grain(2_000, 2),
      grain(1, 2_000),
    ]) {
      expect(await textsIn(await image.png().toBuffer())).toEqual([]);
    }
  });

  test('refuses a page with more text than it can read, rather than read a part', async () => {
    const lines = Array<string>(80).fill('Lea las instrucciones antes de usar este producto. '.repeat(4));
    const page = await drawPhoto(column(lines, { left: 30, top: 30, size: 19, pitch: 24 }), {
      width: 2_000,
      height: 2_000,
    });
    await expect(blocksIn(page)).rejects.toMatchObject({
      code: 'tooLong',
      message: expect.stringContaining('Crop'),
    });
  });

  test('can be closed in the middle of a photo', async () => {
    const readers = await startReaders(options);
    const [first, second] = [readers.read(sign), readers.read(menu).catch((error: unknown) => error)];
    await first;
    await readers.close();
    expect(await second).toMatchObject({ code: 'busy' });
  });

  test('drops a cancelled photo and reads the next', async () => {
    const cancel = new AbortController();
    const [first, second] = [textsIn(sign), photos.translate(menu, ES_TO_EN, cancel.signal)];
    cancel.abort();
    await expect(second).rejects.toMatchObject({ name: 'AbortError' });
    expect(await first).toEqual(await textsIn(sign));
    expect(photos.waiting()).toBe(0);
  });
});
