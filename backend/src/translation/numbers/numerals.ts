import type { Language, SpanishRegion } from '@lorito/contract';

const GROUPED = [',', '\\.', ' '].map(
  (mark) => String.raw`[1-9]\d{0,2}(?:${mark}\d{3}){1,5}(?:(?!${mark})[.,]\d{1,9})?`,
);

/** One number in digits. "1,2,3" and "10.0.0.1" are several. */
export const NUMERAL = new RegExp(
  String.raw`(?<!\d[.,]?)(?:${GROUPED.join('|')}|\d{1,15}[.,]\d{1,15}(?! ?[ap]\.? ?m\b)|\d{1,4}'\d\d(?= ?€))(?![.,]?\d)|(?<![^\s($])\.\d{1,3}(?!\d)|\d+`,
  'g',
);

export interface Numeral {
  whole: string;
  decimals: string;
  grouped: boolean;
}

/** One mark and three digits: thousands in one country, and decimals in the next. */
const TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Spanish is written with either mark for either job, so there three digits after a mark are taken for thousands. */
export function readNumeral(written: string, language: Language): Numeral {
  const groups = written.split(/\D/);
  const marks = written.replace(/\d/g, '');
  const last = marks.at(-1);
  const endsInDecimals = TWO_WAYS.test(written)
    ? language === 'en' && last === '.'
    : last !== undefined && last !== ' ' && last !== marks.at(-2);
  const decimals = endsInDecimals ? (groups.pop() ?? '') : '';
  return { whole: groups.join('') || '0', decimals, grouped: groups.length > 1 };
}

/** What a numeral may mean, the likeliest first. */
export function valuesOf(written: string, language: Language): number[] {
  const { whole, decimals } = readNumeral(written, language);
  const value = Number(`${whole}.${decimals}`);
  return language === 'es' && TWO_WAYS.test(written) ? [value, value / 1000] : [value];
}

/** Four digits go without a mark in Spanish, so that no reader takes "1,500 mg" for one and a half. */
export function writeNumeral(
  { whole, decimals, grouped }: Numeral,
  language: Language,
  region?: SpanishRegion,
): string {
  const [groupMark, decimalMark] = language === 'es' && region === 'es-ES' ? '.,' : ',.';
  const marked = grouped && (language === 'en' || whole.length > 4 || decimals !== '');
  return (
    (marked ? whole.replace(/\B(?=(?:\d{3})+$)/g, groupMark) : whole) + (decimals && decimalMark + decimals)
  );
}
