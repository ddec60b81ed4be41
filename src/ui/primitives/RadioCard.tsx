import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../theme';
import { useChoiceStyles, type ChoiceOption, type SingleChoiceProps } from './choice';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const COLUMN_MIN_WIDTH = 130;

interface RadioCardProps extends Omit<ChoiceOption<unknown>, 'value'> {
  selected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

function RadioCard({ label, description, icon, selected, style, ...props }: RadioCardProps): ReactElement {
  const choiceStyles = useChoiceStyles();
  const iconColor = selected ? 'accent' : 'textSubtle';
  return (
    <Pressable
      role="radio"
      aria-label={props['aria-label'] ?? label}
      accessibilityHint={description}
      aria-checked={selected}
      onPress={props.onPress}
      style={[choiceStyles.option, styles.card, selected && choiceStyles.selected, style]}
    >
      <Icon icon={selected ? CircleCheck : Circle} color={iconColor} />
      <Stack gap="none" style={styles.content}>
        <Text variant="bodyStrong" color={selected ? 'accent' : 'text'}>
          {label}
        </Text>
        {!!description && <Text variant="secondary">{description}</Text>}
      </Stack>
      {icon && <Icon icon={icon} color={iconColor} />}
    </Pressable>
  );
}

/** One choice among cards. Two columns become one when large text needs the width. */
export function RadioCardGroup<Value>(props: SingleChoiceProps<Value> & { columns?: 1 | 2 }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row role="radiogroup" aria-label={props['aria-label']} gap="sm" align="stretch" wrap>
      {props.options.map(({ value, ...option }) => (
        <RadioCard
          key={String(value)}
          {...option}
          selected={value === props.value}
          onPress={() => props.onChange(value)}
          style={
            props.columns === 2 ? [styles.halfWidth, { flexBasis: COLUMN_MIN_WIDTH * fontScale }] : styles.fullWidth
          }
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  content: { flex: 1 },
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, minWidth: '48%' },
});
