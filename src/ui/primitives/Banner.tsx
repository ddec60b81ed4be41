import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, useTheme, type Tone } from '../theme';
import { Button, IconButton, type ButtonAction } from './Button';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { TouchBlocker } from './TouchBlocker';

/** A single short action sits beside the text, if that leaves the text this much width. */
const CONTENT_MIN_WIDTH = 208;
/** A longer title and message would form a tall, narrow column beside the action. */
const MAX_INLINE_TEXT_LENGTH = 96;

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
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isTextShort = title.length + (message?.length ?? 0) <= MAX_INLINE_TEXT_LENGTH;
  const flexBasis = actions.length === 1 && !onDismiss && isTextShort ? CONTENT_MIN_WIDTH * fontScale : '100%';
  return (
    <Card tone={tone} padding="md" gap="sm" style={styles.card}>
      <Row align="flex-start" style={[styles.content, { flexBasis }]}>
        <Icon icon={icon} color={tone === 'neutral' ? 'textSubtle' : tone} />
        <Stack flex gap="xs">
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
      {actions.map((action) => (
        <Button
          key={action.label}
          {...action}
          variant="secondary"
          style={[styles.action, { borderColor: tones[tone].border }]}
        />
      ))}
      {(actions.length > 0 || onDismiss) && <TouchBlocker />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  content: { flexGrow: 1000, flexShrink: 1 },
  dismiss: { margin: -spacing.md, marginBottom: -spacing.lg },
  action: { flexGrow: 1 },
});
