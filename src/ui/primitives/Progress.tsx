import { clamp } from 'es-toolkit/math/clamp';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { radii, useTheme, type Tone, type ToneColors } from '../theme';
import { useToneColors } from './Icon';

const BAR_HEIGHT = 6;

/** Both indicators are hidden from screen readers, so nearby text must state the value. */
interface ProgressProps {
  /** Clamped to [0, 1]. */
  fraction: number;
  tone?: Tone | ToneColors;
}

export function ProgressBar(props: ProgressProps): ReactElement {
  const { colors } = useTheme();
  const { foreground } = useToneColors(props.tone ?? 'accent');
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.outline }]}>
      <View style={[styles.bar, { width: `${clamp(props.fraction, 0, 1) * 100}%`, backgroundColor: foreground }]} />
    </View>
  );
}

interface ProgressRingProps extends ProgressProps {
  size: number;
  strokeWidth?: number;
  children?: ReactNode;
}

export function ProgressRing({ size, strokeWidth = BAR_HEIGHT, children, ...props }: ProgressRingProps): ReactElement {
  const { tones } = useTheme();
  const { foreground } = useToneColors(props.tone ?? 'accent');
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={tones.neutral.border} opacity={0.7} />
          {props.fraction > 0 && (
            <Circle
              {...circle}
              stroke={foreground}
              strokeLinecap="round"
              strokeDasharray={[circumference * clamp(props.fraction, 0, 1), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: radii.full },
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
