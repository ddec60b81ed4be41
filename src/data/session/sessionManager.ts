import { Mutex } from 'async-mutex';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import type { StoreApi } from 'zustand/vanilla';

import { type User, userSchema } from '../../domain/household';
import type { DocumentSet } from '../../domain/householdData';
import type { AppState } from '../appState';
import { callBackend } from '../backend/callBackend';
import type { AppDependencies } from '../dependencies';
import { isFulfilled } from '../promises';
import { eraseHouseholds, HouseholdStorage } from '../storage/householdStorage';
import { getHouseholdPrefix, USER_KEY } from '../storage/keys';
import { readRecord, writeRecord } from '../storage/records';
import { SIGNED_OUT_STATE, updateState } from '../store';
import { ChangeQueue } from '../sync/changeQueue';
import { ListenerMonitor } from '../sync/listenerMonitor';
import { type DocumentSource, Subscription } from '../sync/subscription';
import { HouseholdSession } from './householdSession';

const SIGN_OUT_STEP_TIMEOUT_MS = 2000;
const FINAL_UPLOAD_TIMEOUT_MS = 10_000;

export interface SessionManagerOptions {
  dependencies: AppDependencies;
  store: StoreApi<AppState>;
  getDeviceId(): string;
}

/** Decides which user and household the phone shows. The stored user decides it; auth only enables syncing. */
export class SessionManager {
  session: HouseholdSession | null = null;
  private readonly mutex = new Mutex();
  private readonly listenerMonitor: ListenerMonitor;
  private userSubscription: Subscription | null = null;
  /** Undefined until auth has restored its sign-in. */
  private authUserId: string | null | undefined;
  private onAuthRestored: (() => void) | undefined;
  private readonly authRestored: Promise<void>;

  constructor(private readonly options: SessionManagerOptions) {
    this.listenerMonitor = new ListenerMonitor(options.store);
    this.authRestored = new Promise((resolve) => (this.onAuthRestored = resolve));
  }

  private get isAuthenticated(): boolean {
    return this.session !== null && this.session.user.id === this.authUserId;
  }

