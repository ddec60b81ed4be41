import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit/math';

import { fetchLastMail } from '../../dev/relay/relayClient';
import { getAdminApp } from '../../dev/stack/adminApp';
import { SIGN_IN_CODE_SECRET } from '../../dev/stack/bundleFunctions';
import { getStackAddresses } from '../../dev/stack/stackAddresses';
import { createCaller, generateCallerAddress, getOutcome, signInCaller } from '../../dev/testing/emulatorCallables';
import { createInviteCode, createTestHousehold, fetchStored } from '../../dev/testing/emulatorHouseholds';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { requestCode } from '../src/callables/requestCode';
import { getReference } from '../src/database/collections';
import { computeDigest } from '../src/digest';
import { consumeRateLimits, RATE_LIMITS } from '../src/rateLimits';
import type { IncomingRequest } from '../src/request';

jest.mock('firebase-functions/logger');

const { relayUrl } = getStackAddresses();

const generateEmail = () => `${randomUUID()}@dosetail.test`;
const getCodeReference = (email: string) => getReference('signInCodes', computeDigest('email', email));

/** Requests a code and reads it from the e-mail. */
async function startSignIn(email = generateEmail()) {
  const caller = createCaller();
  await caller.call('requestCode', { email });
  const code = (await fetchLastMail(relayUrl, email))?.code ?? '';
  const wrongCode = code === '000000' ? '000001' : '000000';
  const verify = (overrides: object = {}) =>
    caller.call('verifyCode', { email, code, inviteCode: null, timeZone: 'Europe/Oslo', ...overrides });
  return { email, code, wrongCode, verify };
}

async function exhaustRateLimit(name: keyof typeof RATE_LIMITS, key: string, nowMs = Date.now()) {
  await Promise.all(range(RATE_LIMITS[name].maxCount).map(() => consumeRateLimits({ [name]: key }, nowMs)));
}

beforeAll(() => {
  getAdminApp();
  process.env.SIGN_IN_CODE_SECRET = SIGN_IN_CODE_SECRET;
});

describe('requestCode', () => {
  it('sends the code over SMTP as text and HTML, and stores neither it nor the address', async () => {
    const { email, code } = await startSignIn();

    const mail = await fetchLastMail(relayUrl, email);

    expect(code).toMatch(/^\d{6}$/);
    expect(mail).toMatchObject({ subject: 'Your Dosetail sign-in code', html: expect.stringContaining(`>${code}<`) });
    expect((await getCodeReference(email).get()).data()).toEqual({
      codeDigest: expect.stringMatching(/^[0-9a-f]{64}$/),
      attemptCount: 0,
      expiresAt: expect.closeTo(Date.now() + 10 * MINUTE_MS, -5),
      purgeAt: expect.anything(),
    });
  });

  it('answers alike for a known and an unknown address', async () => {
    const { owner } = await createTestHousehold();

    expect(await createCaller().call('requestCode', { email: owner.email })).toEqual({});
    expect(await createCaller().call('requestCode', { email: generateEmail() })).toEqual({});
  });

  it.each([
    ['a second recipient', 'a@dosetail.test, b@dosetail.test'],
    ['a line break', 'a@dosetail.test\r\nBcc: b@dosetail.test'],
    ['too many characters', `${'a'.repeat(100_000)}@dosetail.test`],
  ])('refuses an address with %s', async (_, email) => {
    await expect(createCaller().call('requestCode', { email })).rejects.toThrow('invalidRequest');
  });

  it('reports a mail server failure', async () => {
    const rawRequest = { headers: { 'x-forwarded-for': generateCallerAddress() } };
    const request = { data: { email: generateEmail() }, rawRequest } as unknown as IncomingRequest;
    const mailer = { sendMail: () => Promise.reject(new Error('Connection refused')) };

    await expect(requestCode(request, mailer)).rejects.toMatchObject({ details: { reason: 'mailNotSent' } });
  });
});

