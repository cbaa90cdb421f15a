import { join } from 'node:path';
import type { Language } from '@lorito/contract';
import type { Sentence, TranslationEngine } from '../engine';
import { startPooledEngine, type EngineOptions, type Model } from '../pooled-engine';
import { OPUS_NAME, repositoryInto } from './model-files';
import { loadOpusPieces } from './opus-pieces';

const OPUS: Model = { name: OPUS_NAME, worker: 'opus.worker.js', loadPieces: loadOpusPieces };

/** By target language. They differ in length, so that a batch of them is padded. */
const SAMPLES: Record<Language, [text: string, wanted: RegExp][]> = {
  es: [
    ['The house is big.', /casa.* grande/i],
    ['My mother has two dogs and a cat.', /(madre|mamá).* perros.* gat[oa]/i],
  ],
  en: [
    ['La casa es grande.', /house.* (big|large)/i],
    ['Mi madre tiene dos perros y un gato.', /(mother|mom).* dogs.* cat/i],
  ],
};

/** OPUS-MT is a model for each direction. Each gets half of the workers, so that no worker holds both. */
export async function startOpusEngine(options: EngineOptions): Promise<TranslationEngine> {
  const es = await startDirection('es', options);
  try {
    return joinDirections({ es, en: await startDirection('en', options) });
  } catch (error) {
    await es.close();
    throw error;
  }
}

function startDirection(target: Language, options: EngineOptions): Promise<TranslationEngine> {
  const folder = join(options.folder, repositoryInto(target));
  const workers = Math.ceil(options.workers / 2);
  return startPooledEngine(OPUS, { ...options, folder, workers }, async (engine) => {
    // The scheduler shares a request among its workers, longest first, so the short one joins the last batch.
    const [short, long] = SAMPLES[target];
    const together = [short, ...Array.from({ length: 2 * workers - 1 }, () => long)];
    for (const samples of [[short], [long], together]) {
      const written = await engine.translate(samples.map(([text]) => ({ text, target })));
      samples.forEach(([sample, wanted], index) => {
        const { text, finished } = written[index];
        if (!finished || !wanted.test(text)) throw new Error(`it translated "${sample}" as "${text}"`);
      });
    }
  });
}

function joinDirections({ es, en }: Record<Language, TranslationEngine>): TranslationEngine {
  async function byTarget<Result>(
    sentences: Sentence[],
    run: (engine: TranslationEngine, sentences: Sentence[]) => Promise<Result[]>,
  ): Promise<Result[]> {
    const into = (language: Language): Sentence[] => sentences.filter(({ target }) => target === language);
    const [spanish, english] = await Promise.all([run(es, into('es')), run(en, into('en'))]);
    return sentences.map(({ target }) => (target === 'es' ? spanish : english).shift()!);
  }

  return {
    health: () => ({ name: OPUS_NAME, ready: es.health().ready && en.health().ready }),
    waiting: () => es.waiting() + en.waiting(),
    // A text takes the fewest pieces in its own language.
    fits: (text) => es.fits(text) || en.fits(text),
    translate: (sentences, signal) => byTarget(sentences, (engine, some) => engine.translate(some, signal)),
    alternatives: (sentences, signal) =>
      byTarget(sentences, (engine, some) => engine.alternatives(some, signal)),
    async close() {
      await Promise.all([es.close(), en.close()]);
    },
  };
}
