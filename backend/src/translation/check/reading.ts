import type { Language } from '@lorito/contract';
import { readQuantities, type Quantity } from './quantities';
import { tokenise, type Token } from './tokens';

/** A sentence, read once for all the checks. */
export interface Reading {
  text: string;
  language: Language;
  tokens: Token[];
  quantities: Quantity[];
}

const EXCERPT_WORDS = 5;

export function read(text: string, language: Language): Reading {
  const tokens = tokenise(text, language);
  return { text, language, tokens, quantities: readQuantities(text, tokens, language) };
}

/** A few words from a place in a sentence, up to the end of their clause. */
export function excerptFrom({ text }: Reading, start: number): string {
  const words = text.slice(start).split(' ', EXCERPT_WORDS).join(' ');
  return words.replace(/^[¿¡]|(?<= \S+)[,;:] .*|[.,;:!?]$/g, '');
}
