import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { rankVoices } from '@/domain/voices';
import { deviceSynthesiser } from '@/services/voice/synthesiser';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: { setCategoryIOS: jest.fn() } }));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
}));

const onAndroid = Platform.OS === 'android';
const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

async function say() {
  const controller = new AbortController();
  const onWord = jest.fn();
  const utterance = { text: 'Buenos días', locale: 'es-MX', voiceId: 'paulina', rate: 0.8, onWord };
  const end = deviceSynthesiser.say(utterance, controller.signal);
  await pass();
  return { end, controller, onWord, options: Speech.speak.mock.lastCall[1] };
}

beforeEach(() => jest.clearAllMocks());

test('speaks in the given voice, from the loudspeaker even with the silent switch on', async () => {
  const { end, onWord, options } = await say();
  options.onStart();
  options.onBoundary({ charIndex: 7, charLength: 4 });
  options.onDone();

  expect(await end).toBe('done');
  expect(onWord).toHaveBeenCalledWith(7);
  expect(options).toMatchObject({ voice: 'paulina', rate: 0.8, language: onAndroid ? 'es' : 'es-MX' });
  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(Speech.speak.mock.invocationCallOrder[0]);
  expect(ExpoSpeechRecognitionModule.setCategoryIOS.mock.calls).toMatchObject(
    onAndroid ? [] : [[{ category: 'playback' }]],
  );
});

test('a stop is no failure, and what the engine says after it cuts off nothing else', async () => {
  const { end, controller, onWord, options } = await say();
  controller.abort();
  options.onStart();
  options.onBoundary({ charIndex: 0 });
  await pass(60_000);
  options.onError(new Error('interrupted'));

  expect(await end).toBe('stopped');
  expect(onWord).not.toHaveBeenCalled();
  expect(Speech.stop).toHaveBeenCalledTimes(2);
});

test.each([
  ['never starts', false, 'failed'],
  ['never ends', true, 'stopped'],
])('an engine that %s is given up on', async (_, starts, expected) => {
  const { end, options } = await say();
  if (starts) options.onStart();
  await pass(20_000);
  expect(await end).toBe(expected);
});

test.each([
  [
    'com.apple.voice.premium.es-MX.Paulina',
    'com.apple.voice.compact.es-MX.Paulina',
    'com.apple.eloquence.es-MX.Eddy',
  ],
  ['es-us-x-sfb-local', 'es-us-x-sfb-network', 'Spanish (Latin America)+Robosoft'],
])('ranks %s over %s over %s', async (...identifiers) => {
  Speech.getAvailableVoicesAsync.mockResolvedValue(
    identifiers.toReversed().map((identifier) => ({ identifier, language: 'es-MX', quality: 'Default' })),
  );
  expect(rankVoices(await deviceSynthesiser.voices(), 'es-MX').map(({ id }) => id)).toEqual(identifiers);
});

test('a voice list that never arrives counts as not loaded', async () => {
  Speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => undefined));
  const voices = deviceSynthesiser.voices();
  await pass(2_000);
  expect(await voices).toEqual([]);
});
