import type { BillingOutcome } from '../../dev/fakes/billing';
import type { FailureReason } from '../../src/data/appClient';
import { DAY_MS } from '../../src/domain/time';
import { createHousehold, DEFAULT_NOW_MS, expect, type Phone, readSignInCode, saveScreenshots, test } from '../support';
import { addInvite, createEmailAddress, createInviteCode, getVisibleText } from '../support/account';
import { getDoseButton } from '../support/doses';
import { confirmDialog, getTextbox, pressButtons } from '../support/pets';

const FULL_LENGTH = { isFullLength: true };
const SLOW_TIMEOUT = { timeout: 30_000 };
const LONG_NAMES = ['Maximiliana Wolfeschlegelsteinhausenberg', 'Bartholomew Featherstonehaugh-Cholmondel'];

/** Makes a sign-in request fail with `reason`, or never answer when it is null. */
async function failRequest(
  phone: Phone,
  method: 'requestCode' | 'verifyCode',
  reason: FailureReason | null,
): Promise<void> {
  await phone.evaluate(
    ({ client }, failure) => {
      client[failure.method] = () =>
        new Promise((resolve) => failure.reason && resolve({ isSuccess: false, reason: failure.reason }));
    },
    { method, reason },
  );
}

async function configureStore(phone: Phone, outcome: BillingOutcome, delayMs = 0): Promise<void> {
  await phone.evaluate(({ billing }, settings) => billing.configure(settings), { outcome, delayMs });
}

async function capturePushedScreen(phone: Phone, buttonName: string, name: string): Promise<void> {
  await pressButtons(phone, buttonName);
  await saveScreenshots(phone, name, FULL_LENGTH);
  await pressButtons(phone, 'Back');
}

test('welcome', async ({ openPhone }) => {
  const phone = await openPhone();
  await saveScreenshots(phone, 'welcome');
  await getTextbox(phone, 'Email').fill('ana@example');
  await pressButtons(phone, 'I have an invite code');
  await getTextbox(phone, 'Invite code').fill('AB2');
  await pressButtons(phone, 'Send code');
  await saveScreenshots(phone, 'welcome-invalid');

  await phone.launch();
  await getTextbox(phone, 'Email').fill('ana@example.com');
  for (const reason of ['unreachable', 'rateLimited'] as const) {
    await failRequest(phone, 'requestCode', reason);
    await pressButtons(phone, 'Send code');
    await saveScreenshots(phone, `welcome-${reason}`);
  }
  await failRequest(phone, 'requestCode', null);
  await pressButtons(phone, 'Send code');
  await expect(getVisibleText(phone, 'taking longer')).toBeVisible(SLOW_TIMEOUT);
  await saveScreenshots(phone, 'welcome-slow');
});

test('sign-in code and name', async ({ openPhone }) => {
  const phone = await openPhone({ path: `/join/${createInviteCode()}` });
  const email = createEmailAddress();
  await getTextbox(phone, 'Email').fill(email);
  await saveScreenshots(phone, 'welcome-invite-link');
  await pressButtons(phone, 'Send code');
  const code = await readSignInCode(email);
  await getTextbox(phone, 'Sign-in code').fill(code.slice(0, 3));
  await saveScreenshots(phone, 'welcome-code');
  await getTextbox(phone, 'Sign-in code').fill(code);
  await expect(getVisibleText(phone, "don't recognize")).toBeVisible();
  await saveScreenshots(phone, 'welcome-code-bad-invite');
  await pressButtons(phone, 'Sign in without the invite');
  await getTextbox(phone, 'Your name').fill('Ana');
  await saveScreenshots(phone, 'welcome-name');
});

test('refused sign-in codes', async ({ openPhone }) => {
  const phone = await openPhone();
  await getTextbox(phone, 'Email').fill(createEmailAddress());
  await pressButtons(phone, 'Send code');
  for (const [index, reason] of (['codeWrong', 'codeExpired', 'tooManyAttempts', 'unreachable'] as const).entries()) {
    await failRequest(phone, 'verifyCode', reason);
    await getTextbox(phone, 'Sign-in code').fill(`48291${index}`);
    await saveScreenshots(phone, `welcome-code-${reason}`);
  }
});

test('expired sign-in', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createHousehold({ pets: [{}] })).owner });
  await phone.evaluate(({ client }) => client.store.setState({ isSessionExpired: true }));
  await pressButtons(phone, 'Sign in.*');
  await saveScreenshots(phone, 'welcome-expired');
});

test('household as its owner', async ({ openPhone }) => {
  const alone = await openPhone({ user: (await createHousehold({ tier: 'free', pets: [{}] })).owner });
  await alone.openTab('Household');
  await saveScreenshots(alone, 'household-alone');
  await pressButtons(alone, 'Leave household');
  await saveScreenshots(alone, 'household-leave-owner');
  await confirmDialog(alone, 'Cancel');
  await pressButtons(alone, 'Join another household');
  await getTextbox(alone, 'Invite code').fill(createInviteCode());
  await pressButtons(alone, 'Join household');
  await confirmDialog(alone, 'Join anyway');
  await expect(getVisibleText(alone, "don't recognize")).toBeVisible();
  await saveScreenshots(alone, 'household-join-refused');

  const { owner } = await createHousehold({ members: [{}, { canEdit: true }] }, (data) =>
    addInvite(data, createInviteCode()),
  );
  const phone = await openPhone({ user: owner, timeZone: 'Europe/Lisbon' });
  await phone.openTab('Household');
  await saveScreenshots(phone, 'household', FULL_LENGTH);
  await capturePushedScreen(phone, 'Join another household', 'household-join-has-members');
  await phone.openTab('Settings');
  await capturePushedScreen(phone, 'Time zone', 'household-time-zone');
});

