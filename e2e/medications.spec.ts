import { parseInstant } from '../dev/testing/fixtures';
import { createHousehold, expect, getTestInstantMs, test } from './support';
import { getDoseButton, getDoseRow, waitForEmptyQueue } from './support/doses';
import { confirmDialog, fillPhase, getButton, getTextbox, openPet, pressButtons, selectRadio } from './support/pets';

const EDITORS = [{}, { canEdit: true }];

test('offline edits of two members merge and keep the logged dose', async ({ openPhone }) => {
  const { owner, member } = await createHousehold({ members: EDITORS, pets: [{ medications: [{ stockCount: 30 }] }] });
  const [ana, ben] = await Promise.all([openPhone({ user: owner }), openPhone({ user: member })]);
  await Promise.all([ana.setOffline(true), ben.setOffline(true)]);

  await getDoseButton(ben, 'Given', 'Insulin for Miso at 7:00 AM').click();
  await openPet(ben, 'Miso');
  await pressButtons(ben, 'Insulin', 'Record a refill');
  await getTextbox(ben, 'Quantity added').fill('10,5');
  await pressButtons(ben, 'Add to stock', 'Edit medication');
  await getTextbox(ben, 'Amount').fill('2.5');
  await expect(ben.page.getByText('Each dose will use 2.5 units of the 38.5 in stock')).toBeVisible();
  await pressButtons(ben, 'Save');

  await openPet(ana, 'Miso');
  await pressButtons(ana, 'Insulin', 'Edit medication', 'Time 1');
  await ana.pickValue('09:00');
  await pressButtons(ana, 'Save');
  await expect(ana.page.getByText('Not synced yet').last()).toBeVisible();
  await ana.launch();
  await ben.setOffline(false);
  await waitForEmptyQueue(ben);
  await ana.setOffline(false);

  await expect(getDoseRow(ana, 'Insulin for Miso at 7:00 AM')).toContainText('Given by Ben');
  await expect(getDoseRow(ana, 'Insulin for Miso at 9:00 AM')).toHaveCount(0);
  await expect(
    ben.page.getByText('2.5 units twice daily at 9:00 AM and 7:00 PM', { exact: true }).last(),
  ).toBeVisible();
  await expect(ben.page.getByText('38.5 units in stock').last()).toBeVisible();
});

test('stopping, resuming and deleting a medication reach the other member', async ({ openPhone }) => {
  const { owner, member } = await createHousehold({ members: EDITORS, pets: [{ medications: [{}] }] });
  const [ana, ben] = await Promise.all([openPhone({ user: owner }), openPhone({ user: member })]);
  const eveningDose = getDoseButton(ben, 'Given', 'Insulin for Miso at 7:00 PM');
  await openPet(ana, 'Miso');

  await pressButtons(ana, 'Insulin', 'Stop medication');
  await confirmDialog(ana, 'Stop');
  await expect(eveningDose).toHaveCount(0);

  await pressButtons(ana, 'Resume');
  await expect(eveningDose).toBeVisible();

  await openPet(ben, 'Miso');
  await pressButtons(ben, 'Insulin');
  await pressButtons(ana, 'Delete medication');
  await confirmDialog(ana, 'Delete');
  await expect(ana.page.getByText('No medications yet').last()).toBeVisible();
  await expect(ben.page.getByText('This medication was deleted')).toBeVisible();
});

test('a refused form shows each error beside its field and keeps what was typed', async ({ openPhone }) => {
  const { owner } = await createHousehold({ pets: [{}] });
  const phone = await openPhone({ user: owner });
  const { page } = phone;
  await pressButtons(phone, 'Add medication', 'Stock');
  await getTextbox(phone, 'In stock now').fill('1,000');
  await pressButtons(phone, 'Stock');
  await getTextbox(phone, 'Name').fill('Gabapentin');
  await getTextbox(phone, 'Amount').fill('0');

  await pressButtons(phone, 'Save');
  await expect(page.getByText('Enter a number above 0.')).toBeInViewport();

  await getTextbox(phone, 'Amount').fill('0,5');
  await pressButtons(phone, 'Save');
  await expect(page.getByText('“1,000” can be read in two ways.')).toBeInViewport();

  await pressButtons(phone, 'Back');
  await confirmDialog(phone, 'Keep editing');
  await getTextbox(phone, 'In stock now').fill('1000');
  await pressButtons(phone, 'Save');
  await expect(getDoseRow(phone, 'Gabapentin for Miso at 8:00 AM')).toContainText('0.5 tablet');
});

