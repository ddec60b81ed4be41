import type { NotificationPermission } from '../../src/data/appState';
import { createHousehold, type Phone, saveScreenshots, test } from '../support';

function setPermission(phone: Phone, permission: NotificationPermission): Promise<void> {
  return phone.evaluate(async ({ notifications, client }, value) => {
    await notifications.setPermission(value);
    await client.reminders.reconcile();
  }, permission);
}

for (const display of ['standard', 'smallWithLargeText'] as const) {
  test(`reminders on a ${display} display`, async ({ openPhone }) => {
    const suffix = display === 'standard' ? '' : '-large-text';
    const { owner } = await createHousehold({ pets: [{ medications: [{ instructions: 'After food' }] }] });
    const phone = await openPhone({ user: owner, display });
    await phone.openTab('Settings');
    await phone.page.getByRole('button', { name: /^Reminders/ }).click();
    await saveScreenshots(phone, `reminder-settings${suffix}`, { isFullLength: true });

    await setPermission(phone, 'denied');
    await saveScreenshots(phone, `reminder-settings-denied${suffix}`);

    await setPermission(phone, 'undetermined');
    await phone.page.getByRole('button', { name: 'Set up' }).click();
    await saveScreenshots(phone, `reminder-permission${suffix}`);
  });
}
