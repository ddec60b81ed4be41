import { buildDoseTimes } from '../../dev/testing/fixtures';
import { createHousehold, createTypicalHousehold, saveScreenshots, test } from '../support';
import { openPet, pressButtons, waitForHistory } from '../support/pets';

test('dose details and history while offline', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createTypicalHousehold()).owner });
  await waitForHistory(phone);
  await phone.setOffline(true);
  await phone.page
    .getByRole('button', { name: /^Details: Phenobarbital.*Due$/ })
    .first()
    .click();
  await saveScreenshots(phone, 'dose-offline');
  await pressButtons(phone, 'Close');
  await openPet(phone, 'Miso');
  await phone.page
    .getByRole('button', { name: /^Glucose/ })
    .first()
    .click();
  await saveScreenshots(phone, 'health-metric-offline');
  await pressButtons(phone, 'Back', 'Full history');
  await saveScreenshots(phone, 'health-history-offline');
});

test('an edit that brings two doses close together', async ({ openPhone }) => {
  const { owner } = await createHousehold({
    pets: [{ medications: [{ schedule: { times: buildDoseTimes('11:00', '23:00') } }] }],
  });
  const phone = await openPhone({ user: owner });
  await openPet(phone, 'Miso');
  await pressButtons(phone, 'Insulin', 'Edit medication');
  await phone.page
    .getByRole('button', { name: /11:00\sPM/ })
    .first()
    .click();
  await phone.pickValue('00:00');
  await saveScreenshots(phone, 'medication-editor-short-gap');
});
