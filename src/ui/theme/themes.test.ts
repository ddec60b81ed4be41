import { artworkColors, getIdentityColors, themes } from './themes';

const MINIMUM_CONTRAST = 4.5;

/** Returns the RGB channels, in [0, 1], of `hexColor` composited over `backdropChannels`. */
function getChannels(hexColor: string, backdropChannels = [0, 0, 0]): number[] {
  const getByte = (index: number): number => parseInt(hexColor.slice(1 + index * 2, 3 + index * 2) || 'ff', 16) / 255;
  return backdropChannels.map((backdrop, index) => getByte(index) * getByte(3) + backdrop * (1 - getByte(3)));
}

function getLuminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio of `textColor` on `fillColor`, which may be translucent over `backdropColor`. */
function getContrast(textColor: string, fillColor: string, backdropColor = fillColor): number {
  const textLuminance = getLuminance(getChannels(textColor));
  const fillLuminance = getLuminance(getChannels(fillColor, getChannels(backdropColor)));
  return (Math.max(textLuminance, fillLuminance) + 0.05) / (Math.min(textLuminance, fillLuminance) + 0.05);
}

it('computes a contrast of 21 for black on white', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([themes.dark, themes.light])('$scheme theme', (theme) => {
  const { colors } = theme;
  const toneColors = [...Object.values(theme.tones), ...theme.identities];

  it.each(['background', 'surface', 'surfaceRaised'] as const)('has readable text on %s', (fillName) => {
    const textColors = [colors.text, ...toneColors.map((tone) => tone.foreground)];

    expect(textColors.filter((color) => getContrast(color, colors[fillName]) < MINIMUM_CONTRAST)).toEqual([]);
  });

  it.each(['background', 'surface'] as const)('has readable text on every tint over %s', (backdropName) => {
    const unreadableTones = toneColors.filter(({ foreground, tint }) =>
      [foreground, colors.text, colors.textSubtle].some(
        (color) => getContrast(color, tint, colors[backdropName]) < MINIMUM_CONTRAST,
      ),
    );

    expect(unreadableTones).toEqual([]);
  });

  it('has readable text on a filled button', () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });

  it('has readable initials on every avatar, including that of an unknown member', () => {
    const fills = [...theme.identities, getIdentityColors(theme, -1)].map((identity) => identity.fill);

    expect(fills.filter((fill) => getContrast(artworkColors.ink, fill) < MINIMUM_CONTRAST)).toEqual([]);
  });
});
