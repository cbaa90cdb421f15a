import { fireEvent, screen } from '@testing-library/react-native';
import { Navigator } from '@/navigation/Navigator';
import { startWithFakes } from './fakes';
import { pass, renderInShell } from './support/render';

test('opens on Translate, with four tabs in the language of the phone', async () => {
  const fakes = await startWithFakes(({ system }) => (system.phoneLanguage = 'es'));
  await renderInShell(<Navigator />);

  expect(screen.getAllByRole('tab')).toHaveLength(4);
  expect(screen.getByRole('tab', { name: 'Traducir' })).toBeSelected();

  fireEvent.press(screen.getByRole('tab', { name: 'Historial' }));
  await pass();
  expect(screen.getByRole('tab', { name: 'Historial' })).toBeSelected();
  expect(await fakes.history.list({ limit: 1 })).toEqual([]);
});
