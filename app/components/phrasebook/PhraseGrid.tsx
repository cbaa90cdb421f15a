import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { ParrotNote } from '@/components/parrot/ParrotNote';
import { List } from '@/components/ui/List';
import { spacing } from '@/constants/theme';
import { phrasebookWording } from '@/constants/wording/phrasebook';
import type { Phrase } from '@/domain/phrases';
import type { Phrasebook } from '@/hooks/usePhrasebook';
import { useWording } from '@/hooks/useWording';
import { PhraseCard } from './PhraseCard';

const keyOf = ([phrase]: Phrase[]): string => phrase.en;

function Intro(): ReactElement {
  return (
    <View style={styles.band}>
      <ParrotNote pose="speaking" {...useWording(phrasebookWording).intro} />
    </View>
  );
}

interface PhraseGridProps {
  book: Phrasebook;
  onOpen: (phrase: Phrase) => void;
}

export function PhraseGrid({ book: { rows, topic, search, source }, onOpen }: PhraseGridProps): ReactElement {
  const renderItem = useCallback(
    ({ item: row }: { item: Phrase[] }) => (
      <View style={[styles.band, styles.row]}>
        {row.map((phrase, column) => (
          <PhraseCard key={column} phrase={phrase} source={source} wide={row.length === 1} onOpen={onOpen} />
        ))}
      </View>
    ),
    [source, onOpen],
  );
  return (
    <List
      subject={topic ?? search}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={topic && Intro}
    />
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: spacing.margin, paddingVertical: spacing.gap / 2 },
  row: { flexDirection: 'row', gap: spacing.gap },
});
