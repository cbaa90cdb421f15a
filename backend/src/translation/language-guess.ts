import { fold, type Language } from '@lorito/contract';

const COMMON: Record<Language, Set<string>> = {
  en: new Set('the and of to is are you for with it this that not please in on at your do'.split(' ')),
  es: new Set('el la los las de del y en es que por para con un una su se al favor esta'.split(' ')),
};

/** The language of a text, or undefined where its words could belong to either. */
export function guessLanguage(text: string): Language | undefined {
  const words = fold(text).match(/[a-z]+/g) ?? [];
  const count = (language: Language): number => words.filter((word) => COMMON[language].has(word)).length;
  const lead = count('es') - count('en');
  if (lead === 0) return undefined;
  return lead > 0 ? 'es' : 'en';
}
