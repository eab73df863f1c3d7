import { create } from 'zustand';

export interface Session {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

interface SessionState {
  session: Session | null;
  /** The route to open once the user has signed in and completed onboarding. */
  pendingHref: string | null;
}

export const useSessionStore = create<SessionState>()(() => ({ session: null, pendingHref: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session });
}

export function setPendingHref(pendingHref: string | null): void {
  useSessionStore.setState({ pendingHref });
}
