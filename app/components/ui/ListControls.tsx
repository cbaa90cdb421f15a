import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';

/** The search field and chips that stay put above a list. */
export function ListControls({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  controls: { gap: spacing.small, paddingHorizontal: spacing.margin, paddingVertical: spacing.tiny },
});
