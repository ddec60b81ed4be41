import { isString } from 'es-toolkit/predicate/isString';
import type { ReactElement } from 'react';
import { Dimensions, StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getWordFitScale, sizes, spacing, typography, useTheme, type ColorName, type TextVariant } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Equal-width digits, for times and counts. */
  tabular?: boolean;
  /** In large text no icon or button shares its line, so a long word can scale further. */
  fullWidth?: boolean;
}

/** Large type is capped lower than body text, as in the systems' own text scaling. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.5, title: 1.5, heading: 1.7 };

/** The window width that the gutters and a card's padding take. */
const CARD_INSETS_WIDTH = 2 * (spacing.gutter + spacing.lg);

/** Enlarged text also stops scaling before its longest word, such as a medication's name, would break. */
function getMaxFontScale(variant: TextVariant, fullWidth: boolean, props: NativeTextProps): number | undefined {
  const maxFontScale = props.maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant];
  // Not useWindowDimensions, which would add a subscription to every Text.
  const { fontScale, width } = Dimensions.get('window');
  if (fontScale <= 1) return maxFontScale;
  const text = [props.children].flat().filter(isString).join('');
  const lineWidth = width - CARD_INSETS_WIDTH - (fullWidth ? 0 : sizes.touchTarget);
  return Math.min(maxFontScale ?? Infinity, getWordFitScale(text, typography[variant].fontSize, lineWidth));
}

export function Text({
  variant = 'body',
  color,
  align,
  tabular,
  fullWidth = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const colorName = color ?? (variant === 'secondary' ? 'textSubtle' : 'text');
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={getMaxFontScale(variant, fullWidth, props)}
      style={[
        styles.text,
        styles[variant],
        { color: colors[colorName], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
