import { Stack } from 'expo-router';

import { StageGuard } from '@/components/root/StageGuard';

export const unstable_settings = { anchor: 'sign-in' };

export default function SignedOutLayout() {
  return (
    <StageGuard stage="signedOut">
      <Stack screenOptions={{ headerShown: false }} />
    </StageGuard>
  );
}
