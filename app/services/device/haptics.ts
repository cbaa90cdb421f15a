import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export interface Haptics {
  tap(): void;
}

export const deviceHaptics: Haptics = {
  // A device with nothing to vibrate is no reason to fail the press.
  tap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
};
