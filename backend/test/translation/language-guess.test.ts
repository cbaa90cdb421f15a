import { expect, test } from 'vitest';
import { guessLanguage } from '../../src/translation/language-guess';

test.each([
  'EXIT',
  'Wet floor',
  'how do i get to Plaza de la Paz',
  'Chicken tacos with salsa verde',
  'shipping',
])('"%s" is English', (text) => {
  expect(guessLanguage(text)).toBe('en');
});

test.each([
  'SALIDA',
  'Piso mojado',
  'no tengo wifi',
  '¿Hotel?',
  'NO ESTACIONARSE',
  'Vivo en Salt Lake City con mi hijo',
])('"%s" is Spanish', (text) => {
  expect(guessLanguage(text)).toBe('es');
});

test.each([
  'no',
  'hotel',
  'once',
  'pie',
  'SALE',
  'no pan',
  'jalapeño',
  'y',
  'Los Angeles',
  'Washington',
  'María',
  '12:30',
  'www.the-best.com/el',
  'EXIT SALIDA',
  '',
])('"%s" could be either', (text) => expect(guessLanguage(text)).toBeUndefined());
