import { join } from 'node:path';
import { otherLanguage, type Language } from '@lorito/contract';
import type { PinnedFile } from '../../download';

export const OPUS_NAME = 'OPUS-MT';

export const FILE_NAMES = {
  encoder: 'onnx/encoder_model_quantized.onnx',
  decoder: 'onnx/decoder_model_merged_quantized.onnx',
  sourcePieces: 'source.spm',
  ids: 'vocab.json',
};

/** The same in both directions. */
export const OPUS_IDS = { end: 0, unknown: 1, pad: 65_000 };

type Part = keyof typeof FILE_NAMES;
type Pin = [bytes: number, sha256: string];

const SHARED_IDS: Pin = [1_720_044, 'b074b4cca0036ade5a39ea97faabd534e1015482c480fc2cb02c6481983eb163'];

/** By target language. */
const PINS: Record<Language, { revision: string } & Record<Part, Pin>> = {
  es: {
    revision: '4b002a4c7edd54a7ced58877258b87f7efd3f892',
    encoder: [52_899_742, '03434edd1147e6c49e22066e9dc5888235e99cc35a6711d1c4ea5b06455d5da9'],
    decoder: [60_212_804, '58ee5ddd6e22d1693d8722b90c1486afb93700a4376cf28fd74175052ad530ae'],
    sourcePieces: [801_636, '4dd547c24816a335e7b0b2e63376a8f1b3cbfc671eda5ab808dd44fdadaa8791'],
    ids: SHARED_IDS,
  },
  en: {
    revision: 'eadfd7c658a9d8929ac3b8e996b68a68e2c7d480',
    encoder: [52_899_742, 'c01e70f8455efc350831aa2af7ed187b16829241f0018ba07d1ba643a391bc18'],
    decoder: [60_212_804, '4cd91ab30240d295ce907b5100826031838c672005e57e524d711122d75605fa'],
    sourcePieces: [825_924, 'e236ee6d866b635c0142114f8647f39831f9d92534aa2aad75c942f6a78ad0e3'],
    ids: SHARED_IDS,
  },
};

/** The hub's repository for one direction, and the folder that it is kept in. */
export function repositoryInto(target: Language): string {
  return `opus-mt-${otherLanguage(target)}-${target}`;
}

export function pinnedOpusFiles(hub: string, folder: string): PinnedFile[] {
  return (Object.keys(PINS) as Language[]).flatMap((target) =>
    Object.entries(FILE_NAMES).map(([part, name]) => {
      const [bytes, sha256] = PINS[target][part as Part];
      const url = `${hub}/Xenova/${repositoryInto(target)}/resolve/${PINS[target].revision}/${name}`;
      return { url, path: join(folder, repositoryInto(target), name), bytes, sha256 };
    }),
  );
}
