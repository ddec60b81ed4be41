import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useIsTextLarge } from '../theme';
import { useChoiceStyles, type SingleChoiceProps } from './choice';
import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Row } from './Stack';
import { Text } from './Text';

/** More segments than this fit on one line of a narrow phone only with less spacing. */
const MAX_REGULAR_SEGMENT_COUNT = 4;

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconComponent;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, selected = false, icon, role = 'button', style, ...props }: ChipProps): ReactElement {
  const choiceStyles = useChoiceStyles();
  const isTextLarge = useIsTextLarge();
  const color = selected ? 'accent' : 'textSubtle';
  return (
    <Pressable
      role={role}
      aria-label={props['aria-label'] ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={props.onPress}
      style={[choiceStyles.option, styles.chip, selected && choiceStyles.selected, style]}
    >
      {icon && !isTextLarge && <Icon icon={icon} size="sm" color={color} />}
      <Text variant="bodyStrong" color={color} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

function renderRadioChips<Value>({ options, value, onChange }: SingleChoiceProps<Value>, style?: ViewStyle): ReactNode {
  return options.map(({ value: optionValue, ...option }) => (
    <Chip
      key={String(optionValue)}
      {...option}
      role="radio"
      selected={optionValue === value}
      onPress={() => onChange(optionValue)}
      style={style}
    />
  ));
}

/** One choice among chips that wrap, or with `scroll` stay on one line that bleeds into the screen's gutters. */
export function ChipGroup<Value>(props: SingleChoiceProps<Value> & { scroll?: boolean }): ReactElement {
  const chips = (
    <Row role="radiogroup" aria-label={props['aria-label']} gap="sm" wrap={!props.scroll}>
      {renderRadioChips(props)}
    </Row>
  );
  if (!props.scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

/** One choice among two to five options that share the full width. They wrap when large text needs it. */
export function SegmentedControl<Value>(props: SingleChoiceProps<Value>): ReactElement {
  const isCompact = props.options.length > MAX_REGULAR_SEGMENT_COUNT;
  return (
    <Row role="radiogroup" aria-label={props['aria-label']} gap={isCompact ? 'xs' : 'sm'} align="stretch" wrap>
      {renderRadioChips(props, isCompact ? styles.compactSegment : styles.segment)}
    </Row>
  );
}

interface MultiChipGroupProps<Value> extends Pick<SingleChoiceProps<Value>, 'aria-label' | 'options'> {
  values: readonly Value[];
  /** Receives the selected values in the order of `options`. */
  onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value>({
  options,
  values,
  onChange,
  ...props
}: MultiChipGroupProps<Value>): ReactElement {
  const toggleValue = (toggledValue: Value): void =>
    onChange(options.map(({ value }) => value).filter((value) => values.includes(value) !== (value === toggledValue)));
  return (
    <Row role="group" {...props} gap="sm" wrap>
      {options.map(({ value, ...option }) => (
        <Chip
          key={String(value)}
          {...option}
          role="checkbox"
          selected={values.includes(value)}
          onPress={() => toggleValue(value)}
          style={styles.toggle}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  toggle: { flexGrow: 1, minWidth: '22%', paddingHorizontal: spacing.sm },
  segment: { flexGrow: 1, paddingHorizontal: spacing.sm },
  compactSegment: { flexGrow: 1, paddingHorizontal: spacing.xs },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { paddingHorizontal: spacing.gutter },
});
