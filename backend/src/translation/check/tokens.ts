import { fold, type Language } from '@lorito/contract';
import { NUMERAL } from '../numbers/numerals';
import { anyOf, type Span } from '../words';

/** A folded word, a numeral or a symbol. */
export interface Token extends Span {
  text: string;
  /** Whether only a space or a hyphen parts it from the token before. */
  attached: boolean;
}

/** Spellings of one thing, which become one token. */
const COMPOUND = String.raw`(?<=\d ?)[ap]\.? ?m\b|[°º] ?[cf]\b|\bpor cien(?:to)?\b|\bper cent\b`;
const TOKEN = new RegExp(`(${COMPOUND})|${NUMERAL.source}|[a-zµ]+(?:'[a-z]+)?|[$€£¢%½¼¾]`, 'g');

/** Set phrases in which a number, a period or a "no" is not meant as one. */
const FIGURATIVE: Record<Language, RegExp> = {
  en: new RegExp(
    `\\b${anyOf('at_once once_(?:again|more|upon) thanks_a_million good_(?:morning|afternoon|evening|night) 24/7 24_hours_a_day,?_(?:7|seven)_days_a_week right_(?:now|away|here|there)')}\\b`,
    'g',
  ),
  es: new RegExp(
    `\\b${anyOf(`sin_embargo no_obstante mil_(?:gracias|disculpas) un_millon_de_gracias buen[oa]s_(?:dias|tardes|noches)
      (?:tal|otra|cada|a_la|alguna|en|de_una)_vez a_veces hoy_en_dia 24_horas_(?:del|al)_dia,?_(?:los_)?(?:7|siete)_dias_(?:de|a)_la_semana 24/7 (?<=de_([a-z]{3,9})_)en_\\1`)}\\b`,
    'g',
  ),
};

/** Folding keeps the length of Latin-1 text, so a token's span is also its place in the sentence. */
export function tokenise(sentence: string, language: Language): Token[] {
  const folded = fold(sentence).replace(FIGURATIVE[language], (phrase) => '~'.repeat(phrase.length));
  let previousEnd = -Infinity;
  return Array.from(folded.matchAll(TOKEN), ({ 0: written, 1: compound, index: start }) => {
    const attached =
      start === previousEnd || (start === previousEnd + 1 && ' -'.includes(folded[previousEnd]));
    previousEnd = start + written.length;
    return { text: compound ? standardSpelling(written) : written, start, end: previousEnd, attached };
  });
}

/** "p. m" becomes "p.m.", "º c" becomes "°c", and "per cent" becomes "percent". */
function standardSpelling(compound: string): string {
  return compound
    .replace(/[. ]/g, '')
    .replace('º', '°')
    .replace(/^([ap])m$/, '$1.m.');
}
