import { fold, languageSchema, otherLanguage, type Language } from '@lorito/contract';
import { cleanCharacters } from './clean/characters';
import { protect } from './protect/literals';
import { COMMON_WORDS, GIVEN_NAMES, WORD_NAMES, WORDS_OF_EITHER } from './word-lists';
import { anyOf, startsUpper, whole, wordsOf } from './words';

/** Whether a larger word list than our own has a word. */
export type Knows = (word: string, language: Language) => boolean;

const LANGUAGES = languageSchema.options;

const TYPICAL_SPELLING: Record<Language, RegExp> = {
  en: /th|sh|ck|gh|ph|w|oo|ou|ss|tt|ff|pp|mm|'[st]$|^s[ptclmn]|(?:ing|tion|ture|[^aeiou]y|[tkgpf])s?$|[^st]ed$/,
  es: /[ñáéíóú]|^ll|(?:cion|dad|mente|iento|[ai]d[oa]|ando|iendo|ill[oa]|it[oa]|er[oa]|[ai]r?i[oa]|os[oa]|ndo|z[oa]|j[oa]|rse)s?$|ciones$/,
};

/** A word list lacks rarer words, and many of this shape are both English and a form of a Spanish word: "probe", "lunar". */
const COULD_BE_EITHER = /^.{1,3}$|^[a-jl-vxz]*(?:[^aeio]e|al|id)$/i;

/** Places that both languages call by these names. */
const PLACE = new RegExp(
  whole(
    anyOf('Los_[AÁ]ngeles Las_Vegas El_Paso El_Salvador La_Paz Buenos_Aires Costa_Rica Puerto_Rico New_York'),
  ),
  'gi',
);

/** How many times the other language's evidence the winner needs. */
const MARGIN = 2;
/** What a word counts for when a capital in mid-sentence suggests a name. */
const NAME_WEIGHT = 0.25;
/** A shorter word's spelling tells nothing. */
const MIN_TYPICAL_LETTERS = 4;
/** Enough to be sure, however long the text. */
const MAX_WORDS = 300;

/** The language of a text, or undefined where it is mixed or its words could belong to either. */
export function guessLanguage(text: string, knows?: Knows): Language | undefined {
  return guessMaskedLanguage(protect(cleanCharacters(text)).masked, knows);
}

/** The same for text that is already cleaned and protected. */
export function guessMaskedLanguage(masked: string, knows?: Knows): Language | undefined {
  const evidence = { en: 0, es: /[¿¡]/.test(masked) ? 1 : 0 };
  const words = wordsOf(masked.replace(PLACE, '')).slice(0, MAX_WORDS);
  const capitalsMarkNames = !words.every(startsUpper);
  words.forEach((word, index) => {
    const folded = fold(word);
    if (WORDS_OF_EITHER.has(folded) || GIVEN_NAMES.has(folded)) return;
    if (word.length === 1 && words.length === 1) return;
    const mayBeName = startsUpper(word) && word !== word.toUpperCase();
    if (mayBeName && WORD_NAMES.has(folded)) return;
    const weight = mayBeName && capitalsMarkNames && index > 0 ? NAME_WEIGHT : 1;
    const listed = languageByLists(word, knows);
    const spelt = listed ? undefined : languageBySpelling(word);
    if (listed) evidence[listed] += weight;
    if (spelt) evidence[spelt] += mayBeName ? weight / 2 : weight;
  });
  return LANGUAGES.find(
    (language) => evidence[language] >= Math.max(1, MARGIN * evidence[otherLanguage(language)]),
  );
}

/** The same, but the larger word list is asked only when our own leaves it open. */
export function guessQuickly(masked: string, knows?: Knows): Language | undefined {
  return guessMaskedLanguage(masked) ?? guessMaskedLanguage(masked, knows);
}

/** Stricter than a guess: most of the words are everyday words of this language, and none is of the other's alone. */
export function isSurelyIn(language: Language, sentence: string): boolean {
  const words = wordsOf(fold(sentence.replace(PLACE, ''))).filter((word) => !WORDS_OF_EITHER.has(word));
  const owners = words.map((word) => onlyLanguage((owner) => COMMON_WORDS[owner].has(word)));
  const own = owners.filter((owner) => owner === language).length;
  return own >= 2 && own > words.length / 2 && !owners.includes(otherLanguage(language));
}

function languageByLists(word: string, knows?: Knows): Language | undefined {
  const folded = fold(word);
  const everyday = onlyLanguage((language) => COMMON_WORDS[language].has(folded));
  if (everyday || !knows || COULD_BE_EITHER.test(word)) return everyday;
  return onlyLanguage((language) => knows(word.toLowerCase(), language));
}

function languageBySpelling(word: string): Language | undefined {
  if (word.length < MIN_TYPICAL_LETTERS) return undefined;
  return onlyLanguage((language) => TYPICAL_SPELLING[language].test(word.toLowerCase()));
}

function onlyLanguage(holds: (language: Language) => boolean): Language | undefined {
  const found = LANGUAGES.filter(holds);
  return found.length === 1 ? found[0] : undefined;
}
