import { addDays } from '../../src/domain/time';
import { createHousehold, createTypicalHousehold, saveScreenshots, test, TEST_DATE } from '../support';
import {
  confirmDialog,
  fillPhase,
  getTextbox,
  openPet,
  pickLibraryPhoto,
  pressButtons,
  selectRadio,
  waitForHistory,
} from '../support/pets';

const FULL_LENGTH = { isFullLength: true };
const LONG_PET_NAME = 'Sir Reginald Fluffington of Whiskerville';
const LONG_MEDICATION_NAME = 'Methylprednisolone acetate oral solution';

test('pets and medications of a typical household', async ({ openPhone }) => {
  const { owner } = await createTypicalHousehold();
  const phone = await openPhone({ user: owner });
  await phone.openTab('Pets');
  await saveScreenshots(phone, 'pets-list');
  await pressButtons(phone, 'Bruno');
  await waitForHistory(phone);
  await saveScreenshots(phone, 'pet-detail', FULL_LENGTH);
  await pressButtons(phone, 'Prednisolone');
  await saveScreenshots(phone, 'medication-taper', FULL_LENGTH);
  await pressButtons(phone, 'Edit medication');
  await saveScreenshots(phone, 'medication-editor-taper', FULL_LENGTH);
  await pressButtons(phone, 'Back', 'Back', 'Back', 'Miso', 'Insulin');
  await saveScreenshots(phone, 'medication-detail', FULL_LENGTH);
  await pressButtons(phone, 'Record a refill');
  await selectRadio(phone, '100');
  await saveScreenshots(phone, 'medication-refill');
  await phone.setOffline(true);
  await pressButtons(phone, 'Add to stock', 'Stop medication');
  await confirmDialog(phone, 'Stop');
  await saveScreenshots(phone, 'medication-stopped');
  await pressButtons(phone, 'Back');
  await saveScreenshots(phone, 'pet-detail-offline');
  await pressButtons(phone, 'Edit pet', 'Delete pet');
  await saveScreenshots(phone, 'pet-delete');
});

test('the first pet and medication', async ({ openPhone }) => {
  const { owner } = await createHousehold({ tier: 'free' });
  const phone = await openPhone({ user: owner });
  await phone.openTab('Pets');
  await saveScreenshots(phone, 'pets-empty');
  await pressButtons(phone, 'Add pet');
  await saveScreenshots(phone, 'pet-editor');
  await phone.configure({ isCameraDenied: true });
  await pressButtons(phone, 'Camera', 'Save');
  await saveScreenshots(phone, 'pet-editor-errors', FULL_LENGTH);
  await pickLibraryPhoto(phone);
  await getTextbox(phone, 'Name').fill('Bruno');
  await pressButtons(phone, 'Save');
  await phone.page.getByText('For Bruno').waitFor();
  await saveScreenshots(phone, 'medication-editor-new');
  await getTextbox(phone, 'Name').fill('Phenobarbital');
  await getTextbox(phone, 'Amount').fill('1 1/2');
  await pressButtons(phone, 'Add a time');
  await saveScreenshots(phone, 'medication-editor', FULL_LENGTH);
  await selectRadio(phone, 'Set days');
  await pressButtons(phone, 'Dates', 'Instructions', 'Stock');
  await getTextbox(phone, 'In stock now').fill('1,000');
  await pressButtons(phone, 'Save');
  await saveScreenshots(phone, 'medication-editor-errors', FULL_LENGTH);
  await selectRadio(phone, 'Monthly');
  await getTextbox(phone, 'Every').scrollIntoViewIfNeeded();
  await saveScreenshots(phone, 'medication-editor-monthly');
  await selectRadio(phone, 'As needed');
  await saveScreenshots(phone, 'medication-editor-as-needed');
  await pressButtons(phone, 'Back');
  await saveScreenshots(phone, 'medication-editor-discard');
  await confirmDialog(phone, 'Discard');
  await pressButtons(phone, 'Bruno');
  await saveScreenshots(phone, 'pet-detail-empty', FULL_LENGTH);
});

test('an ended medication without stock', async ({ openPhone }) => {
  const medications = [{ stockCount: null, schedule: { endDate: addDays(TEST_DATE, -2) } }];
  const phone = await openPhone({ user: (await createHousehold({ historyDays: 9, pets: [{ medications }] })).owner });
  await openPet(phone, 'Miso');
  await pressButtons(phone, 'Insulin');
  await saveScreenshots(phone, 'medication-ended');
});

test('a read-only member of a household over its limit', async ({ openPhone }) => {
  const { owner, member, data } = await createTypicalHousehold({ tier: 'free', historyDays: 5 });
  const ana = await openPhone({ user: owner });
  await ana.evaluate(({ client }, userId) => client.setMemberCanEdit(userId, false), member.id);
  const ben = await openPhone({ user: member });
  await ben.openTab('Pets');
  await saveScreenshots(ben, 'pets-over-limit', FULL_LENGTH);
  await pressButtons(ben, 'Olive', 'Maropitant');
  await saveScreenshots(ben, 'medication-read-only', FULL_LENGTH);
  const medicationId = Object.values(data.medications).find(({ name }) => name === 'Maropitant')?.id ?? '';
  await ana.evaluate(
    ({ client }, id) => client.submitChange({ type: 'deleteMedication', medicationId: id }),
    medicationId,
  );
  await ben.page.getByText('This medication was deleted').waitFor();
  await saveScreenshots(ben, 'medication-deleted');
});

test('long names at 320 wide with large text', async ({ openPhone }) => {
  const medications = [{ name: LONG_MEDICATION_NAME, stockCount: 8, stockCapacity: 60, refillThreshold: 10 }];
  const { owner } = await createHousehold({
    pets: [{ name: LONG_PET_NAME, birthDate: '2015-04-01', conditions: ['hyperthyroidism', 'diabetes'], medications }],
  });
  const phone = await openPhone({ user: owner, display: 'smallWithLargeText' });
  await phone.openTab('Pets');
  await saveScreenshots(phone, 'pets-list-large-text', FULL_LENGTH);
  await openPet(phone, LONG_PET_NAME);
  await saveScreenshots(phone, 'pet-detail-large-text', FULL_LENGTH);
  await pressButtons(phone, 'Edit pet');
  await saveScreenshots(phone, 'pet-editor-large-text', FULL_LENGTH);
  await pressButtons(phone, 'Back', LONG_MEDICATION_NAME);
  await saveScreenshots(phone, 'medication-detail-large-text', FULL_LENGTH);
  await pressButtons(phone, 'Record a refill');
  await saveScreenshots(phone, 'medication-refill-large-text');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressButtons(phone, 'Edit medication', 'Stock');
  await saveScreenshots(phone, 'medication-editor-large-text', FULL_LENGTH);
  await selectRadio(phone, 'Taper');
  await fillPhase(phone, 1, '2', '5');
  await fillPhase(phone, 2, '1', '5');
  await saveScreenshots(phone, 'medication-editor-taper-large-text', FULL_LENGTH);
});
