import assert from 'node:assert/strict';

import { difference } from 'es-toolkit/array';

import { listDoses } from '../../src/domain/doses/dose';
import { getDoseKey } from '../../src/domain/doses/doseEntry';
import { createHouseholdData, type HouseholdData, mergeDocuments } from '../../src/domain/householdData';
import { addDays, getLocalDate, MINUTE_MS } from '../../src/domain/time';
import { TIME_ZONE } from '../testing/fixtures';
import type { ServerDocuments } from './serverDocuments';
import type { SimulatedPhone } from './simulatedPhone';
import type { Simulation } from './simulation';

const REMINDER_WINDOW_DAYS = 14;

function listDifferences(documents: object[], otherDocuments: object[]): string[] {
  const serialize = (document: object): string => JSON.stringify(document);
  return difference(documents.map(serialize), otherDocuments.map(serialize));
}

function listPhoneDocuments(data: HouseholdData): object[] {
  const { household, memberships, invites, pets, medications, doseEntriesByDate, metricsByMonth } = data;
  const groups = [memberships, invites, pets, medications, doseEntriesByDate, metricsByMonth];
  return [household, ...groups.flatMap((group) => Object.values<object>(group).flat())];
}

/** Holds after every step: no fault empties what a phone has downloaded. Removed members and pets are tombstones. */
export function assertDataRetained({ initialData, phones }: Simulation): void {
  for (const { state, user, hasLeftHousehold } of phones) {
    if (hasLeftHousehold || !state.data || !state.isFirstSyncComplete) continue;
    for (const collection of ['memberships', 'pets'] as const) {
      const count: number = Object.keys(state.data[collection]).length;
      const expectedCount = Object.keys(initialData[collection]).length;
      assert.equal(count, expectedCount, `${user.displayName} has ${count} of ${expectedCount} ${collection}`);
    }
  }
}

export function assertQueueEmpty({ state, user }: SimulatedPhone): void {
  const { pendingChanges, isSessionExpired, isOffline } = state;
  const details = JSON.stringify({ isSessionExpired, isOffline, attempts: pendingChanges[0]?.attempts });
  assert.ok(pendingChanges.length === 0, `${user.displayName} still has ${pendingChanges.length} changes: ${details}`);
}

function isMember({ user }: SimulatedPhone, server: ServerDocuments): boolean {
  return server.memberships.some(({ userId, deletedAt }) => userId === user.id && deletedAt === null);
}

/** A member's phone has the server's documents, and a removed member's phone has none of them. */
export async function assertPhoneMatchesServer(phone: SimulatedPhone, server: ServerDocuments): Promise<void> {
  const { client, user } = phone;
  assert.equal(phone.hasLeftHousehold, !isMember(phone, server), `${user.displayName} shows the wrong household`);
  if (phone.hasLeftHousehold) {
    const keys = (await client.dependencies.storage.getAllKeys()).filter((key) =>
      key.includes(`_${user.householdId}/`),
    );
    return assert.deepEqual(keys, [], `${user.displayName} still stores the household`);
  }
  const today = getLocalDate(Date.now(), TIME_ZONE);
  await client.loadHistory({ startDate: addDays(today, -2), endDate: addDays(today, 2) });
  const { data } = phone.state;
  assert.ok(data, `${user.displayName} has no data`);
  const [phoneDocuments, serverDocuments] = [listPhoneDocuments(data), Object.values(server).flat()];
  const differences = [
    ...listDifferences(phoneDocuments, serverDocuments).map((text) => `only on the phone: ${text}`),
    ...listDifferences(serverDocuments, phoneDocuments).map((text) => `only on the server: ${text}`),
  ];
  assert.equal(differences.length, 0, `${user.displayName} differs from the server\n${differences.join('\n')}`);
}

/** No logged dose has a notification, and every other future dose before the end of the window has its reminder. */
export async function assertReminders(phone: SimulatedPhone, server: ServerDocuments): Promise<void> {
  const { client, user } = phone;
  const nowMs = client.dependencies.clock.getNowMs();
  const { pending, delivered } = await client.dependencies.notifications.getState();
  const [household] = server.households;
  assert.ok(household);
  if (phone.hasLeftHousehold) return assert.equal(pending.length, 0, `${user.displayName} still has reminders`);

  const today = getLocalDate(nowMs, TIME_ZONE);
  const range = { startDate: addDays(today, -1), endDate: addDays(today, REMINDER_WINDOW_DAYS - 1) };
  const doses = listDoses(mergeDocuments(createHouseholdData(household), server), range, TIME_ZONE);
  const windowEndMs = pending.find(({ kind }) => kind === 'windowEnd')?.fireAtMs ?? Infinity;
  const reminders = [...pending, ...delivered].filter(({ kind }) => kind === 'reminder' || kind === 'followUp');
  for (const { key, entries, scheduledAt } of doses) {
    const doseReminders = reminders.filter(({ dose }) => dose && getDoseKey(dose.slot) === key);
    if (entries.length > 0) {
      assert.equal(doseReminders.length, 0, `${user.displayName} has a reminder for logged dose ${key}`);
    } else if (scheduledAt > nowMs && scheduledAt < windowEndMs - MINUTE_MS) {
      const hasReminder = doseReminders.some(({ fireAtMs }) => fireAtMs === scheduledAt);
      assert.ok(hasReminder, `${user.displayName} has no reminder for due dose ${key}`);
    }
  }
  const orphans = pending.filter(
    ({ dose }) => dose && !server.medications.some(({ id }) => id === dose.slot.medicationId),
  );
  assert.equal(orphans.length, 0, `${user.displayName} has reminders for a deleted pet`);
}
