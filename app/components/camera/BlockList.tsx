import type { PhotoReply } from '@lorito/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { cameraWording } from '@/constants/wording/camera';
import { commonWording } from '@/constants/wording/common';
import { joinBlocks } from '@/domain/photoText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWording } from '@/hooks/useWording';
import { savePhoto, usePhoto } from '@/stores/photo';
import { useSettings } from '@/stores/settings';
import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/Header';
import { BlockRow } from './BlockRow';
import { ButtonPair } from './ButtonPair';
import { WholeTextSheet } from './WholeTextSheet';

interface BlockListProps {
  reply: PhotoReply;
  chosen: number | null;
  onChoose: (index: number) => void;
}

export function BlockList({ reply, chosen, onChoose }: BlockListProps): ReactElement {
  const { blocks, source, target } = reply;
  const words = useWording(cameraWording);
  const { languages } = useWording(commonWording);
  const turnedRound = useSettings(({ lastPair }) => lastPair.source !== source);
  const saving = usePhoto((photo) => photo.saving);
  const [showingAll, setShowingAll] = useState(false);
  const list = useRef<FlatList>(null);

  useAnnouncement(`${words.translated}: ${words.blocks(blocks.length)}`);
  useEffect(() => {
    const index = blocks.findIndex((block) => block.index === chosen);
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [blocks, chosen]);

  return (
    <>
      <View style={styles.heading}>
        <SectionTitle>{`${languages[source]} → ${languages[target]}`}</SectionTitle>
        <AppText variant="caption" color="quiet">
          {words.blocks(blocks.length)}
        </AppText>
      </View>
      {turnedRound && (
        <AppText variant="caption" color="quiet">
          {words.turnedRound[source]}
        </AppText>
      )}
      <FlatList
        ref={list}
        role="list"
        data={blocks}
        // All are drawn, so that a tap on the photo can scroll to any of them.
        initialNumToRender={blocks.length}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        renderItem={({ item }) => (
          <BlockRow block={item} source={source} chosen={item.index === chosen} onChoose={onChoose} />
        )}
        style={styles.list}
      />
      <ButtonPair
        lesser={{ label: words.translateAll, onPress: () => setShowingAll(true) }}
        main={
          saving === 'saved'
            ? { icon: Check, label: words.saved, disabled: true }
            : { icon: Bookmark, label: words.save, busy: saving === 'saving', onPress: savePhoto }
        }
      />
      {showingAll && <WholeTextSheet text={joinBlocks(reply)} onClose={() => setShowingAll(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.tiny,
  },
  list: { flex: 1, marginTop: spacing.tiny, marginHorizontal: -spacing.small },
});
