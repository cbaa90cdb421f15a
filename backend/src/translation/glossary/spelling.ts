import { fold } from '@lorito/contract';

/** What the ways of typing a phrase share: its words, without case, accents or apostrophes. */
export function keyOf(text: string): string {
  return fold(text)
    .replace(/['’‘´`¿¡?!]/g, '')
    .replace(/[\s,.-]+/g, ' ');
}

export function isInCapitals(text: string): boolean {
  return !/\p{Ll}/u.test(text) && /\p{Lu}/u.test(text);
}

/**
 * Whether text with a phrase's key is really that phrase. A phrase listed in capitals needs them
 * ("AIDS", "aids"), and a lone word may lose its marks but not gain one ("papa", "papá").
 */
export function isSpellingOf(written: string, phrase: string): boolean {
  if (isInCapitals(phrase) && !isInCapitals(written)) return false;
  const key = keyOf(phrase);
  return key.includes(' ') || [key, phrase.toLowerCase()].includes(tidy(written));
}

function tidy(word: string): string {
  return word.toLowerCase().normalize().replaceAll('’', "'");
}
