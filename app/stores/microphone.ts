import { services } from '@/services';
import { leaveListening, useListening } from './listening';

async function readPermission(): Promise<void> {
  const permission = await services().recogniser.permission();
  // A browser whose question was dismissed refuses the recogniser, yet records no answer.
  if (permission === 'undetermined') return;
  const locked = permission === 'denied';
  useListening.setState(({ trouble }) => ({
    locked,
    trouble: trouble?.problem === 'denied' && !locked ? null : trouble,
  }));
}

export async function askForMicrophone(): Promise<void> {
  await services().recogniser.askPermission();
  await readPermission();
}

function closeOnLeaving(): void {
  // Android's permission dialog puts the app in the background too.
  if (useListening.getState().session?.phase !== 'preparing') leaveListening();
}

export function watchMicrophone(): void {
  const { recogniser, system } = services();
  void readPermission();
  recogniser.onPermissionChange?.(() => void readPermission());
  system.onForegroundChange((inForeground) => (inForeground ? void readPermission() : closeOnLeaving()));
}
