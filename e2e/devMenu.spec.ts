import { createHousehold, expect, test } from './support';

test('the dev menu signs in a new user with an e-mailed code', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.configure({ isMenuHidden: false });

  await phone.page.getByRole('button', { name: 'Dev menu' }).click();
  await phone.page.getByRole('button', { name: 'Sign in as a new user' }).click();

  await expect.poll(() => phone.evaluate(({ client }) => client.store.getState().status)).toBe('signedIn');
});

test('the offline switch stops every request to the backend, after a restart too', async ({ openPhone }) => {
  const { owner } = await createHousehold();
  const phone = await openPhone({ user: owner });
  await phone.setOffline(true);
  await phone.launch();
  const requestedUrls: string[] = [];
  phone.page.on('request', (request) => requestedUrls.push(request.url()));

  const result = await phone.evaluate(async ({ client }) => {
    await client.synchronize(1000);
    return client.createInvite();
  });

  expect(result).toEqual({ isSuccess: false, reason: 'unreachable' });
  expect(requestedUrls.filter((url) => url.startsWith('http://127.0.0.1'))).toEqual([]);
});
