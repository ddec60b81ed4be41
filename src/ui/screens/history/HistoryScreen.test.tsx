import { fireEvent, screen } from '@testing-library/react-native';

import { buildHouseholdData, parseInstant } from '../../../../dev/testing/fixtures';
import { logDoses } from '../../../../dev/testing/logDoses';
import { renderScreen } from '../../../../dev/testing/renderScreen';

it('shows no day as missed while its month cannot be read, and recovers on retry', async () => {
  const data = logDoses(buildHouseholdData(), [
    { slot: '2027-01-10 07:00' },
    { slot: '2027-01-10 19:00' },
    { slot: '2027-03-20 07:00' },
  ]);
  const { client } = await renderScreen(
    'History',
    { petId: 'pet-1' },
    { data, nowMs: parseInstant('2027-03-20 08:00') },
  );
  const { storage } = client.dependencies;
  storage.shouldFail = ({ key }) => Boolean(key?.includes('2027-01'));

  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));
  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));
  expect(screen.queryByLabelText(/January.*None given/)).toBeNull();
  await screen.findByText('Records unavailable');
  expect(screen.queryByLabelText(/January.*None given/)).toBeNull();

  storage.shouldFail = () => false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByLabelText('Sunday, January 10: All given')).toBeOnTheScreen();
});
