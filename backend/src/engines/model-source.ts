import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { SETTINGS, type Settings } from '../config/settings';
import { SetupProblem } from '../config/setup-problem';
import type { Log } from '../log';
import type { PinnedFile } from './download';

export interface ModelSource {
  modelFolder: string;
  /** What to fetch into `modelFolder` where it is missing. Undefined leaves the built-in engine in charge. */
  modelFiles: PinnedFile[] | undefined;
}

/** Works out where a model that is not built in comes from: the operator's folder, the hub, or nowhere. */
export function modelSource(
  settings: Settings,
  ownFolder: 'ocrModels' | 'opusModels',
  pinnedFiles: (hub: string, folder: string) => PinnedFile[],
): ModelSource {
  const modelFolder = settings[ownFolder] || settings.modelStore || join(homedir(), '.cache', 'lorito');
  const files = pinnedFiles(settings.hub.replace(/\/$/, ''), modelFolder);
  if (!settings[ownFolder]) return { modelFolder, modelFiles: settings.download ? files : undefined };

  const absent = files.find(({ path }) => !existsSync(path));
  if (absent)
    throw new SetupProblem(`${SETTINGS[ownFolder].variable} is set, but ${absent.path} does not exist.`);
  return { modelFolder, modelFiles: [] };
}

export function progressReporter(model: string, log: Log): (share: number) => void {
  let reported = -1;
  return (share) => {
    const percent = 25 * Math.floor(share * 4);
    if (percent > reported) log.info(`Downloading ${model}: ${percent}%`);
    reported = percent;
  };
}

export function warnOfFallback(model: string, instead: string, error: unknown, log: Log): void {
  const { message, cause } = error as Error;
  const reason = cause instanceof Error ? `${message}: ${cause.message}` : message;
  log.warn(`${model} is not available (${reason}), so ${instead}.`);
}
