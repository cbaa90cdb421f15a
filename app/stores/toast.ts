import { create } from 'zustand';
import { announce } from './announcements';

interface ToastOptions {
  action?: { label: string; onPress: () => void };
  /** By default, long enough to read the message and reach its action. */
  durationMs?: number;
  /** For a screen with controls at both ends. */
  centred?: boolean;
}

interface Toast extends Pick<ToastOptions, 'action' | 'centred'> {
  message: string;
  timer: ReturnType<typeof setTimeout>;
}

const DURATION_MS = { least: 2_500, perCharacter: 70, withAction: 6_000 };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function dismissToast(): void {
  clearTimeout(useToast.getState().toast?.timer);
  useToast.setState({ toast: null });
}

/** Replaces the toast that is showing. */
export function showToast(message: string, { action, durationMs, centred }: ToastOptions = {}): void {
  const timeToRead = Math.max(
    action ? DURATION_MS.withAction : DURATION_MS.least,
    message.length * DURATION_MS.perCharacter,
  );
  dismissToast();
  useToast.setState({
    toast: { message, action, centred, timer: setTimeout(dismissToast, durationMs ?? timeToRead) },
  });
  announce(message);
}
