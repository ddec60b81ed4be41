import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';

/** The Dosetail mark: a capsule with a cat's ears and tail. assets/source holds the same shape for the app icons. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={colors.accent} />
        <G fill={colors.onAccent}>
          <Path d="M26 49V20q0-4 3.5-2L38 24h10l8.5-6q3.5-2 3.5 2v29Z" />
          <Path d="M26 54h34v12a17 17 0 0 1-34 0Z" />
        </G>
        <Path
          d="M46 79c20 2 28-8 25-20-2-8 0-13 6-15"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Path d="M36 36v2M50 36v2" stroke={colors.accent} strokeWidth={5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
