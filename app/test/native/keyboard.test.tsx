import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { TypingScroller } from '@/components/translate/TypingScroller';
import { EmptyList } from '@/components/ui/List';
import { startWithFakes } from '../fakes';
import { renderInShell } from '../support/render';

/** Tall enough to cramp the window that Jest reports. */
const KEYBOARD = 850;
const scroller = () => screen.UNSAFE_getByType(ScrollView);
const layOut = (element, height) => fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });

beforeEach(async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: KEYBOARD }));
  await startWithFakes();
});

test('the header scrolls away only once the content is long enough to allow it', async () => {
  await renderInShell(<TypingScroller typing header={<Text>header</Text>} />);
  const { scrollTo } = scroller().instance;
  layOut(scroller(), 700);
  layOut(screen.getByText('header'), 56);
  expect(scrollTo).not.toHaveBeenCalled();

  fireEvent(scroller(), 'contentSizeChange', 390, 756);
  expect(scrollTo).toHaveBeenCalledWith({ y: 56, animated: false });
});

test('a search with no matches says so above the keyboard', async () => {
  await renderInShell(<EmptyList pose="puzzled" title="No matches" />);
  expect(StyleSheet.flatten(scroller().props.contentContainerStyle).paddingBottom).toBe(KEYBOARD);
});
