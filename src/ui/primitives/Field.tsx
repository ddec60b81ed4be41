import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../theme';
import { useAnnouncement } from './announcements';
import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A validation or save error, announced to screen readers when it appears. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" role="alert">
      <Icon icon={CircleAlert} size="sm" color="danger" />
      <Text variant="secondary" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/** The label above a control, and the hint or error below it. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm" style={style}>
      {!hideLabel && (
        <Text variant="secondaryStrong" color="textSubtle">
          {label}
        </Text>
      )}
      {children}
      <ErrorText message={error} />
      {!error && !!hint && <Text variant="secondary">{hint}</Text>}
    </Stack>
  );
}

interface PickerValueProps {
  valueText: string;
  isPlaceholder?: boolean;
  icon?: IconComponent;
}

/** The content of a picker's frame. */
export function PickerValue({ valueText, isPlaceholder, icon }: PickerValueProps): ReactElement {
  const styles = useInputStyles();
  return (
    <>
      {icon && <Icon icon={icon} color="accent" />}
      <Text tabular color={isPlaceholder ? 'textSubtle' : 'text'} style={styles.value}>
        {valueText}
      </Text>
      <Icon icon={ChevronDown} size="sm" />
    </>
  );
}

interface PickerButtonProps extends PickerValueProps {
  label: string;
  hasError?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({ label, hasError, onPress, ...props }: PickerButtonProps): ReactElement {
  const styles = useInputStyles();
  return (
    <Pressable
      aria-label={`${label}, ${props.valueText}`}
      onPress={onPress}
      style={[styles.frame, hasError && styles.invalid]}
    >
      <PickerValue {...props} />
    </Pressable>
  );
}

export const useInputStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2 * sizes.outline,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  value: { flex: 1, paddingVertical: spacing.sm },
}));
