import { act } from '@testing-library/react-native';

import { buildUser, createTestClient } from '../../../dev/testing/createTestClient';
import { buildHouseholdData, buildMedication, MEMBER_ID } from '../../../dev/testing/fixtures';
import { MemoryServer } from '../../../dev/testing/memoryServer';
import { pressButton } from '../../../dev/testing/pressButton';
import { getRouteName, renderApp } from '../../../dev/testing/renderScreen';
import type { NotificationPermission } from '../../data/appState';

async function renderSignIn(permission: NotificationPermission, data = buildHouseholdData(), displayName = 'Ben') {
  const user = { ...buildUser(data, MEMBER_ID), displayName };
  const server = new MemoryServer(data, [user]);
  const client = await createTestClient({ data: null, backend: server.createBackend(MEMBER_ID) });
  await client.dependencies.notifications.setPermission(permission);
  await client.reminders.reconcile();
  await renderApp(client);
  await act(async () => {
    await client.startSession({ customToken: 'token', user, documents: {} });
    await jest.advanceTimersByTimeAsync(0);
  });
  return { client, server, user };
}

jest.useFakeTimers();

it("schedules a new member's reminders one tap after the name step", async () => {
  const { client, server, user } = await renderSignIn('undetermined', buildHouseholdData(), '');
  await act(async () => server.setDocuments({ users: [{ ...user, version: 2, displayName: 'Ben' }] }));

  await pressButton('Turn on reminders');

  expect(await client.dependencies.notifications.listPending()).not.toEqual([]);
});

it.each(['granted', 'denied'] as const)('opens Today after a sign-in when the permission is %s', async (permission) => {
  await renderSignIn(permission);

  expect(getRouteName()).toBe('Today');
});

it('opens Today after a sign-in when no medication has dose times', async () => {
  await renderSignIn(
    'undetermined',
    buildHouseholdData({ medications: [buildMedication({}, { repeat: 'asNeeded' })] }),
  );

  expect(getRouteName()).toBe('Today');
});

it('opens Today at a later launch', async () => {
  const client = await createTestClient();
  await client.dependencies.notifications.setPermission('undetermined');
  await client.reminders.reconcile();

  await renderApp(client);

  expect(getRouteName()).toBe('Today');
});
