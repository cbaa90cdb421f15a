import type { Session } from './types';

export const LISTENING_MS = {
  firstWord: 6_000,
  silence: 1_500,
  /** Apple's recogniser gives up after a minute. */
  longest: 55_000,
  /** A press this long is a hold even if no word has come yet. */
  hold: 1_000,
  /** Long, because a browser asks for the microphone in this time. */
  toStart: 20_000,
  forLastWords: 1_500,
  /** An engine that has failed or been aborted does not always say that it has ended. */
  toEnd: 500,
};

/** Whether the mic is, or is about to be, taking words. */
export function isListening({ phase }: Session): boolean {
  return phase !== 'stopping' && phase !== 'aborting';
}

export function latestEnd({ openedAt }: Session): number {
  return (openedAt ?? Infinity) + LISTENING_MS.longest;
}

export function silenceEnd({ held, lastWordAt, since }: Session): number {
  if (held) return Infinity;
  return lastWordAt === null ? since + LISTENING_MS.firstWord : lastWordAt + LISTENING_MS.silence;
}

/** When the machine must be sent `timeUp`. Null while a permission dialog may be up, with the mic still closed. */
export function deadlineOf(session: Session): number | null {
  const { phase, since, problem, next } = session;
  if (phase === 'preparing') return null;
  if (phase === 'stopping' && !next) return since + LISTENING_MS.forLastWords;
  if (problem || !isListening(session)) return since + LISTENING_MS.toEnd;
  return Math.min(
    phase === 'starting' ? since + LISTENING_MS.toStart : silenceEnd(session),
    latestEnd(session),
  );
}
