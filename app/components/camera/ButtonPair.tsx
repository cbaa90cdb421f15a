import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Button, type ButtonProps } from '@/components/ui/Button';

/** Side by side, or one over the other where large text leaves no room. */
export function ButtonPair({ lesser, main }: { lesser: ButtonProps; main: ButtonProps }): ReactElement {
  return (
    <View style={styles.pair}>
      <Button variant="outline" style={styles.button} {...lesser} />
      <Button style={styles.button} {...main} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, paddingTop: spacing.small },
  button: { flexGrow: 1, minWidth: '42%', paddingHorizontal: spacing.small },
});
