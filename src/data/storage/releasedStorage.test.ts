import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import {
  buildUser,
  createUnreachableBackend,
  startTestClient,
  stopTestClients,
} from '../../../dev/testing/createTestClient';
import { buildHouseholdData, MEMBER_ID, OWNER_ID } from '../../../dev/testing/fixtures';
import releasedValues from '../../../dev/testing/releases/storage-1.0.0.json';
import { EVENING, getView, getViewDose, getViewStock, NOW_MS } from '../../../dev/testing/syncFixtures';
import { createTestDependencies } from '../../../dev/testing/testDependencies';
import { listMetrics } from '../../domain/householdData';
import { createAppClient } from '../createAppClient';
import { createSessionLoader } from '../reminders/reminderState';

afterEach(stopTestClients);

/** An offline phone with the values that version 1.0.0 wrote. That file is never regenerated. */
function createReleasedDependencies() {
  const storage = createMemoryStorage(new Map(Object.entries(releasedValues)));
  return { ...createTestDependencies(createUnreachableBackend(OWNER_ID), { nowMs: NOW_MS }), storage };
}

describe('the storage of version 1.0.0', () => {
  it('opens with its synced logs and conflicts', async () => {
    const client = await startTestClient(createReleasedDependencies());

    expect(getViewDose(client).entries).toMatchObject([{ byUserId: MEMBER_ID }, { byUserId: OWNER_ID }]);
  });

  it('opens with its history, and needs no download', async () => {
    const client = await startTestClient(createReleasedDependencies());

    await client.loadHistory({ startDate: '2027-02-01', endDate: '2027-03-08' });

    expect(getViewDose(client, '2027-02-10 07:00').entries).toMatchObject([{ action: 'given' }]);
    expect(listMetrics(getView(client), 'pet-1')).toMatchObject([{ type: 'weight', value: 4.2, unit: 'kg' }]);
    expect(client.store.getState().isHistoryComplete).toBe(true);
  });

  it('opens with its unsent log, refill and edit applied', async () => {
    const client = await startTestClient(createReleasedDependencies());

    expect(getViewDose(client, '2027-03-07 19:00').entries).toMatchObject([{ note: 'With food' }]);
    expect(getViewStock(client)).toBe(5);
    expect(getViewDose(client, EVENING).doseAmount).toBe(3);
  });

  it('opens with its notices and preferences', async () => {
    const client = await startTestClient(createReleasedDependencies());

    expect(client.store.getState()).toMatchObject({
      notices: [{ kind: 'conflict' }],
      preferences: { appearance: 'light', snoozeMinutes: 15 },
      householdPreferences: { seizureTimerStartByPetId: { 'pet-1': NOW_MS } },
    });
  });

  it('opens with its reminder timings', async () => {
    const loadSession = createSessionLoader(createAppClient(createReleasedDependencies()));

    const session = await loadSession(buildUser(buildHouseholdData()));

    expect(session.getState().timings['medication-1_2027-03-08_t1900']).toMatchObject({ amountKey: '3 unit' });
  });
});
