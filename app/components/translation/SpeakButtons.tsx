import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpeakButton } from '@/components/voice/SpeakButton';
import { spacing } from '@/constants/theme';
import type { TranslatedText } from '@/domain/history';

/** Speak and its slow twin, for a translation on a peach surface. */
export function SpeakButtons({ text, disabled }: { text: TranslatedText; disabled?: boolean }): ReactElement {
  const reading = { text: text.targetText, language: text.targetLang, disabled };
  return (
    <View style={styles.row}>
      <SpeakButton variant="primary" {...reading} />
      <SpeakButton variant="card" slow {...reading} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.small } });
