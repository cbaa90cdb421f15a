import { anotherModeMayHelp } from './modes';
import { abortEngine, begin, finish, startEngine, stay, stopEngine } from './moves';
import { isListening, latestEnd, LISTENING_MS, silenceEnd } from './timing';
import { sameWords, textOf, withFinal, withPartial } from './transcript';
import type { ListeningEvent, ListeningProblem, Press, Session, Step } from './types';

/** Someone who has moved on is not told that nothing was heard. */
function movedOn(session: Session, next: Press | null): Session {
  return { ...session, next, wanted: session.wanted === 'nothing' ? 'nothing' : 'words' };
}

function onRelease(session: Session, micId: string, now: number): Step {
  const { mic, held, next, openedAt, lastWordAt } = session;
  if (next?.mic.id === micId) return stay({ ...session, next: { ...next, held: false } });
  if (mic.id !== micId || !held) return stay(session);
  const wasHold = lastWordAt !== null || now - (openedAt ?? now) >= LISTENING_MS.hold;
  const released = { ...session, held: false };
  return wasHold ? stopEngine(released, now) : stay(released);
}

function opened(session: Session, now: number): Session {
  if (session.phase !== 'starting') return session;
  return { ...session, phase: 'open', since: now, openedAt: session.openedAt ?? now };
}

function onStarted(session: Session | null, now: number): Step {
  // iOS starts in the background, and can do so after the abort that was meant to prevent it.
  const unwanted = !session || session.phase === 'preparing' || session.phase === 'aborting';
  return unwanted ? { session, effects: [{ type: 'abort' }] } : stay(opened(session, now));
}

function onHeard(session: Session, text: string, isFinal: boolean, now: number): Step {
  const afterPause = session.held && now - (session.lastWordAt ?? now) >= LISTENING_MS.silence;
  const before = session.transcript;
  const transcript = isFinal ? withFinal(before, text) : withPartial(before, text, afterPause);
  const lastWordAt = sameWords(textOf(before), textOf(transcript)) ? session.lastWordAt : now;
  return stay({ ...opened(session, now), transcript, lastWordAt });
}

function onError(session: Session, problem: ListeningProblem, now: number): Step {
  // Engines answer being stopped with errors of their own.
  return stay(isListening(session) && !session.problem ? { ...session, problem, since: now } : session);
}

function onEnded(session: Session, now: number): Step {
  const { phase, held, modes, problem, lastWordAt } = session;
  if (!isListening(session)) return finish(session, now);
  // A phone can report the end of the run before this one twice.
  if (phase === 'starting' && !problem) return stay(session);
  if (problem && lastWordAt === null && modes.length > 1 && anotherModeMayHelp(modes[0], problem)) {
    return startEngine(session, modes.slice(1), now);
  }
  // Some engines end by themselves at a pause, which a held mic must outlast.
  const endedAtPause = phase === 'open' && (problem === null || problem === 'nothingHeard');
  return held && endedAtPause ? startEngine(session, modes, now) : finish(session, now);
}

function onTimeUp(session: Session, now: number): Step {
  const { phase, problem, transcript } = session;
  if (phase === 'aborting') return finish(session, now);
  if (phase === 'stopping' || problem) return abortEngine(session, now);
  if (phase === 'starting') return abortEngine({ ...session, problem: 'failed' }, now);
  if (latestEnd(session) < silenceEnd(session)) return stopEngine({ ...session, problem: 'cutShort' }, now);
  // With every word final there is nothing to wait for.
  const allFinal = transcript.finals.length > 0 && !transcript.partial;
  return allFinal ? abortEngine(session, now) : stopEngine(session, now);
}

/** The rules of listening, for every mic in the app. The caller carries out the effects and keeps the timer. */
export function advance(session: Session | null, event: ListeningEvent, now: number): Step {
  if (event.type === 'started') return onStarted(session, now);
  if (!session) return event.type === 'press' ? begin(event, now) : stay(null);

  const preparing = session.phase === 'preparing';
  switch (event.type) {
    case 'press':
      return stopEngine(movedOn(session, event), now);
    case 'release':
      return onRelease(session, event.micId, now);
    case 'stop':
      return stopEngine({ ...session, next: null }, now);
    case 'leave':
      return abortEngine(movedOn(session, null), now);
    case 'cancel':
      return abortEngine({ ...session, next: null, wanted: 'nothing' }, now);
    case 'prepared':
      return preparing ? startEngine(session, event.modes, now) : stay(session);
    case 'refused':
      return preparing ? finish({ ...session, problem: event.problem }, now) : stay(session);
    case 'heard':
      return preparing ? stay(session) : onHeard(session, event.text.trim(), event.isFinal, now);
    case 'error':
      return preparing ? stay(session) : onError(session, event.problem, now);
    case 'ended':
      return preparing ? stay(session) : onEnded(session, now);
    case 'timeUp':
      return onTimeUp(session, now);
  }
}
