import { fold } from '@lorito/contract';

/** Bodies of character classes. Latin-1 is enough, since every other letter is masked before words are read. */
export const UPPER = 'A-ZÀ-ÖØ-Þ';
export const LOWER = 'a-zß-öø-ÿ';
export const LETTER = UPPER + LOWER;

export const WORD = new RegExp(`[${LETTER}]+(?:'[${LETTER}]+)?`, 'g');

const STARTS_UPPER = new RegExp(`^[¿¡"'(]{0,3}[${UPPER}]`);
const STARTS_LOWER = new RegExp(`^[¿¡"'(]{0,3}[${LOWER}]`);

export function wordsOf(text: string): string[] {
  return text.match(WORD) ?? [];
}

export function foldedWordsOf(text: string): string[] {
  return wordsOf(fold(text));
}

export const STEM_LETTERS = 4;

/** Enough of a folded word to know its other forms by, and its likeness in the other language. */
export function stemOf(word: string): string {
  return word.slice(0, STEM_LETTERS);
}

export function wordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** A pattern for any one of some words or patterns, in which "_" stands for a space. */
export function anyOf(words: string): string {
  return `(?:${[...wordSet(words)].join('|').replaceAll('_', ' ')})`;
}

/** `\b` takes an accented letter for the edge of a word. */
export function whole(pattern: string): string {
  return `(?<![${LETTER}\\d])(?:${pattern})(?![${LETTER}\\d])`;
}

export function startsUpper(text: string): boolean {
  return STARTS_UPPER.test(text);
}

export function startsLower(text: string): boolean {
  return STARTS_LOWER.test(text);
}

export function capitalise(text: string): string {
  return text.replace(STARTS_LOWER, (start) => start.toUpperCase());
}

export function uncapitalise(text: string): string {
  return text.replace(STARTS_UPPER, (start) => start.toLowerCase());
}

/** Starts a replacement with a capital if what it replaces has one. */
export function capitaliseLike(original: string, replacement: string): string {
  return startsUpper(original) ? capitalise(replacement) : replacement;
}

/** Up to `length` characters that end at a place, so that a pattern need not search the whole text. */
export function textBefore(text: string, place: number, length: number): string {
  return text.slice(Math.max(0, place - length), place);
}

/** The run of such characters that ends a text. A pattern that ends in `+$` would take quadratic time. */
export function trailing(text: string, character: RegExp): string {
  let start = text.length;
  while (start > 0 && character.test(text[start - 1])) start--;
  return text.slice(start);
}

export function withoutTrailing(text: string, character: RegExp): string {
  return text.slice(0, text.length - trailing(text, character).length);
}

export interface Span {
  start: number;
  end: number;
}

/** The spans must not overlap. */
export function replaceSpans(text: string, edits: (Span & { text: string })[]): string {
  return edits
    .toSorted((a, b) => b.start - a.start)
    .reduce((edited, edit) => edited.slice(0, edit.start) + edit.text + edited.slice(edit.end), text);
}
