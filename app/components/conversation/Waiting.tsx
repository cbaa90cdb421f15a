import type { Language } from '@lorito/contract';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface WaitingProps {
  language: Language;
  message: string;
  /** It is a voice that is waited for, and not the translator. */
  forVoice?: boolean;
}

/** Tells the reader of a half that something is on its way to them. */
export function Waiting({ language, message, forVoice }: WaitingProps): ReactElement {
  const ink = useColors()[`${language}Ink`];
  return (
    <View style={styles.row}>
      {forVoice ? <AudioLines color={ink} size={20} /> : <ActivityIndicator aria-hidden color={ink} />}
      <AppText variant="chip" color={`${language}Ink`} language={language} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  message: { flexShrink: 1 },
});
