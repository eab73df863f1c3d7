import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button and presses it. While a sheet is open, only the top sheet is searched. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  // An async handler updates state after its first `await`, which must also be inside `act`.
  await act(async () => void fireEvent.press(button));
}

/** Waits until the control is enabled and presses it. */
export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'tab',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function pickValue(mode: 'date' | 'time', fieldName: RegExp, value: string) {
  await pressButton(fieldName);
  fireEvent.changeText(await screen.findByLabelText(`${mode} picker`), value);
  await pressButton('Done');
}
