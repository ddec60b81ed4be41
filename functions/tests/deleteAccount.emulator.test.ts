import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit/math';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Transaction } from 'firebase-admin/firestore';

import { createCaller } from '../../dev/testing/emulatorCallables';
import { buildMetricDraft } from '../../dev/testing/emulatorDrafts';
import {
  createChange,
  createInviteCode,
  createLogChange,
  createTestHousehold,
  fetchStored,
  listStored,
  type TestMember,
} from '../../dev/testing/emulatorHouseholds';
import { getMembershipId } from '../../src/domain/household';
import { deleteAccount } from '../src/callables/deleteAccount';
import { CHUNK_SIZE } from '../src/database/transactions';
import type { IncomingRequest } from '../src/request';

/** Returns the path of each Firestore document and Auth user whose id or content contains one of `values`. */
async function findOccurrences(...values: string[]) {
  const firestore = getFirestore();
  const queries = [...(await firestore.listCollections()), firestore.collectionGroup('devices')];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  const records = [
    ...snapshots.flatMap(({ docs }) => docs.map((snapshot) => ({ path: snapshot.ref.path, data: snapshot.data() }))),
    ...(await getAuth().listUsers()).users.map((user) => ({ path: `auth/${user.uid}`, data: user })),
  ];
  return records
    .filter((record) => values.some((value) => JSON.stringify(record).includes(value)))
    .map(({ path }) => path);
}

/** Gives `member` a unique name, a device and a pending sign-in code, and returns every value that identifies them. */
async function addIdentity(member: TestMember) {
  const displayName = randomUUID();
  const deviceId = randomUUID();
  const pushToken = randomUUID();
  await member.call('updateProfile', { displayName });
  await createCaller().call('requestCode', { email: member.email });
  await getFirestore().doc(`users/${member.userId}/devices/${deviceId}`).set({ pushToken });
  return { deviceId, values: [member.userId, member.email, displayName, deviceId, pushToken] };
}

afterEach(() => jest.restoreAllMocks());

it('leaves nothing that identifies a member, in their current, former or own household', async () => {
  const own = await createTestHousehold({ members: [{}] });
  const former = await createTestHousehold({ members: [{}] });
  const current = await createTestHousehold({ members: [{}] });
  const user = own.owner;
  const { deviceId, values } = await addIdentity(user);
  for (const household of [former, current]) {
    await user.call('joinHousehold', { inviteCode: await createInviteCode(household) });
    await household.owner.submit(createLogChange(household.getDose(1)));
    const changes = [
      createLogChange(household.getDose(1)),
      createLogChange(household.getDose(2)),
      createChange(buildMetricDraft(household.petId)),
    ];
    await user.call('applyChanges', {
      householdId: household.householdId,
      changes: changes.map((change) => ({ ...change, deviceId })),
    });
    await household.owner.submit(createLogChange(household.getDose(2)));
  }
  const logBefore = await fetchStored('doseLogs', current.getDose(2).slotId);
  const collectionsBefore = new Set((await findOccurrences(...values)).map((path) => path.split('/')[0]));

  await user.call('deleteAccount', {});

  expect([...collectionsBefore]).toEqual(
    expect.arrayContaining(['auth', 'users', 'invites', 'doseLogs', 'doseConflicts', 'metrics', 'processedChanges']),
  );
  expect(await findOccurrences(...values, own.householdId)).toEqual([]);
  const log = await fetchStored('doseLogs', current.getDose(2).slotId);
  expect(log).toMatchObject({ action: 'given', byUserId: null, deviceId: null, deletedAt: null });
  expect(log?.version).toBeGreaterThan(logBefore?.version ?? Infinity);
  await expect(user.call('updateProfile', { displayName: 'Kim' })).rejects.toThrow('notMember');
});

it('passes ownership to the earliest-joined current member', async () => {
  const household = await createTestHousehold({
    members: [{}, { joinedAt: 3 }, { joinedAt: 1, deletedAt: 2 }, { joinedAt: 2 }],
  });
  const { householdId, owner } = household;
  const successor = await household.signInMember(3);
  const inviteCode = await createInviteCode(household);
  const { values } = await addIdentity(owner);

  await owner.call('deleteAccount', {});

  expect(await findOccurrences(...values)).toEqual([]);
  expect(await fetchStored('households', householdId)).toMatchObject({ ownerId: successor.userId, tier: 'care' });
  expect(await fetchStored('users', successor.userId)).toMatchObject({ ownedHouseholdId: householdId });
  expect(await fetchStored('memberships', getMembershipId(householdId, successor.userId))).toMatchObject({
    role: 'owner',
    canEdit: true,
  });
  expect(await fetchStored('invites', inviteCode)).toMatchObject({ deletedAt: expect.any(Number) });
});

it('finishes an interrupted deletion when it is run again', async () => {
  const metrics = range(CHUNK_SIZE + 1).map(() => ({}));
  const { householdId, owner } = await createTestHousehold({ members: [{}], pets: [{ medications: [{}], metrics }] });
  const { getAll } = Transaction.prototype;
  jest
    .spyOn(Transaction.prototype, 'getAll')
    .mockImplementationOnce(getAll)
    .mockRejectedValueOnce(new Error('Interrupted'));

  await expect(deleteAccount({ auth: { uid: owner.userId }, data: {} } as IncomingRequest)).rejects.toThrow(
    'Interrupted',
  );
  expect(await listStored('metrics', householdId)).toHaveLength(1);
  await owner.call('deleteAccount', {});

  expect(await findOccurrences(householdId)).toEqual([]);
  expect(await owner.call('deleteAccount', {})).toEqual({});
});

it('tells a caller without a token whether an account is deleted', async () => {
  const { owner } = await createTestHousehold({ members: [{}] });
  const getStatus = () => createCaller().call('getAccountStatus', { userId: owner.userId });
  expect(await getStatus()).toEqual({ isAccountDeleted: false });

  await owner.call('deleteAccount', {});

  expect(await getStatus()).toEqual({ isAccountDeleted: true });
});
