import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { backendPath } from '../../src/paths';
import { loadDictionary } from '../../src/translation/dictionary';

const { lookUp, answer, knows, spellings } = loadDictionary(backendPath('data', 'dictionary'));

const headwords = (text, language) => [...new Set(lookUp(text, language).map(({ headword }) => headword))];
const translations = (text, language) =>
  lookUp(text, language)[0].senses.map(({ translation }) => translation);

describe('the word card', () => {
  test('gives each meaning with its label and example, commonest first', () => {
    expect(lookUp('receta', 'es')[0]).toMatchObject({
      headword: 'receta',
      partOfSpeech: 'noun',
      gender: 'feminine',
      article: 'la',
      senses: [
        {
          translation: 'recipe',
          label: { en: 'cooking', es: 'cocina' },
          example: { en: "It's my grandmother's recipe.", es: 'Es la receta de mi abuela.' },
        },
        {
          translation: 'prescription',
          label: { en: 'medicine', es: 'medicina' },
          example: { en: 'Do I need a prescription?', es: '¿Necesito receta?' },
        },
      ],
    });
  });

  test('orders meanings and parts of speech for each direction by itself', () => {
    expect(translations('muñeca', 'es')).toEqual(['doll', 'wrist']);
    expect(translations('wrist', 'en')).toEqual(['muñeca']);
    expect(lookUp('book', 'en').map(({ partOfSpeech }) => partOfSpeech)).toEqual(['noun', 'verb']);
    expect(lookUp('cook', 'en').map(({ partOfSpeech }) => partOfSpeech)).toEqual(['verb', 'noun']);
  });

  test.each([
    ['water', 'agua', 'feminine', 'el'],
    ['hand', 'mano', 'feminine', 'la'],
    ['problem', 'problema', 'masculine', 'el'],
    ['dentist', 'dentista', 'either', 'el/la'],
    ['vacation', 'vacaciones', 'feminine', 'las'],
  ])('gives the gender and article of %s on both sides', (english, spanish, gender, article) => {
    expect(lookUp(spanish, 'es')[0]).toMatchObject({ gender, article });
    expect(lookUp(english, 'en')[0].senses[0]).toMatchObject({ translation: spanish, gender, article });
  });

  test('lists regional words, and words the example for the one looked up', () => {
    expect(lookUp('juice', 'en')[0].senses).toMatchObject([
      { translation: 'jugo', regions: ['latinAmerica'], example: { es: 'Un jugo de naranja.' } },
      { translation: 'zumo', regions: ['spain'] },
    ]);
    expect(lookUp('zumo', 'es')[0].senses[0].example.es).toBe('Un zumo de naranja.');
  });

  test('borrows no example that would then be bad grammar', () => {
    const lift = lookUp('a lift', 'en')[0].senses[0];
    expect(lift.translation).toBe('ascensor');
    expect(lift.example?.en).not.toBe('Is there an lift?');
    expect(lookUp('palta', 'es')[0].senses[0].example.es).toBe('Tostada con palta.');
  });

  test('warns of a false friend from both sides', () => {
    expect(lookUp('embarazada', 'es')[0].falseFriend.en).toContain('means pregnant');
    expect(lookUp('embarrassed', 'en')[0].falseFriend.es).toContain('significa avergonzado');
    expect(lookUp('mesa', 'es')[0].falseFriend).toBeUndefined();
  });

  test('labels a lone meaning only to warn', () => {
    expect(lookUp('wrist', 'en')[0].senses[0].label).toBeUndefined();
    expect(lookUp('mierda', 'es')[0].senses[0].label).toEqual({ en: 'vulgar', es: 'vulgar' });
  });
});

