import { pickBy } from 'es-toolkit/object/pickBy';
import { z } from 'zod';

import { doseEntrySchema } from '../../domain/doses/doseEntry';
import type { User } from '../../domain/household';
import { dosePushSchema } from '../../domain/reminders/silencing';
import { reminderTimingSchema } from '../../domain/reminders/timing';
import { DAY_MS } from '../../domain/time';
import type { AppClient } from '../appClient';
import { getHouseholdPrefix } from '../storage/keys';
import { StoredRecord } from '../storage/records';

const MARKER_RETENTION_MS = 14 * DAY_MS;

const reminderStateSchema = z.object({
  timings: z.record(z.string(), reminderTimingSchema.nullable()),
  pushes: z.record(z.string(), dosePushSchema),
  /** Notification actions by `changeId`. `storedLog` is the log that the dose already had, if any. */
  handledActions: z.record(z.string(), z.object({ createdAt: z.number(), storedLog: doseEntrySchema.nullable() })),
  /** Keyed by notification id. */
  postedAlerts: z.record(z.string(), z.object({ createdAt: z.number() })),
});
export type ReminderState = z.infer<typeof reminderStateSchema>;

export type ReminderClient = Omit<AppClient, 'reminders'>;

/** The reminder state of one user in one household. */
export interface ReminderSession {
  /** True when nothing was stored, so any notification that the OS holds belongs to an earlier household. */
  isNew: boolean;
  getState(): ReminderState;
  /** Updates run in order. After a sign-out or a household change, they do nothing. */
  update(getNextState: (state: ReminderState) => ReminderState): Promise<void>;
}

/** Resolves to the same session until the user or the household changes. A storage error rejects, and is retried. */
export type SessionLoader = (user: User) => Promise<ReminderSession>;

export function dropExpiredMarkers<Marker extends { createdAt: number }>(
  markers: Record<string, Marker>,
  nowMs: number,
  retainedIds: string[] = [],
): Record<string, Marker> {
  const isRetained = ({ createdAt }: Marker, id: string): boolean =>
    nowMs - createdAt < MARKER_RETENTION_MS || retainedIds.includes(id);
  return pickBy(markers, isRetained) as Record<string, Marker>;
}

export function createSessionLoader({ dependencies, store }: ReminderClient): SessionLoader {
  let current: { prefix: string; session: Promise<ReminderSession> } | null = null;

  store.subscribe(({ user }) => {
    if (!user || current?.prefix !== getHouseholdPrefix(user)) current = null;
  });

  async function loadSession(prefix: string): Promise<ReminderSession> {
    const emptyState: ReminderState = { timings: {}, pushes: {}, handledActions: {}, postedAlerts: {} };
    const record = new StoredRecord(dependencies.storage, `${prefix}reminders`, emptyState);
    const status = await record.load(reminderStateSchema).catch((error: unknown) => {
      current = null;
      throw error;
    });
    return {
      isNew: status === 'missing',
      getState: () => record.value,
      update: (getNextState) => record.update((state) => (current?.prefix === prefix ? getNextState(state) : state)),
    };
  }

  return (user) => {
    const prefix = getHouseholdPrefix(user);
    if (current?.prefix !== prefix) current = { prefix, session: loadSession(prefix) };
    return current.session;
  };
}
