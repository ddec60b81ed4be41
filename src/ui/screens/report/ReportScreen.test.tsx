import { act, fireEvent, screen } from '@testing-library/react-native';

import { parseInstant } from '../../../../dev/testing/fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';

it('keeps the question after a failed export, and exports once for a double tap', async () => {
  const { client } = await renderScreen('Report', { petId: 'pet-1' }, { nowMs: parseInstant('2027-03-08 08:00') });
  const sharePdf = jest.spyOn(client.dependencies.pdfExporter, 'sharePdf').mockRejectedValueOnce(new Error('ENOSPC'));
  await screen.findByText('In this report');
  const questionInput = screen.getByLabelText('Question for your vet');
  await act(async () => fireEvent.changeText(questionInput, 'Is the dose right?'));

  fireEvent.press(screen.getByRole('button', { name: 'Export PDF' }));
  await screen.findByText(/The PDF couldn't be created/);
  const button = screen.getByRole('button', { name: 'Export PDF' });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByRole('button', { name: 'Export PDF' });

  expect(sharePdf).toHaveBeenCalledTimes(2);
  expect(sharePdf.mock.lastCall?.[0].html).toContain('Is the dose right?');
  expect(screen.queryByText(/The PDF couldn't be created/)).toBeNull();
});
