import { randomUUID } from 'node:crypto';

import { formatFakeReceipt } from '../../dev/functions/fakeReceipt';
import { getSeedUserId } from '../../dev/seed/accounts';
import { type Caller, createCaller, getOutcome } from '../../dev/testing/emulatorCallables';
import {
  buildMedicationDraft,
  buildMetricDraft,
  buildMetricFields,
  buildPetDraft,
} from '../../dev/testing/emulatorDrafts';
import {
  createChange,
  createInviteCode,
  createLogChange,
  createTestHousehold,
  describeResult,
  fetchStored,
  listStored,
  type TestHousehold,
} from '../../dev/testing/emulatorHouseholds';
import type { CallableName } from '../../src/domain/api';
import type { ChangeDraft } from '../../src/domain/changes/change';
import { DAY_MS } from '../../src/domain/time';

const ROLES = ['signedOut', 'nonMember', 'removed', 'member', 'editor', 'owner'] as const;
const OTHER_MEMBER_INDEX = 4;

const MEMBERS_ONLY = {
  signedOut: 'UNAUTHENTICATED',
  nonMember: 'notMember',
  removed: 'notMember',
  member: 'accepted',
  editor: 'accepted',
  owner: 'accepted',
};
const OWNER_ONLY = { ...MEMBERS_ONLY, member: 'notOwner', editor: 'notOwner' };
const SIGNED_IN_ONLY = { ...MEMBERS_ONLY, nonMember: 'accepted', removed: 'accepted' };

/** Returns a household, and a function that runs an operation as each role in turn, the owner last. */
async function createRoles() {
  const household = await createTestHousehold({ members: [{}, {}, { canEdit: true }, {}, {}] });
  const { householdId } = household;
  const callers = {
    signedOut: createCaller(),
    nonMember: (await createTestHousehold({ members: [{}] })).owner,
    removed: await household.signInMember(3),
    member: await household.signInMember(1),
    editor: await household.signInMember(2),
    owner: household.owner,
  };
  await household.owner.call('removeMember', { householdId, userId: callers.removed.userId });

  async function runAsEachRole(operation: (caller: Caller) => Promise<unknown>) {
    const outcomes: Record<string, string> = {};
    for (const role of ROLES) outcomes[role] = await getOutcome(operation(callers[role]));
    return outcomes;
  }
  const callAsEachRole = (name: CallableName, data: object = {}) =>
    runAsEachRole((caller) => caller.call(name, { householdId, ...data }));
  const submitAsEachRole = (buildDraft: () => ChangeDraft) =>
    runAsEachRole(async (caller) => {
      const { results } = await caller.call('applyChanges', { householdId, changes: [createChange(buildDraft())] });
      if (results[0]?.status === 'refused') throw new Error(results[0].reason);
    });
  return { household, callAsEachRole, submitAsEachRole };
}

describe('roles', () => {
  let roles: Awaited<ReturnType<typeof createRoles>>;
  beforeAll(async () => {
    roles = await createRoles();
  });

  it('lets every member call logDose', async () => {
    expect(await roles.callAsEachRole('logDose', createLogChange(roles.household.getDose()))).toEqual(MEMBERS_ONLY);
  });

  it('lets every member record a metric', async () => {
    expect(await roles.submitAsEachRole(() => buildMetricDraft(roles.household.petId))).toEqual(MEMBERS_ONLY);
  });

  it('lets only the owner and editors change pets and medications', async () => {
    const expectedOutcomes = { ...MEMBERS_ONLY, member: 'notEditor' };

    expect(await roles.submitAsEachRole(buildPetDraft)).toEqual(expectedOutcomes);
    expect(await roles.submitAsEachRole(() => buildMedicationDraft(roles.household.petId))).toEqual(expectedOutcomes);
  });

  it('lets only the owner pin the time zone', async () => {
    const draft = { type: 'setTimeZone', timeZone: 'America/New_York', isTimeZonePinned: true } as const;

    expect(await roles.submitAsEachRole(() => draft)).toEqual(OWNER_ONLY);
  });

  it('lets only the owner create and revoke invites', async () => {
    expect(await roles.callAsEachRole('createInvite')).toEqual(OWNER_ONLY);
    expect(await roles.callAsEachRole('revokeInvite', { code: await createInviteCode(roles.household) })).toEqual(
      OWNER_ONLY,
    );
  });

  it('lets only the owner grant editing and remove a member', async () => {
    const userId = getSeedUserId(roles.household.householdId, OTHER_MEMBER_INDEX);

    expect(await roles.callAsEachRole('setMemberCanEdit', { userId, canEdit: true })).toEqual(OWNER_ONLY);
    expect(await roles.callAsEachRole('removeMember', { userId })).toEqual(OWNER_ONLY);
  });

  it('lets only the owner redeem a purchase', async () => {
    const receipt = formatFakeReceipt({ purchaseId: randomUUID(), tier: 'care', validUntil: Date.now() + DAY_MS });

    expect(await roles.callAsEachRole('redeemPurchase', { receipt })).toEqual(OWNER_ONLY);
  });

  it('lets every signed-in user set their own name', async () => {
    expect(await roles.callAsEachRole('updateProfile', { displayName: 'Kim' })).toEqual(SIGNED_IN_ONLY);
  });

  it('lets anyone request and try a sign-in code', async () => {
    const request = { email: `${randomUUID()}@dosetail.test`, code: '123456', inviteCode: null, timeZone: 'UTC' };

    const verifyOutcomes = await roles.callAsEachRole('verifyCode', request);
    const requestOutcomes = await roles.callAsEachRole('requestCode', { email: 'no address' });

    expect(new Set(Object.values(verifyOutcomes))).toEqual(new Set(['codeExpired']));
    expect(new Set(Object.values(requestOutcomes))).toEqual(new Set(['invalidRequest']));
  });

  it('lets only a signed-in non-member join', async () => {
    const { household, callAsEachRole } = await createRoles();

    expect(await callAsEachRole('joinHousehold', { inviteCode: await createInviteCode(household) })).toEqual({
      signedOut: 'UNAUTHENTICATED',
      nonMember: 'accepted',
      removed: 'inviteUsed',
      member: 'alreadyMember',
      editor: 'alreadyMember',
      owner: 'alreadyMember',
    });
  });

  it('lets members leave, but not an owner who has members', async () => {
    const { callAsEachRole } = await createRoles();

    expect(await callAsEachRole('leaveHousehold')).toEqual({ ...MEMBERS_ONLY, owner: 'ownerHasMembers' });
  });

  it('lets every signed-in user delete their own account, and no other', async () => {
    const { household, callAsEachRole } = await createRoles();
    const userId = getSeedUserId(household.householdId, OTHER_MEMBER_INDEX);

    expect(await callAsEachRole('deleteAccount', { userId })).toEqual(SIGNED_IN_ONLY);
    expect(await listStored('memberships', household.householdId)).toMatchObject([{ userId, role: 'owner' }]);
  });
});

