import type { Language, Warning } from '@lorito/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/constants/theme';
import { warningWording } from '@/constants/wording/warnings';
import { useWording } from '@/hooks/useWording';

interface WarningsProps {
  warnings?: Warning[];
  /** The reader's language, where it is not the phone's. */
  language?: Language;
}

/** What to check in a doubtful translation, such as "Check the dose: 5 mg". Draws nothing for a sound one. */
export function Warnings({ warnings = [], language }: WarningsProps): ReactElement | null {
  const words = useWording(warningWording, language);
  if (warnings.length === 0) return null;
  const messages = new Set(
    warnings.map(({ kind, excerpt }) => (excerpt ? `${words[kind]}: ${excerpt}` : words[kind])),
  );
  return (
    <View style={styles.list}>
      {[...messages].map((message) => (
        <Banner key={message} message={message} language={language} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { alignSelf: 'stretch', gap: spacing.tiny } });
