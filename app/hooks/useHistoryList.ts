import { useCallback, useMemo, useState } from 'react';
import type { StorageProblem } from '@/domain/failures';
import { type HistoryItem, type HistoryView, listItems } from '@/domain/historyList';
import { createPager } from '@/stores/historyPages';
import { useHistoryQuery } from './useHistoryQuery';

const PAGE_SIZE = 40;

/** The items with the view that they answer, which lags the chosen one while that loads. */
export interface LoadedHistory extends HistoryView {
  items: HistoryItem[];
  entryCount: number;
}

interface HistoryList {
  data?: LoadedHistory;
  problem?: StorageProblem;
  retry: () => void;
  loadMore: () => void;
}

export function useHistoryList({ filter, search }: HistoryView): HistoryList {
  const read = useMemo(() => createPager({ filter, search }), [filter, search]);
  const [wanted, setWanted] = useState({ read, count: PAGE_SIZE });
  const count = wanted.read === read ? wanted.count : PAGE_SIZE;

  const reading = useHistoryQuery(
    useCallback(async () => {
      const entries = await read(count);
      return { filter, search, items: listItems(entries, filter), entryCount: entries.length };
    }, [read, count, filter, search]),
  );

  function loadMore(): void {
    if (reading.data?.entryCount === count) setWanted({ read, count: count + PAGE_SIZE });
  }

  return { ...reading, loadMore };
}
