import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Has Android's Back close something drawn inside the screen. An `Overlay` does this by itself. */
export function useBackToClose(open: boolean, close: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!open || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => subscription.remove();
    }, [open, close]),
  );
}
