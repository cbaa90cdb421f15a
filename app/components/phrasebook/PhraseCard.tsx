import type { Language } from '@lorito/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { SpeakButton } from '@/components/voice/SpeakButton';
import { SpokenText } from '@/components/voice/SpokenText';
import { radius, sizes, spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import type { Phrase } from '@/domain/phrases';
import { useWordedPhrase } from '@/hooks/useWordedPhrase';
import { useWording } from '@/hooks/useWording';
import { GenderChoice } from './GenderChoice';

const SPEAK_ROOM = sizes.touch + spacing.small;

interface PhraseCardProps {
  phrase: Phrase;
  source: Language;
  /** A card alone in its row has Speak beside the words, not under them. */
  wide: boolean;
  onOpen: (phrase: Phrase) => void;
}

export function PhraseCard({ phrase, source, wide, onOpen }: PhraseCardProps): ReactElement {
  const { showLarge } = useWording(commonWording);
  const { sourceText, targetText: text, targetLang: language } = useWordedPhrase(phrase, source);
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={showLarge}
        onPress={() => onOpen(phrase)}
        style={[styles.words, wide ? styles.wide : styles.narrow]}
      >
        <SpokenText text={text} language={language} variant="strong" />
        <AppText variant="caption" color="quiet" language={source}>
          {sourceText}
        </AppText>
      </Touchable>
      <GenderChoice phrase={phrase} style={styles.genders} />
      <SpeakButton
        text={text}
        language={language}
        variant="tinted"
        style={wide ? styles.beside : styles.under}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  words: { flexGrow: 1, gap: 2, padding: spacing.gap, borderRadius: radius.card },
  wide: { paddingRight: SPEAK_ROOM + spacing.gap },
  narrow: { paddingBottom: SPEAK_ROOM },
  genders: { marginTop: -spacing.small, paddingHorizontal: spacing.gap, paddingBottom: spacing.small },
  beside: { position: 'absolute', right: spacing.small, top: spacing.gap },
  under: { position: 'absolute', right: spacing.small, bottom: spacing.small },
});
