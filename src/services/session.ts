import { createBearerHeaders } from '@/network/apiClient';
import { signOut, type SessionResponse } from '@/network/generated';
import { setCurrentUser } from '@/query/currentUserQuery';
import { getSession, setSession } from '@/stores/sessionStore';

import { runSignOutHandlers } from './signOutHandlers';

export function startSession({ accessToken, refreshToken, user }: SessionResponse): void {
  setSession({ userId: user.id, accessToken, refreshToken });
  setCurrentUser(user);
}

/** Removes the user's data from the phone, then revokes the session if the server is reachable. */
export async function endSession(): Promise<void> {
  await runSignOutHandlers();
  const session = getSession();
  if (!session) return;
  setSession(null);
  signOut({ headers: createBearerHeaders(session.refreshToken) }).catch(() => undefined);
}
