import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a button and flushes the updates. It does not await the handler, which may be waiting for a dialog. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = screen.getByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}
