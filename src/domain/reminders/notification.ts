import { z } from 'zod';

import { doseSlotSchema } from '../doses/doseEntry';

export const localNotificationSchema = z.object({
  /** Scheduling an `id` that is already pending replaces that notification. */
  id: z.string(),
  kind: z.enum(['reminder', 'snooze', 'followUp', 'windowEnd', 'test', 'refill', 'conflict', 'failure']),
  title: z.string(),
  body: z.string(),
  /** Null presents the notification at once. */
  fireAtMs: z.number().nullable(),
  /** The dose as the notification showed it. An action logs it, and a tap on the body opens it. */
  dose: z.object({ householdId: z.string(), slot: doseSlotSchema }).nullable(),
});
export type LocalNotification = z.infer<typeof localNotificationSchema>;
export type NotificationKind = LocalNotification['kind'];
export type ScheduledNotification = LocalNotification & { fireAtMs: number };

/** Only the reminder schedule creates ids with this prefix, so it may remove any that it no longer contains. */
export const SCHEDULE_ID_PREFIX = 'schedule_';

export const REMINDER_ACTIONS = [
  { action: 'given', label: 'Given' },
  { action: 'snooze', label: 'Snooze' },
  { action: 'skipped', label: 'Skip' },
] as const;
export type ReminderAction = (typeof REMINDER_ACTIONS)[number]['action'];

export function hasReminderActions({ kind }: LocalNotification): boolean {
  return kind === 'reminder' || kind === 'snooze' || kind === 'followUp' || kind === 'test';
}
