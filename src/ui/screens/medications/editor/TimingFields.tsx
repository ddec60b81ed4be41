import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { LIMITS } from '../../../../domain/fields';
import { addDoseTime, type MedicationValues } from '../../../../domain/forms/medicationValues';
import type { Repeat } from '../../../../domain/medications/schedule';
import { listWeekdays } from '../../../../domain/medications/scheduleText';
import { TimeField } from '../../../components';
import { useFormatter } from '../../../hooks';
import { Button, Field, FormTextField, IconButton, MultiChipGroup, Row, Stack } from '../../../primitives';
import { ErrorAnchor } from './ErrorAnchor';

/** The path of the values that the fields edit: the medication's own, or one taper phase's. */
type FieldPrefix = '' | `phases.${number}.`;

function WeekdaysField({ prefix }: { prefix: FieldPrefix }): ReactElement {
  const { control } = useFormContext<MedicationValues>();
  const { field, fieldState } = useController({ control, name: `${prefix}weekdays` });
  const options = listWeekdays(useFormatter()).map(({ weekday, name }) => ({ value: weekday, label: name }));
  return (
    <ErrorAnchor fieldNames={[field.name]}>
      <Field label="Days" error={fieldState.error?.message}>
        <MultiChipGroup aria-label="Days" options={options} values={field.value} onChange={field.onChange} />
      </Field>
    </ErrorAnchor>
  );
}

function TimesField({ prefix }: { prefix: FieldPrefix }): ReactElement {
  const { control } = useFormContext<MedicationValues>();
  const { field, fieldState } = useController({ control, name: `${prefix}times` });
  const { value: times, onChange } = field;
  const isFull = times.length >= LIMITS.timesPerDay;
  return (
    <ErrorAnchor fieldNames={[field.name]}>
      <Field
        label="Times"
        error={fieldState.error?.message}
        hint={isFull ? `A day can have up to ${LIMITS.timesPerDay} times.` : undefined}
      >
        {times.map((time, timeIndex) => (
          <Row key={timeIndex} gap="xs">
            <Stack flex>
              <TimeField
                label={`Time ${timeIndex + 1}`}
                hideLabel
                value={time}
                onChange={(newTime) => onChange(times.map((other, index) => (index === timeIndex ? newTime : other)))}
              />
            </Stack>
            {times.length > 1 && (
              <IconButton
                icon={X}
                aria-label={`Remove time ${timeIndex + 1}`}
                onPress={() => onChange(times.filter((_, index) => index !== timeIndex))}
              />
            )}
          </Row>
        ))}
        {!isFull && (
          <Button label="Add a time" icon={Plus} variant="dashed" onPress={() => onChange(addDoseTime(times))} />
        )}
      </Field>
    </ErrorAnchor>
  );
}

/** The days and times of a repeat rule that has slots. */
export function TimingFields({ prefix, repeat }: { prefix: FieldPrefix; repeat: Repeat }): ReactElement {
  const { control } = useFormContext<MedicationValues>();
  return (
    <>
      {repeat === 'everyN' && (
        <ErrorAnchor fieldNames={[`${prefix}everyNDays`]}>
          <FormTextField control={control} name={`${prefix}everyNDays`} label="Every" suffix="days" keypad="integer" />
        </ErrorAnchor>
      )}
      {repeat === 'weekdays' && <WeekdaysField prefix={prefix} />}
      <TimesField prefix={prefix} />
    </>
  );
}
