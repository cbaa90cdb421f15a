import type { Language, TranslationDetail } from '@lorito/contract';
import { type FailureCode, RequestFailure } from '@/domain/failures';
import type { TranslateOptions, Translator } from '@/services/backend/translator';

export class FakeTranslator implements Translator {
  /** Any other text comes back as "es(text)" or "en(text)". */
  answers = new Map([
    ['How much does it cost?', '¿Cuánto cuesta?'],
    ['¿Cuánto cuesta?', 'How much is it?'],
    ['Where is the pharmacy?', '¿Dónde está la farmacia?'],
    ['¿Dónde está la farmacia?', 'Where is the pharmacy?'],
  ]);
  details = new Map<string, TranslationDetail>();
  failure: FailureCode | null = null;
  /** It answers after this long even when cancelled, as a reply already on its way would. */
  delayMs = 0;
  calls: ({ texts: string[]; source: Language; target: Language } & TranslateOptions)[] = [];

  async translate(texts: string[], source: Language, target: Language, options?: TranslateOptions) {
    this.calls.push({ texts, source, target, ...options });
    const { failure, delayMs } = this;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (failure) throw new RequestFailure(failure);
    return {
      translations: texts.map((text) => this.answers.get(text) ?? `${target}(${text})`),
      details: texts.map((text) => this.details.get(text) ?? {}),
    };
  }
}
