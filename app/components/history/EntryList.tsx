import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { spacing } from '@/constants/theme';
import type { HistoryItem } from '@/domain/historyList';
import { useDayName } from '@/hooks/useDayName';
import type { LoadedHistory } from '@/hooks/useHistoryList';
import { CardSlice } from './CardSlice';
import { EntryRow } from './EntryRow';

/** The next page loads while this many screens of rows are still to come. */
const SCREENS_AHEAD = 2;

const keyOf = ({ key }: HistoryItem): string => key;
const kindOf = ({ kind }: HistoryItem): string => kind;

function DayHeading({ date }: { date: Date }): ReactElement {
  return (
    <View style={styles.day}>
      <SectionTitle>{useDayName(date)}</SectionTitle>
    </View>
  );
}

interface EntryListProps {
  history: LoadedHistory;
  onNearEnd: () => void;
}

export function EntryList({ history: { items, filter, search }, onNearEnd }: EntryListProps): ReactElement {
  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }) =>
      item.kind === 'day' ? (
        <DayHeading date={item.date} />
      ) : (
        <CardSlice first={item.first} last={item.last}>
          <EntryRow entry={item.entry} filter={filter} search={search} />
        </CardSlice>
      ),
    [filter, search],
  );
  return (
    <List
      subject={`${filter} ${search}`}
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderItem}
      onEndReached={onNearEnd}
      onEndReachedThreshold={SCREENS_AHEAD}
    />
  );
}

const styles = StyleSheet.create({ day: { paddingHorizontal: spacing.margin, paddingTop: spacing.tiny } });
