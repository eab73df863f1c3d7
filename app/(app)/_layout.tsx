import { Stack } from 'expo-router';

import { SessionEffects } from '@/components/root/SessionEffects';
import { StageGuard } from '@/components/root/StageGuard';

// A route that is opened from a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  return (
    <StageGuard stage="active">
      <Stack screenOptions={{ headerShown: false }} />
      <SessionEffects />
    </StageGuard>
  );
}
