import { useCallback, useEffect } from 'react';

import { useAdapters } from '@/device/AdapterContext';
import { redactError } from '@/domain/errorRedaction';

import { useCurrentUserQuery, useIsSignedIn } from './currentUser';

function useHasCrashReportConsent(): boolean {
  const { data: user } = useCurrentUserQuery();
  return useIsSignedIn() && Boolean(user?.consents.includes('crash_reports'));
}

/** Turns the collection of native crashes on and off with the user's consent. */
export function useCrashCollection(): void {
  const { crashReporter } = useAdapters();
  const hasConsent = useHasCrashReportConsent();
  useEffect(() => {
    void crashReporter.setEnabled(hasConsent);
  }, [crashReporter, hasConsent]);
}

/** Returns a function that reports an error, redacted, if the user has consented. */
export function useReportError(): (error: unknown) => void {
  const { crashReporter } = useAdapters();
  const hasConsent = useHasCrashReportConsent();
  return useCallback(
    (error) => {
      if (hasConsent) crashReporter.recordError(redactError(error));
    },
    [crashReporter, hasConsent],
  );
}
