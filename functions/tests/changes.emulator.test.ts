import { range } from 'es-toolkit/math';

import { buildMedicationDraft, buildMetricDraft, buildPetDraft } from '../../dev/testing/emulatorDrafts';
import {
  createChange,
  createLogChange,
  createTestHousehold,
  describeResult,
  fetchStored,
  listStored,
} from '../../dev/testing/emulatorHouseholds';
import { getDoseAddress } from '../../src/domain/doses/doseEntry';
import { PHOTO_URI_PREFIX } from '../../src/domain/pet';
import { getReference } from '../src/database/collections';
import { CHUNK_SIZE } from '../src/database/transactions';

describe('logDose', () => {
  it('stores the log for the caller and deducts the stock under one new version', async () => {
    const { householdId, medicationId, owner, getDose } = await createTestHousehold();
    const { revision = 0 } = (await fetchStored('revisions', householdId)) ?? {};

    const { documents } = await owner.call('logDose', {
      ...createLogChange(getDose()),
      householdId,
      byUserId: 'other',
    });

    expect(documents.doseLogs).toMatchObject([{ id: getDose().slotId, byUserId: owner.userId, version: revision + 1 }]);
    expect(documents.medications).toMatchObject([{ stockCount: 98, version: revision + 1 }]);
    expect(await listStored('doseLogs', householdId)).toEqual(documents.doseLogs);
    expect(await fetchStored('medications', medicationId)).toEqual(documents.medications?.[0]);
    expect(await fetchStored('revisions', householdId)).toMatchObject({ revision: revision + 1 });
  });

  it('answers a retry like the first call, with no second effect', async () => {
    const { householdId, owner, getDose } = await createTestHousehold();
    const request = { ...createLogChange(getDose()), householdId };

    const firstResponse = await owner.call('logDose', request);

    expect(await owner.call('logDose', request)).toEqual(firstResponse);
  });

  it('does not log again when a retry arrives after the undo', async () => {
    const { householdId, owner, getDose } = await createTestHousehold();
    const change = createLogChange(getDose());
    await owner.submit(change, { type: 'undoDose', logId: change.changeId, ...getDoseAddress(getDose()) });

    const { results, documents } = await owner.call('logDose', { ...change, householdId });

    expect(results.map(describeResult)).toEqual(['applied']);
    expect(documents).toMatchObject({
      doseLogs: [{ deletedAt: expect.any(Number) }],
      medications: [{ stockCount: 100 }],
    });
  });

  it('lets one of two simultaneous logs win, and keeps the other as a conflict', async () => {
    const { householdId, owner, signInMember, getDose } = await createTestHousehold();
    const callers = [owner, await signInMember(1)];

    const responses = await Promise.all(
      callers.map((caller) => caller.call('logDose', { ...createLogChange(getDose()), householdId })),
    );

    expect(responses.flatMap(({ results }) => results.map(describeResult)).sort()).toEqual(['applied', 'conflict']);
    expect(await listStored('doseLogs', householdId)).toHaveLength(1);
    expect(await listStored('doseConflicts', householdId)).toHaveLength(1);
    expect(await listStored('medications', householdId)).toMatchObject([{ stockCount: 98 }]);
  });

  it('repeats a conflict after the winning log is undone', async () => {
    const { householdId, owner, signInMember, getDose } = await createTestHousehold();
    const member = await signInMember(1);
    const winningChange = createLogChange(getDose());
    const request = { ...createLogChange(getDose()), householdId };
    await owner.submit(winningChange);
    const firstResponse = await member.call('logDose', request);
    await owner.submit({ type: 'undoDose', logId: winningChange.changeId, ...getDoseAddress(getDose()) });

    const { results, documents } = await member.call('logDose', request);

    expect(results).toMatchObject([{ status: 'conflict', storedLog: { byUserId: owner.userId } }]);
    expect(results).toEqual(firstResponse.results);
    expect(documents.doseLogs).toMatchObject([{ byUserId: member.userId, deletedAt: null }]);
  });

  it('finds the first log when an edit gave the dose another slotId', async () => {
    const { owner, getDose } = await createTestHousehold();
    const movedDose = { ...getDose(), time: '08:00', slotId: getDose().slotId.replace(/0700$/, '0800') };

    await owner.submit(createLogChange(getDose()));

    expect(await owner.submit(createLogChange(movedDose))).toEqual(['conflict']);
  });
});

