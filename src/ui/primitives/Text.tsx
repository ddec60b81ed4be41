import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Equal-width digits, for times and counts. */
  tabular?: boolean;
}

/** Large type is capped lower than body text, as in the systems' own text scaling. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.5, title: 1.5, heading: 1.7 };

export function Text({ variant = 'body', color, align, tabular, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const colorName = color ?? (variant === 'secondary' ? 'textSubtle' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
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
