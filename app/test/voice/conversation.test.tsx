import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Navigator } from '@/navigation/Navigator';
import { changeSettings } from '@/stores/settings';
import { dataWiped } from '@/stores/signals';
import { startApp } from '@/stores/startup';
import { type Fakes, startWithFakes } from '../fakes';
import { pass, renderInShell } from '../support/render';

const MICS = { en: 'Speak English', es: 'Hablar en español' };
const english = () => within(screen.getByLabelText('English'));
const spanish = () => within(screen.getByLabelText('Español'));
let fakes: Fakes;

async function press(label: string) {
  fireEvent.press(screen.queryByLabelText(label) ?? screen.getByText(label));
  await pass();
}

async function goTo(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await pass();
}

async function startSaying(language: 'en' | 'es', text: string) {
  await press(MICS[language]);
  fakes.recogniser.hear(text);
  await pass();
}

async function say(language: 'en' | 'es', text: string) {
  await startSaying(language, text);
  await pass(1_500);
}

async function stored() {
  const rows = await fakes.sqlite.getAllAsync('SELECT id FROM conversations ORDER BY startedAt', []);
  return Promise.all(rows.map(({ id }) => fakes.conversations.get(id)));
}

async function storedTurns() {
  return (await stored()).flatMap(({ turns }) =>
    turns.map(({ side, sourceText }) => `${side}: ${sourceText}`),
  );
}

beforeEach(async () => {
  fakes = await startWithFakes();
  await renderInShell(<Navigator />);
  await goTo('Conversation');
});

test('the tab asks for the microphone and keeps the screen awake, and leaving it closes the mic in silence', async () => {
  expect(fakes.recogniser.askPermission).toHaveBeenCalledTimes(1);
  expect([fakes.recogniser.open, fakes.wakeLock.holds]).toEqual([false, 1]);

  await startSaying('en', 'one moment');
  await goTo('Translate');

  expect([fakes.recogniser.open, fakes.wakeLock.holds]).toEqual([false, 0]);
  expect(fakes.synthesiser.texts).toEqual([]);
  expect(await storedTurns()).toEqual(['bottom: one moment']);
});

test('a turn shows on its own half, large on the other, and is spoken with usted', async () => {
  act(() => changeSettings({ formality: 'informal', autoSpeak: false }));
  await say('en', 'Where is the pharmacy?');

  expect(english().getByText('Where is the pharmacy?')).toBeOnTheScreen();
  expect(spanish().getByText('¿Dónde está la farmacia?')).toHaveStyle({ fontSize: 25 });
  expect(fakes.synthesiser.spoken).toMatchObject([{ text: '¿Dónde está la farmacia?', locale: 'es-MX' }]);
  expect(fakes.translator.calls).toMatchObject([{ formality: 'formal' }]);
});

test('the other mic ends the first turn, which is translated, and spoken once that mic closes', async () => {
  await startSaying('en', 'hello');
  await startSaying('es', 'buenas');
  expect(spanish().getByText('es(hello)')).toBeOnTheScreen();
  expect(english().getByText('The other person is speaking…')).toBeOnTheScreen();
  expect(fakes.synthesiser.texts).toEqual([]);

  await press('Dejar de escuchar');
  expect(fakes.synthesiser.texts).toEqual(['es(hello)']);
  await pass(1_000);
  expect(fakes.synthesiser.texts).toEqual(['es(hello)', 'en(buenas)']);
});

test('a slow turn is neither cancelled nor overtaken by the next', async () => {
  fakes.translator.delayMs = 8_000;
  await say('en', 'first');
  fakes.translator.delayMs = 0;
  await say('es', 'segundo');
  await pass(10_000);

  expect(fakes.synthesiser.texts).toEqual(['es(first)', 'en(segundo)']);
  expect(await storedTurns()).toEqual(['bottom: first', 'top: segundo']);
});

test('each turn is saved at once with its side, repeats too, and a crash’s record is closed at launch', async () => {
  await say('en', 'yes');
  await press('Swap sides');
  await say('en', 'yes');
  expect(await storedTurns()).toEqual(['bottom: yes', 'top: yes']);
  expect(await stored()).toMatchObject([{ topLang: 'es', turnCount: 2, endedAt: null }]);

  await act(startApp);
  await pass();
  expect(await stored()).toMatchObject([{ endedAt: expect.any(String) }]);
});

test('a failed turn keeps its words, tells each half in its language, and Retry puts it in its place', async () => {
  fakes.translator.failure = 'server';
  await say('es', 'primero');
  expect(spanish().getByText('primero')).toBeOnTheScreen();
  expect(spanish().getByText('El traductor no responde')).toBeOnTheScreen();
  expect(english().getByText('The translator isn’t answering')).toBeOnTheScreen();
  expect(await stored()).toEqual([]);

  fakes.translator.failure = null;
  await say('en', 'second');
  await press('Reintentar');
  expect(await storedTurns()).toEqual(['top: primero', 'bottom: second']);
});

