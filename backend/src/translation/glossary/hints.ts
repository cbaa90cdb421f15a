import { otherLanguage, type Language, type SpanishRegion } from '@lorito/contract';
import type { Hint } from '../../engines/translation/engine';
import type { Span } from '../words';
import { forRegion, inflects, type Phrase } from './entries';
import { formsOf } from './forms';
import type { PhraseIndex } from './phrase-index';
import { isSpellingOf, keyOf } from './spelling';
import { wordingsOf } from './wordings';

export interface HintOptions {
  source: Language;
  region?: SpanishRegion;
}

interface Word extends Span {
  key: string;
}

interface Match extends Span {
  phrase: Phrase;
}

const MAX_HINTS = 3;
const WORD = /[\p{L}\p{M}\p{N}]+(?:['’][\p{L}\p{M}]+)*/gu;
/** A term's words are parted by spaces and hyphens alone, so that none straddles two clauses. */
const UNBROKEN = /^[\p{L}\p{M}\p{N}\s'’-]+$/u;
/** The model would copy these into the sentence. */
const STAND_IN = /\b(someone|one's|oneself)\b/;
const EXPLANATION = / \(.*\)$/;

/** A term is filed under its anchor, in every form that the anchor may take. */
export function hintKeys({ pattern, language }: Phrase): Iterable<string> {
  if (pattern === undefined) return [];
  const anchor = anchorOf(pattern.split(' '));
  return inflectionsOf(anchor, language) ?? [anchor];
}

export function findHints(index: PhraseIndex, sentence: string, { source, region }: HintOptions): Hint[] {
  const lengthOf = ({ start, end }: Span): number => end - start;
  let matches = findMatches(index, sentence, source).sort((a, b) => lengthOf(b) - lengthOf(a));
  const hints: Hint[] = [];
  while (matches.length > 0 && hints.length < MAX_HINTS) {
    const { start, end } = matches[0];
    const senses = matches
      .filter((match) => match.start === start && match.end === end)
      .map(({ phrase }) => phrase);
    const term = sentence.slice(start, end);
    if (!hints.some((hint) => hint.term === term)) {
      const phrase = forRegion(senses, region);
      const meaning = meaningOf(phrase, region);
      hints.push({
        term,
        meaning,
        ...(inflects(phrase) && { wordings: wordingsOf(meaning, otherLanguage(source)) }),
      });
    }
    matches = matches.filter((match) => match.end <= start || match.start >= end);
  }
  return hints;
}

/** The longest word that does not inflect is likely the rarest, and so brings up the fewest terms. */
function anchorOf(keys: string[]): string {
  return keys.reduce((best, key) => (rarity(key) > rarity(best) ? key : best));
}

function rarity(key: string): number {
  return key.endsWith('~') ? 0 : key.length;
}

function findMatches(index: PhraseIndex, sentence: string, source: Language): Match[] {
  const words = keyedWordsOf(sentence);
  const matches: Match[] = [];
  words.forEach(({ key }, place) => {
    for (const phrase of index[source].get(key) ?? []) {
      const span = spanAnchoredAt(place, words, phrase);
      if (span && isWrittenAs(sentence.slice(span.start, span.end), phrase))
        matches.push({ ...span, phrase });
    }
  });
  return matches;
}

function spanAnchoredAt(place: number, words: Word[], { pattern = '', language }: Phrase): Span | undefined {
  const keys = pattern.split(' ');
  const first = place - keys.indexOf(anchorOf(keys));
  const last = first + keys.length - 1;
  if (first < 0 || last >= words.length) return undefined;
  const fits = keys.every((wanted, offset) => fitsWord(words[first + offset].key, wanted, language));
  return fits ? { start: words[first].start, end: words[last].end } : undefined;
}

function inflectionsOf(wanted: string, language: Language): Set<string> | undefined {
  return wanted.endsWith('~') ? formsOf(wanted.slice(0, -1), language) : undefined;
}

function fitsWord(key: string, wanted: string, language: Language): boolean {
  return inflectionsOf(wanted, language)?.has(key) ?? key === wanted;
}

function keyedWordsOf(sentence: string): Word[] {
  return Array.from(sentence.matchAll(WORD), ({ 0: word, index: start }) => ({
    key: keyOf(word),
    start,
    end: start + word.length,
  }));
}

function isWrittenAs(written: string, phrase: Phrase): boolean {
  if (phrase.alsoName && written !== written.toLowerCase()) return false;
  return UNBROKEN.test(written) && (inflects(phrase) || isSpellingOf(written, phrase.formal));
}

function meaningOf({ translations }: Phrase, region?: SpanishRegion): string {
  const plain = translations.filter(({ formal }) => !STAND_IN.test(formal));
  return forRegion(plain.length > 0 ? plain : translations, region).formal.replace(EXPLANATION, '');
}
