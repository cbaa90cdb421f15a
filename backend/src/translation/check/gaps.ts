import { fold, type Language } from '@lorito/contract';
import { phrasesInto } from '../../engines/translation/offers/phrase-table';
import { plain } from '../../engines/translation/offers/words';
import { stemOf, wordSet, type Span } from '../words';
import type { Reading } from './reading';
import type { Token } from './tokens';

/** Words that one language needs where the other often has an ending, or nothing. */
export const SMALL_WORDS: Record<Language, Set<string>> = {
  en: wordSet(`i you he she it we they i'm i'll i've i'd you're you'll you've he's she's it's we're we'll they're that's there there's
    the a an of to do does did will would have has had been be is are am was were up out on off over that one get got going`),
  es: wordSet('el la los las un una de del a al que se me te le lo nos les en por para es esta ha han he'),
};

/** How often a sound translation of new text uses one of the table's words, for a word that the table is sure of. */
const LITERAL = 0.9;
/** The evidence that one translated word gives against a gap. */
const FOUND = -1.5;

/** The "más" of "más pequeño" is no sign that "smaller" was translated. */
const DEGREE = /^(?:mas|more|most) /;

export interface Gap extends Span {
  /** The log of how unlikely a sound translation would be to lack these words. */
  surprise: number;
}

/** The run of source words that the translation has least to show for, going by the phrase table. */
export function widestGap(source: Reading, translation: Reading): Gap {
  const surpriseAt = surprises(source, translation);
  let widest: Gap = { start: 0, end: 0, surprise: 0 };
  let run = widest;
  source.tokens.forEach(({ text, start, end }, place) => {
    // Numbers have a check of their own.
    const isNumber = source.quantities.some((quantity) => quantity.start <= start && start < quantity.end);
    if (isNumber || SMALL_WORDS[source.language].has(text) || !/^[a-z]/.test(text)) return;
    const surprise = surpriseAt(place);
    run =
      run.surprise > 0
        ? { start: run.start, end, surprise: run.surprise + surprise }
        : { start, end, surprise };
    if (run.surprise > widest.surprise) widest = run;
  });
  return widest;
}

/** Whether the translation has one of the ways in which the corpus translates a phrase of several words. */
export function translatesPhrase(phrase: string, { text, language }: Reading): boolean {
  const { translations } = phrasesInto(language).find(plain(phrase));
  return translations.some((listed) => fold(text).includes(fold(listed.text)));
}

function surprises(source: Reading, translation: Reading): (place: number) => number {
  const written = new Set(translation.tokens.map(({ text }) => stemOf(text)));
  const weighty = (text: string): string[] =>
    fold(text)
      .replace(DEGREE, '')
      .split(' ')
      .filter((word) => !SMALL_WORDS[translation.language].has(word));
  const inPhrase = (first?: Token, last?: Token): boolean =>
    !!first && !!last && translatesPhrase(`${first.text} ${last.text}`, translation);

  return (place) => {
    const [before, token, after] = [-1, 0, 1].map((offset) => source.tokens[place + offset]);
    if (written.has(stemOf(token.text))) return FOUND;
    const entry = phrasesInto(translation.language).findWord(source.text.slice(token.start, token.end));
    let sureVotes = 0;
    for (const { text, votes } of entry.translations) {
      const words = weighty(text);
      if (words.some((word) => written.has(stemOf(word)))) return FOUND;
      if (words.length > 0) sureVotes += votes;
    }
    if (inPhrase(before, token) || inPhrase(token, after)) return 0;
    return -Math.log(1 - LITERAL * Math.min(1, sureVotes / (entry.votes + 3)));
  };
}
