import { partition, sortBy } from 'es-toolkit/array';
import type { SyncedDocument } from '../../src/domain/fields';
import type { DocumentSet, HouseholdData } from '../../src/domain/householdData';

/** Returns the documents by collection, with versions from 1 in the order of `updatedAt`, as the server assigns them. */
export function toDocumentSet(data: HouseholdData): Required<DocumentSet> {
  const { household, memberships, invites, pets, medications, doseEntriesByDate, metricsByMonth } =
    structuredClone(data);
  const [doseLogs, doseConflicts] = partition(Object.values(doseEntriesByDate).flat(), ({ kind }) => kind === 'log');
  const documents = {
    households: [household],
    memberships: Object.values(memberships),
    invites: Object.values(invites),
    pets: Object.values(pets),
    medications: Object.values(medications),
    doseLogs,
    doseConflicts,
    metrics: Object.values(metricsByMonth).flat(),
  };
  sortBy(Object.values<SyncedDocument[]>(documents).flat(), ['updatedAt']).forEach((document, index) => {
    document.version = index + 1;
  });
  return documents;
}
