import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '@/components/ui';
import { useCrashCollection, useReportError } from '@/hooks/crashReports';

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        picture="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.retry'), onPress: resetErrorBoundary }}
      />
    </ScrollScreen>
  );
}

export function RootErrorBoundary({ children }: PropsWithChildren) {
  useCrashCollection();
  const reportError = useReportError();
  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onError={reportError}>
      {children}
    </ErrorBoundary>
  );
}
