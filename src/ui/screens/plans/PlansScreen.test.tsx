import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestClient } from '../../../../dev/testing/createTestClient';
import {
  buildHousehold,
  buildHouseholdData,
  buildMedication,
  buildMembership,
  MEMBER_ID,
} from '../../../../dev/testing/fixtures';
import { pressButton } from '../../../../dev/testing/pressButton';
import { getRouteName, openRoute, renderApp, renderScreen } from '../../../../dev/testing/renderScreen';

const FREE_DATA = buildHouseholdData({
  households: [buildHousehold({ tier: 'free' })],
  memberships: [buildMembership()],
  medications: ['medication-1', 'medication-2', 'medication-3'].map((id) => buildMedication({ id })),
});
const PRO_RESPONSE = { documents: { households: [buildHousehold({ tier: 'pro', version: 2 })] } };

/** Renders Today for the owner of a Free household, on a server that redeems every receipt as Pro. */
async function renderFreeApp() {
  const client = await createTestClient({ data: FREE_DATA });
  const call = jest.spyOn(client.dependencies.backend, 'call').mockResolvedValue(PRO_RESPONSE);
  await renderApp(client);
  return { billing: client.dependencies.billing, call };
}

jest.useFakeTimers();

it('shows the reason that it opened, and selects the plan that lifts it', async () => {
  await renderScreen('Plans', { restriction: 'reportExport' }, { data: FREE_DATA });

  expect(screen.getByText('Vet reports come with Care')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Free, current plan/ })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Upgrade to Care' })).toBeEnabled();
});

it('redeems a purchase and shows the new plan', async () => {
  await renderFreeApp();
  await openRoute('Plans');

  await pressButton('Upgrade to Pro');

  expect(screen.getByRole('heading', { name: "You're on Pro" })).toBeOnTheScreen();
});

describe('after an upgrade', () => {
  async function upgradeToPro() {
    await pressButton('Upgrade to Pro');
    await pressButton('Continue');
  }

  it('creates the invite that the plan had blocked', async () => {
    const { call } = await renderFreeApp();
    await openRoute('Household');
    await pressButton('Invite someone');

    await upgradeToPro();

    expect(call.mock.calls.map(([name]) => name)).toEqual(['redeemPurchase', 'createInvite']);
  });

  it.each([
    ['Add pet', 'Pets', undefined, 'PetEditor'],
    ['Add medication', 'PetDetail', { petId: 'pet-1' }, 'MedicationEditor'],
  ] as const)('continues %s', async (buttonName, routeName, params, expectedRouteName) => {
    await renderFreeApp();
    await openRoute(routeName, params);
    await pressButton(buttonName);

    await upgradeToPro();

    expect(getRouteName()).toBe(expectedRouteName);
  });

  it('reopens Log metric on the metric that was locked', async () => {
    await renderFreeApp();
    await openRoute('LogMetric', { petId: 'pet-1' });
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Water' })));
    await pressButton('See plans');

    await upgradeToPro();

    expect(screen.getByRole('radio', { name: 'Water' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it.each([
    ['Templates', 'Apply Diabetes'],
    ['Report', 'Export PDF'],
  ] as const)('returns to an unlocked %s screen', async (routeName, expectedButtonName) => {
    const { call } = await renderFreeApp();
    call.mockResolvedValue({ documents: { households: [buildHousehold({ tier: 'care', version: 2 })] } });
    await openRoute(routeName, { petId: 'pet-1' });
    await pressButton('See plans');

    await pressButton('Upgrade to Care');
    await pressButton('Continue');

    expect(screen.getByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
  });

  it('does not continue an action that the user had abandoned', async () => {
    await renderFreeApp();
    await openRoute('Pets');
    await pressButton('Add pet');
    await pressButton('Back');
    await openRoute('Plans');

    await upgradeToPro();

    expect(getRouteName()).toBe('Pets');
  });
});

it.each([
  ['failure', 'Upgrade to Pro', "That didn't go through"],
  ['cancelled', 'Upgrade to Pro', 'Purchase cancelled'],
  ['nothingToRestore', 'Restore purchase', 'Nothing to restore'],
] as const)('explains the store outcome %s and calls no server', async (outcome, buttonName, expectedTitle) => {
  const { billing, call } = await renderFreeApp();
  billing.configure({ outcome });
  await openRoute('Plans');

  await pressButton(buttonName);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(call).not.toHaveBeenCalled();
});

it('offers no purchase while the store is unavailable', async () => {
  const { billing } = await renderFreeApp();
  billing.configure({ outcome: 'unavailable' });

  await openRoute('Plans');

  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Upgrade|Restore/ })).toBeNull();
});

it('loads the prices again after the store has not answered for 15 s', async () => {
  const { billing } = await renderFreeApp();
  jest.spyOn(billing, 'getOffers').mockReturnValueOnce(new Promise(() => undefined));
  await openRoute('Plans');
  expect(screen.getByRole('button', { name: 'Loading prices' })).toBeBusy();

  await act(() => jest.advanceTimersByTimeAsync(15_000));
  await pressButton('Try again');

  expect(screen.getByRole('radio', { name: /^Pro.*\$3\.99/ })).toBeOnTheScreen();
});

it('says that a purchase is slow, and does not start a second one', async () => {
  const { billing } = await renderFreeApp();
  await openRoute('Plans');
  const purchase = jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => undefined));

  await pressButton('Upgrade to Pro');
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  await pressButton('Upgrade to Pro');

  expect(screen.getByText('This is taking longer than usual')).toBeOnTheScreen();
  expect(purchase).toHaveBeenCalledTimes(1);
});

it('retries the same receipt when its redemption failed', async () => {
  const { call } = await renderFreeApp();
  call.mockRejectedValueOnce(new Error('connection dropped'));
  await openRoute('Plans');
  await pressButton('Upgrade to Pro');
  expect(screen.getByText("You've paid, but your plan isn't active yet")).toBeOnTheScreen();

  await pressButton('Activate my plan');

  expect(call.mock.calls[1]).toEqual(call.mock.calls[0]);
  expect(screen.getByRole('heading', { name: "You're on Pro" })).toBeOnTheScreen();
});

it('explains a receipt that the server refuses', async () => {
  const { call } = await renderFreeApp();
  call.mockRejectedValue({ details: { reason: 'receiptInUse' } });
  await openRoute('Plans');

  await pressButton('Upgrade to Pro');

  expect(screen.getByText('That purchase belongs to another household.')).toBeOnTheScreen();
});

it('tells a member who can change the plan', async () => {
  await renderScreen('Plans', undefined, { userId: MEMBER_ID });

  expect(screen.getByText('Only Ana can change the plan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Upgrade|Restore/ })).toBeNull();
});

it('explains an expired plan and the limit that the household is now over', async () => {
  const households = [buildHousehold({ tierExpiresAt: Date.parse('2027-01-05T17:00:00Z') })];

  await renderScreen('Plans', undefined, { data: buildHouseholdData({ households }) });

  expect(screen.getByText('Care ended on Jan 5, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Free covers 1 member, and you have 2')).toBeOnTheScreen();
});