describe('applyChanges', () => {
  it('applies dependent changes in order, and a duplicate once', async () => {
    const { householdId, owner } = await createTestHousehold({ pets: [] });
    const pet = buildPetDraft();
    const medication = buildMedicationDraft(pet.petId);
    const refill = createChange({ type: 'refillMedication', medicationId: medication.medicationId, quantity: 30 });

    expect(await owner.submit(pet, medication, refill, refill)).toEqual(Array(4).fill('applied'));
    expect(await listStored('medications', householdId)).toMatchObject([{ stockCount: 30 }]);
  });

  it('repeats a refusal after its cause is gone', async () => {
    const { owner, petId } = await createTestHousehold({ tier: 'free', members: [{}] });
    const change = createChange(buildPetDraft());

    expect(await owner.submit(change, { type: 'deletePet', petId })).toEqual(['petLimit', 'applied']);
    expect(await owner.submit(change, buildPetDraft())).toEqual(['petLimit', 'applied']);
  });

  it("keeps a pet's photo when the batch also counts the pets", async () => {
    const photoUri = `${PHOTO_URI_PREFIX}AAAA`;
    const { owner, petId } = await createTestHousehold({ pets: [{ photoUri }] });

    await owner.submit(buildPetDraft(), { type: 'updatePet', petId, fields: { name: 'Rex' } });

    expect(await fetchStored('pets', petId)).toMatchObject({ name: 'Rex', photoUri });
  });

  it('refuses oversized text, lists and photos one by one', async () => {
    const { householdId, owner, petId, getDose } = await createTestHousehold();
    const pet = buildPetDraft();
    const medication = buildMedicationDraft(petId);
    const times = range(7).map((hour) => ({ doseTimeId: `time-${hour}`, time: `0${hour}:00` }));
    const changes = [
      { ...createLogChange(getDose()), note: 'x'.repeat(501) },
      { ...createChange(pet), fields: { ...pet.fields, name: 'x'.repeat(41) } },
      { ...createChange(pet), fields: { ...pet.fields, photoUri: PHOTO_URI_PREFIX + 'A'.repeat(2_000_000) } },
      { ...createChange(medication), schedule: { ...medication.schedule, times } },
      createLogChange(getDose()),
    ];

    const { results } = await owner.call('applyChanges', { householdId, changes });

    expect(results.map(describeResult)).toEqual([...Array(4).fill('invalidRequest'), 'applied']);
  });

  it('accepts a batch of 25 changes and refuses one of 26', async () => {
    const { owner, getDose } = await createTestHousehold();
    const changes = range(1, 27).map((dayCount) => createLogChange(getDose(dayCount)));

    await expect(owner.submit(...changes)).rejects.toThrow('invalidRequest');
    expect(await owner.submit(...changes.slice(1))).toEqual(Array(25).fill('applied'));
  });

  it('stores a note that ends in half of an emoji', async () => {
    const { householdId, owner, getDose } = await createTestHousehold();

    expect(await owner.submit(createLogChange(getDose(), { note: 'Ate well \ud83d' }))).toEqual(['applied']);
    expect(await listStored('doseLogs', householdId)).toMatchObject([{ note: expect.stringMatching(/^Ate well/) }]);
  });

  it('commits the changes before a failing one, and gives the rest no result', async () => {
    const { owner, petId, medicationId } = await createTestHousehold({ pets: [{ medications: [{}, {}] }] });
    const corruptId = `${petId}-med-2`;
    await getReference('medications', corruptId).update({ scheduleVersions: [] });
    const buildRefill = (id: string) => ({ type: 'refillMedication', medicationId: id, quantity: 5 }) as const;

    expect(await owner.submit(buildRefill(medicationId), buildRefill(corruptId), buildPetDraft())).toEqual(['applied']);
    expect(await fetchStored('medications', medicationId)).toMatchObject({ stockCount: 5 });
    await expect(owner.submit(buildRefill(corruptId))).rejects.toThrow('INTERNAL');
  });
});

