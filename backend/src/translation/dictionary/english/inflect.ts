import type { PartOfSpeech } from '@lorito/contract';

import {
  AUXILIARIES,
  COMPARATIVES,
  COMPARED_ADVERBS,
  NOT_COMPARED,
  PAST_FORMS,
  PLURALS,
  STRESSED_ON_LAST,
  UNCOUNTED,
} from './irregulars';

const ENDS_IN_CONSONANT_Y = /[^aeiou]y$/;
const ONE_CLOSED_SYLLABLE = /^(?:s?qu|[^aeiou])*[aeiou][^aeiouwxy]$/;
const SHORT_ADJECTIVE = /^[^aeiou]*[aeiouy]+[^aeiou -]*(?:e|y|ow)?$/;

function withS(word: string): string {
  if (ENDS_IN_CONSONANT_Y.test(word)) return `${word.slice(0, -1)}ies`;
  return /(?:[sxz]|[cs]h|^(?:un|under)?[dg]o)$/.test(word) ? `${word}es` : `${word}s`;
}

/** Gives two spellings where Britain doubles an l that America does not. */
function withEnding(word: string, ending: 'ed' | 'ing' | 'er' | 'est'): string[] {
  if (ONE_CLOSED_SYLLABLE.test(word) || STRESSED_ON_LAST.has(word)) return [word + word.at(-1) + ending];
  if (/(?:[^aeiou]e|[in]a)l$/.test(word)) return [word + ending, `${word}l${ending}`];
  if (ending === 'ing') return [`${word.replace(/ie$/, 'y').replace(/(?<![eoy])e$/, '')}ing`];
  return [(ENDS_IN_CONSONANT_Y.test(word) ? `${word.slice(0, -1)}i` : word.replace(/e$/, '')) + ending];
}

function conjugate(verb: string): string[] {
  return (
    AUXILIARIES.get(verb) ?? [
      withS(verb),
      ...withEnding(verb, 'ing'),
      ...(PAST_FORMS.get(verb) ?? withEnding(verb, 'ed')),
    ]
  );
}

function pluralsOf(noun: string): string[] {
  const isPluralAlready = /[^aiosun]s$/.test(noun);
  if (isPluralAlready) return [];
  return PLURALS.get(noun) ?? [noun.endsWith('man') ? noun.replace(/man$/, 'men') : withS(noun)];
}

function compare(word: string): string[] {
  const isRegular = SHORT_ADJECTIVE.test(word) && !NOT_COMPARED.has(word);
  return COMPARATIVES.get(word) ?? (isRegular ? [...withEnding(word, 'er'), ...withEnding(word, 'est')] : []);
}

export function fixedEnglishLetters(word: string): number {
  if (/^(?:be|go|eat|good|bad|well)$/.test(word)) return 0;
  const isIrregular =
    AUXILIARIES.has(word) || PAST_FORMS.has(word) || PLURALS.has(word) || COMPARATIVES.has(word);
  return isIrregular ? 1 : Math.max(1, word.length - 2);
}

export function englishPlural(noun: string): string {
  return UNCOUNTED.has(noun) ? noun : (inflectEnglish(noun, 'noun')[0] ?? noun);
}

export function inflectEnglish(headword: string, partOfSpeech: PartOfSpeech): string[] {
  switch (partOfSpeech) {
    case 'verb': {
      const [verb] = headword.split(' ');
      return conjugate(verb).map((form) => form + headword.slice(verb.length));
    }
    case 'noun': {
      const [, before, noun, after] = /^(.*?)([^ -]+)((?: of .+|-in-law)?)$/.exec(headword)!;
      return pluralsOf(noun).map((plural) => before + plural + after);
    }
    case 'adjective':
      return compare(headword);
    case 'adverb':
      return COMPARED_ADVERBS.has(headword) ? compare(headword) : [];
    default:
      return [];
  }
}
