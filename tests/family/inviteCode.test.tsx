import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { InviteCodeCard } from '@/components/family/InviteCodeCard';
import { pressButton, renderWithProviders } from '@/testing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'sallang' } },
}));

function renderInviteCode() {
  renderWithProviders(<InviteCodeCard code="K7M2QX" expiresAt="2027-03-03T00:00:00Z" />);
}

test('Copy puts the invite code on the clipboard', async () => {
  renderInviteCode();

  await pressButton('Copy');

  expect(await screen.findByText('Code copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith('K7M2QX');
});

test('Share sends a deep link with the invite code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  renderInviteCode();

  await pressButton('Share');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('sallang://join?code=K7M2QX'),
  });
});
