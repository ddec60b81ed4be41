import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';

import { motion, spacing } from '../theme';

const KEYFRAMES = {
  fade: { from: { opacity: 0 }, to: { opacity: 1 } },
  slide: {
    from: { opacity: 0, transform: [{ translateY: spacing.xxl }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  scale: {
    from: { transform: [{ scale: 0.3 }] },
    '60%': { transform: [{ scale: 1.2 }] },
    to: { transform: [{ scale: 1 }] },
  },
} satisfies Record<string, CSSAnimationKeyframes>;

interface MountAnimationProps extends ViewProps {
  animation?: keyof typeof KEYFRAMES;
}

/** A view that animates once when it mounts, unless motion is reduced. */
export function MountAnimation({ animation = 'fade', style, ...props }: MountAnimationProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      {...props}
      style={[
        style,
        !isMotionReduced && {
          animationName: KEYFRAMES[animation],
          animationDuration: motion.fadeDurationMs,
          animationTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}
