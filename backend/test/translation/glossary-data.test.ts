import { describe, expect, test } from 'vitest';
import { backendPath } from '../../src/paths';
import { loadGlossary } from '../../src/translation/glossary';
import { answerKeys } from '../../src/translation/glossary/answers';
import { readEntries } from '../../src/translation/glossary/entries';

const folder = backendPath('data', 'glossary');
const phrases = readEntries(folder);
const glossary = loadGlossary(folder);

const failing = (passes, among = phrases) =>
  among.filter((phrase) => !passes(phrase)).map(({ formal }) => formal);

describe('the glossaries that ship', { timeout: 30_000 }, () => {
  test('leave no mark of the format in a wording', () => {
    const clean = /^[\p{L}¿][\p{L}\d ,:'&¿-]*(?<! )(\?| \([\p{L} ,'-]+\))?$/u;
    const bothSides = phrases.flatMap((phrase) => [phrase, ...phrase.translations]);
    expect(failing(({ formal, informal }) => clean.test(formal) && clean.test(informal), bothSides)).toEqual(
      [],
    );
  });

  test('pair questions with questions', () => {
    const asks = ({ formal }) => formal.endsWith('?');
    expect(failing((phrase) => phrase.translations.every((other) => asks(other) === asks(phrase)))).toEqual(
      [],
    );
  });

  test('list no phrase twice for one region', () => {
    const seen = new Set();
    const isNew = (phrase) =>
      [...new Set(answerKeys(phrase))]
        .map((key) => [key, phrase.language, phrase.spain, phrase.formal.endsWith('?')].join())
        .every((key) => !seen.has(key) && seen.add(key));
    expect(failing(isNew)).toEqual([]);
  });

  test('answer every phrase', () => {
    const isAnswered = ({ formal, informal, language: source }) =>
      glossary.answer(formal, { source }) && glossary.answer(informal, { source });
    expect(failing(isAnswered)).toEqual([]);
  });

  test('find every hint whole', () => {
    const isFound = ({ pattern, formal, language: source }) =>
      !pattern || glossary.hints(formal, { source })[0]?.term === formal;
    expect(failing(isFound)).toEqual([]);
  });

  test.each([
    ['en', 'My son takes amoxicillin.', 'amoxicilina'],
    ['en', 'The hotel cost us an arm and a leg.', 'costar un ojo de la cara'],
    ['en', 'She is allergic to nuts.', 'a los frutos secos'],
    ['es', 'Mi prima está embarazada.', 'pregnant'],
    ['es', 'Los niños están constipados.', 'have a cold'],
    ['es', 'Echamos de menos el mar.', 'miss'],
  ])('hint at the hard term of %s %j', (source, sentence, meaning) => {
    expect(glossary.hints(sentence, { source }).map((hint) => hint.meaning)).toContain(meaning);
  });

  test.each([
    ['en', 'She cut me a piece of cake.'],
    ['en', 'Leave the chicken out to thaw.'],
    ['en', 'We met Rosemary in the Plaza Mayor on Cinco de Mayo.'],
    ['en', 'Does this bus stop at the museum?'],
    ['en', 'Do the dishes come with rice?'],
    ['es', '¿Está todo incluido?'],
    ['es', 'Faltan tres estaciones.'],
    ['es', 'Ya casi es mi turno.'],
    ['es', 'No tire la toalla al suelo.'],
    ['es', 'Hoy hay mucha resaca en el mar.'],
  ])('give no hint for the other sense in %s %j', (source, sentence) => {
    expect(glossary.hints(sentence, { source })).toEqual([]);
  });
});

test.each([
  ['es', 'Merluza al vapor con arroz y ensalada', 'Steamed hake with rice and salad'],
  ['es', 'Arroz con leche sin canela', 'Rice pudding without cinnamon'],
  ['es', 'almejas al ajillo', 'clams in garlic sauce'],
  ['en', 'Grilled salmon with cheese, honey & figs', 'Salmón a la parrilla con queso, miel e higos'],
  ['en', 'Breaded oysters', undefined],
  ['en', 'Cook with olive oil', undefined],
  ['es', 'Pollo con', undefined],
  ['es', '¿Pollo o pescado?', undefined],
])('the menu line in %s %j is composed as %j', (source, line, dish) => {
  expect(glossary.dish(line, { source })).toBe(dish);
});
