import { getReference } from '../database/collections';
import { buildQuery, QUERY_DEFINITIONS } from '../database/queries';
import { deleteChunk, repeatTransaction } from '../database/transactions';
import { lockHousehold } from '../households/lockHousehold';

/** Erases a deleted pet's medications and history. It does nothing unless the pet is a tombstone of `householdId`. */
export async function deletePetDocuments(householdId: string, petId: string): Promise<void> {
  const pet = (await getReference('pets', petId).get()).data();
  if (pet?.householdId !== householdId || pet.deletedAt === null) return;

  const queries = [
    ...QUERY_DEFINITIONS.byPet.collections.map((collection) => buildQuery('byPet', collection, { householdId, petId })),
    buildQuery('byStoredLogPet', 'processedChanges', { householdId, 'result.storedLog.petId': petId }),
  ];
  await repeatTransaction(async (transaction) => {
    const household = await lockHousehold(transaction, householdId);
    if ((await deleteChunk(transaction, queries)) === 0) return 'complete';
    // A new revision aborts any transaction that would write one of these documents back.
    household.writeDocuments({});
    return 'incomplete';
  });
}
