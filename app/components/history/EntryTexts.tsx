import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CopyButton } from '@/components/shared/CopyButton';
import { ShowLarge } from '@/components/shared/ShowLarge';
import { SpeakButtons } from '@/components/shared/SpeakButtons';
import { Warnings } from '@/components/shared/Warnings';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SpeakButton } from '@/components/voice/SpeakButton';
import { SpokenText } from '@/components/voice/SpokenText';
import { spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { historyWording } from '@/constants/wording/history';
import type { TranslatedText } from '@/domain/history';
import { resultSize } from '@/domain/textSize';
import { useWording } from '@/hooks/useWording';

const LONG_ORIGINAL = 60;

export function OriginalCard({ entry }: { entry: TranslatedText }): ReactElement {
  const words = useWording(historyWording).detail.original;
  const { languages } = useWording(commonWording);
  const original = { text: entry.sourceText, language: entry.sourceLang };
  return (
    <Card role="region" aria-label={words.name} style={styles.card}>
      <AppText variant="captionStrong" color="quiet">
        {languages[original.language]}
      </AppText>
      <SpokenText
        {...original}
        selectable
        variant={original.text.length > LONG_ORIGINAL ? 'body' : 'input'}
      />
      <View style={styles.actions}>
        <SpeakButton {...original} variant="tinted" label={words.speak} />
        <CopyButton text={original.text} variant="tinted" label={words.copy} style={styles.right} />
      </View>
    </Card>
  );
}

export function TranslationCard({ entry }: { entry: TranslatedText }): ReactElement {
  const words = useWording(historyWording).detail.translation;
  const { languages, showLarge } = useWording(commonWording);
  const [large, setLarge] = useState(false);
  const translation = { text: entry.targetText, language: entry.targetLang };
  return (
    <Card tone="peach" role="region" aria-label={words.name} style={styles.card}>
      <AppText variant="captionStrong" color="quiet">
        {languages[translation.language]}
      </AppText>
      <SpokenText {...translation} selectable variant="result" style={resultSize(translation.text)} />
      <Warnings warnings={entry.warnings} />
      <View style={styles.actions}>
        <SpeakButtons text={entry} label={words.speak} />
        <IconButton
          icon={Maximize2}
          variant="card"
          label={showLarge}
          onPress={() => setLarge(true)}
          style={styles.right}
        />
        <CopyButton text={translation.text} variant="card" label={words.copy} />
      </View>
      {large && <ShowLarge text={entry} onClose={() => setLarge(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  actions: { flexDirection: 'row', gap: spacing.small, marginTop: spacing.tiny },
  right: { marginLeft: 'auto' },
});
