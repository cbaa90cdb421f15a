import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import { LRUCache } from 'lru-cache';
import { CONTROL, MAX_PIECES } from './control-ids';
import type { Sentence } from './engine';
import { packOffers, type Offer, type OfferedSource } from './offers/offers';
import { startsUpper, suggestionsFor, type Suggestion } from './offers/suggestions';
import { WORD_OR_SIGN } from './offers/words';
import type { Pieces } from './pooled-engine';
import { fitsSearch } from './search';

/** A translation's first word nearly always stands for one of these. */
const OPENING_WORDS = 3;

/** The pieces of Lorito's own model, with its tags and offers. */
export class Vocabulary implements Pieces {
  /** Only the phrase table's words are remembered, and never a user's. */
  private readonly listedWords = new LRUCache<string, number[]>({
    max: 50_000,
    memoMethod: (word) => this.pieces(word),
  });

  private constructor(private readonly tokenizer: Tokenizer) {}

  static async load(folder: string): Promise<Vocabulary> {
    return new Vocabulary(
      new Tokenizer(JSON.parse(await readFile(join(folder, 'tokenizer.json'), 'utf8')), {}),
    );
  }

  fits(text: string): boolean {
    return fitsSearch(text, (whole) => this.pieces(whole));
  }

  source(sentence: Sentence): OfferedSource {
    const tags = tagsOf(sentence);
    const { ids, tokens } = this.tokenizer.encode(sentence.text);
    if (tags.length + ids.length >= MAX_PIECES)
      throw new RangeError('A sentence that does not fit the model must be split first.');
    // The first piece begins with a space that the text lacks.
    const places = tokens
      .flatMap((token, index) => Array<number>(token.length).fill(tags.length + index))
      .slice(1);
    return { ids: [...tags, ...ids, CONTROL.end], offers: packOffers(this.offersFor(sentence, places)) };
  }

  text(ids: number[]): string {
    return ids.length ? this.tokenizer.decode(ids, { clean_up_tokenization_spaces: false }).trim() : '';
  }

  /** `places` has the place of each character's piece. */
  private offersFor({ text, target, hints = [] }: Sentence, places: number[]): Offer[] {
    const found = [...text.matchAll(WORD_OR_SIGN)];
    const words = found.map(([word]) => word);
    const mayAsk = target === 'es' && !text.endsWith('.');
    const afterMarks = [...found.keys()].filter((index) => /["(]/.test(text.charAt(found[index].index - 1)));
    const offers: Offer[] = [];
    for (const suggestion of suggestionsFor(words, hints, target)) {
      const first = places[found[suggestion.first].index];
      const last = places[found[suggestion.last].index + words[suggestion.last].length - 1];
      const add = (pieces: number[], capital: number, glued: number): unknown =>
        offers.push({ first, last, pieces, traits: traitsOf(suggestion, capital, glued) });
      const spell = (spelling: string): number[] => this.spell(spelling, suggestion);
      add(spell(suggestion.text), 0, 0);

      // A word has other pieces with a capital, and others again with no space before it, as after "¿".
      const opens = suggestion.first < OPENING_WORDS;
      const marked = afterMarks
        .filter((index) => index <= suggestion.first && suggestion.first < index + OPENING_WORDS)
        .map((index) => startsUpper(words[index]));
      const raised = suggestion.text[0].toUpperCase() + suggestion.text.slice(1);
      if ((opens || startsUpper(words[suggestion.first])) && raised !== suggestion.text)
        add(spell(raised), 1, 0);
      if ((opens && mayAsk) || marked.includes(true)) add(spell(`¿${raised}`).slice(1), 1, 1);
      if (marked.includes(false)) add(spell(`¿${suggestion.text}`).slice(1), 0, 1);
    }
    return offers;
  }

  private spell(text: string, { from }: Suggestion): number[] {
    if (from !== 'table') return this.pieces(text);
    const pieces: number[] = [];
    for (const word of text.split(' ')) pieces.push(...this.listedWords.memo(word));
    return pieces;
  }

  private pieces(text: string): number[] {
    return this.tokenizer.encode(text).ids;
  }
}

function traitsOf(suggestion: Suggestion, capital: number, glued: number): number[] {
  const { first, last, text, from, share, votes, known, isBest, isTelling } = suggestion;
  const [words, length] = [(last - first) / 2, (text.split(' ').length - 1) / 2];
  const [copy, hint] = [Number(from === 'copy'), Number(from === 'hint')];
  return [
    1,
    share,
    votes,
    known,
    words,
    length,
    Number(isBest),
    Number(isTelling),
    copy,
    hint,
    capital,
    glued,
  ];
}

function tagsOf({ target, formality, region }: Sentence): number[] {
  if (target === 'en') return [CONTROL.en];
  return [
    CONTROL.es,
    ...(formality ? [CONTROL[formality]] : []),
    ...(region === 'es-ES' ? [CONTROL.spain] : []),
  ];
}
