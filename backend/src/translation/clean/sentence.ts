import type { Language } from '@lorito/contract';
import { LETTER } from '../words';
import { normaliseCapitals } from './capitals';
import { spellDates } from './dates';
import { markQuestion } from './questions';
import { respell } from './spelling';

const CRAMPED_PAUSE = new RegExp(`(?<=[${LETTER}][,;])(?=[${LETTER}¿¡])`, 'g');
const BACKTICK_APOSTROPHE = new RegExp(`(?<=[${LETTER}])\`(?=[${LETTER}])`, 'g');
/** The model has seen few single quotes, and takes them for apostrophes. */
const SINGLE_QUOTED = /(?<=^|[ (])'([^' ][^']{0,60})(?<! )'(?=$|[ .,;:!?)])/g;

/** A sentence as a careful writer would have typed it, which is what the model translates best. */
export function cleanSentence(sentence: string, language: Language): string {
  const spelt = respell(normaliseCapitals(tidyPunctuation(sentence), language), language);
  return spellDates(markQuestion(spelt, language), language, language);
}

export function tidyPunctuation(sentence: string): string {
  return sentence
    .replace(/(?<=\S)–(?=\S)|(?<=\d)—(?=\d)/g, '-')
    .replace(/[–—]/g, ' - ')
    .replace(/\s+/g, ' ')
    .replace(/([!?¡¿,])\1+/g, '$1')
    .replace(/ (?=[,;!?]|\.$)|(?<=[¿¡]) /g, '')
    .replace(CRAMPED_PAUSE, ' ')
    .replace(SINGLE_QUOTED, '"$1"')
    .replace(BACKTICK_APOSTROPHE, "'")
    .trim();
}
