import type { Language } from '@lorito/contract';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { settingsWording, VOICE_SAMPLES } from '@/constants/wording/settings';
import { speechWording } from '@/constants/wording/speech';
import { useReadAloud } from '@/hooks/useReadAloud';
import { useWording } from '@/hooks/useWording';
import { changeSettings, useSettings } from '@/stores/settings';

const VOICES = {
  es: { setting: 'esVoice', regions: ['es-ES', 'es-MX'] },
  en: { setting: 'enVoice', regions: ['en-US', 'en-GB'] },
} as const;

/** The controls drop under the label where both don't fit on a line. */
function WrappingRow({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={[styles.wrapping, styles.row]}>
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.wrapping}>{children}</View>
    </View>
  );
}

export function VoiceRegionRow({ language }: { language: Language }): ReactElement {
  const words = useWording(settingsWording);
  const { setting, regions } = VOICES[language];
  const region = useSettings((settings) => settings[setting]);
  return (
    <WrappingRow label={words.voices[language]}>
      <SegmentedControl
        label={words.voices[language]}
        options={regions.map((value) => ({ value, label: words.regions[value] }))}
        value={region}
        onChange={(chosen) => changeSettings({ [setting]: chosen })}
      />
    </WrappingRow>
  );
}

function Sample({ language }: { language: Language }): ReactElement {
  const { samples } = useWording(settingsWording);
  const { languages } = useWording(commonWording);
  const { stop } = useWording(speechWording);
  const { playing, toggle } = useReadAloud(VOICE_SAMPLES[language], language);
  return (
    <Chip
      icon={playing ? Square : Volume2}
      label={languages[language]}
      aria-label={playing ? stop : samples[language]}
      onPress={toggle}
    />
  );
}

export function VoiceSampleRow(): ReactElement {
  return (
    <WrappingRow label={useWording(settingsWording).sample}>
      <Sample language="es" />
      <Sample language="en" />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  wrapping: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  row: { justifyContent: 'space-between', paddingVertical: spacing.small },
  label: { paddingVertical: spacing.tiny },
});
