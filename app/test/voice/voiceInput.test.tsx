import { act, fireEvent, screen } from '@testing-library/react-native';
import { Navigator } from '@/navigation/Navigator';
import { changeSettings } from '@/stores/settings';
import { startWithFakes } from '../fakes';
import { pass, renderInShell } from '../support/render';

async function open(prepare?) {
  const fakes = await startWithFakes(prepare);
  await renderInShell(<Navigator />);
  return fakes;
}

async function press(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await pass();
}

test('live words show, and Stop translates them, speaks the result and saves it as voice', async () => {
  const { recogniser, synthesiser, history, haptics } = await open();
  await press('Voice input');
  recogniser.hear('How much does it cost?');
  await pass();
  expect(screen.getByText('Listening in English…')).toBeOnTheScreen();
  expect(screen.getByText('How much does it cost?')).toBeOnTheScreen();

  await press('Stop');

  expect(screen.getByDisplayValue('How much does it cost?')).toBeOnTheScreen();
  expect(synthesiser.texts).toEqual(['¿Cuánto cuesta?']);
  expect(await history.list({ limit: 9 })).toMatchObject([{ sourceType: 'voice' }]);
  expect(haptics.tap).toHaveBeenCalled();
});

test('with auto-speak off the result waits for Speak, and leaving the screen stops it', async () => {
  const { recogniser, synthesiser } = await open();
  act(() => changeSettings({ autoSpeak: false }));
  await press('Voice input');
  recogniser.hear('How much does it cost?');
  await pass(1_500);
  expect(synthesiser.texts).toEqual([]);

  await press('Speak');
  expect(synthesiser.speaking).toBe(true);
  fireEvent.press(screen.getByRole('tab', { name: 'Conversation' }));
  await pass();
  expect(synthesiser.speaking).toBe(false);
});

test('a tap opens the mic as the finger lands, and lifting it closes nothing', async () => {
  const { recogniser } = await open();
  const mic = screen.getByLabelText('Voice input');
  fireEvent(mic, 'pressIn');
  await pass(80);
  expect(recogniser.open).toBe(true);

  fireEvent(mic, 'pressOut');
  fireEvent.press(mic);
  await pass(3_000);
  expect([recogniser.open, recogniser.runs.length]).toEqual([true, 1]);
});

test('silence and Cancel both save nothing, and leave typed text alone', async () => {
  const { recogniser, history } = await open(({ translator }) => (translator.failure = 'server'));
  fireEvent.changeText(screen.getByLabelText('Text to translate'), 'typed');
  await press('Voice input');
  await pass(6_000);
  expect(screen.getByText("Didn't catch that – try again")).toBeOnTheScreen();

  await press('Try again');
  recogniser.hear('never mind');
  await pass();
  await press('Cancel');

  expect(screen.getByDisplayValue('typed')).toBeOnTheScreen();
  expect(await history.list({ limit: 9 })).toEqual([]);
});

test('each failure has its own message, which is announced, and Try again', async () => {
  const { recogniser, system } = await open(
    ({ recogniser }) => (recogniser.missingLocales = ['en-US', 'en-GB']),
  );
  await press('Voice input');
  expect(screen.getByText('This language isn’t set up for speech')).toBeOnTheScreen();
  recogniser.missingLocales = [];

  for (const [problem, message] of [
    ['unavailable', 'Speech recognition is off or missing'],
    ['busy', 'The microphone isn’t available'],
    ['interrupted', 'A call or another app took the microphone'],
    ['network', 'Speech recognition couldn’t connect'],
    ['failed', 'Speech recognition didn’t respond'],
  ] as const) {
    await press('Try again');
    recogniser.fail(problem);
    await pass();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(system.announced.at(-1)).toBe(message);
  }
});

test('a refused microphone shows a lock and leads to Settings, and a grant there holds on return', async () => {
  const { recogniser, system } = await open(({ recogniser }) => (recogniser.refused = true));
  await press('Voice input, microphone blocked');
  await press('Open Settings');
  expect(system.openSettings).toHaveBeenCalled();

  act(() => system.setForeground(false));
  recogniser.refused = false;
  act(() => system.setForeground(true));
  await pass();

  expect(screen.queryByText('The microphone is blocked')).toBeNull();
  await press('Voice input');
  expect(recogniser.open).toBe(true);
});

test('a screen reader cannot reach what the listening sheet covers', async () => {
  await open();
  await press('Voice input');
  expect(screen.getByLabelText('Stop')).toBeOnTheScreen();
  expect(screen.getByLabelText('Voice input')).toHaveProp('accessibilityViewIsModal', true);
});
