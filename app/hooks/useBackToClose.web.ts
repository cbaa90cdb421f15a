import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** In a browser, Escape does what Android's Back does. */
export function useBackToClose(open: boolean, close: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!open) return undefined;
      const closeOnEscape = ({ key }: KeyboardEvent): void => void (key === 'Escape' && close());
      document.addEventListener('keydown', closeOnEscape);
      return () => document.removeEventListener('keydown', closeOnEscape);
    }, [open, close]),
  );
}
