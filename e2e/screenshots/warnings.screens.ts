import { buildDoseTimes } from '../../dev/testing/fixtures';
import { createHousehold, saveScreenshots, test } from '../support';
import { openPet, pressButtons } from '../support/pets';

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

test('an edit that leaves a long gap between two doses', async ({ openPhone }) => {
  const { owner } = await createHousehold({
    historyDays: 2,
    pets: [{ medications: [{ schedule: { times: buildDoseTimes('00:00') } }] }],
  });
  const phone = await openPhone({ user: owner });
  await openPet(phone, 'Miso');
  await pressButtons(phone, 'Insulin', 'Edit medication', 'Time 1');
  await phone.pickValue('23:00');
  await saveScreenshots(phone, 'medication-editor-long-gap');
});