describe('plan limits', () => {
  it('gives the last pet to one of two simultaneous requests', async () => {
    const { householdId, owner } = await createTestHousehold({ tier: 'pro', pets: [{}, {}] });

    const outcomes = await Promise.all([owner.submit(buildPetDraft()), owner.submit(buildPetDraft())]);

    expect(outcomes.flat().sort()).toEqual(['applied', 'petLimit']);
    expect(await listStored('pets', householdId)).toHaveLength(3);
  });

  it('gives the last medication to one of two simultaneous requests', async () => {
    const pets = [{ medications: [{}, {}] }];
    const { householdId, owner, petId } = await createTestHousehold({ tier: 'free', members: [{}], pets });

    const outcomes = await Promise.all(range(2).map(() => owner.submit(buildMedicationDraft(petId))));

    expect(outcomes.flat().sort()).toEqual(['applied', 'medicationLimit']);
    expect(await listStored('medications', householdId)).toHaveLength(3);
  });

  it('checks resuming a medication like adding one', async () => {
    const pets = [{ medications: [{ schedule: { active: false } }, {}, {}, {}] }];
    const { owner, petId, medicationId } = await createTestHousehold({ tier: 'free', members: [{}], pets });
    const { effectiveFrom } = buildMedicationDraft(petId);

    expect(
      await owner.submit({
        type: 'updateMedication',
        medicationId,
        fields: {},
        schedule: { active: true },
        effectiveFrom,
      }),
    ).toEqual(['medicationLimit']);
  });

  it('blocks additions but not dose logs once the tier has expired', async () => {
    const { householdId, signInMember, owner, petId, getDose } = await createTestHousehold({ tierExpiresAt: 1 });
    const member = await signInMember(1);

    expect(await member.submit(buildMetricDraft(petId), createLogChange(getDose()))).toEqual([
      'memberLimit',
      'applied',
    ]);
    await expect(owner.call('createInvite', { householdId })).rejects.toThrow('memberLimit');
  });
});

describe('deletePet', () => {
  it("erases the pet's documents in chunks, and no other pet's", async () => {
    const metrics = range(CHUNK_SIZE + 1).map(() => ({}));
    const { householdId, owner, petId, getDose } = await createTestHousehold({
      pets: [
        { medications: [{}], metrics },
        { medications: [{}], metrics: [{}] },
      ],
    });
    await owner.submit(createLogChange(getDose()), createLogChange(getDose()));

    expect(await owner.submit({ type: 'deletePet', petId })).toEqual(['applied']);

    const otherPet = { petId: `${householdId}-pet-2` };
    expect(await fetchStored('pets', petId)).toMatchObject({ deletedAt: expect.any(Number) });
    expect(await listStored('medications', householdId)).toMatchObject([otherPet]);
    expect(await listStored('metrics', householdId)).toMatchObject([otherPet]);
    expect(await listStored('doseLogs', householdId)).toEqual([]);
    expect(await listStored('doseConflicts', householdId)).toEqual([]);
  });

  it('erases nothing when it is refused', async () => {
    const { householdId, signInMember, petId } = await createTestHousehold();

    expect(await (await signInMember(1)).submit({ type: 'deletePet', petId })).toEqual(['notEditor']);
    expect(await listStored('medications', householdId)).toHaveLength(1);
  });

  it('refuses logs during an interrupted cascade, and finishes it on the retry', async () => {
    const { householdId, data, owner, petId, getDose } = await createTestHousehold();
    const deletion = createChange({ type: 'deletePet', petId });
    await owner.submit(deletion);
    for (const medication of Object.values(data.medications)) {
      await getReference('medications', medication.id).set(medication);
    }

    expect(await owner.submit(createLogChange(getDose()))).toEqual(['medicationNotFound']);
    expect(await owner.submit(deletion)).toEqual(['applied']);
    expect(await listStored('medications', householdId)).toEqual([]);
  });
});
