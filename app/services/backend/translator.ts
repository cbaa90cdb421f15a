import {
  type Language,
  type TranslateReply,
  translateReplySchema,
  type TranslateRequest,
} from '@lorito/contract';
import { readReply } from './reply';

export interface TranslateOptions extends Pick<TranslateRequest, 'formality' | 'region'> {
  signal?: AbortSignal;
}

export interface Translator {
  /** Gives one translation for each text, in the same order. */
  translate(
    texts: string[],
    source: Language,
    target: Language,
    options?: TranslateOptions,
  ): Promise<TranslateReply>;
}

function answersEach(texts: string[], translations: string[]): boolean {
  return (
    translations.length === texts.length &&
    texts.every((text, index) => text.trim() === '' || translations[index].trim() !== '')
  );
}

export function createHttpTranslator(address: string): Translator {
  return {
    async translate(texts, source, target, { signal, ...style } = {}) {
      const request: TranslateRequest = { source, target, texts, ...style };
      const response = await fetch(`${address}/translate`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(request),
        signal,
      });
      const schema = translateReplySchema.refine(({ translations }) => answersEach(texts, translations));
      return readReply(response.status, await response.text(), schema);
    },
  };
}
