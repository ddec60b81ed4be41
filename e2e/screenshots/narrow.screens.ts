import type { Locator } from '@playwright/test';
import { sizes } from '../../src/ui/theme/tokens';
import { createTypicalHousehold, expect, saveScreenshots, test } from '../support';
import { openPet, pressButtons, selectRadio, waitForHistory } from '../support/pets';

const VIEWPORT = { width: 320, height: 720 };
const DAYS_PER_WEEK = 7;

async function expectMinSize(target: Locator, minWidth: number): Promise<void> {
  const box = await target.boundingBox();
  expect(box?.width).toBeGreaterThanOrEqual(minWidth);
  expect(box?.height).toBeGreaterThanOrEqual(sizes.touchTarget);
}

test('the busiest screens at 320 wide with standard text', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTypicalHousehold()).owner });
  const { page } = phone;
  await page.setViewportSize(VIEWPORT);
  await waitForHistory(phone);
  await saveScreenshots(phone, 'today-narrow');
  await expectMinSize(page.getByRole('radio').first(), sizes.touchTarget);
  await page.getByRole('radio').first().click();
  await saveScreenshots(phone, 'today-earlier-day-narrow');

  await openPet(phone, 'Miso');
  await pressButtons(phone, 'Full history');
  await saveScreenshots(phone, 'health-history-narrow');
  const monthDay = page.getByRole('button', { name: / given$/ }).first();
  await expectMinSize(monthDay, Math.floor(VIEWPORT.width / DAYS_PER_WEEK));
  await pressButtons(phone, 'Back', 'Glucose');
  await saveScreenshots(phone, 'health-glucose-narrow');
  await pressButtons(phone, 'Back', 'Insulin', 'Edit medication');
  await selectRadio(phone, 'Set days');
  await saveScreenshots(phone, 'medication-editor-narrow', { isFullLength: true });
});
