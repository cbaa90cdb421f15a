import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import type { Settings } from '../config/settings';
import { SetupProblem } from '../config/setup-problem';
import { pinnedModelFiles } from '../engines/ocr/paddle/model-files';
import type { ReadersOptions } from './readers';

/** Works out where PP-OCR comes from: the operator's folder, the hub, or nowhere. */
export function readerSettings(settings: Settings): Omit<ReadersOptions, 'log'> {
  const modelFolder = settings.ocrModels || settings.modelStore || join(homedir(), '.cache', 'lorito');
  const files = pinnedModelFiles(settings.hub, modelFolder);
  const options = { modelFolder, workers: settings.ocrWorkers, threads: settings.ocrThreads };
  if (!settings.ocrModels) return { ...options, modelFiles: settings.download ? files : undefined };

  const absent = files.find(({ path }) => !existsSync(path));
  if (absent) throw new SetupProblem(`LORITO_OCR_MODELS is set, but ${absent.path} does not exist.`);
  return { ...options, modelFiles: [] };
}
