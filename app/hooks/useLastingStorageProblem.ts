import { isLasting, type StorageProblem } from '@/domain/failures';
import type { Services } from '@/services';
import { useHistoryQuery } from './useHistoryQuery';

async function openHistory({ history }: Services): Promise<void> {
  await history.list({ limit: 0 });
}

/** Why nothing can be saved here, where that is so. */
export function useLastingStorageProblem(): StorageProblem | undefined {
  const { problem } = useHistoryQuery(openHistory);
  return problem && isLasting(problem) ? problem : undefined;
}
