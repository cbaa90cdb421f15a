import { useIsFocused } from '@react-navigation/native';
import { Activity, type PropsWithChildren, type ReactElement } from 'react';

/** In a browser, a covered screen's rows measure zero, and a list would draw them all to fill its height. */
export function PausedWhenHidden({ children }: PropsWithChildren): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
