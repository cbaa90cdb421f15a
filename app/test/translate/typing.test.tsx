import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Answer } from '@/components/translate/Answer';
import { InputCard } from '@/components/translate/InputCard';
import { LanguageBar } from '@/components/translate/LanguageBar';
import { Welcome } from '@/components/translate/Welcome';
import { changeSettings } from '@/stores/settings';
import { dataWiped } from '@/stores/signals';
import { startWithFakes } from '../fakes';
import { pass, renderInShell } from '../support/render';
import { button, input, openTranslate, press, resultCard, savedEntries, savedTexts, type } from './driver';

const CUT = /cut to 5,000 characters/;

describe('typing', () => {
  test('translates the trimmed text 600 ms after the last keystroke, announces it and saves it', async () => {
    const { translator, system } = await openTranslate();
    await type('How much', 599);
    await type('  How much does it cost?\n', 599);
    expect(translator.calls).toEqual([]);

    await pass(1);
    expect(translator.calls).toMatchObject([
      { texts: ['How much does it cost?'], source: 'en', target: 'es' },
    ]);
    expect(resultCard().getByText('¿Cuánto cuesta?')).toHaveProp('accessibilityLanguage', 'es');
    expect(system.announced).toEqual(['¿Cuánto cuesta?']);
    expect(await savedEntries()).toMatchObject([{ targetText: '¿Cuánto cuesta?', sourceType: 'text' }]);
  });

  test('Translate sends at once, and only once', async () => {
    const { translator } = await openTranslate();
    await type('hello', 0);
    await press('Translate');
    expect(translator.calls).toHaveLength(1);
    await pass(2_000);
    expect(translator.calls).toHaveLength(1);
  });

  test('white space alone sends nothing, and neither does adding it', async () => {
    const { translator } = await openTranslate();
    await type(' \n\t\u00a0');
    expect(translator.calls).toEqual([]);
    await type('hello');
    await type('hello ');
    expect(translator.calls).toHaveLength(1);
    expect(button('Copy')).toBeEnabled();
  });

  test('a result that no longer matches stays, with its actions off', async () => {
    await openTranslate();
    await type('hello');
    await type('hello there', 0);
    expect(resultCard().getByText('es(hello)')).toBeOnTheScreen();
    for (const action of resultCard().getAllByRole('button')) expect(action).toBeDisabled();

    await pass(600);
    for (const action of resultCard().getAllByRole('button')) expect(action).toBeEnabled();
  });

  test('a new request cancels the last, whose late reply is neither shown nor saved', async () => {
    const { translator } = await openTranslate();
    translator.delayMs = 5_000;
    await type('slow');
    translator.delayMs = 0;
    await type('quick', 6_000);

    expect(translator.calls[0].signal?.aborted).toBe(true);
    expect(resultCard().getByText('es(quick)')).toBeOnTheScreen();
    expect(await savedTexts()).toEqual(['quick']);
  });

  test.each([
    ['×', () => press('Clear text')],
    ['Delete all data', () => act(async () => dataWiped.emit())],
  ])('%s empties the screen and drops the reply on its way', async (_, clear) => {
    await openTranslate(({ translator }) => (translator.delayMs = 1_000));
    await type('hello');
    await clear();
    await pass(2_000);

    expect(input()).toHaveDisplayValue('');
    expect(screen.queryByLabelText('Translation')).toBeNull();
    expect(await savedTexts()).toEqual([]);
  });

  test('a keystroke redraws nothing but the input', async () => {
    await startWithFakes();
    const onRender = jest.fn();
    await renderInShell(
      <>
        <InputCard onTypingChange={jest.fn()} />
        <Profiler id="rest" onRender={onRender}>
          <LanguageBar />
          <Answer />
          <Welcome />
        </Profiler>
      </>,
    );
    const long = 'word '.repeat(990);
    await type(long);
    await type(`${long}a`, 100);
    onRender.mockClear();

    await type(`${long}ab`, 100);
    await type(`${long}abc`, 100);
    expect(screen.getByText('4,953 / 5,000')).toBeOnTheScreen();
    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('the limit', () => {
  test('counts code points, and is applied in code with a toast', async () => {
    await openTranslate();
    expect(input().props.maxLength).toBeUndefined();
    await type('🦜'.repeat(5_000), 0);
    expect(screen.getByText('5,000 / 5,000')).toBeOnTheScreen();
    expect(screen.queryByText(CUT)).toBeNull();

    await type('🦜'.repeat(5_001), 0);
    expect(input().props.value).toBe('🦜'.repeat(5_000));
    expect(screen.getByText(CUT)).toBeOnTheScreen();
  });

  test('Paste is cut too, and translates at once', async () => {
    const { translator } = await openTranslate(({ clipboard }) => (clipboard.text = 'a\r\n'.repeat(3_000)));
    await press('Paste');
    expect(translator.calls[0].texts).toEqual(['a\n'.repeat(2_500).trim()]);
    expect(screen.getByText(CUT)).toBeOnTheScreen();
  });

  test('Paste says so when there is nothing to paste', async () => {
    await openTranslate();
    await press('Paste');
    expect(screen.getByText(/Nothing to paste/)).toBeOnTheScreen();
  });

  test('a swapped-in result that is too long is cut with the same toast', async () => {
    await openTranslate(({ translator }) => translator.answers.set('long', 'x'.repeat(5_200)));
    await type('long');
    await press('Swap languages');
    expect(input().props.value).toHaveLength(5_000);
    expect(screen.getByText(CUT)).toBeOnTheScreen();
  });
});

describe('swap', () => {
  test('moves the result into the input, translates it back and remembers the pair', async () => {
    const { haptics, preferences } = await openTranslate();
    await type('How much does it cost?');
    await press('Swap languages');

    expect(button('From Spanish')).toBeOnTheScreen();
    expect(input()).toHaveDisplayValue('¿Cuánto cuesta?');
    expect(resultCard().getByText('How much is it?')).toBeOnTheScreen();
    expect(haptics.tap).toHaveBeenCalledTimes(1);
    expect(JSON.parse(preferences.values.get('lorito.settings')!).lastPair).toEqual({
      source: 'es',
      target: 'en',
    });
  });

  test.each([
    ['before a result', () => type('hola amigo', 0)],
    ['under an outdated result', () => type('hola').then(() => type('hola amigo', 0))],
    ['after a failure', (translator) => ((translator.failure = 'server'), type('hola amigo'))],
  ])('keeps the input %s', async (_, arrange) => {
    const { translator } = await openTranslate();
    await arrange(translator);
    await press('Swap languages');
    expect(input()).toHaveDisplayValue('hola amigo');
    expect(translator.calls.at(-1)).toMatchObject({ texts: ['hola amigo'], source: 'es', target: 'en' });
  });

  test('sends a request even where the text is unchanged, but none for no text', async () => {
    const { translator } = await openTranslate(({ translator }) => translator.answers.set('taxi', 'taxi'));
    await press('Swap languages');
    await type('taxi');
    await press('Swap languages');
    expect(translator.calls.map(({ source }) => source)).toEqual(['es', 'en']);
  });

  test('text left here keeps its language when another screen turns the pair round', async () => {
    await openTranslate();
    await type('hello');
    await press('History', 'tab');
    act(() => changeSettings({ lastPair: { source: 'es', target: 'en' } }));
    await press('Translate', 'tab');
    expect(button('From English')).toBeOnTheScreen();
  });
});
