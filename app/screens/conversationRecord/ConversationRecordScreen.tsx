import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { MissingScreen } from '@/components/history/MissingScreen';
import { Origin } from '@/components/history/Origin';
import { RecordedTurn } from '@/components/history/RecordedTurn';
import { CopyButton } from '@/components/shared/CopyButton';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { historyWording } from '@/constants/wording/history';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { useWording } from '@/hooks/useWording';
import type { StackParams } from '@/navigation/routes';
import type { Services } from '@/services';

type Props = NativeStackScreenProps<StackParams, 'ConversationRecord'>;

export function ConversationRecordScreen({ route, navigation }: Props): ReactElement {
  const { id } = route.params;
  const words = useWording(historyWording).record;
  const title = useWording(commonWording).tabs.Conversation;
  const reading = useHistoryQuery(useCallback(({ conversations }: Services) => conversations.get(id), [id]));
  if (!reading.data) return <MissingScreen title={title} goneMessage={words.gone} reading={reading} />;

  const { turns, turnCount, startedAt } = reading.data;
  const transcript = turns.map(({ sourceText, targetText }) => `${sourceText}\n→ ${targetText}`).join('\n\n');
  const header = (
    <Header title={title} onBack={navigation.goBack}>
      <CopyButton text={transcript} label={words.copy} />
    </Header>
  );
  return (
    <Screen header={header}>
      <Origin type="conversation" label={words.turns(turnCount)} at={startedAt} />
      <View role="list" style={styles.turns}>
        {turns.map((turn) => (
          <RecordedTurn key={turn.id} turn={turn} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ turns: { gap: spacing.small } });
