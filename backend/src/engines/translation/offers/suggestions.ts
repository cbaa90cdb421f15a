import { otherLanguage, type Language } from '@lorito/contract';
import { everyWording, type Hint } from '../engine';
import { phrasesInto, type Entry } from './phrase-table';
import { plain, WORD_OR_SIGN } from './words';

const LONGEST_PHRASE = 4;
const WELL_KNOWN_VOTES = 20;
const TELLING = { share: 0.1, letters: 5 };
const MOST_WORDINGS = 20;
const BEFORE_VERB = /^(?:(?:no|me|te|se|nos) )+/;

/** A possible translation of the words from `first` to `last`. The numbers are scaled as in training/offers.py. */
export interface Suggestion {
  first: number;
  last: number;
  text: string;
  from: 'table' | 'copy' | 'hint';
  /** Its part of its phrase's votes, its own votes, and its phrase's. */
  share: number;
  votes: number;
  known: number;
  isBest: boolean;
  /** Writing a small word that is seldom meant is no sign that the source word has been translated. */
  isTelling: boolean;
}

export function suggestionsFor(words: string[], hints: Hint[], target: Language): Suggestion[] {
  const table = phrasesInto(target);
  const bare = words.map(plain);
  const terms = hints.map(({ term }) => plain(term).match(WORD_OR_SIGN) ?? ['']);
  const found: Suggestion[] = [];
  words.forEach((word, first) => {
    const entry = table.findWord(word);
    found.push(...listed(first, first, entry));
    if (entry.votes < WELL_KNOWN_VOTES || startsUpper(word))
      found.push(unlisted(first, first, word, 'copy', familiarity(entry)));
    for (let last = first + 1; last < Math.min(first + LONGEST_PHRASE, words.length); last++)
      found.push(...listed(first, last, table.find(bare.slice(first, last + 1).join(' '))));
    terms.forEach((term, index) => {
      if (term.every((wanted, offset) => bare[first + offset] === wanted))
        found.push(...hinted(first, first + term.length - 1, hints[index], target));
    });
  });
  return found;
}

export function startsUpper(word: string): boolean {
  return word[0] !== word[0].toLowerCase();
}

function familiarity({ votes }: Entry): number {
  return Math.log1p(votes) / 5;
}

function listed(first: number, last: number, entry: Entry): Suggestion[] {
  return entry.translations.map(({ text, votes }, rank) => ({
    first,
    last,
    text,
    from: 'table',
    share: Math.log(votes / entry.votes) / 3,
    votes: Math.log(votes) / 5,
    known: familiarity(entry),
    isBest: rank === 0,
    isTelling: votes / entry.votes >= TELLING.share || text.length >= TELLING.letters,
  }));
}

/** The wordings of a hint differ in the form of a verb, and share its weight by how common each form is. */
function hinted(first: number, last: number, hint: Hint, target: Language): Suggestion[] {
  const table = phrasesInto(otherLanguage(target));
  const forms = everyWording(hint).map((text) => ({
    text,
    uses: table.findWord(text.replace(BEFORE_VERB, '').split(' ')[0]).votes + 1,
  }));
  const total = forms.reduce((sum, { uses }) => sum + uses, 0);
  return forms
    .sort((a, b) => b.uses - a.uses)
    .slice(0, MOST_WORDINGS)
    .map(({ text, uses }) => ({
      ...unlisted(first, last, text, 'hint', 0),
      share: Math.log(uses / total) / 3,
    }));
}

function unlisted(
  first: number,
  last: number,
  text: string,
  from: 'copy' | 'hint',
  known: number,
): Suggestion {
  return { first, last, text, from, share: 0, votes: 0, known, isBest: false, isTelling: true };
}
