import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { EmptyList } from '@/components/ui/List';
import { commonWording } from '@/constants/wording/common';
import { historyWording } from '@/constants/wording/history';
import type { HistoryView } from '@/domain/historyList';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useWording } from '@/hooks/useWording';

interface NoEntriesProps {
  view: HistoryView;
  onSearchAll: () => void;
}

export function NoEntries({ view: { filter, search }, onSearchAll }: NoEntriesProps): ReactElement {
  const words = useWording(historyWording);
  const { phrasebook } = useWording(commonWording);
  const { openPhrasebook } = useShortcuts();
  if (search.trim() !== '') {
    return (
      <EmptyList pose="puzzled" {...words.noMatches}>
        {filter !== 'all' && <Chip label={words.searchAll} onPress={onSearchAll} style={styles.action} />}
      </EmptyList>
    );
  }
  return (
    <EmptyList pose={filter === 'all' ? 'hello' : 'idle'} {...words.empty[filter]}>
      {filter === 'starred' && (
        <Chip icon={BookOpen} label={phrasebook} onPress={openPhrasebook} style={styles.action} />
      )}
    </EmptyList>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'center' } });
