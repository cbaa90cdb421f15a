import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_MS } from '@/constants/theme';
import type { Size } from '@/domain/framing';

const MOST_ZOOM = 6;
const BUTTON_ZOOM = 2.5;

interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  zoomed: boolean;
  toggle: () => void;
}

/** Pinching and dragging of `content`, which is centred in `room`. */
export function useZoom(content: Size, room: Size): Zoom {
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });
  const [zoomed, setZoomed] = useState(false);

  function show(scale: number, x: number, y: number): void {
    'worklet';
    const spareX = Math.max(0, content.width * scale - room.width) / 2;
    const spareY = Math.max(0, content.height * scale - room.height) / 2;
    view.set({ scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const { scale, x, y } = view.get();
      const growth = clamp(scale * scaleChange, 1, MOST_ZOOM) / scale;
      // What lies between the fingers stays there.
      const fixedX = focalX - room.width / 2;
      const fixedY = focalY - room.height / 2;
      show(scale * growth, fixedX + (x - fixedX) * growth, fixedY + (y - fixedY) * growth);
    })
    .onEnd(() => scheduleOnRN(setZoomed, view.get().scale > 1));

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      show(scale, x + changeX, y + changeY);
    });

  const style = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function toggle(): void {
    view.set(withTiming({ scale: zoomed ? 1 : BUTTON_ZOOM, x: 0, y: 0 }, { duration: MOTION_MS }));
    setZoomed(!zoomed);
  }

  return { gesture: Gesture.Simultaneous(pinch, drag), style, zoomed, toggle };
}
