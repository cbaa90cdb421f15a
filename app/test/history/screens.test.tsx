import { act, fireEvent, screen } from '@testing-library/react-native';
import { ALL_PHRASES } from '@/constants/phrasebook';
import { useSettings } from '@/stores/settings';
import { pass } from '../support/render';
import { button, openTranslate, press } from '../translate/driver';
import { openHistory, rows, rowTexts, save, savePhoto, search } from './driver';

test('an empty history, an empty filter and a fruitless search each say so in their own words', async () => {
  await openHistory();
  expect(screen.getByText('Your translations will appear here')).toBeVisible();
  expect(button('Clear history')).toBeDisabled();

  await save('hello');
  await press('Voice', 'radio');
  expect(screen.getByText('Nothing spoken yet')).toBeVisible();

  await search('hello');
  expect(screen.getByText('No matches')).toBeVisible();
  await press('Search all history');
  expect(rowTexts()).toEqual(['hello']);
});

test('Today becomes Yesterday at midnight, and a date after days in the background', async () => {
  jest.setSystemTime(new Date(2027, 0, 4, 23, 59, 50));
  const { system } = await openHistory(() => save('late'));
  expect(screen.getByText('Today')).toBeVisible();

  await pass(10_000);
  expect(screen.getByText('Yesterday')).toBeVisible();

  jest.setSystemTime(new Date(2027, 0, 9));
  act(() => system.setForeground(true));
  await pass();
  expect(screen.getByText(/^Monday.*January/)).toBeVisible();
});

test('a screen reader deletes a row without swiping', async () => {
  await openHistory(() => save('hello'));

  fireEvent(rows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pass();
  expect(rows()).toHaveLength(0);

  await press('Undo');
  expect(rowTexts()).toEqual(['hello']);
});

test('a locked database is named, and Retry shows what was stored', async () => {
  const { sqlite } = await openHistory(async ({ sqlite }) => {
    await save('kept');
    sqlite.failure = 'database is locked';
  });
  expect(screen.getByText(/History is busy/)).toBeVisible();

  sqlite.failure = null;
  await press('Retry');
  expect(rowTexts()).toEqual(['kept']);
});

test('Detail still shows both texts when the thumbnail has gone', async () => {
  const { thumbnails } = await openHistory(() => savePhoto('menu'));
  await thumbnails.removeAll();

  fireEvent.press(rows()[0]);
  await pass();
  await pass();

  expect(screen.getByLabelText('Translated text')).toHaveTextContent(/es\(menu\)/);
  expect(screen.queryByLabelText('Photo of the original')).toBeNull();
});

test('a conversation opens with its turns in the order spoken, and copies whole', async () => {
  const { clipboard } = await openHistory(async ({ conversations }) => {
    const talk = {
      id: 'talk',
      topLang: 'es',
      bottomLang: 'en',
      startedAt: new Date().toISOString(),
    } as const;
    const turn = { sourceLang: 'en', targetLang: 'es', side: 'bottom', warnings: [] } as const;
    await conversations.saveTurn(talk, { ...turn, order: 1, sourceText: 'Two', targetText: 'Dos' });
    await conversations.saveTurn(talk, { ...turn, order: 0, sourceText: 'One', targetText: 'Uno' });
  });
  fireEvent.press(rows()[0]);
  await pass();

  await press('Open conversation');
  await press('Copy conversation');

  expect(screen.getByText('2 turns')).toBeVisible();
  expect(screen.getAllByText(/^(Uno|Dos)$/).map(({ children }) => children[0])).toEqual(['Uno', 'Dos']);
  expect(clipboard.text).toBe('One\n→ Uno\n\nTwo\n→ Dos');
});

test("the speech rate takes a phone's inexact slider values, and stops at its ends", async () => {
  await openTranslate();
  await press('Settings');

  fireEvent(screen.getByLabelText('Speech rate'), 'valueChange', 1.399999976);
  expect(useSettings.getState().speechRate).toBe(1.4);

  await press('Faster');
  expect(useSettings.getState().speechRate).toBe(1.5);
  expect(button('Faster')).toBeDisabled();
});

test('About gives the version, the server and what leaves the phone', async () => {
  await openTranslate();
  await press('Settings');
  await press('About Lorito');

  for (const fact of [
    '1.2.3',
    'https://lorito.example',
    /logs and stores none/,
    /send the audio to its maker/,
  ]) {
    expect(screen.getByText(fact)).toBeVisible();
  }
});

test('starring a phrase with Save history off writes nothing until it is turned on', async () => {
  const { history, translator } = await openTranslate(({ preferences }) =>
    preferences.setItem('lorito.settings', '{"saveHistory":false}'),
  );
  const [{ en, es }] = ALL_PHRASES;
  await press('Phrasebook');
  await press(es);

  await press('Star');
  expect(await history.list({})).toEqual([]);

  await press('Turn on and save');
  expect(await history.list({})).toMatchObject([
    { sourceText: en, targetText: es, sourceType: 'text', starred: true },
  ]);
  expect(translator.calls).toEqual([]);
});
