import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '@/components/root/UnavailableScreen';
import { useIsStaff } from '@/hooks/currentUser';

export default function StaffLayout() {
  const { t } = useTranslation();
  if (!useIsStaff()) return <UnavailableScreen message={t('errors.forbidden')} />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {/* A stack that remounts has lost its state and opens its first screen. */}
      <Stack.Screen name="menu" />
    </Stack>
  );
}
