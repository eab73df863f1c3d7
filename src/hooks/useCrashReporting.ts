import { useEffect } from 'react';

import { useAdapters } from '@/device/AdapterContext';
import { redactError } from '@/domain/errorRedaction';

import { useCurrentUserQuery, useIsSignedIn } from './currentUser';

/** Follows the user's consent to crash reports. Returns a function that reports an error. */
export function useCrashReporting(): (error: unknown) => void {
  const { crashReporter } = useAdapters();
  const { data: user } = useCurrentUserQuery();
  const hasConsent = useIsSignedIn() && Boolean(user?.consents.includes('crash_reports'));

  useEffect(() => {
    void crashReporter.setEnabled(hasConsent);
  }, [crashReporter, hasConsent]);

  return function reportError(error) {
    if (hasConsent) crashReporter.recordError(redactError(error));
  };
}
