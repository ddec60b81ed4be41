import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';

import { parseInstant } from '../../../../dev/testing/fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';

/** The export starts in a timer, which must run inside `act` because it updates the navigator's discard guard. */
async function pressExport(tapCount: number) {
  const button = screen.getByRole('button', { name: 'Export PDF' });
  await act(async () => {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) fireEvent.press(button);
    await delay(0);
  });
}

it('keeps the question after a failed export, and exports once for a double tap', async () => {
  const { client } = await renderScreen('Report', { petId: 'pet-1' }, { nowMs: parseInstant('2027-03-08 08:00') });
  const sharePdf = jest.spyOn(client.dependencies.pdfExporter, 'sharePdf').mockRejectedValueOnce(new Error('ENOSPC'));
  await screen.findByText('In this report');
  const questionInput = screen.getByLabelText('Question for your vet');
  await act(async () => fireEvent.changeText(questionInput, 'Is the dose right?'));

  await pressExport(1);
  expect(screen.getByText(/The PDF couldn't be created/)).toBeOnTheScreen();
  await pressExport(2);

  expect(sharePdf).toHaveBeenCalledTimes(2);
  expect(sharePdf.mock.lastCall?.[0].html).toContain('Is the dose right?');
  expect(screen.queryByText(/The PDF couldn't be created/)).toBeNull();
});
