import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/device/AdapterContext';
import type { NotificationData, PushToken } from '@/device/pushNotifications';
import { openNotificationRoute } from '@/hooks/notificationRoutes';
import { markRouteRead } from '@/hooks/notifications';
import { useLanguage } from '@/i18n/useLanguage';
import { registerPushToken } from '@/network/generated';
import { registerSignOutHandler } from '@/services/signOutHandlers';

/** A push or a local reminder opens `data.route`, which must be a path inside the app. */
function getRoute({ route }: NotificationData): string | undefined {
  return typeof route === 'string' && /^\/(?!\/)/.test(route) ? route : undefined;
}

async function sendToken(token: PushToken): Promise<PushToken> {
  await registerPushToken({ body: token });
  return token;
}

/** The token needs no permission, so pushes start as soon as the user allows them anywhere. */
function useTokenRegistration(userId: string | undefined): void {
  const { pushNotifications } = useAdapters();
  // As a query, a failed registration is repeated on reconnection and on return to the foreground.
  // A change of language repeats it too, which renames the Android channels.
  useQuery({
    queryKey: ['pushToken', userId, useLanguage()],
    queryFn: async () => sendToken(await pushNotifications.getToken()),
    enabled: userId !== undefined,
    staleTime: Infinity,
  });
  useEffect(
    () => registerSignOutHandler({ cleanUp: () => pushNotifications.unregister() }),
    [pushNotifications],
  );
}

export function usePushNotifications(userId: string | undefined): void {
  const { pushNotifications } = useAdapters();
  const pathname = usePathname();
  useTokenRegistration(userId);

  const openRoute = useEffectEvent((data: NotificationData) => {
    const route = getRoute(data);
    if (!route) return;
    if (route !== pathname) openNotificationRoute(route);
    // Only a push has a `type`; a local reminder has no inbox item.
    if (data.type) markRouteRead(route);
  });
  const isScreenHidden = useEffectEvent((data: NotificationData) => getRoute(data) !== pathname);

  useEffect(
    () =>
      pushNotifications.subscribe({
        shouldPresent: (data) => isScreenHidden(data),
        onOpen: (data) => openRoute(data),
        // After a failure the next launch registers the token.
        onTokenChange: (token) => sendToken(token).catch(() => undefined),
      }),
    [pushNotifications],
  );
}
