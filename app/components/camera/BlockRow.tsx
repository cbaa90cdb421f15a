import { type Language, type OcrBlock, otherLanguage } from '@lorito/contract';
import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, sizes, spacing } from '@/constants/theme';
import { cameraWording } from '@/constants/wording/camera';
import { commonWording } from '@/constants/wording/common';
import { themedStyles } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { copyText } from '@/stores/clipboard';
import { Warnings } from '@/components/shared/Warnings';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { SpeakButton } from '@/components/voice/SpeakButton';
import { SpokenText } from '@/components/voice/SpokenText';

const MARKER = 26;

interface BlockRowProps {
  block: OcrBlock;
  source: Language;
  chosen: boolean;
  onChoose: (index: number) => void;
}

export const BlockRow = memo(function BlockRow({
  block,
  source,
  chosen,
  onChoose,
}: BlockRowProps): ReactElement {
  const styles = useStyles();
  const { copy } = useWording(commonWording);
  const { copyOriginal } = useWording(cameraWording);
  const translation = { text: block.translated, language: otherLanguage(source) };
  return (
    <View role="listitem" style={[styles.item, chosen && styles.chosen]}>
      <View style={styles.row}>
        <Touchable
          aria-expanded={chosen}
          onPress={() => onChoose(block.index)}
          style={[styles.row, styles.fill]}
        >
          <View style={styles.marker}>
            <AppText variant="small" color="onBrand" allowFontScaling={false}>
              {block.index + 1}
            </AppText>
          </View>
          <View style={styles.fill}>
            <AppText variant="caption" color="quiet" language={source}>
              {block.text}
            </AppText>
            <SpokenText variant="strong" {...translation} />
          </View>
        </Touchable>
        <SpeakButton variant={chosen ? 'card' : 'tinted'} {...translation} />
      </View>
      <Warnings warnings={block.warnings} />
      {chosen && (
        <View style={styles.actions}>
          <TextButton icon={Copy} label={copy} onPress={() => void copyText(block.translated)} />
          <TextButton icon={Copy} label={copyOriginal} onPress={() => void copyText(block.text)} />
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  item: { gap: spacing.tiny, padding: spacing.small, borderRadius: radius.field },
  chosen: { paddingBottom: 0, backgroundColor: colors.peach },
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  marker: {
    minWidth: MARKER,
    height: MARKER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.margin,
    marginLeft: MARKER + 10,
    marginTop: -spacing.tiny,
  },
}));
