import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cleanCharacters } from '../../src/translation/clean/characters';
import { cleanSentence } from '../../src/translation/clean/sentence';
import { literal, word } from './texts';

const sentence = fc.array(word, { minLength: 2 }).map((words) => `Hoy ${words.join(' ')}.`);
const shifted = (a) => (text) =>
  text.replace(/[a-z]/g, (letter) => String.fromCodePoint(a + letter.charCodeAt(0) - 97));

describe('characters', () => {
  test.each(
    Object.entries({
      'separate accents': (text) => text.normalize('NFD'),
      'full-width letters': shifted(0xff41),
      'bold letters': shifted(0x1d41a),
      'circled letters': shifted(0x24d0),
      'terminal colour codes': (text) =>
        `\x1b[1;32m${text.replaceAll(' ', '\x1b[0m \x1b[38;5;196m')}\x1b[m\x1b[K`,
      'zero-width spaces': (text) => `\ufeff${[...text].join('\u200b')}`,
      'soft hyphens and direction marks': (text) => `\u202a${[...text].join('\u00ad')}\u202c`,
    }),
  )('%s make no difference', (_, disguise) => {
    fc.assert(fc.property(sentence, (text) => cleanCharacters(disguise(text)) === text));
  });

  test('emoji and other scripts keep their joiners', () => {
    fc.assert(
      fc.property(fc.array(literal), (parts) => cleanCharacters(parts.join(' ')) === parts.join(' ')),
    );
  });

  test.each([
    ['“It’s ﬁne…”', '"It\'s fine..."'],
    ['1⅓ cups, ⅔ full', '1 1/3 cups, 2/3 full'],
    ['50 \u03bcg at −4 ℃', '50 µg at -4 °C'],
    ['80 m², 3.º, ½', '80 m², 3.º, ½'],
    ['你好，世界！', '你好，世界！'],
  ])('%s', (text, cleaned) => expect(cleanCharacters(text)).toBe(cleaned));
});

describe('sentences', () => {
  test('capitals make no difference', () => {
    fc.assert(fc.property(sentence, (text) => cleanSentence(text.toUpperCase(), 'es') === text));
  });

  test.each([
    ['en', 'SHOW YOUR ID AT GATE A ON MONDAY', 'Show your ID at gate A on Monday'],
    ['en', 'Do NOT chew it', 'Do not chew it'],
    ['en', 'idk if i can go tmrw, lmk', "I don't know if I can go tomorrow, let me know"],
    ['en', 'r u home', 'Are you home?'],
    ['en', 'excuse me how far is the harbour', 'Excuse me how far is the harbour?'],
    ['en', 'it was sooo goooood!!!', 'it was so good!'],
    ['en', 'tea w/o sugar ,please', 'tea without sugar, please'],
    ['es', 'ME LLAMO PALOMA Y VIVO EN MEXICO', 'Me llamo Paloma y vivo en México'],
    ['es', 'oye xq no vienes?', 'oye ¿por qué no vienes?'],
    ['es', 'no fui xq tb llovio', 'no fui porque también llovio'],
    ['es', 'donde esta la recepcion', '¿Dónde está la recepción?'],
    ['es', 'el nino cumple un ano manana', 'el niño cumple un año mañana'],
    ['es', 'hasta cuándo abren', '¿Hasta cuándo abren?'],
    ['es', 'nos podría cobrar', '¿Nos podría cobrar?'],
    ['es', 'Hace calor, no?', 'Hace calor, ¿no?'],
    ['es', 'Caduca el 02/11/2028.', 'Caduca el 2 de noviembre de 2028.'],
    ['en', 'It expires on 02/11/2028.', 'It expires on February 11, 2028.'],
  ])('%s: %s', (language, text, cleaned) => expect(cleanSentence(text, language)).toBe(cleaned));

  test.each([
    ['en', 'Make a u-turn at gate B4.'],
    ['en', 'The WHO and the US agree.'],
    ['en', 'what I need is rest'],
    ['en', 'do it yourself'],
    ['en', 'Your appt. is at noon.'],
    ['es', 'Ud. tiene razón.'],
    ['es', 'Necesita rayos x, vitamina d y una prueba de TB.'],
    ['es', 'Mide 2 x 3 y se escribe con k.'],
    ['es', 'Tengo una fisura en el ano.'],
    ['es', 'Mi amiga Nina llegó el 25/12/2026.'],
    ['es', 'cuando llegues me avisas'],
  ])('%s: leaves %s', (language, text) => expect(cleanSentence(text, language)).toBe(text));
});
