import { ORNAMENT } from '../protect/masks';
import { anyOf, wordsOf } from '../words';
import { keep, passage, refine, type Piece } from './pieces';

const SUBORDINATOR = anyOf(
  'but because although while unless so_that pero porque aunque mientras así_que entonces',
);
const COORDINATOR = anyOf('and or then so y o ni luego');
const SUBJECT = anyOf("I I'm we you he she it they there do don't no yo me se le nos luego then");
const LINK = anyOf('that which who when where if with for que cuando donde si con para');

/** Gaps between clauses, the cleanest first. */
const CLAUSE_GAPS = [
  /[;:] | [-–—] |—/g,
  new RegExp(`,? (?=${SUBORDINATOR} )|, (?=${COORDINATOR} )| (?=${COORDINATOR} ${SUBJECT} )`, 'gi'),
  new RegExp(`,(?!\\d) ?| ?[${ORNAMENT}] ?`, 'g'),
];
/** Where to cut when there is no clause to cut at. A number stays with its unit for as long as it can. */
const LAST_RESORTS = [
  new RegExp(` (?=${COORDINATOR} )`, 'gi'),
  new RegExp(` (?=${LINK} )`, 'gi'),
  /(?<![\d$€£])\s/g,
  /\s|(?<!\d)[/.;:+&!?-]/g,
];
const MIN_CLAUSE_WORDS = 2;

/** Cuts a sentence that is too long for the model in two, at the best gap that is not near an end. */
export function halve(sentence: string): Piece[] {
  const margin = sentence.length / 6;
  const middle = Math.ceil(sentence.length / 2);
  return (
    cut(sentence, [...CLAUSE_GAPS, ...LAST_RESORTS], (side) => side.length > margin) ??
    [sentence.slice(0, middle), sentence.slice(middle)].flatMap(passage)
  );
}

/** Cuts a sentence at every gap between clauses. */
export function splitClauses(sentence: string): Piece[] {
  const halves = cut(sentence, CLAUSE_GAPS, (side) => wordsOf(side).length >= MIN_CLAUSE_WORDS);
  return halves ? refine(halves, splitClauses) : passage(sentence);
}

function cut(sentence: string, gaps: RegExp[], isEnough: (side: string) => boolean): Piece[] | undefined {
  const offCentre = ({ index }: RegExpExecArray): number => Math.abs(index - sentence.length / 2);
  for (const pattern of gaps) {
    const found = [...sentence.matchAll(pattern)];
    if (found.length === 0) continue;
    const { 0: gap, index } = found.reduce((best, other) =>
      offCentre(other) < offCentre(best) ? other : best,
    );
    const [left, right] = [sentence.slice(0, index), sentence.slice(index + gap.length)];
    if (isEnough(left) && isEnough(right)) return [...passage(left), ...keep(gap), ...passage(right)];
  }
  return undefined;
}
