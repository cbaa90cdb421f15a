import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Keyboard, type PressableProps } from 'react-native';
import { isListening } from '@/domain/listening/timing';
import type { Mic, Session } from '@/domain/listening/types';
import { services } from '@/services';
import {
  dismissTrouble,
  leaveListening,
  openMic,
  releaseMic,
  stopListening,
  useListening,
} from '@/stores/listening';

export type MicStatus = 'closed' | 'locked' | 'opening' | 'open' | 'held';

/** A finger may wander this far while its owner talks. */
const HOLD_SLACK = 400;
/** Or a scroller would take a wandering finger, and end the hold. Android needs the second. */
const KEEP_THE_TOUCH = { cancelable: false, blockNativeResponder: true };
/** A touch is followed by its own `onPress` within this time. */
const ECHO_MS = 400;

function statusIn(session: Session | null, micId: string): MicStatus | null {
  if (session?.next?.mic.id === micId) return 'opening';
  if (session?.mic.id !== micId || !isListening(session)) return null;
  if (session.openedAt === null) return 'opening';
  return session.held ? 'held' : 'open';
}

function leave(): void {
  leaveListening();
  dismissTrouble();
}

/** A mic button's behaviour: tap to talk, or hold. It opens as the finger lands, so no first word is missed. */
export function useMic(mic: Mic): {
  status: MicStatus;
  active: boolean;
  pressProps: Omit<PressableProps, 'style' | 'children'>;
} {
  const status = useListening(
    ({ session, locked }) => statusIn(session, mic.id) ?? (locked ? 'locked' : 'closed'),
  );
  const active = status !== 'closed' && status !== 'locked';
  const touchedUntil = useRef(0);
  useFocusEffect(useCallback(() => leave, []));

  function toggle(held: boolean): void {
    services().haptics.tap();
    Keyboard.dismiss();
    if (active) stopListening();
    else openMic(mic, { held });
  }

  return {
    status,
    active,
    pressProps: {
      ...KEEP_THE_TOUCH,
      pressRetentionOffset: HOLD_SLACK,
      onPressIn() {
        touchedUntil.current = Infinity;
        toggle(true);
      },
      onPressOut() {
        touchedUntil.current = Date.now() + ECHO_MS;
        releaseMic(mic.id);
      },
      // A screen reader presses without touching.
      onPress: () => Date.now() > touchedUntil.current && toggle(false),
      // A browser would follow the touch with a click on whatever has opened under the finger.
      onTouchEnd: (event) => event.cancelable && event.preventDefault(),
    },
  };
}
