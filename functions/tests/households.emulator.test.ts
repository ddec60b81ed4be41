import { getOutcome } from '../../dev/testing/emulatorCallables';
import { buildPetDraft } from '../../dev/testing/emulatorDrafts';
import {
  createInviteCode,
  createLogChange,
  createTestHousehold,
  fetchStored,
  listStored,
} from '../../dev/testing/emulatorHouseholds';
import { getMembershipId } from '../../src/domain/household';
import { HOUR_MS } from '../../src/domain/time';
import { getReference } from '../src/database/collections';

const createSoloHousehold = () => createTestHousehold({ members: [{}] });

describe('invites', () => {
  it('have 8 characters with no look-alikes, and last 72 hours', async () => {
    const invite = await fetchStored('invites', await createInviteCode(await createSoloHousehold()));

    expect(invite?.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(invite?.expiresAt).toBeCloseTo(Date.now() + 72 * HOUR_MS, -5);
  });

  it.each([
    ['free', [{}]],
    ['pro', [{}, {}]],
  ] as const)('are refused when a %s household has no seat left', async (tier, members) => {
    const household = await createTestHousehold({ tier, members: [...members] });

    await expect(createInviteCode(household)).rejects.toThrow('memberLimit');
  });

  it('have a distinct refusal when unknown, revoked, expired or used', async () => {
    const household = await createSoloHousehold();
    const { owner: guest } = await createSoloHousehold();
    const revokedCode = await createInviteCode(household);
    const expiredCode = await createInviteCode(household);
    const usedCode = await createInviteCode(household);
    await household.owner.call('revokeInvite', { householdId: household.householdId, code: revokedCode });
    await getReference('invites', expiredCode).update({ expiresAt: Date.now() });
    await (await createSoloHousehold()).owner.call('joinHousehold', { inviteCode: usedCode });
    const join = (inviteCode: string) => getOutcome(guest.call('joinHousehold', { inviteCode }));

    expect(await join('ZZZZ2222')).toBe('inviteUnknown');
    expect(await join(revokedCode)).toBe('inviteUnknown');
    expect(await join(expiredCode)).toBe('inviteExpired');
    expect(await join(usedCode)).toBe('inviteUsed');
  });

  it('give the last seat to one of two simultaneous guests', async () => {
    const household = await createTestHousehold({ tier: 'pro', members: [{}] });
    const createGuest = async () => ({
      ...(await createSoloHousehold()),
      inviteCode: await createInviteCode(household),
    });
    const guests = [await createGuest(), await createGuest()];

    const outcomes = await Promise.all(
      guests.map(({ owner, inviteCode }) => getOutcome(owner.call('joinHousehold', { inviteCode }))),
    );

    expect(outcomes.sort()).toEqual(['accepted', 'householdFull']);
    expect(await listStored('memberships', household.householdId)).toHaveLength(2);
  });
});

describe('joinHousehold', () => {
  it('accepts a code as typed, and answers a retry alike', async () => {
    const household = await createSoloHousehold();
    const { owner: guest } = await createSoloHousehold();
    const code = await createInviteCode(household);
    const request = { inviteCode: ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase() };

    const { user } = await guest.call('joinHousehold', request);

    expect(user.householdId).toBe(household.householdId);
    expect((await guest.call('joinHousehold', request)).user).toEqual(user);
  });

  it("keeps the guest's own household closed to invites, and returns to it on leaving", async () => {
    const household = await createSoloHousehold();
    const own = await createSoloHousehold();
    const ownCode = await createInviteCode(own);

    await own.owner.call('joinHousehold', { inviteCode: await createInviteCode(household) });

    expect(await fetchStored('invites', ownCode)).toMatchObject({ deletedAt: expect.any(Number) });
    await expect(createInviteCode(own)).rejects.toThrow('notMember');
    await own.owner.call('updateProfile', { displayName: 'Kim' });
    expect(await own.owner.call('leaveHousehold', { householdId: household.householdId })).toMatchObject({
      user: { householdId: own.householdId, removedAt: null },
      documents: { households: [{ id: own.householdId }], memberships: [{ role: 'owner', displayName: 'Kim' }] },
    });
    expect(await listStored('pets', own.householdId)).toHaveLength(1);
  });

  it('refuses an owner who has members, and leaves the invite unused', async () => {
    const inviteCode = await createInviteCode(await createSoloHousehold());
    const { owner } = await createTestHousehold();

    await expect(owner.call('joinHousehold', { inviteCode })).rejects.toThrow('ownerHasMembers');
    expect(await fetchStored('invites', inviteCode)).toMatchObject({ usedBy: null });
  });

  it("ends a member's previous membership", async () => {
    const inviteCode = await createInviteCode(await createSoloHousehold());
    const previous = await createTestHousehold();
    const member = await previous.signInMember(1);

    await member.call('joinHousehold', { inviteCode });

    await expect(member.submit(createLogChange(previous.getDose()))).rejects.toThrow('notMember');
  });
});

describe('removeMember', () => {
  it('keeps the name for their logs, and gives a member with no household a new one', async () => {
    const { householdId, owner, signInMember } = await createTestHousehold();
    const { userId } = await signInMember(1);

    const { documents } = await owner.call('removeMember', { householdId, userId });

    const user = await fetchStored('users', userId);
    expect(documents.memberships).toMatchObject([{ userId, displayName: 'Ben', deletedAt: expect.any(Number) }]);
    expect(user).toMatchObject({ ownedHouseholdId: user?.householdId, removedAt: expect.any(Number) });
    expect(await fetchStored('households', user?.householdId ?? '')).toMatchObject({ ownerId: userId, tier: 'free' });
  });

  it('lets a removed editor rejoin only with a new invite, and without editing', async () => {
    const household = await createSoloHousehold();
    const { householdId, owner } = household;
    const { owner: guest } = await createSoloHousehold();
    const firstCode = await createInviteCode(household);
    await guest.call('joinHousehold', { inviteCode: firstCode });
    await owner.call('setMemberCanEdit', { householdId, userId: guest.userId, canEdit: true });
    await owner.call('removeMember', { householdId, userId: guest.userId });

    await expect(guest.call('joinHousehold', { inviteCode: firstCode })).rejects.toThrow('inviteUsed');
    const { user } = await guest.call('joinHousehold', { inviteCode: await createInviteCode(household) });

    expect(user.removedAt).toBeNull();
    expect(await fetchStored('memberships', getMembershipId(householdId, guest.userId))).toMatchObject({
      canEdit: false,
      deletedAt: null,
    });
  });

  it('refuses to remove the owner', async () => {
    const { householdId, owner } = await createTestHousehold();

    await expect(owner.call('removeMember', { householdId, userId: owner.userId })).rejects.toThrow('invalidRequest');
  });
});

describe('setMemberCanEdit', () => {
  it('takes effect on the next change', async () => {
    const { householdId, owner, signInMember } = await createTestHousehold();
    const member = await signInMember(1);

    await owner.call('setMemberCanEdit', { householdId, userId: member.userId, canEdit: true });
    expect(await member.submit(buildPetDraft())).toEqual(['applied']);
    await owner.call('setMemberCanEdit', { householdId, userId: member.userId, canEdit: false });
    expect(await member.submit(buildPetDraft())).toEqual(['notEditor']);
  });
});

describe('leaveHousehold', () => {
  it('deletes the household of an owner who is alone, and gives them an empty one', async () => {
    const { householdId, owner } = await createSoloHousehold();

    const { user, documents } = await owner.call('leaveHousehold', { householdId });

    expect(documents.households).toMatchObject([{ id: user.householdId, tier: 'free' }]);
    expect(await fetchStored('households', householdId)).toBeUndefined();
    expect(await listStored('pets', householdId)).toEqual([]);
    await expect(owner.call('leaveHousehold', { householdId })).rejects.toThrow('notMember');
  });
});
