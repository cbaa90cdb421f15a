import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useVoiceLevel } from '@/hooks/useVoiceLevel';

/** How far each ring stands out from the button in silence, as a share of its size. A loud voice adds as much again. */
const REACHES = [0.36, 0.18];

function Ring({ reach, level }: { reach: number; level: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: 1 + reach * (1 + level.get()) }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.ring, swell]} />;
}

/** Rings that follow the voice. Put it before a round button, in a view of the button's size. */
export function PulseRings(): ReactElement[] {
  const level = useVoiceLevel();
  return REACHES.map((reach) => <Ring key={reach} reach={reach} level={level} />);
}

const useStyles = themedStyles((colors) => ({
  ring: { borderRadius: radius.round, backgroundColor: colors.brand, opacity: 0.13, pointerEvents: 'none' },
}));
