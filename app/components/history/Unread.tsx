import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyList } from '@/components/ui/List';
import { commonWording } from '@/constants/wording/common';
import { failureWording } from '@/constants/wording/failures';
import { historyWording } from '@/constants/wording/history';
import type { StorageProblem } from '@/domain/failures';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useColors } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';

const PAST_RETRYING: StorageProblem[] = ['insecure', 'newer', 'damaged'];

export interface UnreadProps {
  problem?: StorageProblem;
  retry: () => void;
}

/** Stands in for history that is still loading, or that could not be read. */
export function Unread({ problem, retry }: UnreadProps): ReactElement {
  const colors = useColors();
  const words = useWording(historyWording);
  const common = useWording(commonWording);
  const { storage } = useWording(failureWording);
  const { openSettings } = useShortcuts();
  if (!problem)
    return (
      <ActivityIndicator aria-label={words.loading} size="large" color={colors.brand} style={styles.wait} />
    );
  return (
    <EmptyList pose="puzzled" title={words.unreadable} hint={storage[problem]}>
      {!PAST_RETRYING.includes(problem) && (
        <Button variant="outline" label={common.retry} onPress={() => retry()} />
      )}
      {problem === 'damaged' && <Button variant="outline" label={common.settings} onPress={openSettings} />}
    </EmptyList>
  );
}

const styles = StyleSheet.create({ wait: { flex: 1 } });
