import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button and presses it. While a sheet is open, only the top sheet is searched. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}
