import { Mutex } from 'async-mutex';
import { memoize } from 'es-toolkit/function/memoize';

import { createFormatter } from '../../domain/format';
import { getScheduleTimeZone } from '../../domain/household';
import { getReminderSchedule, type ReminderSchedule } from '../../domain/reminders/reminderSchedule';
import type { TextContext } from '../../domain/reminders/reminderText';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { AppState } from '../appState';
import { postNewAlerts } from './alertDelivery';
import { createNotificationWriter, settleAll } from './notificationWriter';
import type { ReminderClient, ReminderSession, SessionLoader } from './reminderState';
import { reportFailure } from './reportFailure';

export interface Reconciler {
  /** True when something that a notification depends on has changed since the last run, or that run failed. */
  isOutdated(): boolean;
  /** Runs after any run in progress. `isForced` covers what the store does not hold: a new push or action. */
  run(isForced: boolean): Promise<void>;
}

interface RunRecord {
  inputs: unknown[];
  startedAtMs: number;
  /** When the next notification fires, which frees room for another. */
  expiresAtMs: number;
}

/** The members are compared by identity. `mergeDocuments` keeps the identity of a collection that has not changed. */
function listInputs(state: AppState): unknown[] {
  const { data, preferences, locale } = state;
  return [
    state.status,
    state.user?.id,
    state.user?.householdId,
    state.isFirstSyncComplete,
    state.notificationPermission,
    state.deviceTimeZone,
    state.notices,
    data?.household,
    data?.memberships,
    data?.pets,
    data?.medications,
    data?.doseEntriesByDate,
    preferences.leadTimeMinutes,
    preferences.isFollowUpEnabled,
    locale.languageTag,
    locale.uses24HourClock,
    locale.decimalSeparator,
  ];
}

/** The only code that schedules or cancels a dose's notifications. */
export function createReconciler(client: ReminderClient, loadSession: SessionLoader): Reconciler {
  const { dependencies, store } = client;
  const mutex = new Mutex();
  const writer = createNotificationWriter(dependencies);
  const getFormatter = memoize((settings: Parameters<typeof createFormatter>) => createFormatter(...settings), {
    getCacheKey: (settings) => JSON.stringify(settings),
  });
  let lastRun: RunRecord | null = null;
  let lastSession: ReminderSession | null = null;

  function isOutdated(): boolean {
    if (!lastRun) return true;
    const { inputs, startedAtMs, expiresAtMs } = lastRun;
    const nowMs = dependencies.clock.getNowMs();
    const hasExpired = nowMs >= expiresAtMs || nowMs < startedAtMs - MINUTE_MS;
    return hasExpired || listInputs(store.getState()).some((input, index) => input !== inputs[index]);
  }

  /** Computes the schedule inside the update, so that a concurrent snooze is never overwritten. */
  async function updateSchedule(
    session: ReminderSession,
    context: TextContext,
    { preferences, pendingChanges }: AppState,
    nowMs: number,
  ): Promise<ReminderSchedule | null> {
    let schedule: ReminderSchedule | null = null;
    await session
      .update((reminderState) => {
        schedule = getReminderSchedule({
          ...context,
          nowMs,
          leadTimeMinutes: preferences.leadTimeMinutes,
          isFollowUpEnabled: preferences.isFollowUpEnabled,
          pendingLimit: dependencies.notifications.pendingLimit,
          timings: reminderState.timings,
          pushes: reminderState.pushes,
          pendingChangeIds: pendingChanges.map(({ payload }) => payload.changeId),
        });
        const isUnchanged = JSON.stringify(schedule.timings) === JSON.stringify(reminderState.timings);
        return isUnchanged ? reminderState : { ...reminderState, timings: schedule.timings };
      })
      // A full disk must not stop the reminders.
      .catch(reportFailure('updating the reminder timings'));
    return schedule;
  }

  /** Resolves to the schedule that was applied, or to null when the state allows none. */
  async function applyState(state: AppState, nowMs: number): Promise<ReminderSchedule | null> {
    const { status, user, data, deviceTimeZone } = state;
    if (status === 'signedOut' || state.notificationPermission === 'denied') {
      await writer.clear();
      return null;
    }
    if (status !== 'signedIn' || !user || !data) return null;

    const session = await loadSession(user);
    const hasChangedHousehold = lastSession ? session !== lastSession : session.isNew;
    if (hasChangedHousehold) await writer.clear();
    lastSession = session;
    if (!state.isFirstSyncComplete || state.notificationPermission !== 'granted') return null;

    const formatter = getFormatter([state.locale, getScheduleTimeZone(data.household, deviceTimeZone)]);
    const context: TextContext = { data, formatter, deviceTimeZone };
    const schedule = await updateSchedule(session, context, state, nowMs);
    if (!schedule) return null;
    await settleAll([writer.applySchedule(schedule, nowMs), postNewAlerts(client, session, context, user.id)]);
    return schedule;
  }

  function run(isForced: boolean): Promise<void> {
    if (isForced) lastRun = null;
    return mutex.runExclusive(async () => {
      if (!isOutdated()) return;
      const state = store.getState();
      const startedAtMs = dependencies.clock.getNowMs();
      const currentRun = { inputs: listInputs(state), startedAtMs, expiresAtMs: startedAtMs + HOUR_MS };
      lastRun = currentRun;
      try {
        const schedule = await applyState(state, startedAtMs);
        currentRun.expiresAtMs = Math.min(currentRun.expiresAtMs, schedule?.upcoming[0]?.fireAtMs ?? Infinity);
      } catch (error) {
        lastRun = null;
        reportFailure('reconciling')(error);
      }
    });
  }

  return { isOutdated, run };
}
