import { partOfSpeechSchema, type Language, type PartOfSpeech, type WordRegion } from '@lorito/contract';
import { contentLines } from '../data-files';

import { feminineOf } from './spanish/nouns';
import type { InBothLanguages, Meaning, Notes, Word } from './types';

const GENDERS: Record<string, Pick<Word, 'gender' | 'article'>> = {
  m: { gender: 'masculine', article: 'el' },
  'm+f': { gender: 'masculine', article: 'el' },
  f: { gender: 'feminine', article: 'la' },
  'f/el': { gender: 'feminine', article: 'el' },
  mf: { gender: 'either', article: 'el/la' },
  mpl: { gender: 'masculine', article: 'los' },
  fpl: { gender: 'feminine', article: 'las' },
};

const REGIONS: Record<string, WordRegion> = {
  es: 'spain',
  la: 'latinAmerica',
  mx: 'mexico',
  cam: 'centralAmerica',
  car: 'caribbean',
  co: 'colombia',
  ve: 'venezuela',
  pe: 'peru',
  cl: 'chile',
  ar: 'argentina',
  us: 'us',
  uk: 'uk',
};

const LINE = /^([^|]+) \| ([^|]+) \| (.+)$/;
const WORD = /^(.+?)(?::(\d))?(?: (m|f|f\/el|mf|m\+f|mpl|fpl))?(?: @(.+))?$/;

function parseWord(written: string): Word[] {
  const [, text, rank, genderMark, regionCodes] = WORD.exec(written)!;
  const gender = GENDERS[genderMark];
  const word: Word = {
    text,
    rank: Number(rank ?? 1),
    gender: gender?.gender,
    article: gender?.article,
    regions: regionCodes?.split(' @').map((code) => REGIONS[code]),
  };
  if (genderMark !== 'm+f') return [word];
  const feminine = feminineOf(word.text);
  return [
    { ...word, otherGender: feminine },
    { ...word, ...GENDERS.f, text: feminine, otherGender: word.text },
  ];
}

function parseWords(field: string): Word[] {
  return field.includes(',') ? field.split(', ').flatMap(parseWord) : parseWord(field);
}

function parsePair(field: string, separator: string): InBothLanguages {
  const [en, es] = field.split(separator);
  return { en, es };
}

export function parseNotes(notes: string): Notes {
  const fields = notes.split(' | ');
  const hasLabel = fields[0].includes(' / ');
  return {
    label: hasLabel ? parsePair(fields[0].replace(/^!/, ''), ' / ') : undefined,
    labelWarns: notes.startsWith('!'),
    examples: fields.slice(hasLabel ? 1 : 0).map((example) => parsePair(example, ' = ')),
  };
}

function parseMeaning(line: string, partOfSpeech: PartOfSpeech | undefined): Meaning {
  const fields = LINE.exec(line);
  if (!partOfSpeech || !fields) throw new Error(`Malformed dictionary line: ${line}`);
  const [, english, spanish, notes] = fields;
  return { partOfSpeech, words: { en: parseWords(english), es: parseWords(spanish) }, notes };
}

/** Reads a file of `words/`. The README beside the data gives the format. */
export function parseMeanings(file: string): Meaning[] {
  const meanings: Meaning[] = [];
  let partOfSpeech: PartOfSpeech | undefined;
  for (const line of contentLines(file)) {
    if (line.startsWith('[')) partOfSpeech = partOfSpeechSchema.parse(line.slice(1, -1));
    else meanings.push(parseMeaning(line, partOfSpeech));
  }
  return meanings;
}

/** The note for each false friend of one language, by headword. */
export function parseFalseFriends(file: string, language: Language): Map<string, InBothLanguages> {
  return new Map(
    contentLines(file).map((line) => {
      const [english, spanish, en, es] = line.split(' | ');
      return [language === 'en' ? english : spanish, { en, es }];
    }),
  );
}
