import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { LargePhrase } from '@/components/phrasebook/LargePhrase';
import { PhraseGrid } from '@/components/phrasebook/PhraseGrid';
import { TopicPicker } from '@/components/phrasebook/TopicPicker';
import { Header } from '@/components/ui/Header';
import { EmptyList } from '@/components/ui/List';
import { ListControls } from '@/components/ui/ListControls';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { SHORT_DIRECTIONS } from '@/constants/wording/history';
import { phrasebookWording } from '@/constants/wording/phrasebook';
import type { Phrase } from '@/domain/phrases';
import { usePhrasebook } from '@/hooks/usePhrasebook';
import { useWording } from '@/hooks/useWording';

export function PhrasebookScreen(): ReactElement {
  const words = useWording(phrasebookWording);
  const common = useWording(commonWording);
  const book = usePhrasebook();
  const [shown, setShown] = useState<Phrase | null>(null);
  // Enlarged, the title leaves room for the swap icon alone.
  const largeText = useWindowDimensions().fontScale > 1;
  const header = (
    <Header title={common.phrasebook} onBack={useNavigation().goBack}>
      <TextButton
        icon={ArrowLeftRight}
        label={largeText ? '' : SHORT_DIRECTIONS[book.source]}
        aria-label={`${SHORT_DIRECTIONS[book.source]}, ${common.swapLanguages}`}
        onPress={book.swap}
        style={{ marginRight: spacing.small }}
      />
    </Header>
  );
  return (
    <Screen layout="bare" header={header}>
      <ListControls>
        <SearchField label={words.search} value={book.search} onChange={book.setSearch} />
        <TopicPicker value={book.topic} onChange={book.chooseTopic} />
      </ListControls>
      {book.rows.length > 0 ? (
        <PhraseGrid book={book} onOpen={setShown} />
      ) : (
        <EmptyList pose="puzzled" {...words.noMatches} />
      )}
      {shown && <LargePhrase phrase={shown} source={book.source} onClose={() => setShown(null)} />}
    </Screen>
  );
}
