import type { HouseholdData } from '../householdData';
import { getLocalDate } from '../time';
import { listDoseEntries } from './dose';
import { isMissedAt, MISSED_AFTER_MS, type ScheduledSlot, type SlotSource } from './slots';
import { iterateSlots } from './slotSearch';

/** Yields the slots that are neither logged nor missed, so a dose that is due now comes first. */
export function* iterateUpcomingSlots(
  data: HouseholdData,
  medication: SlotSource,
  nowMs: number,
  timeZone: string,
): Generator<ScheduledSlot> {
  for (const slot of iterateSlots(medication, getLocalDate(nowMs - MISSED_AFTER_MS, timeZone), timeZone)) {
    if (!isMissedAt(slot.scheduledAt, nowMs) && listDoseEntries(data, slot).length === 0) yield slot;
  }
}

/** Returns the first `count` slots of `iterateUpcomingSlots`. */
export function listUpcomingSlots(
  data: HouseholdData,
  medication: SlotSource,
  nowMs: number,
  timeZone: string,
  count: number,
): ScheduledSlot[] {
  const slots: ScheduledSlot[] = [];
  for (const slot of iterateUpcomingSlots(data, medication, nowMs, timeZone)) {
    slots.push(slot);
    if (slots.length === count) break;
  }
  return slots;
}
