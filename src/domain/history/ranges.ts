import { type Plan, PLANS } from '../plans';
import { addDays, type DateRange, type LocalDate } from '../time';

/** Returns the `dayCount` dates that end with `today`. */
export function getTrailingRange(dayCount: number, today: LocalDate): DateRange {
  return { startDate: addDays(today, 1 - dayCount), endDate: today };
}

/** Returns the lengths of the tiers' history windows that fit into `plan`'s, shortest first. */
export function listWindowDayCounts(plan: Plan): number[] {
  return Object.values(PLANS)
    .map(({ historyDays }) => historyDays)
    .filter((dayCount) => dayCount <= plan.historyDays);
}

/** Moves each end of `range` into `window`. */
export function clampRange(range: DateRange, window: DateRange): DateRange {
  const clampDate = (date: LocalDate): LocalDate => {
    if (date < window.startDate) return window.startDate;
    return date > window.endDate ? window.endDate : date;
  };
  return { startDate: clampDate(range.startDate), endDate: clampDate(range.endDate) };
}
