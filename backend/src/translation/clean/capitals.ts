import { fold, type Language } from '@lorito/contract';
import { isUnitSymbol } from '../numbers/units';
import { isCode } from '../protect/codes';
import { followsIntroduction } from '../protect/names';
import { ACRONYMS, COMMON_WORDS, GIVEN_NAMES, PROPER_WORDS, SPELLINGS, WORD_NAMES } from '../word-lists';
import { anyOf, capitalise, LETTER, textBefore, wordSet, wordsOf } from '../words';

const TOKEN = new RegExp(`[${LETTER}\\d]+(?:'[${LETTER}]+)?`, 'g');
const ONE_LETTER_WORDS: Record<Language, string> = { en: 'A', es: 'AYOEU' };
const TITLES = wordSet('MR MRS DR SR ST');
/** Everyday words that are something else when they alone are in capitals. */
const ALSO_ACRONYMS = wordSet('US WHO IT AM LA UN OR ICE');
const LONGEST_ACRONYM = 5;
/** In characters: enough to hold the word on either side. */
const NEIGHBOUR_REACH = 20;
const LETTERED = new RegExp(
  `\\b${anyOf(`vitaminas? vitamins? hepatitis type tipo plan letter letra gate puerta terminal zone zona row fila
    group grupo size talla rayos? line linea option opcion section seccion class clase building edificio`)} $`,
);

/** Unit symbols do not count either way: "TOME 5 mg" is in capitals, and "5 L" is not. */
export function isShouted(sentence: string): boolean {
  const words = wordsOf(sentence).filter((word) => word.length > 1 && !isUnitSymbol(word));
  return words.every(isUpper) && words.some((word) => !ACRONYMS.has(fold(word)));
}

/** Whether a letter at this place is a label, as in "vitamin A" and "rayos x". */
export function labelsSomething(sentence: string, start: number): boolean {
  return LETTERED.test(fold(textBefore(sentence, start, 12)));
}

/** Gives a sentence the capitals of ordinary prose. Acronyms and codes keep theirs. */
export function normaliseCapitals(sentence: string, language: Language): string {
  const shouted = isShouted(sentence);
  const text = sentence.replace(TOKEN, (word, start: number) => {
    const lower = word.toLowerCase();
    if (word !== lower) {
      const loud = shouted || isStressed(word, language) || hasLoudNeighbour(sentence, start, word, language);
      if (!isUpper(word) || !loud || needsCapitals(word, sentence, start, language)) return word;
    }
    return properForm(lower, sentence, start, language);
  });
  return /^[¿¡"(]*\p{Lu}/u.test(sentence) ? capitalise(text) : text;
}

function isUpper(word: string): boolean {
  return word === word.toUpperCase();
}

/** Whether a word's capitals are for emphasis, and not those of an acronym. */
function isStressed(word: string, language: Language): boolean {
  if (word.length > LONGEST_ACRONYM) return true;
  return word.length > 1 && COMMON_WORDS[language].has(fold(word)) && !ALSO_ACRONYMS.has(word);
}

function hasLoudNeighbour(sentence: string, start: number, word: string, language: Language): boolean {
  const end = start + word.length;
  const neighbours = [
    wordsOf(textBefore(sentence, start, NEIGHBOUR_REACH)).at(-1),
    wordsOf(sentence.slice(end, end + NEIGHBOUR_REACH))[0],
  ];
  return neighbours.some((other) => other !== undefined && isUpper(other) && isStressed(other, language));
}

function needsCapitals(word: string, sentence: string, start: number, language: Language): boolean {
  if (/\d/.test(word)) return isCode(word) || /^\d+[A-Z]$/.test(word);
  if (word.length === 1) {
    const joinsWords = sentence[start + 1] === ' ' && !labelsSomething(sentence, start);
    return !(joinsWords && ONE_LETTER_WORDS[language].includes(word));
  }
  if (ACRONYMS.has(word.toLowerCase())) return true;
  const isWord =
    isUnitSymbol(word) ||
    TITLES.has(word) ||
    (word.length > 2 && SPELLINGS[language].has(word.toLowerCase()));
  return !isWord && !/[aeiouy]/.test(fold(word));
}

function properForm(word: string, sentence: string, start: number, language: Language): string {
  const folded = fold(word);
  const proper = PROPER_WORDS[language].get(folded);
  if (proper) return proper;
  const isName =
    GIVEN_NAMES.has(folded) ||
    TITLES.has(word.toUpperCase()) ||
    (WORD_NAMES.has(folded) && word !== 'will' && word !== 'may' && followsIntroduction(sentence, start));
  return isName ? capitalise(word) : word;
}
