import type { Language } from '@lorito/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rotate } from '../../src/engines/ocr/geometry';
import { compose } from '../../src/ocr/compose';
import { layOut } from '../../src/ocr/layout';
import type { PrintedLine } from '../../src/ocr/print';
import { dictionary } from '../support/photo-parts';
import { moved, printed, printedColumn } from '../support/printed-lines';

const SEEDED = { seed: 5, numRuns: 60 };

const textsOf = (lines: PrintedLine[], language: Language = 'es') =>
  compose(lines, language, dictionary).blocks.map(({ text }) => text);

describe('blocks', () => {
  test.each([
    ['a list', ['Arroz negro', 'Pollo asado', 'Yuca frita']],
    ['a list in capitals', ['FRUTAS', 'CARNES', 'PESCADOS', 'QUESOS']],
    ['a list in lower case', ['leche', 'pan', 'huevos']],
    ['items with bullets', ['• traiga su pasaporte y', '• pague en la caja']],
    ['labelled facts', ['Origen: Chile', 'Peso: 2 kg']],
    ['dishes with their prices in line', ['SOPA DEL DÍA $45', 'FLAN DE HUEVO $30']],
    ['the halves of a bilingual sign', ['WET FLOOR', 'PISO MOJADO']],
  ])('%s stay apart', (_, rows) => {
    expect(textsOf(printedColumn(rows))).toEqual(rows);
  });

  test.each([
    ['a sign in capitals', ['ESPERE SU TURNO', 'DETRÁS DE', 'LA LÍNEA', 'AMARILLA']],
    [
      'prose that breaks before a name',
      ['El autobús sale cada hora hacia la plaza', 'Bolívar y vuelve por la misma calle.'],
    ],
    ['prose that breaks after a price', ['La entrada al museo cuesta 12,50 €', 'por persona.']],
  ])('%s is one block', (_, rows) => {
    expect(textsOf(printedColumn(rows))).toEqual([rows.join(' ')]);
  });

  test.each([0, 1])('a price on row %i of a long name follows the whole name', (row) => {
    const dishes = printedColumn(['Cazuela de mariscos con', 'almejas', 'Arroz negro']);
    expect(textsOf([...dishes, printed('18', 400, 28 * row), printed('14', 400, 56)])).toEqual([
      'Cazuela de mariscos con almejas 18',
      'Arroz negro 14',
    ]);
  });

  test('prices that drift by half a row still find their dishes', () => {
    const dishes = printedColumn(['Sopa', 'Pollo', 'Arroz', 'Flan']);
    const prices = ['$10', '$20', '$30', '$40'].map((price, i) => printed(price, 600, 28 * i - 4 - 4 * i));
    expect(textsOf([...dishes, ...prices])).toEqual(['Sopa $10', 'Pollo $20', 'Arroz $30', 'Flan $40']);
  });

  test('a menu reads the same from any angle, with its lines in any order', () => {
    const page = [
      printed('Casa del Puerto', 290, -80, { size: 36 }),
      ...printedColumn(['Sopa de fideos', 'Pollo al horno', 'Ensalada mixta']),
      ...printedColumn(['8', '14', '11'], 360),
      ...printedColumn(['Flan de huevo', 'Helado de fresa'], 450, 14),
      ...printedColumn(['5', '6'], 820, 14),
      printed('Gracias por su visita.', 310, 150),
    ];
    const shuffled = fc.shuffledSubarray(page, { minLength: page.length });
    const tilt = fc.integer({ min: -25, max: 25 });
    fc.assert(
      fc.property(shuffled, fc.nat(628), tilt, tilt, (lines, turn, across, down) => {
        const seen = moved(lines, ([x, y]) => {
          const depth = 1 + (across * x + down * y) / 100_000;
          return rotate([x / depth, y / depth], turn / 100);
        });
        expect(textsOf(seen)).toEqual([
          'Casa del Puerto',
          'Sopa de fideos 8',
          'Pollo al horno 14',
          'Ensalada mixta 11',
          'Flan de huevo 5',
          'Helado de fresa 6',
          'Gracias por su visita.',
        ]);
      }),
      SEEDED,
    );
  });

  test('however lines lie, each word lands in exactly one block', () => {
    const text = fc.constantFrom(
      'Sopa de',
      'pollo con arroz',
      'NO',
      '$45',
      '3',
      '12,50 €',
      'Total:',
      '• pan',
      'Té\t20',
    );
    const line = fc
      .tuple(text, fc.nat(400), fc.nat(200), fc.constantFrom(0, 0, 0, 0.2, 1.6, 3))
      .map(([words, x, y, turn]) => moved([printed(words, x, y)], (point) => rotate(point, turn))[0]);
    const wordsIn = (texts: string[]) => texts.flatMap((each) => each.split(/\s/)).sort();
    fc.assert(
      fc.property(fc.array(line, { maxLength: 25, size: 'max' }), (lines) => {
        const blocks = layOut(lines, () => undefined);
        expect(wordsIn(blocks.flatMap(({ rows }) => rows))).toEqual(wordsIn(lines.map((each) => each.text)));
        expect(blocks.flatMap(({ box }) => box.flat()).every(Number.isFinite)).toBe(true);
      }),
      { ...SEEDED, numRuns: 200 },
    );
  });
});

