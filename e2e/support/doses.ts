import type { Locator } from '@playwright/test';

import type { Phone } from './Phone';

/** Returns a button of a dose row on Today. `subject` is, for example, `Insulin for Miso at 7:00 AM`. */
export function getDoseButton({ page }: Phone, action: 'Given' | 'Skip' | 'Details', subject: string): Locator {
  return page.getByRole('button', { name: `${action}: ${subject}` });
}

export function getDoseRow(phone: Phone, subject: string): Locator {
  return phone.page.getByTestId(/^dose-/).filter({ has: getDoseButton(phone, 'Details', subject) });
}

/** Returns the stock of the household's first medication, as this phone shows it. */
export function getStockCount(phone: Phone): Promise<number | null | undefined> {
  return phone.evaluate(({ client }) => Object.values(client.store.getState().data?.medications ?? {})[0]?.stockCount);
}

export async function waitForEmptyQueue({ page }: Phone): Promise<void> {
  await page.waitForFunction(() => window.dosetail.client.store.getState().pendingChanges.length === 0);
}
