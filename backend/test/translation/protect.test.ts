import fc from 'fast-check';
import { expect, test } from 'vitest';
import { protect } from '../../src/translation/protect/literals';
import { findNames } from '../../src/translation/protect/names';
import { literal, messyText } from './texts';

test('unmasking gives back exactly what was masked', () => {
  fc.assert(
    fc.property(messyText, (text) => {
      const { masked, unmask } = protect(text);
      expect(unmask(masked)).toBe(text);
    }),
  );
});

test("each literal is one mask, without the sentence's punctuation", () => {
  fc.assert(
    fc.property(literal, fc.constantFrom('.', ', please', '?', ''), (text, ending) => {
      expect(protect(`Try ${text}${ending}`).masked.replace(/\p{Co}/u, '_')).toBe(`Try _${ending}`);
    }),
  );
});

test.each([
  'Take 500mg at 10am on the 21st, and/or 2x1.',
  'My 6-year-old had COVID-19 in 2020-2021.',
  'Son 1.250.000 o 2 500 000 pesos el 15-03-2027.',
  'I left.It was late, 9 a.m./10 p.m. or so.',
])('masks nothing in %s', (text) => expect(protect(text).masked).toBe(text));

test.each([
  ['en', 'Hazel Cook teaches my son.', ['Hazel Cook']],
  ['en', 'Give it to Mr. Long or to Penny.', ['Long', 'Penny']],
  ['en', 'Chase is my nephew.', ['Chase']],
  ['en', 'Will Anna come in May?', ['Anna']],
  ['en', 'Hope is all we have.', []],
  ['en', 'Mark the box.', []],
  ['en', 'Honey and Ginger Tea', []],
  ['en', 'We saw Pope Benedict and King Charles.', []],
  ['es', 'Nieves Calle firmó ayer.', ['Nieves Calle']],
  ['es', 'Pregunte por la señora Blanco.', ['Blanco']],
  ['es', 'Consuelo vive arriba.', ['Consuelo']],
  ['en', 'Joy and Mark live on Cherry Street.', ['Joy', 'Mark', 'Cherry']],
  ['en', 'April and May are wet.', []],
  ['es', 'Dormimos en el hostal Dos Lunas.', ['Dos Lunas']],
  ['en', 'Diane Sauce', ['Diane']],
  ['es', 'Dolores de espalda', []],
  ['es', 'Llame a la Cruz Roja.', []],
])('%s: the names in "%s" are %j', (language, text, names) => {
  expect(findNames(text, language).map(({ start, end }) => text.slice(start, end))).toEqual(names);
});
