import { intersection } from 'es-toolkit/array/intersection';

import { getMonth, type LocalDate, type Month } from '../../domain/time';
import type { Backend } from '../backend/backend';
import { parseDocuments } from '../backend/documentSchemas';
import { createLatestLogQuery, createMonthQuery, CURSOR_COLLECTIONS, HISTORY_COLLECTIONS } from '../backend/queries';
import { isFulfilled } from '../promises';
import { Backoff } from './backoff';
import {
  createCursorSource,
  createHouseholdSource,
  createMembershipsSource,
  getLatestVersion,
} from './documentSources';
import type { ServerCopy } from './serverCopy';
import { type DocumentSource, Subscription } from './subscription';
import { completeMonth, planHistory } from './syncState';

export interface DownloaderOptions {
  backend: Backend;
  serverCopy: ServerCopy;
  userId: string;
  getToday(): LocalDate;
}

/** Keeps the server copy up to date: first what Today needs, then live changes, then older months, newest first. */
export class Downloader {
  private readonly subscriptions = new Map<string, Subscription>();
  private readonly backoff = new Backoff(() => this.refresh());
  private firstSync: Promise<void> | null = null;
  private isDownloading = false;
  private isEnabled = false;

  constructor(private readonly options: DownloaderOptions) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (isEnabled) return this.refresh();
    this.backoff.reset();
    for (const subscription of this.subscriptions.values()) subscription.stop();
    this.subscriptions.clear();
  }

  /** Starts the listeners and downloads that the current sync state and role need. */
  refresh(): void {
    if (!this.isEnabled) return;
    const { isFirstSyncComplete, missingMonths } = this.options.serverCopy.syncState;
    if (isFirstSyncComplete) this.subscribe();
    const isComplete = isFirstSyncComplete && missingMonths.length === 0;
    if (!isComplete && !this.isDownloading && !this.backoff.isWaiting) void this.download();
  }

  retryNow(): void {
    this.backoff.reset();
    for (const subscription of this.subscriptions.values()) subscription.retryNow();
    this.refresh();
  }

  /** Reads every change once, for a caller that must know when the copy is current. */
  fetchNow(): Promise<void> {
    return this.options.serverCopy.syncState.isFirstSyncComplete ? this.fetchChanges() : this.joinFirstSync();
  }

  private listSources(): [string, DocumentSource][] {
    const { serverCopy, userId } = this.options;
    const isOwner = serverCopy.data.household.ownerId === userId;
    return [
      ['households', createHouseholdSource(serverCopy)],
      ['memberships', createMembershipsSource(serverCopy)],
      ...CURSOR_COLLECTIONS.filter((collection) => collection !== 'invites' || isOwner).map(
        (collection): [string, DocumentSource] => [collection, createCursorSource(serverCopy, collection)],
      ),
    ];
  }

  private subscribe(): void {
    for (const [name, source] of this.listSources()) {
      if (!this.subscriptions.has(name)) this.subscriptions.set(name, new Subscription(this.options.backend, source));
    }
  }

  private async fetchChanges(): Promise<void> {
    const { backend } = this.options;
    await Promise.all(
      this.listSources().map(async ([, source]) => source.receive(await backend.fetch(source.getQuery()))),
    );
  }

  private async download(): Promise<void> {
    const { isFirstSyncComplete, missingMonths } = this.options.serverCopy.syncState;
    const newestMonths = [...missingMonths].sort().slice(-1);
    this.isDownloading = true;
    const isSuccess = await isFulfilled(isFirstSyncComplete ? this.downloadMonths(newestMonths) : this.joinFirstSync());
    this.isDownloading = false;

    if (isSuccess) this.backoff.reset();
    else if (this.isEnabled) this.backoff.schedule();
    this.refresh();
  }

  private joinFirstSync(): Promise<void> {
    this.firstSync ??= this.runFirstSync().finally(() => (this.firstSync = null));
    return this.firstSync;
  }

  private async runFirstSync(): Promise<void> {
    const { backend, serverCopy, getToday } = this.options;
    if (serverCopy.syncState.oldestMonth === null) {
      const latestVersion = getLatestVersion(await backend.fetch(createLatestLogQuery(serverCopy.data.household.id)));
      await serverCopy.updateSyncState((state) => planHistory(state, latestVersion, getToday()));
    }
    await this.fetchChanges();
    const launchMonths = serverCopy.listLaunchMonths();
    await serverCopy.loadHistory(launchMonths);
    await this.downloadMonths(intersection(launchMonths, serverCopy.syncState.missingMonths));
    await serverCopy.updateSyncState((state) => ({ ...state, isFirstSyncComplete: true }));
  }

  private async downloadMonths(months: Month[]): Promise<void> {
    const { backend, serverCopy, getToday } = this.options;
    for (const month of months) {
      // A phone in another zone, or with a wrong clock, can date an entry after the current month.
      const includesLaterMonths = month >= getMonth(getToday());
      await Promise.all(
        HISTORY_COLLECTIONS.map(async (collection) => {
          const query = createMonthQuery(collection, serverCopy.data.household.id, month, includesLaterMonths);
          await serverCopy.receive(parseDocuments({ [collection]: await backend.download(query) }));
        }),
      );
      await serverCopy.updateSyncState((state) => completeMonth(state, month));
    }
  }
}
