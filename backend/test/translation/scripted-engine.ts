import { pairFrom } from '@lorito/contract';
import type { Sentence, TranslationEngine } from '../../src/engines/translation/engine';
import { createTextTranslator } from '../../src/translation/text-translator';

export const MAX_LENGTH = 200;

/**
 * Stands in for the model. The script gives each sentence's translations, likeliest first, and one that ends
 * in "…" is unfinished. A sentence that is not in the script comes back as it went in.
 */
export function scriptedEngine(script: Record<string, string | string[]> = {}) {
  const translated: Sentence[] = [];
  const searched: Sentence[] = [];
  const candidates = ({ text }: Sentence) =>
    [Object.hasOwn(script, text) ? script[text] : text]
      .flat()
      .map((each) => ({ text: each.replace(/…$/, ''), finished: !each.endsWith('…') }));
  const engine: TranslationEngine = {
    health: () => ({ name: 'scripted', ready: true }),
    waiting: () => 0,
    fits: (text) => text.length <= MAX_LENGTH,
    async translate(sentences, signal) {
      signal?.throwIfAborted();
      translated.push(...sentences);
      return sentences.map((sentence) => candidates(sentence)[0]);
    },
    async alternatives(sentences, signal) {
      signal?.throwIfAborted();
      searched.push(...sentences);
      return sentences.map(candidates);
    },
    close: async () => {},
  };
  return { engine, translated, searched };
}

/** Puts one text through the whole pipeline. `seen` is what the model was asked to translate. */
export async function translate(source, text, script = {}, { dictionary, glossary, ...request } = {}) {
  const { engine, translated, searched } = scriptedEngine(script);
  const translator = createTextTranslator({ engine, dictionary, glossary, cache: false });
  const { translations, details } = await translator.translate({
    ...pairFrom(source),
    texts: [text],
    ...request,
  });
  return {
    text: translations[0],
    ...details[0],
    translated,
    searched,
    seen: translated.map((sentence) => sentence.text),
  };
}
