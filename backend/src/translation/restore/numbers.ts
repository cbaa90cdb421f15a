import { fold, otherLanguage, type Language, type SpanishRegion } from '@lorito/contract';
import { append } from '../../lists';
import { SCALES } from '../numbers/number-words';
import { NUMERAL, readNumeral, writeNumeral } from '../numbers/numerals';
import { unitOf } from '../numbers/units';
import { textBefore } from '../words';

/** Scales print kilos and litres to three places, so "1.250 kg" may be little more than one. */
const WEIGHED = /^\d[.,]\d(?!00)\d\d ?(?:kg|l)\b/i;

/** Writes each number that a translation took from its source with the marks that its reader expects. */
export function localiseNumbers(
  source: string,
  translation: string,
  target: Language,
  region?: SpanishRegion,
): string {
  const byShape = new Map<string, string[]>();
  const byDigits = new Map<string, string>();
  for (const { 0: written, index } of source.matchAll(NUMERAL)) {
    const local = localForm(
      written,
      textBefore(source, index, 2),
      source.slice(index, index + 40),
      target,
      region,
    );
    append(byShape, shapeOf(written), local);
    if (isWhole(written)) byDigits.set(digitsOf(written), local);
  }
  if (byShape.size === 0) return translation;

  return translation.replace(NUMERAL, (numeral) => {
    // The model may swap marks, so only their order tells "1,250" from "1.250". The last serves for any repeats.
    const alike = byShape.get(shapeOf(numeral)) ?? [];
    const local = alike.length > 1 ? alike.shift() : alike.at(0);
    if (local) return local;
    return isWhole(numeral) ? (byDigits.get(digitsOf(numeral)) ?? numeral) : numeral;
  });
}

const shapeOf = (numeral: string): string => numeral.replace(/\D/g, '.');
const digitsOf = (numeral: string): string => numeral.replace(/\D/g, '');
const isWhole = (numeral: string): boolean => readNumeral(numeral, 'es').decimals === '';

function localForm(
  written: string,
  before: string,
  onward: string,
  target: Language,
  region?: SpanishRegion,
): string {
  const source = otherLanguage(target);
  if (source === 'es' && WEIGHED.test(onward)) return written;
  // In English "2 500 mg tablets" are two tablets.
  if (source === 'en' && written.includes(' ')) return written;
  const next = /^ ?([a-zµ]+|\S)/.exec(fold(onward.slice(written.length)))?.[1] ?? '';
  const isAmount =
    /[$€£]/.test(before) || next === '°' || unitOf(next, source) !== undefined || SCALES[source].has(next);
  // With no unit, "10.30" and "2.1" may be a time and a section, and every reader understands the point.
  if (!isAmount && /^\d+\.\d\d?$/.test(written)) return written;
  return writeNumeral(readNumeral(written, source), target, region);
}
