import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { Button, IconButton, type ButtonAction } from './Button';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconComponent;
  actions?: ButtonAction[];
  onDismiss?: () => void;
  children?: ReactNode;
}

export function Banner(props: BannerProps): ReactElement {
  const { title, message, tone = 'accent', icon = Info, actions = [], onDismiss, children } = props;
  return (
    <Card tone={tone} padding="md">
      <Row align="flex-start">
        <Icon icon={icon} color={tone === 'neutral' ? 'textSubtle' : tone} />
        <Stack flex gap="xs" aria-live="polite">
          <Text variant="bodyStrong">{title}</Text>
          {!!message && <Text variant="secondary">{message}</Text>}
          {children}
        </Stack>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton icon={X} aria-label={`Dismiss: ${title}`} onPress={onDismiss} />
          </View>
        )}
      </Row>
      {actions.length > 0 && (
        <Row gap="sm" wrap>
          {actions.map((action) => (
            <Button key={action.label} {...action} variant="secondary" style={styles.action} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dismiss: { margin: -spacing.md, marginBottom: -spacing.lg },
  action: { flexGrow: 1 },
});
