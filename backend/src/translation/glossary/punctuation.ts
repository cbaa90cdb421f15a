import type { Language } from '@lorito/contract';

interface Ends {
  /** An opening quotation mark, if any. */
  opening: string;
  words: string;
  ending: string;
  closing: string;
}

const ENDS = /^(["“«]?)([¿¡\s]*)(.*?)([\s.,:!?…]*)(["”»]?)$/s;

/** Parts a phrase from its outer punctuation. A "¿" or "¡" that was never closed counts as closed. */
export function splitEnds(text: string): Ends {
  const [, opening, inverted, words, marks, closing] = ENDS.exec(text.trim())!;
  let ending = marks.replace(/\s/g, '');
  if (text.includes('¿') && !ending.includes('?')) ending = '?';
  if (inverted.includes('¡') && ending === '') ending = '!';
  return { opening, words, ending, closing };
}

/** Ends a phrase with the given marks, and opens it with the ones that Spanish needs to match. */
export function punctuate(words: string, ending: string, language: Language): string {
  if (language === 'en') return words + ending;
  const question = ending.includes('?') && !words.includes('¿') ? '¿' : '';
  const exclamation = ending.includes('!') ? '¡' : '';
  return (ending.endsWith('!') ? exclamation + question : question + exclamation) + words + ending;
}
