import { useRecyclingState } from '@shopify/flash-list';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_MS, sizes } from '@/constants/theme';

const SLOP = 14;
const FAR_ENOUGH = 120;
/** A flick counts for as far as it would carry in this time. */
const COAST_SECONDS = 0.08;

interface SwipeAway {
  gesture: PanGesture;
  slide: ReturnType<typeof useAnimatedStyle<{ transform: { translateX: number }[] }>>;
  swiping: boolean;
}

/** Lets the list row that shows `id` be swiped off to the left. It comes back if `remove` gives false. */
export function useSwipeAway(id: string, remove: (id: string) => Promise<boolean>): SwipeAway {
  const [swiping, setSwiping] = useRecyclingState(false, [id]);
  const offset = useSharedValue(0);

  async function settle(away: boolean): Promise<void> {
    if (!away || !(await remove(id))) setSwiping(false);
  }

  const gesture = Gesture.Pan()
    .activeOffsetX(-SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(setSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, released) => {
      const away = released && translationX + velocityX * COAST_SECONDS < -FAR_ENOUGH;
      offset.set(
        withTiming(away ? -sizes.column : 0, { duration: MOTION_MS }, (finished) => {
          if (finished) scheduleOnRN(settle, away);
        }),
      );
    });

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: swiping ? offset.get() : 0 }] }));
  return { gesture, slide, swiping };
}
