import { fold, type Language } from '@lorito/contract';
import { openQuestion } from '../clean/questions';
import { GIVEN_NAMES, PROPER_WORDS } from '../word-lists';
import {
  capitalise,
  startsLower,
  startsUpper,
  trailing,
  uncapitalise,
  withoutTrailing,
  wordsOf,
} from '../words';

const END_MARK = /[.,;:!?]/;
const ENDS_IN_ABBREVIATION = /\b(?:[ap]\. ?m|etc|UU|U\.S|Uds?|Jr|Inc)$/;
const ENDS_IN_QUOTE = /["')»]$/;
/** Fewer words than this, with no capital and no full stop, are a term and not a spoken sentence. */
const MIN_SENTENCE_WORDS = 3;

/** Starts and ends a translation as its source does. Unpunctuated speech keeps the punctuation that the model gave it. */
export function matchSentenceEnds(source: string, translation: string, target: Language): string {
  const [ours, theirs] = [trailing(source, END_MARK), trailing(translation, END_MARK)];
  const asks = theirs === '?' && (ours === '.' || (ours === '' && source.includes(' ')));
  const spoken =
    ours === '' && /[.!]/.test(theirs) && startsLower(source) && wordsOf(source).length >= MIN_SENTENCE_WORDS;
  return asks || spoken
    ? pairMarks(capitalise(translation), target)
    : matchClauseEnds(source, translation, target);
}

/** The same for part of a sentence, which the model is apt to write as a whole one. */
export function matchClauseEnds(source: string, translation: string, target: Language): string {
  // A quotation that began in an earlier sentence already has its opening mark.
  const unopened = /^[^"]+[,.!?]"[^"]*$/.test(source) ? translation.replace(/^"(?=.*")/, '') : translation;
  return pairMarks(matchStart(source, matchEnding(source, unopened), target), target);
}

function matchEnding(source: string, translation: string): string {
  const [ours, theirs] = [trailing(source, END_MARK), trailing(translation, END_MARK)];
  // The languages put a full stop on different sides of a closing quotation mark.
  if ([source, translation].some((text) => ENDS_IN_QUOTE.test(text) && END_MARK.test(text.at(-2) ?? '')))
    return translation;
  const words = withoutTrailing(translation, END_MARK);
  const ownStop = theirs.startsWith('.') && !ours.startsWith('.') && ENDS_IN_ABBREVIATION.test(words);
  return words + (ownStop ? '.' : '') + ours.replace(/^\.(?=[^.])/, '');
}

function matchStart(source: string, translation: string, target: Language): string {
  if (startsUpper(source)) return capitalise(translation);
  const [first = '', second = ''] = wordsOf(translation);
  const keepsCapital =
    PROPER_WORDS[target].has(fold(first)) ||
    GIVEN_NAMES.has(fold(first)) ||
    startsUpper(first.slice(1)) ||
    (startsUpper(second) && !PROPER_WORDS[target].has(fold(second)) && !source.includes(second));
  return startsLower(source) && !keepsCapital ? uncapitalise(translation) : translation;
}

/** Spanish opens each question and exclamation that it closes, and no others. English opens none. */
function pairMarks(text: string, language: Language): string {
  const paired = text.replace(/[¿¡]/g, (mark) =>
    language === 'es' && text.includes(mark === '¿' ? '?' : '!') ? mark : '',
  );
  if (language === 'en') return paired;
  return paired.endsWith('!') && !/[¡?]/.test(paired) ? `¡${paired}` : openQuestion(paired);
}
