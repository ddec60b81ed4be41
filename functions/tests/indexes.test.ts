import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import type { CollectionQuery } from '../../src/data/backend/backend';
import * as phoneQueries from '../../src/data/backend/queries';
import { QUERY_DEFINITIONS } from '../src/database/queries';

/** `-` marks a descending field: `doseLogs: householdId, -version`. */
function describeIndex(collection: string, fields: readonly string[]) {
  return `${collection}: ${fields.join(', ')}`;
}

function getPhoneFields({ filters, maxByField }: CollectionQuery) {
  return [...new Set(filters.map(({ field }) => field)), ...(maxByField ? [`-${maxByField}`] : [])];
}

const { CURSOR_COLLECTIONS, HISTORY_COLLECTIONS, createChangesQuery, createMonthQuery } = phoneQueries;
const QUERIES = [
  ...Object.values(QUERY_DEFINITIONS).flatMap(({ collections, fields }) =>
    collections.map((collection) => ({ collection, fields })),
  ),
  ...[
    ...CURSOR_COLLECTIONS.map((collection) => createChangesQuery(collection, 'household-1', 0)),
    ...HISTORY_COLLECTIONS.map((collection) => createMonthQuery(collection, 'household-1', '2027-03', false)),
    phoneQueries.createMembershipsQuery('household-1'),
    phoneQueries.createLatestLogQuery('household-1'),
  ].map((query) => ({ collection: query.collection, fields: getPhoneFields(query) })),
];

it('has a composite index for each query on several fields, and no unused one', () => {
  const expectedIndexes = QUERIES.filter(({ fields }) => fields.length > 1).map(({ collection, fields }) =>
    describeIndex(collection, fields),
  );
  const declaredIndexes = indexes.map(({ collectionGroup, fields }) =>
    describeIndex(
      collectionGroup,
      fields.map(({ fieldPath, order }) => (order === 'DESCENDING' ? `-${fieldPath}` : fieldPath)),
    ),
  );

  expect(new Set(declaredIndexes)).toEqual(new Set(expectedIndexes));
});

it('keeps the automatic index of each query on one field', () => {
  const exemptIndexes = fieldOverrides.map(({ collectionGroup, fieldPath }) =>
    describeIndex(collectionGroup, [fieldPath]),
  );

  expect(QUERIES.filter(({ collection, fields }) => exemptIndexes.includes(describeIndex(collection, fields)))).toEqual(
    [],
  );
});

it('checks every query that the phone defines', () => {
  expect(
    Object.keys(phoneQueries)
      .filter((name) => name.endsWith('Query'))
      .sort(),
  ).toEqual(['createChangesQuery', 'createLatestLogQuery', 'createMembershipsQuery', 'createMonthQuery']);
});

it('finds no server query outside its definitions', () => {
  const queryFiles = readdirSync('functions/src', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts'))
    .filter((file) =>
      /\.(where|orderBy|collectionGroup)\(/.test(readFileSync(path.join('functions/src', file), 'utf8')),
    );

  expect(queryFiles).toEqual([path.join('database', 'queries.ts')]);
});

it('expires markers, rate limits and sign-in codes', () => {
  expect(fieldOverrides.filter(({ ttl }) => ttl)).toMatchObject([
    { collectionGroup: 'processedChanges', fieldPath: 'purgeAt' },
    { collectionGroup: 'rateLimits', fieldPath: 'purgeAt' },
    { collectionGroup: 'signInCodes', fieldPath: 'purgeAt' },
  ]);
});
