import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSizes, radii, spacing, type Tone, type ToneColors } from '../theme';
import { useToneColors, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone | ToneColors;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'accent', icon: Glyph }: BadgeProps): ReactElement {
  const { foreground, tint } = useToneColors(tone);
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {Glyph && <Glyph size={iconSizes.xs} color={foreground} />}
        <Text variant="caption" tabular style={{ color: foreground }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the badge at its content width inside a stretching column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});
