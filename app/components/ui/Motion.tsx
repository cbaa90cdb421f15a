// moti's main entry would bring in framer-motion, and React Native's deprecated SafeAreaView with its warning.
import { useMotify } from 'moti/author';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { MOTION_MS } from '@/constants/theme';

interface Pose {
  opacity?: number;
  scale?: number;
  translateX?: number;
  translateY?: number;
  rotate?: `${number}deg`;
}

interface MotionProps extends ViewProps {
  /** Where it starts when it first appears. */
  from?: Pose;
  to: Pose;
}

/** A view that glides to each new pose, or jumps there under Reduce Motion. The only user of moti. */
export function Motion({ from, to, style, ...rest }: MotionProps): ReactElement {
  const still = useReducedMotion();
  const motion = useMotify<Pose>({
    from: still ? undefined : from,
    animate: to,
    transition: { type: 'timing', duration: still ? 0 : MOTION_MS },
  });
  return <Animated.View style={[style, motion.style]} {...rest} />;
}
