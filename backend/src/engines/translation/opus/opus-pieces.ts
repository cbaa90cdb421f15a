import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Tokenizer } from '@huggingface/tokenizers';
import protobuf from 'protobufjs';
import type { Pieces } from '../pooled-engine';
import { fitsSearch } from '../search';
import { FILE_NAMES, OPUS_IDS } from './model-files';
import { withStandIns } from './stand-ins';

interface SourceModel {
  pieces: { text: string; score: number }[];
}

/** As much of sentencepiece_model.proto as is read here. */
const SOURCE_MODEL = `syntax = "proto3";
  message Model { repeated Piece pieces = 1; }
  message Piece { string text = 1; float score = 2; }`;
const SPACE = '▁';

/**
 * Splits text as Marian's training did. The repositories' tokenizer.json would not: it pools the pieces of
 * both languages.
 */
export async function loadOpusPieces(folder: string): Promise<Pieces> {
  const tokenizer = tokenizerOf(await readFile(join(folder, FILE_NAMES.sourcePieces)));
  const ids = new Map(
    Object.entries<number>(JSON.parse(await readFile(join(folder, FILE_NAMES.ids), 'utf8'))),
  );
  const pieces = new Map([...ids].map(([piece, id]) => [id, piece]));
  const split = (text: string): string[] => tokenizer.tokenize(withStandIns(text).text);
  return {
    fits: (text) => fitsSearch(text, split),
    source: ({ text }) => ({
      ids: [...split(text).map((piece) => ids.get(piece) ?? OPUS_IDS.unknown), OPUS_IDS.end],
    }),
    text: (written, source) =>
      withStandIns(source.text).restore(tidy(written.map((id) => pieces.get(id)).join(''))),
  };
}

function tokenizerOf(file: Buffer): Tokenizer {
  const type = protobuf.parse(SOURCE_MODEL).root.lookupType('Model');
  const { pieces } = type.decode(file) as protobuf.Message & SourceModel;
  return new Tokenizer(
    {
      normalizer: { type: 'NFKC' },
      pre_tokenizer: {
        type: 'Sequence',
        pretokenizers: [{ type: 'WhitespaceSplit' }, { type: 'Metaspace', replacement: SPACE }],
      },
      model: {
        type: 'Unigram',
        unk_id: pieces.findIndex(({ text }) => text === '<unk>'),
        vocab: pieces.map(({ text, score }) => [text, score]),
      },
      added_tokens: [],
      post_processor: null,
      decoder: null,
    },
    {},
  );
}

/** The check reads straight quotes. A leading dash is a speaker's, from the subtitles in the training data. */
function tidy(joined: string): string {
  return joined.replaceAll(SPACE, ' ').replace(/[‘’]/g, "'").replace(/[“”]/g, '"').trim().replace(/^- /, '');
}
