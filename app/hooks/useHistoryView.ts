import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { HistoryFilter } from '@/domain/history';
import { HISTORY_FILTERS, type HistoryView } from '@/domain/historyList';
import type { TabParams } from '@/navigation/routes';
import { dataWiped } from '@/stores/signals';

interface HistoryViewControls extends HistoryView {
  setFilter: (filter: HistoryFilter) => void;
  setSearch: (search: string) => void;
}

/** The filter is part of the address. The search is not, or a browser's own history would keep the words. */
export function useHistoryView(): HistoryViewControls {
  const navigation = useNavigation<NavigationProp<TabParams, 'History'>>();
  const { params } = useRoute<RouteProp<TabParams, 'History'>>();
  const [search, setSearch] = useState('');
  useEffect(() => dataWiped.listen(() => setSearch('')), []);
  return {
    filter: HISTORY_FILTERS.find((filter) => filter === params?.filter) ?? 'all',
    setFilter: (filter) => navigation.setParams({ filter }),
    search,
    setSearch,
  };
}
