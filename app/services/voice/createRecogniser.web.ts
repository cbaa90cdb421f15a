// This is the browser's own class. The library's wrapper passes on only the first of several results in an event.
import { ExpoWebSpeechRecognition } from 'expo-speech-recognition';
import { systemModes } from '@/domain/listening/modes';
import { errorEvent, type Recogniser, type RecognitionListener } from './recogniser';

/** A browser's recogniser tells no volume, so each new word counts as this loud. */
const LEVEL_OF_A_WORD = 0.85;

/** Null in a browser that does not tell. */
async function permissionStatus(): Promise<PermissionStatus | null> {
  return navigator.permissions?.query({ name: 'microphone' }).catch(() => null) ?? null;
}

/** Each event lists the whole run so far: its finals first, then the guesses that follow them. */
function resultReader({ onEvent, onLevel }: RecognitionListener): (event: SpeechRecognitionEvent) => void {
  let finalsRead = 0;
  return ({ results }) => {
    const unread = Array.from(results).slice(finalsRead);
    const guesses = unread.filter(({ isFinal }) => !isFinal).map((result) => result[0].transcript.trim());
    for (const result of unread.filter(({ isFinal }) => isFinal)) {
      finalsRead += 1;
      onEvent({ type: 'heard', text: result[0].transcript, isFinal: true });
    }
    onEvent({ type: 'heard', text: guesses.join(' '), isFinal: false });
    onLevel(LEVEL_OF_A_WORD);
  };
}

export function createRecogniser(): Recogniser {
  let run: ExpoWebSpeechRecognition | undefined;

  return {
    async permission() {
      const state = (await permissionStatus())?.state ?? 'prompt';
      // Over plain HTTP a browser says "denied", though no setting would help.
      return state === 'prompt' || !isSecureContext ? 'undetermined' : state;
    },

    async askPermission() {
      if (!ExpoWebSpeechRecognition || (await permissionStatus())?.state !== 'prompt') return;
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
      stream?.getTracks().forEach((track) => track.stop());
    },

    onPermissionChange: (listener) =>
      void permissionStatus().then((status) => status?.addEventListener('change', listener)),

    // The recogniser asks for the microphone itself as it starts.
    async prepare(region) {
      if (!isSecureContext) return { type: 'refused', problem: 'insecure' };
      if (!ExpoWebSpeechRecognition) return { type: 'refused', problem: 'unsupportedBrowser' };
      return { type: 'prepared', modes: systemModes(region) };
    },

    start({ locale }, listener) {
      if (run) run.onstart = run.onresult = run.onerror = run.onend = null;
      run = new ExpoWebSpeechRecognition();
      run.lang = locale;
      run.interimResults = true;
      // When continuous, Chrome on Android marks every guess as final, so that words come many times over.
      run.continuous = !navigator.userAgent.includes('Android');
      run.onstart = () => listener.onEvent({ type: 'started' });
      run.onresult = resultReader(listener);
      run.onerror = ({ error }: SpeechRecognitionErrorEvent) => listener.onEvent(errorEvent(error));
      run.onend = () => listener.onEvent({ type: 'ended' });
      run.start();
    },

    stop: () => run?.stop(),
    abort: () => run?.abort(),
  };
}
