import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from './useKeyboardHeight';

const ROOM = { ample: 650, cramped: 550, tight: 430, perInputLine: 150 };

export interface TypingRoom {
  keyboardHeight: number;
  /** There is room for the wide Translate button as well as the result and its actions. */
  ample: boolean;
  /** There is no room for the header. */
  cramped: boolean;
  /** Nor for the language bar. */
  tight: boolean;
  /** The input grows between these heights, and then scrolls. */
  inputLines: { least: number; most: number };
}

/** How much height the keyboard leaves. */
export function useTypingRoom(): TypingRoom {
  const keyboardHeight = useKeyboardHeight();
  const { height, fontScale } = useWindowDimensions();
  // Larger text needs more room, though less than in proportion: margins and buttons keep their size.
  const room = (height - keyboardHeight - useSafeAreaInsets().top) / Math.sqrt(fontScale);
  const ample = room >= ROOM.ample;
  return {
    keyboardHeight,
    ample,
    cramped: room < ROOM.cramped,
    tight: room < ROOM.tight,
    inputLines: { least: ample ? 2 : 1, most: Math.max(2, Math.floor(room / ROOM.perInputLine)) },
  };
}
