import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createGlossary } from '../../src/translation/glossary';
import { parseEntries } from '../../src/translation/glossary/entries';

const glossary = createGlossary(
  parseEntries(`
# A comment
good morning = buenos días; buen día
I'm sorry = lo siento
how are you? = ¿cómo [está|estás]?
hello, how are you? = hola, ¿cómo [está|estás]?
is it far? = ¿está lejos?
do not enter = no pase
no, thank you = no, gracias
call the police = [llame|llama] a la policía
cash only = solo efectivo
break a leg > mucha suerte
sole < lenguado
+peach{es} = +durazno{s}; @+melocot{ón|ones}
omelet < @tortilla
tortilla < tortilla
pozole (hominy soup) < +pozole
STOP < ALTO
ATM = cajero automático
+pay~ attention = +prestar~ atención
`),
);

const fromEnglish = (text, options = {}) => glossary.answer(text, { source: 'en', ...options })?.translation;
const fromSpanish = (text, options = {}) => glossary.answer(text, { source: 'es', ...options })?.translation;

describe('an answer from the glossary', () => {
  test.each([
    ['good morning', 'buenos días'],
    ['Good Morning.', 'Buenos días.'],
    ['GOOD MORNING!!', '¡BUENOS DÍAS!!'],
    ['  good \u00a0morning … ', 'buenos días…'],
    ['“Good morning!”', '“¡Buenos días!”'],
    ['I’m sorry', 'Lo siento'],
    ['im sorry', 'lo siento'],
    ['I am sorry,', 'Lo siento,'],
    ['How are you?!', '¡¿Cómo está?!'],
    ['Hello, how are you?', 'Hola, ¿cómo está?'],
    ['peaches', 'duraznos'],
    ['ATM', 'Cajero automático'],
  ])('turns %j into %j', (text, translation) => {
    expect(fromEnglish(text)).toBe(translation);
  });

  test.each([
    ['¡Buen día!', 'Good morning!'],
    ['buenos dias', 'good morning'],
    ['buenos dìas', 'good morning'],
    ['Buenos días'.normalize('NFD'), 'Good morning'],
    ['Sólo efectivo', 'Cash only'],
    ['¿Cómo estás?', 'How are you?'],
    ['¿Está lejos', 'Is it far?'],
    ['no gracias', 'no, thank you'],
    ['Pozole', 'Pozole (hominy soup)'],
    ['ALTO', 'STOP'],
  ])('turns %j into %j', (text, translation) => {
    expect(fromSpanish(text)).toBe(translation);
  });

  test('holds only in the directions that the entry gives', () => {
    expect(fromEnglish('break a leg')).toBe('mucha suerte');
    expect(fromSpanish('mucha suerte')).toBeUndefined();
    expect(fromSpanish('lenguado')).toBe('sole');
    expect(fromEnglish('sole')).toBeUndefined();
  });

  test('uses usted unless asked for tú, and says when that matters', () => {
    expect(glossary.answer('How are you?', { source: 'en' })).toEqual({
      translation: '¿Cómo está?',
      formalityMatters: true,
    });
    expect(fromEnglish('How are you?', { formality: 'informal' })).toBe('¿Cómo estás?');
    expect(glossary.answer('Good morning', { source: 'en' })?.formalityMatters).toBe(false);
    expect(glossary.answer('¿Cómo estás?', { source: 'es' })?.formalityMatters).toBe(false);
  });

  test("gives Spain's word, and takes Spain's sense, only for Spain", () => {
    expect(fromEnglish('peaches', { region: 'es-ES' })).toBe('melocotones');
    expect(fromEnglish('good morning', { region: 'es-ES' })).toBe('buenos días');
    expect(fromSpanish('melocotón', { region: 'es-MX' })).toBe('peach');
    expect(fromSpanish('tortilla', { region: 'es-ES' })).toBe('omelet');
    expect(fromSpanish('tortilla', { region: 'es-MX' })).toBe('tortilla');
  });

  test("never gives a question a statement's answer", () => {
    expect(fromEnglish('Cash only?')).toBeUndefined();
    expect(fromSpanish('¿Solo efectivo')).toBeUndefined();
  });

  test('takes unpunctuated text as a question only where its wording shows it', () => {
    expect(fromEnglish('hello how are you')).toBe('hola, ¿cómo está?');
    expect(fromEnglish('is it far')).toBe('¿está lejos?');
    expect(fromSpanish('como estas')).toBe('how are you?');
    expect(fromSpanish('está lejos')).toBeUndefined();
  });

  test('does not answer a command with an infinitive', () => {
    expect(fromEnglish('pay attention')).toBe('prestar atención');
    expect(fromEnglish('Pay attention!')).toBeUndefined();
  });

  test.each([
    'No, pase.',
    'No. Pase.',
    'Llamé a la policía.',
    'alto',
    'Buenos días 😀',
    '2 duraznos',
    '',
    '?',
  ])('leaves %j, which only resembles an entry', (text) => {
    expect(fromSpanish(text)).toBeUndefined();
  });

  test('never drops a word, number or symbol that stands beside an entry', () => {
    const extra = fc.string({ unit: 'grapheme' }).filter((text) => /[\p{L}\p{N}\p{Sc}\p{So}]/u.test(text));
    fc.assert(
      fc.property(extra, (text) => {
        expect(fromEnglish(`good morning ${text}`)).toBeUndefined();
        expect(fromEnglish(`${text} good morning`)).toBeUndefined();
      }),
      { seed: 1 },
    );
  });

  test('names a line that is no entry', () => {
    expect(() => parseEntries('hello: hola')).toThrow('hello: hola');
  });
});
