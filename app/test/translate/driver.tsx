import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Navigator } from '@/navigation/Navigator';
import { services } from '@/services';
import { translateSpoken } from '@/stores/translate';
import { type Fakes, startWithFakes } from '../fakes';
import { pass, renderInShell } from '../support/render';

export async function openTranslate(prepare?: (fakes: Fakes) => unknown) {
  const fakes = await startWithFakes(prepare);
  await renderInShell(<Navigator />);
  return fakes;
}

export const input = () => screen.getByLabelText('Text to translate');
export const button = (name: string) => screen.getByRole('button', { name });
export const resultCard = () => within(screen.getByLabelText('Translation'));

/** Changes the text, then by default pauses long enough for it to be translated. */
export async function type(text: string, pauseMs = 600) {
  fireEvent.changeText(input(), text);
  await pass(pauseMs);
}

export async function press(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

/** Hands over a transcript, as the microphone does. */
export async function say(transcript: string) {
  act(() => translateSpoken(transcript));
  await pass();
}

export const savedEntries = () => services().history.list({ limit: 100 });

/** The source texts in the history, newest first. */
export const savedTexts = async () => (await savedEntries()).map(({ sourceText }) => sourceText);
