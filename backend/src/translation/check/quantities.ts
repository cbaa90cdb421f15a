import type { Language } from '@lorito/contract';
import { CARDINALS } from '../numbers/number-words';
import { unitOf, type Unit } from '../numbers/units';
import { wordSet, type Span } from '../words';
import { readFigure, type NumberMeaning } from './figures';
import { inPhrase } from './phrasings';
import type { Token } from './tokens';

/** A number in a sentence, in digits or in words. */
export interface Quantity extends Span, NumberMeaning {
  unit?: Unit;
  /** The number with its unit, as written. */
  excerpt: string;
}

const HALVES = wordSet('half medio media');
/** Words that may stand between a number and its unit. */
const BEFORE_UNIT = wordSet(
  'de of a an and half more extra additional whole full level fl fluid square business us',
);

/** How many tokens after a number its unit is looked for. */
const UNIT_REACH = 4;

export function readQuantities(sentence: string, tokens: Token[], language: Language): Quantity[] {
  const quantities: Quantity[] = [];
  for (let at = 0; at < tokens.length;) {
    const figure = readFigure(sentence, tokens, at, language);
    if (!figure) {
      at++;
      continue;
    }
    const [first, last] = [tokens[at], tokens[at + figure.length - 1]];
    const named = unitToken(tokens, at, at + figure.length, language);
    const unit = named && unitOf(named.text, language);
    // "Una" and "media" are surely numbers when they count a dose.
    const counts = unit?.kind === 'dose' && (CARDINALS[language].has(first.text) || HALVES.has(first.text));
    const form = figure.form === 'loose' && counts ? 'special' : figure.form;
    quantities.push({
      start: first.start,
      end: last.end,
      ...inPhrase({ values: figure.values, form }, sentence, first.start, last.end),
      unit,
      excerpt: sentence.slice(
        Math.min(first.start, (named ?? first).start),
        Math.max(last.end, (named ?? last).end),
      ),
    });
    at += figure.length;
  }
  return quantities;
}

/** The word or sign that names the unit of the number in the tokens from `at` up to `after`. */
function unitToken(tokens: Token[], at: number, after: number, language: Language): Token | undefined {
  if (language === 'en' && /^(?:once|twice)$/.test(tokens[at].text)) return tokens[at];
  const sign = tokens[at].attached && /^[$€£]$/.test(tokens[at - 1].text) ? tokens[at - 1] : undefined;
  for (let next = after; next < after + UNIT_REACH && tokens[next]?.attached; next++) {
    const unit = unitOf(tokens[next].text, language);
    // In "$5 a day" and "two a day" the day is not what is counted.
    const isRate = unit?.kind === 'period' && next > after && /^an?$/.test(tokens[next - 1].text);
    if (unit && !isRate && (!sign || unit.name === 'peso')) return tokens[next];
    if (!BEFORE_UNIT.has(tokens[next].text)) break;
  }
  return sign;
}
