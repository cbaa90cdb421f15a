import { pairFrom, type EngineHealth, type PhotoFields, type PhotoReply } from '@lorito/contract';
import { mapBox } from '../engines/ocr/geometry';
import { Refusal } from '../refusal';
import { guessLanguage } from '../translation/language-guess';
import type { TextTranslator } from '../translation/text-translator';
import { inspectPhoto } from './decode';
import type { Readers } from './readers';

export interface PhotoTranslator {
  health(): EngineHealth;
  /** Photos accepted and not yet answered. */
  waiting(): number;
  translate(image: Buffer, fields: PhotoFields, signal?: AbortSignal): Promise<PhotoReply>;
  close(): Promise<void>;
}

export interface PhotoTranslatorParts {
  readers: Pick<Readers, 'name' | 'ready' | 'read' | 'close'>;
  texts: TextTranslator;
  /** More photos than this at once are refused. */
  queueLimit: number;
}

export function createPhotoTranslator({ readers, texts, queueLimit }: PhotoTranslatorParts): PhotoTranslator {
  let waiting = 0;

  async function translate(image: Buffer, fields: PhotoFields, signal?: AbortSignal): Promise<PhotoReply> {
    const size = await inspectPhoto(image);
    const page = await readers.read(image, signal);
    const originals = page.blocks.map(({ lines }) => lines.join(' '));
    const pair = pairFrom(guessLanguage(originals.join('\n')) ?? fields.source);
    if (!originals.length) return { blocks: [], ...pair };
    const { translations, details } = await texts.translate({ ...fields, ...pair, texts: originals }, signal);
    const scale = size.width / page.width;
    const blocks = page.blocks.map(({ box, look }, index) => ({
      text: originals[index],
      translated: translations[index],
      index,
      box: mapBox(box, ([x, y]) => [Math.round(x * scale), Math.round(y * scale)]),
      look,
      warnings: details[index].warnings,
    }));
    return { blocks, ...pair };
  }

  return {
    health: () => ({ name: readers.name, ready: readers.ready }),
    waiting: () => waiting,
    close: () => readers.close(),
    async translate(image, fields, signal) {
      if (waiting >= queueLimit)
        throw new Refusal('busy', 'Too many photos are waiting. Try again in a moment.');
      waiting++;
      return translate(image, fields, signal).finally(() => waiting--);
    },
  };
}
