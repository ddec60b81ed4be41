import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { formatFakeReceipt } from '../../dev/functions/fakeReceipt';
import { getStackAddresses } from '../../dev/stack/stackAddresses';
import { createTestHousehold, fetchStored, type TestHousehold } from '../../dev/testing/emulatorHouseholds';
import { DAY_MS } from '../../src/domain/time';
import { redeemPurchase } from '../src/index';
import type { IncomingRequest } from '../src/request';

const validUntil = Date.now() + 30 * DAY_MS;

const createFreeHousehold = () => createTestHousehold({ tier: 'free', members: [{}] });

function createReceipt(overrides: Partial<Parameters<typeof formatFakeReceipt>[0]> = {}) {
  return formatFakeReceipt({ purchaseId: randomUUID(), tier: 'pro', validUntil, ...overrides });
}

async function redeemReceipt({ owner, householdId }: TestHousehold, receipt: string) {
  return (await owner.call('redeemPurchase', { householdId, receipt })).documents.households?.[0];
}

describe('redeemPurchase', () => {
  it('writes the entitlement, and the household tier follows', async () => {
    const household = await createFreeHousehold();

    expect(await redeemReceipt(household, createReceipt())).toMatchObject({ tier: 'pro', tierExpiresAt: validUntil });
    expect(await fetchStored('entitlements', household.householdId)).toEqual({
      householdId: household.householdId,
      tier: 'pro',
      source: 'fakeStore',
      validUntil,
    });
  });

  it.each([
    ['a made-up receipt', 'care-forever', 'receiptInvalid'],
    ['an expired receipt', createReceipt({ validUntil: 1 }), 'receiptInvalid'],
    ['an oversized receipt', createReceipt({ purchaseId: 'x'.repeat(20_000) }), 'invalidRequest'],
  ])('changes nothing for %s', async (_, receipt, expectedReason) => {
    const household = await createFreeHousehold();

    await expect(redeemReceipt(household, receipt)).rejects.toThrow(expectedReason);
    expect(await fetchStored('households', household.householdId)).toMatchObject({ tier: 'free' });
  });

  it('binds a purchase and its renewals to one household, until that household is deleted', async () => {
    const [first, second] = [await createFreeHousehold(), await createFreeHousehold()];
    const purchaseId = randomUUID();
    const renewal = createReceipt({ purchaseId, validUntil: validUntil + DAY_MS });
    await redeemReceipt(first, createReceipt({ purchaseId }));

    await expect(redeemReceipt(second, renewal)).rejects.toThrow('receiptInUse');
    expect(await redeemReceipt(first, renewal)).toMatchObject({ tierExpiresAt: validUntil + DAY_MS });
    await first.owner.call('leaveHousehold', { householdId: first.householdId });
    expect(await redeemReceipt(second, renewal)).toMatchObject({ tier: 'pro' });
  });

  it('keeps a later plan when an earlier receipt is restored', async () => {
    const household = await createFreeHousehold();
    const proReceipt = createReceipt();
    await redeemReceipt(household, proReceipt);
    await redeemReceipt(household, createReceipt({ tier: 'care' }));

    expect(await redeemReceipt(household, proReceipt)).toMatchObject({ tier: 'care' });
  });

  it("refuses the fake's receipts in the production entry", async () => {
    const { householdId, owner } = await createFreeHousehold();
    const request = { auth: { uid: owner.userId }, data: { householdId, receipt: createReceipt() } };

    await expect(redeemPurchase.run(request as IncomingRequest)).rejects.toMatchObject({
      details: { reason: 'receiptInvalid' },
    });
  });
});

describe('grant-tier', () => {
  const runScript = (...args: string[]) =>
    promisify(execFile)('npm', ['run', 'grant-tier', '--', '--project', getStackAddresses().projectId, ...args]);

  it("sets the tier of a user's household", async () => {
    const { householdId, owner } = await createFreeHousehold();

    await runScript('--email', owner.email.toUpperCase(), '--tier', 'care', '--days', '30');

    expect(await fetchStored('entitlements', householdId)).toMatchObject({ tier: 'care', source: 'operator' });
    expect(await fetchStored('households', householdId)).toMatchObject({
      tier: 'care',
      tierExpiresAt: expect.closeTo(Date.now() + 30 * DAY_MS, -6),
    });
  });

  it('names an invalid option', async () => {
    await expect(runScript('--email', 'ana@dosetail.test', '--tier', 'gold')).rejects.toThrow('at tier');
  });
});
