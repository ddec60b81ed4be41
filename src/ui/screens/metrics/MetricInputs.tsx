import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { MeasuredType, MetricFormValues } from '../../../domain/forms/metricForm';
import { METRIC_RANGES, type MetricFields, type MetricType } from '../../../domain/metrics/metric';
import { LEVEL_LABELS, METRIC_LABELS, SEVERITY_LABELS } from '../../../domain/metrics/metricText';
import { getInstantMs, getLocalDate, getLocalTime } from '../../../domain/time';
import { DateField, PICKER_FIELD_MIN_WIDTH, TimeField } from '../../components';
import { useHistoryWindow, useTimeZone } from '../../hooks';
import {
  ErrorText,
  Field,
  FieldRow,
  FormTextField,
  Row,
  SegmentedControl,
  Stack,
  Stepper,
  TextField,
} from '../../primitives';

interface InputProps {
  control: Control<MetricFormValues, unknown, MetricFields>;
}

const LEVEL_OPTIONS = LEVEL_LABELS.map((label, value) => ({ value, label }));
const SEVERITY_OPTIONS = Object.entries(SEVERITY_LABELS).map(([value, label]) => ({ value, label }));
const MAX_VOMITING_COUNT = Math.max(...METRIC_RANGES.vomiting.map(({ max }) => max));

function MeasurementInput({ control, type }: InputProps & { type: MeasuredType }): ReactElement {
  const { field: unitField } = useController({ control, name: `units.${type}`, rules: { deps: type } });
  const unitOptions = METRIC_RANGES[type].map(({ unit }) => ({ value: unit, label: unit ?? '' }));
  return (
    <Stack gap="sm">
      <FormTextField
        control={control}
        name={type}
        label={METRIC_LABELS[type]}
        keypad="decimal"
        suffix={unitField.value ?? undefined}
        hint={type === 'water_ml' ? 'Entries on the same day are added up.' : undefined}
      />
      {unitOptions.length > 1 && (
        <SegmentedControl
          aria-label="Unit"
          options={unitOptions}
          value={unitField.value}
          onChange={unitField.onChange}
        />
      )}
    </Stack>
  );
}

interface ChoiceInputProps extends InputProps {
  name: 'appetite' | 'urine' | 'severity';
  label: string;
  options: { value: string | number; label: string }[];
}

function ChoiceInput({ control, name, label, options }: ChoiceInputProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <SegmentedControl aria-label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

function VomitingInput({ control }: InputProps): ReactElement {
  const { field } = useController({ control, name: 'vomiting' });
  return (
    <Stepper label="Times vomited" value={field.value} onChange={field.onChange} min={0} max={MAX_VOMITING_COUNT} />
  );
}

function SeizureInput({ control }: InputProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'minutes' });
  return (
    <>
      <Stack gap="sm">
        <Row align="flex-start">
          <TextField
            label="Minutes"
            keypad="integer"
            value={field.value}
            onChangeText={field.onChange}
            style={styles.half}
          />
          <FormTextField
            control={control}
            name="seconds"
            rules={{ deps: 'minutes' }}
            label="Seconds"
            keypad="integer"
            style={styles.half}
          />
        </Row>
        <ErrorText message={fieldState.error?.message} />
      </Stack>
      <ChoiceInput control={control} name="severity" label="Severity" options={SEVERITY_OPTIONS} />
    </>
  );
}

/** The controls that take the value of `type`. */
export function ValueInput({ control, type }: InputProps & { type: MetricType }): ReactElement {
  switch (type) {
    case 'weight':
    case 'water_ml':
    case 'glucose':
      return <MeasurementInput control={control} type={type} />;
    case 'appetite':
    case 'urine': {
      const label = `${METRIC_LABELS[type]}, compared with usual`;
      return <ChoiceInput control={control} name={type} label={label} options={LEVEL_OPTIONS} />;
    }
    case 'vomiting':
      return <VomitingInput control={control} />;
    case 'seizure':
      return <SeizureInput control={control} />;
  }
}

export function RecordedAtInput({ control }: InputProps): ReactElement {
  const timeZone = useTimeZone();
  const { startDate, endDate } = useHistoryWindow();
  const { field, fieldState } = useController({ control, name: 'recordedAt' });
  const date = getLocalDate(field.value, timeZone);
  const time = getLocalTime(field.value, timeZone);
  return (
    <Stack gap="sm">
      <FieldRow fieldMinWidth={PICKER_FIELD_MIN_WIDTH}>
        <DateField
          label="Date"
          value={date}
          minDate={startDate}
          maxDate={endDate}
          onChange={(pickedDate) => field.onChange(getInstantMs(pickedDate, time, timeZone))}
        />
        <TimeField
          label="Time"
          value={time}
          onChange={(pickedTime) => field.onChange(getInstantMs(date, pickedTime, timeZone))}
        />
      </FieldRow>
      <ErrorText message={fieldState.error?.message} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
