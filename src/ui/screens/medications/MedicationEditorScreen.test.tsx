import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildHouseholdData, buildMedication } from '../../../../dev/testing/fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';

const EDIT_PARAMS = { petId: 'pet-1', medicationId: 'medication-1' };

function press(role: 'button' | 'radio', name: string) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

function typeText(label: string, text: string, container: Pick<typeof screen, 'getByLabelText'> = screen) {
  return act(async () => fireEvent.changeText(container.getByLabelText(label), text));
}

it('shows and saves the stock use of a new amount', async () => {
  const medication = buildMedication({ stockCount: 30 }, { doseAmount: 5, doseUnit: 'mg', unitsPerDose: 0.5 });
  const data = buildHouseholdData({ medications: [medication] });
  const { client } = await renderScreen('MedicationEditor', EDIT_PARAMS, { data });

  await typeText('Amount', '10');
  expect(screen.getByText('Each dose will use 1 of the 30 in stock')).toBeTruthy();
  await press('button', 'Save');

  expect(client.store.getState().pendingChanges.map(({ payload }) => payload)).toEqual([
    expect.objectContaining({ fields: {}, schedule: { doseAmount: 10, doseUnit: 'mg', unitsPerDose: 1 } }),
  ]);
});

it('keeps the remaining phases through a removal and a change of repeat rule', async () => {
  await renderScreen('MedicationEditor', EDIT_PARAMS);
  await press('radio', 'Taper');
  await typeText('Amount', '1/2', within(screen.getByTestId('phase-2')));
  await typeText('Length', '7', within(screen.getByTestId('phase-2')));

  await press('button', 'Remove Phase 1');
  await press('radio', 'As needed');
  await press('radio', 'Taper');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1/2');
  expect(screen.getByTestId('schedule-summary')).toHaveTextContent(
    /0.5 unit twice daily at 07:00 and 19:00, phase 1 of 1/,
  );
});

it('points out a medication that the pet already has', async () => {
  await renderScreen('MedicationEditor', { petId: 'pet-1' });

  await typeText('Name', ' insulin');

  expect(screen.getByText(/^Miso already has Insulin/)).toBeTruthy();
});
