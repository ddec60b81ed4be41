import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, useIsTextLarge, type Spacing } from '../theme';
import type { ButtonAction } from './Button';
import { Card } from './Card';
import { Icon, IconBadge, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  action?: ButtonAction & { 'aria-label'?: string };
}

export function SectionLabel({ title, action }: SectionLabelProps): ReactElement {
  return (
    <Row justify="space-between">
      <Text variant="label" color="accent" role="heading">
        {title}
      </Text>
      {action && (
        <Pressable aria-label={action['aria-label'] ?? action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="secondaryStrong" color="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

export function Section({
  gap,
  children,
  ...props
}: SectionLabelProps & { gap?: Spacing; children: ReactNode }): ReactElement {
  return (
    <Stack>
      <SectionLabel {...props} />
      <Stack gap={gap}>{children}</Stack>
    </Stack>
  );
}

interface CollapsibleProps {
  title: string;
  /** Shown under the title while collapsed. */
  summary?: string;
  icon?: IconComponent;
  defaultExpanded?: boolean;
  /** Expands it, and keeps it so while true: pass whether a field inside has an error. */
  forceExpanded?: boolean;
  children: ReactNode;
}

export function Collapsible(props: CollapsibleProps): ReactElement {
  const { title, summary, icon, defaultExpanded = false, forceExpanded, children } = props;
  const [isExpanded, setIsExpanded] = useState(defaultExpanded);
  const isTextLarge = useIsTextLarge();
  if (forceExpanded && !isExpanded) setIsExpanded(true);

  return (
    <Card padding="none" gap="none">
      <Pressable
        aria-label={title}
        accessibilityHint={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        {icon && !isTextLarge && <IconBadge icon={icon} size="sm" />}
        <Stack flex gap="none">
          <Text variant="bodyStrong">{title}</Text>
          {!isExpanded && !!summary && <Text variant="secondary">{summary}</Text>}
        </Stack>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Pressable>
      {isExpanded && (
        <Stack gap="lg" style={styles.content}>
          {children}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target without making the label's line taller.
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.lg,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { padding: spacing.lg, paddingTop: spacing.xs },
});
