export type ColorScheme = 'dark' | 'light';

/** The semantic color of a badge, banner, card or icon. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

/** `foreground` is readable as text on `tint`, on `background` and on `surface`. */
export interface ToneColors {
  foreground: string;
  tint: string;
  border: string;
}

/** The color of one pet or member. `fill` is the same in both schemes, for artwork and avatars. */
export interface IdentityColors extends ToneColors {
  fill: string;
}

const DARK_COLORS = {
  background: '#0A0A0B',
  surface: '#111113',
  surfaceRaised: '#1E1E21',
  outline: '#2A2A2E',
  text: '#FFFFFF',
  textSubtle: '#A0A0A8',
  accent: '#00D1FF',
  onAccent: '#0A0A0B',
  success: '#22C55E',
  warning: '#F59E0B',
  danger: '#FB7185',
  scrim: '#000000B3',
};

export type ColorName = keyof typeof DARK_COLORS;

const LIGHT_COLORS: Record<ColorName, string> = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceRaised: '#F1F5F9',
  outline: '#CBD5E1',
  text: '#0F172A',
  textSubtle: '#475569',
  accent: '#0F766E',
  onAccent: '#FFFFFF',
  success: '#166534',
  warning: '#92400E',
  danger: '#BE123C',
  scrim: '#0F172A80',
};

/** Colors of the illustrations, in both schemes. `ink` is also the text color on an identity's `fill`. */
export const artworkColors = {
  ink: '#1C1917',
  highlight: '#FFFFFF',
  muzzle: '#FFF7ED',
  blush: '#FB7185',
  catFur: '#FDBA74',
  dogFur: '#C4B5FD',
} as const;

const IDENTITY_PALETTE = [
  { dark: '#FDBA74', light: '#9A3412' },
  { dark: '#C4B5FD', light: '#6D28D9' },
  { dark: '#5EEAD4', light: '#115E59' },
  { dark: '#F9A8D4', light: '#9D174D' },
  { dark: '#93C5FD', light: '#1D4ED8' },
  { dark: '#FDE047', light: '#854D0E' },
  { dark: '#BEF264', light: '#3F6212' },
  { dark: '#F0ABFC', light: '#86198F' },
];

const TINT_OPACITY = { dark: 0.15, light: 0.08 };
const BORDER_OPACITY = 0.35;

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
  identities: IdentityColors[];
}

/** Appends an alpha channel: `addOpacity('#00D1FF', 0.15)` is `#00D1FF26`. */
function addOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

function createTheme(scheme: ColorScheme, colors: Record<ColorName, string>): Theme {
  const createTone = (foreground: string): ToneColors => ({
    foreground,
    tint: addOpacity(foreground, TINT_OPACITY[scheme]),
    border: addOpacity(foreground, BORDER_OPACITY),
  });
  return {
    scheme,
    colors,
    tones: {
      accent: createTone(colors.accent),
      success: createTone(colors.success),
      // The light scheme's dark amber would tint gray, so both schemes tint with the bright one.
      warning: { ...createTone(DARK_COLORS.warning), foreground: colors.warning },
      danger: createTone(colors.danger),
      neutral: createTone(colors.textSubtle),
    },
    identities: IDENTITY_PALETTE.map((shades) => ({ ...createTone(shades[scheme]), fill: shades.dark })),
  };
}

export const themes: Record<ColorScheme, Theme> = {
  dark: createTheme('dark', DARK_COLORS),
  light: createTheme('light', LIGHT_COLORS),
};

/** Returns the palette entry at `index`, wrapping around. A negative index (an unknown pet or member) is gray. */
export function getIdentityColors(theme: Theme, index: number): IdentityColors {
  return theme.identities[index % theme.identities.length] ?? { ...theme.tones.neutral, fill: DARK_COLORS.textSubtle };
}
