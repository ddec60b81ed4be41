import { fetchPushMessages } from '../../dev/relay/relayClient';
import { getStackAddresses } from '../../dev/stack/stackAddresses';
import { buildMetricDraft } from '../../dev/testing/emulatorDrafts';
import { createChange, createLogChange, createTestHousehold, listStored } from '../../dev/testing/emulatorHouseholds';
import { buildLogDraft } from '../../dev/testing/fixtures';
import { waitUntil } from '../../dev/testing/waitUntil';
import { getDoseAddress } from '../../src/domain/doses/doseEntry';
import { processChanges } from '../src/changes/processChanges';

jest.mock('firebase-functions/logger');

const { relayUrl } = getStackAddresses();

describe('silent pushes', () => {
  it('follow a log, a correction, an undo and a schedule change, to current members only', async () => {
    const household = await createTestHousehold({ members: [{}, {}, { deletedAt: 1 }] });
    const { householdId, owner, medicationId, petId, getDose } = household;
    const log = createLogChange(getDose());
    const drafts = [
      log,
      createChange({ ...buildLogDraft(getDose(), { action: 'skipped' }), type: 'correctDose', logId: log.changeId }),
      createChange({ type: 'undoDose', logId: log.changeId, ...getDoseAddress(getDose()) }),
      createChange(buildMetricDraft(petId)),
      createChange({ type: 'deleteMedication', medicationId }),
      log,
    ];
    const sendSilent = jest.fn().mockResolvedValue(undefined);

    for (const change of drafts)
      await processChanges({ householdId, userId: owner.userId, changes: [change] }, { sendSilent });

    await waitUntil(() => sendSilent.mock.calls.length >= 4);
    const userIds = [owner.userId, `${householdId}-user-2`];
    const dosePush = { kind: 'dose', householdId, slotId: getDose().slotId, ...getDoseAddress(getDose()) };
    const [tombstone] = await listStored('doseLogs', householdId);
    const { version = 0 } = tombstone ?? {};
    expect(sendSilent.mock.calls).toEqual([
      [userIds, { ...dosePush, action: 'given', version: version - 2 }],
      [userIds, { ...dosePush, action: 'skipped', version: version - 1 }],
      [userIds, { ...dosePush, action: 'undone', version }],
      [userIds, { kind: 'schedule', householdId, version: version + 2 }],
    ]);
  });

  it("reach the other member through the development entry's relay", async () => {
    const { householdId, owner, getDose } = await createTestHousehold();

    await owner.submit(createLogChange(getDose()));

    const fetchPushes = () => fetchPushMessages(relayUrl, `${householdId}-user-2`);
    await waitUntil(async () => (await fetchPushes()).length > 0);
    expect(await fetchPushes()).toMatchObject([{ action: 'given' }]);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('No transport'))],
    ['never answers', () => new Promise<void>(() => undefined)],
  ])('do not affect the change when the sender %s', async (_, sendSilent) => {
    const { householdId, owner, getDose } = await createTestHousehold();
    const request = { householdId, userId: owner.userId, changes: [createLogChange(getDose())] };

    expect((await processChanges(request, { sendSilent })).results).toMatchObject([{ status: 'applied' }]);
  });
});
