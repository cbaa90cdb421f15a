import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ClearHistoryDialog } from '@/components/history/ClearHistoryDialog';
import { EntryList } from '@/components/history/EntryList';
import { NoEntries } from '@/components/history/NoEntries';
import { SavingOffBanner } from '@/components/history/SavingOffBanner';
import { Unread } from '@/components/history/Unread';
import { ChipPicker } from '@/components/ui/ChipPicker';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ListControls } from '@/components/ui/ListControls';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { commonWording } from '@/constants/wording/common';
import { historyWording } from '@/constants/wording/history';
import { HISTORY_FILTERS } from '@/domain/historyList';
import { useHistoryList } from '@/hooks/useHistoryList';
import { useHistoryView } from '@/hooks/useHistoryView';
import { useWording } from '@/hooks/useWording';
import { warmSearch } from '@/stores/historyPages';

export function HistoryScreen(): ReactElement {
  const words = useWording(historyWording);
  const { tabs } = useWording(commonWording);
  const view = useHistoryView();
  const { data, problem, retry, loadMore } = useHistoryList(view);
  const [clearing, setClearing] = useState(false);

  const history = problem ? undefined : data;
  const mayHaveEntries =
    history && (history.entryCount > 0 || history.filter !== 'all' || history.search !== '');
  const filters = HISTORY_FILTERS.map((value) => ({ value, label: words.filters[value] }));
  const header = (
    <Header title={tabs.History}>
      <IconButton
        icon={Trash}
        label={words.clear.action}
        disabled={!mayHaveEntries}
        onPress={() => setClearing(true)}
      />
    </Header>
  );
  return (
    <Screen layout="bare" header={header}>
      <ListControls>
        <SearchField
          label={words.search}
          value={view.search}
          onChange={view.setSearch}
          onFocus={warmSearch}
        />
        <ChipPicker label={words.filter} options={filters} value={view.filter} onChange={view.setFilter} />
        <SavingOffBanner />
      </ListControls>
      {!history && <Unread problem={problem} retry={retry} />}
      {history?.entryCount === 0 && <NoEntries view={history} onSearchAll={() => view.setFilter('all')} />}
      {history && history.entryCount > 0 && <EntryList history={history} onNearEnd={loadMore} />}
      {clearing && <ClearHistoryDialog onClose={() => setClearing(false)} />}
    </Screen>
  );
}
