import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface TypingRoom {
  keyboardHeight: number;
  /** There is no room for the header and the wide Translate button as well as the result. */
  cramped: boolean;
  /** Nor for the language bar. */
  tight: boolean;
  /** How far the input grows before it scrolls. */
  inputLines: number;
}

/** How much height the keyboard leaves. In a browser the window itself shrinks, and the keyboard counts as 0. */
export function useTypingRoom(): TypingRoom {
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const { height, fontScale } = useWindowDimensions();
  const room = (height - keyboardHeight - useSafeAreaInsets().top) / Math.sqrt(fontScale);
  const cramped = room < 550;
  const tight = room < 430;
  return { keyboardHeight, cramped, tight, inputLines: Math.max(2, Math.floor(room / 150)) };
}
