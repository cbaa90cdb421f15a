import fc from 'fast-check';
import { expect, test } from 'vitest';
import { backendPath } from '../../src/paths';
import { loadDictionary } from '../../src/translation/dictionary';
import { fitEnglishArticles, fitSpanishArticles } from '../../src/translation/restore/articles';
import { translate } from './scripted-engine';

const dictionary = loadDictionary(backendPath('data', 'dictionary'));
const through = (source, text, written, request = {}) =>
  translate(source, text, { [text]: written }, { dictionary, ...request });

test.each([
  ['Quiero una manzana.', 'I want a apple.', 'I want an apple.'],
  ['Una hora basta.', 'A hour is enough.', 'An hour is enough.'],
  ['Es un hotel.', 'It is an hotel.', 'It is a hotel.'],
  ['Necesito un uniforme.', 'I need an uniform.', 'I need a uniform.'],
])('"a" or "an" goes by the next sound: %s', async (text, written, wanted) => {
  expect((await through('es', text, written)).text).toBe(wanted);
});

test.each([
  'a one-way ticket, a euro and a useful map',
  'an unimportant MRI, an X-ray and an 8',
  'Vitamin A is in it, and a or b will do.',
  'an herb or a herb',
])('sound English stays: %s', (text) => expect(fitEnglishArticles(text)).toBe(text));

test.each([
  ['The window is open.', 'El ventana está abierta.', 'La ventana está abierta.'],
  ['We go to the beach.', 'Vamos al playa.', 'Vamos a la playa.'],
  ['It is the key of the car.', 'Es el llave de la coche.', 'Es la llave del coche.'],
  ['I lost the keys.', 'Perdí el llaves.', 'Perdí las llaves.'],
  ['The water is cold.', 'La agua está fría.', 'El agua está fría.'],
  ['Both doors open.', 'Ambos puertas abren.', 'Ambas puertas abren.'],
])('an article agrees with its noun: %s', async (text, written, wanted) => {
  expect((await through('en', text, written)).text).toBe(wanted);
});

test.each([
  'Me fracturé el radio y oí la radio.',
  'La historia te la cuento el lunes o los lunes.',
  'El dios de las artes y la modelo.',
  'Esta agua es para el dentista y la dentista.',
])('sound Spanish stays: %s', (text) => expect(fitSpanishArticles(text, dictionary)).toBe(text));

test('fitting articles changes no other word, and once is enough', () => {
  const nouns = ['casa', 'libros', 'agua', 'radio', 'verde', 'apple', 'hour', 'Ana'];
  const phrase = fc.tuple(
    fc.constantFrom('el', 'de la', 'al', 'Unos', 'esta', 'a', 'an'),
    fc.constantFrom(...nouns),
  );
  const fit = (text) => fitEnglishArticles(fitSpanishArticles(text, dictionary));
  fc.assert(
    fc.property(fc.array(phrase), (phrases) => {
      const fitted = fit(phrases.map((words) => words.join(' ')).join(', '));
      expect(fitted.split(/,? /).filter((word) => nouns.includes(word))).toEqual(
        phrases.map(([, noun]) => noun),
      );
      expect(fitSpanishArticles(fitted, dictionary)).toBe(fitSpanishArticles(fit(fitted), dictionary));
    }),
    { seed: 1 },
  );
});

test.each([
  ['Put it here.', 'Pongalo aquí.', 'Póngalo aquí.'],
  ['He keeps calling me.', 'Sigue llamandome.', 'Sigue llamándome.'],
  ['Clean the pens.', 'Limpie los corrales.', 'Limpie los corrales.'],
])('a verb with a pronoun keeps its stress: %s', async (text, written, wanted) => {
  expect((await through('en', text, written)).text).toBe(wanted);
});

test.each([
  ['We boil the eggs.', 'Hervimamos los huevos.', 'Hervimos los huevos.'],
  [
    'Open the door and close the window.',
    'Abra la puerta y cierra la ventana.',
    'Abra la puerta y cierre la ventana.',
  ],
])('a made-up word or mixed address gives way to a sound translation: %s', async (text, first, second) => {
  const { text: translation, warnings } = await through('en', text, [first, second]);
  expect([translation, warnings]).toEqual([second, undefined]);
});

test.each([
  ['I speak Spanish and English.', 'Hablo español y inglés.', 'Hablo español e inglés.'],
  ['Parents and children.', 'Padres y hijos.', 'Padres e hijos.'],
  ['Minutes or hours.', 'Minutos o horas.', 'Minutos u horas.'],
  ['Water and ice.', 'Agua y hielo.', 'Agua y hielo.'],
  ['Android and iPhone.', 'Android y iPhone.', 'Android y iPhone.'],
])('"y" and "o" go by the next sound: %s', async (text, written, wanted) => {
  expect((await through('en', text, written)).text).toBe(wanted);
});
