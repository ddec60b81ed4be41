import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { LocalDate, LocalTime } from '../../domain/time';
import { useClient, useFormatter, useToday } from '../hooks';
import { Field, IconButton, PickerButton, Row, Stack, type FieldProps } from '../primitives';

/** The width at which a medium date fits on one line. */
export const PICKER_FIELD_MIN_WIDTH = 160;

interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  onChange: (value: LocalDate) => void;
  /** Makes the date optional, with a button that clears it. */
  onClear?: () => void;
  placeholder?: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

export function DateField(props: DateFieldProps): ReactElement {
  const { value, onChange, onClear, placeholder = 'Not set', minDate, maxDate, ...fieldProps } = props;
  const { dateTimePicker } = useClient().dependencies;
  const formatter = useFormatter();
  const today = useToday();

  const pickDate = async (): Promise<void> => {
    Keyboard.dismiss();
    const date = await dateTimePicker.pickDate({ title: props.label, value: value ?? today, minDate, maxDate });
    if (date) onChange(date);
  };

  return (
    <Field {...fieldProps}>
      <Row gap="xs">
        <Stack style={styles.picker}>
          <PickerButton
            label={props.label}
            icon={Calendar}
            valueText={value ? formatter.formatDate(value, 'medium') : placeholder}
            isPlaceholder={!value}
            hasError={!!props.error}
            onPress={pickDate}
          />
        </Stack>
        {!!value && onClear && <IconButton icon={X} aria-label={`Clear ${props.label}`} onPress={onClear} />}
      </Row>
    </Field>
  );
}

interface TimeFieldProps extends FieldProps {
  value: LocalTime;
  onChange: (value: LocalTime) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { dateTimePicker } = useClient().dependencies;
  const formatter = useFormatter();

  const pickTime = async (): Promise<void> => {
    Keyboard.dismiss();
    const time = await dateTimePicker.pickTime({ title: fieldProps.label, value });
    if (time) onChange(time);
  };

  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        icon={Clock}
        valueText={formatter.formatLocalTime(value)}
        hasError={!!fieldProps.error}
        onPress={pickTime}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, flexShrink: 1 },
});
