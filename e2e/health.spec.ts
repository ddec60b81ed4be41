import { formatFakeReceipt } from '../dev/functions/fakeReceipt';
import { LOCALE, TIME_ZONE } from '../dev/testing/fixtures';
import { logDoses } from '../dev/testing/logDoses';
import { createFormatter } from '../src/domain/format';
import { addDays, countMonthsBetween, DAY_MS } from '../src/domain/time';
import {
  createHousehold,
  DEFAULT_NOW_MS,
  expect,
  getTestInstantMs,
  listAccessibilityViolations,
  test,
  TEST_DATE,
} from './support';
import { waitForEmptyQueue } from './support/doses';
import { readPdfPages } from './support/pdf';
import { confirmDialog, getButton, getTextbox, openPet, pressButtons, selectRadio } from './support/pets';

const formatter = createFormatter(LOCALE, TIME_ZONE);

test('the diabetes template adds glucose, which rejects 900', { tag: '@acceptance-10' }, async ({ openPhone }) => {
  const { owner } = await createHousehold({ pets: [{}] });
  const phone = await openPhone({ user: owner });
  const { page } = phone;
  await openPet(phone, 'Miso');
  await expect(getButton(phone, 'Weight')).toBeVisible();
  await expect(getButton(phone, 'Glucose')).toHaveCount(0);

  await pressButtons(phone, 'Templates', 'Apply Diabetes', 'Back', 'Log metric');
  await selectRadio(phone, 'Glucose');
  await getTextbox(phone, 'Glucose').fill('900');
  await pressButtons(phone, 'Save');
  await expect(page.getByText('Enter a reading between 10 and 800 mg/dL.')).toBeVisible();
  await selectRadio(phone, 'mmol/L');
  await expect(page.getByText('Enter a reading between 0.6 and 44.4 mmol/L.')).toBeVisible();
  await expect(getTextbox(phone, 'Glucose')).toHaveValue('900');

  await getTextbox(phone, 'Glucose').fill('7,6');
  await pressButtons(phone, 'Save', 'Glucose, 7.6 mmol/L');
  await selectRadio(phone, 'mg/dL');
  await expect(page.getByRole('img', { name: /^Glucose chart.* 1 entry\. Latest: 137 mg\/dL/ })).toBeVisible();
  expect(await listAccessibilityViolations(phone)).toEqual([]);
  await pressButtons(phone, 'Log glucose');
  await expect(page.getByRole('dialog').getByRole('radio', { name: 'mmol/L' })).toBeChecked();
});

test(
  'a 30-day report with doses and metrics opens in the share sheet',
  { tag: '@acceptance-11' },
  async ({ openPhone, browser }) => {
    const metrics = [{ value: 4.35, recordedAt: getTestInstantMs('09:00', -2) }];
    const { owner } = await createHousehold({ historyDays: 40, pets: [{ medications: [{}], metrics }] }, (data) =>
      logDoses(data, [{ slot: `${TEST_DATE} 07:00` }, { slot: `${addDays(TEST_DATE, -30)} 19:00` }]),
    );
    const phone = await openPhone({ user: owner });
    await openPet(phone, 'Miso');
    await pressButtons(phone, 'Export report');
    await expect(phone.page.getByText('1 given · 0 skipped · 58 not logged')).toBeVisible();
    await getTextbox(phone, 'Question for your vet').fill('Is <2 units> enough?');
    await phone.setOffline(true);
    await pressButtons(phone, 'Export PDF');

    await expect(phone.page.getByRole('dialog', { name: 'Share sheet' })).toBeVisible();
    const [item] = await phone.listSharedItems();
    if (item?.kind !== 'pdf') throw new Error(`the shared item must have kind pdf, received ${item?.kind}`);
    expect(item.fileName).toBe(`Miso-report-${addDays(TEST_DATE, -29)}-to-${TEST_DATE}.pdf`);
    const [summary] = await readPdfPages(browser, item.html);
    expect(summary).toContain('Is <2 units> enough?');
    expect(summary).toMatch(/Insulin 2 units twice daily .* 7:00\sAM 1 0 58 0/);
    expect(summary).toContain('4.35 kg');
  },
);

