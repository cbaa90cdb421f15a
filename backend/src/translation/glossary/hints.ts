import { otherLanguage, type Language, type SpanishRegion } from '@lorito/contract';
import { forRegion, type Entry, type Phrase } from './entries';
import { formsOf } from './forms';
import { isSpellingOf, keyOf } from './spelling';

export interface HintOptions {
  source: Language;
  region?: SpanishRegion;
}

export interface Hint {
  term: string;
  meaning: string;
}

interface Term {
  pattern: string;
  keys: string[];
  /** The place in `keys` of the word that the term is filed under. */
  anchor: number;
  spain: boolean;
  alsoName: boolean;
  translations: Phrase[];
}

interface Word {
  key: string;
  start: number;
  end: number;
}

interface Match extends Pick<Term, 'spain' | 'translations'> {
  start: number;
  end: number;
}

export type HintIndex = Record<Language, Map<string, Term[]>>;

/** As many as the model is trained to take. */
const MAX_HINTS = 3;
const WORD = /[\p{L}\p{M}\p{N}]+(?:['’][\p{L}\p{M}]+)*/gu;
/** A term's words are parted by spaces and hyphens alone, so that none straddles two clauses. */
const UNBROKEN = /^[\p{L}\p{M}\p{N}\s'’-]+$/u;
/** The model would copy these into the sentence. */
const STAND_IN = /\b(someone|one's|oneself)\b/;
const EXPLANATION = / \(.*\)$/;

export function indexHints(entries: Entry[]): HintIndex {
  const index: HintIndex = { en: new Map(), es: new Map() };
  for (const entry of entries) {
    for (const source of entry.sources) {
      const translations = entry[otherLanguage(source)];
      for (const { pattern, spain, alsoName } of entry[source]) {
        if (pattern === undefined) continue;
        const keys = keyOf(pattern).split(' ');
        const anchor = anchorOf(keys);
        const term = { pattern, keys, anchor, spain, alsoName, translations };
        for (const form of inflectionsOf(keys[anchor], source) ?? [keys[anchor]]) {
          index[source].set(form, (index[source].get(form) ?? []).concat(term));
        }
      }
    }
  }
  return index;
}

export function findHints(index: HintIndex, sentence: string, { source, region }: HintOptions): Hint[] {
  let matches = findMatches(index, sentence, source).sort((a, b) => b.end - b.start - (a.end - a.start));
  const hints: Hint[] = [];
  while (matches.length > 0 && hints.length < MAX_HINTS) {
    const { start, end } = matches[0];
    const senses = matches.filter((match) => match.start === start && match.end === end);
    const term = sentence.slice(start, end);
    if (!hints.some((hint) => hint.term === term)) {
      hints.push({ term, meaning: meaningOf(forRegion(senses, region), region) });
    }
    matches = matches.filter((match) => match.end <= start || match.start >= end);
  }
  return hints;
}

/** The longest word that does not inflect is likely the rarest, and so brings up the fewest terms. */
function anchorOf(keys: string[]): number {
  const weights = keys.map((key) => (key.endsWith('~') ? 0 : key.length));
  return weights.indexOf(Math.max(...weights));
}

function findMatches(index: HintIndex, sentence: string, source: Language): Match[] {
  const words = wordsOf(sentence);
  const matches: Match[] = [];
  words.forEach(({ key }, place) => {
    for (const term of index[source].get(key) ?? []) {
      const first = place - term.anchor;
      const last = first + term.keys.length - 1;
      if (first < 0 || last >= words.length) continue;
      if (!term.keys.every((wanted, offset) => fitsWord(words[first + offset].key, wanted, source))) continue;
      const { start } = words[first];
      const { end } = words[last];
      if (isWrittenAs(sentence.slice(start, end), term)) {
        matches.push({ start, end, spain: term.spain, translations: term.translations });
      }
    }
  });
  return matches;
}

function inflectionsOf(wanted: string, language: Language): Set<string> | undefined {
  return wanted.endsWith('~') ? formsOf(wanted.slice(0, -1), language) : undefined;
}

function fitsWord(key: string, wanted: string, language: Language): boolean {
  return inflectionsOf(wanted, language)?.has(key) ?? key === wanted;
}

function wordsOf(sentence: string): Word[] {
  return Array.from(sentence.matchAll(WORD), ({ 0: word, index: start }) => ({
    key: keyOf(word),
    start,
    end: start + word.length,
  }));
}

function isWrittenAs(written: string, { pattern, alsoName }: Term): boolean {
  if (alsoName && written !== written.toLowerCase()) return false;
  return UNBROKEN.test(written) && (pattern.includes('~') || isSpellingOf(written, pattern));
}

function meaningOf({ translations }: Match, region?: SpanishRegion): string {
  const plain = translations.filter(({ formal }) => !STAND_IN.test(formal));
  return forRegion(plain.length > 0 ? plain : translations, region).formal.replace(EXPLANATION, '');
}
