import { fold, type Language, type PartOfSpeech } from '@lorito/contract';
import { append } from '../../lists';

import { GRAMMARS } from './grammars';
import { lacksOnlyAccents } from './spelling';
import type { Grammar, Meaning, Use } from './types';

/** One way to understand what was typed. */
export interface Reading {
  spelling: string;
  headword: string;
  /** Absent where the spelling is the headword itself. */
  inflectedAs?: PartOfSpeech;
}

const LONGEST_SHELF_NAME = 4;

/**
 * One language's headwords and their forms. Forms are made from headwords, never guessed from endings,
 * so none has a false lemma. To keep start-up short, a headword waits on a shelf named by its first letters
 * until a word that starts with them is asked for.
 */
export class WordIndex {
  private readonly uses = new Map<string, Use[]>();
  private readonly shelves = new Map<string, string[]>();
  private readonly readingsByFolded = new Map<string, Reading[]>();
  private readonly grammar: Grammar;

  constructor(meanings: Meaning[], language: Language) {
    this.grammar = GRAMMARS[language];
    meanings.forEach((meaning, position) => {
      for (const word of meaning.words[language]) {
        append(this.uses, word.text.toLowerCase(), { word, meaning, position });
      }
    });
    for (const headword of this.uses.keys()) {
      const fixed = this.grammar.fixedLetters(headword.replace(/[ -].*/, ''));
      append(this.shelves, fold(headword.slice(0, Math.min(fixed, LONGEST_SHELF_NAME))), headword);
    }
  }

  /** Commonest first. */
  usesOf({ headword, inflectedAs }: Reading): Use[] {
    return (this.uses.get(headword) ?? [])
      .filter(({ meaning }) => !inflectedAs || meaning.partOfSpeech === inflectedAs)
      .sort((a, b) => a.word.rank - b.word.rank);
  }

  /** Likeliest first. */
  readingsOf(typed: string): Reading[] {
    const folded = fold(typed);
    const fits = ({ spelling }: Reading) => spelling === typed || lacksOnlyAccents(typed, spelling);
    const near = this.filedUnder(folded).filter(fits);
    if (near.length === 0) return this.likeliestFirst(this.withPronouns(folded).filter(fits));

    const exact = near.filter(({ spelling }) => spelling === typed);
    // "ingles" is the plural of "ingle", but far more often it is "inglés" typed in a hurry.
    const headwords = (this.uses.has(typed) ? exact : near).filter(({ inflectedAs }) => !inflectedAs);
    const forms = this.likeliestFirst(
      (exact.length > 0 ? exact : near).filter(({ inflectedAs }) => inflectedAs),
    );
    const leads = headwords.some((reading) => this.usesOf(reading)[0].word.rank === 1);
    return leads ? [...headwords, ...forms] : [...forms, ...headwords];
  }

  /** "books" is a noun before it is a verb, and "siento" is of "sentir", which the data lists before "sentar". */
  private likeliestFirst(forms: Reading[]): Reading[] {
    const isVerb = ({ inflectedAs }: Reading) => Number(inflectedAs === 'verb');
    return forms.sort((a, b) => {
      const [[first], [second]] = [this.usesOf(a), this.usesOf(b)];
      return first.word.rank - second.word.rank || isVerb(a) - isVerb(b) || first.position - second.position;
    });
  }

  private withPronouns(folded: string): Reading[] {
    return this.grammar.detachPronouns(folded).flatMap(({ host, pronouns }) =>
      this.filedUnder(host)
        .map((reading): Reading => ({ ...reading, inflectedAs: 'verb' }))
        .filter((verb) => this.usesOf(verb).length > 0)
        .flatMap((verb) =>
          this.grammar.attachPronouns(verb.headword, pronouns).map((spelling) => ({ ...verb, spelling })),
        ),
    );
  }

  private filedUnder(folded: string): Reading[] {
    for (let length = 0; length <= LONGEST_SHELF_NAME; length++) {
      const shelf = folded.slice(0, length);
      this.shelves.get(shelf)?.forEach((headword) => this.fileForms(headword));
      this.shelves.delete(shelf);
    }
    return this.readingsByFolded.get(folded) ?? [];
  }

  private fileForms(headword: string): void {
    const itself = { spelling: headword, headword };
    append(this.readingsByFolded, fold(headword), itself);
    for (const inflectedAs of new Set(this.usesOf(itself).map(({ meaning }) => meaning.partOfSpeech))) {
      for (const spelling of new Set(this.grammar.inflect(headword, inflectedAs))) {
        if (spelling !== headword)
          append(this.readingsByFolded, fold(spelling), { spelling, headword, inflectedAs });
      }
    }
  }
}
