import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { radius, spacing } from '@/constants/theme';
import { cameraWording } from '@/constants/wording/camera';
import { fitInside, type Photo, type Size } from '@/domain/framing';
import { useColors } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { useZoom } from '@/hooks/useZoom';
import { IconButton } from '@/components/ui/IconButton';

/** Phones draw a view at its laid-out size and then stretch that, so it is laid out larger to stay sharp when zoomed. */
const OVERSIZE = 2;

interface ZoomablePhotoProps {
  photo: Photo;
  room: Size;
  /** Draws over the photo, given the points for each of its pixels. */
  children: (scale: number) => ReactNode;
}

export function ZoomablePhoto({ photo, room, children }: ZoomablePhotoProps): ReactElement {
  const words = useWording(cameraWording);
  const { paper } = useColors();
  const shown = fitInside(photo, { ...room, width: room.width - 2 * spacing.margin });
  const laidOut = { width: OVERSIZE * shown.width, height: OVERSIZE * shown.height };
  const { gesture, style, zoomed, toggle } = useZoom(shown, room);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.centre, style]}>
            <View style={[styles.photo, laidOut, { backgroundColor: paper }]}>
              <Image source={{ uri: photo.uri }} accessibilityLabel={words.photo} style={laidOut} />
              {children(laidOut.width / photo.width)}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={zoomed ? ZoomOut : ZoomIn}
        variant="glass"
        label={zoomed ? words.zoomOut : words.zoomIn}
        onPress={toggle}
        style={styles.zoom}
      />
    </>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { overflow: 'hidden', borderRadius: OVERSIZE * radius.small, transform: [{ scale: 1 / OVERSIZE }] },
  zoom: { position: 'absolute', right: spacing.margin, bottom: 0 },
});
