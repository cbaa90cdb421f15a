import type { TranslateReply, TranslateRequest } from '@lorito/contract';
import type { TranslationEngine } from '../engines/translation/engine';

export interface TextTranslator {
  translate(request: TranslateRequest, signal?: AbortSignal): Promise<Required<TranslateReply>>;
}

export interface TextTranslatorOptions {
  engine: TranslationEngine;
  /** Whether to remember recent sentences for a few minutes. */
  cache: boolean;
}

const segmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
const hasWords = (text: string): boolean => /\p{L}/u.test(text);

export function createTextTranslator({ engine }: TextTranslatorOptions): TextTranslator {
  return {
    async translate({ texts, target, formality = 'formal', region }, signal) {
      const layouts = texts.map((text) => Array.from(segmenter.segment(text), ({ segment }) => segment));
      const style = target === 'es' ? { formality, region } : {};
      const sentences = layouts.flat().filter(hasWords);
      const answers = await engine.translate(
        sentences.map((text) => ({ text: text.trim().normalize(), target, ...style })),
        signal,
      );
      let next = 0;
      const translations = layouts.map((pieces) =>
        pieces
          .map((piece) => (hasWords(piece) ? piece.replace(piece.trim(), () => answers[next++].text) : piece))
          .join(''),
      );
      return { translations, details: texts.map(() => ({})) };
    },
  };
}
