import type { Language } from '@lorito/contract';
import { create } from 'zustand';
import type { Wording } from '@/constants/wording/define';
import { services } from '@/services';

interface DeviceState {
  /** The language of the app's own words. */
  language: Language;
  online: boolean;
}

export const useDevice = create<DeviceState>(() => ({ language: 'en', online: true }));

/** The app's words for code outside React. Components call `useWording`. */
export function wordsOf<Words>(wording: Wording<Words>): Words {
  return wording[useDevice.getState().language];
}

export async function checkOnline(): Promise<boolean> {
  const online = await services().network.isOnline();
  useDevice.setState({ online });
  return online;
}

function readDevice(): void {
  useDevice.setState({ language: services().system.language() });
  void checkOnline();
}

export function watchDevice(): void {
  readDevice();
  services().network.onChange((online) => useDevice.setState({ online }));
  // Both can change unheard while the app is in the background.
  services().system.onForegroundChange((inForeground) => inForeground && readDevice());
}
