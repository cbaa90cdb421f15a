import { useState } from 'react';

/** Runs an action that takes a while, and says while it does, so that its button can't start a second. */
export function useBusy(action: () => Promise<void>): { busy: boolean; onPress: () => void } {
  const [busy, setBusy] = useState(false);

  function onPress(): void {
    if (busy) return;
    setBusy(true);
    void action().finally(() => setBusy(false));
  }

  return { busy, onPress };
}
