import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { Touchable, type TouchableProps } from './Touchable';

/** A label and its control side by side, as one touch target. */
export function TouchableRow({ style, ...rest }: TouchableProps): ReactElement {
  return <Touchable style={[styles.row, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
