// Chromium recognises no speech without Google's service. This stands in for its SpeechRecognition class.
import type { Page } from '@playwright/test';
import { runBeforeApp } from './init-script';

export interface RecognitionRun {
  lang: string;
  /** The page's `performance.now()` at the `end` event. Null while the mic is open. */
  endedAt: number | null;
}

interface Phrase {
  text: string;
  isFinal?: boolean;
}

interface Options {
  /** A Web Speech error code that every start meets, such as `not-allowed`. */
  refusal?: string;
}

declare global {
  interface Window {
    recogniserStandIn: Options & {
      runs: RecognitionRun[];
      mic?: { hear(phrases: Phrase[]): void; fail(error: string): void; end(): void };
    };
  }
}

function install(options: Options) {
  const standIn: Window['recogniserStandIn'] = { ...options, runs: [] };

  function SpeechRecognition() {
    const target = Object.assign(new EventTarget(), { lang: '', start, stop, abort: () => setTimeout(end) });
    const run: RecognitionRun = { lang: '', endedAt: null };
    let heard: Phrase[] = [];

    function emit(type: string, details = {}) {
      const event = Object.assign(new Event(type), details);
      target.dispatchEvent(event);
      Reflect.get(target, `on${type}`)?.(event);
    }

    function hear(phrases: Phrase[]) {
      const finals = heard.filter(({ isFinal }) => isFinal);
      heard = [...finals, ...phrases];
      const results = heard.map(({ text, isFinal = false }, index) =>
        Object.assign([{ transcript: index > 0 ? ` ${text}` : text, confidence: 0.9 }], { isFinal }),
      );
      emit('result', { resultIndex: finals.length, results });
    }

    function end() {
      if (run.endedAt !== null) return;
      run.endedAt = performance.now();
      standIn.mic = undefined;
      emit('end');
    }

    function fail(error: string) {
      emit('error', { error, message: '' });
      end();
    }

    function start() {
      if (standIn.runs.some(({ endedAt }) => endedAt === null))
        throw new Error('Two mics were open at once.');
      standIn.runs.push(Object.assign(run, { lang: target.lang }));
      setTimeout(() => {
        if (standIn.refusal) return fail(standIn.refusal);
        standIn.mic = { hear, fail, end };
        emit('start');
      });
    }

    function stop() {
      setTimeout(() => {
        const guesses = heard.filter(({ isFinal }) => !isFinal);
        if (guesses.length > 0 && run.endedAt === null)
          hear(guesses.map(({ text }) => ({ text, isFinal: true })));
        end();
      });
    }

    return target;
  }

  Object.assign(window, {
    recogniserStandIn: standIn,
    SpeechRecognition,
    webkitSpeechRecognition: SpeechRecognition,
  });
}

/** Call before opening the app. Each way of talking first waits for the app to open a mic. */
export async function standInRecogniser(page: Page, options: Options = {}) {
  await runBeforeApp(page, install, options);
  if (!options.refusal) await page.context().grantPermissions(['microphone']);
  const openMic = () => page.waitForFunction(() => window.recogniserStandIn.mic!);
  return {
    /** One result event. Its phrases replace the guesses of the last, and follow its finals. */
    hear: async (...phrases: Phrase[]) => (await openMic()).evaluate((mic, all) => mic.hear(all), phrases),

    /** A whole sentence, word by word and then as a final. Silence follows. */
    say: async (sentence: string) =>
      (await openMic()).evaluate((mic, text) => {
        text
          .split(' ')
          .forEach((_, index, words) => mic.hear([{ text: words.slice(0, index + 1).join(' ') }]));
        mic.hear([{ text, isFinal: true }]);
      }, sentence),

    fail: async (error: string) => (await openMic()).evaluate((mic, code) => mic.fail(code), error),
    endByItself: async () => (await openMic()).evaluate((mic) => mic.end()),
    stopRefusing: () => page.evaluate(() => delete window.recogniserStandIn.refusal),
    runs: () => page.evaluate(() => window.recogniserStandIn.runs),
  };
}

/** Makes the browser one with no recogniser, such as Firefox. */
export async function removeRecogniser(page: Page) {
  await page.addInitScript('delete window.SpeechRecognition; delete window.webkitSpeechRecognition;');
}
