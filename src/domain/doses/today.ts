import { countBy } from 'es-toolkit/array/countBy';

import { type HouseholdData, listMedications } from '../householdData';
import { getCurrentSchedule, type Medication } from '../medications/medication';
import { addDays, getLocalDate, getMonth, HOUR_MS, listMonths, type LocalDate, type Month } from '../time';
import { type Dose, findDose, getDoseStatus, getLoggedAction, listDosesOnDate, listMedicationDoses } from './dose';
import type { ScheduledSlot } from './slots';
import { findPreviousSlot } from './slotSearch';

/** Given on a dose that is further ahead than this asks first. */
const EARLY_DOSE_MS = 2 * HOUR_MS;
const EVENING_START_TIME = '17:00';
const OVERDUE_MIN_INTERVAL_DAYS = 7;
export const RECENT_DAY_COUNT = 7;

export interface DoseCounts {
  total: number;
  given: number;
  skipped: number;
  missed: number;
  due: number;
}

export interface TodayView {
  date: LocalDate;
  /** Doses of earlier days that still need an answer, or that got one today. */
  carriedOverDoses: Dose[];
  /** Today's scheduled doses. */
  doses: Dose[];
  /** The earliest dose that is due, or null when none is left today. */
  nextDose: Dose | null;
  counts: DoseCounts;
}

/** Counts scheduled doses by status. As-needed doses are not counted. */
export function countDoses(doses: Dose[], nowMs: number): DoseCounts {
  const scheduledDoses = doses.filter(({ isAsNeeded }) => !isAsNeeded);
  const countByStatus: Partial<DoseCounts> = countBy(scheduledDoses, (dose) => getDoseStatus(dose, nowMs));
  return { total: scheduledDoses.length, given: 0, skipped: 0, missed: 0, due: 0, ...countByStatus };
}

export function isEarlyDose(dose: Pick<Dose, 'scheduledAt'>, nowMs: number): boolean {
  return dose.scheduledAt - nowMs > EARLY_DOSE_MS;
}

/** Returns the medication's previous slot if it is yesterday evening's, or recurs weekly or less often. */
function findCarryOverSlot(medication: Medication, today: LocalDate, timeZone: string): ScheduledSlot | null {
  const slot = getCurrentSchedule(medication).active ? findPreviousSlot(medication, today, timeZone) : null;
  if (!slot) return null;
  const isYesterdayEvening = slot.date === addDays(today, -1) && slot.time >= EVENING_START_TIME;
  return isYesterdayEvening || slot.intervalDays >= OVERDUE_MIN_INTERVAL_DAYS ? slot : null;
}

/**
 * An unlogged dose stays until the next one is due or given. A dose that is logged today stays all day, so that the tap
 * does not remove its row and other members see it.
 */
function findCarriedOverDose(
  data: HouseholdData,
  medication: Medication,
  nowMs: number,
  timeZone: string,
): Dose | null {
  const today = getLocalDate(nowMs, timeZone);
  const slot = findCarryOverSlot(medication, today, timeZone);
  const dose = slot && findDose(data, slot, timeZone);
  if (!dose) return null;

  if (dose.entries.length > 0) {
    return dose.entries.some(({ serverReceivedAt }) => getLocalDate(serverReceivedAt, timeZone) >= today) ? dose : null;
  }
  const isSuperseded = listMedicationDoses(data, medication.id, today, timeZone).some(
    ({ scheduledAt, entries }) => scheduledAt <= nowMs || getLoggedAction(entries) === 'given',
  );
  return isSuperseded ? null : dose;
}

export function getTodayView(data: HouseholdData, nowMs: number, timeZone: string): TodayView {
  const date = getLocalDate(nowMs, timeZone);
  const doses = listDosesOnDate(data, date, timeZone).filter(({ isAsNeeded }) => !isAsNeeded);
  const carriedOverDoses = listMedications(data)
    .flatMap((medication) => findCarriedOverDose(data, medication, nowMs, timeZone) ?? [])
    .sort((first, second) => first.scheduledAt - second.scheduledAt);
  const nextDose = [...carriedOverDoses, ...doses].find((dose) => getDoseStatus(dose, nowMs) === 'due') ?? null;
  return { date, carriedOverDoses, doses, nextDose, counts: countDoses(doses, nowMs) };
}

/** Returns the months of dose entries that Today and the reminders need. It does not grow with the history. */
export function listLaunchMonths(data: HouseholdData, today: LocalDate, timeZone: string): Month[] {
  const recentMonths = listMonths({ startDate: addDays(today, -RECENT_DAY_COUNT), endDate: addDays(today, 2) });
  const carryOverMonths = listMedications(data).flatMap((medication) => {
    const slot = findCarryOverSlot(medication, today, timeZone);
    return slot ? [getMonth(slot.date)] : [];
  });
  return [...new Set([...recentMonths, ...carryOverMonths])];
}
