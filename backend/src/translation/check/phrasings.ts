import { textBefore } from '../words';
import type { NumberMeaning } from './figures';

/** Each pattern is matched against the words around a number, which "#" stands for. The first that fits applies. */
const PHRASINGS: [RegExp, (value: number, all: number[]) => number[] | undefined][] = [
  // "Las cinco menos cuarto" and "quarter to five" are both 4:45.
  [
    /\blas? # menos |\bquarter (?:to|till) #|(?:cuarto|cinco|diez|veinte) para las? #/,
    (hour, all) => (hour > 1 && hour <= 12 ? [...all, hour - 1] : undefined),
  ],
  [
    /\blas? \S+ menos #|# para las? /,
    (minutes, all) => (minutes % 5 === 0 ? [...all, 60 - minutes] : undefined),
  ],
  [/# y medio\b|\band a half #/, (value, all) => (value >= 1e6 ? [...all, value + 5e5] : undefined)],
  [/\b(?:medio|half an?) #/, (value, all) => (value >= 1e6 ? [...all, value / 2] : undefined)],
  // "Entre 3 y 5 millones".
  [
    /#(?: (?:and|or|to|y|o|a) |-)\S+ mill[io]/,
    (value, all) => (value > 1 && value < 1000 ? [...all, Math.round(value * 1e6)] : undefined),
  ],
  // A half that belongs to a number or to the clock may not be lost.
  [
    /(?<!mill(?:ón|ones)) (?:y|and a) #(?! [mb]illion)|# past /,
    (value, all) => (value === 0.5 ? all : undefined),
  ],
];

const CONTEXT = 20;

/** What a number means, given a set phrase that it stands in. */
export function inPhrase(
  meaning: NumberMeaning,
  sentence: string,
  start: number,
  end: number,
): NumberMeaning {
  if (meaning.values[0] === 1) return meaning;
  const around =
    `${textBefore(sentence, start, CONTEXT)}#${sentence.slice(end, end + CONTEXT)}`.toLowerCase();
  for (const [pattern, valuesOf] of PHRASINGS) {
    const values = pattern.test(around) && valuesOf(meaning.values[0], meaning.values);
    if (values) return { values, form: 'special' };
  }
  return meaning;
}
