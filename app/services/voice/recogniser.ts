import type { ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import type { EngineEvent, ListeningProblem, Preparation, RecognitionMode } from '@/domain/listening/types';
import type { Region } from '@/domain/locales';

export interface RecognitionListener {
  onEvent: (event: EngineEvent) => void;
  /** How loud the voice is, from 0 to 1. */
  onLevel: (level: number) => void;
}

export type MicPermission = 'granted' | 'denied' | 'undetermined';

export interface Recogniser {
  /** Shows no dialog. */
  permission(): Promise<MicPermission>;
  /** Shows the system's dialog, if it has one left to show. */
  askPermission(): Promise<unknown>;
  /** Only in a browser, where a permission can change while the app stays in view. */
  onPermissionChange?(listener: () => void): void;
  /** May show the system's dialog. The microphone stays closed. */
  prepare(region: Region): Promise<Preparation>;
  /** Opens the microphone. The listener of the run before hears no more. */
  start(mode: RecognitionMode, listener: RecognitionListener): void;
  stop(): void;
  abort(): void;
}

const PROBLEMS: Partial<Record<string, ListeningProblem>> = {
  'no-speech': 'nothingHeard',
  'speech-timeout': 'nothingHeard',
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'languageMissing',
  'audio-capture': 'busy',
  busy: 'busy',
  aborted: 'interrupted',
  interrupted: 'interrupted',
  network: 'network',
} satisfies Partial<Record<ExpoSpeechRecognitionErrorCode, ListeningProblem>>;

/** Phones and browsers share the Web Speech API's error codes. */
export function errorEvent(code: string): EngineEvent {
  return { type: 'error', problem: PROBLEMS[code] ?? 'failed' };
}
