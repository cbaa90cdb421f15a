import { type ReactElement, useState } from 'react';
import { CheckRow } from '@/components/ui/CheckRow';
import { Dialog } from '@/components/ui/Dialog';
import { failureWording } from '@/constants/wording/failures';
import { historyWording } from '@/constants/wording/history';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { useWording } from '@/hooks/useWording';
import type { Services } from '@/services';
import type { HistoryTotals } from '@/services/storage/history';
import { clearHistory } from '@/stores/deletion';

const readTotals = ({ history }: Services): Promise<HistoryTotals> => history.totals();

/** Mount it to ask. The box starts unticked each time. */
export function ClearHistoryDialog({ onClose }: { onClose: () => void }): ReactElement {
  const words = useWording(historyWording).clear;
  const { storage } = useWording(failureWording);
  const [alsoStarred, setAlsoStarred] = useState(false);
  const { data: totals, problem } = useHistoryQuery(readTotals);
  if (!totals) {
    return (
      <Dialog
        visible={Boolean(problem)}
        title={words.action}
        message={problem && storage[problem]}
        onClose={onClose}
      />
    );
  }

  const doomed = alsoStarred ? totals.all : totals.all - totals.starred;
  const clear = (): void => {
    onClose();
    void clearHistory(alsoStarred);
  };
  return (
    <Dialog
      visible
      title={words.title}
      message={words.message(doomed)}
      confirm={{ variant: 'danger', label: words.confirm, disabled: doomed === 0, onPress: clear }}
      onClose={onClose}
    >
      <CheckRow
        label={words.alsoStarred}
        hint={totals.starred > 0 ? words.starredKept(totals.starred) : undefined}
        value={alsoStarred}
        onChange={setAlsoStarred}
      />
    </Dialog>
  );
}
