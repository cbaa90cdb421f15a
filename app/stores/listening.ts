import { create } from 'zustand';
import { advance } from '@/domain/listening/machine';
import { deadlineOf } from '@/domain/listening/timing';
import type {
  Effect,
  ListeningEvent,
  ListeningProblem,
  Mic,
  Preparation,
  Session,
} from '@/domain/listening/types';
import { regionFor } from '@/domain/locales';
import { createSignal } from '@/domain/signal';
import { services } from '@/services';
import { muteAnnouncements } from './announcements';
import { useSettings } from './settings';
import { dataWiped, incidents } from './signals';
import { stopSpeaking } from './speech';

/** Why the last try at listening gave no words, or not all of them. */
export interface Trouble {
  mic: Mic;
  problem: ListeningProblem;
}

interface ListeningState {
  session: Session | null;
  trouble: Trouble | null;
  /** The user has refused the microphone. */
  locked: boolean;
  timer?: ReturnType<typeof setTimeout>;
}

const NO_FAULT_OF_THE_ENGINE: ListeningProblem[] = ['nothingHeard', 'cutShort', 'denied', 'interrupted'];

export const useListening = create<ListeningState>(() => ({ session: null, trouble: null, locked: false }));

/** From 0 to 1, ten times a second: too often to go through React. */
export const voiceLevel = createSignal<number>();

async function prepare(mic: Mic): Promise<void> {
  const preparation = await services()
    .recogniser.prepare(regionFor(mic.language, useSettings.getState()))
    .catch((): Preparation => ({ type: 'refused', problem: 'failed' }));
  if (useListening.getState().session?.mic === mic) send(preparation);
}

function report({ mic, problem }: Trouble): void {
  useListening.setState(({ locked }) => ({
    trouble: { mic, problem },
    locked: locked || problem === 'denied',
  }));
  if (!NO_FAULT_OF_THE_ENGINE.includes(problem)) incidents.emit('recognition');
}

function carryOut(effect: Effect): void {
  const { recogniser } = services();
  switch (effect.type) {
    case 'prepare':
      return void prepare(effect.mic);
    case 'start':
      return recogniser.start(effect.mode, { onEvent: send, onLevel: voiceLevel.emit });
    case 'stop':
      return recogniser.stop();
    case 'abort':
      return recogniser.abort();
    case 'deliver':
      return effect.mic.onTranscript(effect.transcript);
    case 'report':
      return report(effect);
  }
}

function send(event: ListeningEvent): void {
  const now = Date.now();
  const before = useListening.getState();
  const { session, effects } = advance(before.session, event, now);
  const deadline = session && deadlineOf(session);
  clearTimeout(before.timer);
  muteAnnouncements(session !== null);
  useListening.setState({
    session,
    locked: before.locked && event.type !== 'started',
    timer: deadline === null ? undefined : setTimeout(() => send({ type: 'timeUp' }), deadline - now),
  });
  effects.forEach(carryOut);
}

export function dismissTrouble(): void {
  useListening.setState({ trouble: null });
}

/** Opens a mic. Any other closes first, and still delivers its words. */
export function openMic(mic: Mic, { held = false } = {}): void {
  stopSpeaking();
  dismissTrouble();
  send({ type: 'press', mic, held });
}

export function releaseMic(micId: string): void {
  send({ type: 'release', micId });
}

export function stopListening(): void {
  send({ type: 'stop' });
}

/** Closes the mic at once, and delivers what it heard. */
export function leaveListening(): void {
  send({ type: 'leave' });
}

/** Closes the mic, and drops what it heard. */
export function cancelListening(): void {
  dismissTrouble();
  send({ type: 'cancel' });
}

export function whenMicCloses(): Promise<void> {
  return new Promise((resolve) => {
    if (!useListening.getState().session) return resolve();
    const unsubscribe = useListening.subscribe(({ session }) => {
      if (session) return;
      unsubscribe();
      resolve();
    });
  });
}

dataWiped.listen(cancelListening);