test('a turn said offline translates by itself when the network returns', async () => {
  act(() => fakes.network.setOnline(false));
  await say('en', 'hello');
  expect(spanish().getByText('Sin conexión – traducción no disponible')).toBeOnTheScreen();

  act(() => fakes.network.setOnline(true));
  await pass();
  expect(fakes.synthesiser.texts).toEqual(['es(hello)']);
});

test('a doubtful turn is flagged on both halves', async () => {
  fakes.translator.details.set('tome 5 mg', { warnings: [{ kind: 'dose', excerpt: '5 mg' }] });
  await say('es', 'tome 5 mg');
  expect(english().getByText('Check the dose: 5 mg')).toBeOnTheScreen();
  expect(spanish().getByText('Revisar la dosis: 5 mg')).toBeOnTheScreen();
});

test('silence is told to its own half only, with usted, and End with no turns writes nothing', async () => {
  await press(MICS.es);
  await pass(6_000);
  expect(spanish().getByText('No se entendió – inténtelo de nuevo')).toBeOnTheScreen();
  expect(screen.queryByText(/catch that/)).toBeNull();

  await press('End');
  expect(await stored()).toEqual([]);
});

test('a refused microphone locks both mics and leads to Settings', async () => {
  fakes.recogniser.refused = true;
  await goTo('Translate');
  await goTo('Conversation');
  expect(screen.getByLabelText('Speak English, microphone blocked')).toBeOnTheScreen();

  await press('Hablar en español, micrófono bloqueado');
  await press('Open Settings');
  expect(fakes.system.openSettings).toHaveBeenCalled();
});

test('muted, a turn is not spoken until it is replayed', async () => {
  await press('Mute speech');
  await say('en', 'hello');
  expect(fakes.synthesiser.texts).toEqual([]);

  await press('Oír de nuevo');
  expect(fakes.synthesiser.texts).toEqual(['es(hello)']);
});

test('a corrected turn replaces the first on screen and in the history, and is spoken again', async () => {
  await say('en', 'fifty pills');
  await press('Correct what you said: fifty pills');
  fireEvent.changeText(screen.getByDisplayValue('fifty pills'), 'fifteen pills ');
  await press('Translate');
  await pass(1_000);

  expect(screen.queryByText(/fifty/)).toBeNull();
  expect(fakes.synthesiser.texts.at(-1)).toBe('es(fifteen pills)');
  expect(await storedTurns()).toEqual(['bottom: fifteen pills']);
});

test('a typed turn is held to the limit, and survives closing the editor', async () => {
  await press('Escribir en español');
  fireEvent.changeText(screen.getByPlaceholderText('¿Qué desea decir?'), 'a'.repeat(5_001));
  expect(screen.getByText(/cut to 5,000/)).toBeOnTheScreen();
  await press('Cerrar');
  await press('Escribir en español');
  await press('Traducir');

  expect(await storedTurns()).toEqual([`top: ${'a'.repeat(5_000)}`]);
});

describe('End', () => {
  test('waits for words still at the mic, closes one record, and the next turn begins another', async () => {
    await say('en', 'thanks');
    fakes.translator.delayMs = 2_000;
    await startSaying('es', 'de nada');
    await press('End');
    await pass(2_000);
    expect(screen.getByText('Conversation saved')).toBeOnTheScreen();
    expect(screen.queryByText('thanks')).toBeNull();

    await say('en', 'hello');
    await pass(2_000);
    expect(await stored()).toMatchObject([
      { turnCount: 2, endedAt: expect.any(String) },
      { turnCount: 1, endedAt: null },
    ]);
  });

  test('asks before dropping a turn that is not translated', async () => {
    fakes.translator.failure = 'timeout';
    await say('en', 'hello');
    await press('End');
    await press('Cancel');
    expect(english().getByText('hello')).toBeOnTheScreen();

    await press('End');
    await press('End anyway');
    expect([screen.queryByText('hello'), await stored()]).toEqual([null, []]);
  });

  test.each([
    ['Save history off', () => changeSettings({ saveHistory: false })],
    ['a full disk', () => void (fakes.sqlite.failure = 'database or disk is full')],
  ])('with %s, the talk goes on and is not said to be saved', async (_, arrange) => {
    act(arrange);
    await say('en', 'hello');
    expect(spanish().getByText('es(hello)')).toBeOnTheScreen();
    await press('End');

    fakes.sqlite.failure = null;
    expect(screen.getByText('Conversation ended, not saved')).toBeOnTheScreen();
    expect(await stored()).toEqual([]);
  });
});

test('Delete all data clears the screen, and a reply on its way is dropped', async () => {
  fakes.translator.delayMs = 3_000;
  await say('en', 'private');
  act(() => dataWiped.emit());
  await pass(5_000);

  expect(screen.queryByText(/private/)).toBeNull();
  expect([fakes.synthesiser.texts, await stored()]).toEqual([[], []]);
});