describe("another household's ids", () => {
  let household: TestHousehold;
  let other: TestHousehold;
  beforeAll(async () => {
    household = await createTestHousehold({ pets: [{ medications: [{}], metrics: [{}] }] });
    other = await createTestHousehold({ pets: [{ medications: [{}], metrics: [{}] }] });
  });

  it('refuses every change that names or reuses one, and writes to neither household', async () => {
    const { petId, medicationId } = other;
    const metricId = `${petId}-metric-1`;
    const { date, doseTimeId } = other.getDose();
    const { effectiveFrom } = buildMedicationDraft(petId);
    const fetchRevisions = () =>
      Promise.all([household, other].map(({ householdId }) => fetchStored('revisions', householdId)));
    const revisionsBefore = await fetchRevisions();
    const monthMove = createChange({
      type: 'updateMetric',
      petId: household.petId,
      metricId: `${household.petId}-metric-1`,
      fields: buildMetricFields(Date.now() - 40 * DAY_MS),
    });

    const outcomes = await household.owner.submit(
      createLogChange(other.getDose()),
      createLogChange({ ...household.getDose(), slotId: other.getDose().slotId }),
      { type: 'undoDose', logId: 'log-1', medicationId, date, doseTimeId },
      buildPetDraft(petId),
      { type: 'updatePet', petId, fields: { name: 'Rex' } },
      { type: 'setPetCondition', petId, condition: 'diabetes', isEnabled: true },
      { type: 'deletePet', petId },
      buildMedicationDraft(petId),
      buildMedicationDraft(household.petId, medicationId),
      { type: 'updateMedication', medicationId, fields: { name: 'Other' }, schedule: {}, effectiveFrom },
      { type: 'refillMedication', medicationId, quantity: 1 },
      { type: 'deleteMedication', medicationId },
      buildMetricDraft(petId),
      buildMetricDraft(household.petId, metricId),
      { type: 'deleteMetric', petId: household.petId, metricId },
      { ...monthMove, changeId: metricId },
    );

    expect(outcomes).toEqual(Array(16).fill('invalidRequest'));
    expect(await fetchRevisions()).toEqual(revisionsBefore);
  });

  it("does not answer a change from another household's marker", async () => {
    const change = createLogChange(other.getDose());
    await other.owner.submit(change);

    const response = await household.owner.call('logDose', { ...change, householdId: household.householdId });

    expect(response.results.map(describeResult)).toEqual(['invalidRequest']);
    expect(response.documents).toEqual({});
  });

  it("refuses to manage another household's member or invite", async () => {
    const request = { householdId: household.householdId, userId: getSeedUserId(other.householdId, 1), canEdit: true };
    const code = await createInviteCode(other);

    await expect(household.owner.call('removeMember', request)).rejects.toThrow('memberNotFound');
    await expect(household.owner.call('setMemberCanEdit', request)).rejects.toThrow('memberNotFound');
    await expect(household.owner.call('revokeInvite', { ...request, code })).rejects.toThrow('inviteUnknown');
  });

  it('refuses an unknown household like one that the caller is not in', async () => {
    await expect(household.owner.call('createInvite', { householdId: randomUUID() })).rejects.toThrow('notMember');
  });
});
