import { uniqBy } from 'es-toolkit/array/uniqBy';

import { getDoseSlot } from '../../domain/doses/dose';
import {
  createConflictAlert,
  createFailureAlert,
  listDuplicateAlerts,
  listRefillAlerts,
} from '../../domain/reminders/alerts';
import type { LocalNotification } from '../../domain/reminders/notification';
import { describeMedication, type TextContext } from '../../domain/reminders/reminderText';
import type { Notice } from '../appState';
import { settleAll } from './notificationWriter';
import { dropExpiredMarkers, type ReminderClient, type ReminderSession, type ReminderState } from './reminderState';

/** The app is not on screen for a notification action, so its conflict or refusal is also a notification. */
function listActionAlerts(
  context: TextContext,
  handledActions: ReminderState['handledActions'],
  notices: Notice[],
): LocalNotification[] {
  const knownConflicts = Object.entries(handledActions).flatMap(([changeId, { storedLog }]) =>
    storedLog ? [createConflictAlert(context, changeId, storedLog)] : [],
  );
  const serverAnswers = notices.flatMap((notice) => {
    if (!('change' in notice)) return [];
    const { change } = notice;
    if (change.type !== 'logDose' || !handledActions[change.changeId]) return [];
    if (notice.kind === 'conflict') return [createConflictAlert(context, change.changeId, notice.storedLog)];
    return [
      createFailureAlert(change.changeId, {
        title: notice.subjectName ?? describeMedication(context.data, change.medicationId),
        dose: { householdId: context.data.household.id, slot: getDoseSlot(change) },
      }),
    ];
  });
  return [...knownConflicts, ...serverAnswers];
}

/** Presents each refill, conflict and failure alert once. An alert is marked after the OS has accepted it. */
export async function postNewAlerts(
  { dependencies, store }: ReminderClient,
  session: ReminderSession,
  context: TextContext,
  userId: string,
): Promise<void> {
  const nowMs = dependencies.clock.getNowMs();
  const { handledActions, postedAlerts } = session.getState();
  const alerts = [
    ...listDuplicateAlerts(context, userId, nowMs),
    ...listActionAlerts(context, handledActions, store.getState().notices),
    ...listRefillAlerts(context, nowMs),
  ];
  const activeIds = alerts.map(({ id }) => id);
  const newAlerts = uniqBy(alerts, ({ id }) => id).filter(({ id }) => !postedAlerts[id]);

  await settleAll(
    newAlerts.map(async (alert) => {
      await dependencies.notifications.schedule({ ...alert, requestId: dependencies.createId() });
      await session.update((state) => ({
        ...state,
        postedAlerts: { ...dropExpiredMarkers(state.postedAlerts, nowMs, activeIds), [alert.id]: { createdAt: nowMs } },
      }));
    }),
  );
}
