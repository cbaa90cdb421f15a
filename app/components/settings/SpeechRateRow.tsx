import Slider from '@react-native-community/slider';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Snail from 'lucide-react-native/icons/snail';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RowLabel } from '@/components/ui/RowLabel';
import { sizes, spacing } from '@/constants/theme';
import { settingsWording } from '@/constants/wording/settings';
import { nearestSpeechRate, SPEECH_RATE } from '@/domain/settings';
import { useColors } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { changeSettings, useSettings } from '@/stores/settings';

const { min, max, step } = SPEECH_RATE;

const setRate = (rate: number): void => changeSettings({ speechRate: nearestSpeechRate(rate) });
/** Phones take only whole numbers as a control's value for screen readers. */
const percent = (rate: number): number => Math.round(rate * 100);

export function SpeechRateRow(): ReactElement {
  const colors = useColors();
  const words = useWording(settingsWording).rate;
  const rate = useSettings((settings) => settings.speechRate);
  const shown = `${rate.toFixed(1)}×`;
  return (
    <View style={styles.setting}>
      <View style={styles.line}>
        <RowLabel label={words.label} />
        <AppText variant="strong" color="accent">
          {shown}
        </AppText>
      </View>
      <View style={[styles.line, styles.controls]}>
        <IconButton
          icon={Snail}
          label={words.slower}
          disabled={rate <= min}
          onPress={() => setRate(rate - step)}
        />
        <Slider
          aria-label={words.label}
          aria-valuemin={percent(min)}
          aria-valuemax={percent(max)}
          aria-valuenow={percent(rate)}
          aria-valuetext={shown}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={rate}
          onValueChange={setRate}
          tapToSeek
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.peachLine}
          thumbTintColor={colors.brand}
          style={styles.slider}
        />
        <IconButton
          icon={Rabbit}
          label={words.faster}
          disabled={rate >= max}
          onPress={() => setRate(rate + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { paddingTop: spacing.gap, paddingBottom: 2 },
  line: { flexDirection: 'row', alignItems: 'center' },
  controls: { marginHorizontal: -10 },
  slider: { flex: 1, height: sizes.touch },
});
