import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestClient } from '../../../../dev/testing/createTestClient';
import { buildHouseholdData, buildPet } from '../../../../dev/testing/fixtures';
import { pressButton } from '../../../../dev/testing/pressButton';
import { openRoute, renderScreen } from '../../../../dev/testing/renderScreen';

const PHOTO_URI = 'data:image/jpeg;base64,AAAA';

async function saveAndListChanges(client: TestClient) {
  await pressButton('Save');
  return client.store.getState().pendingChanges.map(({ payload }) => ('fields' in payload ? payload.fields : payload));
}

it('offers the photo of a capture that restarted the app', async () => {
  const { client } = await renderScreen('Pets');
  jest
    .spyOn(client.dependencies.photoPicker, 'getPendingPhoto')
    .mockResolvedValue({ status: 'picked', photoUri: PHOTO_URI });
  await openRoute('PetEditor', { petId: 'pet-1' });

  await pressButton('Use this photo');

  expect(await saveAndListChanges(client)).toEqual([{ photoUri: PHOTO_URI }]);
});

it('sends only the removal of the photo', async () => {
  const data = buildHouseholdData({ pets: [buildPet({ photoUri: PHOTO_URI })] });
  const { client } = await renderScreen('PetEditor', { petId: 'pet-1' }, { data });

  await pressButton('Remove photo');

  expect(await saveAndListChanges(client)).toEqual([{ photoUri: null }]);
});

it('keeps the typed name when a photo cannot be read', async () => {
  const { client } = await renderScreen('PetEditor', { petId: 'pet-1' });
  jest.spyOn(client.dependencies.photoPicker, 'pickPhoto').mockRejectedValue(new Error('decoding failed'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Mochi'));

  await pressButton('Library');

  expect(await screen.findByText("That photo couldn't be used")).toBeTruthy();
  expect(await saveAndListChanges(client)).toEqual([{ name: 'Mochi' }]);
});
