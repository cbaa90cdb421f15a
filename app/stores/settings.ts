import { create } from 'zustand';
import { failureWording } from '@/constants/wording/failures';
import { DEFAULT_SETTINGS, parseSettings, type Settings } from '@/domain/settings';
import { services } from '@/services';
import { wordsOf } from './device';
import { incidents } from './signals';
import { showToast } from './toast';

const STORAGE_KEY = 'lorito.settings';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export async function loadSettings(): Promise<void> {
  try {
    useSettings.setState(parseSettings(await services().preferences.getItem(STORAGE_KEY)));
  } catch {
    incidents.emit('storage');
  }
}

/** Takes effect at once, and is stored in the background. */
export function changeSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
  services()
    .preferences.setItem(STORAGE_KEY, JSON.stringify(useSettings.getState()))
    .catch(() => {
      incidents.emit('storage');
      showToast(wordsOf(failureWording).settingsNotSaved);
    });
}

export async function eraseSettings(): Promise<void> {
  await services().preferences.removeItem(STORAGE_KEY);
  useSettings.setState(DEFAULT_SETTINGS, true);
}
