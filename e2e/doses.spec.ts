import type { MedicationSpec } from '../dev/seed/buildSeedHousehold';
import { buildDoseTimes } from '../dev/testing/fixtures';
import { createHousehold, expect, getTestInstantMs, listAccessibilityViolations, test } from './support';
import { getDoseButton, getDoseRow, getStockCount, waitForEmptyQueue } from './support/doses';

const MORNING_DOSE = 'Insulin for Miso at 7:00 AM';

function createSharedHousehold(...medications: MedicationSpec[]) {
  return createHousehold({ members: [{}, {}], pets: [{ medications }] });
}

test('a double tap logs one dose for both members, and its author can undo it @shared-dose @undo', async ({
  openPhone,
}) => {
  const { owner, member } = await createSharedHousehold({ stockCount: 30 }, { name: 'Gabapentin' });
  const [ana, ben] = await Promise.all([openPhone({ user: owner }), openPhone({ user: member })]);
  const nextButton = getDoseButton(ana, 'Given', 'Gabapentin for Miso at 7:00 AM');
  await nextButton.scrollIntoViewIfNeeded();
  const boxBeforeTap = await nextButton.boundingBox();

  await getDoseButton(ana, 'Given', MORNING_DOSE).dblclick({ delay: 40 });

  await expect(getDoseRow(ben, MORNING_DOSE)).toContainText('Given by Ana at 8:02 AM');
  expect(await nextButton.boundingBox()).toEqual(boxBeforeTap);
  await expect.poll(() => getStockCount(ben)).toBe(28);
  await expect(getDoseButton(ben, 'Given', 'Gabapentin for Miso at 7:00 AM')).toBeVisible();

  await getDoseButton(ben, 'Details', MORNING_DOSE).click();
  await expect(ben.page.getByRole('button', { name: 'I gave it too' })).toBeVisible();
  await expect(ben.page.getByRole('button', { name: 'Undo my entry' })).toBeHidden();
  await ben.page.getByRole('button', { name: 'Close' }).click();

  await getDoseButton(ana, 'Details', MORNING_DOSE).click();
  await ana.page.getByRole('button', { name: 'Undo my entry' }).click();
  await ana.page.getByRole('button', { name: 'Undo entry' }).click();

  await expect(getDoseButton(ben, 'Given', MORNING_DOSE)).toBeVisible();
  await expect.poll(() => getStockCount(ben)).toBe(30);
});

test('the first of two offline logs wins, and both members are told @acceptance-5 @dose-conflict', async ({
  openPhone,
}) => {
  const { owner, member } = await createSharedHousehold({ stockCount: 30 });
  const [ana, ben] = await Promise.all([
    openPhone({ user: owner }),
    openPhone({ user: member, nowMs: getTestInstantMs('08:20') }),
  ]);
  for (const phone of [ana, ben]) {
    await phone.setOffline(true);
    await getDoseButton(phone, 'Given', MORNING_DOSE).click();
  }

  await ana.setOffline(false);
  await waitForEmptyQueue(ana);
  await ben.setOffline(false);

  await expect(ben.page.getByText('Already given by Ana at 8:02 AM')).toBeVisible();
  for (const phone of [ana, ben]) {
    await expect(phone.page.getByText('Logged twice: Insulin for Miso')).toBeVisible();
    await expect(getDoseRow(phone, MORNING_DOSE)).toContainText(/Given by Ana at\s8:02\sAM.*Given by Ben at\s8:20\sAM/);
  }
  expect(await getStockCount(ana)).toBe(28);

  await ben.launch();
  await expect(ben.page.getByText('Already given by Ana at 8:02 AM')).toBeVisible();
  await ben.page.getByRole('button', { name: 'I gave it too' }).click();

  await expect(ana.page.getByText('Given twice: Insulin for Miso')).toBeVisible();
  await expect(ben.page.getByText(/Logged twice|Already given/)).toHaveCount(0);
  await expect.poll(() => getStockCount(ana)).toBe(26);
});

