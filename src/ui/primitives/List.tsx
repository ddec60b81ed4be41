import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsTextLarge, type Tone, type ToneColors } from '../theme';
import { Card } from './Card';
import { Icon, IconBadge, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Divider, Stack } from './Stack';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Right-aligned text, such as the current setting. */
  value?: string;
  icon?: IconComponent;
  /** The icon's color. `danger` also colors the title. */
  tone?: Tone | ToneColors;
  /** Replaces the icon, with an avatar for example. */
  leading?: ReactNode;
  /** Replaces the chevron. It may be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, value, icon, tone, leading, trailing, onPress, disabled } = props;
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {leading ?? (icon && !isTextLarge && <IconBadge icon={icon} tone={tone} />)}
      <Stack flex gap="none">
        <View style={styles.titleLine}>
          <Text
            variant="bodyStrong"
            color={tone === 'danger' ? 'danger' : 'text'}
            fullWidth={isTextLarge && !leading && !trailing && !onPress}
          >
            {title}
          </Text>
          {!!value && (
            <Text color="textSubtle" tabular>
              {value}
            </Text>
          )}
        </View>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
      </Stack>
      {trailing ?? (onPress && <Icon icon={ChevronRight} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const label = props['aria-label'] ?? [title, value, subtitle].filter(Boolean).join(', ');
  return (
    <Pressable aria-label={label} onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Pressable>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled' | 'aria-label'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the touch target is as wide as the screen. */
export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={rowProps['aria-label'] ?? rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} trailing={<SwitchIndicator isOn={value} />} />
    </Pressable>
  );
}

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padding="none" gap="none">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
