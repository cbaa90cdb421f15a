import { fold, type Warning } from '@lorito/contract';
import type { Candidate, Hint } from '../../engines/translation/engine';
import { findFaults } from '../check';
import { read, type Reading } from '../check/reading';
import { mendNumbers, mendPlaceholders } from './mend';

/** A translation of one sentence, and what the check finds wrong with it. */
export interface Attempt {
  text: string;
  faults: Warning[];
  /** See doubts.ts. */
  doubt?: number;
}

const HARM: Record<Warning['kind'], number> = {
  untranslated: 8,
  dose: 5,
  negation: 4,
  price: 3,
  number: 3,
  unit: 3,
  repeated: 2,
  incomplete: 2,
};
const OF_QUANTITY: Warning['kind'][] = ['dose', 'price', 'number', 'unit'];

export function harmOf({ faults, doubt = 0 }: Attempt): number {
  return faults.reduce((sum, { kind }) => sum + HARM[kind], doubt);
}

/** The least harmful, and of those the first, which the model thought likeliest. */
export function bestOf(attempts: Attempt[]): Attempt {
  return attempts.reduce((best, attempt) => (harmOf(attempt) < harmOf(best) ? attempt : best));
}

/** Checks what the model wrote, and mends it where that helps. */
export function judge(source: Reading, hints: Hint[], { text: written, finished }: Candidate): Attempt {
  const check = (text: string): Attempt => ({
    text,
    faults: faultsBeyondHints(source, hints, { text, finished }),
  });
  const plain = check(mendPlaceholders(source.text, written));
  if (plain.faults.length === 0) return plain;
  const text = mendNumbers(source, plain.text);
  const mended = text === plain.text ? plain : check(text);
  // The source's number beside another unit would be worse than what the model wrote.
  return mended.faults.some(({ kind }) => OF_QUANTITY.includes(kind)) ? plain : bestOf([plain, mended]);
}

/** A glossary's term and its meaning may rightly differ in a number or a "no": "un día sí y otro no" is "every other day". */
function faultsBeyondHints(source: Reading, hints: Hint[], candidate: Candidate): Warning[] {
  const faults = findFaults(source, candidate);
  if (faults.length === 0) return faults;
  const taken = hints.filter(
    ({ term, meaning }) => fold(candidate.text).includes(fold(meaning)) && !isNumber(term, source),
  );
  if (taken.length === 0) return faults;
  const rest = taken.map(({ term }) => term).reduce(withNeutralWord, source.text);
  const text = taken.map(({ meaning }) => meaning).reduce(withNeutralWord, candidate.text);
  const remaining = findFaults(read(rest, source.language), { ...candidate, text });
  return faults.filter(({ kind }) => remaining.some((fault) => fault.kind === kind));
}

/** A hinted number must stay in sight, or its unit would go unchecked. */
function isNumber(term: string, { text, quantities }: Reading): boolean {
  return quantities.some(({ start, end, form }) => form === 'words' && text.slice(start, end) === term);
}

function withNeutralWord(text: string, phrase: string): string {
  const start = fold(text).indexOf(fold(phrase));
  return start < 0 ? text : `${text.slice(0, start)}idea${text.slice(start + phrase.length)}`;
}
