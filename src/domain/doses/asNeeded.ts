import type { HouseholdData } from '../householdData';
import { getCurrentSchedule, type Medication } from '../medications/medication';
import { addDays, DAY_MS, getLocalDate, getLocalTime, HOUR_MS } from '../time';
import { findLastGivenEntry, listDoses } from './dose';
import { type DoseEntry, type DoseSlot, listAdministeredEntries } from './doseEntry';
import { getSlotId } from './slots';

export interface AsNeededSummary {
  lastEntry: DoseEntry | null;
  countIn24Hours: number;
  /** True while the label's minimum interval has not passed. The app then asks first. */
  isWithinMinInterval: boolean;
}

/** An as-needed dose has no planned slot. It gets a unique one, so two of them never conflict. */
export function createAsNeededSlot(
  medication: Medication,
  doseTimeId: string,
  actedAt: number,
  timeZone: string,
): DoseSlot {
  const { doseAmount, doseUnit, unitsPerDose } = getCurrentSchedule(medication);
  const date = getLocalDate(actedAt, timeZone);
  const time = getLocalTime(actedAt, timeZone);
  return {
    slotId: `${getSlotId(medication.id, date, time)}_${doseTimeId}`,
    medicationId: medication.id,
    date,
    doseTimeId,
    time,
    scheduledAt: actedAt,
    doseAmount,
    doseUnit,
    unitsPerDose,
    isAsNeeded: true,
  };
}

export function getAsNeededSummary(
  data: HouseholdData,
  medication: Medication,
  nowMs: number,
  timeZone: string,
): AsNeededSummary {
  const today = getLocalDate(nowMs, timeZone);
  // A member in another zone can date an entry up to two days away.
  const range = { startDate: addDays(today, -3), endDate: addDays(today, 2) };
  const recentEntries = listDoses(data, range, timeZone, { medicationId: medication.id })
    .flatMap(({ entries }) => listAdministeredEntries(entries))
    .filter(({ actedAt }) => nowMs - actedAt < DAY_MS);
  const lastEntry = findLastGivenEntry(data, medication.id);
  const { minIntervalHours } = getCurrentSchedule(medication);
  return {
    lastEntry,
    countIn24Hours: recentEntries.length,
    isWithinMinInterval:
      lastEntry !== null && minIntervalHours !== null && nowMs - lastEntry.actedAt < minIntervalHours * HOUR_MS,
  };
}
