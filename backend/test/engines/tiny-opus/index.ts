import { readFileSync } from 'node:fs';
import protobuf from 'protobufjs';
import { FILE_NAMES } from '../../../src/engines/translation/opus/model-files';

/** Each graph is compiled from the text beside it, with Python's `onnx.save(onnx.load('x.onnxtxt'), 'x.onnx')`. */
export const tinyGraph = (name: string) => readFileSync(new URL(`${name}.onnx`, import.meta.url));

/** Word for word. After a slash comes a less likely wording. */
export const SENTENCES = [
  { en: 'The house is big.', es: 'La casa es grande.' },
  { en: 'My mother has two dogs and a cat.', es: 'Mi madre/mamá tiene dos perros y un gato.' },
  { en: 'Open X1 today.', es: 'Abre/Abra X1 hoy.' },
];

/** The files of one of the hub's repositories, for a model with OPUS-MT's inputs and outputs. */
export function tinyOpus(source, target, sentences = SENTENCES): Record<string, Buffer> {
  const ids = { '</s>': 0, '<unk>': 1, '<pad>': 65_000 };
  const wordsIn = (language) =>
    sentences.flatMap((pair) =>
      pair[language].split(' ').map((word) => word.split('/').map((wording) => `▁${wording}`)),
    );
  const sourcePieces = wordsIn(source).map(([piece]) => piece);
  sourcePieces.forEach((piece, index) => (ids[piece] = index + 2));
  wordsIn(target).forEach((wordings, index) =>
    // A piece has one id, so a word of both languages is written by a twin with a space in place of the mark.
    wordings.forEach(
      (piece, rank) => (ids[piece in ids ? piece.replace('▁', ' ') : piece] = index + 2 + 1000 * (rank + 1)),
    ),
  );

  const writer = protobuf.Writer.create();
  for (const piece of ['<unk>', ...sourcePieces])
    writer.uint32(10).fork().uint32(10).string(piece).uint32(21).float(-1).ldelim();
  return {
    [FILE_NAMES.encoder]: tinyGraph('encoder'),
    [FILE_NAMES.decoder]: tinyGraph('decoder'),
    [FILE_NAMES.sourcePieces]: Buffer.from(writer.finish()),
    [FILE_NAMES.ids]: Buffer.from(JSON.stringify(ids)),
  };
}
