import type { Page } from '@playwright/test';
import type { DevSettings } from '../../dev/devSettings';
import type { SharedItem } from '../../dev/fakes/shareSheet';
import { createSession } from '../../dev/stack/createSession';
import type { User } from '../../src/domain/household';
import { stopApp } from './stopApp';

/** Long enough for Metro's first build, when the tests reuse a running dev stack. */
const LAUNCH_TIMEOUT_MS = 100_000;

/** One simulated phone. `page` drives the screens, and the methods control the device. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Runs `callback` in the page, with the client and the fakes. It cannot use variables of the test, except `argument`. */
  async evaluate<Result, Argument = undefined>(
    callback: (dev: Window['dosetail'], argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const devHandle = await this.page.evaluateHandle(() => window.dosetail);
    return devHandle.evaluate(callback as (dev: Window['dosetail'], argument: unknown) => Promise<Result>, argument);
  }

  /** Starts the app afresh at `url`. Stored data, the clock and the offline switch are kept. */
  async launch(url = '/'): Promise<void> {
    await stopApp(this.page);
    const bundleResponsePromise = this.page.waitForResponse(
      (response) => response.request().resourceType() === 'script',
      {
        timeout: LAUNCH_TIMEOUT_MS,
      },
    );
    const [bundleResponse] = await Promise.all([
      bundleResponsePromise,
      this.page.goto(url, { timeout: LAUNCH_TIMEOUT_MS }),
    ]);
    if (bundleResponse.status() >= 400)
      throw new Error(`The app failed to bundle: ${await this.readBundleError(bundleResponse.url())}`);
    await this.page.waitForFunction(() => window.dosetail.client.store.getState().status !== 'loading');
  }

  /** Signs in with a custom token, and waits until the household's recent data is on the phone. */
  async signIn(user: User): Promise<void> {
    const session = await createSession(user.email);
    const result = await this.evaluate(({ client }, response) => client.startSession(response), session);
    if (!result.isSuccess) throw new Error(`startSession for ${user.email} failed with reason ${result.reason}`);
    await this.page.waitForFunction(() => window.dosetail.client.store.getState().isFirstSyncComplete);
  }

  async configure(settings: Partial<DevSettings>): Promise<void> {
    await this.evaluate((dev, patch) => dev.settings.setState(patch), settings);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.configure({ isOffline });
  }

  async setClock(nowMs: number): Promise<void> {
    await this.evaluate(({ clock }, instantMs) => clock.setNowMs(instantMs), nowMs);
  }

  async returnToForeground(): Promise<void> {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  async openTab(name: 'Today' | 'Pets' | 'Household' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Completes the open picker with `YYYY-MM-DD` or `HH:mm`. */
  async pickValue(value: string): Promise<void> {
    const input = this.page.getByTestId('picker-input');
    await input.fill(value);
    await this.page.getByRole('dialog').filter({ has: input }).getByRole('button', { name: 'Done' }).click();
  }

  /** Returns the texts and PDF requests that reached the share sheet, oldest first. */
  listSharedItems(): Promise<SharedItem[]> {
    return this.evaluate(({ shareSheet }) => shareSheet.getState().items);
  }

  private async readBundleError(bundleUrl: string): Promise<string> {
    return (await (await this.page.request.get(bundleUrl)).text()).slice(0, 1500);
  }
}
