import { create } from 'zustand';
import { services } from '@/services';
import { endAbandonedConversations } from './conversationVisit';
import { purgeLeftovers } from './deletion';
import { watchDevice } from './device';
import { startDiagnostics } from './diagnostics';
import { watchMicrophone } from './microphone';
import { loadSettings } from './settings';
import { prepareSpeech } from './speech';

export const useStartup = create(() => ({ ready: false }));

/** Only the settings are waited for: the first screen never waits for the database. */
export async function startApp(): Promise<void> {
  watchDevice();
  prepareSpeech();
  watchMicrophone();
  await loadSettings();
  useStartup.setState({ ready: true });
  void startDiagnostics();
  void purgeLeftovers();
  endAbandonedConversations();
  services().photoEditor.discardLeftovers();
}
