import type { Settings } from '../config/settings';
import { modelSource } from '../engines/model-source';
import { pinnedModelFiles } from '../engines/ocr/paddle/model-files';
import type { ReadersOptions } from './readers';

export function readerSettings(settings: Settings): Omit<ReadersOptions, 'log'> {
  const source = modelSource(settings, 'ocrModels', pinnedModelFiles);
  return { ...source, workers: settings.ocrWorkers, threads: settings.ocrThreads };
}
