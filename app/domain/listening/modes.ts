import { distanceFrom, isInRegion, type Region } from '../locales';
import type { ListeningProblem, RecognitionMode } from './types';

/** Each ends with the language's other region: a foreign accent is better than not being heard. */
const LOCALES_TO_TRY: Record<Region, string[]> = {
  'es-MX': ['es-MX', 'es-US', 'es-419', 'es-ES'],
  'es-ES': ['es-ES', 'es-MX', 'es-US'],
  'en-US': ['en-US', 'en-GB'],
  'en-GB': ['en-GB', 'en-US'],
};

/** The region's best language pack on the phone itself, if there is one. */
export function onDeviceModes(region: Region, installedLocales: string[]): RecognitionMode[] {
  return installedLocales
    .filter((locale) => isInRegion(locale, region))
    .sort((a, b) => distanceFrom(region, a) - distanceFrom(region, b))
    .slice(0, 1)
    .map((locale) => ({ locale, onDevice: true }));
}

/** The system's usual recogniser, which may send the audio to its maker. */
export function systemModes(region: Region): RecognitionMode[] {
  return LOCALES_TO_TRY[region].map((locale) => ({ locale, onDevice: false }));
}

export function anotherModeMayHelp({ onDevice }: RecognitionMode, problem: ListeningProblem): boolean {
  // A missing pack is reported under many names: iOS calls it a disabled service or a lost connection.
  return onDevice
    ? !['nothingHeard', 'denied', 'interrupted'].includes(problem)
    : problem === 'languageMissing';
}