test('household as a member', async ({ openPhone }) => {
  const { member } = await createHousehold({
    members: [{}, {}],
    pets: [{ medications: [{}] }],
    isTimeZonePinned: true,
  });
  const phone = await openPhone({ user: member, timeZone: 'Asia/Tokyo' });
  await phone.setOffline(true);
  await getDoseButton(phone, 'Given', 'Insulin for Miso at 7:00 AM').click();
  await phone.openTab('Household');
  await pressButtons(phone, 'Leave household');
  await saveScreenshots(phone, 'household-leave-unsynced');
  await confirmDialog(phone, 'Cancel');
  await saveScreenshots(phone, 'household-member-offline');
  await capturePushedScreen(phone, 'Join another household', 'household-join-waiting');
  await phone.openTab('Settings');
  await capturePushedScreen(phone, 'Time zone', 'household-time-zone-member');
  await capturePushedScreen(phone, 'Plan', 'plans-member');
});

test('plans', async ({ openPhone }) => {
  const phone = await openPhone({ user: (await createHousehold({ tier: 'free' })).owner });
  await phone.openTab('Household');
  await configureStore(phone, 'unavailable');
  await capturePushedScreen(phone, 'Invite someone', 'plans-unavailable');
  await configureStore(phone, 'success', 60_000);
  await pressButtons(phone, 'Invite someone');
  await saveScreenshots(phone, 'plans-loading');
  await expect(getVisibleText(phone, 'slow to answer')).toBeVisible(SLOW_TIMEOUT);
  await saveScreenshots(phone, 'plans-slow');
  await configureStore(phone, 'success');
  await pressButtons(phone, 'Try again');
  await saveScreenshots(phone, 'plans');
  await pressButtons(phone, 'Restore purchase');
  await saveScreenshots(phone, 'plans-nothing-to-restore');
  for (const outcome of ['failure', 'cancelled'] as const) {
    await configureStore(phone, outcome);
    await pressButtons(phone, 'Upgrade to Pro');
    await saveScreenshots(phone, `plans-${outcome}`);
  }
  await configureStore(phone, 'success');
  await phone.setOffline(true);
  await pressButtons(phone, 'Upgrade to Pro');
  await saveScreenshots(phone, 'plans-not-activated');
  await phone.setOffline(false);
  await expect(getVisibleText(phone, "You're on Pro")).toBeVisible();
  await saveScreenshots(phone, 'plans-activated');
});

test('expired plan', async ({ openPhone }) => {
  const { owner } = await createHousehold({
    tierExpiresAt: DEFAULT_NOW_MS - 3 * DAY_MS,
    members: [{}, {}],
    pets: [{}, {}, {}],
  });
  const phone = await openPhone({ user: owner });
  await phone.openTab('Household');
  await saveScreenshots(phone, 'household-over-limit', FULL_LENGTH);
  await capturePushedScreen(phone, 'See plans', 'plans-expired');
});

test('settings', async ({ openPhone }) => {
  const { owner } = await createHousehold({
    id: createInviteCode(),
    members: [{}, {}],
    tierExpiresAt: DEFAULT_NOW_MS + 20 * DAY_MS,
  });
  const phone = await openPhone({ user: owner });
  await phone.openTab('Settings');
  await saveScreenshots(phone, 'settings', FULL_LENGTH);
  await capturePushedScreen(phone, 'Profile', 'settings-profile');
  await capturePushedScreen(phone, 'Plan', 'plans-current');
  await capturePushedScreen(phone, 'Disclaimer', 'settings-disclaimer');
  await capturePushedScreen(phone, 'Privacy', 'settings-privacy');
  await capturePushedScreen(phone, 'Delete account', 'settings-delete-account');
});

test('account screens on a small phone with large text', async ({ openPhone }) => {
  const signedOut = await openPhone({ display: 'smallWithLargeText' });
  await saveScreenshots(signedOut, 'welcome-large-text', FULL_LENGTH);
  await getTextbox(signedOut, 'Email').fill(`maximiliana.wolfeschlegel.${createEmailAddress()}`);
  await pressButtons(signedOut, 'Send code');
  await getTextbox(signedOut, 'Sign-in code').fill('48291');
  await saveScreenshots(signedOut, 'welcome-code-large-text', FULL_LENGTH);

  const members = LONG_NAMES.map((displayName) => ({ displayName }));
  const { owner } = await createHousehold({ tier: 'pro', members }, (data) => addInvite(data, createInviteCode()));
  const phone = await openPhone({ user: owner, display: 'smallWithLargeText', timeZone: 'America/Los_Angeles' });
  await phone.openTab('Household');
  await saveScreenshots(phone, 'household-large-text', FULL_LENGTH);
  await phone.openTab('Settings');
  await saveScreenshots(phone, 'settings-large-text', FULL_LENGTH);
  await capturePushedScreen(phone, 'Plan', 'plans-large-text');
  await capturePushedScreen(phone, 'Time zone', 'household-time-zone-large-text');
  await capturePushedScreen(phone, 'Delete account', 'settings-delete-account-large-text');
});
