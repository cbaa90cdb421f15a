import { otherLanguage, type Language } from '@lorito/contract';
import { phrasesInto } from '../../engines/translation/offers/phrase-table';
import type { Dictionary } from '../dictionary';
import { LETTER, LOWER } from '../words';

/** A name has a capital, and a short word is too near too many others. */
const CHECKED_WORD = new RegExp(`(?<![${LETTER}\\d'-])[${LOWER}]{4,20}(?![${LETTER}\\d'-])`, 'g');
/** A correction needs this many votes in the phrase table for each that the typed word has, and for one more. */
const ODDS = 40;
const KNOWN_VOTES = 9;

const pairs = (list: string): string[][] =>
  list.split(' ').flatMap((pair) => [pair.split('/'), pair.split('/').reverse()]);

/** Letters that sound alike or not at all. A changed Spanish vowel makes another word far too often to be listed. */
const CONFUSED: Record<Language, string[][]> = {
  en: pairs('a/e e/i a/i a/o e/o i/y c/s f/ph a/ e/ i/ o/ u/ h/ ld/d'),
  es: pairs('b/v s/c s/z c/z ll/y g/j i/y h/ qu/k c/k'),
};

/** Mends a word that is in neither the corpus nor the dictionary, where one slip parts it from a common one. */
export function mendTypos(sentence: string, language: Language, dictionary: Dictionary): string {
  const votesOf = (word: string, into = otherLanguage(language)): number =>
    phrasesInto(into).findWord(word).votes;
  return sentence.replace(CHECKED_WORD, (typed) => {
    const own = votesOf(typed);
    if (own >= KNOWN_VOTES || votesOf(typed, language) >= KNOWN_VOTES || dictionary.knows(typed, language))
      return typed;
    const [best, next] = [...slipsOf(typed, language)]
      .map((word) => ({ word, votes: votesOf(word) }))
      .sort((a, b) => b.votes - a.votes);
    const isSure = best.votes >= ODDS * (own + 1) && best.votes >= 5 * next.votes;
    return isSure && dictionary.knows(best.word, language) ? best.word : typed;
  });
}

/** Two letters swapped, one doubled or not, or one taken for its like. */
function slipsOf(typed: string, language: Language): Set<string> {
  const slips = new Set<string>();
  for (let place = 0; place < typed.length; place++) {
    const [before, rest] = [typed.slice(0, place), typed.slice(place)];
    if (rest.length > 1 && place > 0) slips.add(before + rest[1] + rest[0] + rest.slice(2));
    slips.add(before + (rest[0] === rest[1] ? rest.slice(1) : rest[0] + rest));
    // A first vowel can reverse a word, as in "atypical".
    if (place === 0 && language === 'en') continue;
    for (const [wrong, right] of CONFUSED[language])
      if (rest.startsWith(wrong)) slips.add(before + right + rest.slice(wrong.length));
  }
  return slips;
}
