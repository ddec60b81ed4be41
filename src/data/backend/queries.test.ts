import firestoreIndexes from '../../../firestore.indexes.json';
import type { CollectionQuery } from './backend';
import * as queries from './queries';

const { CURSOR_COLLECTIONS, HISTORY_COLLECTIONS, ...queryFactories } = queries;

/** The type makes a new query factory a compile error until it is listed here. */
const queriesByFactory: Record<keyof typeof queryFactories, CollectionQuery[]> = {
  createChangesQuery: CURSOR_COLLECTIONS.map((collection) => queryFactories.createChangesQuery(collection, 'id', 1)),
  createMonthQuery: HISTORY_COLLECTIONS.map((name) => queryFactories.createMonthQuery(name, 'id', '2027-03', false)),
  createLatestLogQuery: [queryFactories.createLatestLogQuery('id')],
  createMembershipsQuery: [queryFactories.createMembershipsQuery('id')],
};

const compositeQueries = Object.values(queriesByFactory)
  .flat()
  .flatMap(({ collection, filters, maxByField }) => {
    const ascendingFields = [...new Set(filters.map(({ field }) => field))];
    const fields = [
      ...ascendingFields.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
      ...(maxByField ? [{ fieldPath: maxByField, order: 'DESCENDING' }] : []),
    ];
    return fields.length > 1 ? [{ collectionGroup: collection, queryScope: 'COLLECTION', fields }] : [];
  });

it.each(compositeQueries)('has a composite index on $collectionGroup for $fields.1', (expectedIndex) => {
  expect(firestoreIndexes.indexes).toContainEqual(expectedIndex);
});
