import type { Language } from '@lorito/contract';

const POSSESSIVES = ['my', 'your', 'his', 'her', 'its', 'our', 'their'];

/** The words that an idiom's pronoun stands for, as keys. */
const PRONOUNS: Record<Language, Map<string, string[]>> = {
  en: new Map([
    ['ones', POSSESSIVES],
    ['someones', POSSESSIVES],
    ['someone', ['me', 'you', 'him', 'her', 'us', 'them']],
    ['oneself', ['myself', 'yourself', 'himself', 'herself', 'ourselves', 'yourselves', 'themselves']],
  ]),
  es: new Map([
    ['su', ['mi', 'tu', 'nuestro', 'nuestra', 'vuestro', 'vuestra']],
    ['sus', ['mis', 'tus', 'nuestros', 'nuestras', 'vuestros', 'vuestras']],
    ['suya', ['mia', 'tuya', 'nuestra', 'vuestra']],
  ]),
};

/** Whether a sentence's word fits a term's word, which takes any form if it ends in "~". Both are keys. */
export function fitsWord(word: string, wanted: string, language: Language): boolean {
  if (!wanted.endsWith('~')) return word === wanted;
  const lemma = wanted.slice(0, -1);
  return word === lemma || (PRONOUNS[language].get(lemma) ?? []).includes(word);
}
