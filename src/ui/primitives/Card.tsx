import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, radii, sizes, spacing, useTheme, type Spacing, type Tone, type ToneColors } from '../theme';
import { MountAnimation } from './MountAnimation';
import { Pressable } from './Pressable';

type CardProps = {
  tone?: Tone | ToneColors;
  padding?: Spacing;
  gap?: Spacing;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
} & ({ onPress: () => void; 'aria-label': string } | { onPress?: undefined });

/** An outlined surface. With `onPress` the whole card is one button, so it must hold no other control. */
export function Card({ tone, padding = 'lg', gap = 'md', style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const toneColors = typeof tone === 'string' ? tones[tone] : tone;
  const cardStyle = [
    styles.card,
    { padding: spacing[padding], gap: spacing[gap] },
    toneColors && { backgroundColor: toneColors.tint, borderColor: toneColors.border },
    style,
  ];
  return props.onPress ? <Pressable {...props} style={cardStyle} /> : <MountAnimation {...props} style={cardStyle} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: sizes.outline,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
}));
