import { union } from 'es-toolkit/array/union';
import type { StoreApi } from 'zustand/vanilla';

import { getScheduleTimeZone, type User } from '../../domain/household';
import type { DocumentSet, HouseholdData } from '../../domain/householdData';
import { getLocalDate, type LocalDate, type Month } from '../../domain/time';
import type { AppState, HouseholdPreferences } from '../appState';
import type { AppDependencies } from '../dependencies';
import { isFulfilled } from '../promises';
import { HouseholdStorage } from '../storage/householdStorage';
import { getHouseholdPrefix, HOUSEHOLD_PREFERENCES_KEY } from '../storage/keys';
import { DEFAULT_HOUSEHOLD_PREFERENCES, householdPreferencesSchema } from '../storage/preferences';
import { StoredRecord } from '../storage/records';
import { updateState } from '../store';
import { ChangeQueue } from '../sync/changeQueue';
import { Downloader } from '../sync/downloader';
import { createInitialData } from '../sync/initialData';
import { createViewSelector, type GetView } from '../sync/pendingView';
import { ServerCopy } from '../sync/serverCopy';
import { Uploader } from '../sync/uploader';

/** One user's access to one household. A switch closes it and opens another, so nothing carries over. */
export class HouseholdSession {
  readonly serverCopy: ServerCopy;
  readonly queue: ChangeQueue;
  readonly uploader: Uploader;
  readonly downloader: Downloader;
  private readonly storage: HouseholdStorage;
  private readonly preferences: StoredRecord<HouseholdPreferences>;
  private readonly selectView: GetView;
  private isOpen = false;
  private launchMonths: { cacheKey: string; months: Month[] } | null = null;
  private isLoadingHistory = false;

  constructor(
    { backend, clock, storage }: AppDependencies,
    private readonly store: StoreApi<AppState>,
    readonly user: User,
  ) {
    this.storage = new HouseholdStorage(storage, getHouseholdPrefix(user));
    this.preferences = new StoredRecord(this.storage, HOUSEHOLD_PREFERENCES_KEY, DEFAULT_HOUSEHOLD_PREFERENCES);
    this.selectView = createViewSelector(user.id);
    this.queue = new ChangeQueue(this.storage, () => {
      this.publish();
      void this.loadRequiredHistory();
    });
    this.serverCopy = new ServerCopy({
      storage: this.storage,
      initialData: createInitialData(user, store.getState().deviceTimeZone),
      getTimeZone: () => this.getTimeZone(),
      getToday: () => this.getToday(),
      onChange: () => this.refresh(),
    });
    const { queue, serverCopy } = this;
    this.downloader = new Downloader({ backend, serverCopy, userId: user.id, getToday: () => this.getToday() });
    this.uploader = new Uploader({
      backend,
      clock,
      queue,
      serverCopy,
      getView: () => this.getView(),
      onReachabilityChange: (isReachable) => this.isOpen && updateState(store, { isOffline: !isReachable }),
    });
  }

  /** Reads what Today needs, without changing the store. */
  async load(receivedDocuments: DocumentSet): Promise<void> {
    await Promise.all([this.queue.open(), this.serverCopy.open(), this.preferences.load(householdPreferencesSchema)]);
    await this.serverCopy.loadHistory(this.listRequiredMonths());
    await this.serverCopy.loadHistory(this.serverCopy.listLastGivenPartitions(this.getView()));
    // The first sync fetches these documents again if they cannot be stored now.
    await isFulfilled(this.serverCopy.receive(receivedDocuments));
  }

  /** Replaces the store's household state in one update. */
  open(): void {
    this.isOpen = true;
    this.publish({ status: 'signedIn', user: this.user, isSessionExpired: false });
  }

  async close(): Promise<void> {
    this.isOpen = false;
    this.setSyncEnabled(false);
    await this.storage.close();
  }

  setSyncEnabled(isEnabled: boolean): void {
    this.uploader.setEnabled(isEnabled);
    this.downloader.setEnabled(isEnabled);
  }

  getView(): HouseholdData {
    const changes = this.queue.changes.map(({ payload }) => payload);
    return this.selectView(this.serverCopy.data, changes);
  }

  getTimeZone(): string {
    return getScheduleTimeZone(this.serverCopy.data.household, this.store.getState().deviceTimeZone);
  }

  async updatePreferences(patch: Partial<HouseholdPreferences>): Promise<void> {
    await this.preferences.update((preferences) => householdPreferencesSchema.parse({ ...preferences, ...patch }));
    this.publish();
  }

  /** Follows a change of the server copy, the date or the time zone. */
  refresh(): void {
    if (!this.isOpen) return;
    this.publish();
    this.downloader.refresh();
    void this.loadRequiredHistory();
  }

  private getToday(): LocalDate {
    return getLocalDate(this.store.getState().nowMs, this.getTimeZone());
  }

  /**
   * Uses the view, because a pending edit can make Today show an earlier month's dose. The search for launch months is
   * repeated only for a new date, zone or schedule, and not for each stock change.
   */
  private listRequiredMonths(): Month[] {
    const view = this.getView();
    const scheduleKeys = Object.values(view.medications).map(
      ({ scheduleVersions }) => `${scheduleVersions.length}/${scheduleVersions.at(-1)?.effectiveFrom.instantMs}`,
    );
    const petCount = Object.keys(view.pets).length;
    const cacheKey = [this.getToday(), this.getTimeZone(), petCount, ...scheduleKeys].join();
    if (this.launchMonths?.cacheKey !== cacheKey) {
      this.launchMonths = { cacheKey, months: this.serverCopy.listLaunchMonths(view) };
    }
    const pendingMonths = this.queue.changes.flatMap(({ months }) => months);
    return union(this.launchMonths.months, pendingMonths);
  }

  /** After a read error, the next `refresh` tries again, which is within a minute. */
  private async loadRequiredHistory(): Promise<void> {
    if (!this.isOpen || this.isLoadingHistory) return;
    const partitions = [...this.listRequiredMonths(), ...this.serverCopy.listLastGivenPartitions(this.getView())];
    if (this.serverCopy.isLoaded(partitions)) return;
    this.isLoadingHistory = true;
    const isSuccess = await isFulfilled(this.serverCopy.loadHistory(partitions));
    this.isLoadingHistory = false;
    if (isSuccess) this.refresh();
  }

  private publish(otherState: Partial<AppState> = {}): void {
    if (!this.isOpen) return;
    const { isFirstSyncComplete, missingMonths } = this.serverCopy.syncState;
    updateState(this.store, {
      data: this.getView(),
      isFirstSyncComplete,
      isHistoryComplete: isFirstSyncComplete && missingMonths.length === 0,
      loadedMonths: this.serverCopy.loadedMonths,
      pendingChanges: this.queue.changes,
      notices: this.queue.notices,
      householdPreferences: this.preferences.value,
      ...otherState,
    });
  }
}
