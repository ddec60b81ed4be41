import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';

import { findLastGivenEntry, type Dose } from '../../../domain/doses/dose';
import { isSameDose } from '../../../domain/doses/doseEntry';
import { getCurrentSchedule, getEffectiveFrom, type Medication } from '../../../domain/medications/medication';
import { addDays, getLocalDate } from '../../../domain/time';
import { useAction, useCanEdit, useClient, useFormatter, useHouseholdData } from '../../hooks';
import { Banner, useToast } from '../../primitives';

/** Offers to restart an every-N-days count when `dose` is the latest one given, and was given on another day. */
export function RestartCountBanner({ dose, medication }: { dose: Dose; medication: Medication }): ReactElement | null {
  const client = useClient();
  const formatter = useFormatter();
  const canEdit = useCanEdit();
  const showToast = useToast();
  const { runAction } = useAction();
  const lastEntry = findLastGivenEntry(useHouseholdData(), medication.id);
  const { repeat, everyN, anchorDate, active } = getCurrentSchedule(medication);
  if (!canEdit || !active || repeat !== 'everyN' || !everyN || !lastEntry || !isSameDose(lastEntry, dose)) return null;

  const givenDate = getLocalDate(lastEntry.actedAt, formatter.timeZone);
  if (everyN === 1 || givenDate === dose.date || givenDate === anchorDate) return null;
  const nextDateText = formatter.formatDate(addDays(givenDate, everyN), 'shortWithWeekday');

  const restartCount = async (): Promise<void> => {
    const isSaved = await runAction(() =>
      client.submitChange({
        type: 'updateMedication',
        medicationId: medication.id,
        fields: {},
        schedule: { anchorDate: givenDate },
        effectiveFrom: getEffectiveFrom(client.dependencies.clock.getNowMs(), formatter.timeZone),
      }),
    );
    if (isSaved) showToast({ message: `Count restarted. Next dose: ${nextDateText}` });
  };

  return (
    <Banner
      icon={CalendarSync}
      title="Given on a different day"
      message={`The schedule hasn't moved. Counting ${everyN} days from ${formatter.formatDate(givenDate, 'short')} puts the next dose on ${nextDateText}.`}
      actions={[{ label: 'Restart the count', onPress: restartCount }]}
    />
  );
}
