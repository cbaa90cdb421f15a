import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** A row's size can be reported after a search or a delete has taken the row away, and FlashList throws on that. */
export function ListCell({ onLayout, ...rest }: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => report.current?.(event)} />;
}
