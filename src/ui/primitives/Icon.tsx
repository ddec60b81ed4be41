import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSizes, radii, useTheme, type ColorName, type IconSize, type Tone, type ToneColors } from '../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: IconSize;
  color?: ColorName;
}

/** A decorative icon: the text or control beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 'md', color = 'textSubtle' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={iconSizes[size]} color={colors[color]} />
    </View>
  );
}

/** Resolves a tone name, and passes through the colors of a pet or member. */
export function useToneColors(tone: Tone | ToneColors): ToneColors {
  const { tones } = useTheme();
  return typeof tone === 'string' ? tones[tone] : tone;
}

const BADGE_SIZES = { sm: 32, md: 40, lg: 56 };

interface IconBadgeProps {
  icon: IconComponent;
  tone?: Tone | ToneColors;
  size?: keyof typeof BADGE_SIZES;
}

export function IconBadge({ icon: Glyph, tone = 'accent', size = 'md' }: IconBadgeProps): ReactElement {
  const { foreground, tint } = useToneColors(tone);
  const width = BADGE_SIZES[size];
  return (
    <View aria-hidden style={[styles.badge, { width, height: width, backgroundColor: tint }]}>
      <Glyph size={width / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
