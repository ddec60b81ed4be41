import { type Dose, type DoseFilter, getDoseStatus, listDosesOnDate } from '../doses/dose';
import { countDoses, type DoseCounts } from '../doses/today';
import type { HouseholdData } from '../householdData';
import { addDays, addMonths, type DateRange, listDates, type LocalDate, type Month } from '../time';

/** `pending` is a day with doses still due and none skipped or missed. `hidden` is before the history window. */
export type DayStatus = 'complete' | 'partial' | 'missed' | 'pending' | 'empty' | 'future' | 'hidden';

export interface HistoryDay {
  date: LocalDate;
  status: DayStatus;
  counts: DoseCounts;
  /** The given, skipped and missed doses, latest first. A dose that is still due is not history. */
  doses: Dose[];
}

export interface HistoryQuery {
  month: Month;
  window: DateRange;
  filter: DoseFilter;
}

export interface RecentDaysQuery {
  range: DateRange;
  petId: string;
  maxDoseCount: number;
}

export function getMonthRange(month: Month): DateRange {
  const startDate = `${month}-01`;
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

function getDayStatus({ given, skipped, missed, due }: DoseCounts, doseCount: number): DayStatus {
  if (doseCount === 0) return 'empty';
  if (skipped + missed === 0) return due > 0 ? 'pending' : 'complete';
  return given > 0 ? 'partial' : 'missed';
}

function getHistoryDay(
  data: HouseholdData,
  date: LocalDate,
  filter: DoseFilter,
  nowMs: number,
  timeZone: string,
): HistoryDay {
  const doses = listDosesOnDate(data, date, timeZone, filter);
  const counts = countDoses(doses, nowMs);
  return {
    date,
    status: getDayStatus(counts, doses.length),
    counts,
    doses: doses.filter((dose) => getDoseStatus(dose, nowMs) !== 'due').reverse(),
  };
}

/** Returns every day of `month`, first to last. The month must be loaded, or its logged doses read as missed. */
export function listHistoryDays(
  data: HouseholdData,
  { month, window, filter }: HistoryQuery,
  nowMs: number,
  timeZone: string,
): HistoryDay[] {
  return listDates(getMonthRange(month)).map((date) => {
    if (date >= window.startDate && date <= window.endDate) return getHistoryDay(data, date, filter, nowMs, timeZone);
    return { date, status: date > window.endDate ? 'future' : 'hidden', counts: countDoses([], nowMs), doses: [] };
  });
}

/** Returns the latest `maxDoseCount` doses of `range` by day, latest first. A day's `counts` cover all of its doses. */
export function listRecentDays(
  data: HouseholdData,
  { range, petId, maxDoseCount }: RecentDaysQuery,
  nowMs: number,
  timeZone: string,
): HistoryDay[] {
  const days = listDates(range)
    .reverse()
    .map((date) => getHistoryDay(data, date, { petId }, nowMs, timeZone));
  const recentDoses = days.flatMap(({ doses }) => doses).slice(0, maxDoseCount);
  return days
    .map((day) => ({ ...day, doses: recentDoses.filter(({ date }) => date === day.date) }))
    .filter(({ doses }) => doses.length > 0);
}
