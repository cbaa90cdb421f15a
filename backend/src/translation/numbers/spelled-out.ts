import { otherLanguage, type Language } from '@lorito/contract';
import { toCardinal as inEnglish } from 'n2words/en-US';
import { toCardinal as inSpanish } from 'n2words/es-MX';
import type { Hint } from '../../engines/translation/engine';
import { read } from '../check/reading';
import { foldedWordsOf } from '../words';
import { CARDINALS } from './number-words';

/** From here on Spanish needs "de" before a noun, which the model knows. */
const MILLION = 1e6;
/** From here on a number may be a year, which reads best in digits. */
const THOUSAND = 1e3;

/** Hints for numbers of several words, which the model would put together wrongly: "veinte seis". */
export function spelledNumbers(text: string, source: Language): Hint[] {
  return read(text, source).quantities.flatMap(({ start, end, form, values: [value] }) => {
    const term = text.slice(start, end);
    if (form !== 'words' || !Number.isInteger(value) || value >= MILLION) return [];
    // "Two hundred and three hundred" is read as one number, which would not be spelled so.
    if (partsOf(term, source) !== partsOf(spellingsOf(value, source)[0], source)) return [];
    const [meaning, ...wordings] = spellingsOf(value, otherLanguage(source));
    if (!/[ -]/.test(term + meaning)) return [];
    return [{ term, meaning, wordings: value > THOUSAND ? [...wordings, String(value)] : wordings }];
  });
}

/** Spanish has forms for before a masculine noun and a feminine one, which the library gets wrong. */
function spellingsOf(value: number, language: Language): string[] {
  if (language === 'en') return [inEnglish(value)];
  const shorten = (words: string): string => words.replace(/iuno\b/g, 'iún').replace(/\buno\b/g, 'un');
  const alone = inSpanish(value).replace(/\S+ mil\b/, shorten);
  return [...new Set([alone, shorten(alone), alone.replace(/uno$/, 'una').replace(/ientos\b/g, 'ientas')])];
}

/** What is the same in every way of saying a number. */
function partsOf(spelling: string, language: Language): string {
  return foldedWordsOf(spelling)
    .filter((word, place) => word !== 'and' && !(word === 'one' && place === 0))
    .map((word) => CARDINALS[language].get(word) ?? word)
    .join();
}
