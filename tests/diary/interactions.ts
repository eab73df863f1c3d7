import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is the top sheet's when several have the same name. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

export async function pickValue(mode: 'date' | 'time', fieldName: RegExp, value: string) {
  await pressButton(fieldName);
  fireEvent.changeText(await screen.findByLabelText(`${mode} picker`), value);
  await pressButton('Done');
}

export async function confirmDeletion() {
  await pressButton('Delete');
  await screen.findByText(/^Delete .+\?$/);
  await pressButton('Delete');
}
