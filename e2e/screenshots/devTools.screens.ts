import { createTypicalHousehold, saveScreenshots, test, TEST_DATE } from '../support';

test('dev menu and the stand-ins of the preview', async ({ openPhone }) => {
  const { owner } = await createTypicalHousehold();
  const phone = await openPhone({ user: owner });
  await phone.page.getByRole('heading', { name: 'Next dose' }).waitFor();
  const doneButton = phone.page.getByRole('button', { name: 'Done', exact: true });

  await phone.evaluate(
    ({ client }, value) =>
      void client.dependencies.dateTimePicker.pickDate({ title: 'Start date', value, maxDate: value }),
    TEST_DATE,
  );
  await saveScreenshots(phone, 'dev-date-picker');
  await doneButton.click();

  await phone.evaluate(
    ({ client }) => void client.dependencies.dateTimePicker.pickTime({ title: 'Time', value: '07:30' }),
  );
  await saveScreenshots(phone, 'dev-time-picker');
  await doneButton.click();

  await phone.configure({ isMenuHidden: false });
  await saveScreenshots(phone, 'dev-menu-handle');
  await phone.page.getByRole('button', { name: 'Dev menu' }).click();
  await saveScreenshots(phone, 'dev-menu', { isFullLength: true });
});
