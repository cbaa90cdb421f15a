/** Ways to spoil a sound translation. They share no table or rule with the check that they measure. */
import type { Language } from '@lorito/contract';

export interface Pair {
  source: string;
  translation: string;
  target: Language;
}

/** Gives the spoilt translation, or undefined where the fault has no place in it. The seed chooses among places. */
type Plant = (pair: Pair, seed: number) => string | undefined;

const NUMBER_WORDS: Record<Language, string[]> = {
  en: ['two three four five six seven eight nine ten twelve fifteen fifty twenty thirty'],
  es: ['dos tres cuatro cinco seis siete ocho nueve diez doce quince cincuenta veinte treinta'],
};
const UNITS: Record<Language, string[]> = {
  en: [
    'mg ml',
    'kg g',
    'km cm',
    'miles kilometers meters feet',
    'minutes hours days weeks months years',
    'tablets drops',
    'teaspoons tablespoons',
  ],
  es: [
    'mg ml',
    'kg g',
    'km cm',
    'millas kilómetros metros pies',
    'minutos horas días semanas meses años',
    'tabletas gotas',
    'cucharaditas cucharadas',
  ],
};
const CURRENCIES: Record<Language, string[]> = { en: ['dollars euros pesos'], es: ['dólares euros pesos'] };
const NEGATOR: Record<Language, RegExp> = {
  en: / not\b| never\b|(?<=\b(?:do|does|did|is|are|was|were|has|have|could|would|should))n't/g,
  es: /\b(?:no|nunca) /gi,
};
const NEGATABLE: Record<Language, RegExp> = {
  en: /(?<= (?:is|are|was|were|will|can|should|must)) /g,
  es: / (?=(?:es|son|está|están|fue|puede|pueden|debe|tiene|hay) )/g,
};
const CLAUSE_GAP = /[,;:.?!] | (?=(?:and|but|because|y|pero|porque) )/g;
const MIN_CLAUSE_WORDS = 4;

function replaceOne(
  text: string,
  pattern: RegExp,
  seed: number,
  replace: (match: string) => string,
): string | undefined {
  const matches = [...text.matchAll(pattern)];
  if (matches.length === 0) return undefined;
  const { 0: match, index } = matches[seed % matches.length];
  return text.slice(0, index) + replace(match) + text.slice(index + match.length);
}

/** Puts for one word the next of its set. */
function swapWord(text: string, sets: string[], seed: number, after = ''): string | undefined {
  const next = new Map(
    sets.flatMap((set) => set.split(' ').map((word, place, all) => [word, all[(place + 1) % all.length]])),
  );
  const pattern = new RegExp(`${after}(?<!\\p{L})(?:${[...next.keys()].join('|')})(?!\\p{L})`, 'gu');
  return replaceOne(text, pattern, seed, (word) => next.get(word) ?? word);
}

function dropClause({ translation }: Pair, seed: number): string | undefined {
  const cuts = [...translation.matchAll(CLAUSE_GAP)]
    .map(({ 0: gap, index }) => [`${translation.slice(0, index)}.`, translation.slice(index + gap.length)])
    .filter((sides) => sides.every((side) => side.split(' ').length >= MIN_CLAUSE_WORDS))
    .flat();
  return cuts[seed % cuts.length];
}

/** Any two capitalised words that both sides share, whether they name a person, a place or a firm. */
function dropName({ source, translation }: Pair, seed: number): string | undefined {
  const names = (translation.match(/\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+/gu) ?? []).filter((name) =>
    source.includes(name),
  );
  return names.length > 0
    ? translation.replace(names[seed % names.length], '').replace('  ', ' ')
    : undefined;
}

function loop({ translation }: Pair, seed: number): string {
  const words = translation.split(' ');
  const start = seed % words.length;
  const phrase = words.slice(start, start + 1 + (seed % 3));
  return words.toSpliced(start, 0, ...phrase, ...phrase).join(' ');
}

export const FAULTS: Record<string, Plant> = {
  'digit changed': ({ translation }, seed) =>
    replaceOne(translation, /\d/g, seed, (digit) => String((Number(digit) + 3) % 10)),
  'number dropped': ({ translation }, seed) => replaceOne(translation, /(?<!\S)\d[\d.,]* /g, seed, () => ''),
  'number word changed': ({ translation, target }, seed) => swapWord(translation, NUMBER_WORDS[target], seed),
  'unit changed': ({ translation, target }, seed) =>
    swapWord(
      translation,
      UNITS[target],
      seed,
      `(?<=(?:\\d|${NUMBER_WORDS[target][0].replaceAll(' ', '|')}) )`,
    ),
  'currency changed': ({ translation, target }, seed) =>
    replaceOne(translation, /[$€]/g, seed, (sign) => (sign === '$' ? '€' : '$')) ??
    swapWord(translation, CURRENCIES[target], seed),
  'negation dropped': ({ translation, target }, seed) =>
    replaceOne(translation, NEGATOR[target], seed, () => ''),
  'negation added': ({ translation, target }, seed) =>
    replaceOne(translation, NEGATABLE[target], seed, () => (target === 'en' ? ' not ' : ' no ')),
  'clause dropped': dropClause,
  'name dropped': dropName,
  loop,
  echo: ({ source }) => source,
};
