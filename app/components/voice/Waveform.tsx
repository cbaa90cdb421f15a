import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { radius, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useVoiceLevel } from '@/hooks/useVoiceLevel';

const BAR_WIDTH = 5;
const PEAKS = [8, 14, 26, 18, 38, 46, 28, 40, 20, 32, 44, 24, 14, 22, 8];
const SHARE_IN_SILENCE = 0.2;

function Bar({ peak, level }: { peak: number; level: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const rise = useAnimatedStyle(() => ({
    height: BAR_WIDTH + (peak - BAR_WIDTH) * Math.max(SHARE_IN_SILENCE, level.get()),
  }));
  return <Animated.View style={[styles.bar, rise]} />;
}

export function Waveform(): ReactElement {
  const styles = useStyles();
  const level = useVoiceLevel();
  return (
    <View style={styles.bars}>
      {PEAKS.map((peak, place) => (
        <Bar key={place} peak={peak} level={level} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bars: { height: Math.max(...PEAKS), flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  bar: { width: BAR_WIDTH, borderRadius: radius.round, backgroundColor: colors.brand },
}));
