import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { cameraWording } from '@/constants/wording/camera';
import { fitInside, type Framing, type Photo, type Size, turnedSize } from '@/domain/framing';
import { useColors } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { CropBox, GRIP_REACH } from './CropBox';

interface CropCanvasProps {
  photo: Photo;
  framing: Framing;
  room: Size;
  onChange: (change: (framing: Framing) => Framing) => void;
}

export function CropCanvas({
  photo,
  framing: { turns, area },
  room,
  onChange,
}: CropCanvasProps): ReactElement {
  const words = useWording(cameraWording);
  const { paper } = useColors();
  const reach = 2 * GRIP_REACH;
  // The margin keeps the grips out of the strip where a drag is the system's Back.
  const shown = fitInside(turnedSize(photo, turns), {
    width: room.width - reach - spacing.large,
    height: room.height - reach,
  });
  return (
    <View style={[styles.canvas, { width: shown.width + reach, height: shown.height + reach }]}>
      <Image
        source={{ uri: photo.uri }}
        accessibilityLabel={words.photo}
        style={[
          turnedSize(shown, turns),
          { backgroundColor: paper, transform: [{ rotate: `${90 * turns}deg` }] },
        ]}
      />
      <CropBox
        area={area}
        shown={shown}
        onChange={(change) => onChange((now) => ({ ...now, area: change(now.area) }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { alignItems: 'center', justifyContent: 'center' } });
