import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface WakeLock {
  /** Keeps the screen on. Returns the function that lets it sleep again. */
  hold(): () => void;
}

let holds = 0;

export const deviceWakeLock: WakeLock = {
  hold() {
    const tag = `lorito-${++holds}`;
    // A browser may have no wake lock, or refuse one on a low battery.
    const granted = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return () => void granted.then((held) => (held ? deactivateKeepAwake(tag) : undefined));
  },
};
