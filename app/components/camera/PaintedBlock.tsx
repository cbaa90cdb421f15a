import type { OcrBlock } from '@lorito/contract';
import { memo, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { fonts } from '@/constants/theme';
import { placeBox, splitPrice } from '@/domain/photoText';
import { paintedSize } from '@/domain/textSize';
import { themedStyles, useColors } from '@/hooks/useTheme';

/** In ems. The accents of Ñ and Ó stand above so tight a line, and a phone draws nothing outside a text's box. */
const ACCENT_ROOM = 0.2;

interface PaintedBlockProps {
  block: OcrBlock;
  /** Points for each of the photo's pixels. */
  scale: number;
  lineHeight: number;
  translated: boolean;
  chosen: boolean;
  onChoose: (index: number) => void;
}

/** A block's translation, in its own colours, where it stands on the photo. Screen readers get the list instead. */
export const PaintedBlock = memo(function PaintedBlock({
  block,
  scale,
  lineHeight,
  translated,
  chosen,
  onChoose,
}: PaintedBlockProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { radians, ...place } = placeBox(block.box, scale);
  const { paper, ink, lines } = block.look ?? { paper: colors.card, ink: colors.text, lines: 1 };
  const { words, price } = lines === 1 ? splitPrice(block.translated) : { words: block.translated };
  const size = paintedSize(block.translated, place, lineHeight * scale);
  const headroom = size.fontSize * ACCENT_ROOM;
  const lettering = [styles.lettering, size, { color: ink, paddingTop: headroom, marginTop: -headroom }];
  const bleed = Math.ceil(place.height / lines / 8);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onChoose(block.index)}
      style={[styles.block, place, chosen && styles.raised, { transform: [{ rotate: `${radians}rad` }] }]}
    >
      {translated && block.translated !== block.text && (
        <View
          style={[styles.paint, { backgroundColor: paper, boxShadow: `0 0 ${bleed}px ${bleed}px ${paper}` }]}
        >
          <Text allowFontScaling={false} style={[lettering, styles.words]}>
            {words}
          </Text>
          {price && (
            <Text allowFontScaling={false} style={lettering}>
              {price}
            </Text>
          )}
        </View>
      )}
      {chosen && <View style={styles.ring} />}
    </Pressable>
  );
});

const useStyles = themedStyles((colors) => ({
  block: { position: 'absolute' },
  raised: { zIndex: 1 },
  paint: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  lettering: { fontFamily: fonts.bold },
  words: { flex: 1 },
  ring: { position: 'absolute', inset: -12, borderRadius: 16, borderWidth: 4, borderColor: colors.brand },
}));
