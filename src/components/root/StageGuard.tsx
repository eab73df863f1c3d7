import { Redirect, useUnstableGlobalHref, type Href } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { QueryView, ScrollScreen } from '@/components/ui';
import { useCurrentUserQuery, useIsSignedIn } from '@/hooks/currentUser';
import { setPendingHref, useSessionStore } from '@/stores/sessionStore';

type Stage = 'signedOut' | 'onboarding' | 'active';

function useStage(): Stage | undefined {
  const { data: user } = useCurrentUserQuery();
  if (!useIsSignedIn()) return 'signedOut';
  if (!user) return undefined;
  return user.hasRequiredConsents && user.displayName ? 'active' : 'onboarding';
}

/** Renders `children` only in `stage`; otherwise redirects to the route of the current stage. */
export function StageGuard({ stage, children }: PropsWithChildren<{ stage: Stage }>) {
  const currentStage = useStage();
  const userQuery = useCurrentUserQuery();
  const pendingHref = useSessionStore((state) => state.pendingHref);
  usePendingHref(stage === 'active', currentStage);

  if (currentStage === stage) return children;
  if (!currentStage) {
    return (
      <ScrollScreen>
        <QueryView query={userQuery}>{() => null}</QueryView>
      </ScrollScreen>
    );
  }
  const hrefByStage: Record<Stage, Href> = {
    signedOut: '/sign-in',
    onboarding: '/onboarding',
    active: pendingHref ?? '/',
  };
  return <Redirect href={hrefByStage[currentStage]} withAnchor />;
}

/** Remembers a link that was opened before the `active` stage, until that stage is reached. */
function usePendingHref(isGuardingLinks: boolean, currentStage: Stage | undefined): void {
  const href = useUnstableGlobalHref();
  const [initialState] = useState({ href, stage: currentStage });
  useEffect(() => {
    if (!isGuardingLinks) return;
    if (currentStage === 'active') setPendingHref(null);
    else if (currentStage === initialState.stage && initialState.href !== '/') {
      setPendingHref(initialState.href);
    }
  }, [isGuardingLinks, currentStage, initialState]);
}
