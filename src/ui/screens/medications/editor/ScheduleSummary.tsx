import { groupBy } from 'es-toolkit/array/groupBy';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';

import type { DoseGap } from '../../../../domain/doses/doseGaps';
import { formatDuration, NO_BREAK_SPACE, type Formatter } from '../../../../domain/format';
import { getMedicationPreview, type MedicationPreview } from '../../../../domain/forms/medicationPreview';
import type { Medication } from '../../../../domain/medications/medication';
import { summarizeSchedule } from '../../../../domain/medications/scheduleText';
import type { LocalDate } from '../../../../domain/time';
import { useFormatter, useHouseholdData, useNowMs, useToday } from '../../../hooks';
import { Icon, Row, Stack, Text } from '../../../primitives';
import { describeDay } from '../../../text';
import { useMedicationForm } from './useMedicationForm';

/** `Next: Today at 20:00 · Tomorrow at 08:00, 20:00` */
function describeNextDoses({ schedule, nextSlots }: MedicationPreview, today: LocalDate, formatter: Formatter): string {
  if (!schedule.active) return 'Stopped. There are no doses until you resume it.';
  if (schedule.repeat === 'asNeeded') return 'No reminders. Log each dose from Today.';
  if (nextSlots.length === 0) return 'No doses are coming up. Check the dates.';
  const dayTexts = Object.entries(groupBy(nextSlots, ({ date }) => date)).map(([date, slots]) => {
    const timeTexts = slots.map(({ scheduledAt }) => formatter.formatTime(scheduledAt));
    return `${describeDay(date, today, formatter)} at ${timeTexts.join(', ')}`;
  });
  return `Next: ${dayTexts.join(`${NO_BREAK_SPACE}· `)}`;
}

/** `Tomorrow 00:00 is only 1 h after the previous dose.` */
function describeGap({ kind, slot, durationMs }: DoseGap, today: LocalDate, formatter: Formatter): string {
  const slotText = `${describeDay(slot.date, today, formatter)} ${formatter.formatTime(slot.scheduledAt)}`;
  return `${slotText} is ${kind === 'short' ? 'only ' : ''}${formatDuration(durationMs)} after the previous dose.`;
}

export function ScheduleSummary({ initialMedication }: { initialMedication: Medication | null }): ReactElement {
  const { values } = useMedicationForm();
  const data = useHouseholdData();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const today = useToday();
  const { timeZone, locale } = formatter;
  const { decimalSeparator } = locale;
  const preview = getMedicationPreview(values, { data, initialMedication, nowMs, today, timeZone, decimalSeparator });
  return (
    <Row testID="schedule-summary">
      <Icon icon={CalendarCheck} color={preview ? 'accent' : 'textSubtle'} />
      {preview ? (
        <Stack flex gap="none">
          <Text variant="secondaryStrong">{summarizeSchedule(preview.schedule, today, formatter)}</Text>
          <Text variant="secondary">{describeNextDoses(preview, today, formatter)}</Text>
          {preview.irregularGap && (
            <Text variant="secondaryStrong" color="warning" role="alert">
              {describeGap(preview.irregularGap, today, formatter)}
            </Text>
          )}
        </Stack>
      ) : (
        <Text variant="secondary">Fill in the amount and schedule to see the next doses.</Text>
      )}
    </Row>
  );
}
