import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildUser, createTestClient } from '../../dev/testing/createTestClient';
import { buildHouseholdData, buildMembership, parseInstant } from '../../dev/testing/fixtures';
import { getRouteName, renderApp, renderScreen } from '../../dev/testing/renderScreen';
import { navigationRef } from './navigation/navigationRef';

jest.useFakeTimers();

const INVITE_ROUTE_PARAMS = { inviteCode: 'AB2CD3EF' };
const nowMs = parseInstant('2027-03-08 08:02');

async function launchFromInviteLink(options: Parameters<typeof createTestClient>[0]) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('dosetail://join/AB2CD3EF');
  const client = await createTestClient(options);
  await renderApp(client);
  return client;
}

describe('an invite link', () => {
  it('opens JoinHousehold while signed in', async () => {
    await launchFromInviteLink({});

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'JoinHousehold', params: INVITE_ROUTE_PARAMS });
  });

  it('reaches Welcome while signed out', async () => {
    await launchFromInviteLink({ data: null });

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Welcome', params: INVITE_ROUTE_PARAMS });
  });

  it('is not opened again after Welcome has used it', async () => {
    const client = await launchFromInviteLink({ data: null });
    const data = buildHouseholdData();

    await act(async () => client.store.setState({ status: 'signedIn', data, user: buildUser(data) }));

    expect(getRouteName()).toBe('Today');
  });

  it('waits until the user has entered a name', async () => {
    const client = await launchFromInviteLink({
      data: buildHouseholdData({ memberships: [buildMembership({ displayName: '' })] }),
    });

    await act(async () => client.store.setState({ user: buildUser(buildHouseholdData()) }));

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'JoinHousehold', params: INVITE_ROUTE_PARAMS });
  });
});

it('opens the dose of a tapped notification', async () => {
  const { client } = await renderScreen('Settings', undefined, { nowMs });
  const requestedDose = { medicationId: 'medication-1', date: '2027-03-08', doseTimeId: 't0700' };

  await act(async () => client.store.setState({ requestedDose }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'DoseDetail', params: requestedDose });
  expect(client.store.getState().requestedDose).toBeNull();
});

it('leaves a pushed screen for Welcome on sign-out', async () => {
  const { client } = await renderScreen('PetDetail', { petId: 'pet-1' });

  await act(async () => void (await client.signOut()));

  expect(getRouteName()).toBe('Welcome');
});

it('recovers from a render error with the queue intact', async () => {
  const { client } = await renderScreen('Today', undefined, { nowMs });
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: /^Given, next dose/ })));
  const { locale } = client.store.getState();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await act(async () => client.store.setState({ locale: { ...locale, languageTag: 'not a language tag' } }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await act(async () => client.store.setState({ locale }));
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
  consoleError.mockRestore();

  expect(screen.getByText('Given by Ana at 08:02')).toBeOnTheScreen();
  expect(client.store.getState().pendingChanges).toHaveLength(1);
});