describe('mending', () => {
  test.each<[Language, string, string]>([
    ['es', 'iCuidado con el perro!', '¡Cuidado con el perro!'],
    ['es', 'Abierto hoy. Bienvenidos!', 'Abierto hoy. ¡Bienvenidos!'],
    ['es', 'IMPORTANTE!', '¡IMPORTANTE!'],
    ['es', 'Pan con ¡jamon', 'Pan con jamón'],
    ['es', 'Informacion del telèfono', 'Información del teléfono'],
    ['es', 'SALlDA DEL H0TEL', 'SALIDA DEL HOTEL'],
    ['es', 'NOFUMAR ENLA SALA', 'NO FUMAR EN LA SALA'],
    ['es', 'Tome 5 mi cada noche', 'Tome 5 ml cada noche'],
    ['es', 'Guardar a 4 “C', 'Guardar a 4 °C'],
    ['es', '| Sopa del día ....... 4,50 €', 'Sopa del día 4,50 €'],
    ['es', 'Sopa del día .4,50 €', 'Sopa del día 4,50 €'],
    ['es', 'Traiga sus docu-\nmentos', 'Traiga sus documentos'],
    ['en', 'Ask for a table-\nspoon', 'Ask for a tablespoon'],
    ['en', 'Our bread is nut-\nfree', 'Our bread is nut-free'],
    ['en', 'Contaíns milk', 'Contains milk'],
  ])('%s: %j becomes %j', (language, read, mended) => {
    expect(textsOf(printedColumn(read.split('\n')), language)).toEqual([mended]);
  });

  test.each<[Language, string]>([
    ['es', 'Esta papa es para el'],
    ['es', 'Seguridad alimentaria'],
    ['es', 'CALLE NOGAL'],
    ['es', 'Escriba a informacion@example.org'],
    ['es', 'Sal 19'],
    ['en', 'Take .5 mg daily'],
    ['en', 'Next exit 10 mi'],
    ['en', 'NOTABLE PLACES'],
    ['en', 'Please wait...'],
    ['en', 'Watch out!'],
  ])('%s: %j is left alone', (language, text) => {
    expect(textsOf([printed(text, 0, 0)], language)).toEqual([text]);
  });

  test('the last dot on the way to a price is no decimal point', () => {
    expect(textsOf(printedColumn(['Sopa ...... 12', 'Flan .14']))).toEqual(['Sopa 12', 'Flan 14']);
    expect(textsOf([printed('Arroz negro ......', 0, 0), printed('.24', 200, 0)])).toEqual([
      'Arroz negro 24',
    ]);
    expect(textsOf([printed('Paper bag', 0, 0), printed('.25', 200, 0)], 'en')).toEqual(['Paper bag .25']);
  });

  test('on a nutrition label, a last 9 with no unit is a g', () => {
    const label = [
      ...printedColumn(['Energía', 'Grasas', 'Sal']),
      ...printedColumn(['219 kcal', '129', '0,9 g'], 300),
    ];
    expect(textsOf(label)).toEqual(['Energía 219 kcal', 'Grasas 12 g', 'Sal 0,9 g']);
  });

  test('a weight that must have lost its comma is doubted', () => {
    const label = [
      ...printedColumn(['Energía', 'Grasas', 'Sal']),
      ...printedColumn(['219 kcal', '135 g', '0,125 g'], 300),
    ];
    expect(compose(label, 'es', dictionary).blocks.map(({ doubts }) => doubts)).toEqual([[], ['135'], []]);
  });

  test('elsewhere no number changes', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^\d{1,4}([.,:/]\d{1,3})?$/),
        fc.constantFrom(' ', ' .... ', ' $'),
        fc.constantFrom('', ' mg', 'ml', ' €'),
        (number, before, after) => {
          expect(textsOf([printed(`Dosis${before}${number}${after}`, 0, 0)])[0].match(/[\d.,:/]+/g)).toEqual([
            number,
          ]);
        },
      ),
      SEEDED,
    );
  });
});

describe('noise', () => {
  test('scraps with no real text near them are dropped', () => {
    const scraps = ['me', '1 A', 'ELE', '77', '~'].map((text, i) =>
      printed(text, 90 * i, 70 * i, { confidence: 0.7 }),
    );
    expect(textsOf(scraps)).toEqual([]);
  });

  test.each(['NO', 'WC', 'Bar', '24'])('a sign that clearly says only %s is kept', (text) => {
    expect(textsOf([printed(text, 0, 0)])).toEqual([text]);
  });
});
