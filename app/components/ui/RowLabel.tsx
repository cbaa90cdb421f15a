import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { AppText } from './AppText';

export interface RowLabelProps {
  label: string;
  hint?: string;
  color?: ColorName;
}

/** A row's name over a quiet hint. It takes whatever width the row has left. */
export function RowLabel({ label, hint, color }: RowLabelProps): ReactElement {
  return (
    <View style={styles.words}>
      <AppText variant="strong" color={color}>
        {label}
      </AppText>
      {hint && (
        <AppText variant="caption" color="quiet">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
