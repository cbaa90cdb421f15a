import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { voiceLevel } from '@/stores/listening';

const RISE = { duration: 100 };
const FALL = { duration: 700 };

/** How loud the voice at the open mic is, from 0 to 1. It rests at 0 under Reduce Motion. */
export function useVoiceLevel(): SharedValue<number> {
  const level = useSharedValue(0);
  useEffect(
    () => voiceLevel.listen((heard) => level.set(withSequence(withTiming(heard, RISE), withTiming(0, FALL)))),
    [level],
  );
  return level;
}