describe('words as people type them', () => {
  test.each([
    ['  ¿FARMACIA?\r\n', 'es', 'farmacia'],
    ['«estación»', 'es', 'estación'],
    ['estacio\u0301n', 'es', 'estación'],
    ['estacion', 'es', 'estación'],
    ['nino', 'es', 'niño'],
    ['ingles', 'es', 'inglés'],
    ['el agua', 'es', 'agua'],
    ['por\u00a0 favor', 'es', 'por favor'],
    ['me levanto', 'es', 'levantarse'],
    ['An apple.', 'en', 'apple'],
    ['You’re welcome!', 'en', "you're welcome"],
    ['monday', 'en', 'Monday'],
    ['a lot', 'en', 'a lot'],
  ])('%j finds its headword', (text, language, headword) => {
    expect(headwords(text, language)[0]).toBe(headword);
  });

  test('an article or "to" chooses the entry', () => {
    expect(lookUp('to book', 'en')).toMatchObject([{ partOfSpeech: 'verb' }]);
    expect(translations('la papa', 'es')).toEqual(['potato']);
    expect(translations('el papa', 'es')).toEqual(['pope']);
  });

  test.each(['papa', 'papá', 'si', 'sí', 'ano', 'año', 'té', 'él'])('%s is only itself', (word) => {
    expect(headwords(word, 'es')).toEqual([word]);
  });

  test.each(['', '?!', 'peña', 'constructor', '__proto__', 'la casa es grande'])('%j has no card', (text) => {
    expect(lookUp(text, 'es')).toEqual([]);
  });

  test('any text with an answer is known, and its card holds that answer', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-eilmnosty ]{1,4}$/));
    const property = fc.property(text, fc.constantFrom('en', 'es'), (typed, language) => {
      const translation = answer(typed, language, 'es-MX');
      const senses = lookUp(typed, language)[0]?.senses ?? [];
      return (
        !translation || (knows(typed, language) && senses.some((each) => each.translation === translation))
      );
    });
    fc.assert(property, { seed: 8, numRuns: 2000 });
  });
});

describe('the answer for a word typed alone', () => {
  test.each([
    ['Pharmacy', 'en', 'farmacia'],
    ['sore throat', 'en', 'dolor de garganta'],
    ['once', 'en', 'una vez'],
    ['once', 'es', 'eleven'],
    ['lunes', 'es', 'Monday'],
    ['adios', 'es', 'goodbye'],
    ['papa', 'es', 'potato'],
    ['papá', 'es', 'dad'],
    ['enfermera', 'es', 'nurse'],
  ])('%s in %s is %s', (text, language, translation) => {
    expect(answer(text, language, 'es-MX')).toBe(translation);
  });

  test.each([
    ['car', 'carro', 'coche'],
    ['computer', 'computadora', 'ordenador'],
    ['pull', 'jalar', 'tirar'],
    ['avocado', 'aguacate', 'aguacate'],
  ])('%s follows the region', (word, latinAmerica, spain) => {
    expect([answer(word, 'en', 'es-MX'), answer(word, 'en', 'es-ES')]).toEqual([latinAmerica, spain]);
  });

  test.each([
    ['saw', 'en'],
    ['found', 'en'],
    ['you', 'en'],
    ['the dog', 'en'],
    ['cuesta', 'es'],
    ['comemos', 'es'],
  ])('%s is left to the model', (text, language) => {
    expect(answer(text, language, 'es-MX')).toBeUndefined();
    expect(lookUp(text, language)).not.toEqual([]);
  });
});

test('tells the languages, and names, apart', () => {
  const languagesOf = (word) => ['en', 'es'].filter((language) => knows(word, language));
  expect(languagesOf('Children')).toEqual(['en']);
  expect(languagesOf('TUVIERON')).toEqual(['es']);
  expect(languagesOf('menú')).toEqual(['es']);
  expect(languagesOf('hospital')).toEqual(['en', 'es']);
  expect(['García', 'Jennifer', 'Estela', 'Oaxaca'].flatMap(languagesOf)).toEqual([]);
});

test('puts back lost accents', () => {
  expect(spellings('PROTEINAS', 'es')).toEqual(['proteínas']);
  expect(spellings('esta', 'es')).toContain('esta');
  expect(spellings('xyzzy', 'es')).toEqual([]);
});
