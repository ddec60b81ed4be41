import { takeWhile } from 'es-toolkit/array/takeWhile';

import { listDoseEntries } from '../../domain/doses/dose';
import {
  type DoseAction,
  type DoseEntry,
  type DoseSlot,
  findDecidingEntry,
  getDoseKey,
} from '../../domain/doses/doseEntry';
import { snoozeTiming } from '../../domain/reminders/timing';
import { MINUTE_MS } from '../../domain/time';
import type { NotificationResponse } from './ports';
import { dropExpiredMarkers, type ReminderClient, type ReminderSession, type ReminderState } from './reminderState';
import { reportFailure } from './reportFailure';

type HandledAction = ReminderState['handledActions'][string];

/** The same by every route on which the OS delivers the action, and different on every phone. */
export function getActionChangeId({ request, action }: NotificationResponse): string {
  return `${request.requestId}-${action}`;
}

/** Returns the deciding entry among those that precede the one that the action `changeId` wrote. */
function findEarlierLog({ store }: ReminderClient, slot: DoseSlot, changeId: string): DoseEntry | null {
  const { data } = store.getState();
  const entries = data ? listDoseEntries(data, slot) : [];
  return findDecidingEntry(takeWhile(entries, ({ logId }) => logId !== changeId));
}

function markHandled(state: ReminderState, changeId: string, action: HandledAction): ReminderState {
  const recentActions = dropExpiredMarkers(state.handledActions, action.createdAt);
  return { ...state, handledActions: { ...recentActions, [changeId]: action } };
}

/** The snooze and its marker are one write. A replayed snooze counts from now, since its tap time is unknown. */
function storeSnooze(
  client: ReminderClient,
  session: ReminderSession,
  slot: DoseSlot,
  changeId: string,
): Promise<void> {
  const nowMs = client.dependencies.clock.getNowMs();
  const snoozeMs = client.store.getState().preferences.snoozeMinutes * MINUTE_MS;
  const doseKey = getDoseKey(slot);
  return session.update((state) => ({
    ...markHandled(state, changeId, { createdAt: nowMs, storedLog: findEarlierLog(client, slot, changeId) }),
    timings: { ...state.timings, [doseKey]: snoozeTiming(slot, state.timings[doseKey], snoozeMs, nowMs) },
  }));
}

/** The log is written before its marker. After a crash between the two, `changeId` makes the repeated log a no-op. */
async function storeLog(
  client: ReminderClient,
  session: ReminderSession,
  slot: DoseSlot,
  response: NotificationResponse & { action: DoseAction },
): Promise<void> {
  const changeId = getActionChangeId(response);
  const nowMs = client.dependencies.clock.getNowMs();
  const result = await client.logDose(slot, response.action, {
    changeId,
    ...(response.isReplayed && { actedAt: Math.min(response.deliveredAtMs, nowMs), isTimeApproximate: true }),
  });
  if (!result.isSuccess) throw new Error(`logDose for slot ${slot.slotId} failed with reason ${result.reason}`);

  const storedLog = findEarlierLog(client, slot, changeId);
  await session
    .update((state) => markHandled(state, changeId, { createdAt: nowMs, storedLog }))
    .catch(reportFailure(`marking action ${changeId} as handled`));
}

/** Stores a Given, Skip or Snooze on `slot` unless it is already stored. Rejects when it could not be stored. */
export async function storeAction(
  client: ReminderClient,
  session: ReminderSession,
  slot: DoseSlot,
  response: NotificationResponse,
): Promise<void> {
  const { action } = response;
  const changeId = getActionChangeId(response);
  if (action === 'open' || session.getState().handledActions[changeId]) return;

  if (action === 'snooze') await storeSnooze(client, session, slot, changeId);
  else await storeLog(client, session, slot, { ...response, action });
}