  /** Opens the stored user's household, and rejects on a storage error. */
  restore(): Promise<void> {
    const { dependencies, store } = this.options;
    return this.mutex.runExclusive(async () => {
      const storedUser = await readRecord(dependencies.storage, USER_KEY, userSchema);
      if (storedUser.status === 'found') return this.openSession(storedUser.value, {});
      updateState(store, SIGNED_OUT_STATE);
      // After damage the queue stays, for when the same user signs in again.
      if (storedUser.status === 'missing') await isFulfilled(eraseHouseholds(dependencies.storage, null));
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeSession());
  }

  setAuthUserId(authUserId: string | null): void {
    this.authUserId = authUserId;
    this.updateSyncEnabled();
    this.onAuthRestored?.();
  }

  /** Resolves when no sign-out or switch is in progress. */
  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  signIn(user: User, documents: DocumentSet): Promise<void> {
    this.authUserId = user.id;
    return this.mutex.runExclusive(async () => {
      await this.applyUser(user, documents).finally(() => this.updateSyncEnabled());
    });
  }

  /** Ignores the document of a user who is no longer signed in. */
  receiveUser(user: User, documents: DocumentSet): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.session?.user.id === user.id) await this.applyUser(user, documents);
    });
  }

  /** With `userId`, does nothing unless that user is the one signed in. */
  signOut(userId?: string): Promise<void> {
    const { dependencies, store, getDeviceId } = this.options;
    const { backend, storage } = dependencies;
    return this.mutex.runExclusive(async () => {
      const user = this.session?.user;
      if (userId !== undefined && userId !== user?.id) return;
      const { isSessionExpired } = store.getState();
      await storage.removeItem(USER_KEY);
      await this.closeSession();
      updateState(store, SIGNED_OUT_STATE);
      // The next launch erases what a storage error leaves here.
      await isFulfilled(eraseHouseholds(storage, null));

      if (user && !isSessionExpired) {
        await isFulfilled(withTimeout(() => backend.deleteDevice(user.id, getDeviceId()), SIGN_OUT_STEP_TIMEOUT_MS));
      }
      await isFulfilled(withTimeout(() => backend.signOut(), SIGN_OUT_STEP_TIMEOUT_MS));
    });
  }

  retryNow(): void {
    this.userSubscription?.retryNow();
    this.session?.downloader.retryNow();
    void this.signOutIfAccountDeleted();
  }

  /** Resolves when the queue is sent and every change is fetched, or when those attempts have failed. */
  async synchronize(): Promise<void> {
    await this.authRestored;
    if (this.isAuthenticated) await Promise.allSettled([this.session?.uploader.retryNow(), this.fetchNow()]);
    else await this.signOutIfAccountDeleted();
  }

  /** Auth reports a deleted account as an expired sign-in. The data is erased only if the server confirms the deletion. */
  private async signOutIfAccountDeleted(): Promise<void> {
    const { dependencies, store } = this.options;
    const { user, isSessionExpired } = store.getState();
    if (!user || !isSessionExpired) return;
    const result = await callBackend(dependencies.backend, 'getAccountStatus', { userId: user.id });
    if (result.isSuccess && result.response.isAccountDeleted) await isFulfilled(this.signOut(user.id));
  }

  /** Reads the user first, because a removal ends access to the household. */
  private async fetchNow(): Promise<void> {
    const { backend, lifecycle } = this.options.dependencies;
    if (!lifecycle.isForeground() || this.options.store.getState().isOffline) await backend.reconnect();
    this.retryNow();
    if (!this.session) return;
    const source = this.createUserSource(this.session.user.id);
    await source.receive(await backend.fetch(source.getQuery()));
    await this.session?.downloader.fetchNow();
  }

  private createUserSource(userId: string): DocumentSource {
    return {
      getQuery: () => ({ collection: 'users', documentId: userId }),
      receive: async ([document]) =>
        document === undefined ? this.signOut(userId) : this.receiveUser(userSchema.parse(document), {}),
      hasCursor: false,
    };
  }

  private async applyUser(user: User, documents: DocumentSet): Promise<void> {
    const { dependencies, store } = this.options;
    const currentUser = this.session && store.getState().user;
    const isSameUser = currentUser?.id === user.id;
    if (isSameUser && user.version <= currentUser.version) return this.session?.serverCopy.receive(documents);

    const isSameHousehold = isSameUser && currentUser.householdId === user.householdId;
    if (isSameUser && !isSameHousehold) {
      if (user.removedAt === null) await this.uploadRemainingChanges();
      await this.storeExitNotice(user);
    }
    await writeRecord(dependencies.storage, USER_KEY, user);
    if (!isSameHousehold) return this.openSession(user, documents);
    updateState(store, { user });
    await this.session?.serverCopy.receive(documents);
  }

  /** An owner who joined another household on a second phone keeps this one, so it still accepts the queue. */
  private async uploadRemainingChanges(): Promise<void> {
    const { session } = this;
    if (!session?.queue.changes.length) return;
    this.updateSyncEnabled();
    await isFulfilled(withTimeout(() => session.uploader.retryNow(), FINAL_UPLOAD_TIMEOUT_MS));
  }

  /** Counts the changes that the server refused just before the removal or departure was known, too. */
  private async storeExitNotice(user: User): Promise<void> {
    const { dependencies, store } = this.options;
    const { pendingChanges, notices } = store.getState();
    const refusedChanges = notices.filter((notice) => notice.kind === 'refused' && notice.reason === 'notMember');
    const unsentChangeCount = pendingChanges.length + refusedChanges.length;
    if (user.removedAt === null && unsentChangeCount === 0) return;

    const queue = new ChangeQueue(new HouseholdStorage(dependencies.storage, getHouseholdPrefix(user)));
    await queue.open();
    await queue.addNotice({
      id: `exit-${user.version}`,
      kind: user.removedAt === null ? 'leftHousehold' : 'removedFromHousehold',
      createdAt: dependencies.clock.getNowMs(),
      unsentChangeCount,
    });
  }

  private async openSession(user: User, documents: DocumentSet): Promise<void> {
    const { dependencies, store } = this.options;
    await this.closeSession();
    const session = new HouseholdSession(dependencies, store, user);
    try {
      await session.load(documents);
    } catch (error) {
      updateState(store, { ...SIGNED_OUT_STATE, status: 'storageError' });
      throw error;
    }
    this.session = session;
    session.open();
    this.updateSyncEnabled();
    // Both are repeated at the next launch after a storage error.
    await isFulfilled(eraseHouseholds(dependencies.storage, getHouseholdPrefix(user)));
    await isFulfilled(session.serverCopy.prune());
  }

  private async closeSession(): Promise<void> {
    const { session } = this;
    this.session = null;
    this.updateSyncEnabled();
    await session?.close();
  }

  /** Another user's token must never send this user's queue. */
  private updateSyncEnabled(): void {
    const { session, isAuthenticated } = this;
    if (session && isAuthenticated) {
      const source = this.createUserSource(session.user.id);
      this.userSubscription ??= new Subscription(this.options.dependencies.backend, source, (isFromCache) =>
        this.listenerMonitor.recordSnapshot(isFromCache),
      );
    } else {
      this.userSubscription?.stop();
      this.userSubscription = null;
      this.listenerMonitor.reset();
    }
    if (!session) return;
    session.setSyncEnabled(isAuthenticated);
    updateState(this.options.store, { isSessionExpired: !isAuthenticated && this.authUserId !== undefined });
    void this.signOutIfAccountDeleted();
  }
}
