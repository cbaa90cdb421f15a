import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { EmptyList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { historyWording } from '@/constants/wording/history';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useWording } from '@/hooks/useWording';
import { Unread, type UnreadProps } from './Unread';

interface MissingScreenProps {
  title: string;
  goneMessage: string;
  /** Its `data` is null once the record is known to be gone. */
  reading: UnreadProps & { data?: unknown };
}

/** The screen of one stored record while that is loading, unreadable or deleted. */
export function MissingScreen({ title, goneMessage, reading }: MissingScreenProps): ReactElement {
  const words = useWording(historyWording);
  const navigation = useNavigation();
  const { openHistory } = useShortcuts();
  return (
    <Screen layout="bare" header={<Header title={title} onBack={navigation.goBack} />}>
      {reading.data === null ? (
        <EmptyList pose="puzzled" title={goneMessage}>
          <Button variant="outline" label={words.toHistory} onPress={openHistory} />
        </EmptyList>
      ) : (
        <Unread {...reading} />
      )}
    </Screen>
  );
}
