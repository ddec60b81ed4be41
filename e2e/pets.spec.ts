import { createHousehold, expect, listAccessibilityViolations, test } from './support';
import { getDoseButton } from './support/doses';
import { confirmDialog, getButton, getTextbox, openPet, pickLibraryPhoto, pressButtons } from './support/pets';

test('the first pet leads to its medication and reminder, and reaches the other member', async ({ openPhone }) => {
  const { owner, member } = await createHousehold({ tier: 'pro', members: [{}, {}] });
  const [ana, ben] = await Promise.all([
    openPhone({ user: owner, notificationPermission: 'undetermined' }),
    openPhone({ user: member }),
  ]);

  await ana.configure({ isCameraDenied: true });
  await pressButtons(ana, 'Add pet', 'Camera');
  await expect(ana.page.getByText('Camera access is off')).toBeVisible();
  await pickLibraryPhoto(ana);
  await getTextbox(ana, 'Name').fill(' Bruno ');
  expect(await listAccessibilityViolations(ana)).toEqual([]);
  await pressButtons(ana, 'Save');

  await expect(ana.page.getByText('For Bruno')).toBeVisible();
  await getTextbox(ana, 'Name').fill('Phenobarbital');
  await getTextbox(ana, 'Amount').fill('1½');
  await pressButtons(ana, 'Add a time');
  await expect(ana.page.getByTestId('schedule-summary')).toContainText(
    '1.5 tablets twice daily at 8:00 AM and 8:00 PM',
  );
  expect(await listAccessibilityViolations(ana)).toEqual([]);
  await pressButtons(ana, 'Save', 'Turn on reminders');

  await expect
    .poll(() =>
      ana.evaluate(async ({ notifications }) => (await notifications.getState()).pending.map(({ title }) => title)),
    )
    .toContain('Bruno · Phenobarbital');
  await expect(getDoseButton(ana, 'Given', 'Phenobarbital for Bruno at 8:00 AM')).toBeVisible();
  await expect(getDoseButton(ben, 'Given', 'Phenobarbital for Bruno at 8:00 PM')).toBeVisible();
  await ben.openTab('Pets');
  await expect(getButton(ben, 'Bruno, Dog, 1 medication').getByTestId('pet-photo')).toBeVisible();

  await openPet(ana, 'Bruno');
  await pressButtons(ana, 'Edit pet', 'Remove photo');
  await getTextbox(ana, 'Name').fill('Bruna');
  await pressButtons(ana, 'Save');
  await expect(getButton(ben, 'Bruna, Dog')).toBeVisible();
  await expect(ben.page.getByTestId('pet-photo')).toHaveCount(0);
});

test('deleting a pet removes its medications and reminders from every phone', async ({ openPhone }) => {
  const { owner, member } = await createHousehold({ members: [{}, { canEdit: true }], pets: [{ medications: [{}] }] });
  const [ana, ben] = await Promise.all([openPhone({ user: owner }), openPhone({ user: member })]);
  const countReminders = () =>
    ben.evaluate(async ({ notifications }) => (await notifications.getState()).pending.length);
  await expect.poll(countReminders).toBeGreaterThan(0);
  await openPet(ben, 'Miso');
  await pressButtons(ben, 'Insulin', 'Edit medication');
  await getTextbox(ben, 'Amount').fill('3');

  await openPet(ana, 'Miso');
  await pressButtons(ana, 'Edit pet', 'Delete pet');
  await expect(ana.page.getByRole('alertdialog')).toContainText(
    'medications, reminders, dose history and health records',
  );
  await confirmDialog(ana, 'Delete');

  await expect(ana.page.getByText('No pets yet')).toBeVisible();
  await pressButtons(ben, 'Back to pets');
  await expect(ben.page.getByText('No pets yet')).toBeVisible();
  await expect.poll(countReminders).toBe(0);
  expect(await ben.evaluate(({ client }) => client.store.getState().data?.medications)).toEqual({});
});

test('the Free plan opens Plans instead of a second pet', { tag: '@acceptance-2' }, async ({ openPhone }) => {
  const { owner } = await createHousehold({ tier: 'free', pets: [{}] });
  const phone = await openPhone({ user: owner });
  await phone.openTab('Pets');

  await pressButtons(phone, 'Add pet');

  await expect(phone.page.getByText("You've reached your plan's pet limit")).toBeVisible();
  await pressButtons(phone, 'Back');
  await expect(phone.page.getByText('1 pet in your care')).toBeVisible();
});

test('a member sees no editing control until the owner allows editing', async ({ openPhone }) => {
  const { owner, member } = await createHousehold({ members: [{}, {}], pets: [{ medications: [{ stockCount: 30 }] }] });
  const [ana, ben] = await Promise.all([openPhone({ user: owner }), openPhone({ user: member })]);
  const editingControls = ben.page.getByRole('button', { name: /^(Add|Edit|Stop|Delete|Record a refill)/ });

  await ben.openTab('Pets');
  await expect(getButton(ben, 'Miso')).toBeVisible();
  await expect(editingControls).toHaveCount(0);
  for (const screenName of ['Miso', 'Insulin']) {
    await pressButtons(ben, screenName);
    await expect(ben.page.getByRole('heading', { name: screenName }).last()).toBeVisible();
    await expect(editingControls).toHaveCount(0);
    expect(await listAccessibilityViolations(ben)).toEqual([]);
  }
  await expect(ben.page.getByText('View only').filter({ visible: true }).last()).toBeVisible();

  await ana.evaluate(({ client }, userId) => client.setMemberCanEdit(userId, true), member.id);
  await expect(editingControls).toHaveCount(4);
});
