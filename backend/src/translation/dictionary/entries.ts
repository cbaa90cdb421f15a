import { otherLanguage, type DictionaryEntry, type Language, type WordSense } from '@lorito/contract';

import { exampleWith } from './examples';
import { parseNotes } from './parse';
import type { InBothLanguages, Use } from './types';

function sensesOf({ word, meaning }: Use, language: Language, labelled: boolean): WordSense[] {
  const { label, labelWarns, examples: unshown } = parseNotes(meaning.notes);
  return meaning.words[otherLanguage(language)].map((translation) => {
    const words = language === 'en' ? { en: word, es: translation } : { en: translation, es: word };
    const fitted = unshown.map((example) => exampleWith(example, words, meaning));
    const shown = fitted.findIndex(Boolean);
    if (shown >= 0) unshown.splice(shown, 1);
    return {
      translation: translation.text,
      gender: translation.gender,
      article: translation.article,
      label: labelled || labelWarns ? label : undefined,
      // Whichever way one translates, what matters most is where the Spanish word has this meaning.
      regions: words.es.regions ?? translation.regions,
      example: fitted[shown],
    };
  });
}

/** Groups one headword's uses, which come commonest first, into an entry for each part of speech. */
export function entriesOf(uses: Use[], language: Language, falseFriend?: InBothLanguages): DictionaryEntry[] {
  const partsOfSpeech = new Set(uses.map(({ meaning }) => meaning.partOfSpeech));
  return [...partsOfSpeech].flatMap((partOfSpeech) => {
    const alike = uses.filter(({ meaning }) => meaning.partOfSpeech === partOfSpeech);
    // "la papa" and "el papa" are two entries, as are "turkey" and "Turkey".
    const heading = ({ word }: Use) => `${word.article} ${word.text}`;
    return [...new Set(alike.map(heading))].map((each) => {
      const group = alike.filter((use) => heading(use) === each);
      const { text, gender, article } = group[0].word;
      return {
        headword: text,
        partOfSpeech,
        gender,
        article,
        senses: group.flatMap((use) => sensesOf(use, language, alike.length > 1)),
        falseFriend: group[0] === uses[0] ? falseFriend : undefined,
      };
    });
  });
}
