import { createTestClient, restartTestClient, stopTestClients } from '../../../dev/testing/createTestClient';
import { getDose, getMedication } from '../../../dev/testing/doseFixtures';
import { buildHousehold, buildHouseholdData, buildMedication, parseInstant } from '../../../dev/testing/fixtures';
import type { Tier } from '../../domain/household';
import { addDays } from '../../domain/time';

const dose = getDose(buildHouseholdData(), '2027-03-08 07:00');

afterEach(stopTestClients);

describe('refill alerts', () => {
  async function giveSevenDoses(tier: Tier) {
    const medication = buildMedication({ stockCount: 1, refillThreshold: 0.3 }, { doseAmount: 0.1 });
    const data = buildHouseholdData({ households: [buildHousehold({ tier })], medications: [medication] });
    const client = await createTestClient({ data, nowMs: parseInstant('2027-03-08 06:00') });
    const schedule = jest.spyOn(client.dependencies.notifications, 'schedule');
    for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
      await client.logDose(getDose(data, `${addDays('2027-03-01', dayIndex)} 07:00`), 'given');
      await client.reminders.reconcile();
    }
    const listAlerts = () => schedule.mock.calls.map(([request]) => request).filter(({ kind }) => kind === 'refill');
    return { client, listAlerts };
  }

  it('fire once when seven doses of 0.1 take a stock of 1 to its threshold of 0.3', async () => {
    const { client, listAlerts } = await giveSevenDoses('pro');
    expect(getMedication(client.store.getState().data ?? buildHouseholdData()).stockCount).toBe(0.3);

    await client.logDose(dose, 'given');
    await (await restartTestClient(client)).reminders.reconcile();

    expect(listAlerts()).toMatchObject([
      { title: 'Running low: Miso · Insulin', body: '0.3 unit left. Time to arrange a refill.' },
    ]);
  });

  it('fire again after a refill and a second crossing', async () => {
    const { client, listAlerts } = await giveSevenDoses('pro');

    await client.submitChange({ type: 'refillMedication', medicationId: dose.medicationId, quantity: 0.1 });
    await client.logDose({ ...dose, doseAmount: 0.1, unitsPerDose: 0.1 }, 'given');
    await client.reminders.reconcile();

    expect(listAlerts()).toHaveLength(2);
  });

  it('do not fire on the free plan', async () => {
    expect((await giveSevenDoses('free')).listAlerts()).toEqual([]);
  });
});
