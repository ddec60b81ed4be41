import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';

import { addDays, getMonth, listMonths, type LocalDate, type Month } from '../../domain/time';
import { CURSOR_COLLECTIONS, type CursorCollection, HISTORY_COLLECTIONS } from '../backend/queries';
import type { Shard } from '../storage/shards';

/** Longer than the longest history window, so an upgrade needs no download. */
const RETENTION_DAYS = 370;

/** What has been downloaded. It is always written after the documents that it describes. */
export const syncStateSchema = z.object({
  /** The highest stored `version` by collection. */
  cursors: z.partialRecord(z.enum(CURSOR_COLLECTIONS), z.int()),
  /** The oldest month that is kept; null until the first sync has planned the download. */
  oldestMonth: z.string().nullable(),
  /** The months whose documents at or below the cursors are still to be downloaded. */
  missingMonths: z.array(z.string()),
  isFirstSyncComplete: z.boolean(),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  cursors: {},
  oldestMonth: null,
  missingMonths: [],
  isFirstSyncComplete: false,
};

function listRetainedMonths(today: LocalDate): Month[] {
  return listMonths({ startDate: addDays(today, -RETENTION_DAYS), endDate: today });
}

function getOldestRetainedMonth(today: LocalDate): Month {
  return getMonth(addDays(today, -RETENTION_DAYS));
}

/** Starts the history cursors at `latestVersion`. Older documents are then downloaded by month. */
export function planHistory(state: SyncState, latestVersion: number, today: LocalDate): SyncState {
  const historyCursors = Object.fromEntries(HISTORY_COLLECTIONS.map((collection) => [collection, latestVersion]));
  return {
    ...state,
    cursors: { ...state.cursors, ...historyCursors },
    oldestMonth: getOldestRetainedMonth(today),
    missingMonths: latestVersion > 0 ? listRetainedMonths(today) : [],
  };
}

/** When a wrong clock is set back, the months that it had pruned become missing. */
export function moveRetentionWindow(state: SyncState, today: LocalDate): SyncState {
  const previousMonth = state.oldestMonth;
  const oldestMonth = getOldestRetainedMonth(today);
  if (previousMonth === null || previousMonth === oldestMonth) return state;
  const prunedMonths = listRetainedMonths(today).filter((month) => month < previousMonth);
  const missingMonths = union(state.missingMonths, prunedMonths).filter((month) => month >= oldestMonth);
  return { ...state, oldestMonth, missingMonths };
}

export function advanceCursor(state: SyncState, collection: CursorCollection, version: number): SyncState {
  if (version <= (state.cursors[collection] ?? 0)) return state;
  return { ...state, cursors: { ...state.cursors, [collection]: version } };
}

export function completeMonth(state: SyncState, month: Month): SyncState {
  return { ...state, missingMonths: without(state.missingMonths, month) };
}

/** `isShownAtLaunch` reopens the first sync, so that Today does not present the shard's doses as unlogged. */
export function invalidateShard(state: SyncState, shard: Shard, isShownAtLaunch: boolean): SyncState {
  const isFirstSyncComplete = state.isFirstSyncComplete && !isShownAtLaunch;
  if (shard.month !== null) {
    return { ...state, isFirstSyncComplete, missingMonths: union(state.missingMonths, [shard.month]) };
  }
  const cursors = omit(
    state.cursors,
    CURSOR_COLLECTIONS.filter((collection) => collection === shard.collection),
  );
  return { ...state, isFirstSyncComplete, cursors };
}
