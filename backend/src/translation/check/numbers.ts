import type { Quantity } from './quantities';
import type { Reading } from './reading';

export interface NumberMatch {
  pairs: [Quantity, Quantity][];
  /** Numbers of the source that the translation lacks. */
  missing: Quantity[];
  /** Numbers of the translation that the source lacks. */
  invented: Quantity[];
}

type Fit = (ours: Quantity, theirs: Quantity) => boolean;

export const isFirm = ({ form }: Quantity): boolean => form !== 'loose';

/** One side may take another of its forms, but not both: 1990 and 2090 are each "90". */
const sameValue: Fit = (ours, theirs) =>
  ours.values.includes(theirs.values[0]) || theirs.values.includes(ours.values[0]);
const sameFirmValue: Fit = (ours, theirs) => isFirm(ours) && isFirm(theirs) && sameValue(ours, theirs);

/** Spanish counts a week as eight days and two as fifteen. */
const sameWeeks: Fit = (ours, theirs) => {
  const periods = [ours, theirs]
    .map(({ values, unit }) => `${values[0]} ${unit?.name}`)
    .sort()
    .join();
  return periods === '15 day,2 week' || periods === '1 week,8 day';
};

/** Pairs the numbers of two sentences, the surest pairs first. */
export function matchNumbers(source: Reading, translation: Reading): NumberMatch {
  const ours = new Set(source.quantities);
  const theirs = new Set(translation.quantities);
  const pairs = [
    ...takePairs(ours, theirs, (a, b) => sameFirmValue(a, b) && a.unit === b.unit),
    ...takePairs(ours, theirs, sameFirmValue),
  ];
  takeSpelledOut(ours, theirs, source, translation);
  takeSpelledOut(theirs, ours, translation, source);
  takePairs(ours, theirs, sameWeeks);
  pairs.push(...takePairs(ours, theirs, (a, b) => isFirm(a) !== isFirm(b) && sameValue(a, b)));
  return {
    pairs,
    missing: unexplained(ours, source, translation),
    invented: unexplained(theirs, translation, source),
  };
}

/** A number word in a name, such as "Six Flags", is rightly copied. */
function unexplained(left: Set<Quantity>, own: Reading, other: Reading): Quantity[] {
  return [...left].filter((quantity) => {
    const name = /^\p{Lu}\p{Ll}+ (?:de )?\p{Lu}\p{Ll}+/u.exec(own.text.slice(quantity.start))?.[0];
    return isFirm(quantity) && !(name && other.text.includes(name));
  });
}

function takePairs(ours: Set<Quantity>, theirs: Set<Quantity>, fits: Fit): [Quantity, Quantity][] {
  const pairs: [Quantity, Quantity][] = [];
  for (const quantity of ours) {
    const partner = [...theirs].find((other) => fits(quantity, other));
    if (!partner) continue;
    pairs.push([quantity, partner]);
    ours.delete(quantity);
    theirs.delete(partner);
  }
  return pairs;
}

const MAX_PARTS = 4;
/** Room for "dollars and" between two parts. */
const MAX_PART_GAP = 14;

/** Matches a number with the parts that it is said in: "nineteen ninety", "twelve fifty", "two and a half". */
function takeSpelledOut(
  wholes: Set<Quantity>,
  parts: Set<Quantity>,
  { text }: Reading,
  spoken: Reading,
): void {
  for (const whole of [...wholes].filter(isFirm)) {
    const wanted = [String(whole.values[0]), text.slice(whole.start, whole.end)].map((form) =>
      form.replace(/\D/g, ''),
    );
    const free = [...parts].filter(({ start, end }) => !/^an?$/.test(spoken.text.slice(start, end)));
    const run = runsOf(free).find((each) => wanted.includes(digitsOf(each)));
    if (!run) continue;
    wholes.delete(whole);
    for (const part of run) parts.delete(part);
  }
}

/** "Twelve fifty" is 1250, and "two and a half" is 25. */
function digitsOf(parts: Quantity[]): string {
  return parts.map(({ values }) => String(values[0]).replace(/^0\./, '')).join('');
}

function runsOf(quantities: Quantity[]): Quantity[][] {
  const runs: Quantity[][] = [];
  for (let first = 0; first < quantities.length; first++) {
    for (let last = first + 1; last < Math.min(first + MAX_PARTS, quantities.length); last++) {
      if (quantities[last].start - quantities[last - 1].end > MAX_PART_GAP) break;
      runs.push(quantities.slice(first, last + 1));
    }
  }
  return runs.filter((run) => run.some(({ form }) => form !== 'digits'));
}
