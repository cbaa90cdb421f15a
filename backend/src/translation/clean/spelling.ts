import { fold, type Language } from '@lorito/contract';
import { COMMON_WORDS, SPELLINGS } from '../word-lists';
import { capitalise, capitaliseLike, LETTER, LOWER, textBefore } from '../words';
import { labelsSomething } from './capitals';

/** A listed phrase or any one word, but no part of "u-turn", "km/h" or "p.d.". */
function patternFor(language: Language): RegExp {
  const phrases = [...SPELLINGS[language].keys()].filter((typed) => /[ /]/.test(typed));
  const longestFirst = phrases.sort((a, b) => b.length - a.length).join('|');
  const part = `[${LETTER}\\d]`;
  return new RegExp(`(?<!${part}[-'./&]?)(?:${longestFirst}|${part}+)(?![-'./&]?${part})`, 'gi');
}

const TYPED: Record<Language, RegExp> = { en: patternFor('en'), es: patternFor('es') };
/** A prescription's "c/8 h". On a receipt, "c/10" is "with 10". */
const EVERY = /\bc\/ ?(?=\d\d? ?(?:h|hs|hrs?|horas)\b)/gi;
const DRAWN_OUT = new RegExp(`([${LOWER}])\\1{2,}`, 'g');

/** Writes out shorthand, and puts back accents and apostrophes where only one word can be meant. */
export function respell(written: string, language: Language): string {
  const sentence = written.replace(EVERY, 'cada ');
  return sentence.replace(TYPED[language], (typed, start: number) => {
    const lower = typed.toLowerCase();
    const meant = meaningOf(lower, language);
    // An abbreviation with its own full stop, such as "appt.", is one that the model knows.
    if (meant === lower || sentence.startsWith('. ', start + typed.length)) return typed;
    // Any other capital marks a name, an acronym or a code: "Nina", "TB", "B4".
    const opensSentence = start <= 1 && typed === capitalise(lower) && !/\d/.test(typed);
    if (typed !== lower && !opensSentence) return typed;
    if (typed.length === 1 && isMeantAsLetter(sentence, start, language)) return typed;
    return capitaliseLike(typed, meant);
  });
}

function meaningOf(typed: string, language: Language): string {
  const word = shortened(typed, language);
  const listed = SPELLINGS[language].get(word);
  return listed ?? (language === 'es' ? word.replace(/(?<=..[csx])ion$/, 'ión') : word);
}

/** "holaaaa" is "hola", and "goooood" is "good". */
function shortened(word: string, language: Language): string {
  if (word.search(DRAWN_OUT) < 0) return word;
  const forms = ['$1$1', '$1'].map((letters) => word.replace(DRAWN_OUT, letters));
  const isWord = (form: string): boolean =>
    COMMON_WORDS[language].has(fold(form)) || SPELLINGS[language].has(form);
  return forms.find((form) => form.length > 1 && isWord(form)) ?? word;
}

/** As in "vitamina d", "2 x 3", "5 k", "se escribe con k" and a word that is being spelt out. */
function isMeantAsLetter(sentence: string, start: number, language: Language): boolean {
  const before = textBefore(sentence, start, 8);
  const after = sentence.slice(start + 1, start + 5);
  const neighbours = [/(?:^| )([a-z]),? $/i.exec(before)?.[1], /^,? ([a-z])(?:$|[ ,.])/i.exec(after)?.[1]];
  const isWord = (letter: string): boolean =>
    SPELLINGS[language].has(letter) || COMMON_WORDS[language].has(letter);
  return (
    sentence.length <= 2 ||
    labelsSomething(sentence, start) ||
    /(?:\d|\b(?:an?|the|la|una|con)) $/.test(before) ||
    (/x/i.test(sentence[start]) && /^ \d/.test(after)) ||
    neighbours.some((letter) => letter !== undefined && !isWord(letter.toLowerCase()))
  );
}
