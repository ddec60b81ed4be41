import type { ReactElement } from 'react';

import {
  ANCHORED_REPEATS,
  getInitialPhases,
  getStartDateForRepeat,
  type MedicationValues,
} from '../../../../domain/forms/medicationValues';
import type { Repeat } from '../../../../domain/medications/schedule';
import { useToday } from '../../../hooks';
import { FormTextField, RadioCardGroup, Section, Text } from '../../../primitives';
import { ErrorAnchor } from './ErrorAnchor';
import { StartDateField } from './DateFields';
import { PhaseList } from './PhaseList';
import { TimingFields } from './TimingFields';
import { useMedicationForm } from './useMedicationForm';

const REPEAT_OPTIONS: { value: Repeat; label: string }[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'everyN', label: 'Every few days' },
  { value: 'weekdays', label: 'Set days' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'asNeeded', label: 'As needed' },
  { value: 'taper', label: 'Taper' },
];

export function ScheduleSection({ initialValues }: { initialValues: MedicationValues }): ReactElement {
  const { control, setValue, values } = useMedicationForm();
  const today = useToday();
  const { repeat } = values;

  const selectRepeat = (newRepeat: Repeat): void => {
    setValue('startDate', getStartDateForRepeat(values, initialValues, newRepeat, today), { shouldDirty: true });
    if (newRepeat === 'taper') setValue('phases', getInitialPhases(values), { shouldDirty: true });
    setValue('repeat', newRepeat, { shouldDirty: true });
  };

  return (
    <Section title="Schedule" gap="lg">
      <RadioCardGroup aria-label="Repeat" columns={2} options={REPEAT_OPTIONS} value={repeat} onChange={selectRepeat} />
      {repeat === 'taper' && (
        <Text variant="secondary">Add a phase for each step that your vet prescribed, in order.</Text>
      )}
      {ANCHORED_REPEATS.includes(repeat) && <StartDateField />}
      {repeat === 'monthly' && (
        <ErrorAnchor fieldNames={['everyNMonths']}>
          <FormTextField
            control={control}
            name="everyNMonths"
            label="Every"
            suffix={values.everyNMonths.trim() === '1' ? 'month' : 'months'}
            keypad="integer"
          />
        </ErrorAnchor>
      )}
      {repeat === 'asNeeded' && (
        <ErrorAnchor fieldNames={['minIntervalHours']}>
          <FormTextField
            control={control}
            name="minIntervalHours"
            label="Minimum time between doses"
            suffix="hours"
            placeholder="Optional"
            keypad="decimal"
            hint="From the label. Dosetail asks first if someone logs a dose sooner."
          />
        </ErrorAnchor>
      )}
      {repeat === 'taper' && <PhaseList />}
      {repeat !== 'taper' && repeat !== 'asNeeded' && <TimingFields prefix="" repeat={repeat} />}
    </Section>
  );
}
