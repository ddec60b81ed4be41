import { buildDoseTimes } from '../../dev/testing/fixtures';
import { addDays } from '../../src/domain/time';
import {
  createHousehold,
  createTypicalHousehold,
  expect,
  getTestInstantMs,
  saveScreenshots,
  test,
  TEST_DATE,
} from '../support';
import { getDoseButton, waitForEmptyQueue } from '../support/doses';

const LONG_PET_NAME = 'Sir Reginald Fluffington of Northumbria';
const LONG_MEDICATION_NAME = 'Amoxicillin and clavulanate suspension';
const FULL_LENGTH = { isFullLength: true };

test('a typical day', async ({ openPhone }) => {
  const { owner } = await createTypicalHousehold();
  const phone = await openPhone({ user: owner });
  const { page } = phone;
  await page.getByRole('heading', { name: 'Next dose' }).waitFor();
  await saveScreenshots(phone, 'today');
  await saveScreenshots(phone, 'today-full', FULL_LENGTH);

  await phone.setOffline(true);
  await page.getByRole('button', { name: /^Given, next dose/ }).click();
  await saveScreenshots(phone, 'today-offline');
  await phone.setOffline(false);
  await waitForEmptyQueue(phone);

  await getDoseButton(phone, 'Given', 'Insulin for Miso at 7:00 PM').click();
  await saveScreenshots(phone, 'today-early-question');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await getDoseButton(phone, 'Details', 'Insulin for Miso at 7:00 PM').click();
  await saveScreenshots(phone, 'dose-due');
  await page.getByRole('button', { name: 'Log a different time or amount' }).click();
  await page.getByLabel('Amount').fill('1,000');
  await page.getByRole('button', { name: 'Save' }).click();
  await saveScreenshots(phone, 'dose-form-error');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await page.getByRole('button', { name: /^Log a dose/ }).click();
  await page.getByRole('button', { name: 'Given now' }).click();
  await page.getByRole('button', { name: /^Log a dose/ }).click();
  await saveScreenshots(phone, 'dose-as-needed');
  await page.getByRole('button', { name: 'Close' }).click();

  await waitForEmptyQueue(phone);
  await page.getByRole('radio').nth(3).click();
  await saveScreenshots(phone, 'today-earlier-day');
});

test('a new household', async ({ openPhone }) => {
  const emptyPhone = await openPhone({ user: (await createHousehold()).owner });
  await saveScreenshots(emptyPhone, 'today-no-pets');
  await emptyPhone.setOffline(true);
  await emptyPhone.evaluate(({ client }) => client.store.setState({ status: 'storageError' }));
  await saveScreenshots(emptyPhone, 'storage-error');

  const { owner } = await createHousehold({ pets: [{}] });
  await saveScreenshots(await openPhone({ user: owner }), 'today-no-medications');

  const { member } = await createHousehold({ members: [{}, {}], pets: [{}] });
  await saveScreenshots(await openPhone({ user: member }), 'today-read-only-empty');
});

test('days without a dose', async ({ openPhone }) => {
  const medications = [{ schedule: { startDate: addDays(TEST_DATE, 2) } }];
  const phone = await openPhone({ user: (await createHousehold({ pets: [{ medications }] })).owner });
  await saveScreenshots(phone, 'today-nothing-scheduled');
  await phone.page.getByRole('radio').first().click();
  await saveScreenshots(phone, 'today-earlier-day-empty');
});

test('a dose logged twice, and the end of the day', async ({ openPhone }) => {
  const subject = 'Insulin for Miso at 7:00 AM';
  const { owner, member } = await createHousehold({
    members: [{}, {}],
    pets: [{ medications: [{ instructions: 'After the meal' }] }],
  });
  const ana = await openPhone({ user: owner });
  const ben = await openPhone({ user: member, nowMs: getTestInstantMs('08:20') });
  await ben.setOffline(true);
  await getDoseButton(ana, 'Given', subject).click();
  await waitForEmptyQueue(ana);
  await getDoseButton(ben, 'Given', subject).click();
  await ben.setOffline(false);
  await expect(ben.page.getByText('Already given')).toBeVisible();
  await saveScreenshots(ben, 'today-logged-twice');
  await getDoseButton(ben, 'Details', subject).click();
  await saveScreenshots(ben, 'dose-logged-twice');

  await ben.page.getByRole('dialog').getByRole('button', { name: 'I gave it too' }).click();
  await ana.page.getByText(/^Given twice:/).waitFor();
  await saveScreenshots(ana, 'today-given-twice');

  await ana.page.getByRole('button', { name: /^Dismiss/ }).click();
  await ana.setClock(getTestInstantMs('22:30'));
  await saveScreenshots(ana, 'today-missed');
  await getDoseButton(ana, 'Given', 'Insulin for Miso at 7:00 PM').click();
  await expect(ana.page.getByText('All done for today')).toBeVisible();
  await saveScreenshots(ana, 'today-all-done');
});

test('banners and overdue doses', async ({ openPhone }) => {
  const schedule = {
    repeat: 'everyN' as const,
    everyN: 7,
    doseAmount: 100,
    doseUnit: 'mL',
    times: buildDoseTimes('18:00'),
  };
  const medications = [{ name: 'Fluids', stockCount: 300, refillThreshold: 400, schedule }];
  const { owner } = await createHousehold({
    tier: 'pro',
    historyDays: 2,
    members: [{}, {}, {}, {}],
    pets: [{ medications }],
  });
  const phone = await openPhone({ user: owner, timeZone: 'America/Chicago' });
  await phone.evaluate(async ({ notifications, client }) => {
    await notifications.setPermission('denied');
    await client.reminders.reconcile();
  });
  await saveScreenshots(phone, 'today-banners');
  await phone.page.getByRole('button', { name: /and 2 more/ }).click();
  await phone.page.getByRole('button', { name: /running low/ }).click();
  await saveScreenshots(phone, 'today-banners-all', FULL_LENGTH);

  await getDoseButton(phone, 'Details', 'Fluids').click();
  await saveScreenshots(phone, 'dose-missed');
  await phone.page.getByRole('button', { name: /^Date/ }).click();
  await phone.pickValue(addDays(TEST_DATE, -1));
  await phone.page.getByRole('button', { name: 'Save' }).click();
  await expect(phone.page.getByText('Given on a different day')).toBeVisible();
  await saveScreenshots(phone, 'dose-restart-count');
});

test('long names with large text on a small phone', async ({ openPhone }) => {
  const medications = [
    { name: LONG_MEDICATION_NAME, instructions: 'With food' },
    {},
    { schedule: { repeat: 'asNeeded' as const, times: [] } },
  ];
  const members = [{ displayName: 'Maximiliana Featherstonehaugh-Wellington' }, {}];
  const { owner } = await createHousehold({ members, pets: [{ name: LONG_PET_NAME, medications }] });
  const phone = await openPhone({ user: owner, display: 'smallWithLargeText' });
  await getDoseButton(phone, 'Given', LONG_MEDICATION_NAME).first().click();
  await waitForEmptyQueue(phone);
  await getDoseButton(phone, 'Details', LONG_MEDICATION_NAME).first().click();
  await saveScreenshots(phone, 'dose-large-text');
  await phone.page.getByRole('button', { name: 'Edit' }).click();
  await saveScreenshots(phone, 'dose-form-large-text');
  await phone.page.getByRole('button', { name: 'Close' }).click();
  await saveScreenshots(phone, 'today-large-text', FULL_LENGTH);
});
