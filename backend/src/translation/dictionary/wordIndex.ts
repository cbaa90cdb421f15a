import { fold } from '@lorito/contract';
import type { Language, PartOfSpeech } from '@lorito/contract';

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

function append<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/**
 * One language's headwords and their forms. Forms are made from headwords, never guessed from endings,
 * so none has a false lemma. They are made one initial at a time, on first need, to keep start-up short.
 */
export class WordIndex {
  private readonly uses = new Map<string, Use[]>();
  private readonly waitingByInitial = new Map<string, string[]>();
  private readonly readingsByFolded = new Map<string, Reading[]>();
  private readonly grammar: Grammar;

  constructor(meanings: Meaning[], language: Language) {
    this.grammar = GRAMMARS[language];
    for (const meaning of meanings) {
      for (const word of meaning.words[language])
        append(this.uses, word.text.toLowerCase(), { word, meaning });
    }
    for (const headword of this.uses.keys()) {
      if (this.grammar.changesInitial.test(headword)) this.fileForms(headword);
      else append(this.waitingByInitial, fold(headword[0]), headword);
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
    if (near.length === 0) return this.withPronouns(folded).filter(fits);

    const exact = near.filter(({ spelling }) => spelling === typed);
    // "ingles" is the plural of "ingle", but far more often it is "inglés" typed in a hurry.
    const headwords = (this.uses.has(typed) ? exact : near).filter(({ inflectedAs }) => !inflectedAs);
    const forms = (exact.length > 0 ? exact : near).filter(({ inflectedAs }) => inflectedAs);
    const leads = headwords.some((reading) => this.usesOf(reading)[0].word.rank === 1);
    return leads ? [...headwords, ...forms] : [...forms, ...headwords];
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
    this.waitingByInitial.get(folded[0])?.forEach((headword) => this.fileForms(headword));
    this.waitingByInitial.delete(folded[0]);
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
