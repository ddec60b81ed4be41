import {
  createHousehold,
  expect,
  getTestInstantMs,
  listAccessibilityViolations,
  type Phone,
  TEST_DATE,
  test,
} from './support';
import { getDoseButton, getStockCount } from './support/doses';

const BEFORE_DOSE_MS = getTestInstantMs('06:50');
const DOSE_MS = getTestInstantMs('07:00');

/** Returns the kinds of the notifications in `list` that belong to today's 07:00 dose. */
function listMorningKinds(phone: Phone, list: 'pending' | 'delivered'): Promise<string[]> {
  return phone.evaluate(
    async ({ notifications }, { listName, date }) =>
      (await notifications.getState())[listName]
        .filter(({ dose }) => dose?.slot.date === date && dose.slot.time === '07:00')
        .map(({ kind }) => kind),
    { listName: list, date: TEST_DATE },
  );
}

function listRefillTitles(phone: Phone): Promise<string[]> {
  return phone.evaluate(async ({ notifications }) =>
    (await notifications.getState()).delivered.filter(({ kind }) => kind === 'refill').map(({ title }) => title),
  );
}

function tapGiven(phone: Phone): Promise<void> {
  return getDoseButton(phone, 'Given', 'Insulin for Miso at 7:00 AM').click();
}

test("a log on one phone cancels the other's reminder", { tag: '@acceptance-4' }, async ({ openPhone }) => {
  const { owner, member } = await createHousehold({ members: [{}, {}], pets: [{ medications: [{}] }] });
  const [ana, ben] = await Promise.all([
    openPhone({ user: owner, nowMs: BEFORE_DOSE_MS }),
    openPhone({ user: member, nowMs: BEFORE_DOSE_MS }),
  ]);
  await expect.poll(() => listMorningKinds(ben, 'pending')).toEqual(['reminder', 'followUp']);

  await tapGiven(ana);

  await expect(ben.page.getByText('Given by Ana at 6:50').first()).toBeVisible();
  await expect.poll(() => listMorningKinds(ben, 'pending')).toEqual([]);
  await expect.poll(() => ben.evaluate(({ push }) => push.store.getState().receivedCount)).toBe(1);
});

test(
  'reaching the threshold raises one refill alert for each member',
  { tag: '@acceptance-7' },
  async ({ openPhone }) => {
    const medication = { stockCount: 5, refillThreshold: 4, schedule: { doseAmount: 1 } };
    const { owner, member } = await createHousehold({
      tier: 'pro',
      members: [{}, {}],
      pets: [{ medications: [medication] }],
    });
    const [ana, ben] = await Promise.all([openPhone({ user: owner }), openPhone({ user: member })]);

    await tapGiven(ana);

    for (const phone of [ben, ana]) {
      await expect(phone.page.getByText('Insulin is running low')).toHaveCount(1);
      expect(await getStockCount(phone)).toBe(4);
      await expect.poll(() => listRefillTitles(phone)).toEqual(['Running low: Miso · Insulin']);
    }
  },
);

test('Given on the lock screen shows at the next launch', { tag: '@acceptance-8' }, async ({ openPhone }) => {
  const { owner } = await createHousehold({ pets: [{ medications: [{}] }] });
  const phone = await openPhone({ user: owner, nowMs: BEFORE_DOSE_MS });
  await expect.poll(() => listMorningKinds(phone, 'pending')).toEqual(['reminder', 'followUp']);
  await phone.setOffline(true);
  await phone.setClock(DOSE_MS);

  await phone.evaluate(async ({ notifications }) => {
    const [reminder] = (await notifications.getState()).delivered;
    await notifications.performActionWhileClosed(reminder?.id ?? '', 'given');
  });
  await phone.launch();

  await expect(phone.page.getByText('Given by Ana around 7:00').first()).toBeVisible();
  await expect.poll(() => listMorningKinds(phone, 'pending')).toEqual([]);

  await test.step("a tap on a reminder's body opens its dose", async () => {
    await phone.setClock(getTestInstantMs('19:00'));
    await phone.evaluate(async ({ notifications }) => {
      const [reminder] = (await notifications.getState()).delivered;
      await notifications.performAction(reminder?.id ?? '', 'open');
    });
    await expect(phone.page.getByRole('dialog', { name: /Insulin/ })).toContainText(/7:00\sPM/);
  });
});

test('a denied permission links to the settings and does not block logging', async ({ openPhone }) => {
  const { owner } = await createHousehold({ pets: [{ medications: [{}] }] });
  const phone = await openPhone({ user: owner });
  const { page } = phone;
  await phone.evaluate(async ({ notifications }) => {
    await notifications.setPermission('undetermined');
    await notifications.setPromptAnswer('denied');
  });
  await phone.returnToForeground();

  await page.getByRole('button', { name: 'Set up' }).click();
  await expect(page.getByRole('img', { name: /^Example reminder: Miso · Insulin/ })).toBeVisible();
  expect(await listAccessibilityViolations(phone)).toEqual([]);
  await page.getByRole('button', { name: 'Turn on reminders' }).click();

  await expect(page.getByText('Reminders are off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await tapGiven(phone);
  await expect(page.getByText('Given by Ana at 8:02').first()).toBeVisible();
});

test('the settings reschedule the reminders and send a test', async ({ openPhone }) => {
  const { owner } = await createHousehold({ pets: [{ medications: [{}] }] });
  const phone = await openPhone({ user: owner, nowMs: getTestInstantMs('06:00') });
  const { page } = phone;
  await phone.openTab('Settings');
  await page.getByRole('button', { name: /^Reminders/ }).click();
  await expect(page.getByRole('radio', { name: 'Snooze for 10 minutes' })).toBeChecked();
  expect(await listAccessibilityViolations(phone)).toEqual([]);

  await page.getByRole('radio', { name: '15 minutes early' }).click();
  await page.getByRole('switch', { name: 'Follow-up reminder' }).click();
  await page.getByRole('button', { name: 'Send a test reminder' }).click();
  await expect.poll(() => listMorningKinds(phone, 'pending')).toEqual(['reminder']);
  await phone.setClock(getTestInstantMs('06:45'));

  const { delivered } = await phone.evaluate(({ notifications }) => notifications.getState());
  expect(delivered.map(({ title }) => title)).toEqual(['Test reminder', 'Miso · Insulin']);
});
