import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/testing';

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
