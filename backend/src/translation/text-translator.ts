import type { TranslateReply, TranslateRequest } from '@lorito/contract';

export interface TextTranslator {
  translate(request: TranslateRequest, signal?: AbortSignal): Promise<Required<TranslateReply>>;
}
