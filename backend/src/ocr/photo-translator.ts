import {
  pairFrom,
  type EngineHealth,
  type PhotoFields,
  type PhotoReply,
  type Warning,
} from '@lorito/contract';
import { mapBox } from '../engines/ocr/geometry';
import { Refusal } from '../refusal';
import type { Dictionary } from '../translation/dictionary';
import type { TextTranslator } from '../translation/text-translator';
import { compose } from './compose';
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
  dictionary: Dictionary;
  /** More photos than this at once are refused. */
  queueLimit: number;
}

export function createPhotoTranslator({
  readers,
  texts,
  dictionary,
  queueLimit,
}: PhotoTranslatorParts): PhotoTranslator {
  let waiting = 0;

  async function translate(image: Buffer, fields: PhotoFields, signal?: AbortSignal): Promise<PhotoReply> {
    const size = await inspectPhoto(image);
    const page = await readers.read(image, signal);
    const { blocks: found, source } = compose(page.lines, fields.source, dictionary);
    const pair = pairFrom(source);
    // The half of a bilingual sign that the user can already read stays as it is.
    const foreign = found.map(({ text, language }) => (language === pair.target ? '' : text));
    const { translations, details } = await texts.translate({ ...fields, ...pair, texts: foreign }, signal);
    const scale = size.width / page.width;
    const blocks = found.map(({ text, box, look, doubts }, index) => ({
      text,
      translated: translations[index] || text,
      index,
      box: mapBox(box, ([x, y]) => [Math.round(x * scale), Math.round(y * scale)]),
      look,
      warnings: withDoubts(details[index].warnings ?? [], doubts),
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

function withDoubts(warnings: Warning[], numbers: string[]): Warning[] | undefined {
  const unmentioned = numbers.filter((number) => !warnings.some(({ excerpt }) => excerpt.includes(number)));
  const all = [...warnings, ...unmentioned.map((excerpt): Warning => ({ kind: 'number', excerpt }))];
  return all.length > 0 ? all : undefined;
}
