import { uniqBy } from 'es-toolkit/array/uniqBy';
import { omit } from 'es-toolkit/object/omit';

import { listDosesOnDate } from '../doses/dose';
import { listSlots } from '../doses/slots';
import type { HouseholdData } from '../householdData';
import { assignDoseTimeIds } from '../medications/doseTimes';
import { getCurrentSchedule, type Medication, type MedicationFields } from '../medications/medication';
import { getChangedFields, getSchedulePatch } from '../medications/medicationPatch';
import { type DoseTime, listDatedPhases, type Schedule } from '../medications/schedule';
import { findNearestPhase } from '../medications/taper';
import type { DecimalSeparator } from '../parseDecimal';
import type { LocalDate } from '../time';
import { parseMedicationValues } from './medicationForm';
import { getMedicationValues, type MedicationValues } from './medicationValues';

export interface EditContext {
  data: HouseholdData;
  /** The medication as the form opened with it. */
  initialMedication: Medication;
  today: LocalDate;
  timeZone: string;
  decimalSeparator: DecimalSeparator;
}

export interface MedicationEdit {
  fields: Partial<MedicationFields>;
  schedule: Partial<Schedule>;
}

/**
 * Gives `times` the ids of the doses that they replace. A time that replaces none takes the id of a dose in `dayDoses`
 * that an earlier edit removed, so that a logged dose does not come back as due.
 */
function inheritDoseTimeIds(times: DoseTime[], previousTimes: DoseTime[], dayDoses: DoseTime[]): DoseTime[] {
  const localTimes = times.map(({ time }) => time);
  const isPrevious = (dose: DoseTime): boolean =>
    previousTimes.some(({ doseTimeId }) => doseTimeId === dose.doseTimeId);
  const assignedTimes = assignDoseTimeIds(previousTimes, localTimes);
  if (assignedTimes.every(isPrevious)) return assignedTimes;
  const removedDoses = dayDoses.filter((dose) => !isPrevious(dose));
  return assignDoseTimeIds([...assignedTimes.filter(isPrevious), ...removedDoses], localTimes);
}

/** Includes the doses that an edit removed today, because another member can have logged one offline. */
function listTodayDoseTimes(medication: Medication, { data, today, timeZone }: EditContext): DoseTime[] {
  const scheduleVersions = medication.scheduleVersions.filter(
    ({ effectiveFrom }, index) => index === 0 || effectiveFrom.date < today,
  );
  const slots = [
    ...listDosesOnDate(data, today, timeZone, { medicationId: medication.id }).filter(({ isAsNeeded }) => !isAsNeeded),
    ...listSlots({ id: medication.id, scheduleVersions }, today, timeZone),
  ];
  return uniqBy(slots, ({ doseTimeId }) => doseTimeId)
    .map(({ doseTimeId, time }) => ({ doseTimeId, time }))
    .sort((first, second) => first.time.localeCompare(second.time));
}

/** Each taper phase inherits from the stored times of its date nearest to today. */
function inheritDoseIdentity(schedule: Schedule, medication: Medication, context: EditContext): Schedule {
  const { today } = context;
  const storedSchedule = getCurrentSchedule(medication);
  const inheritOnDate = (times: DoseTime[], date: LocalDate): DoseTime[] => {
    const dayDoses = date === today ? listTodayDoseTimes(medication, context) : [];
    const previousTimes = (findNearestPhase(storedSchedule, date)?.phase ?? storedSchedule).times;
    return inheritDoseTimeIds(times, previousTimes, dayDoses);
  };

  if (schedule.repeat === 'asNeeded') return { ...schedule, times: storedSchedule.times };
  if (schedule.repeat !== 'taper') return { ...schedule, times: inheritOnDate(schedule.times, today) };
  const phases = listDatedPhases(schedule).map(({ phase, startDate, endDate }) => {
    const [, nearestDate = today] = [startDate, today, endDate].sort();
    return { ...phase, times: inheritOnDate(phase.times, nearestDate) };
  });
  return { ...schedule, times: storedSchedule.times, phases };
}

/**
 * Returns what the user changed since the form opened. The initial and the edited values go through the same
 * conversion, so an untouched field never differs and never overwrites another member's edit.
 */
export function getMedicationEdit(values: MedicationValues, context: EditContext): MedicationEdit {
  const { data, initialMedication, decimalSeparator } = context;
  const medication = data.medications[initialMedication.id] ?? initialMedication;
  const { anchorDate } = getCurrentSchedule(medication);
  const initial = parseMedicationValues(getMedicationValues(initialMedication, decimalSeparator), decimalSeparator);
  const edited = parseMedicationValues(values, decimalSeparator);

  const changedFields = getChangedFields(initial.schedule, edited.schedule);
  const isCountReset = ['repeat', 'everyN', 'startDate'].some((fieldName) => fieldName in changedFields);
  // Another repeat rule uses fields that the form filled with defaults, so it is compared with the stored values.
  const baseSchedule = changedFields.repeat
    ? getCurrentSchedule(initialMedication)
    : inheritDoseIdentity(initial.schedule, medication, context);
  const patch = getSchedulePatch(
    { ...baseSchedule, anchorDate },
    { ...inheritDoseIdentity(edited.schedule, medication, context), anchorDate: isCountReset ? null : anchorDate },
  );
  return { fields: getChangedFields(initial.fields, edited.fields), schedule: omit(patch, ['active']) };
}
