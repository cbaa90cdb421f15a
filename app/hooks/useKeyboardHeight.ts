import { useKeyboardState } from 'react-native-keyboard-controller';

/** How much of the window the keyboard covers. In a browser the window itself shrinks, and this stays 0. */
export function useKeyboardHeight(): number {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}
