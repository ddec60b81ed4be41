import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ANCHORED_REPEATS } from '../../../../domain/forms/medicationValues';
import { DateField } from '../../../components';
import { useFormatter, useToday } from '../../../hooks';
import { Collapsible } from '../../../primitives';
import { ErrorAnchor } from './ErrorAnchor';
import { useMedicationForm } from './useMedicationForm';

export function StartDateField(): ReactElement {
  const { control, values } = useMedicationForm();
  const { field } = useController({ control, name: 'startDate' });
  const isLateMonthlyDate = values.repeat === 'monthly' && field.value.slice(8) > '28';
  return (
    <DateField
      label="Start date"
      value={field.value}
      onChange={field.onChange}
      hint={isLateMonthlyDate ? 'In a shorter month, the dose is due on the last day.' : undefined}
    />
  );
}

/** A rule that counts from the start date shows that date in the schedule section, and here only the end date. */
export function DatesCard(): ReactElement | null {
  const { control, values } = useMedicationForm();
  const { field, fieldState } = useController({ control, name: 'endDate' });
  const { formatDate } = useFormatter();
  const today = useToday();
  // A taper ends with its last phase.
  if (values.repeat === 'taper') return null;

  const hasStartDate = !ANCHORED_REPEATS.includes(values.repeat);
  const startText = values.startDate === today ? 'today' : formatDate(values.startDate, 'medium');
  const endText = field.value ? `until ${formatDate(field.value, 'medium')}` : 'ongoing';
  return (
    <Collapsible
      title="Dates"
      icon={CalendarRange}
      summary={`From ${startText}, ${endText}`}
      defaultExpanded={field.value !== null && field.value < today}
      forceExpanded={fieldState.invalid}
    >
      {hasStartDate && <StartDateField />}
      <ErrorAnchor fieldNames={['endDate']}>
        <DateField
          label="End date"
          placeholder="Ongoing"
          value={field.value}
          minDate={values.startDate}
          onChange={field.onChange}
          onClear={() => field.onChange(null)}
          error={fieldState.error?.message}
        />
      </ErrorAnchor>
    </Collapsible>
  );
}
