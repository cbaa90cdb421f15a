import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Shell } from '@/navigation/Shell';

/** Moves the fake clock on, and lets promises and React catch up. */
export async function pass(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Draws a part, a screen or the whole `<Navigator />` inside the app's providers. */
export async function renderInShell(element: ReactElement) {
  const view = render(element, { wrapper: Shell });
  // React Navigation waits this long at most for a link that opened the app.
  await pass(150);
  return view;
}
