import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStyles, motion, radii, sizes, spacing } from '../theme';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

/** The track and thumb of a switch. Its parent is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : motion.pressDurationMs;
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.thumbOn,
          { transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }], transitionProperty: 'transform', transitionDuration },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    padding: spacing.xs,
    paddingRight: spacing.xs + THUMB_TRAVEL,
    borderRadius: radii.full,
    borderWidth: sizes.outline,
    borderColor: colors.textSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full, backgroundColor: colors.textSubtle },
  thumbOn: { backgroundColor: colors.onAccent },
}));
