import { getCurrentSchedule } from '../medications/medication';
import { getIntervalDays, getLastDate, listDatedPhases } from '../medications/schedule';
import { addDays, getLocalDate, type LocalDate } from '../time';
import { listSlots, type ScheduledSlot, type SlotSource } from './slots';

const SEARCH_LIMIT_DAYS = 400;

/** Yields the slots from the start of `startDate`, in time order, until the schedule ends or for 400 days. */
export function* iterateSlots(
  medication: SlotSource,
  startDate: LocalDate,
  timeZone: string,
): Generator<ScheduledSlot> {
  const schedule = getCurrentSchedule(medication);
  if (!schedule.active || schedule.repeat === 'asNeeded') return;
  const lastDate = getLastDate(schedule);
  for (let dayIndex = 0; dayIndex < SEARCH_LIMIT_DAYS; dayIndex += 1) {
    const date = addDays(startDate, dayIndex);
    if (dayIndex > 0 && lastDate !== null && date > lastDate) return;
    yield* listSlots(medication, date, timeZone);
  }
}

/** Returns up to `count` slots scheduled after `nowMs`, logged or not. */
export function listNextSlots(medication: SlotSource, nowMs: number, timeZone: string, count: number): ScheduledSlot[] {
  const slots: ScheduledSlot[] = [];
  for (const slot of iterateSlots(medication, getLocalDate(nowMs, timeZone), timeZone)) {
    if (slot.scheduledAt > nowMs) slots.push(slot);
    if (slots.length === count) break;
  }
  return slots;
}

/** Returns the last slot before `date`, searching back one interval of the current schedule. */
export function findPreviousSlot(medication: SlotSource, date: LocalDate, timeZone: string): ScheduledSlot | null {
  const schedule = getCurrentSchedule(medication);
  const dosings = [schedule, ...listDatedPhases(schedule).map(({ phase }) => phase)];
  const searchDays = Math.max(...dosings.map(getIntervalDays));
  for (let dayCount = 1; dayCount <= searchDays; dayCount += 1) {
    const lastSlot = listSlots(medication, addDays(date, -dayCount), timeZone).at(-1);
    if (lastSlot) return lastSlot;
  }
  return null;
}
