import type { Language } from '@lorito/contract';
import { CARDINALS, LOOSE_NUMBERS, SCALES } from '../numbers/number-words';
import { valuesOf } from '../numbers/numerals';
import { textBefore } from '../words';
import type { Token } from './tokens';

export interface NumberMeaning {
  /** What it may be written as in a translation, its own value first: 15:00 may become 3. */
  values: number[];
  /** `loose` is a word that need not be a number, and `special` an ordinal, a fraction or a decade. */
  form: 'digits' | 'words' | 'special' | 'loose';
}

interface Figure extends NumberMeaning {
  /** In tokens. */
  length: number;
}

const FRACTIONS = new Map(Object.entries({ '½': 0.5, '¼': 0.25, '¾': 0.75 }));
const ORDINAL_OR_DECADE = /^(?:st|nd|rd|th|'?s|\.?[ºª]|\.?er|[drtvmn]?[oa])(?![a-zá-ú])/i;
const ENGLISH_ORDINAL = /(?:first|second|third|th)$/;
const VAGUE = / (?:m|b)illones$|^(?:you|the|l[oa]s) (?:two|dos)$/;

/** The number that starts at a token, if one does. */
export function readFigure(
  sentence: string,
  tokens: Token[],
  at: number,
  language: Language,
): Figure | undefined {
  return (
    readDigits(sentence, tokens, at, language) ??
    readWords(tokens, at, language) ??
    readOther(tokens[at], language)
  );
}

function readDigits(sentence: string, tokens: Token[], at: number, language: Language): Figure | undefined {
  const { text, start, end } = tokens[at];
  if (!/\d/.test(text)) return undefined;
  const [before, after] = [textBefore(sentence, start, 4), sentence.slice(end, end + 8)];
  const values = valuesOf(text, language);
  const [value] = values;

  const denominator = Number(/^\/([2348])(?![\d/])/.exec(after)?.[1]);
  if (value < denominator && !before.endsWith('/')) {
    return { values: [value / denominator, value, denominator], form: 'special', length: 2 };
  }
  if (text === '00' && before.endsWith(':')) return { values, form: 'loose', length: 1 };
  if (ORDINAL_OR_DECADE.test(after)) {
    // "The 1980s" may become "los años 80", and "the 1800s" "el siglo XIX".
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
      room = roomAfter(value);
      if (ordinal) form = 'special';
    } else break;
    length = next - at + 1;
  }
  if (length === 0) return undefined;
  const vague = length === 1 && VAGUE.test(`${tokens[at - 1]?.text} ${tokens[at].text}`);
  return { values: [total + group], form: vague || total + group <= 1 ? 'loose' : form, length };
}

/** Tens and units may follow "doscientos", units may follow "thirty", and nothing may follow "twelve". */
function roomAfter(value: number): number {
  if (value >= 100) return 100;
  return value >= 20 && value % 10 === 0 ? 10 : 0;
}

function readOther({ text }: Token, language: Language): Figure | undefined {
  const exact = text === 'twice' ? 2 : FRACTIONS.get(text);
  if (exact) return { values: [exact], form: 'special', length: 1 };
  const values = LOOSE_NUMBERS[language].get(text);
  return values && { values, form: 'loose', length: 1 };
}
