import { keepPartial, NOTHING_HEARD, textOf } from './transcript';
import type { Effect, ListeningProblem, Press, RecognitionMode, Session, Step } from './types';

export function stay(session: Session | null): Step {
  return { session, effects: [] };
}

export function begin({ mic, held }: Press, now: number): Step {
  const session: Session = {
    mic,
    held,
    phase: 'preparing',
    since: now,
    openedAt: null,
    lastWordAt: null,
    modes: [],
    transcript: NOTHING_HEARD,
    problem: null,
    wanted: 'wordsOrProblem',
    next: null,
  };
  return { session, effects: [{ type: 'prepare', mic }] };
}

export function startEngine(session: Session, modes: RecognitionMode[], now: number): Step {
  const transcript = keepPartial(session.transcript);
  return {
    session: { ...session, phase: 'starting', since: now, modes, transcript, problem: null },
    effects: [{ type: 'start', mode: modes[0] }],
  };
}

/** Closes the mic at once. */
export function abortEngine(session: Session, now: number): Step {
  if (session.phase === 'preparing') return finish(session, now);
  if (session.phase === 'aborting') return stay(session);
  return { session: { ...session, phase: 'aborting', since: now }, effects: [{ type: 'abort' }] };
}

/** Closes the mic, and lets the engine finish the words it is working on. */
export function stopEngine(session: Session, now: number): Step {
  if (session.phase === 'stopping') return stay(session);
  if (session.phase !== 'open') return abortEngine(session, now);
  return { session: { ...session, phase: 'stopping', since: now }, effects: [{ type: 'stop' }] };
}

function problemToReport({ transcript, problem }: Session): ListeningProblem | null {
  if (!textOf(transcript)) return problem === null || problem === 'cutShort' ? 'nothingHeard' : problem;
  return problem === null || problem === 'nothingHeard' ? null : 'cutShort';
}

/** The only way out of a session, and so the only place where a transcript is delivered. */
export function finish(session: Session, now: number): Step {
  const { mic, wanted, next } = session;
  const transcript = textOf(session.transcript);
  const problem = problemToReport(session);
  const effects: Effect[] = [];
  if (transcript && wanted !== 'nothing') effects.push({ type: 'deliver', mic, transcript });
  if (problem && wanted === 'wordsOrProblem') effects.push({ type: 'report', mic, problem });
  const following = next ? begin(next, now) : stay(null);
  return { session: following.session, effects: [...effects, ...following.effects] };
}
