import { type Language, otherLanguage, type SpanishRegion } from '@lorito/contract';
import type { TranslationDraft } from './history';
import { searchForm } from './search';
import type { Settings } from './settings';

export type Gender = Settings['speakerGender'];

/** Spanish may hold one word as `{masculine|feminine}`. `spain` is there where Spain says it otherwise. */
export interface Phrase {
  en: string;
  es: string;
  spain?: string;
}

const GENDERED_WORD = /\{(.+?)\|(.+?)\}/;

/** The word that depends on the speaker's gender, if there is one. */
export function genderForms(phrase: Phrase): Record<Gender, string> | null {
  const forms = GENDERED_WORD.exec(phrase.es);
  return forms && { masculine: forms[1], feminine: forms[2] };
}

/** The phrase as this speaker would say it, ready to show or to star. */
export function wordPhrase(
  phrase: Phrase,
  sourceLang: Language,
  gender: Gender,
  region: SpanishRegion,
): TranslationDraft {
  const spanish = (region === 'es-ES' && phrase.spain) || phrase.es;
  const texts = { en: phrase.en, es: spanish.replace(GENDERED_WORD, gender === 'masculine' ? '$1' : '$2') };
  const targetLang = otherLanguage(sourceLang);
  return {
    sourceLang,
    targetLang,
    sourceText: texts[sourceLang],
    targetText: texts[targetLang],
    warnings: [],
    sourceType: 'text',
  };
}

function wordsIn(text: string): string[] {
  return (
    searchForm(text)
      .replace(/['-]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Makes a search that finds the phrases in which each typed word starts a word, in any language and form. */
export function createPhraseSearch(phrases: Phrase[]): (search: string) => Phrase[] {
  let index: string[] | undefined;
  return (search) => {
    const lines = (index ??= phrases.map(
      (phrase) => ` ${wordsIn(Object.values(phrase).join(' ')).join(' ')}`,
    ));
    const sought = wordsIn(search);
    return phrases.filter((_, place) => sought.every((word) => lines[place].includes(` ${word}`)));
  };
}

/** Fills rows of `columns`. A phrase with two forms takes a row of its own, to have room for both. */
export function intoRows(phrases: Phrase[], columns: number): Phrase[][] {
  const rows: Phrase[][] = [];
  let filling: Phrase[] | undefined;
  for (const phrase of phrases) {
    if (genderForms(phrase)) rows.push([phrase]);
    else if (filling && filling.length < columns) filling.push(phrase);
    else rows.push((filling = [phrase]));
  }
  return rows;
}
