import {
  ExpoSpeechRecognitionModule as engine,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { clamp } from '@/domain/clamp';
import { onDeviceModes, systemModes } from '@/domain/listening/modes';
import type { RecognitionMode } from '@/domain/listening/types';
import { answerOr } from './patience';
import { errorEvent, type Recogniser, type RecognitionListener } from './recogniser';

const ANDROID_13 = 33;
const LOCALES_WAIT_MS = 700;
/** The engine's scale runs from -2 to 10. A quiet room reads about 2 on iOS. */
const VOLUME = { quiet: 2, loud: 9 };

function optionsFor({ locale, onDevice }: RecognitionMode): ExpoSpeechRecognitionOptions {
  // Older Androids do not know this option, and fail on it.
  const canUnmask = Platform.OS === 'android' && Platform.Version >= ANDROID_13;
  return {
    lang: locale,
    requiresOnDeviceRecognition: onDevice,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
    ...(canUnmask && { androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false } }),
  };
}

function subscribe({ onEvent, onLevel }: RecognitionListener): { remove(): void }[] {
  return [
    engine.addListener('start', () => onEvent({ type: 'started' })),
    engine.addListener('result', ({ results, isFinal }) =>
      onEvent({ type: 'heard', text: results.at(0)?.transcript ?? '', isFinal }),
    ),
    // A phone says "aborted" only to echo our own abort, which may belong to the run before.
    engine.addListener('error', ({ error }) => error !== 'aborted' && onEvent(errorEvent(error))),
    engine.addListener('end', () => onEvent({ type: 'ended' })),
    engine.addListener('volumechange', ({ value }) =>
      onLevel(clamp((value - VOLUME.quiet) / (VOLUME.loud - VOLUME.quiet), 0, 1)),
    ),
  ];
}

/** `canAskAgain` is not trusted: on Android it turns false when the question was only dismissed. */
async function askPermission(): Promise<boolean> {
  return (await engine.getPermissionsAsync()).granted || (await engine.requestPermissionsAsync()).granted;
}

/** iOS would answer for the phone's own language, which says nothing of ours. */
function hasSystemRecogniser(): boolean {
  return Platform.OS === 'ios' || engine.isRecognitionAvailable();
}

export function createRecogniser(): Recogniser {
  let subscriptions: { remove(): void }[] = [];
  /** Asked once, because Android starts a service to answer. */
  let packs: Promise<string[]> | undefined;

  return {
    permission: async () => (await engine.getPermissionsAsync()).status,
    askPermission,

    async prepare(region) {
      packs ??= engine.getSupportedLocales({}).then(
        ({ installedLocales }) => installedLocales,
        () => [],
      );
      if (!(await askPermission())) return { type: 'refused', problem: 'denied' };
      const modes = [
        ...onDeviceModes(region, await answerOr([], packs, LOCALES_WAIT_MS)),
        ...(hasSystemRecogniser() ? systemModes(region) : []),
      ];
      return modes.length > 0 ? { type: 'prepared', modes } : { type: 'refused', problem: 'unavailable' };
    },

    start(mode, listener) {
      subscriptions.forEach((subscription) => subscription.remove());
      subscriptions = subscribe(listener);
      engine.start(optionsFor(mode));
    },

    stop: () => engine.stop(),
    abort: () => engine.abort(),
  };
}
