import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/theme';
import { translateWording } from '@/constants/wording/translate';
import { useWording } from '@/hooks/useWording';
import { useDevice } from '@/stores/device';
import { hasWords, turnPairRound, useTranslate } from '@/stores/translate';
import { FailureState, OfflineState } from './FailureState';
import { PendingCard, ResultCard } from './ResultCard';
import { WordCard } from './WordCard';

/** Whatever answers the input: its translation, the wait for it, or why there is none. */
export function Answer(): ReactElement | null {
  const words = useWording(translateWording);
  const online = useDevice((device) => device.online);
  const asked = useTranslate(hasWords);
  const result = useTranslate((state) => state.result);
  const failure = useTranslate((state) => state.failure);
  const current = useTranslate((state) => state.status === 'success');

  if (!asked) return null;
  if (!online && !result) return <OfflineState />;
  if (failure) return <FailureState code={failure} />;
  if (!result) return <PendingCard />;
  return (
    <>
      {result.looksLike === result.targetLang && (
        <Chip
          icon={ArrowLeftRight}
          label={words.looksLike[result.looksLike]}
          disabled={!current}
          onPress={turnPairRound}
          style={styles.hint}
        />
      )}
      <ResultCard result={result} current={current} />
      <WordCard result={result} current={current} />
    </>
  );
}

const styles = StyleSheet.create({ hint: { alignSelf: 'center', marginVertical: -spacing.tiny } });