describe('verifyCode', () => {
  it('creates a user and a Free household at first sign-in, and returns a working token', async () => {
    const { email, code, verify } = await startSignIn();

    const { user, documents, customToken } = await verify({
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(user).toMatchObject({ email, displayName: '', ownedHouseholdId: user.householdId });
    expect(documents).toMatchObject({
      households: [{ id: user.householdId, ownerId: user.id, tier: 'free', timeZone: 'Europe/Oslo', version: 1 }],
      memberships: [{ userId: user.id, role: 'owner' }],
    });
    const caller = await signInCaller(user.id, customToken);
    expect(await caller.call('updateProfile', { displayName: ' Kim ' })).toMatchObject({
      user: { displayName: 'Kim', version: user.version + 1 },
      documents: { memberships: [{ displayName: 'Kim', version: 2 }] },
    });
  });

  it('returns the same user at a later sign-in', async () => {
    const { email, verify } = await startSignIn();
    const { user } = await verify();

    expect((await (await startSignIn(email)).verify()).user).toEqual(user);
  });

  it('accepts a code once, even from two simultaneous requests', async () => {
    const { verify } = await startSignIn();

    const outcomes = await Promise.all([getOutcome(verify()), getOutcome(verify())]);

    expect(outcomes.sort()).toEqual(['accepted', 'codeExpired']);
  });

  it('refuses an expired code', async () => {
    const { email, verify } = await startSignIn();
    await getCodeReference(email).update({ expiresAt: Date.now() });

    await expect(verify()).rejects.toThrow('codeExpired');
  });

  it.each([
    [4, 'accepted'],
    [5, 'tooManyAttempts'],
  ])('answers the right code after %i wrong ones with %s', async (wrongCount, expectedOutcome) => {
    const { wrongCode, verify } = await startSignIn();
    for (let index = 0; index < wrongCount; index++)
      await expect(verify({ code: wrongCode })).rejects.toThrow('codeWrong');

    expect(await getOutcome(verify())).toBe(expectedOutcome);
  });

  it('keeps the code after a bad invite, and then joins without creating a household', async () => {
    const household = await createTestHousehold({ tier: 'pro', members: [{}] });
    const inviteCode = await createInviteCode(household);
    const { verify } = await startSignIn();
    await expect(verify({ inviteCode: 'ZZZZ2222' })).rejects.toThrow('inviteUnknown');

    const { user, documents } = await verify({ inviteCode });

    expect(user).toMatchObject({ householdId: household.householdId, ownedHouseholdId: null });
    expect(documents.households).toMatchObject([{ tier: 'pro' }]);
    expect(documents.memberships).toContainEqual(
      expect.objectContaining({ userId: user.id, role: 'member', canEdit: false }),
    );
  });

  it('does not move a user with pets to another household, and keeps the code and the invite', async () => {
    const inviteCode = await createInviteCode(await createTestHousehold());
    const { owner, householdId } = await createTestHousehold({ members: [{}] });
    const { verify } = await startSignIn(owner.email);

    await expect(verify({ inviteCode })).rejects.toThrow('joinNeedsConfirmation');

    expect((await verify()).user.householdId).toBe(householdId);
    expect(await fetchStored('invites', inviteCode)).toMatchObject({ usedBy: null });
  });

  it('moves a user whose household is empty to the inviting one', async () => {
    const household = await createTestHousehold();
    const { owner } = await createTestHousehold({ members: [{}], pets: [] });
    const { verify } = await startSignIn(owner.email);

    const { user } = await verify({ inviteCode: await createInviteCode(household) });

    expect(user.householdId).toBe(household.householdId);
  });

  it("signs in a member who presents their own household's invite, and leaves it unused", async () => {
    const household = await createTestHousehold();
    const inviteCode = await createInviteCode(household);

    const { user } = await (await startSignIn(household.owner.email)).verify({ inviteCode });

    expect(user.id).toBe(household.owner.userId);
    expect(await fetchStored('invites', inviteCode)).toMatchObject({ usedBy: null });
  });
});

describe('rate limits', () => {
  it.each([
    ['at the start of a window', HOUR_MS],
    ['at the end of a window', HOUR_MS - 1],
  ])('refuse a sixth code for 15 minutes after five %s', async (_, burstAtMs) => {
    const keys = { codesPerEmail: generateEmail() };
    await exhaustRateLimit('codesPerEmail', keys.codesPerEmail, burstAtMs);

    await expect(consumeRateLimits(keys, burstAtMs + 1)).rejects.toThrow('codesPerEmail');
    await expect(consumeRateLimits(keys, burstAtMs + 15 * MINUTE_MS - 1)).rejects.toThrow('codesPerEmail');
    await expect(consumeRateLimits(keys, burstAtMs + 15 * MINUTE_MS)).resolves.toBeUndefined();
  });

  it('count a request that arrives after others from the next window', async () => {
    const email = generateEmail();
    await exhaustRateLimit('codesPerEmail', email, HOUR_MS);

    await expect(consumeRateLimits({ codesPerEmail: email }, HOUR_MS - 1)).rejects.toThrow('codesPerEmail');
  });

  it('admit no more than the limit from simultaneous requests on both sides of a window boundary', async () => {
    const keys = { codesPerEmail: generateEmail() };

    const outcomes = await Promise.all(
      range(30).map((index) => getOutcome(consumeRateLimits(keys, HOUR_MS - (index % 2)))),
    );

    expect(outcomes.filter((outcome) => outcome === 'accepted').length).toBeLessThanOrEqual(5);
  });

  it('refuse a flooded address from any caller, and send no mail', async () => {
    const email = generateEmail();
    await exhaustRateLimit('codesPerEmail', email);

    await expect(createCaller().call('requestCode', { email })).rejects.toThrow('rateLimited');
    expect(await fetchLastMail(relayUrl, email)).toBeNull();
  });

  it('refuse a flooding caller for any address, whatever it puts in X-Forwarded-For', async () => {
    const address = generateCallerAddress();
    await exhaustRateLimit('codesPerCaller', address.replace('::1', ''));
    const caller = createCaller(`${generateCallerAddress()}, ${address}`);

    await expect(caller.call('requestCode', { email: generateEmail() })).rejects.toThrow('rateLimited');
  });

  it('refuse invite guesses at sign-in and when signed in', async () => {
    const { owner } = await createTestHousehold();
    const { verify } = await startSignIn(owner.email);
    await exhaustRateLimit('inviteGuessesPerEmail', owner.email);

    await expect(verify({ inviteCode: 'ZZZZ2222' })).rejects.toThrow('rateLimited');
    await expect(owner.call('joinHousehold', { inviteCode: 'ZZZZ2222' })).rejects.toThrow('rateLimited');
  });
});
