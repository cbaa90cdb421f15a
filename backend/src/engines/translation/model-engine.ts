import type { Sentence, TranslationEngine } from './engine';
import { startPooledEngine, type EngineOptions, type Model } from './pooled-engine';
import { Vocabulary } from './vocabulary';

const LORITO: Model = { name: 'Lorito', worker: 'translation.worker.js', loadPieces: Vocabulary.load };

const TRIAL: Sentence[] = [
  { text: 'The house is very big.', target: 'es' },
  { text: 'La casa es muy grande.', target: 'en' },
];

/** Lorito's own model. Resolves once it has translated in both directions. */
export function startModelEngine(options: EngineOptions): Promise<TranslationEngine> {
  return startPooledEngine(LORITO, options, async (engine) => {
    if ((await engine.translate(TRIAL)).some(({ text }) => !text))
      throw new Error(`The model in ${options.folder} writes nothing.`);
  });
}
