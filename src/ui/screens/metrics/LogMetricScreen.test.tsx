import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildUser,
  createTestClient,
  restartTestClient,
  type TestClient,
} from '../../../../dev/testing/createTestClient';
import { buildHouseholdData, buildPet, parseInstant } from '../../../../dev/testing/fixtures';
import { pressButton } from '../../../../dev/testing/pressButton';
import { openRoute, renderApp, renderScreen } from '../../../../dev/testing/renderScreen';
import { getHouseholdPrefix } from '../../../data/storage/keys';

const START_MS = parseInstant('2027-03-08 08:00');
const RESTART_MS = parseInstant('2027-03-08 10:00');
const DATA = buildHouseholdData({ pets: [buildPet({ conditions: ['epilepsy'] })] });

const selectRadio = (name: string) => act(async () => fireEvent.press(screen.getByRole('radio', { name })));
const listPendingChanges = ({ store }: TestClient) => store.getState().pendingChanges.map(({ payload }) => payload);

async function renderStoppedTimer() {
  const { client } = await renderScreen('LogMetric', { petId: 'pet-1' }, { data: DATA, nowMs: START_MS });
  await pressButton('Start timer');
  client.dependencies.clock.setNowMs(START_MS + 95_000);
  await pressButton('Stop timer');
  return client;
}

async function renderRestartedApp(client: TestClient) {
  await screen.unmountAsync();
  client.dependencies.clock.setNowMs(RESTART_MS);
  const restartedClient = await restartTestClient(client);
  await renderApp(restartedClient);
  return restartedClient;
}

jest.useFakeTimers();

it('saves a timer that was stopped before a restart, with its start time and duration', async () => {
  const client = await renderRestartedApp(await renderStoppedTimer());
  await openRoute('PetDetail', { petId: 'pet-1' });
  expect(screen.getByText('Timed seizure not saved yet')).toBeOnTheScreen();

  await pressButton('Open timer');
  await selectRadio('Mild');
  await pressButton('Save');

  expect(listPendingChanges(client)).toMatchObject([{ fields: { recordedAt: START_MS, durationSec: 95 } }]);
  expect(screen.queryByText('Timed seizure not saved yet')).toBeNull();
});

it('keeps a stopped timer when the save fails', async () => {
  const client = await renderStoppedTimer();
  client.dependencies.storage.shouldFail = ({ key }) => key.endsWith('queue');
  await selectRadio('Mild');

  await pressButton('Save');

  expect(screen.getByText('Timed 1 min 35 s')).toBeOnTheScreen();
});

it('empties the duration when a stopped timer is discarded', async () => {
  await renderStoppedTimer();

  await pressButton('Discard timer');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Start timer' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('');
});

it('saves another metric at the current time, and keeps the stopped timer', async () => {
  const client = await renderRestartedApp(await renderStoppedTimer());
  await openRoute('LogMetric', { petId: 'pet-1' });
  await selectRadio('Appetite');
  await selectRadio('Less');

  await pressButton('Save');
  await openRoute('LogMetric', { petId: 'pet-1' });

  expect(listPendingChanges(client)).toMatchObject([{ fields: { type: 'appetite', recordedAt: RESTART_MS } }]);
  expect(screen.getByText('Timed 1 min 35 s')).toBeOnTheScreen();
});

it('opens a running timer that version 1.0.0 stored', async () => {
  const client = await createTestClient({ data: DATA, nowMs: START_MS + 95_000 });
  client.dependencies.storage.values.set(
    `${getHouseholdPrefix(buildUser(DATA))}preferences`,
    `{"formatVersion":1,"value":{"dismissedBannerKeys":[],"seizureTimerStartByPetId":{"pet-1":${START_MS}},"unredeemedReceipt":null}}`,
  );
  await renderApp(await restartTestClient(client));

  await openRoute('LogMetric', { petId: 'pet-1' });

  expect(screen.getByText('1:35')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stop timer' })).toBeOnTheScreen();
});
