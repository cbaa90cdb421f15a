import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import { CONTROL, MAX_PIECES } from './control-ids';
import type { Sentence } from './engine';
import type { Pieces } from './pooled-engine';
import { fitsSearch } from './search';

/** The pieces of Lorito's own model, with its tags and hints. */
export class Vocabulary implements Pieces {
  private constructor(private readonly tokenizer: Tokenizer) {}

  static async load(folder: string): Promise<Vocabulary> {
    return new Vocabulary(
      new Tokenizer(JSON.parse(await readFile(join(folder, 'tokenizer.json'), 'utf8')), {}),
    );
  }

  fits(text: string): boolean {
    return fitsSearch(text, (whole) => this.pieces(whole));
  }

  sourceIds(sentence: Sentence): number[] {
    const ids = [...tagsOf(sentence), ...this.pieces(sentence.text), CONTROL.end];
    if (ids.length > MAX_PIECES)
      throw new RangeError('A sentence that does not fit the model must be split first.');
    for (const { term, meaning } of sentence.hints ?? []) {
      // Training saw its hints' terms in small letters only.
      const hint = [CONTROL.term, ...this.pieces(term.toLowerCase()), CONTROL.means, ...this.pieces(meaning)];
      if (ids.length + hint.length <= MAX_PIECES) ids.push(...hint);
    }
    return ids;
  }

  text(ids: number[]): string {
    return ids.length ? this.tokenizer.decode(ids, { clean_up_tokenization_spaces: false }).trim() : '';
  }

  private pieces(text: string): number[] {
    return this.tokenizer.encode(text).ids;
  }
}

function tagsOf({ target, formality, region }: Sentence): number[] {
  if (target === 'en') return [CONTROL.en];
  return [
    CONTROL.es,
    ...(formality ? [CONTROL[formality]] : []),
    ...(region === 'es-ES' ? [CONTROL.spain] : []),
  ];
}
