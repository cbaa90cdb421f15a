import type { Formality, Language, SpanishRegion } from '@lorito/contract';
import { capitaliseLike } from '../words';
import { forRegion, inflects, type Phrase } from './entries';
import type { PhraseIndex } from './phrase-index';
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

/** No entry is near this long, so longer text is not worth folding. */
export const MAX_LENGTH = 160;
const ACRONYM = /^[A-Z&]{2,4}$/;

const QUESTION_WORDING: Record<Language, RegExp> = {
  en: /\b(wh(at|ere|en|o|y|ich)|how)\b.* |^(is|are|do|does|did|can|could|may|have|has|would|will) /,
  es: /(qué|cómo|dónde|cuándo|cuánt|cuál|quién).* /,
};

export function answerKeys({ formal, informal, key }: Phrase): string[] {
  return formal === informal ? [key] : [key, keyOf(informal)];
}

export function findAnswer(index: PhraseIndex, text: string, options: AnswerOptions): Answer | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  const { source, formality = 'formal', region } = options;
  const { opening, words, ending, closing } = splitEnds(text);
  const spelt = (source === 'en' ? [words, contracted(words)] : [words]).flatMap((wording) =>
    (index[source].get(keyOf(wording)) ?? []).filter(
      ({ formal, informal }) => isWordingOf(wording, formal) || isWordingOf(wording, informal),
    ),
  );
  const phrases = inSameMood(spelt, ending);
  if (phrases.length === 0) return undefined;

  const phrase = forRegion(phrases, region);
  const reply = forRegion(phrase.translations, region);
  const cased = withCaseOf(words, splitEnds(reply[formality]).words, phrase);
  const marks = asks(phrase) && !ending.includes('?') ? '?' : ending;
  return {
    translation: opening + punctuate(cased, marks, reply.language) + closing,
    formalityMatters: reply.formal !== reply.informal,
  };
}

/** Text may leave out a phrase's comma, but one more can reverse it: "No, pase" is not "No pase". */
function isWordingOf(words: string, phrase: string): boolean {
  const pauses = (text: string): number => text.split(/[,.!?]+|\s-|-\s/).length;
  const listed = splitEnds(phrase).words;
  return pauses(words) <= pauses(listed) && isSpellingOf(words, listed);
}

/**
 * Speech comes unpunctuated, so text with no "?" may still be a question if its wording shows it.
 * A verb with end punctuation is a command, not the infinitive that is listed: "Pay attention!"
 */
function inSameMood(phrases: Phrase[], ending: string): Phrase[] {
  if (ending.includes('?')) return phrases.filter(asks);
  const statements = phrases.filter((phrase) => !asks(phrase) && !(ending && inflects(phrase)));
  if (statements.length > 0) return statements;
  return phrases.filter((phrase) => asks(phrase) && QUESTION_WORDING[phrase.language].test(phrase.formal));
}

function asks({ formal }: Phrase): boolean {
  return formal.endsWith('?');
}

function withCaseOf(words: string, translation: string, phrase: Phrase): string {
  if (isInCapitals(words) && !ACRONYM.test(phrase.formal)) return translation.toUpperCase();
  return capitaliseLike(words, translation);
}
