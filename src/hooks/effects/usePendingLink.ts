import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { setPendingHref, useSessionStore } from '@/stores/sessionStore';

/** Opens the link that was waiting for sign-in and onboarding. */
export function usePendingLink(): void {
  const router = useRouter();
  const pendingHref = useSessionStore((state) => state.pendingHref);
  useEffect(() => {
    if (!pendingHref) return;
    setPendingHref(null);
    router.navigate(pendingHref);
  }, [pendingHref, router]);
}
