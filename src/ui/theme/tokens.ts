import type { TextStyle } from 'react-native';

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32, xxxl: 48 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { badge: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 48, outline: 1, maxContentWidth: 600 } as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24 } as const;
export type IconSize = keyof typeof iconSizes;

export const motion = { pressScale: 0.97, pressDurationMs: 120, fadeDurationMs: 300 } as const;

/** The limit for text that does not scroll, such as a header or toast, which would otherwise cover the content. */
export const MAX_FIXED_FONT_SCALE = 1.3;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.5, fontVariant: ['tabular-nums'] },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '600', letterSpacing: -0.2 },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
