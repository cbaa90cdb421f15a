import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Formality, Language, SpanishRegion } from '@lorito/contract';

/** One way to say an entry. Its two wordings differ only where Spanish addresses the reader. */
export interface Phrase extends Record<Formality, string> {
  spain: boolean;
  /** The words to look for in a sentence, `~` marks included. Absent where a hint could misfire. */
  pattern: string | undefined;
  /** With a capital it may be a name, as "Ginger" is, and so gets no hint. */
  alsoName: boolean;
}

export interface Entry extends Record<Language, Phrase[]> {
  /** The languages that the entry translates from. */
  sources: Language[];
}

const SOURCES: Record<string, Language[]> = { '=': ['en', 'es'], '>': ['en'], '<': ['es'] };
const LINE = /^([^=<>]+) ([=<>]) ([^=<>]+)$/;
const SINGULAR_OR_PLURAL = /\{(?:([^|}]*)\|)?([^}]*)\}/g;
const USTED_OR_TU = /\[([^|\]]*)\|([^\]]*)\]/g;

/** Reads every topic file of a folder. The folder's README describes the format. */
export function readEntries(folder: string): Entry[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith('.txt'))
    .flatMap((name) => parseEntries(readFileSync(join(folder, name), 'utf8')));
}

export function parseEntries(text: string): Entry[] {
  return text
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'))
    .flatMap(singularAndPlural)
    .map(parseEntry);
}

/** The first choice that belongs to the region, or failing that the first of all. */
export function forRegion<T extends { spain: boolean }>(choices: T[], region?: SpanishRegion): T {
  return choices.find(({ spain }) => spain === (region === 'es-ES')) ?? choices[0];
}

function singularAndPlural(line: string): string | string[] {
  return line.includes('{') ? ['$1', '$2'].map((form) => line.replace(SINGULAR_OR_PLURAL, form)) : line;
}

function parseEntry(line: string): Entry {
  const parts = LINE.exec(line);
  if (!parts) throw new Error(`Not a glossary entry: ${line}`);
  return {
    en: parts[1].split('; ').map(parsePhrase),
    es: parts[3].split('; ').map(parsePhrase),
    sources: SOURCES[parts[2]],
  };
}

function parsePhrase(marked: string): Phrase {
  const spain = marked.startsWith('@');
  const alsoName = marked.startsWith('*', Number(spain));
  const hinted = alsoName || marked.startsWith('+', Number(spain));
  const pattern = marked.slice(Number(spain) + Number(hinted));
  const text = pattern.replaceAll('~', '');
  const addresses = text.includes('[');
  return {
    formal: addresses ? text.replace(USTED_OR_TU, '$1') : text,
    informal: addresses ? text.replace(USTED_OR_TU, '$2') : text,
    spain,
    pattern: hinted ? pattern : undefined,
    alsoName,
  };
}
