import type { Language } from '@lorito/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { hasNotice, latestFor, type LiveTurn } from '@/domain/conversation';
import { useFollowLatest } from '@/hooks/useFollowLatest';
import { useHalfMoment } from '@/hooks/useHalfMoment';
import { useColors } from '@/hooks/useTheme';
import { useConversation } from '@/stores/conversation';
import { HalfNow } from './HalfNow';
import { TurnRow } from './TurnRow';

interface HalfTranscriptProps {
  language: Language;
  onCorrect: (turn: LiveTurn) => void;
}

/** The whole conversation in one language, newest last. */
export function HalfTranscript({ language, onCorrect }: HalfTranscriptProps): ReactElement {
  const turns = useConversation((conversation) => conversation.turns);
  const moment = useHalfMoment(language);
  const surface = useColors()[`${language}Surface`];
  const last = turns.at(-1);
  // A long turn shows from its first line, unless that would hide a notice under it.
  const { scrollerProps, measureRow } = useFollowLatest(
    last && !moment && !hasNotice(last) ? last.order : null,
  );
  const latest = latestFor(language, turns);
  return (
    <View style={styles.frame}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content} {...scrollerProps}>
        {turns.map((turn) => (
          <View key={turn.order} onLayout={measureRow(turn.order)} style={styles.turn}>
            <TurnRow turn={turn} reader={language} large={turn === latest} onCorrect={onCorrect} />
          </View>
        ))}
        {moment && (
          <View style={[styles.turn, !last && moment.kind !== 'speaking' && styles.alone]}>
            <HalfNow language={language} moment={moment} />
          </View>
        )}
      </ScrollView>
      <LinearGradient colors={[surface, `${surface}00`]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.margin },
  turn: { gap: spacing.tiny, paddingTop: spacing.small },
  alone: { flexGrow: 1, justifyContent: 'center' },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, height: spacing.gap, pointerEvents: 'none' },
});
