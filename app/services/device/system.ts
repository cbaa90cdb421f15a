import { type Language, languageSchema } from '@lorito/contract';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState } from 'react-native';
import { openSystemSettings } from './systemSettings';

export interface System {
  /** Whichever of our two languages comes first in the phone's list. */
  language(): Language;
  /** Calls back when the app is left or returned to. Returns the function that stops listening. */
  onForegroundChange(listener: (inForeground: boolean) => void): () => void;
  /** Has a phone's screen reader say this. A browser's follows the `alert` and `status` roles instead. */
  announce(message: string): void;
  /** Opens Lorito's page in the phone's Settings. Null in a browser. */
  openSettings: (() => Promise<void>) | null;
}

export const deviceSystem: System = {
  language: () =>
    getLocales()
      .map(({ languageCode }) => languageSchema.safeParse(languageCode).data)
      .find(Boolean) ?? 'en',

  onForegroundChange(listener) {
    // iOS is `inactive` under its own permission dialogs, which is not leaving the app.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
    return () => subscription.remove();
  },

  announce: (message) => AccessibilityInfo.announceForAccessibility(message),
  openSettings: openSystemSettings,
};
