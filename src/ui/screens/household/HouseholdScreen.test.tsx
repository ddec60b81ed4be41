import { act, fireEvent, screen } from '@testing-library/react-native';

import { getDose } from '../../../../dev/testing/doseFixtures';
import {
  buildHousehold,
  buildHouseholdData,
  buildMembership,
  MEMBER_ID,
  OWNER_ID,
} from '../../../../dev/testing/fixtures';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import type { Invite } from '../../../domain/household';

const INVITE: Invite = {
  id: 'AB2CD3EF',
  code: 'AB2CD3EF',
  householdId: 'household-1',
  version: 1,
  updatedAt: 0,
  deletedAt: null,
  createdBy: OWNER_ID,
  expiresAt: Date.parse('2030-01-01T00:00:00Z'),
  usedBy: null,
};

jest.useFakeTimers();

it('removes a revoked invite', async () => {
  const { client } = await renderScreen('Household', undefined, { data: buildHouseholdData({ invites: [INVITE] }) });
  const documents = { invites: [{ ...INVITE, version: 2, deletedAt: 1 }] };
  jest.spyOn(client.dependencies.backend, 'call').mockResolvedValue({ documents });

  await pressButton('Revoke invite AB2C-D3EF');
  await pressButton('Revoke invite');

  expect(screen.queryByText('AB2C-D3EF')).toBeNull();
});

it('turns "Can edit" back off when the server is unreachable', async () => {
  await renderScreen('Household');

  await act(async () => fireEvent.press(screen.getByLabelText('Can edit: Ben')));

  expect(screen.getByLabelText('Can edit: Ben')).not.toBeChecked();
  expect(screen.getByText(/^Can't reach the server/)).toBeOnTheScreen();
});

it('tells an owner who is alone that leaving deletes the pets', async () => {
  await renderScreen('Household', undefined, { data: buildHouseholdData({ memberships: [buildMembership()] }) });

  await pressButton('Leave household, Deletes it, with its pets and records');

  expect(screen.getByText(/the household is deleted, with 1 pet/)).toBeOnTheScreen();
});

it('warns a member who is leaving about a change that has not synced', async () => {
  const { client } = await renderScreen('Household', undefined, { userId: MEMBER_ID });
  await act(() => client.logDose(getDose(buildHouseholdData(), '2027-03-08 07:00'), 'given'));

  await pressButton('Leave household');

  expect(screen.getByText(/^1 change/)).toBeOnTheScreen();
});

it('does not let an owner with members leave', async () => {
  await renderScreen('Household');

  expect(screen.queryByRole('button', { name: /^Leave household/ })).toBeNull();
});

it("gives a member none of the owner's controls", async () => {
  await renderScreen('Household', undefined, { userId: MEMBER_ID });

  expect(screen.getByRole('button', { name: 'Leave household' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Invite|Remove|Can edit)/)).toBeNull();
});

it("moves a pinned home zone to the owner's phone after a confirmation", async () => {
  const data = buildHouseholdData({ households: [buildHousehold({ isTimeZonePinned: true })] });
  const { client } = await renderScreen('TimeZone', undefined, { data, timeZone: 'Europe/Lisbon' });

  await pressButton('Make Lisbon the home zone');
  await pressButton('Move home');

  expect(client.store.getState().data?.household).toMatchObject({ timeZone: 'Europe/Lisbon', isTimeZonePinned: true });
});
