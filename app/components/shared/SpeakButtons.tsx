import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpeakButton } from '@/components/voice/SpeakButton';
import { spacing } from '@/constants/theme';
import type { TranslatedText } from '@/domain/history';

interface SpeakButtonsProps {
  text: TranslatedText;
  disabled?: boolean;
  /** Speak's name, on a screen with a second text to speak. */
  label?: string;
}

/** Speak and its slow twin, for a translation on a peach surface. */
export function SpeakButtons({ text, disabled, label }: SpeakButtonsProps): ReactElement {
  const reading = { text: text.targetText, language: text.targetLang, disabled };
  return (
    <View style={styles.row}>
      <SpeakButton variant="primary" label={label} {...reading} />
      <SpeakButton variant="card" slow {...reading} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.small } });
