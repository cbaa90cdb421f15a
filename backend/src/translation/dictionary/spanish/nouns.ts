import { wordSet } from '../../words';
import { formTable } from '../form-table';
import { keepStress, withoutStressMark } from './stress';

const PLURALS = formTable(`
  dios dioses, carácter caracteres, régimen regímenes, club clubes clubs, sándwich sándwiches, álbum álbumes,
  jersey jerséis, gay gais gays, whisky whiskies, fan fans, pin pins, menú menús, champú champús`);

/** Adjectives whose ending suggests a feminine that they do not have. */
const ONE_GENDER = wordSet(`
  mejor peor mayor menor superior inferior anterior posterior interior exterior marrón cortés descortés`);

export function pluralsOf(word: string): string[] {
  const irregular = PLURALS.get(word);
  if (irregular) return irregular;
  if (/[íú]$/.test(word)) return [`${word}es`, `${word}s`];
  if (/[sx]$/.test(word)) {
    const isStressedOnLast = /[áéíóú]s$|^[^aeiouáéíóú]*[aeiou][sx]$/.test(word);
    return [isStressedOnLast ? keepStress(word, `${word}es`) : word];
  }
  if (/[aeiouáéíóú][dljnryz]$/.test(word)) return [keepStress(word, `${word.replace(/z$/, 'c')}es`)];
  return [`${word}s`];
}

export function feminineOf(word: string): string {
  if (/[oe]$/.test(word)) return `${word.slice(0, -1)}a`;
  return `${withoutStressMark(word)}a`;
}

/** An adjective in both genders and numbers. */
export function agreeingForms(word: string): string[] {
  const hasFeminine = /(?:o|or|ón|án|ín|és|ñol|luz)$/.test(word) && !ONE_GENDER.has(word);
  return (hasFeminine ? [word, feminineOf(word)] : [word]).flatMap((form) => [form, ...pluralsOf(form)]);
}

export function superlativeOf(adjective: string): string {
  const stem = withoutStressMark(adjective)
    .replace(/ble$/, 'bil')
    .replace(/co$/, 'qu')
    .replace(/go$/, 'gu')
    .replace(/z$/, 'c')
    .replace(/i?[aeo]$/, '');
  return `${stem}ísimo`;
}
