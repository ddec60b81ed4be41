import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, useTheme, type Tone } from '../theme';
import { Button, type ButtonAction } from './Button';
import { IconBadge, type IconComponent } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

const MAX_TEXT_WIDTH = 320;

interface EmptyStateProps {
  title: string;
  message?: string;
  illustration?: ReactNode;
  /** Used when there is no illustration. */
  icon?: IconComponent;
  tone?: Tone;
  action?: ButtonAction & { icon?: IconComponent; loading?: boolean };
  children?: ReactNode;
}

/** Says why there is nothing to show and what to do next. It centers itself in the remaining height. */
export function EmptyState({
  title,
  message,
  illustration,
  icon,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack gap="lg" style={styles.container}>
      {illustration ?? (icon && <IconBadge icon={icon} tone={tone} size="lg" />)}
      <Stack gap="sm" style={styles.text}>
        <Text variant={illustration ? 'heading' : 'subheading'} role="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="textSubtle" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Stack>
  );
}

export function LoadingState({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack gap="lg" style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={message} />
      <Text color="textSubtle" align="center" style={styles.text}>
        {message}
      </Text>
    </Stack>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ onRetry, ...props }: ErrorStateProps): ReactElement {
  return <EmptyState {...props} icon={CloudOff} tone="warning" action={{ label: 'Try again', onPress: onRetry }} />;
}

interface LockedStateProps extends Pick<EmptyStateProps, 'title' | 'message' | 'illustration'> {
  onSeePlans: () => void;
}

export function LockedState({ onSeePlans, ...props }: LockedStateProps): ReactElement {
  return <EmptyState {...props} icon={Lock} action={{ label: 'See plans', onPress: onSeePlans }} />;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xl },
  text: { width: '100%', maxWidth: MAX_TEXT_WIDTH },
  action: { paddingHorizontal: spacing.xl },
});
