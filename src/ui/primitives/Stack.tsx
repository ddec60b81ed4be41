import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps, type ViewStyle } from 'react-native';

import { sizes, spacing, useTheme, type Spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  flex?: boolean;
  wrap?: boolean;
}

export function Stack({ gap = 'md', padding, align, justify, flex, wrap, style, ...props }: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex: flex ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactElement {
  return <Stack {...props} align={align} style={[{ flexDirection: 'row' }, style]} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: sizes.outline, backgroundColor: useTheme().colors.outline }} />;
}