test(
  'Pro history ends after 90 days, and an upgrade shows the rest',
  { tag: '@acceptance-12' },
  async ({ openPhone }) => {
    const [oldestDate, hiddenDate] = [addDays(TEST_DATE, -89), addDays(TEST_DATE, -90)];
    const { owner } = await createHousehold({ tier: 'pro', historyDays: 90, pets: [{ medications: [{}] }] }, (data) =>
      logDoses(data, [
        { slot: `${hiddenDate} 19:00`, actedAt: getTestInstantMs('19:44', -90) },
        { slot: `${oldestDate} 07:00`, actedAt: getTestInstantMs('07:11', -89) },
      ]),
    );
    const phone = await openPhone({ user: owner });
    const { page } = phone;
    const getDayButton = (date: string) => page.getByRole('button', { name: `${formatter.formatDate(date, 'long')}:` });
    await openPet(phone, 'Miso');
    await pressButtons(phone, 'Full history');
    for (let index = 0; index < countMonthsBetween(oldestDate, TEST_DATE); index++)
      await pressButtons(phone, 'Previous month');

    await expect(getDayButton(oldestDate)).toHaveAccessibleName(/Some given$/);
    await expect(getDayButton(hiddenDate)).toHaveCount(0);
    await expect(getButton(phone, 'Previous month')).toBeDisabled();
    await expect(page.getByText(`History goes back to ${formatter.formatDate(oldestDate, 'medium')}`)).toBeVisible();
    await getDayButton(oldestDate).click();
    await expect(getButton(phone, 'Given by Ana at 7:11 AM')).toBeVisible();
    expect(await listAccessibilityViolations(phone)).toEqual([]);

    await page.getByRole('button', { name: /^Details: Insulin.*7:00 PM.*Missed$/ }).click();
    await pressButtons(phone, 'Save');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(getDayButton(oldestDate)).toHaveAccessibleName(/All given/);

    const receipt = formatFakeReceipt({ purchaseId: owner.id, tier: 'care', validUntil: Date.now() + DAY_MS });
    await phone.evaluate(({ client }, text) => client.redeemPurchase(text), receipt);
    if (countMonthsBetween(hiddenDate, oldestDate) > 0) await pressButtons(phone, 'Previous month');
    await getDayButton(hiddenDate).click();
    await expect(getButton(phone, 'Given by Ana at 7:44 PM')).toBeVisible();
  },
);

test('a metric logged offline survives a restart, and only its author changes it', async ({ openPhone }) => {
  const { owner, member } = await createHousehold({ members: [{}, {}], pets: [{}] });
  const [ana, ben] = await Promise.all([openPhone({ user: owner }), openPhone({ user: member })]);
  await ben.setOffline(true);
  await openPet(ben, 'Miso');
  await pressButtons(ben, 'Log metric');
  await getTextbox(ben, 'Weight').fill('4.4');
  await pressButtons(ben, 'Save');
  await expect(ben.page.getByText('Weight saved: 4.4 kg')).toBeVisible();
  await ben.launch();
  await openPet(ben, 'Miso');
  await pressButtons(ben, 'Weight');
  await expect(getButton(ben, 'Edit: 4.4 kg')).toHaveAccessibleName(/not synced yet$/);

  await ben.setOffline(false);
  await openPet(ana, 'Miso');
  await pressButtons(ana, 'Weight, 4.4 kg');
  await expect(ana.page.getByText('Today, 8:02 AM · Ben')).toBeVisible();
  await expect(getButton(ana, 'Edit: 4.4 kg')).toHaveCount(0);

  await pressButtons(ben, 'Edit: 4.4 kg');
  await getTextbox(ben, 'Weight').fill('4.5');
  await pressButtons(ben, 'Save');
  await expect(ana.page.getByRole('img', { name: /Latest: 4\.5 kg/ })).toBeVisible();
  await pressButtons(ben, 'Edit: 4.5 kg', 'Delete entry');
  await confirmDialog(ben, 'Delete');
  await expect(ana.page.getByText('No entries in the last 365 days')).toBeVisible();
});

test('the seizure timer keeps running while the app is closed', async ({ openPhone }) => {
  const { owner } = await createHousehold({ pets: [{ conditions: ['epilepsy'] }] });
  const phone = await openPhone({ user: owner });
  await openPet(phone, 'Miso');
  await pressButtons(phone, 'Log metric', 'Start timer');
  await expect(phone.page.getByRole('timer')).toHaveText('0:00');
  await phone.setClock(DEFAULT_NOW_MS + 95_000);
  await phone.launch();

  await openPet(phone, 'Miso');
  await pressButtons(phone, 'Open timer');
  await expect(phone.page.getByRole('timer')).toHaveText('1:35');
  await pressButtons(phone, 'Stop timer', 'Save');
  await expect(phone.page.getByText('Choose how severe it was.')).toBeVisible();
  await selectRadio(phone, 'Moderate');
  await pressButtons(phone, 'Save', 'Seizures');
  await waitForEmptyQueue(phone);
  await expect(getButton(phone, 'Edit: 1 min 35 s, moderate, Today, 8:02 AM · Ana')).toBeVisible();
});
