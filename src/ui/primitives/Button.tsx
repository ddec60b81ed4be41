import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, sizes, spacing, useIsTextLarge, useTheme, type ColorName } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  quiet: 'textSubtle',
  link: 'accent',
  dashed: 'accent',
  danger: 'danger',
} satisfies Record<string, ColorName>;

type ButtonVariant = keyof typeof CONTENT_COLORS;

/** A labelled action that a banner, toast or state view renders as a button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. It should start with `label`, so that voice control finds it. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** Omitted in large text, where the label needs the width. */
function ButtonIcon(props: { icon: IconComponent; color: ColorName }): ReactElement | null {
  return useIsTextLarge() ? null : <Icon {...props} />;
}

export function Button({ label, onPress, variant = 'primary', icon, loading, ...props }: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Pressable
      aria-label={props['aria-label'] ?? label}
      aria-busy={loading}
      disabled={props.disabled}
      onPress={() => {
        if (!loading) onPress();
      }}
      style={[styles.button, styles[variant], props.style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <ButtonIcon icon={icon} color={color} />
      )}
      <Text variant="bodyStrong" color={color} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconComponent;
  'aria-label': string;
  onPress: () => void;
  variant?: 'quiet' | 'secondary' | 'tinted';
  disabled?: boolean;
}

export function IconButton({ icon, variant = 'quiet', ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable {...props} style={[styles.iconButton, styles[variant]]}>
      <Icon icon={icon} size={variant === 'quiet' ? 'lg' : 'md'} color={CONTENT_COLORS[variant]} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: sizes.outline, borderColor: colors.outline },
  tinted: { backgroundColor: tones.accent.tint, borderWidth: sizes.outline, borderColor: tones.accent.border },
  quiet: {},
  link: {},
  dashed: { borderWidth: sizes.outline, borderStyle: 'dashed', borderColor: tones.accent.border },
  danger: { backgroundColor: tones.danger.tint, borderWidth: sizes.outline, borderColor: tones.danger.border },
}));
