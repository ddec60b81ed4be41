import type { Page, Request } from '@playwright/test';

const IDLE_PERIOD_MS = 150;
const MAX_IDLE_PERIOD_COUNT = 30;

/**
 * Stops the client, and waits until Firestore has sent its unsubscriptions. The emulator keeps the listeners of a closed
 * page and runs their queries again on every commit, which would slow each later test.
 */
export async function stopApp(page: Page): Promise<void> {
  if (page.isClosed() || !(await page.evaluate(() => 'dosetail' in window))) return;

  const pendingRequests = new Set<Request>();
  const addRequest = (request: Request): void => {
    if (request.method() === 'POST' && request.url().includes('/Listen/channel')) pendingRequests.add(request);
  };
  const removeRequest = (request: Request): void => void pendingRequests.delete(request);
  page.on('request', addRequest).on('requestfinished', removeRequest).on('requestfailed', removeRequest);

  await page.evaluate(() => window.dosetail.client.stop());
  for (let periodCount = 0; periodCount < MAX_IDLE_PERIOD_COUNT; periodCount++) {
    // A timer in the page runs only after the SDK's queued work, however slow the machine is.
    await page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), IDLE_PERIOD_MS);
    if (pendingRequests.size === 0) break;
  }
  page.off('request', addRequest).off('requestfinished', removeRequest).off('requestfailed', removeRequest);
}
