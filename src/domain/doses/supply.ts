import type { HouseholdData } from '../householdData';
import { getCurrentSchedule, type Medication } from '../medications/medication';
import { getLastDate } from '../medications/schedule';
import { addStock, roundQuantity } from '../medications/stock';
import { countDaysBetween, getLocalDate } from '../time';
import { iterateUpcomingSlots } from './upcomingSlots';

export type Supply =
  /** No stock is tracked, or the medication is stopped. */
  | { kind: 'unknown' }
  /** `daysLeft` is 0 when the stock does not cover today's remaining doses. */
  | { kind: 'days'; daysLeft: number }
  | { kind: 'doses'; dosesLeft: number }
  | { kind: 'wholeCourse' }
  | { kind: 'overOneYear' };

/** Runs the real schedule forward until the first dose that the stock does not cover. */
export function getSupply(data: HouseholdData, medication: Medication, nowMs: number, timeZone: string): Supply {
  const schedule = getCurrentSchedule(medication);
  if (medication.stockCount === null || !schedule.active) return { kind: 'unknown' };
  if (schedule.repeat === 'asNeeded') {
    if (schedule.unitsPerDose === 0) return { kind: 'unknown' };
    return { kind: 'doses', dosesLeft: Math.floor(roundQuantity(medication.stockCount / schedule.unitsPerDose)) };
  }

  const today = getLocalDate(nowMs, timeZone);
  let remainingStock = medication.stockCount;
  for (const slot of iterateUpcomingSlots(data, medication, nowMs, timeZone)) {
    if (remainingStock < roundQuantity(slot.unitsPerDose)) {
      return { kind: 'days', daysLeft: Math.max(0, countDaysBetween(today, slot.date)) };
    }
    remainingStock = addStock(remainingStock, -slot.unitsPerDose);
  }
  const lastDate = getLastDate(schedule);
  return { kind: lastDate !== null && countDaysBetween(today, lastDate) <= 365 ? 'wholeCourse' : 'overOneYear' };
}
