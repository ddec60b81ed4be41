import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, iconSizes, radii, spacing, type Tone, type ToneColors } from '../theme';
import { useToneColors, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone | ToneColors;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'accent', icon: Glyph }: BadgeProps): ReactElement {
  const styles = useStyles();
  const { foreground, tint } = useToneColors(tone);
  return (
    <View style={styles.container}>
      <View style={styles.backing}>
        <View style={[styles.badge, { backgroundColor: tint }]}>
          {Glyph && <Glyph size={iconSizes.xs} color={foreground} />}
          <Text variant="caption" tabular style={{ color: foreground }}>
            {label}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The row keeps the badge at its content width inside a stretching column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  // Opaque, because two tints stacked would lower the label's contrast.
  backing: { flexShrink: 1, borderRadius: radii.badge, backgroundColor: colors.surface },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
}));
