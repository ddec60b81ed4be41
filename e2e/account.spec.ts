import { createHousehold, expect, listAccessibilityViolations, readSignInCode, test } from './support';
import { addInvite, createEmailAddress, createInviteCode, getVisibleText } from './support/account';
import { getDoseButton } from './support/doses';
import { confirmDialog, getTextbox, pressButtons } from './support/pets';

test('a first sign-in with an e-mailed code ends on an empty Today @acceptance-1', async ({ openPhone }) => {
  const phone = await openPhone();
  const email = createEmailAddress();
  await expect(getVisibleText(phone, 'gives no medical advice')).toBeVisible();
  expect(await listAccessibilityViolations(phone)).toEqual([]);

  await getTextbox(phone, 'Email').fill(` ${email.toUpperCase()} `);
  await pressButtons(phone, 'Send code');
  const code = await readSignInCode(email);
  await getTextbox(phone, 'Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(getVisibleText(phone, "That code isn't right")).toBeVisible();
  expect(await listAccessibilityViolations(phone)).toEqual([]);
  await getTextbox(phone, 'Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await getTextbox(phone, 'Your name').fill('Ana');
  await pressButtons(phone, 'Continue');

  await expect(getVisibleText(phone, 'Add your first pet').first()).toBeVisible();
});

test('a mistyped invite is corrected at first sign-in, with the same sign-in code', async ({ openPhone }) => {
  const inviteCode = createInviteCode();
  await createHousehold({ pets: [{ medications: [{}] }] }, (data) => addInvite(data, inviteCode));
  const phone = await openPhone({ notificationPermission: 'undetermined' });
  const email = createEmailAddress();

  await getTextbox(phone, 'Email').fill(email);
  await pressButtons(phone, 'I have an invite code');
  await getTextbox(phone, 'Invite code').fill(createInviteCode());
  await pressButtons(phone, 'Send code');
  await getTextbox(phone, 'Sign-in code').fill(await readSignInCode(email));
  await expect(getVisibleText(phone, "We don't recognize that invite code")).toBeVisible();
  await getTextbox(phone, 'Invite code').fill(inviteCode.toLowerCase());
  await pressButtons(phone, 'Sign in');
  await getTextbox(phone, 'Your name').fill('Cleo');
  await pressButtons(phone, 'Continue', 'Turn on reminders');

  await expect(phone.page.getByRole('button', { name: /^Given: Insulin for Miso/ }).first()).toBeVisible();
  await phone.openTab('Household');
  await expect(getVisibleText(phone, 'Cleo (you)')).toBeVisible();
});

test('a failed purchase changes nothing, and a paid one is activated after an outage', async ({ openPhone }) => {
  const { owner } = await createHousehold({ tier: 'free' });
  const phone = await openPhone({ user: owner });
  await phone.openTab('Settings');
  await expect(phone.page.getByRole('button', { name: 'Plan, Free' })).toBeVisible();
  expect(await listAccessibilityViolations(phone)).toEqual([]);
  await pressButtons(phone, 'Plan, Free');
  await expect(phone.page.getByRole('button', { name: 'Upgrade to Pro' })).toBeEnabled();
  expect(await listAccessibilityViolations(phone)).toEqual([]);

  await phone.evaluate(({ billing }) => billing.configure({ outcome: 'failure' }));
  await pressButtons(phone, 'Upgrade to Pro');
  await expect(getVisibleText(phone, "That didn't go through")).toBeVisible();
  await expect(phone.page.getByRole('radio', { name: /^Free, current plan/ })).toBeVisible();

  await phone.evaluate(({ billing }) => billing.configure({ outcome: 'success' }));
  await phone.setOffline(true);
  await pressButtons(phone, 'Upgrade to Pro');
  await expect(getVisibleText(phone, "You've paid, but your plan isn't active yet")).toBeVisible();
  await phone.setOffline(false);

  await expect(phone.page.getByRole('heading', { name: "You're on Pro" })).toBeVisible();
  await pressButtons(phone, 'Continue');
  await expect(phone.page.getByRole('button', { name: 'Plan, Pro' })).toBeVisible();
});

test("deleting the owner's account passes the household on @delete-account", async ({ openPhone }) => {
  const { owner, member } = await createHousehold({ members: [{}, {}, {}], pets: [{ medications: [{}] }] });
  const [ana, ben] = await Promise.all([openPhone({ user: owner }), openPhone({ user: member })]);
  await getDoseButton(ana, 'Given', 'Insulin for Miso at 7:00 AM').click();
  await expect(getVisibleText(ben, /Given by Ana/).first()).toBeVisible();

  await ana.openTab('Settings');
  await pressButtons(ana, 'Delete account');
  await expect(getVisibleText(ana, 'Ben becomes the owner')).toBeVisible();
  await ana.setOffline(true);
  await pressButtons(ana, 'Delete my account');
  await confirmDialog(ana, 'Delete for good');
  await expect(getVisibleText(ana, "The deletion didn't finish")).toBeVisible();
  await ana.setOffline(false);
  await pressButtons(ana, 'Delete my account');
  await confirmDialog(ana, 'Delete for good');

  await expect(ana.page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect.poll(() => ana.evaluate(async (dev) => (await dev.notifications.getState()).pending)).toEqual([]);
  await expect(getVisibleText(ben, /Given by Former member/).first()).toBeVisible();
  await ben.openTab('Household');
  await expect(ben.page.getByRole('button', { name: 'Remove Cleo' })).toBeVisible();
  await expect(getVisibleText(ben, '2 members · Care plan')).toBeVisible();
});

test('signing out warns about a change that has not synced', async ({ openPhone }) => {
  const { owner } = await createHousehold({ pets: [{ medications: [{}] }] });
  const phone = await openPhone({ user: owner });
  await phone.setOffline(true);
  await getDoseButton(phone, 'Given', 'Insulin for Miso at 7:00 AM').click();

  await phone.openTab('Settings');
  await pressButtons(phone, 'Sign out');
  await expect(phone.page.getByRole('alertdialog')).toContainText("1 change on this phone hasn't synced");
  await confirmDialog(phone, 'Sign out anyway');

  await expect(phone.page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
