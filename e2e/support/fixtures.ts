import { test as baseTest, expect, type Browser, type BrowserContext } from '@playwright/test';
import { getStackAddresses } from '../../dev/stack/stackAddresses';
import { TIME_ZONE } from '../../dev/testing/fixtures';
import type { NotificationPermission } from '../../src/data/appState';
import type { User } from '../../src/domain/household';
import { Phone } from './Phone';
import { stopApp } from './stopApp';
import { DEFAULT_NOW_MS } from './testClock';

const DISPLAYS = {
  standard: { viewport: { width: 390, height: 844 }, fontScale: 1, hasSafeAreaInsets: true },
  smallWithLargeText: { viewport: { width: 320, height: 640 }, fontScale: 2, hasSafeAreaInsets: false },
};

export interface PhoneOptions {
  /** Omit it for a fresh install that is signed out. */
  user?: User;
  nowMs?: number;
  /** By default the clock stays at `nowMs` until `setClock`, so that the times on screen are predictable. */
  isClockRunning?: boolean;
  timeZone?: string;
  locale?: string;
  colorScheme?: 'dark' | 'light';
  display?: keyof typeof DISPLAYS;
  notificationPermission?: NotificationPermission;
  /** The path to launch at, such as an invite link. */
  path?: string;
}

async function createContext(browser: Browser, options: PhoneOptions): Promise<BrowserContext> {
  const { timeZone = TIME_ZONE, locale = 'en-US', colorScheme = 'dark', display = 'standard' } = options;
  const context = await browser.newContext({
    baseURL: getStackAddresses().appUrl,
    viewport: DISPLAYS[display].viewport,
    deviceScaleFactor: baseTest.info().project.name === 'screenshots' ? 2 : 1,
    isMobile: true,
    timezoneId: timeZone,
    locale,
    colorScheme,
    reducedMotion: 'reduce',
  });
  // Metro would otherwise reload the page in the middle of a test when a file is saved.
  await context.routeWebSocket(/\/(hot|message)/, () => undefined);
  return context;
}

function getLaunchUrl(options: PhoneOptions): string {
  const { nowMs = DEFAULT_NOW_MS, isClockRunning = false, display = 'standard', path = '/' } = options;
  const query = new URLSearchParams({
    [isClockRunning ? 'now' : 'fixedNow']: new Date(nowMs).toISOString(),
    fontScale: String(DISPLAYS[display].fontScale),
    safeArea: String(DISPLAYS[display].hasSafeAreaInsets),
    notifications: options.notificationPermission ?? 'granted',
    menu: 'false',
  });
  return `${path}?${query}`;
}

async function closePhone(phone: Phone): Promise<void> {
  await stopApp(phone.page);
  await phone.page.context().close();
}

/** `openPhone` gives each phone its own browser context. An uncaught exception in any of them fails the test. */
export const test = baseTest.extend<{ openPhone: (options?: PhoneOptions) => Promise<Phone> }>({
  async openPhone({ browser }, use) {
    const phones: Phone[] = [];
    const uncaughtErrors: string[] = [];
    await use(async (options = {}) => {
      const context = await createContext(browser, options);
      context.on('weberror', (event) => uncaughtErrors.push(event.error().stack ?? event.error().message));
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      await phone.launch(getLaunchUrl(options));
      if (options.user) await phone.signIn(options.user);
      return phone;
    });
    await Promise.all(phones.map(closePhone));
    expect(uncaughtErrors).toEqual([]);
  },
});
