import type { LocalNotification } from '../../src/domain/reminders/notification';
import { getLocalDate, getLocalTime } from '../../src/domain/time';
import type { TestClient } from './createTestClient';
import { TIME_ZONE } from './fixtures';

/** Reconciles, then returns the notifications that are pending on `date`, such as `07:30 followUp`. */
export async function listPendingOnDate(client: TestClient, date: string): Promise<string[]> {
  await client.reminders.reconcile();
  const { pending } = await client.dependencies.notifications.getState();
  return pending.flatMap(({ kind, fireAtMs }) =>
    fireAtMs && getLocalDate(fireAtMs, TIME_ZONE) === date ? [`${getLocalTime(fireAtMs, TIME_ZONE)} ${kind}`] : [],
  );
}

/** Reconciles, then returns the notifications on screen. */
export async function listDelivered(client: TestClient): Promise<LocalNotification[]> {
  await client.reminders.reconcile();
  return (await client.dependencies.notifications.getState()).delivered;
}

/** Moves the clock to `nowMs` without running the app, and returns the id of the last notification on screen. */
export async function deliverAt(client: TestClient, nowMs: number): Promise<string> {
  const { clock, notifications } = client.dependencies;
  clock.setNowMs(nowMs);
  const id = (await notifications.listDeliveredIds()).at(-1);
  if (!id) throw new Error(`no notification is delivered at nowMs ${nowMs}`);
  return id;
}
