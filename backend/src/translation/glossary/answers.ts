import { otherLanguage, type Formality, type Language, type SpanishRegion } from '@lorito/contract';
import { forRegion, type Entry, type Phrase } from './entries';
import { punctuate, splitEnds } from './punctuation';
import { contracted, isInCapitals, isSpellingOf, keyOf } from './spelling';

export interface AnswerOptions {
  source: Language;
  formality?: Formality;
  region?: SpanishRegion;
}

export interface Answer {
  translation: string;
  formalityMatters: boolean;
}

interface Reading {
  text: string;
  spain: boolean;
  /** A verb as a dictionary cites it. With end punctuation the same words are a command: "Pay attention!" */
  infinitive: boolean;
  translations: Phrase[];
}

export type AnswerIndex = Record<Language, Map<string, Reading[]>>;

/** No entry is near this long, so longer text is not worth folding. */
const MAX_LENGTH = 160;
const ACRONYM = /^[A-Z&]{2,4}$/;

const QUESTION_WORDING: Record<Language, RegExp> = {
  en: /^(wh(at|ere|en|o|y|ich)|how|is|are|do|does|did|can|could|may|have|would|will)\b.* /,
  es: /(qué|cómo|dónde|cuándo|cuánt|cuál|quién).* /,
};

export function indexAnswers(entries: Entry[]): AnswerIndex {
  const index: AnswerIndex = { en: new Map(), es: new Map() };
  for (const entry of entries) {
    for (const source of entry.sources) {
      const translations = entry[otherLanguage(source)];
      for (const { formal, informal, spain, pattern } of entry[source]) {
        const infinitive = pattern?.includes('~') ?? false;
        for (const text of formal === informal ? [formal] : [formal, informal]) {
          const key = keyOf(text);
          const reading = { text, spain, infinitive, translations };
          index[source].set(key, (index[source].get(key) ?? []).concat(reading));
        }
      }
    }
  }
  return index;
}

export function findAnswer(index: AnswerIndex, text: string, options: AnswerOptions): Answer | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  const { source, formality = 'formal', region } = options;
  const { opening, words, ending, closing } = splitEnds(text);
  const spelt = (source === 'en' ? [words, contracted(words)] : [words]).flatMap((wording) =>
    (index[source].get(keyOf(wording)) ?? []).filter((reading) => isWordingOf(wording, reading)),
  );
  const readings = inSameMood(spelt, ending, source);
  if (readings.length === 0) return undefined;

  const reading = forRegion(readings, region);
  const phrase = forRegion(reading.translations, region);
  const cased = withCaseOf(words, splitEnds(phrase[formality]).words, reading);
  const marks = asks(reading) && !ending.includes('?') ? '?' : ending;
  return {
    translation: opening + punctuate(cased, marks, otherLanguage(source)) + closing,
    formalityMatters: phrase.formal !== phrase.informal,
  };
}

/** Text may leave out a phrase's comma, but one more can reverse it: "No, pase" is not "No pase". */
function isWordingOf(words: string, { text }: Reading): boolean {
  const pauses = (phrase: string): number => phrase.split(/[,.!?]+|\s-|-\s/).length;
  const listed = splitEnds(text).words;
  return pauses(words) <= pauses(listed) && isSpellingOf(words, listed);
}

/** Speech comes unpunctuated, so text with no "?" may still be a question if its wording shows it. */
function inSameMood(readings: Reading[], ending: string, source: Language): Reading[] {
  if (ending.includes('?')) return readings.filter(asks);
  const statements = readings.filter((reading) => !asks(reading) && !(reading.infinitive && ending));
  return statements.length > 0
    ? statements
    : readings.filter(({ text }) => QUESTION_WORDING[source].test(text));
}

function asks({ text }: Reading): boolean {
  return text.endsWith('?');
}

function withCaseOf(words: string, translation: string, reading: Reading): string {
  if (isInCapitals(words) && !ACRONYM.test(reading.text)) return translation.toUpperCase();
  return /^\p{Lu}/u.test(words) ? translation[0].toUpperCase() + translation.slice(1) : translation;
}
