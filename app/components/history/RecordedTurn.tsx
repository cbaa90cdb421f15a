import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Warnings } from '@/components/shared/Warnings';
import { AppText } from '@/components/ui/AppText';
import { SpeakButton } from '@/components/voice/SpeakButton';
import { SpokenText } from '@/components/voice/SpokenText';
import { radius, spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { formatDate } from '@/domain/dates';
import type { Turn } from '@/domain/history';
import { useAppLanguage } from '@/hooks/useAppLanguage';
import { useColors } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';

/** A bubble in the speaker's colour: the phone's owner on the right, the person opposite on the left. */
export function RecordedTurn({ turn }: { turn: Turn }): ReactElement {
  const { languages } = useWording(commonWording);
  const language = useAppLanguage();
  const backgroundColor = useColors()[`${turn.sourceLang}Surface`];
  const ink = `${turn.sourceLang}Ink` as const;
  const translation = { text: turn.targetText, language: turn.targetLang };
  return (
    <View role="listitem" style={[styles.bubble, styles[turn.side], { backgroundColor }]}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="small" color={ink}>
            {languages[turn.sourceLang]} · {formatDate(new Date(turn.createdAt), 'time', language)}
          </AppText>
          <AppText selectable color="quiet" language={turn.sourceLang}>
            {turn.sourceText}
          </AppText>
          <SpokenText {...translation} selectable variant="strong" />
        </View>
        <SpeakButton {...translation} variant="card" color={ink} />
      </View>
      <Warnings warnings={turn.warnings} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { width: '90%', gap: spacing.small, padding: spacing.gap, borderRadius: radius.card },
  top: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.tiny },
  bottom: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.tiny },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  texts: { flex: 1, gap: 2 },
});
