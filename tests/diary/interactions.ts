import { screen } from '@testing-library/react-native';

import { pressButton } from '@/testing';

export async function confirmDeletion() {
  await pressButton('Delete');
  await screen.findByText(/^Delete .+\?$/);
  await pressButton('Delete');
}
