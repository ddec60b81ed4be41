import type { ChangeDraft } from '../../src/domain/changes/change';
import { type Dose, listDosesOnDate } from '../../src/domain/doses/dose';
import type { DoseReport, DoseSlot } from '../../src/domain/doses/doseEntry';
import type { HouseholdData } from '../../src/domain/householdData';
import { assignDoseTimeIds } from '../../src/domain/medications/doseTimes';
import { getCurrentSchedule, getEffectiveFrom, type Medication } from '../../src/domain/medications/medication';
import type { Schedule } from '../../src/domain/medications/schedule';
import type { LocalTime } from '../../src/domain/time';
import { buildChange, buildLogDraft, commitChange, OWNER_ID, parseInstant, TIME_ZONE } from './fixtures';

/** Returns the default medication of `buildHouseholdData`. */
export function getMedication(data: HouseholdData): Medication {
  const medication = data.medications['medication-1'];
  if (!medication) throw new Error('data has no medication with id medication-1');
  return medication;
}

/** Returns the dose at a time such as `2027-03-08 07:00`. */
export function getDose(data: HouseholdData, dateAndTime: string): Dose {
  const dose = listDosesOnDate(data, dateAndTime.slice(0, 10), TIME_ZONE).find(
    ({ time }) => time === dateAndTime.slice(11),
  );
  if (!dose) throw new Error(`data has no dose at ${dateAndTime}`);
  return dose;
}

export function commitDraft(
  data: HouseholdData,
  draft: ChangeDraft,
  dateAndTime: string,
  userId = OWNER_ID,
): HouseholdData {
  return commitChange(data, buildChange(draft, parseInstant(dateAndTime)), userId);
}

export function commitLog(
  data: HouseholdData,
  slot: DoseSlot,
  dateAndTime: string,
  userId = OWNER_ID,
  report: Partial<DoseReport> = {},
): HouseholdData {
  return commitDraft(data, buildLogDraft(slot, { actedAt: parseInstant(dateAndTime), ...report }), dateAndTime, userId);
}

/** Edits the default medication as the editor does. An offline edit reaches the server later, at `receivedAt`. */
export function commitScheduleEdit(
  data: HouseholdData,
  dateAndTime: string,
  { times, ...patch }: Partial<Omit<Schedule, 'times'>> & { times?: LocalTime[] },
  receivedAt = dateAndTime,
): HouseholdData {
  const medication = getMedication(data);
  const schedule = times ? { ...patch, times: assignDoseTimeIds(getCurrentSchedule(medication).times, times) } : patch;
  const effectiveFrom = getEffectiveFrom(parseInstant(dateAndTime), TIME_ZONE);
  return commitDraft(
    data,
    { type: 'updateMedication', medicationId: medication.id, fields: {}, schedule, effectiveFrom },
    receivedAt,
  );
}
