import { useEffect } from 'react';
import { announce } from '@/stores/announcements';

/** Has a phone's screen reader say a message as it appears. */
export function useAnnouncement(message: string): void {
  useEffect(() => announce(message), [message]);
}
