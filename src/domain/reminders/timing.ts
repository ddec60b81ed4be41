import { z } from 'zod';

import type { DoseSlot } from '../doses/doseEntry';
import { isMissedAt } from '../doses/slots';
import { MINUTE_MS } from '../time';

export const FOLLOW_UP_DELAY_MS = 30 * MINUTE_MS;
/** The shortest time from a reminder or a snooze to the follow-up. */
const FOLLOW_UP_GAP_MS = 15 * MINUTE_MS;
/** Leaves time to log the dose again after an undo, before its reminder returns. */
const RETURN_DELAY_MS = MINUTE_MS;

/** When this phone notifies about one unlogged dose. It is stored, so that a fired notification does not repeat. */
export const reminderTimingSchema = z.object({
  date: z.string(),
  scheduledAt: z.number(),
  amountKey: z.string(),
  reminderAtMs: z.number(),
  snoozeAtMs: z.number().nullable(),
  followUpAtMs: z.number(),
});
export type ReminderTiming = z.infer<typeof reminderTimingSchema>;

/** Keyed by dose key. Null marks a dose that a log has silenced. */
export type TimingByDoseKey = Record<string, ReminderTiming | null>;

function getAmountKey({ doseAmount, doseUnit }: DoseSlot): string {
  return `${doseAmount} ${doseUnit}`;
}

function createTiming(slot: DoseSlot, reminderAtMs: number): ReminderTiming {
  return {
    date: slot.date,
    scheduledAt: slot.scheduledAt,
    amountKey: getAmountKey(slot),
    reminderAtMs,
    snoozeAtMs: null,
    followUpAtMs: Math.max(slot.scheduledAt + FOLLOW_UP_DELAY_MS, reminderAtMs + FOLLOW_UP_GAP_MS),
  };
}

/**
 * Returns the timing of an unlogged dose. `previous` is undefined for a dose that is new to this phone. When an undo or
 * an edit affects a dose that is already due, its reminder fires again shortly, with the current amount and time.
 */
export function getReminderTiming(
  slot: DoseSlot,
  previous: ReminderTiming | null | undefined,
  leadTimeMs: number,
  nowMs: number,
): ReminderTiming {
  const plannedAtMs = slot.scheduledAt - leadTimeMs;
  if (previous?.scheduledAt === slot.scheduledAt) {
    if (previous.reminderAtMs > nowMs && plannedAtMs > nowMs) return createTiming(slot, plannedAtMs);
    const amountKey = getAmountKey(slot);
    if (previous.amountKey === amountKey) return previous;
    if (Math.max(previous.reminderAtMs, previous.snoozeAtMs ?? 0) > nowMs) return { ...previous, amountKey };
  }
  if (plannedAtMs > nowMs) return createTiming(slot, plannedAtMs);

  const isReturning = previous !== undefined && !isMissedAt(slot.scheduledAt, nowMs);
  return createTiming(slot, isReturning ? Math.max(slot.scheduledAt, nowMs + RETURN_DELAY_MS) : slot.scheduledAt);
}

/** A follow-up that has not fired moves after the snooze, so that the snooze stays quiet. */
export function snoozeTiming(
  slot: DoseSlot,
  previous: ReminderTiming | null | undefined,
  snoozeMs: number,
  nowMs: number,
): ReminderTiming {
  const timing = previous ?? createTiming(slot, Math.min(slot.scheduledAt, nowMs));
  const snoozeAtMs = nowMs + snoozeMs;
  const { followUpAtMs } = timing;
  return {
    ...timing,
    snoozeAtMs,
    followUpAtMs: followUpAtMs > nowMs ? Math.max(followUpAtMs, snoozeAtMs + FOLLOW_UP_GAP_MS) : followUpAtMs,
  };
}
