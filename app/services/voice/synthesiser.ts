import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Voice } from '@/domain/voices';
import { installedVoices } from './installedVoices';

export interface Utterance {
  text: string;
  locale: string;
  /** Without one the engine chooses by the locale. */
  voiceId?: string;
  rate: number;
  /** Gives the offset in `text` of each word as it is said. Some engines never call it. */
  onWord: (index: number) => void;
}

export type UtteranceEnd = 'done' | 'stopped' | 'failed';

export interface Synthesiser {
  /** Empty while the engine is still loading. */
  voices(): Promise<Voice[]>;
  /** Says one utterance, until it ends or `signal` aborts. Always settles, and never rejects. */
  say(utterance: Utterance, signal: AbortSignal): Promise<UtteranceEnd>;
}

/** Some failures call no callback, such as an iOS voice that was removed, or a phone call in mid-sentence. */
const PATIENCE_MS = { toStart: 6_000, perCharacter: 400 };

/** Recognition leaves iOS playing through the earpiece, and by default the silent switch mutes speech. */
function routeToLoudspeaker(): void {
  if (Platform.OS !== 'ios') return;
  ExpoSpeechRecognitionModule.setCategoryIOS({
    category: 'playback',
    categoryOptions: ['mixWithOthers'],
    mode: 'default',
  });
}

function utter(
  { text, locale, voiceId, rate, onWord }: Utterance,
  signal: AbortSignal,
): Promise<UtteranceEnd> {
  return new Promise((resolve) => {
    let ended = false;
    let timer = setTimeout(() => cutOff('failed'), PATIENCE_MS.toStart);

    function end(how: UtteranceEnd): void {
      ended = true;
      clearTimeout(timer);
      signal.removeEventListener('abort', stop);
      resolve(how);
    }

    // It ends first, because a browser reports the stop as an error.
    function cutOff(how: UtteranceEnd): void {
      end(how);
      void Speech.stop();
    }

    function stop(): void {
      cutOff('stopped');
    }

    function awaitEnd(): void {
      clearTimeout(timer);
      const longest = PATIENCE_MS.toStart + (text.length * PATIENCE_MS.perCharacter) / rate;
      if (!ended) timer = setTimeout(() => cutOff('stopped'), longest);
    }

    signal.addEventListener('abort', stop);
    Speech.speak(text, {
      // Android reads "es-MX" as the name of a language, finds none, and uses the phone's own.
      language: Platform.OS === 'android' ? locale.slice(0, 2) : locale,
      voice: voiceId,
      rate,
      onStart: awaitEnd,
      onBoundary: ({ charIndex }: { charIndex: number }) => void (ended || onWord(charIndex)),
      onDone: () => end('done'),
      onStopped: () => end('stopped'),
      onError: () => end('failed'),
    });
  });
}

export const deviceSynthesiser: Synthesiser = {
  voices: installedVoices,

  async say(utterance, signal) {
    try {
      // Engines queue, and a browser's queue can be stuck from before a reload.
      await Speech.stop();
      if (signal.aborted) return 'stopped';
      routeToLoudspeaker();
      return await utter(utterance, signal);
    } catch {
      return 'failed';
    }
  },
};
