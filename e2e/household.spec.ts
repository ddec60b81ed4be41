import { createHousehold, expect, getTestInstantMs, listAccessibilityViolations, type Phone, test } from './support';
import { getVisibleText } from './support/account';
import { getDoseButton } from './support/doses';
import { confirmDialog, getTextbox, pressButtons } from './support/pets';

function listReminderTimes(phone: Phone): Promise<(number | null)[]> {
  return phone.evaluate(async ({ notifications }) => {
    const { pending } = await notifications.getState();
    return pending.filter(({ kind }) => kind === 'reminder').map(({ fireAtMs }) => fireAtMs);
  });
}

test('Pro admits one invited member by link and refuses a second invite @acceptance-9', async ({ openPhone }) => {
  const [{ owner }, guestHousehold] = await Promise.all([
    createHousehold({ tier: 'pro', pets: [{ medications: [{}] }] }),
    createHousehold({
      tier: 'free',
      members: [{ displayName: 'Cleo' }],
      pets: [{ name: 'Rex', medications: [{ name: 'Apoquel' }] }],
    }),
  ]);
  const [ana, cleo] = await Promise.all([openPhone({ user: owner }), openPhone({ user: guestHousehold.owner })]);
  await ana.openTab('Household');
  await pressButtons(ana, 'Invite someone');
  await pressButtons(ana, 'Share invite .+');
  await pressButtons(ana, 'Done');
  expect(await listAccessibilityViolations(ana)).toEqual([]);
  const inviteCode = (await ana.page.getByTestId('invite-code').innerText()).replace('-', '');
  expect(JSON.stringify(await ana.listSharedItems())).toContain(`dosetail://join/${inviteCode}`);

  await cleo.launch(`/join/${inviteCode}`);
  await pressButtons(cleo, 'Join household');
  await expect(cleo.page.getByRole('alertdialog')).toContainText('Reminders for Rex will stop');
  await confirmDialog(cleo, 'Join anyway');
  await expect(cleo.page.getByRole('button', { name: /^Given: Insulin for Miso/ }).first()).toBeVisible();

  await expect(getVisibleText(ana, '2 members · Pro plan')).toBeVisible();
  await pressButtons(ana, 'Invite someone');
  await expect(ana.page.getByRole('heading', { name: "You've reached your plan's member limit" })).toBeVisible();
  await expect(ana.page.getByRole('radio', { name: /^Care/ })).toBeChecked();

  await cleo.openTab('Household');
  await pressButtons(cleo, 'Leave household');
  await confirmDialog(cleo, 'Leave');
  await expect(cleo.page.getByRole('button', { name: /^Given: Apoquel for Rex/ }).first()).toBeVisible();
  await cleo.openTab('Household');
  await pressButtons(cleo, 'Join another household');
  await getTextbox(cleo, 'Invite code').fill(inviteCode);
  await pressButtons(cleo, 'Join household');
  await confirmDialog(cleo, 'Join anyway');
  await expect(getVisibleText(cleo, 'That invite has already been used')).toBeVisible();
});

test("a member's open app follows the owner's grant, then leaves at once on removal", async ({ openPhone }) => {
  const { owner, member } = await createHousehold({ members: [{}, {}], pets: [{ medications: [{}] }] });
  const [ana, ben] = await Promise.all([openPhone({ user: owner }), openPhone({ user: member })]);
  await expect.poll(() => listReminderTimes(ben)).not.toEqual([]);
  await Promise.all([ana.openTab('Household'), ben.openTab('Household')]);

  await ana.page.getByRole('switch', { name: 'Can edit: Ben' }).click();
  await expect(getVisibleText(ben, 'Member · logs doses and can edit')).toBeVisible();
  await pressButtons(ana, 'Remove Ben');
  await confirmDialog(ana, 'Remove');

  await expect(getVisibleText(ben, /removed/).first()).toBeVisible();
  await expect(getVisibleText(ben, 'Add your first pet').first()).toBeVisible();
  await expect.poll(() => listReminderTimes(ben)).toEqual([]);
  const readStorage = (): Promise<string> =>
    ben.evaluate(async ({ client: { dependencies } }) => {
      const keys = await dependencies.storage.getAllKeys();
      return (await Promise.all(keys.map((key) => dependencies.storage.getItem(key)))).join();
    });
  await expect.poll(readStorage).not.toContain('Insulin');
  await expect(getVisibleText(ana, '1 member · Care plan')).toBeVisible();
});

test('a travelling member is reminded at the pinned home time @household-time-zone', async ({ openPhone }) => {
  const { owner, member } = await createHousehold({ members: [{}, {}], pets: [{ medications: [{}] }] });
  const [ana, ben] = await Promise.all([
    openPhone({ user: owner }),
    openPhone({ user: member, timeZone: 'Asia/Tokyo' }),
  ]);
  const homeEveningMs = getTestInstantMs('19:00');
  await expect.poll(() => listReminderTimes(ben)).not.toEqual([]);
  expect(await listReminderTimes(ben)).not.toContain(homeEveningMs);
  await pressButtons(ben, 'Time zone settings');
  await expect(getVisibleText(ben, 'Only Ana can change this')).toBeVisible();
  await expect(ben.page.getByRole('radio')).toHaveCount(0);

  await ana.openTab('Settings');
  await pressButtons(ana, 'Time zone');
  await ana.page.getByRole('radio', { name: 'Home time' }).click();

  await expect(getVisibleText(ben, 'Every phone shows New York time')).toBeVisible();
  await expect.poll(() => listReminderTimes(ben)).toContain(homeEveningMs);
  await pressButtons(ben, 'Back');
  await ben.setClock(homeEveningMs);
  await getDoseButton(ben, 'Given', 'Insulin for Miso at 7:00 PM').click();
  await pressButtons(ana, 'Back');
  await ana.openTab('Today');
  await expect(getVisibleText(ana, /Given by Ben at\s7:00\sPM/).first()).toBeVisible();
});
