import type { CollectionName } from '../../domain/householdData';
import { addMonths, getWallClockMs, type Month } from '../../domain/time';
import type { CollectionQuery, FilterQuery, QueryFilter } from './backend';

/** These collections are downloaded and stored by month. */
export const HISTORY_COLLECTIONS = ['doseLogs', 'doseConflicts', 'metrics'] as const;
export type HistoryCollection = (typeof HISTORY_COLLECTIONS)[number];

/** A phone reads only the documents of these collections that are newer than its cursor. */
export const CURSOR_COLLECTIONS = ['pets', 'medications', 'invites', ...HISTORY_COLLECTIONS] as const;
export type CursorCollection = (typeof CURSOR_COLLECTIONS)[number];

function createQuery(collection: CollectionName, householdId: string, ...filters: QueryFilter[]): CollectionQuery {
  return { collection, filters: [{ field: 'householdId', operator: '==', value: householdId }, ...filters] };
}

export function createChangesQuery(collection: CursorCollection, householdId: string, cursor: number): CollectionQuery {
  return createQuery(collection, householdId, { field: 'version', operator: '>', value: cursor });
}

/** Has no cursor, because account deletion erases a membership without a tombstone. */
export function createMembershipsQuery(householdId: string): CollectionQuery {
  return createQuery('memberships', householdId);
}

export function createLatestLogQuery(householdId: string): CollectionQuery {
  return { ...createQuery('doseLogs', householdId), maxByField: 'version' };
}

/** With `includesLaterMonths` the range has no end. */
export function createMonthQuery(
  collection: HistoryCollection,
  householdId: string,
  month: Month,
  includesLaterMonths: boolean,
): FilterQuery {
  const createBound = (operator: '>=' | '<', date: string): QueryFilter =>
    collection === 'metrics'
      ? { field: 'recordedAt', operator, value: getWallClockMs(date) }
      : { field: 'date', operator, value: date };
  const startDate = `${month}-01`;
  const endBounds = includesLaterMonths ? [] : [createBound('<', addMonths(startDate, 1))];
  return createQuery(collection, householdId, createBound('>=', startDate), ...endBounds);
}
