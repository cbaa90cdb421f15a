import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { opacity } from '@/constants/theme';
import type { ResultProps } from './resultProps';

/** A part of the result, dimmed and marked as inactive once the input has moved on. */
export function Dimmable({
  current,
  style,
  ...rest
}: ViewProps & Pick<ResultProps, 'current'>): ReactElement {
  return <View aria-disabled={!current} style={[style, !current && { opacity: opacity.dimmed }]} {...rest} />;
}
