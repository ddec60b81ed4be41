import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildUser, createTestClient } from '../../../../dev/testing/createTestClient';
import { buildHousehold, buildHouseholdData, buildMembership } from '../../../../dev/testing/fixtures';
import { pressButton } from '../../../../dev/testing/pressButton';
import { getRouteName, openRoute, renderApp, renderScreen } from '../../../../dev/testing/renderScreen';
import type { RefusalReason } from '../../../domain/refusal';

const EMAIL = 'ana@example.com';
const SIGN_IN_RESPONSE = {
  customToken: 'token',
  user: { ...buildUser(buildHouseholdData()), displayName: '' },
  documents: { households: [buildHousehold()], memberships: [buildMembership({ displayName: '' })] },
};

const buildRefusal = (reason: RefusalReason) => ({ details: { reason } });
const fillField = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

/** Returns the mock of the callables, which succeed by default. */
async function renderWelcome(inviteCode?: string) {
  const { client } = await renderScreen('Welcome', { inviteCode }, { data: null });
  await fillField('Email', EMAIL);
  return jest.spyOn(client.dependencies.backend, 'call').mockResolvedValue({});
}

async function renderCodeStep(inviteCode?: string) {
  const call = await renderWelcome(inviteCode);
  await pressButton('Send code');
  return call;
}

jest.useFakeTimers();

it('names an invalid address and sends nothing', async () => {
  const call = await renderWelcome();
  await fillField('Email', 'ana@example');

  await pressButton('Send code');

  expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
  expect(call).not.toHaveBeenCalled();
});

it('keeps the address when the server is unreachable', async () => {
  const call = await renderWelcome();
  call.mockRejectedValue(new Error('connection dropped'));

  await pressButton('Send code');

  expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

it('offers a retry after 15 s, and ignores the timeout of the replaced request', async () => {
  const call = await renderWelcome();
  call.mockReturnValueOnce(new Promise(() => undefined));
  await pressButton('Send code');
  await act(() => jest.advanceTimersByTimeAsync(14_999));
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(1));
  await pressButton('Try again');
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
  expect(screen.queryByText("Can't reach the server")).toBeNull();
});

it('lets a rate-limited user enter a code that was sent earlier', async () => {
  const call = await renderWelcome();
  call.mockRejectedValue(buildRefusal('rateLimited'));
  await pressButton('Send code');
  expect(screen.getByText(/^Too many requests/)).toBeOnTheScreen();

  await pressButton('I already have a sign-in code');

  expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
});

it.each([
  ['codeWrong', /isn't right/],
  ['codeExpired', /has expired/],
  ['tooManyAttempts', /^Too many attempts/],
] as const)('explains %s and clears the boxes for a new code', async (reason, expectedMessage) => {
  const call = await renderCodeStep();
  call.mockRejectedValueOnce(buildRefusal(reason));
  await fillField('Sign-in code', '123456');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

  await pressButton('Send a new code');

  expect(call).toHaveBeenLastCalledWith('requestCode', { email: EMAIL });
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

it('drops a refused invite and signs in with the same code', async () => {
  const call = await renderCodeStep('AB2CD3EF');
  call.mockRejectedValueOnce(buildRefusal('inviteExpired')).mockResolvedValueOnce(SIGN_IN_RESPONSE);
  await fillField('Sign-in code', '123456');
  expect(call).toHaveBeenLastCalledWith('verifyCode', expect.objectContaining({ inviteCode: 'AB2CD3EF' }));

  await pressButton('Sign in without the invite');

  expect(call).toHaveBeenLastCalledWith('verifyCode', expect.objectContaining({ code: '123456', inviteCode: null }));
  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('returns from the code to the address on the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderCodeStep();

    await act(async () => addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
}

it('renews an expired sign-in with the address filled in, and keeps the queue', async () => {
  const client = await createTestClient();
  await client.submitChange({ type: 'updatePet', petId: 'pet-1', fields: { name: 'Mochi' } });
  client.store.setState({ isSessionExpired: true });
  await renderApp(client);
  await openRoute('Welcome');
  jest.spyOn(client.dependencies.backend, 'call').mockImplementation(async (name) => {
    if (name === 'applyChanges') throw new Error('connection dropped');
    return { ...SIGN_IN_RESPONSE, user: buildUser(buildHouseholdData()) };
  });
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('user-ana@example.com');

  await pressButton('Send code');
  await fillField('Sign-in code', '123456');

  expect(getRouteName()).toBe('Today');
  expect(client.store.getState().pendingChanges).toHaveLength(1);
});
