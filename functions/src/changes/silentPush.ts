import { uniqBy } from 'es-toolkit/array/uniqBy';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { warn } from 'firebase-functions/logger';

import type { SilentPush } from '../../../src/domain/api';
import type { Change } from '../../../src/domain/changes/change';
import { getLoggedAction, listDoseEntries } from '../../../src/domain/doses/dose';
import { getDoseAddress, getDoseKey } from '../../../src/domain/doses/doseEntry';
import { isLive } from '../../../src/domain/fields';
import type { DocumentSet, HouseholdData } from '../../../src/domain/householdData';
import { buildQuery, fetchDocuments } from '../database/queries';
import type { PushSender } from '../dependencies';

/** Cloud Functions throttles an instance once it has responded, so the response waits this long at most. */
const PUSH_TIMEOUT_MS = 300;

/** Returns the push for a change that wrote `writes`, or null when no reminder depends on it. `data` includes them. */
export function createSilentPush(
  data: HouseholdData,
  change: Change,
  writes: DocumentSet,
  version: number,
): SilentPush | null {
  const householdId = data.household.id;
  const [entry] = [...(writes.doseLogs ?? []), ...(writes.doseConflicts ?? [])];
  if (entry) {
    const action = getLoggedAction(listDoseEntries(data, entry)) ?? 'undone';
    return { kind: 'dose', householdId, version, slotId: entry.slotId, ...getDoseAddress(entry), action };
  }
  const affectsSchedule = writes.medications || writes.households || change.type === 'deletePet';
  return affectsSchedule ? { kind: 'schedule', householdId, version } : null;
}

async function sendToMembers(pushSender: PushSender, householdId: string, pushes: SilentPush[]): Promise<void> {
  const memberships = await fetchDocuments(buildQuery('byHousehold', 'memberships', { householdId }));
  const userIds = memberships.filter(isLive).map(({ userId }) => userId);
  // A later push for the same dose, or a later schedule push, supersedes an earlier one.
  const latestPushes = uniqBy([...pushes].reverse(), (push) => (push.kind === 'dose' ? getDoseKey(push) : push.kind));
  await Promise.all(latestPushes.map((push) => pushSender.sendSilent(userIds, push)));
}

/** Sends to every member, since the author can have a second phone. A push is only a hint, so this never rejects. */
export async function sendSilentPushes(
  pushSender: PushSender,
  householdId: string,
  pushes: SilentPush[],
): Promise<void> {
  if (pushes.length === 0) return;
  try {
    await withTimeout(() => sendToMembers(pushSender, householdId, pushes), PUSH_TIMEOUT_MS);
  } catch (error) {
    warn(`Silent pushes for household ${householdId} failed or exceeded ${PUSH_TIMEOUT_MS} ms`, error);
  }
}
