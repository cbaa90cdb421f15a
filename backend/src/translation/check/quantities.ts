import type { Language } from '@lorito/contract';
import { CARDINALS, LOOSE_NUMBERS, SCALES } from '../numbers/number-words';
import { valuesOf } from '../numbers/numerals';
import { unitOf, type Unit } from '../numbers/units';
import { wordSet, type Span } from '../words';
import { inPhrase } from './phrasings';
import type { Token } from './tokens';

/** A number in a sentence, in digits or in words. */
export interface Quantity extends Span {
  /** What it may be written as in a translation, its own value first: 15:00 may become 3. */
  values: number[];
  /** `loose` is a word that need not be a number, and `special` an ordinal, a fraction or a decade. */
  form: 'digits' | 'words' | 'special' | 'loose';
  unit?: Unit;
  /** The number with its unit, as written. */
  excerpt: string;
}

type Figure = Pick<Quantity, 'values' | 'form'> & { length: number };

const FRACTIONS = new Map(Object.entries({ '½': 0.5, '¼': 0.25, '¾': 0.75 }));
const ORDINAL_OR_DECADE = /^(?:st|nd|rd|th|'?s|\.?[ºª]|\.?er|[drtvmn]?[oa])(?![a-zá-ú])/i;
const ENGLISH_ORDINAL = /(?:first|second|third|th)$/;
const VAGUE = / (?:m|b)illones$|^(?:you|the|l[oa]s) (?:two|dos)$/;
const HALVES = wordSet('half medio media');
/** Words that may stand between a number and its unit. */
const BEFORE_UNIT = wordSet(
  'de of a an and half more extra additional whole full level fl fluid square business us',
);

export function readQuantities(sentence: string, tokens: Token[], language: Language): Quantity[] {
  const quantities: Quantity[] = [];
  for (let at = 0; at < tokens.length;) {
    const figure =
      readDigits(sentence, tokens, at, language) ??
      readWords(tokens, at, language) ??
      readOther(tokens[at], language);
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

function readDigits(sentence: string, tokens: Token[], at: number, language: Language): Figure | undefined {
  const { text, start, end } = tokens[at];
  if (!/\d/.test(text)) return undefined;
  const [before, after] = [sentence.slice(Math.max(0, start - 4), start), sentence.slice(end, end + 8)];
  const values = valuesOf(text, language);
  const [value] = values;

  const denominator = Number(/^\/([2348])(?![\d/])/.exec(after)?.[1]);
  if (value < denominator && !before.endsWith('/')) {
    return { values: [value / denominator, value, denominator], form: 'special', length: 2 };
  }
  if (text === '00' && before.endsWith(':')) return { values, form: 'loose', length: 1 };
  if (ORDINAL_OR_DECADE.test(after)) {
    return { values: [value, value % 100 || value / 100 + 1], form: 'special', length: 1 };
  }

  let length = 1;
  let scale = 1;
  for (; tokens[at + length]?.attached && SCALES[language].has(tokens[at + length].text); length++) {
    scale *= SCALES[language].get(tokens[at + length].text) ?? 1;
  }
  if (scale > 1) return { values: values.map((each) => Math.round(each * scale)), form: 'digits', length };

  const isHour = /^(?::\d\d| ?h)/.test(after) || before === 'las ';
  if (isHour && (value === 0 || (value > 12 && value <= 24))) values.push(Math.abs(value - 12));
  if (/^k\b/i.test(after)) values.push(value * 1000);
  if (/^(?:19|20)\d\d$/.test(text)) values.push(value % 100);
  return { values, form: 'digits', length };
}

/** Reads "two hundred and five" or "treinta y dos mil" as one number, and "three thirty" as two. */
function readWords(tokens: Token[], at: number, language: Language): Figure | undefined {
  let total = 0;
  let group = 0;
  /** The next word must be worth less than this to be part of the same number. */
  let room = Infinity;
  let length = 0;
  let form: Figure['form'] = 'words';
  for (let next = at; next < tokens.length && (next === at || tokens[next].attached); next++) {
    const { text } = tokens[next];
    const joins = language === 'en' ? text === 'and' && room >= 100 : text === 'y' && room === 10;
    if (joins && length > 0) continue;
    const ordinal = language === 'en' && room === 10 && ENGLISH_ORDINAL.test(text);
    const value = ordinal ? LOOSE_NUMBERS.en.get(text)?.[0] : CARDINALS[language].get(text);
    const scale = SCALES[language].get(text);
    if (scale === 100) {
      group = (group || 1) * scale;
      room = scale;
    } else if (scale) {
      total = total < scale ? (total + group || 1) * scale : total + (group || 1) * scale;
      group = 0;
      room = scale;
    } else if (value !== undefined && value < room && (value > 0 || length === 0)) {
      group += value;
      room = value >= 100 ? 100 : value >= 20 && value % 10 === 0 ? 10 : 0;
      if (ordinal) form = 'special';
    } else break;
    length = next - at + 1;
  }
  if (length === 0) return undefined;
  const vague = length === 1 && VAGUE.test(`${tokens[at - 1]?.text} ${tokens[at].text}`);
  return { values: [total + group], form: vague || total + group <= 1 ? 'loose' : form, length };
}

function readOther({ text }: Token, language: Language): Figure | undefined {
  const exact = text === 'twice' ? 2 : FRACTIONS.get(text);
  if (exact) return { values: [exact], form: 'special', length: 1 };
  const values = LOOSE_NUMBERS[language].get(text);
  return values && { values, form: 'loose', length: 1 };
}

function unitToken(tokens: Token[], at: number, after: number, language: Language): Token | undefined {
  if (language === 'en' && /^(?:once|twice)$/.test(tokens[at].text)) return tokens[at];
  const sign = tokens[at].attached && /^[$€£]$/.test(tokens[at - 1].text) ? tokens[at - 1] : undefined;
  for (let next = after; next < after + 4 && tokens[next]?.attached; next++) {
    const unit = unitOf(tokens[next].text, language);
    // In "$5 a day" and "two a day" the day is not what is counted.
    const isRate = unit?.kind === 'period' && next > after && /^an?$/.test(tokens[next - 1].text);
    if (unit && !isRate && (!sign || unit.name === 'peso')) return tokens[next];
    if (!BEFORE_UNIT.has(tokens[next].text)) break;
  }
  return sign;
}
