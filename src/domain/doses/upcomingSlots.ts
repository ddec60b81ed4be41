import type { HouseholdData } from '../householdData';
import { getLocalDate } from '../time';
import { listDoseEntries } from './dose';
import { MISSED_AFTER_MS, type ScheduledSlot, type SlotSource } from './slots';
import { iterateSlots } from './slotSearch';

/** Returns the first `count` slots that are neither logged nor missed, so a dose that is due now comes first. */
export function listUpcomingSlots(
  data: HouseholdData,
  medication: SlotSource,
  nowMs: number,
  timeZone: string,
  count: number,
): ScheduledSlot[] {
  const missedBeforeMs = nowMs - MISSED_AFTER_MS;
  const slots: ScheduledSlot[] = [];
  for (const slot of iterateSlots(medication, getLocalDate(missedBeforeMs, timeZone), timeZone)) {
    if (slot.scheduledAt > missedBeforeMs && listDoseEntries(data, slot).length === 0) slots.push(slot);
    if (slots.length === count) break;
  }
  return slots;
}
