import type { DictionaryEntry, Language, SpanishRegion, WordRegion } from '@lorito/contract';

import { englishPlural } from './english/inflect';
import { entriesOf } from './entries';
import { GRAMMARS } from './grammars';
import { inflectSpanish } from './spanish/inflect';
import { plainSpelling, withoutSurroundingPunctuation } from './spelling';
import type { InBothLanguages, Meaning, Word } from './types';
import { WordIndex } from './word-index';

/** Longer than any set phrase, so that sentences cost nothing. */
const LONGEST_LOOK_UP = 60;

const LOCAL_REGIONS: Record<SpanishRegion, WordRegion[]> = {
  'es-ES': ['spain'],
  'es-MX': ['latinAmerica', 'mexico'],
};

function localWord(words: Word[], region: SpanishRegion): Word {
  const isLocal = ({ regions }: Word) =>
    regions?.some((each) => LOCAL_REGIONS[region].includes(each)) ?? true;
  return words.find(isLocal) ?? words[0];
}

/** The half of the dictionary whose headwords are in one language. */
export class Direction {
  private readonly index: WordIndex;

  constructor(
    private readonly language: Language,
    meanings: Meaning[],
    private readonly falseFriends: Map<string, InBothLanguages>,
  ) {
    this.index = new WordIndex(meanings, language);
  }

  lookUp(text: string): DictionaryEntry[] {
    if (text.length > LONGEST_LOOK_UP) return [];
    const typed = withoutSurroundingPunctuation(plainSpelling(text));
    const entries = this.entriesFor(typed);
    return entries.length > 0 ? entries : this.entriesAfterLeadIn(typed);
  }

  answer(text: string, region: SpanishRegion): string | undefined {
    if (text.length > LONGEST_LOOK_UP) return undefined;
    const [reading] = this.index.readingsOf(plainSpelling(text));
    if (!reading || (reading.inflectedAs && reading.inflectedAs !== 'noun')) return undefined;
    const [{ word, meaning }] = this.index.usesOf(reading);
    if (word.rank > 1) return undefined;
    const translation = this.wordFor(meaning, region);
    if (!reading.inflectedAs) return translation;
    return this.language === 'en' ? inflectSpanish(translation, 'noun')[0] : englishPlural(translation);
  }

  knows(word: string): boolean {
    return this.index.readingsOf(plainSpelling(word)).length > 0;
  }

  spellings(word: string): string[] {
    return [...new Set(this.index.readingsOf(plainSpelling(word)).map(({ spelling }) => spelling))];
  }

  private wordFor({ words }: Meaning, region: SpanishRegion): string {
    return (this.language === 'en' ? localWord(words.es, region) : words.en[0]).text;
  }

  private entriesFor(typed: string): DictionaryEntry[] {
    const shown = new Set<Meaning>();
    return this.index.readingsOf(typed).flatMap((reading) => {
      const uses = this.index.usesOf(reading);
      // "esta" has an entry of its own, and that of "este" would only repeat it.
      if (uses.every(({ meaning }) => shown.has(meaning))) return [];
      uses.forEach(({ meaning }) => shown.add(meaning));
      return entriesOf(uses, this.language, this.falseFriends.get(reading.headword));
    });
  }

  private entriesAfterLeadIn(typed: string): DictionaryEntry[] {
    return GRAMMARS[this.language].leadIns.flatMap(([pattern, partOfSpeech]) => {
      const [matched, leadIn] = pattern.exec(typed) ?? [];
      if (!matched) return [];
      // "el papa" is the pope before it is a potato, and "se va" is "irse" before it is "ir".
      const fit = ({ article, headword }: DictionaryEntry) =>
        Number(partOfSpeech === 'noun' ? article === leadIn : /[aeií]rse\b/.test(headword));
      return this.entriesFor(typed.slice(matched.length))
        .filter((entry) => entry.partOfSpeech === partOfSpeech)
        .sort((a, b) => fit(b) - fit(a));
    });
  }
}
