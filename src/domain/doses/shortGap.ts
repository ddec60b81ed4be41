import { getDosingOnDate, type Schedule } from '../medications/schedule';
import { DAY_MS, getWallClockMs, type LocalDate } from '../time';
import type { ScheduledSlot } from './slots';

export interface ShortGap {
  /** The slot that follows the gap. */
  slot: ScheduledSlot;
  durationMs: number;
}

/** Returns the shortest time between two of the date's dose times, counting the gap across midnight. */
function getRegularGapMs(schedule: Schedule, date: LocalDate): number {
  const times = getDosingOnDate(schedule, date)?.times ?? [];
  const instantsMs = times.map(({ time }) => getWallClockMs(date, time)).sort((first, second) => first - second);
  const [firstInstantMs] = instantsMs;
  if (firstInstantMs === undefined) return 0;
  return Math.min(
    ...instantsMs.map((instantMs, index) => (instantsMs[index + 1] ?? firstInstantMs + DAY_MS) - instantMs),
  );
}

/**
 * An edit never adds or removes one of today's doses, so moving 23:00 to 00:00 leaves two doses an hour apart. Returns
 * the first of `nextSlots` that follows the previous dose by less than half of the schedule's own shortest gap.
 */
export function findShortGap(
  schedule: Schedule,
  lastGivenAtMs: number | null,
  nextSlots: ScheduledSlot[],
): ShortGap | null {
  const gaps = nextSlots.map((slot, index) => ({
    slot,
    durationMs: Math.abs(slot.scheduledAt - (nextSlots[index - 1]?.scheduledAt ?? lastGivenAtMs ?? -Infinity)),
  }));
  return gaps.find(({ slot, durationMs }) => durationMs < getRegularGapMs(schedule, slot.date) / 2) ?? null;
}
