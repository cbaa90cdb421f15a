import type { Language } from '@lorito/contract';
import type { Transcript } from './transcript';

/** One of the app's mic buttons. */
export interface Mic {
  id: string;
  language: Language;
  onTranscript: (transcript: string) => void;
}

export type ListeningProblem =
  | 'nothingHeard'
  | 'cutShort'
  | 'denied'
  | 'languageMissing'
  | 'unavailable'
  | 'busy'
  | 'interrupted'
  | 'network'
  | 'unsupportedBrowser'
  | 'insecure'
  | 'failed';

/** One way to run the recogniser. */
export interface RecognitionMode {
  locale: string;
  onDevice: boolean;
}

/** The modes to try, best first, or why there are none. */
export type Preparation =
  { type: 'prepared'; modes: RecognitionMode[] } | { type: 'refused'; problem: ListeningProblem };

export type EngineEvent =
  | { type: 'started' }
  | { type: 'heard'; text: string; isFinal: boolean }
  | { type: 'error'; problem: ListeningProblem }
  | { type: 'ended' };

export interface Press {
  mic: Mic;
  /** The finger is still on the button. */
  held: boolean;
}

export type UserEvent =
  | ({ type: 'press' } & Press)
  | { type: 'release'; micId: string }
  | { type: 'stop' }
  /** The screen or the app was left: close at once, and keep the words. */
  | { type: 'leave' }
  | { type: 'cancel' };

export type ListeningEvent = UserEvent | Preparation | EngineEvent | { type: 'timeUp' };

/** From a press of a mic until the engine has let go of the microphone. Times are in milliseconds. */
export interface Session extends Press {
  phase: 'preparing' | 'starting' | 'open' | 'stopping' | 'aborting';
  /** When the phase began, or the engine reported a problem. */
  since: number;
  openedAt: number | null;
  lastWordAt: number | null;
  /** The mode in use, then those left to try. */
  modes: RecognitionMode[];
  transcript: Transcript;
  problem: ListeningProblem | null;
  /** What the user still wants to be given when it ends. */
  wanted: 'wordsOrProblem' | 'words' | 'nothing';
  /** A mic that was pressed meanwhile, and opens next. */
  next: Press | null;
}

export type Effect =
  | { type: 'prepare'; mic: Mic }
  | { type: 'start'; mode: RecognitionMode }
  | { type: 'stop' }
  | { type: 'abort' }
  | { type: 'deliver'; mic: Mic; transcript: string }
  | { type: 'report'; mic: Mic; problem: ListeningProblem };

export interface Step {
  session: Session | null;
  effects: Effect[];
}
