import { create } from 'zustand';
import { services } from '@/services';

export const useAnnouncements = create(() => ({ muted: false }));

/** An open microphone would take the screen reader's words for the user's. */
export function muteAnnouncements(muted: boolean): void {
  useAnnouncements.setState({ muted });
}

export function announce(message: string): void {
  if (!useAnnouncements.getState().muted) services().system.announce(message);
}