test('an offline log survives a restart and syncs on reconnect @acceptance-6', async ({ openPhone }) => {
  const { owner, member } = await createSharedHousehold({});
  const [ana, ben] = await Promise.all([openPhone({ user: owner }), openPhone({ user: member })]);
  await ana.setOffline(true);

  await ana.page.getByRole('button', { name: 'Given, next dose: Insulin for Miso' }).click();
  await expect(ana.page.getByText('1 change waiting')).toBeVisible();
  await expect(ana.page.getByRole('status')).toContainText('Insulin given to Miso');

  await ana.launch();
  await expect(getDoseRow(ana, MORNING_DOSE)).toContainText('Given by Ana at 8:02 AM');
  await expect(getDoseRow(ana, MORNING_DOSE).getByLabel('Not synced yet')).toBeVisible();
  await expect(ana.page.getByText('1 change waiting')).toBeVisible();
  await expect(getDoseButton(ben, 'Given', MORNING_DOSE)).toBeVisible();

  await ana.setOffline(false);
  await expect(ana.page.getByText('1 change waiting')).toBeHidden({ timeout: 10_000 });
  await expect(getDoseRow(ben, MORNING_DOSE)).toContainText('Given by Ana at 8:02 AM');
});

test('a missed dose is logged with its real time and a partial amount @backdate', async ({ openPhone }) => {
  const subject = 'Fluids for Miso at 3:00 PM';
  const schedule = { doseAmount: 100, doseUnit: 'mL', times: buildDoseTimes('15:00') };
  const { owner, member } = await createSharedHousehold({ name: 'Fluids', stockCount: 1000, schedule });
  const nowMs = getTestInstantMs('21:30');
  const [ana, ben] = await Promise.all([openPhone({ user: owner, nowMs }), openPhone({ user: member, nowMs })]);
  await expect(getDoseRow(ben, subject)).toContainText('Missed');

  await getDoseButton(ana, 'Details', subject).click();
  await ana.page.getByRole('button', { name: 'Log a different time or amount' }).click();
  await ana.page.getByRole('button', { name: /^Time/ }).click();
  await ana.pickValue('15:05');
  await ana.page.getByLabel('Amount').fill('60');
  await ana.page.getByLabel('Note').fill('Wriggled free');
  expect(await listAccessibilityViolations(ana)).toEqual([]);
  await ana.page.getByRole('button', { name: 'Save' }).click();

  await expect(getDoseRow(ben, subject)).toContainText('Given by Ana at 3:05 PM');
  await expect(getDoseRow(ben, subject)).toContainText('60 of 100 mL');
  await expect.poll(() => getStockCount(ben)).toBe(940);
  await getDoseButton(ben, 'Details', subject).click();
  await expect(ben.page.getByText('Wriggled free')).toBeVisible();
});

test('an as-needed dose shows who gave it and when, and a second one asks first @as-needed', async ({ openPhone }) => {
  const { owner, member } = await createSharedHousehold({
    name: 'Maropitant',
    schedule: { repeat: 'asNeeded', times: [], minIntervalHours: 8 },
  });
  const [ana, ben] = await Promise.all([
    openPhone({ user: owner, nowMs: getTestInstantMs('14:10') }),
    openPhone({ user: member, nowMs: getTestInstantMs('18:00') }),
  ]);
  const rowName = 'Log a dose: Maropitant for Miso';

  await ana.page.getByRole('button', { name: rowName }).click();
  await ana.page.getByRole('button', { name: 'Given now' }).dblclick();

  await expect(ben.page.getByText('Last given 3 h 50 min ago by Ana')).toBeVisible();
  await waitForEmptyQueue(ana);
  await expect(ben.page.getByText('1 in 24 hours')).toBeVisible();

  await ben.page.getByRole('button', { name: rowName }).click();
  await ben.page.getByRole('button', { name: 'Given now' }).click();
  await expect(ben.page.getByRole('alertdialog')).toContainText('The label says to wait 8 h between doses');
  await ben.page.getByRole('button', { name: 'Give now' }).click();

  await expect(ana.page.getByText('2 in 24 hours')).toBeVisible();
});

test("after midnight, Given settles yesterday's dose and leaves tonight's due", async ({ openPhone }) => {
  const subject = 'Insulin for Miso at 11:00 PM';
  const nowMs = getTestInstantMs('23:50', -1);
  const medications = [{ schedule: { times: buildDoseTimes('23:00') } }];
  const { owner, member } = await createHousehold({ nowMs, members: [{}, {}], pets: [{ medications }] });
  const [ana, ben] = await Promise.all([openPhone({ user: owner, nowMs }), openPhone({ user: member, nowMs })]);
  await expect(getDoseRow(ana, subject)).toHaveCount(1);

  for (const phone of [ana, ben]) await phone.setClock(getTestInstantMs('00:20'));
  await expect(ana.page.getByRole('heading', { name: 'Yesterday, 11:00 PM' })).toBeVisible();
  await getDoseButton(ana, 'Given', subject).first().click();

  await expect(getDoseRow(ben, subject).first()).toContainText('Given by Ana at 12:20 AM');
  await expect(getDoseButton(ben, 'Given', subject)).toHaveCount(1);
});
