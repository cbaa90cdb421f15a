import { helpText, readCommand } from './config/command';
import { readSettings, type Settings } from './config/settings';
import { SetupProblem } from './config/setup-problem';
import { VERSION } from './config/version';
import { modelSource } from './engines/model-source';
import { startModelEngine } from './engines/translation/model-engine';
import { pinnedOpusFiles } from './engines/translation/opus/model-files';
import { upgradeToOpus } from './engines/translation/take-over';
import { requireFreeAddress } from './http/address';
import type { Log } from './log';
import { createPhotoTranslator } from './ocr/photo-translator';
import { readerSettings } from './ocr/reader-settings';
import { Readers } from './ocr/readers';
import { backendPath } from './paths';
import { loadDictionary } from './translation/dictionary';
import { loadGlossary } from './translation/glossary';
import { createReferee } from './translation/referee';
import { createTextTranslator } from './translation/text-translator';

// ONNX Runtime would report its use to Microsoft. It reads the real environment, which only this thread can set.
process.env.ORT_DISABLE_TELEMETRY = '1';

const log: Log = console;

/** The listeners stay, because under npm one Ctrl+C arrives twice, and the second must not cut the stop short. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function serve(settings: Settings): Promise<void> {
  const opusSource = modelSource(settings, 'opusModels', pinnedOpusFiles);
  const capacity = { workers: settings.workers, maxWaiting: settings.maxWaitingSentences, log };
  log.info('Loading the models…');
  const starting = Promise.all([
    startModelEngine({ folder: backendPath('models'), ...capacity }),
    Readers.start({ ...readerSettings(settings), log }),
    // Imported here, so that its libraries load while the models do.
    import('./http/server'),
  ]);
  const dictionary = loadDictionary(backendPath('data', 'dictionary'));
  const glossary = loadGlossary(backendPath('data', 'glossary'));
  const [builtIn, readers, { startServer }] = await starting;
  const referee = createReferee(dictionary, glossary);
  const engine = upgradeToOpus(builtIn, { ...opusSource, ...capacity, referee });
  const texts = createTextTranslator({ engine, dictionary, glossary, cache: settings.cache });
  const photos = createPhotoTranslator({ readers, texts, dictionary, queueLimit: settings.maxWaitingPhotos });
  const webFolder = backendPath('..', 'app', 'dist');
  const server = await startServer({ engine, texts, photos, settings, webFolder, log });
  const stopping = stopSignal();

  const [ownUrl, ...networkUrls] = server.urls;
  log.info(`Translating with ${engine.health().name}, and reading photos with ${photos.health().name}.`);
  log.info(`Lorito is ready at ${ownUrl}`);
  for (const url of networkUrls) log.info(`  and on your network at ${url}`);

  await stopping;
  log.info('Finishing the requests in progress…');
  await server.stop();
  await Promise.all([engine.close(), photos.close()]);
  log.info('Lorito has stopped.');
}

async function main(): Promise<void> {
  const command = readCommand(process.argv.slice(2));
  if (command === 'help') return log.info(helpText());
  if (command === 'version') return log.info(VERSION);
  const settings = readSettings(process.env);
  await requireFreeAddress(settings);
  if (command === 'check') return log.info(`The settings are valid, and port ${settings.port} is free.`);
  await serve(settings);
}

await main().catch((error: unknown) => {
  if (!(error instanceof SetupProblem)) throw error;
  log.warn(error.message);
  process.exit(1);
});
