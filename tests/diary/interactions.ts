import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is the top sheet's when several have the same name. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

export async function pickValue(mode: 'date' | 'time', fieldName: RegExp, value: string) {
  await pressButton(fieldName);
  // The sheet mock has no portal, so the picker is inside the form's sheet, which it hides.
  const options = { includeHiddenElements: true };
  fireEvent.changeText(await screen.findByLabelText(`${mode} picker`, options), value);
  fireEvent.press(screen.getByText('Done', options));
}

export async function confirmDeletion() {
  await pressButton('Delete');
  await screen.findByText(/^Delete .+\?$/);
  await pressButton('Delete');
}
