import type { Formality, Language, SpanishRegion } from '@lorito/contract';
import { contentLines, readTextFiles } from '../data-files';
import { keyOf } from './spelling';

export type MenuRole = 'food' | 'cooking';

/** One way to say an entry. Its two wordings differ only where Spanish addresses the reader. */
export interface Phrase extends Record<Formality, string> {
  language: Language;
  /** Of the formal wording. */
  key: string;
  /** The entry's other side. */
  translations: Phrase[];
  spain: boolean;
  /** The key to look for in a sentence, `~` marks included. Absent where a hint could misfire. */
  pattern: string | undefined;
  /** With a capital it may be a name, as "Ginger" is, and so gets no hint. */
  alsoName: boolean;
  role?: MenuRole;
}

const HEADINGS: Record<string, MenuRole | undefined> = {
  '[food]': 'food',
  '[cooking]': 'cooking',
  '[other]': undefined,
};
const LINE = /^([^=<>]+) ([=<>]) ([^=<>]+)$/;
const MARKED_PHRASE = /^(@?)([+*]?)(.*)$/;
const SINGULAR_OR_PLURAL = /\{(?:([^|}]*)\|)?([^}]*)\}/g;
const USTED_OR_TU = /\[([^|\]]*)\|([^\]]*)\]/g;

/** Reads every topic file of a folder. The folder's README describes the format. */
export function readEntries(folder: string): Phrase[] {
  return readTextFiles(folder).flatMap(parseEntries);
}

/** Gives the phrases that the entries translate from. */
export function parseEntries(text: string): Phrase[] {
  let role: MenuRole | undefined;
  return contentLines(text).flatMap((line) => {
    if (!Object.hasOwn(HEADINGS, line))
      return singularAndPlural(line).flatMap((entry) => parseEntry(entry, role));
    role = HEADINGS[line];
    return [];
  });
}

/** The first phrase that belongs to the region, or failing that the first of all. */
export function forRegion(phrases: Phrase[], region?: SpanishRegion): Phrase {
  return phrases.find(({ spain }) => spain === (region === 'es-ES')) ?? phrases[0];
}

export function inflects({ pattern }: Phrase): boolean {
  return pattern?.includes('~') ?? false;
}

function singularAndPlural(line: string): string[] {
  return line.includes('{') ? ['$1', '$2'].map((form) => line.replace(SINGULAR_OR_PLURAL, form)) : [line];
}

function parseEntry(line: string, role?: MenuRole): Phrase[] {
  const parts = LINE.exec(line);
  if (!parts) throw new Error(`Not a glossary entry: ${line}`);
  const [, englishSide, direction, spanishSide] = parts;
  // Each side's phrases point to the other's, so one list is filled after it is handed over.
  const spanish: Phrase[] = [];
  const english = englishSide.split('; ').map((marked) => parsePhrase(marked, 'en', spanish, role));
  for (const marked of spanishSide.split('; ')) spanish.push(parsePhrase(marked, 'es', english, role));
  if (direction === '=') return english.concat(spanish);
  return direction === '>' ? english : spanish;
}

function parsePhrase(marked: string, language: Language, translations: Phrase[], role?: MenuRole): Phrase {
  const [, regionMark, hintMark, pattern] = MARKED_PHRASE.exec(marked)!;
  const inflected = pattern.includes('~');
  const text = inflected ? pattern.replaceAll('~', '') : pattern;
  const addresses = text.includes('[');
  const formal = addresses ? text.replace(USTED_OR_TU, '$1') : text;
  const key = keyOf(formal);
  const patternKey = inflected ? keyOf(pattern) : key;
  return {
    formal,
    informal: addresses ? text.replace(USTED_OR_TU, '$2') : text,
    language,
    key,
    translations,
    spain: regionMark === '@',
    pattern: hintMark ? patternKey : undefined,
    alsoName: hintMark === '*',
    role,
  };
}
