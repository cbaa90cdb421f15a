import fc from 'fast-check';
import { LONGEST_UTTERANCE, splitIntoUtterances } from '@/domain/utterances';
import { changeSettings, loadSettings, useSettings } from '@/stores/settings';
import { speak, stopSpeaking, useSpeech } from '@/stores/speech';
import { dismissToast, useToast } from '@/stores/toast';
import { startWithFakes } from '../fakes';
import { voice } from '../fakes/synthesiser';

const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const toast = () => useToast.getState().toast?.message;
const piecesOf = (text: string) => splitIntoUtterances(text).map(({ start, end }) => text.slice(start, end));
const withVoices = (...installed) => startWithFakes(({ synthesiser }) => (synthesiser.installed = installed));

async function say(text = 'Hola', options = {}) {
  void speak(text, 'es', options);
  await pass();
}

describe('the voice', () => {
  test.each([
    [['es-ES', 'es-AR', 'es-419', 'es-US', 'es-MX'], 'es-MX'],
    [['es-ES', 'es-AR', 'es-419', 'es_us'], 'es_us'],
    [['es-ES', 'es-AR', 'es-419'], 'es-419'],
    [['es-ES', 'es-AR', 'en-US'], 'es-AR'],
  ])('for Latin America, among %j, is %s, with no notice', async (locales, chosen) => {
    const { synthesiser } = await withVoices(...locales.map((locale) => voice(locale)));
    await say();
    expect([synthesiser.spoken[0].locale, toast()]).toEqual([chosen, undefined]);
  });

  test('is a natural one on the phone itself, and the next best when that fails', async () => {
    const { synthesiser } = await withVoices(
      voice('es-MX', { id: 'robot', quality: 'novelty' }),
      voice('es-MX', { id: 'online', quality: 'enhanced', remote: true }),
      voice('es-MX', { id: 'plain' }),
      voice('es-MX', { id: 'enhanced', quality: 'enhanced' }),
    );
    for (const expected of ['enhanced', 'plain', 'online']) {
      await say();
      expect(synthesiser.spoken.at(-1).voiceId).toBe(expected);
      synthesiser.brokenVoices.push(expected);
    }
    await say();
    expect([toast(), useSpeech.getState().reading]).toEqual([expect.stringMatching(/^Couldn’t read/), null]);
  });

  test('falls back to another region, with a notice that is not repeated even after a restart', async () => {
    const { synthesiser } = await withVoices(voice('es-ES'));
    await say();
    expect(synthesiser.spoken[0].locale).toBe('es-ES');
    expect(toast()).toMatch(/^No Latin American voice/);

    dismissToast();
    useSettings.setState(useSettings.getInitialState(), true);
    await loadSettings();
    await say();
    expect(toast()).toBeUndefined();
  });

  test('a list that has not loaded yet does not spend the notice', async () => {
    const { synthesiser } = await withVoices();
    await say();
    expect(synthesiser.spoken[0]).toMatchObject({ locale: 'es-MX', voiceId: undefined });
    expect(toast()).toBeUndefined();

    synthesiser.installed = [voice('es-ES')];
    await say();
    expect(toast()).toMatch(/^No Latin American voice/);
  });

  test('Spanish is never read in an English voice', async () => {
    const { synthesiser } = await withVoices(voice('en-US'), voice('et-EE'));
    await say();
    expect([synthesiser.texts, toast()]).toEqual([[], expect.stringMatching(/^No Spanish voice/)]);
  });
});

test.each([
  [1.5, 0.6],
  [0.5, 0.3],
])('at the rate %d the slow button speaks at %d', async (speechRate, slow) => {
  const { synthesiser } = await startWithFakes();
  changeSettings({ speechRate });
  await say();
  await say('Hola', { slow: true });
  expect(synthesiser.spoken.map(({ rate }) => rate)).toEqual([speechRate, slow]);
});

test('5,000 characters are read to the end, a sentence at a time', async () => {
  const { synthesiser } = await startWithFakes();
  await say('Tome una pastilla diaria. '.repeat(200).trim());
  await pass(200_000);
  expect(synthesiser.texts).toEqual(Array(200).fill('Tome una pastilla diaria.'));
  expect(useSpeech.getState().reading).toBeNull();
});

test('the word being said is found in the whole text, and Stop drops the sentences to come', async () => {
  const { synthesiser } = await startWithFakes();
  const text = '👋 Buenos días. ¿Puede ayudarme? Gracias.';
  await say(text);
  await pass(1_000);
  const words = [0, 7].map((index) => {
    synthesiser.spoken[1].onWord(index);
    const { start, end } = useSpeech.getState().word;
    return text.slice(start, end);
  });
  expect(words).toEqual(['Puede', 'ayudarme']);

  stopSpeaking();
  await pass(5_000);
  expect([synthesiser.spoken.length, toast()]).toEqual([2, undefined]);
});

test('nothing is said while the app is in the background', async () => {
  const { synthesiser, system } = await startWithFakes();
  await say();
  system.setForeground(false);
  await say('Adiós');
  expect(synthesiser).toMatchObject({ texts: ['Hola'], speaking: false });
});

describe('cutting a text into utterances', () => {
  test.each([
    [['La Dra. López cobra 3.50 a las 9 a. m. en punto. ', '¿Viene?']],
    [['Lista\n', '- Pan\n\n', 'Una línea\npartida']],
  ])('gives %j', (pieces) => {
    expect(piecesOf(pieces.join(''))).toEqual(pieces);
  });

  test('loses nothing, splits no character, and keeps every piece short', () => {
    const bits = fc.constantFrom(
      'Hola',
      'sí',
      ' ',
      '. ',
      ', ',
      '\n',
      '¿',
      '? ',
      '3.5',
      'x'.repeat(151),
      '😀'.repeat(90),
    );
    const property = fc.property(fc.array(bits, { maxLength: 60, size: 'max' }), (parts) => {
      const text = parts.join('');
      const pieces = piecesOf(text);
      expect(pieces.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(pieces.filter((piece) => piece.length > LONGEST_UTTERANCE || !piece.isWellFormed())).toEqual([]);
    });
    fc.assert(property, { seed: 4 });
  });
});
