import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { translateWording } from '@/constants/wording/translate';
import type { Translation } from '@/domain/history';
import { useRecentEntries } from '@/hooks/useRecentEntries';
import { useWording } from '@/hooks/useWording';
import { useDevice } from '@/stores/device';
import { hasWords, showEntry, useTranslate } from '@/stores/translate';
import { OfflineState } from './FailureState';

function RecentChips({ entries }: { entries: Translation[] }): ReactElement {
  const words = useWording(translateWording);
  return (
    <View role="group" aria-label={words.recent} style={styles.recent}>
      <AppText role="heading" aria-level={2} variant="captionStrong" color="quiet">
        {words.recent}
      </AppText>
      <View style={styles.chips}>
        {entries.map((entry) => (
          <Chip
            key={entry.id}
            label={entry.sourceText.split('\n', 1)[0]}
            language={entry.sourceLang}
            onPress={() => showEntry(entry)}
          />
        ))}
      </View>
    </View>
  );
}

/** Shows while nothing is typed. It stays mounted, so that the chips are ready the moment the input is cleared. */
export function Welcome(): ReactElement | null {
  const words = useWording(translateWording);
  const entries = useRecentEntries();
  const online = useDevice((device) => device.online);
  if (useTranslate(hasWords)) return null;
  return (
    <>
      {entries.length > 0 && <RecentChips entries={entries} />}
      {online ? <EmptyState pose="hello" {...words.welcome} /> : <OfflineState />}
    </>
  );
}

const styles = StyleSheet.create({
  recent: { gap: spacing.small, paddingTop: spacing.tiny },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small, rowGap: 2 },
});
