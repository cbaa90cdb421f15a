import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Motion } from './Motion';
import { RowLabel } from './RowLabel';
import { TouchableRow } from './TouchableRow';

const TRACK = { width: 50, height: 30, padding: 3 };
const THUMB = TRACK.height - 2 * TRACK.padding;

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch with its label. The whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <TouchableRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel label={label} hint={hint} />
      <View style={[styles.track, value && styles.on]}>
        <Motion to={{ translateX: value ? TRACK.width - TRACK.height : 0 }} style={styles.thumb} />
      </View>
    </TouchableRow>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: spacing.gap },
  track: { ...TRACK, borderRadius: radius.round, backgroundColor: colors.switchOff },
  on: { backgroundColor: colors.brand },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.round, backgroundColor: colors.onBrand },
}));
