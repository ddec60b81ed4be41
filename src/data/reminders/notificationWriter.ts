import { SCHEDULE_ID_PREFIX } from '../../domain/reminders/notification';
import type { ReminderSchedule } from '../../domain/reminders/reminderSchedule';
import type { AppDependencies } from '../dependencies';

/** iOS truncates a trigger to whole seconds, so a notification can be delivered slightly before its time. */
const EARLY_DELIVERY_TOLERANCE_MS = 2000;

interface PendingEntry {
  fireAtMs: number | null;
  /** The content that this process scheduled, or null when the OS may no longer hold an alarm for it. */
  signature: string | null;
}

/** Applies schedules to the OS. Its calls must not overlap. */
export interface NotificationWriter {
  applySchedule(schedule: ReminderSchedule, nowMs: number): Promise<void>;
  /** Removes every pending and delivered notification. */
  clear(): Promise<void>;
}

/** Waits for every operation, so that one failure neither stops the others nor leaves them running. */
export async function settleAll(operations: Promise<void>[]): Promise<void> {
  const failure = (await Promise.allSettled(operations)).find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/**
 * Android's list of pending notifications survives a force stop that cancels their alarms. So the first schedule of a
 * process is written in full, and only later ones are written as differences.
 */
export function createNotificationWriter({ notifications, createId }: AppDependencies): NotificationWriter {
  let knownEntries: Map<string, PendingEntry> | null = null;

  async function readPendingEntries(): Promise<Map<string, PendingEntry>> {
    const pending = (await notifications.listPending()).filter(({ id }) => id.startsWith(SCHEDULE_ID_PREFIX));
    return new Map(pending.map(({ id, fireAtMs }) => [id, { fireAtMs, signature: null }]));
  }

  async function applySchedule({ upcoming, elapsedTimeById }: ReminderSchedule, nowMs: number): Promise<void> {
    const entries = (knownEntries ??= await readPendingEntries());
    const upcomingTimeById = new Map(upcoming.map(({ id, fireAtMs }) => [id, fireAtMs]));

    // Cancellations come first, so the number of pending notifications never exceeds the limit.
    const cancellations = [...entries]
      .filter(([id, { fireAtMs }]) => !upcomingTimeById.has(id) && elapsedTimeById.get(id) !== fireAtMs)
      .map(async ([id]) => {
        await notifications.cancel(id);
        entries.delete(id);
      });
    await settleAll(cancellations);

    const isCurrent = (id: string): boolean =>
      elapsedTimeById.has(id) || (upcomingTimeById.get(id) ?? Infinity) - nowMs < EARLY_DELIVERY_TOLERANCE_MS;
    const deliveredIds = await notifications.listDeliveredIds();
    const obsoleteIds = deliveredIds.filter((id) => id.startsWith(SCHEDULE_ID_PREFIX) && !isCurrent(id));
    // A notification that has fired is no longer pending, and is needed again if the clock is set back.
    entries.forEach((entry, id) => {
      if ((entry.fireAtMs ?? 0) <= nowMs || obsoleteIds.includes(id)) entry.signature = null;
    });

    const writes = upcoming.map(async (notification) => {
      const signature = JSON.stringify(notification);
      if (entries.get(notification.id)?.signature === signature) return;
      await notifications.schedule({ ...notification, requestId: createId() });
      entries.set(notification.id, { fireAtMs: notification.fireAtMs, signature });
    });
    await settleAll([...writes, ...obsoleteIds.map((id) => notifications.dismiss(id))]);
  }

  async function clear(): Promise<void> {
    knownEntries = null;
    await settleAll((await notifications.listPending()).map(({ id }) => notifications.cancel(id)));
    await settleAll((await notifications.listDeliveredIds()).map((id) => notifications.dismiss(id)));
  }

  return { applySchedule, clear };
}
