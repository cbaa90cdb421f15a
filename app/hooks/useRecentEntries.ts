import type { Translation } from '@/domain/history';
import type { Services } from '@/services';
import { useHistoryQuery } from './useHistoryQuery';

const RECENT_COUNT = 4;

function listRecent({ history }: Services): Promise<Translation[]> {
  return history.list({ limit: RECENT_COUNT });
}

export function useRecentEntries(): Translation[] {
  return useHistoryQuery(listRecent).data ?? [];
}
