import { commitDraft, commitLog, getDose, getMedication } from '../../../dev/testing/doseFixtures';
import { buildHousehold, buildHouseholdData, buildMedication } from '../../../dev/testing/fixtures';
import { type HouseholdData, mergeDocuments } from '../householdData';

const NOON = '2027-03-08 12:00';

function buildData(stockCount: number, doseAmount: number, refillThreshold: number) {
  return buildHouseholdData({ medications: [buildMedication({ stockCount, refillThreshold }, { doseAmount })] });
}

function logMorningDoses(data: HouseholdData, days: number[]) {
  return days.reduce((current, day) => commitLog(current, getDose(current, `2027-03-0${day} 07:00`), NOON), data);
}

it('fires when seven doses of 0.1 bring a stock of 1 to exactly 0.3', () => {
  expect(getMedication(logMorningDoses(buildData(1, 0.1, 0.3), [1, 2, 3, 4, 5, 6, 7]))).toMatchObject({
    stockCount: 0.3,
    refillAlertCount: 1,
  });
});

it('fires once while the stock stays low', () => {
  expect(getMedication(logMorningDoses(buildData(5, 1, 4), [1, 2, 3])).refillAlertCount).toBe(1);
});

it('rearms after a refill above the threshold', () => {
  const lowData = logMorningDoses(buildData(5, 1, 4), [1]);
  const refilledData = commitDraft(
    lowData,
    { type: 'refillMedication', medicationId: 'medication-1', quantity: 1 },
    NOON,
  );

  expect(getMedication(logMorningDoses(refilledData, [2])).refillAlertCount).toBe(2);
});

it('does not fire on the Free plan', () => {
  const data = mergeDocuments(buildData(5, 1, 4), { households: [buildHousehold({ tier: 'free' })] });

  expect(getMedication(logMorningDoses(data, [1])).refillAlertCount).toBe(0);
});
