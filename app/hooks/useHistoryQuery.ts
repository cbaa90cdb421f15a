import { useEffect, useReducer, useState } from 'react';
import { type StorageProblem, storageProblemOf } from '@/domain/failures';
import { type Services, services } from '@/services';
import { useHistoryRevision } from '@/stores/history';

interface Reading<Data> {
  /** Undefined until the first answer. After that the last answer stays while the next loads. */
  data?: Data;
  problem?: StorageProblem;
}

/** Reads from the history, and again whenever it or `query` changes. Keep `query` stable with `useCallback`. */
export function useHistoryQuery<Data>(
  query: (services: Services) => Promise<Data>,
): Reading<Data> & { retry: () => void } {
  const [reading, setReading] = useState<Reading<Data>>({});
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let wanted = true;
    const read = (): void => {
      query(services()).then(
        (data) => wanted && setReading((last) => (last.data === data && !last.problem ? last : { data })),
        (error) => wanted && setReading(({ data }) => ({ data, problem: storageProblemOf(error) })),
      );
    };
    read();
    const unsubscribe = useHistoryRevision.subscribe(read);
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [query, attempt]);

  return { ...reading, retry };
}
