import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CopyButton } from '@/components/shared/CopyButton';
import { ShowLarge } from '@/components/shared/ShowLarge';
import { SpeakButtons } from '@/components/shared/SpeakButtons';
import { StarButton } from '@/components/shared/StarButton';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { useTextStar } from '@/hooks/useTextStar';
import { useWording } from '@/hooks/useWording';
import { useTranslate } from '@/stores/translate';
import type { ResultProps } from './resultProps';

export function ResultActions({ result, current }: ResultProps): ReactElement {
  const words = useWording(commonWording);
  const [large, setLarge] = useState(false);
  const sourceType = useTranslate((state) => state.sourceType);
  const star = useTextStar({ ...result, sourceType });
  const look = { variant: 'card', disabled: !current } as const;
  const showLarge = (): void => {
    Keyboard.dismiss();
    setLarge(true);
  };
  return (
    <View style={styles.actions}>
      <SpeakButtons text={result} disabled={!current} />
      <View style={styles.group}>
        <IconButton icon={Maximize2} label={words.showLarge} onPress={showLarge} {...look} />
        <CopyButton text={result.targetText} {...look} />
        <StarButton {...star} {...look} />
      </View>
      {large && <ShowLarge text={result} onClose={() => setLarge(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, justifyContent: 'space-between' },
  group: { flexDirection: 'row', gap: spacing.small },
});
