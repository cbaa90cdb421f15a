import { failedTurns } from '@/domain/conversation';
import { services } from '@/services';
import { clearTurns, useConversation } from './conversation';
import { changeHistory } from './history';
import { dismissTrouble, leaveListening, whenMicCloses } from './listening';
import { askForMicrophone } from './microphone';
import { incidents } from './signals';
import { stopSpeaking } from './speech';

const { getState, setState } = useConversation;

/** Call on coming to the screen. Returns the function to call on leaving it. */
export function visitConversation(): () => void {
  const { wakeLock, system } = services();
  setState({ onScreen: true });
  // Asked now, so that the owner sees the system's dialog, and not the person opposite.
  void askForMicrophone();
  let letSleep = wakeLock.hold();
  // A browser takes the lock back whenever its tab is hidden.
  const stopWatching = system.onForegroundChange((inForeground) => {
    if (!inForeground) return;
    letSleep();
    letSleep = wakeLock.hold();
  });
  return () => {
    stopWatching();
    letSleep();
    setState({ onScreen: false });
  };
}

/** Closes the mic and waits for the turns under way. Gives the number that are left untranslated. */
export async function settleTurns(): Promise<number> {
  leaveListening();
  await whenMicCloses();
  const { settling } = getState();
  await settling;
  return settling === getState().settling ? failedTurns(getState().turns).length : settleTurns();
}

/** Clears the screen and closes the record. Gives whether the history has the conversation. */
export async function endConversation(): Promise<boolean> {
  const { record, saved } = getState();
  stopSpeaking();
  dismissTrouble();
  clearTurns();
  if (record && saved) await changeHistory(({ conversations }) => conversations.end(record.id));
  return saved;
}

/** For launch. It fails quietly: the next launch tries again. */
export function endAbandonedConversations(): void {
  services()
    .conversations.endAbandoned()
    .catch(() => incidents.emit('storage'));
}
