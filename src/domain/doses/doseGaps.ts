import { getDosingOnDate, type Schedule } from '../medications/schedule';
import { countDaysBetween, DAY_MS, getWallClockMs, type LocalDate } from '../time';
import { type Dose, getDoseStatus } from './dose';
import type { DoseSlot } from './doseEntry';

const SHORT_GAP_RATIO = 0.5;
const LONG_GAP_RATIO = 1.5;

export interface DoseGap {
  kind: 'short' | 'long';
  /** The slot that follows the gap. */
  slot: DoseSlot;
  durationMs: number;
}

/** Returns the time from each of the date's dose times to the next, counting the gap across midnight. */
function listRegularGapsMs(schedule: Schedule, date: LocalDate): number[] {
  const times = getDosingOnDate(schedule, date)?.times ?? [];
  const instantsMs = times.map(({ time }) => getWallClockMs(date, time)).sort((first, second) => first - second);
  const [firstInstantMs] = instantsMs;
  if (firstInstantMs === undefined) return [];
  return instantsMs.map((instantMs, index) => (instantsMs[index + 1] ?? firstInstantMs + DAY_MS) - instantMs);
}

function isIrregular(schedule: Schedule, { kind, slot, durationMs }: DoseGap): boolean {
  const regularGapsMs = listRegularGapsMs(schedule, slot.date);
  if (regularGapsMs.length === 0) return false;
  return kind === 'short'
    ? durationMs < Math.min(...regularGapsMs) * SHORT_GAP_RATIO
    : durationMs > Math.max(...regularGapsMs) * LONG_GAP_RATIO;
}

/**
 * An edit never adds or removes one of today's doses, so moving 23:00 to 00:00 leaves two doses an hour apart. Returns
 * the first of `nextSlots` that follows the previous dose by less than half of the schedule's own shortest gap.
 */
export function findShortGap(schedule: Schedule, lastGivenAtMs: number | null, nextSlots: DoseSlot[]): DoseGap | null {
  const gaps = nextSlots.map((slot, index): DoseGap => {
    const previousAtMs = nextSlots[index - 1]?.scheduledAt ?? lastGivenAtMs ?? -Infinity;
    return { kind: 'short', slot, durationMs: Math.abs(slot.scheduledAt - previousAtMs) };
  });
  return gaps.find((gap) => isIrregular(schedule, gap)) ?? null;
}

/**
 * Moving 00:00 to 23:00 leaves 47 hours between two doses. Returns the first due dose of `orderedDoses` that follows a
 * dose of the same or the previous day by more than 1.5 times the schedule's own longest gap.
 */
export function findLongGap(schedule: Schedule, orderedDoses: Dose[], nowMs: number): DoseGap | null {
  const gaps = orderedDoses.flatMap((dose, index): DoseGap[] => {
    const previous = orderedDoses[index - 1];
    if (!previous || countDaysBetween(previous.date, dose.date) > 1 || getDoseStatus(dose, nowMs) !== 'due') return [];
    return [{ kind: 'long', slot: dose, durationMs: dose.scheduledAt - previous.scheduledAt }];
  });
  return gaps.find((gap) => isIrregular(schedule, gap)) ?? null;
}
