import { stopTestClients } from '../../../dev/testing/createTestClient';
import { buildSchedule } from '../../../dev/testing/fixtures';
import {
  advanceTime,
  EVENING,
  getViewDose,
  getViewStock,
  listPendingTypes,
  NOW_MS,
  OFFLINE_ERROR,
  REFILL,
  setUpSync,
  type SyncSetup,
} from '../../../dev/testing/syncFixtures';
import { getEffectiveFrom } from '../../domain/medications/medication';
import { MINUTE_MS } from '../../domain/time';

function failRequestsContaining({ call, callServer }: SyncSetup, text: string) {
  call.mockImplementation((name, request) =>
    JSON.stringify(request).includes(text) ? Promise.reject(new Error('internal')) : callServer(name, request),
  );
}

afterEach(stopTestClients);

describe('a change that keeps failing', () => {
  it('does not hold up a later dose log', async () => {
    const setup = await setUpSync();
    failRequestsContaining(setup, 'refillMedication');
    await setup.client.submitChange(REFILL);
    await advanceTime(MINUTE_MS);

    await setup.client.logDose(getViewDose(setup.client), 'given');
    await advanceTime();

    expect(listPendingTypes(setup)).toEqual(['refillMedication']);
  });

  it('does not hold up an earlier change of the same batch', async () => {
    const setup = await setUpSync();
    failRequestsContaining(setup, 'refillMedication');

    await Promise.all([setup.client.logDose(getViewDose(setup.client), 'given'), setup.client.submitChange(REFILL)]);
    await advanceTime(MINUTE_MS);

    expect(listPendingTypes(setup)).toEqual(['refillMedication']);
  });

  it('holds up the undo of a failing log, but not another dose', async () => {
    const setup = await setUpSync();
    const { client } = setup;
    failRequestsContaining(setup, '"changeId":"log-1"');
    await client.logDose(getViewDose(client), 'given', { changeId: 'log-1' });
    await client.submitChange({ ...getViewDose(client), type: 'undoDose', logId: 'log-1' });

    await client.logDose(getViewDose(client, EVENING), 'given');
    await advanceTime(MINUTE_MS);

    expect(listPendingTypes(setup)).toEqual(['logDose', 'undoDose']);
  });

  it('holds up the logs that follow a failing stock count of their medication', async () => {
    const setup = await setUpSync();
    failRequestsContaining(setup, 'updateMedication');
    await setup.client.submitChange({
      type: 'updateMedication',
      medicationId: 'medication-1',
      fields: { stockCount: 30 },
      schedule: {},
      effectiveFrom: getEffectiveFrom(NOW_MS, 'America/New_York'),
    });

    await setup.client.logDose(getViewDose(setup.client), 'given');
    await advanceTime(5 * MINUTE_MS);

    expect(listPendingTypes(setup)).toEqual(['updateMedication', 'logDose']);
  });

  it('holds up the logs of a medication whose creation fails', async () => {
    const setup = await setUpSync();
    const { client } = setup;
    failRequestsContaining(setup, 'createMedication');
    await client.submitChange({
      type: 'createMedication',
      medicationId: 'medication-2',
      petId: 'pet-1',
      fields: { name: 'Drops', form: 'liquid', instructions: null, stockCount: null, refillThreshold: null },
      schedule: buildSchedule({ times: [{ doseTimeId: 'noon', time: '12:00' }] }),
      effectiveFrom: getEffectiveFrom(NOW_MS, 'America/New_York'),
    });

    await client.logDose(getViewDose(client, '2027-03-08 12:00'), 'given');
    await advanceTime(5 * MINUTE_MS);

    expect(listPendingTypes(setup)).toEqual(['createMedication', 'logDose']);
  });
});

it('sends a stock count before a later log when the network returns during a request', async () => {
  const { client, call, callServer } = await setUpSync();
  call.mockRejectedValue(OFFLINE_ERROR);
  await client.submitChange({
    type: 'updateMedication',
    medicationId: 'medication-1',
    fields: { stockCount: 30 },
    schedule: {},
    effectiveFrom: getEffectiveFrom(NOW_MS, 'America/New_York'),
  });
  await advanceTime(MINUTE_MS);
  client.dependencies.network.setConnected(false);
  call.mockImplementation(() => new Promise(() => undefined));
  await client.logDose(getViewDose(client), 'given');
  await advanceTime();

  call.mockImplementation(callServer);
  client.dependencies.network.setConnected(true);
  await advanceTime();

  expect(client.store.getState().pendingChanges).toEqual([]);
  expect(getViewStock(client)).toBe(28);
});
