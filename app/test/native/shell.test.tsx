import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import { useBackToClose } from '@/hooks/useBackToClose';
import { incidents } from '@/stores/signals';
import { startWithFakes } from '../fakes';
import { pass, renderInShell } from '../support/render';

beforeEach(() => startWithFakes());

test('a screen that crashes is counted, and can be started again', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation();
  const counted = jest.fn();
  incidents.listen(counted);
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('broken');
    return <Text>mended</Text>;
  }
  await renderInShell(<Fragile />);
  expect(counted).toHaveBeenCalledWith('crash');

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));
  await pass(150);
  expect(screen.getByText('mended')).toBeOnTheScreen();
  quiet.mockRestore();
});

test('Back closes what is open before it leaves the screen, on the platform that has Back', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const close = jest.fn();
  function Panel({ open }) {
    useBackToClose(open, close);
    return null;
  }
  await renderInShell(<Panel open={false} />);
  screen.rerender(<Panel open />);

  const [, newestHandler] = listen.mock.lastCall!;
  const android = Platform.OS === 'android';
  expect(newestHandler()).toBe(android);
  expect(close).toHaveBeenCalledTimes(Number(android));
});
