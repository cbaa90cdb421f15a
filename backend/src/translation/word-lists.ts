import { readFileSync } from 'node:fs';
import { fold, type Language } from '@lorito/contract';
import { backendPath } from '../paths';
import { contentLines } from './data-files';

function readLines(name: string): string[] {
  return contentLines(readFileSync(backendPath('data', 'words', `${name}.txt`), 'utf8'));
}

/** Each word as it is properly written, under its folded form. */
function readWords(name: string): Map<string, string> {
  const words = readLines(name).flatMap((line) => line.split(' '));
  return new Map(words.map((word) => [fold(word), word]));
}

function readSpellings(name: string): [string, string][] {
  return readLines(name).flatMap((line) => {
    const [typed, meant] = line.split(' = ');
    return typed.split(', ').map((spelling): [string, string] => [spelling, meant]);
  });
}

type ByLanguage = Record<Language, Map<string, string>>;

export const COMMON_WORDS: ByLanguage = { en: readWords('common-en'), es: readWords('common-es') };
export const PROPER_WORDS: ByLanguage = { en: readWords('proper-en'), es: readWords('proper-es') };
export const SPELLINGS: ByLanguage = {
  en: new Map(readSpellings('spellings-en')),
  es: new Map([...readWords('accents-es'), ...readSpellings('spellings-es')]),
};
export const WORDS_OF_EITHER = readWords('either');
export const GIVEN_NAMES = readWords('given-names');
export const WORD_NAMES = readWords('word-names');
export const ACRONYMS = readWords('acronyms');
export const ENGLISH_COMMANDS = readWords('commands-en');
