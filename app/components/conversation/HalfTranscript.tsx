import type { Language } from '@lorito/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { latestFor, type LiveTurn } from '@/domain/conversation';
import { useFollowLatest } from '@/hooks/useFollowLatest';
import { useHalfMoment } from '@/hooks/useHalfMoment';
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
  const { scrollerProps, measureRow } = useFollowLatest(moment ? null : turns.length - 1);
  const latest = latestFor(language, turns);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content} {...scrollerProps}>
      {turns.map((turn) => (
        <View key={turn.order} onLayout={measureRow(turn.order)} style={styles.turn}>
          <TurnRow turn={turn} reader={language} large={turn === latest} onCorrect={onCorrect} />
        </View>
      ))}
      {moment && <HalfNow language={language} moment={moment} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.tiny, paddingHorizontal: spacing.margin },
  turn: { gap: spacing.tiny },
});
