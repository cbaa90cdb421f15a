import { download, missingFiles } from '../download';
import { progressReporter, warnOfFallback, type ModelSource } from '../model-source';
import type { TranslationEngine } from './engine';
import { OPUS_NAME } from './opus/model-files';
import type { EngineOptions } from './pooled-engine';
import { teamUp, type Referee } from './teamwork';

export interface TakeOverOptions extends ModelSource, Omit<EngineOptions, 'folder'> {
  referee: Referee;
}

/** Translates with the built-in model at once, and with OPUS-MT from the moment that it works. */
export function upgradeToOpus(
  builtIn: TranslationEngine,
  { modelFolder, modelFiles, referee, ...options }: TakeOverOptions,
): TranslationEngine {
  if (!modelFiles) return builtIn;
  const { log } = options;
  const closing = new AbortController();
  const { signal } = closing;
  let team = builtIn;

  const upgrade = (async () => {
    await download(await missingFiles(modelFiles), { signal, onProgress: progressReporter(OPUS_NAME, log) });
    // Imported here, so that its libraries add nothing to the start.
    const { startOpusEngine } = await import('./opus/opus-engine');
    signal.throwIfAborted();
    team = teamUp(await startOpusEngine({ ...options, folder: modelFolder }), builtIn, referee);
    log.info(`${OPUS_NAME} now translates.`);
  })().catch((error: unknown) => {
    if (!signal.aborted) warnOfFallback(OPUS_NAME, 'the built-in model translates', error, log);
  });

  /** The built-in model also covers for a worker that is being replaced. */
  const current = (): TranslationEngine => (team.health().ready ? team : builtIn);
  return {
    health: () => current().health(),
    waiting: () => team.waiting(),
    fits: (text) => team.fits(text),
    translate: (sentences, signal) => current().translate(sentences, signal),
    alternatives: (sentences, signal) => current().alternatives(sentences, signal),
    async close() {
      closing.abort();
      await upgrade;
      await team.close();
    },
  };
}
