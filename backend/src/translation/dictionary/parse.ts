import { partOfSpeechSchema } from '@lorito/contract';
import type { Language, PartOfSpeech, WordRegion } from '@lorito/contract';

import { feminineOf } from './spanish/nouns';
import type { InBothLanguages, Meaning, Word } from './types';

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

const WORD = /^(.+?)(?::(\d))?(?: (m|f|f\/el|mf|m\+f|mpl|fpl))?(?: @(.+))?$/;

function contentLines(file: string): string[] {
  return file.split(/\r?\n/).filter((line) => line !== '' && !line.startsWith('#'));
}

function parseWord(written: string): Word[] {
  const parts = WORD.exec(written)!;
  const gender = GENDERS[parts[3]];
  const word: Word = {
    text: parts[1],
    rank: Number(parts[2] ?? 1),
    gender: gender?.gender,
    article: gender?.article,
    regions: parts[4]?.split(' @').map((code) => REGIONS[code]),
  };
  if (parts[3] !== 'm+f') return [word];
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
  const at = field.indexOf(separator);
  return { en: field.slice(0, at), es: field.slice(at + separator.length) };
}

function parseMeaning(line: string, partOfSpeech: PartOfSpeech | undefined): Meaning {
  const fields = line.split(' | ');
  const hasLabel = fields[2]?.includes(' / ');
  const examples = fields.slice(hasLabel ? 3 : 2);
  if (!partOfSpeech || examples.length === 0 || !examples.every((example) => example.includes(' = '))) {
    throw new Error(`Malformed dictionary line: ${line}`);
  }
  return {
    partOfSpeech,
    words: { en: parseWords(fields[0]), es: parseWords(fields[1]) },
    label: hasLabel ? parsePair(fields[2].replace(/^!/, ''), ' / ') : undefined,
    labelWarns: fields[2].startsWith('!'),
    examples: examples.map((example) => parsePair(example, ' = ')),
  };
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
