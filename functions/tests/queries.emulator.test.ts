import { createLogChange, createTestHousehold } from '../../dev/testing/emulatorHouseholds';
import { getReference } from '../src/database/collections';
import { buildQuery, fetchDocumentsAtRevision } from '../src/database/queries';

async function fetchRevisionTime(householdId: string) {
  return { revisionTime: (await getReference('revisions', householdId).get()).updateTime };
}

describe('fetchDocumentsAtRevision', () => {
  it('queries once when the revision was committed before the query', async () => {
    const { householdId, owner, getDose } = await createTestHousehold();
    await owner.submit(createLogChange(getDose()));
    const query = buildQuery('byHousehold', 'doseLogs', { householdId });
    jest.spyOn(query, 'get');

    const logs = await fetchDocumentsAtRevision(query, fetchRevisionTime(householdId));

    expect(logs).toMatchObject([{ id: getDose().slotId }]);
    expect(query.get).toHaveBeenCalledTimes(1);
  });

  it('returns a log that was committed between the query and the revision read', async () => {
    const { householdId, owner, getDose } = await createTestHousehold();
    const query = buildQuery('byHousehold', 'doseLogs', { householdId });
    const earlierSnapshot = await query.get();
    jest.spyOn(query, 'get').mockResolvedValueOnce(earlierSnapshot);
    await owner.submit(createLogChange(getDose()));

    const logs = await fetchDocumentsAtRevision(query, fetchRevisionTime(householdId));

    expect(logs).toMatchObject([{ id: getDose().slotId }]);
  });
});
