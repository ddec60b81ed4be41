import { buildUser, createTestClient, restartTestClient, stopTestClients } from '../../../dev/testing/createTestClient';
import { buildHouseholdData, MEMBER_ID } from '../../../dev/testing/fixtures';
import { advanceTime, getViewDose, OFFLINE_ERROR, setUpSync } from '../../../dev/testing/syncFixtures';

afterEach(stopTestClients);

it('does not spend the code again when only the sign-in after verifyCode failed', async () => {
  const client = await createTestClient({ data: null });
  const { backend } = client.dependencies;
  const response = { customToken: 'token', user: buildUser(buildHouseholdData()), documents: {} };
  const call = jest.spyOn(backend, 'call').mockResolvedValue(response);
  jest.spyOn(backend, 'signIn').mockRejectedValueOnce(OFFLINE_ERROR);
  expect(await client.verifyCode('ana@example.com', '123456', null)).toEqual({
    isSuccess: false,
    reason: 'unreachable',
  });

  await client.verifyCode('ana@example.com', '123456', null);

  expect(client.store.getState().status).toBe('signedIn');
  expect(call).toHaveBeenCalledTimes(1);
});

it("returns the server's reason for a refusal", async () => {
  const { client, call } = await setUpSync();
  call.mockRejectedValue({ details: { reason: 'memberLimit' } });

  expect(await client.createInvite()).toEqual({ isSuccess: false, reason: 'memberLimit' });
});

it('does not join another household while changes are waiting', async () => {
  const { client, call } = await setUpSync();
  call.mockRejectedValue(OFFLINE_ERROR);
  await client.logDose(getViewDose(client), 'given');

  expect(await client.joinHousehold('AB2CD3EF')).toEqual({ isSuccess: false, reason: 'changesWaiting' });
});

describe('a receipt from the store', () => {
  it('is kept through a restart until the server has answered', async () => {
    const { client, call } = await setUpSync();
    call.mockRejectedValue(OFFLINE_ERROR);
    client.dependencies.billing.emitEntitlement('pro');
    await advanceTime();
    const receipt = client.store.getState().householdPreferences.unredeemedReceipt;
    call.mockClear().mockResolvedValue({ documents: {} });

    const restartedClient = await restartTestClient(client);
    await advanceTime();

    expect(call.mock.calls).toEqual([['redeemPurchase', { householdId: 'household-1', receipt }]]);
    expect(restartedClient.store.getState().householdPreferences.unredeemedReceipt).toBeNull();
  });

  it("is not redeemed on a member's phone", async () => {
    const { client, call } = await setUpSync(undefined, MEMBER_ID);

    client.dependencies.billing.emitEntitlement('pro');
    await advanceTime();

    expect(call).not.toHaveBeenCalled();
  });
});
