import { useFocusEffect, useRouter, useUnstableGlobalHref } from 'expo-router';
import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';

import { QueryView, ScrollScreen } from '@/components/ui';
import { useCurrentUserQuery, useIsSignedIn } from '@/hooks/currentUser';
import { setPendingHref } from '@/stores/sessionStore';

const HREF_BY_STAGE = { signedOut: '/sign-in', onboarding: '/onboarding', active: '/' };

type Stage = keyof typeof HREF_BY_STAGE;

/** Undefined while the signed-in user is neither cached nor loaded. */
function useStage(): Stage | undefined {
  const { data: user } = useCurrentUserQuery();
  if (!useIsSignedIn()) return 'signedOut';
  if (!user) return undefined;
  return user.hasRequiredConsents && user.displayName ? 'active' : 'onboarding';
}

/** Renders `children` only in `stage`; otherwise redirects to the route of the current stage. */
export function StageGuard({ stage, children }: PropsWithChildren<{ stage: Stage }>) {
  const currentStage = useStage();
  const [initialStage] = useState(currentStage);

  if (currentStage === stage) return children;
  if (!currentStage) return <UserLoadingScreen />;
  // A screen that was left by signing out is not a link, and the next user must not land on it.
  const isBlockedLink = stage === 'active' && initialStage === currentStage;
  return (
    <>
      {isBlockedLink && <PendingHrefRecorder />}
      <StageRedirect stage={currentStage} />
    </>
  );
}

function UserLoadingScreen() {
  return (
    <ScrollScreen>
      <QueryView query={useCurrentUserQuery()}>{() => null}</QueryView>
    </ScrollScreen>
  );
}

function PendingHrefRecorder() {
  const href = useUnstableGlobalHref();
  useEffect(() => {
    if (!Object.values(HREF_BY_STAGE).includes(href)) setPendingHref(href);
  }, [href]);
  return null;
}

/** Unlike `Redirect`, returns to the stage's route if it is already in the stack. */
function StageRedirect({ stage }: { stage: Stage }) {
  const router = useRouter();
  useFocusEffect(useCallback(() => router.dismissTo(HREF_BY_STAGE[stage]), [router, stage]));
  return null;
}
