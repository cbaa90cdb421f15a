import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { changeSettings } from '@/stores/settings';
import { pass } from '../support/render';
import {
  button,
  input,
  openTranslate,
  press,
  resultCard,
  savedEntries,
  savedTexts,
  say,
  type,
} from './driver';

test('Copy puts the translation on the clipboard, or says that it could not', async () => {
  const { clipboard } = await openTranslate();
  await type('How much does it cost?');
  await press('Copy');
  expect(clipboard.text).toBe('¿Cuánto cuesta?');
  expect(screen.getByText('Copied')).toBeOnTheScreen();

  clipboard.write = async () => false;
  await press('Copy');
  expect(screen.getByText(/Couldn’t copy/)).toBeOnTheScreen();
});

test('tú or usted shows only where it matters, translates again and is remembered', async () => {
  const { translator, preferences } = await openTranslate();
  translator.details.set('Can you help me?', { formalityMatters: true });
  await type('hello');
  expect(screen.queryByRole('radio')).toBeNull();

  await type('Can you help me?');
  await press('Translate');
  expect(screen.getByRole('radio', { name: 'usted' })).toBeChecked();
  await pass(120_000);
  translator.answers.set('Can you help me?', '¿Puedes ayudarme?');
  await press('tú', 'radio');

  expect(translator.calls.at(-1)?.formality).toBe('informal');
  expect(preferences.values.get('lorito.settings')).toContain('"formality":"informal"');
  expect(await savedEntries()).toMatchObject([{ targetText: '¿Puedes ayudarme?' }, { sourceText: 'hello' }]);
});

test('the Spanish region in Settings goes with the request', async () => {
  const { translator } = await openTranslate();
  await type('juice');
  act(() => changeSettings({ esVoice: 'es-ES' }));
  await press('Translate');
  expect(translator.calls.map(({ region }) => region)).toEqual(['es-MX', 'es-ES']);
});

test('"Looks like Spanish" turns the pair round, keeps the input and replaces the wrong entry', async () => {
  await openTranslate(({ translator }) => translator.details.set('¿Cuánto cuesta?', { looksLike: 'es' }));
  await type('¿Cuánto cuesta?');
  await press('Looks like Spanish');

  expect(input()).toHaveDisplayValue('¿Cuánto cuesta?');
  expect(button('From Spanish')).toBeOnTheScreen();
  expect(screen.queryByText('Looks like Spanish')).toBeNull();
  expect(await savedEntries()).toMatchObject([{ sourceLang: 'es', targetText: 'How much is it?' }]);
});

describe('"Check it in English"', () => {
  test('translates the result back, saves nothing, and goes with its result', async () => {
    await openTranslate();
    await type('How much does it cost?');
    await press('Check it in English');
    expect(resultCard().getByText('How much is it?')).toBeOnTheScreen();
    expect(await savedTexts()).toHaveLength(1);

    await type('hello');
    expect(screen.queryByText('How much is it?')).toBeNull();
  });

  test('offers Retry on a failure, and is cancelled by typing', async () => {
    const { translator } = await openTranslate();
    await type('hello');
    translator.failure = 'server';
    await press('Check it in English');
    expect(button('Copy')).toBeEnabled();

    translator.delayMs = 1_000;
    await press('Retry');
    await type('hello there', 0);
    expect(translator.calls[2].signal?.aborted).toBe(true);
  });
});

test('a word shows its meanings, with article, gender, region, example and false friend', async () => {
  const { translator, synthesiser } = await openTranslate();
  const example = { en: 'A red carpet.', es: 'Una alfombra roja.' };
  translator.details.set('carpet', {
    entries: [
      {
        headword: 'carpet',
        partOfSpeech: 'noun',
        falseFriend: { en: 'Carpeta is a folder.', es: 'Carpeta es folder.' },
        senses: [
          { translation: 'alfombra', gender: 'feminine', article: 'la', example },
          { translation: 'moqueta', regions: ['spain'], label: { en: 'fitted', es: 'fija' } },
        ],
      },
    ],
  });
  await type('carpet');

  const card = within(screen.getByLabelText('Meanings'));
  for (const text of [
    'noun',
    'la alfombra',
    'fem.',
    example.es,
    'Spain',
    'fitted',
    'False friend: Carpeta is a folder.',
  ]) {
    expect(card.getByText(text)).toBeOnTheScreen();
  }
  await press('Pronounce la alfombra');
  expect(synthesiser.spoken).toMatchObject([{ text: 'la alfombra', locale: 'es-MX' }]);
});

test("show-large warns in the reader's language, and Android's Back closes it", async () => {
  const { translator } = await openTranslate();
  translator.details.set('Take 5 mg', { warnings: [{ kind: 'dose', excerpt: '5 mg' }] });
  await type('Take 5 mg');
  await press('Show large');
  expect(screen.getByText('Revisar la dosis: 5 mg')).toBeOnTheScreen();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Revisar la dosis: 5 mg')).toBeNull();
  expect(screen.getByText('Check the dose: 5 mg')).toBeOnTheScreen();
});

describe('a transcript', () => {
  test('fills the input, is translated at once, spoken and saved as voice', async () => {
    const { synthesiser } = await openTranslate();
    await say('How much does it cost?');
    expect(input()).toHaveDisplayValue('How much does it cost?');
    expect(synthesiser.texts).toEqual(['¿Cuánto cuesta?']);
    expect(button('Stop speaking')).toBeOnTheScreen();
    expect(await savedEntries()).toMatchObject([{ sourceType: 'voice' }]);

    await type('How much does it cost today?');
    expect(synthesiser.texts).toHaveLength(1);
    expect(await savedEntries()).toMatchObject([{ sourceType: 'text' }, { sourceType: 'voice' }]);
  });

  test.each([
    ['with auto-speak off', async () => act(() => changeSettings({ autoSpeak: false }))],
    ['once the screen is left', () => press('History', 'tab')],
  ])('is not spoken %s', async (_, meanwhile) => {
    const { synthesiser } = await openTranslate(({ translator }) => (translator.delayMs = 500));
    await say('hello');
    await meanwhile();
    await pass(500);
    expect(await savedTexts()).toEqual(['hello']);
    expect(synthesiser.texts).toEqual([]);
  });

  test('is still voice after a Retry', async () => {
    const { synthesiser, translator } = await openTranslate(
      ({ translator }) => (translator.failure = 'server'),
    );
    await say('hello');
    translator.failure = null;
    await press('Retry');
    expect(synthesiser.texts).toEqual(['es(hello)']);
    expect(await savedEntries()).toMatchObject([{ sourceType: 'voice' }]);
  });
});

test('the original can be read aloud too', async () => {
  const { synthesiser } = await openTranslate();
  await type('hello');
  await press('Read the original aloud');
  expect(synthesiser.spoken).toMatchObject([{ text: 'hello', locale: 'en-US' }]);
});
