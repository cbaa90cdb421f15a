import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const ROOM = { ample: 650, cramped: 550, tight: 430, perInputLine: 150 };

export interface TypingRoom {
  keyboardHeight: number;
  /** There is no room for the header and the wide Translate button as well as the result. */
  cramped: boolean;
  /** Nor for the language bar. */
  tight: boolean;
  /** The input grows between these heights, and then scrolls. */
  inputLines: { least: number; most: number };
}

/** How much height the keyboard leaves. In a browser the window itself shrinks, and the keyboard counts as 0. */
export function useTypingRoom(): TypingRoom {
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const { height, fontScale } = useWindowDimensions();
  // Larger text needs more room, though less than in proportion: margins and buttons keep their size.
  const room = (height - keyboardHeight - useSafeAreaInsets().top) / Math.sqrt(fontScale);
  return {
    keyboardHeight,
    cramped: room < ROOM.cramped,
    tight: room < ROOM.tight,
    inputLines: { least: room < ROOM.ample ? 1 : 2, most: Math.max(2, Math.floor(room / ROOM.perInputLine)) },
  };
}
