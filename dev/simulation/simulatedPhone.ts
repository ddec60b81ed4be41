import type { AppState } from '../../src/data/appState';
import type { User } from '../../src/domain/household';
import { createSession } from '../stack/createSession';
import { signInTestClient } from '../testing/createEmulatorClient';
import { restartTestClient, startTestClient, type TestClient } from '../testing/createTestClient';
import { createTestDependencies, type TestDependencies } from '../testing/testDependencies';
import { waitUntil } from '../testing/waitUntil';
import type { FaultyBackend } from './faultyNetwork';

type PhoneClient = TestClient & { dependencies: TestDependencies & { backend: FaultyBackend } };

/** A production client whose storage, connection, sign-in and clock can fail. */
export class SimulatedPhone {
  skewMs = 0;
  /** How many storage writes succeed before one fails, and before the process ends. */
  writeCountUntilFailure = Infinity;
  writeCountUntilCrash = Infinity;
  private isSignInExpired = false;

  private constructor(
    readonly user: User,
    public client: PhoneClient,
  ) {
    const { storage, clock } = client.dependencies;
    storage.shouldFail = ({ type }) => type === 'write' && this.countWrite();
    clock.getNowMs = () => Date.now() + this.skewMs;
  }

  static async install(user: User, backend: FaultyBackend): Promise<SimulatedPhone> {
    const client = await startTestClient({ ...createTestDependencies(backend), backend });
    await signInTestClient(client, user);
    return new SimulatedPhone(user, client);
  }

  get state(): AppState {
    return this.client.store.getState();
  }

  get backend(): FaultyBackend {
    return this.client.dependencies.backend;
  }

  get hasLeftHousehold(): boolean {
    return this.state.user?.householdId !== this.user.householdId;
  }

  async goOffline(): Promise<void> {
    await this.backend.setOnline(false);
    this.client.dependencies.network.setConnected(false);
  }

  /** Also renews an expired sign-in, as its user would. */
  async goOnline(): Promise<void> {
    await this.backend.setOnline(true);
    if (this.isSignInExpired) await waitUntil(() => this.renewSignIn());
    this.isSignInExpired = false;
    this.client.dependencies.network.setConnected(true);
  }

  async expireSignIn(): Promise<void> {
    this.isSignInExpired = true;
    await this.backend.signOut();
  }

  async restart(): Promise<void> {
    await this.client.stop();
    this.backend.hasCrashed = false;
    this.client = await restartTestClient(this.client);
  }

  /** Restarts after a crash, and after a storage error that the app shows with "Try again". */
  async recover(): Promise<void> {
    while (this.backend.hasCrashed || this.state.status === 'storageError') await this.restart();
  }

  clearFaults(): void {
    this.writeCountUntilFailure = Infinity;
    this.writeCountUntilCrash = Infinity;
    this.backend.requestFaults = [];
  }

  /** An injected storage fault fails only the step after the sign-in, so it needs no second attempt. */
  private async renewSignIn(): Promise<boolean> {
    const result = await this.client.startSession(await createSession(this.user.email));
    return result.isSuccess || result.reason === 'storageFailed';
  }

  /** Returns whether this write fails. */
  private countWrite(): boolean {
    if (this.writeCountUntilCrash-- === 0) this.backend.hasCrashed = true;
    return this.backend.hasCrashed || this.writeCountUntilFailure-- === 0;
  }
}
