import { createTypicalHousehold, expect, listAccessibilityViolations, test } from './support';

test('the tabs and the dose sheet have no accessibility violation', async ({ openPhone }) => {
  const { owner } = await createTypicalHousehold({ historyDays: 8 });
  const phone = await openPhone({ user: owner, colorScheme: 'light' });

  for (const tabName of ['Pets', 'Household', 'Settings', 'Today'] as const) {
    await phone.openTab(tabName);
    await expect(phone.page.getByRole('heading', { name: tabName, exact: true }).first()).toBeVisible();
    expect(await listAccessibilityViolations(phone), tabName).toEqual([]);
  }

  await phone.page
    .getByRole('button', { name: /^Details:/ })
    .first()
    .click();
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  expect(await listAccessibilityViolations(phone)).toEqual([]);
});
