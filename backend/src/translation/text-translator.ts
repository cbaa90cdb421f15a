import type { TranslateReply, TranslateRequest } from '@lorito/contract';
import { cleanCharacters } from './clean/characters';
import type { Context, Resources } from './context';
import { detailOf } from './detail';
import { isPending, planText, type Part } from './plan';
import { protect, type Protected } from './protect/literals';
import { translateAndRepair } from './repair';
import { restore } from './restore';
import { createSentenceCache, translateOnce } from './sentence-cache';
import { hasWords } from './split/pieces';

export interface TextTranslator {
  translate(request: TranslateRequest, signal?: AbortSignal): Promise<Required<TranslateReply>>;
}

export interface TextTranslatorOptions extends Resources {
  /** Whether to remember recent sentences for a few minutes. */
  cache: boolean;
}

interface Draft extends Protected {
  parts: Part[];
}

/** Clean → protect → split → look up or decode → check and repair → restore. */
export function createTextTranslator({ cache, ...resources }: TextTranslatorOptions): TextTranslator {
  const recent = cache ? createSentenceCache() : undefined;
  return {
    async translate({ texts, source, target, formality = 'formal', region = 'es-MX' }, signal) {
      signal?.throwIfAborted();
      const context = { ...resources, source, target, formality, region };
      const drafts = texts.map((text) => draft(text, context));
      const pending = drafts.flatMap(({ parts }) => parts.filter(isPending));
      const attempts = await translateOnce(
        pending.map(({ sentence }) => sentence),
        resources.engine.health().name,
        recent,
        (sentences) => translateAndRepair(resources, sentences, signal),
      );

      let next = 0;
      const finished = drafts.map(({ parts }) => {
        let previous = '';
        return parts.map((part) => {
          const done = isPending(part) ? restore(part, attempts[next++], previous, context) : part;
          if (hasWords(done.translation)) previous = done.translation;
          return done;
        });
      });
      return {
        translations: drafts.map(({ unmask }, index) =>
          unmask(finished[index].map(({ translation }) => translation).join('')),
        ),
        details: drafts.map((each, index) => detailOf(each, finished[index], context)),
      };
    },
  };
}

function draft(text: string, context: Context): Draft {
  const { masked, unmask } = protect(cleanCharacters(text));
  if (!hasWords(masked)) return { masked: '', unmask: () => text, parts: [] };
  return { masked, unmask, parts: planText(masked, context) };
}
