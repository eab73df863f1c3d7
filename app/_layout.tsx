import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppProviders } from '@/components/root/AppProviders';
import { NavigationTheme } from '@/components/root/NavigationTheme';
import { useFontAssets } from '@/design';
import { useAppStartup } from '@/hooks/useAppStartup';

export default function RootLayout() {
  const isRestored = useAppStartup();
  const isReady = useFontAssets() && isRestored;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <NavigationTheme>
      <AppProviders>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
          <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
        </Stack>
      </AppProviders>
    </NavigationTheme>
  );
}
