import { fold, type Language, type Warning } from '@lorito/contract';
import { widestGap } from './gaps';
import {
  AGREEING,
  ANSWER_NO,
  BEFORE_VERB,
  IDLE,
  IMPLIED,
  NEGATES_NO_VERB,
  NEGATOR,
  SAID_NEGATIVELY,
} from './negation-words';
import { excerptFrom, type Reading } from './reading';

/** What follows a phrase with "sin" and a comma is outside it. */
const CLAUSE_BREAK = /[;:.!?]|^sin [^,]+,(?! ni )|\b(?:and|but|because|y|pero|porque|asi que|cuando)\b/;

/** "Worse, not better": moved to the verb, such a "not" says the opposite. */
const CLOSING_CONTRAST =
  /(?<!\b(?:do|does|did|is|are|am|was|were|will|would|can|could|should|must|may|might|has|have|had|rather|or|why|if|and|but|to|still|i|you|he|she|it|we|they)|'[a-z]{1,2}) not (?!to )[a-z]+(?: [a-z]+)?[.!]?$/;
const CLOSING_NEGATOR = /\b(?:no|ni|sin|vez de|lugar de)(?: \S+){1,4}$/;

interface Negations {
  language: Language;
  /** Where each negation starts. */
  places: number[];
  /** Negators that may or may not be matched by one: those that agree with another, and idle ones. */
  optional: number;
  answersNo: boolean;
  /** True of "coma nada", which lacks its "no". */
  stranded: boolean;
  count(words: Record<Language, RegExp>): number;
}

/** Finds a "not" that was lost or added. */
export function checkNegation(source: Reading, translation: Reading): Warning[] {
  const [ours, theirs] = [negationsIn(source), negationsIn(translation)];
  const losesItsNo = theirs.stranded && !NEGATES_NO_VERB.test(fold(source.text));
  if (covers(ours, theirs) && covers(theirs, ours) && !losesItsNo && !losesContrast(source, translation))
    return [];
  return [{ kind: 'negation', excerpt: excerptFrom(source, ours.places.at(-1) ?? 0) }];
}

function losesContrast(source: Reading, translation: Reading): boolean {
  const start = CLOSING_CONTRAST.exec(fold(source.text))?.index;
  if (!start) return false;
  const tokens = source.tokens.filter((token) => token.start > start + ' not'.length);
  return (
    !CLOSING_NEGATOR.test(fold(translation.text)) ||
    widestGap({ ...source, tokens }, translation).surprise > 0
  );
}

/** Whether one sentence has something to show for each negation of the other. */
function covers(one: Negations, other: Negations): boolean {
  if (other.answersNo && !one.answersNo && one.places.length + one.optional === 0) return false;
  const lacking = other.places.length - one.places.length;
  if (lacking <= 0) return true;
  const implied = IMPLIED.map((words) => Math.max(0, one.count(words) - other.count(words)));
  const idioms = SAID_NEGATIVELY[one.language].map((words) => Math.min(one.count(words), other.count(words)));
  const spare = Math.max(0, one.optional - other.count(IDLE)) + Number(one.answersNo && !other.answersNo);
  return [...implied, ...idioms].reduce((sum, each) => sum + each, spare) >= lacking;
}

function negationsIn({ text, language }: Reading): Negations {
  const blank = (phrase: string): string => ' '.repeat(phrase.length);
  const folded = fold(text).replace(/sin embargo|no obstante|nonetheless|nevertheless/g, blank);
  const count: Negations['count'] = (words) => folded.match(words[language])?.length ?? 0;
  const meant = folded.replace(IDLE[language], blank);
  const negating = meant.replace(ANSWER_NO[language], blank);
  const negators = [...negating.matchAll(NEGATOR[language])];
  const leading = negators.filter(
    ({ 0: word, index }, at) =>
      at === 0 || !AGREEING.test(word) || CLAUSE_BREAK.test(negating.slice(negators[at - 1].index, index)),
  );
  const joining = negators.filter((negator) => /^(?:ni|nor)$/.test(negator[0]) && !leading.includes(negator));
  return {
    language,
    places: leading.map(({ index }) => index),
    optional: count(IDLE) + joining.length,
    answersNo: negating !== meant,
    stranded: leading.some(({ index }) => isStranded(folded.slice(0, index), folded.slice(index))),
    count,
  };
}

/** After their verb, "nada", "ni" and "ningún" need a "no" or a "sin" before it. */
function isStranded(before: string, rest: string): boolean {
  return /^n(?:ada|i)(?! siquiera)/.test(rest) && !BEFORE_VERB.test(before) && !/\b(?:no|sin) /.test(before);
}
