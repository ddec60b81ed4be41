import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

import { motion } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

const PRESS_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['transform', 'opacity'],
  transitionDuration: motion.pressDurationMs,
};
const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.45;

interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  'aria-label': string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. It dims while pressed, and also shrinks unless motion is reduced. */
export function Pressable({ role = 'button', style, disabled, onPress, ...props }: PressableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;
  const feedback = {
    opacity: disabled ? DISABLED_OPACITY : enabledOpacity,
    transform: [{ scale: isPressed && !isMotionReduced ? motion.pressScale : 1 }],
  };
  return (
    <AnimatedPressable
      {...props}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, feedback, PRESS_TRANSITION]}
    />
  );
}
