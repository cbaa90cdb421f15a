import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

const LOOKS = {
  peach: { track: 'deepPeach', ink: 'accent' },
  glass: { track: 'glass', ink: 'onBrand' },
} as const;

interface SegmentedControlProps<Value extends string> extends ChoiceProps<Value> {
  tone?: keyof typeof LOOKS;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  tone = 'peach',
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { track, ink } = LOOKS[tone];
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, { backgroundColor: colors[track] }]} />
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <AppText variant="captionStrong" color={chosen ? 'accent' : ink} centered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// The track is drawn a little shorter than the touch targets that lie over it.
const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', maxWidth: '100%', paddingHorizontal: 3 },
  track: { position: 'absolute', top: 3, bottom: 3, left: 0, right: 0, borderRadius: 14 },
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    flexShrink: 1,
    paddingVertical: 6,
    borderRadius: 14,
  },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 11 },
  chosen: { backgroundColor: colors.card, boxShadow: `0 0 0 1.5px ${colors.brand}` },
}));
