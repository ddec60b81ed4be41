import { createHousehold, createTypicalHousehold, saveScreenshots, test } from '../support';
import { getDoseButton } from '../support/doses';
import { openPet, pressButtons, waitForHistory } from '../support/pets';

test('doses and records while offline', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTypicalHousehold()).owner });
  await waitForHistory(phone);
  await phone.setOffline(true);
  await getDoseButton(phone, 'Details', 'Phenobarbital for Bruno at 8:00 AM').click();
  await saveScreenshots(phone, 'dose-offline');
  await pressButtons(phone, 'Log a different time or amount');
  await saveScreenshots(phone, 'dose-form-offline');
  await pressButtons(phone, 'Close', 'Log a dose.*');
  await saveScreenshots(phone, 'dose-as-needed-offline');
  await pressButtons(phone, 'Close');
  await openPet(phone, 'Miso');
  await pressButtons(phone, 'Glucose');
  await saveScreenshots(phone, 'health-metric-offline');
  await pressButtons(phone, 'Log glucose');
  await saveScreenshots(phone, 'health-log-offline');
  await pressButtons(phone, 'Close', 'Back', 'Templates');
  await saveScreenshots(phone, 'health-templates-offline');
  await pressButtons(phone, 'Back', 'Full history');
  await saveScreenshots(phone, 'health-history-offline');
});

test('pets and medications while offline', async ({ openPhone }) => {
  const { owner } = await createHousehold({ pets: [{ medications: [{ stockCount: 80, stockCapacity: 100 }] }] });
  const phone = await openPhone({ user: owner });
  await phone.setOffline(true);
  await phone.openTab('Pets');
  await saveScreenshots(phone, 'pets-offline');
  await pressButtons(phone, 'Miso', 'Edit pet');
  await saveScreenshots(phone, 'pet-editor-offline');
  await pressButtons(phone, 'Back', 'Insulin');
  await saveScreenshots(phone, 'medication-detail-offline');
  await pressButtons(phone, 'Record a refill');
  await saveScreenshots(phone, 'medication-refill-offline');
  await pressButtons(phone, 'Close', 'Edit medication');
  await saveScreenshots(phone, 'medication-editor-offline');
});

test('account screens while offline', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createHousehold({ tier: 'free' })).owner });
  await phone.setOffline(true);
  await phone.openTab('Household');
  await pressButtons(phone, 'Join another household');
  await saveScreenshots(phone, 'household-join-offline');
  await pressButtons(phone, 'Back');
  await phone.openTab('Settings');
  await pressButtons(phone, 'Profile');
  await saveScreenshots(phone, 'settings-profile-offline');
  await pressButtons(phone, 'Back', 'Time zone');
  await saveScreenshots(phone, 'household-time-zone-offline');
  await pressButtons(phone, 'Back', 'Plan');
  await saveScreenshots(phone, 'plans-offline');
  await pressButtons(phone, 'Back', 'Delete account');
  await saveScreenshots(phone, 'settings-delete-account-offline');
});

test('offline on a small phone with large text', async ({ openPhone }) => {
  const { owner } = await createHousehold({ pets: [{ medications: [{}] }] });
  const phone = await openPhone({ user: owner, display: 'smallWithLargeText' });
  await phone.setOffline(true);
  await getDoseButton(phone, 'Given', 'Insulin for Miso at 7:00 AM').click();
  await phone.page.getByText('Last given just now').waitFor();
  await saveScreenshots(phone, 'today-offline-large-text');
  await phone.openTab('Settings');
  await pressButtons(phone, 'Sign out');
  await saveScreenshots(phone, 'settings-sign-out-large-text');
});
