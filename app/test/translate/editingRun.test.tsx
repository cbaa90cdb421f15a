import { act, screen } from '@testing-library/react-native';
import { changeSettings, useSettings } from '@/stores/settings';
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

const QUESTION = 'where is the bus stop';

describe('one run of editing owns one history entry', () => {
  test('a pause in the typing leaves one entry, however long it is', async () => {
    await openTranslate();
    await type('where is', 90_000);
    await type(QUESTION);
    await press('Translate');
    expect(await savedTexts()).toEqual([QUESTION]);
  });

  test.each([
    ['×', () => press('Clear text')],
    ['Translate', () => press('Translate')],
    ['swap', () => press('Swap languages').then(() => press('Swap languages'))],
    ['a chip', () => type('').then(() => press('where is'))],
    ['voice input', () => say('where is it')],
    ['leaving the screen', () => press('History', 'tab').then(() => press('Translate', 'tab'))],
  ])('%s ends the run', async (_, endRun) => {
    await openTranslate();
    await type('where is');
    await endRun();
    await type(QUESTION);
    expect(await savedTexts()).toEqual(expect.arrayContaining([QUESTION, 'where is']));
  });

  test('unrelated text starts its own entry, even with the same first letters', async () => {
    await openTranslate();
    await type(QUESTION);
    await type('w');
    await type('what');
    await type('what time is it');
    expect(await savedTexts()).toEqual(['what time is it', QUESTION]);
  });

  test('text typed just before leaving still belongs to its run', async () => {
    await openTranslate();
    await type('where is');
    await type(QUESTION, 0);
    await press('History', 'tab');
    await pass(600);
    expect(await savedTexts()).toEqual([QUESTION]);
  });

  test('backspacing to empty never overwrites the entry with a fragment', async () => {
    await openTranslate();
    for (let length = QUESTION.length; length >= 0; length--) {
      await type(QUESTION.slice(0, length));
      expect(await savedTexts()).toEqual([QUESTION]);
    }
    await type('where is the bus station');
    expect(await savedTexts()).toHaveLength(2);
  });

  test('a shortened text is saved once the run ends on it', async () => {
    await openTranslate();
    await type(`${QUESTION}p`);
    await type(QUESTION);
    await press('History', 'tab');
    expect(await savedTexts()).toEqual([QUESTION]);
  });

  test('a starred entry is never rewritten', async () => {
    await openTranslate();
    await type('where is');
    await press('Star');
    await type(QUESTION);
    expect(await savedEntries()).toMatchObject([
      { sourceText: QUESTION, starred: false },
      { sourceText: 'where is', starred: true },
    ]);
    expect(button('Star')).toBeEnabled();
  });

  test('the 60 s rule applies on top, without handing over the earlier entry', async () => {
    await openTranslate();
    await type(QUESTION);
    await press('Clear text');
    await type('where is');
    await type(QUESTION);
    expect(await savedTexts()).toEqual([QUESTION]);

    await type(`${QUESTION} for the airport`);
    expect(await savedTexts()).toEqual([`${QUESTION} for the airport`, QUESTION]);
  });

  test('translating the same text again makes a second entry only after 60 s', async () => {
    await openTranslate();
    await type(QUESTION, 0);
    await press('Translate');
    await pass(59_999);
    await press('Translate');
    expect(await savedTexts()).toHaveLength(1);
    await pass(1);
    await press('Translate');
    expect(await savedTexts()).toHaveLength(2);
  });
});

describe('saving', () => {
  test('the star goes on and off the one entry', async () => {
    await openTranslate();
    await type('hello');
    await press('Star');
    expect(await savedEntries()).toMatchObject([{ starred: true, starredAt: new Date().toISOString() }]);
    await press('Remove star');
    expect(await savedEntries()).toMatchObject([{ starred: false, starredAt: null }]);
  });

  test('with Save history off nothing is written, and the star offers to turn it on', async () => {
    await openTranslate();
    act(() => changeSettings({ saveHistory: false }));
    await type('hello');
    await press('Star');
    expect(await savedEntries()).toEqual([]);

    await press('Turn on and save');
    expect(useSettings.getState().saveHistory).toBe(true);
    expect(await savedEntries()).toMatchObject([{ sourceText: 'hello', starred: true }]);
  });

  test('a full disk gets a message, and costs neither the translation nor earlier entries', async () => {
    const { sqlite } = await openTranslate();
    await type('hello');
    sqlite.failure = 'database or disk is full';
    await type('hello there');
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(resultCard().getByText('es(hello there)')).toBeOnTheScreen();

    sqlite.failure = null;
    expect(await savedTexts()).toEqual(['hello']);
  });

  test('the four latest entries are chips that show their stored translation and warning offline', async () => {
    const { translator, network } = await openTranslate();
    translator.details.set('tome 5 mg', { warnings: [{ kind: 'dose', excerpt: '5 mg' }] });
    for (const text of ['one', 'tome 5 mg', 'three', 'cuatro', 'five']) {
      await type(text);
      await press('Clear text');
      await press('Swap languages');
    }
    await press('Swap languages');
    act(() => network.setOnline(false));
    expect(screen.queryByText('one')).toBeNull();

    await press('tome 5 mg');
    await pass(1_000);
    expect(input()).toHaveDisplayValue('tome 5 mg');
    expect(button('From Spanish')).toBeOnTheScreen();
    expect(resultCard().getByText('en(tome 5 mg)')).toBeOnTheScreen();
    expect(resultCard().getByText('Check the dose: 5 mg')).toBeOnTheScreen();
    expect(button('Copy')).toBeEnabled();
    expect(translator.calls).toHaveLength(5);
    expect(await savedTexts()).toHaveLength(5);
  });
});
