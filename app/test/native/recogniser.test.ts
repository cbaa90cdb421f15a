// The real adapter, store and machine, over a module that sends events as the library's Swift and Kotlin do.
import { ExpoSpeechRecognitionModule as engine } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createRecogniser } from '@/services/voice/createRecogniser';
import { cancelListening, openMic, stopListening, useListening, voiceLevel } from '@/stores/listening';
import { startWithFakes } from '../fakes';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const onAndroid = Platform.OS === 'android';
const problem = () => useListening.getState().trouble?.problem;
const modesTried = () =>
  engine.start.mock.calls.map(([{ lang, requiresOnDeviceRecognition }]) => [
    lang,
    requiresOnDeviceRecognition,
  ]);
let listeners: Set<{ name: string; listener: (event: unknown) => void }>;
let delivered: string[];

function emit(name: string, event?: object) {
  [...listeners].filter((entry) => entry.name === name).forEach(({ listener }) => listener(event));
}

function failWith(error: string) {
  emit('error', { error });
  emit('end');
}

async function press(language: 'en' | 'es' = 'es') {
  openMic({ id: language, language, onTranscript: (text) => delivered.push(text) });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  listeners = new Set();
  delivered = [];
  Object.assign(engine, {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    getPermissionsAsync: async () => GRANTED,
    requestPermissionsAsync: jest.fn(async () => GRANTED),
    getSupportedLocales: async () => ({ installedLocales: [] }),
    isRecognitionAvailable: () => true,
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
  });
  await startWithFakes((fakes) => Object.assign(fakes, { recogniser: createRecogniser() }));
});

afterEach(() => jest.restoreAllMocks());

test('listens continuously with punctuation, and passes on words and volume', async () => {
  const levels: number[] = [];
  const stopWatching = voiceLevel.listen((level) => levels.push(level));
  await press();
  emit('start');
  [-2, 5.5, 10].forEach((value) => emit('volumechange', { value }));
  emit('result', { isFinal: true, results: [{ transcript: 'Hola.' }] });
  emit('result', { isFinal: false, results: [{ transcript: ' Qué tal' }] });
  stopListening();
  emit('result', { isFinal: true, results: [] });
  failWith('client');
  stopWatching();

  expect(engine.start.mock.calls).toMatchObject([
    [{ continuous: true, interimResults: true, addsPunctuation: true }],
  ]);
  expect(engine.requestPermissionsAsync).not.toHaveBeenCalled();
  expect([delivered, levels, problem()]).toEqual([['Hola. Qué tal'], [0, 0.5, 1], undefined]);
});

test('prefers the region’s pack on the phone, and falls back when that is refused', async () => {
  engine.getSupportedLocales = async () => ({ installedLocales: ['en-US', 'es-ES', 'es-CL', 'es-US'] });
  await press();
  failWith(onAndroid ? 'language-not-supported' : 'service-not-allowed');

  expect(modesTried()).toEqual([
    ['es-US', true],
    ['es-MX', false],
  ]);
  expect(problem()).toBeUndefined();
});

test.each([
  ['fails', () => Promise.reject(new Error('error_14'))],
  ['never comes', () => new Promise(() => undefined)],
])('still listens when the list of packs %s', async (_, getSupportedLocales) => {
  engine.getSupportedLocales = getSupportedLocales;
  await press();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(modesTried()).toEqual([['es-MX', false]]);
});

test('only Android is believed when it says that it has no recogniser', async () => {
  engine.isRecognitionAvailable = () => false;
  await press();
  expect([problem(), modesTried().length]).toEqual(onAndroid ? ['unavailable', 0] : [undefined, 1]);
});

test.each([
  [32, false],
  [33, onAndroid],
])('at system version %d, asks for words without asterisks: %s', async (version, asks) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  await press();
  expect('androidIntentOptions' in engine.start.mock.calls[0][0]).toBe(asks);
});

test.each([
  [true, undefined],
  [false, 'denied'],
])('after a dismissed question the system is asked again, and a yes is %s', async (granted, expected) => {
  engine.getPermissionsAsync = async () => ({ status: 'denied', granted: false, canAskAgain: false });
  engine.requestPermissionsAsync.mockResolvedValue({ granted });
  await press();
  expect(engine.start).toHaveBeenCalledTimes(Number(granted));
  expect(problem()).toBe(expected);
});

test.each([
  ['no-speech', 'nothingHeard'],
  ['speech-timeout', 'nothingHeard'],
  ['service-not-allowed', 'unavailable'],
  ['audio-capture', 'busy'],
  ['busy', 'busy'],
  ['interrupted', 'interrupted'],
  ['network', 'network'],
  ['too-many-requests', 'failed'],
])('the error %s is told as %s', async (error, expected) => {
  await press();
  failWith(error);
  expect(problem()).toBe(expected);
});

test('an error that no end follows still closes the session', async () => {
  await press();
  emit('error', { error: 'not-allowed' });
  await jest.advanceTimersByTimeAsync(1_000);
  expect(useListening.getState()).toMatchObject({ session: null, locked: true });
});

test('the late echoes of an abort do not end the next speaker’s turn', async () => {
  await press('en');
  cancelListening();
  emit('end');
  await press('es');
  failWith('aborted');
  emit('start');
  emit('result', { isFinal: true, results: [{ transcript: 'Hola' }] });
  emit('end');

  expect([delivered, problem()]).toEqual([['Hola'], undefined]);
});

test('a mic that opens after it was cancelled is closed again', async () => {
  await press();
  cancelListening();
  emit('end');
  emit('start');
  expect(engine.abort).toHaveBeenCalledTimes(2);
});