test('the Free plan blocks a fourth active medication', { tag: '@acceptance-3' }, async ({ openPhone }) => {
  const medications = [
    {},
    { name: 'Benazepril' },
    { name: 'Gabapentin' },
    { name: 'B12', schedule: { active: false } },
  ];
  const { owner } = await createHousehold({ tier: 'free', pets: [{ medications }] });
  const phone = await openPhone({ user: owner });
  const upgradePrompt = phone.page.getByText("You've reached your plan's medication limit");
  await openPet(phone, 'Miso');

  await pressButtons(phone, 'Add medication');
  await expect(upgradePrompt).toBeVisible();

  await pressButtons(phone, 'Back', 'B12', 'Resume');
  await expect(upgradePrompt).toBeVisible();
  await pressButtons(phone, 'Back');
  await expect(getButton(phone, 'Resume')).toBeVisible();
});

test(
  'a monthly dose from the 31st falls on month ends, and stays while overdue',
  { tag: '@monthly' },
  async ({ openPhone }) => {
    const nowMs = parseInstant('2026-01-20 09:00');
    const { owner, member } = await createHousehold({ nowMs, members: EDITORS, pets: [{}] });
    const [ana, ben] = await Promise.all([openPhone({ user: owner, nowMs }), openPhone({ user: member, nowMs })]);

    await pressButtons(ana, 'Add medication');
    await getTextbox(ana, 'Name').fill('Flea treatment');
    await getTextbox(ana, 'Amount').fill('1');
    await selectRadio(ana, 'Monthly');
    await pressButtons(ana, 'Start date');
    await ana.pickValue('2026-01-31');
    await expect(ana.page.getByTestId('schedule-summary')).toContainText(/Jan 31.*Feb 28.*Mar 31/);
    await pressButtons(ana, 'Save');

    await ben.setClock(parseInstant('2026-03-04 09:00'));
    await getDoseButton(ben, 'Given', 'Flea treatment for Miso').click();
    await ana.setClock(parseInstant('2026-03-04 09:05'));
    await openPet(ana, 'Miso');
    await pressButtons(ana, 'Flea treatment');
    await expect(getButton(ana, 'Last given by Ben')).toBeVisible();
    await expect(ana.page.getByText('Tue, Mar 31, 8:00 AM', { exact: true })).toBeVisible();
  },
);

test('each phase of a taper has its own doses and reminders', { tag: '@taper' }, async ({ openPhone }) => {
  const { owner, member } = await createHousehold({ members: EDITORS, pets: [{}] });
  const [ana, ben] = await Promise.all([openPhone({ user: owner }), openPhone({ user: member })]);

  await pressButtons(ana, 'Add medication', 'Add a time');
  await getTextbox(ana, 'Name').fill('Prednisolone');
  await selectRadio(ana, 'Taper');
  await fillPhase(ana, 1, '1', '5');
  const secondPhase = await fillPhase(ana, 2, '1', '5');
  await secondPhase.getByRole('button', { name: 'Remove time 2' }).click();
  await pressButtons(ana, 'Add a phase');
  const thirdPhase = await fillPhase(ana, 3, '½', '9');
  await thirdPhase.getByRole('radio', { name: 'Every few days' }).click();
  await pressButtons(ana, 'Stock');
  await getTextbox(ana, 'In stock now').fill('17.5');
  await pressButtons(ana, 'Save');

  await openPet(ben, 'Miso');
  await pressButtons(ben, 'Prednisolone');
  await expect(ben.page.getByTestId('taper-timeline')).toContainText(
    /1 tablet twice daily at 8:00\sAM and 8:00\sPM.*Now.*1 tablet daily at 8:00\sAM.*0.5 tablet every 2 days at 8:00\sAM/,
  );
  await expect(ben.page.getByText('Enough for the course').last()).toBeVisible();
  const readReminder = (dayOffset: number) =>
    ben.evaluate(
      async ({ notifications }, fireAtMs) =>
        (await notifications.getState()).pending.find((item) => item.fireAtMs === fireAtMs)?.body,
      getTestInstantMs('08:00', dayOffset),
    );
  await expect.poll(() => readReminder(9)).toMatch(/^1 tablet/);
  await expect.poll(() => readReminder(10)).toMatch(/^0.5 tablet/);
  expect(await readReminder(11)).toBeUndefined();
});
