import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { RowLabel } from './RowLabel';
import type { SwitchRowProps } from './SwitchRow';
import { TouchableRow } from './TouchableRow';

/** A tick box with its label, for a choice that takes effect only once confirmed. */
export function CheckRow({ value, onChange, ...words }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TouchableRow role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <View style={[styles.box, value && styles.ticked]}>
        {value && <Check color={colors.onBrand} size={18} strokeWidth={3} />}
      </View>
      <RowLabel {...words} />
    </TouchableRow>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: spacing.tiny },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.switchOff,
  },
  ticked: { backgroundColor: colors.selected, borderColor: colors.selected },
}));
