import { fold } from '@lorito/contract';
import { lacksOnlyAccents } from '../dictionary/spelling';

const APOSTROPHE = /['’‘´`]/;
const ALREADY_A_KEY = /^[a-z~]+(?: [a-z~]+)*$/;

/** What the ways of typing a phrase share: its words, without case, accents or apostrophes. */
export function keyOf(text: string): string {
  return ALREADY_A_KEY.test(text) ? text : withoutPunctuation(fold(text));
}

export function isInCapitals(text: string): boolean {
  return !/\p{Ll}/u.test(text) && /\p{Lu}/u.test(text);
}

/**
 * Whether text with a phrase's key is really that phrase. It may lose an accent or an apostrophe but
 * not gain one ("llamé" is not "llame"), and a phrase listed in capitals needs them ("AIDS", "aids").
 */
export function isSpellingOf(written: string, phrase: string): boolean {
  if (isInCapitals(phrase) && !isInCapitals(written)) return false;
  if (APOSTROPHE.test(written) && !APOSTROPHE.test(phrase)) return false;
  return lacksOnlyAccents(accentedWords(written), accentedWords(phrase));
}

/** The glossary lists "I'm" and "don't", and so finds "I am" and "do not" through them. */
export function contracted(english: string): string {
  return english
    .replace(/\b(I) am(?= )/gi, "$1'm")
    .replace(/\b(it|that|what|where|how|who|there) is(?= )/gi, "$1's")
    .replace(/\b(you|we) are(?= )/gi, "$1're")
    .replace(/\b(I|we) will(?= )/gi, "$1'll")
    .replace(/\b(do|does|did) not\b/gi, "$1n't")
    .replace(/\b(can) ?not\b/gi, "$1't");
}

function withoutPunctuation(text: string): string {
  return text.replace(/['’‘´`¿¡?!]/g, '').replace(/[\s,.-]+/g, ' ');
}

/** A grave accent is a slip for an acute, and "sólo" is the older spelling. */
function accentedWords(text: string): string {
  const acute = text.toLowerCase().normalize('NFD').replaceAll('\u0300', '\u0301').normalize();
  return withoutPunctuation(acute).replaceAll('sólo', 'solo');
}
