import { range } from 'es-toolkit/math';

import { createChange, createLogChange, createTestHousehold, fetchStored } from '../../dev/testing/emulatorHouseholds';
import type { Dose } from '../../src/domain/doses/dose';
import { getDoseAddress } from '../../src/domain/doses/doseEntry';
import { commitChanges } from '../src/changes/commitChanges';
import { isFirstLog } from '../src/changes/latestLogs';
import { getReference } from '../src/database/collections';
import { runTransaction } from '../src/database/transactions';

/** The same dose under another `slotId`, which only the cache or a query can connect with its log. */
function moveDose(dose: Dose): Dose {
  return { ...dose, time: '08:00', slotId: dose.slotId.replace(/0700$/, '0800') };
}

async function fetchCache(householdId: string) {
  return (await fetchStored('revisions', householdId))?.latestLogs ?? [];
}

/** Writes the revision as version 1.0.0 does. */
async function removeCache(householdId: string) {
  const { revision = 0 } = (await fetchStored('revisions', householdId)) ?? {};
  await getReference('revisions', householdId).set({ revision });
}

it("knows the next day's dose as unlogged", async () => {
  const { householdId, owner, getDose } = await createTestHousehold();

  await owner.submit(createLogChange(getDose(2)));

  expect(isFirstLog(await fetchCache(householdId), createLogChange(getDose(1)))).toBe(true);
});

it('finds the log of a date before the latest', async () => {
  const { owner, getDose } = await createTestHousehold();
  await owner.submit(createLogChange(getDose(2)));
  await owner.submit(createLogChange(getDose(1)));

  expect(await owner.submit(createLogChange(moveDose(getDose(2))))).toEqual(['conflict']);
});

it('finds a later log that was stored before the cache was built', async () => {
  const { householdId, owner, getDose } = await createTestHousehold();
  await owner.submit(createLogChange(getDose(1)));
  await removeCache(householdId);
  await owner.submit(createLogChange(getDose(2)));

  expect(await owner.submit(createLogChange(moveDose(getDose(1))))).toEqual(['conflict']);
});

it('finds a later log beyond those that building the cache reads', async () => {
  const { householdId, owner, getDose } = await createTestHousehold();
  await owner.submit(...range(1, 16).map((dayCount) => createLogChange(getDose(dayCount))));
  await removeCache(householdId);
  await owner.submit(createLogChange(getDose(20)));

  expect(await owner.submit(createLogChange(moveDose(getDose(1))))).toEqual(['conflict']);
});

it('finds the entry that replaced an undone log', async () => {
  const { owner, signInMember, getDose } = await createTestHousehold();
  const firstChange = createLogChange(getDose());
  await owner.submit(firstChange);
  await (await signInMember(1)).submit(createLogChange(getDose()));
  await owner.submit({ type: 'undoDose', logId: firstChange.changeId, ...getDoseAddress(getDose()) });

  expect(await owner.submit(createLogChange(moveDose(getDose())))).toEqual(['conflict']);
});

it("keeps another dose's log that has the same slotId", async () => {
  const { owner, getDose } = await createTestHousehold();
  const firstChange = createLogChange(getDose());
  await owner.submit(firstChange);

  expect(await owner.submit(createLogChange({ ...getDose(), doseTimeId: 'other' }))).toEqual(['applied']);
  expect(await fetchStored('doseLogs', getDose().slotId)).toMatchObject({ logId: firstChange.changeId });
});

it('finds a log on a date with more logs than the cache holds', async () => {
  const { owner, getDose } = await createTestHousehold();
  await owner.submit(createLogChange(getDose()));
  await owner.submit(...range(13).map((index) => createLogChange({ ...getDose(), doseTimeId: `extra-${index}` })));

  expect(await owner.submit(createLogChange(moveDose(getDose())))).toEqual(['conflict']);
});

it("refuses a cached medication's log between its pet's deletion and the cascade", async () => {
  const { householdId, owner, petId, getDose } = await createTestHousehold();
  await owner.submit(createLogChange(getDose(2)));
  const batch = { householdId, userId: owner.userId, changes: [createChange({ type: 'deletePet', petId })] };
  await runTransaction((transaction) => commitChanges(transaction, batch));

  expect(await owner.submit(createLogChange(getDose(1)))).toEqual(['medicationNotFound']);
});
