import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import type { Language } from '@lorito/contract';
import { backendPath } from '../../../paths';
import { plain } from './words';

/** A vote is one use in the training corpus, and everyday text has several. */
export interface Entry {
  votes: number;
  /** The likeliest first. */
  translations: { text: string; votes: number }[];
}

const UNLISTED: Entry = { votes: 0, translations: [] };
const loaded: Partial<Record<Language, PhraseTable>> = {};

/** Read once, for the model and the check alike. */
export function phrasesInto(target: Language): PhraseTable {
  return (loaded[target] ??= new PhraseTable(
    gunzipSync(readFileSync(backendPath('models', `phrases-to-${target}.tsv.gz`))),
  ));
}

/** How the corpus translates each word and short phrase. It stays one sorted text, since a map would take ten times the memory. */
export class PhraseTable {
  /** Lines of a phrase and its votes, then each translation and its votes, all parted by tabs. */
  constructor(private readonly lines: Buffer) {}

  /** A word is filed with its accents only where they tell it from another, as "papá" from "papa". */
  findWord(word: string): Entry {
    const [exact, bare] = [word.toLowerCase(), plain(word)];
    const entry = this.find(exact);
    return entry === UNLISTED && bare !== exact ? this.find(bare) : entry;
  }

  find(phrase: string): Entry {
    const { lines } = this;
    const key = `${phrase}\t`;
    for (let low = 0, high = lines.length; low < high;) {
      const middle = (low + high) >> 1;
      let start = middle;
      while (start > 0 && lines[start - 1] !== 0x0a) start--;
      let same = 0;
      while (same < key.length && lines[start + same] === key.charCodeAt(same)) same++;
      if (same === key.length)
        return parse(lines.toString('latin1', start + same, lines.indexOf(0x0a, start)));
      if (lines[start + same] < key.charCodeAt(same)) low = middle + 1;
      else high = start;
    }
    return UNLISTED;
  }
}

function parse(line: string): Entry {
  const fields = line.split('\t');
  const translations = [];
  for (let index = 1; index < fields.length; index += 2)
    translations.push({ text: fields[index], votes: Number(fields[index + 1]) });
  return { votes: Number(fields[0]), translations };
}
