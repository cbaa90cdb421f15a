// A headless Chromium has no voices. This stands in for its speechSynthesis, and records what is said.
import type { Page } from '@playwright/test';
import { runBeforeApp } from './init-script';

export interface SpokenUtterance {
  text: string;
  /** The locale of the voice that said it. */
  voice?: string;
  rate: number;
  /** The page's `performance.now()` at the `start` event. */
  startedAt: number;
  finished: boolean;
}

const DEFAULTS = { locales: ['en-US', 'en-GB', 'es-ES', 'es-MX'], msPerWord: 30 };

declare global {
  interface Window {
    spokenUtterances: SpokenUtterance[];
  }
}

function install({ locales, msPerWord }: typeof DEFAULTS) {
  const voices = locales.map((lang) => ({ lang, name: lang, voiceURI: `Voice ${lang}`, localService: true }));
  const spokenUtterances: SpokenUtterance[] = [];
  const queue: SpeechSynthesisUtterance[] = [];
  let timer: ReturnType<typeof setTimeout>;

  function emit(utterance: SpeechSynthesisUtterance, type: string, details = {}) {
    Reflect.get(utterance, `on${type}`)?.(Object.assign(new Event(type), details));
  }

  function sayNext() {
    const [utterance] = queue;
    const { text, voice, rate } = utterance;
    const record = { text, voice: voice?.lang, rate, startedAt: performance.now(), finished: false };
    const words = [...text.matchAll(/\S+/g)];
    spokenUtterances.push(record);
    emit(utterance, 'start');

    (function sayWord() {
      const word = words.shift();
      if (word) {
        timer = setTimeout(sayWord, msPerWord);
        return emit(utterance, 'boundary', { name: 'word', charIndex: word.index });
      }
      record.finished = true;
      queue.shift();
      if (queue.length > 0) timer = setTimeout(sayNext);
      emit(utterance, 'end');
    })();
  }

  const speechSynthesis = {
    getVoices: () => voices,
    speak(utterance: SpeechSynthesisUtterance) {
      if (queue.push(utterance) === 1) timer = setTimeout(sayNext);
    },
    cancel() {
      clearTimeout(timer);
      for (const utterance of queue.splice(0)) emit(utterance, 'error', { error: 'interrupted' });
    },
  };
  // The real class accepts only the browser's own voices.
  function SpeechSynthesisUtterance(text = '') {
    return { text, rate: 1 };
  }

  Object.defineProperty(window, 'speechSynthesis', { value: speechSynthesis });
  Object.assign(window, { spokenUtterances, SpeechSynthesisUtterance });
}

/** Call before opening the app. */
export async function standInSynthesiser(page: Page, options: Partial<typeof DEFAULTS> = {}) {
  await runBeforeApp(page, install, { ...DEFAULTS, ...options });
  return { spoken: () => page.evaluate(() => window.spokenUtterances) };
}
