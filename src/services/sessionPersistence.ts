import type { TokenStorage } from '@/device/tokenStorage';
import { clearCache, restoreCache, startCachePersistence } from '@/query/persistence';
import { getSession, setSession, useSessionStore, type Session } from '@/stores/sessionStore';

async function readSession(tokenStorage: TokenStorage): Promise<Session | null> {
  const storedValue = await tokenStorage.read();
  return storedValue ? JSON.parse(storedValue) : null;
}

/** Loads the stored session and its cache, without a request. An unreadable one is ignored. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const session = await readSession(tokenStorage).catch(() => null);
  if (!session) return;
  await restoreCache(session.userId);
  setSession(session);
}

/**
 * Stores the session and its cache after each change, and clears the cache when the user changes.
 * Returns a function that stops it.
 */
export function startSessionPersistence(tokenStorage: TokenStorage): () => void {
  const initialSession = getSession();
  let stopCachePersistence = initialSession && startCachePersistence(initialSession.userId);

  const unsubscribe = useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session === previousSession) return;
    void (session ? tokenStorage.write(JSON.stringify(session)) : tokenStorage.remove());

    if (session?.userId === previousSession?.userId) return;
    // Cleared while still subscribed, so that a throttled write stores the empty cache.
    void clearCache();
    stopCachePersistence?.();
    stopCachePersistence = session && startCachePersistence(session.userId);
  });

  return () => {
    unsubscribe();
    stopCachePersistence?.();
  };
}
