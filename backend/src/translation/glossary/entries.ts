import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Formality, Language, SpanishRegion } from '@lorito/contract';
import { keyOf } from './spelling';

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
}

const LINE = /^([^=<>]+) ([=<>]) ([^=<>]+)$/;
const SINGULAR_OR_PLURAL = /\{(?:([^|}]*)\|)?([^}]*)\}/g;
const USTED_OR_TU = /\[([^|\]]*)\|([^\]]*)\]/g;

/** Reads every topic file of a folder. The folder's README describes the format. */
export function readEntries(folder: string): Phrase[] {
  const topics = readdirSync(folder).filter((name) => name.endsWith('.txt'));
  return parseEntries(topics.map((name) => readFileSync(join(folder, name), 'utf8')).join('\n'));
}

/** Gives the phrases that the entries translate from. */
export function parseEntries(text: string): Phrase[] {
  const phrases: Phrase[] = [];
  for (const line of text.split(/\r?\n/)) {
    if (line === '' || line.startsWith('#')) continue;
    for (const entry of singularAndPlural(line)) phrases.push(...parseEntry(entry));
  }
  return phrases;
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

function parseEntry(line: string): Phrase[] {
  const parts = LINE.exec(line);
  if (!parts) throw new Error(`Not a glossary entry: ${line}`);
  const direction = parts[2];
  const spanish: Phrase[] = [];
  const english = parts[1].split('; ').map((marked) => parsePhrase(marked, 'en', spanish));
  for (const marked of parts[3].split('; ')) spanish.push(parsePhrase(marked, 'es', english));
  if (direction === '=') return english.concat(spanish);
  return direction === '>' ? english : spanish;
}

function parsePhrase(marked: string, language: Language, translations: Phrase[]): Phrase {
  const spain = marked[0] === '@';
  const alsoName = marked[Number(spain)] === '*';
  const hinted = alsoName || marked[Number(spain)] === '+';
  const pattern = marked.slice(Number(spain) + Number(hinted));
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
    spain,
    pattern: hinted ? patternKey : undefined,
    alsoName,
  };
}
