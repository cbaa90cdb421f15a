import { expect, test } from 'vitest';
import type { PrintedLine } from '../../src/ocr/print';
import { PHARMACY_SIGN } from '../support/api-calls';
import { photoTranslatorOn } from '../support/photo-parts';
import { printed, printedColumn } from '../support/printed-lines';

const EN_TO_ES = { source: 'en', target: 'es' } as const;

function reading(lines: PrintedLine[], queueLimit?: number) {
  return photoTranslatorOn(
    { name: 'Stand-in', ready: true, read: async () => ({ width: 438, lines }), close: async () => {} },
    queueLimit,
  );
}

test('a bilingual sign is translated the way that was asked, and its other half is left', async () => {
  expect(
    await reading(printedColumn(['Keep the door closed', 'Mantenga la puerta cerrada'])).translate(
      PHARMACY_SIGN,
      EN_TO_ES,
    ),
  ).toMatchObject({
    ...EN_TO_ES,
    blocks: [{ translated: 'es: Keep the door closed' }, { translated: 'Mantenga la puerta cerrada' }],
  });
});

test('one English dish does not make a Spanish menu English', async () => {
  const menu = printedColumn([
    'Sopa de pollo con arroz',
    'Cheese burger',
    'Ensalada de la casa',
    'Helado de fresa',
  ]);
  expect(await reading(menu).translate(PHARMACY_SIGN, EN_TO_ES)).toMatchObject({
    source: 'es',
    target: 'en',
  });
});

test.each([[[]], [['HOTEL']]])('%j leaves the pair as it was asked', async (texts) => {
  expect(await reading(printedColumn(texts)).translate(PHARMACY_SIGN, EN_TO_ES)).toMatchObject(EN_TO_ES);
});

test('a number that the reader doubted carries a warning', async () => {
  const lines = [
    ...printedColumn(['Soup', 'Salad']),
    printed('$4.50', 300, 0, { confidence: 0.7 }),
    printed('$6.00', 300, 28),
  ];
  const { blocks } = await reading(lines).translate(PHARMACY_SIGN, EN_TO_ES);
  expect(blocks.map(({ warnings }) => warnings)).toEqual([[{ kind: 'number', excerpt: '4.50' }], undefined]);
});

test('a full queue refuses, and takes photos again once it has drained', async () => {
  const photos = reading([], 2);
  const send = (file = PHARMACY_SIGN) => photos.translate(file, EN_TO_ES);
  const answers = Promise.allSettled([send(), send(Buffer.from('text')), send()]);
  expect(photos.waiting()).toBe(2);
  expect(await answers).toMatchObject([
    { value: { blocks: [] } },
    { reason: { code: 'unsupported' } },
    { reason: { code: 'busy' } },
  ]);
  expect(photos.waiting()).toBe(0);
  await expect(send()).resolves.toMatchObject({ blocks: [] });
});
