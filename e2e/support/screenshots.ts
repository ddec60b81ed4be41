import path from 'node:path';
import type { Page } from '@playwright/test';
import { REPOSITORY_DIRECTORY } from '../../dev/stack/service';
import type { Phone } from './Phone';

const SETTLE_DELAY_MS = 300;
const MAX_HEIGHT = 4000;

/** Returns how many pixels of the visible scroll views lie outside their frames. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = Array.from(document.querySelectorAll('div')).filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

/** Writes `screenshots/<name>.dark.png` and `.light.png`. `isFullLength` makes the phone as tall as the screen's content. */
export async function saveScreenshots({ page }: Phone, name: string, { isFullLength = false } = {}): Promise<void> {
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('page must have a fixed viewport');
  if (isFullLength) {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const height = Math.min(MAX_HEIGHT, viewport.height + (await measureOverflow(page)));
    await page.setViewportSize({ ...viewport, height });
  }
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const outputPath = path.join(REPOSITORY_DIRECTORY, 'screenshots', `${name}.${colorScheme}.png`);
    await page.screenshot({ path: outputPath, animations: 'disabled' });
  }
  if (isFullLength) await page.setViewportSize(viewport);
}
