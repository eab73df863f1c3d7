import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPicture, type EmptyPictureName } from '@/components/illustrations';
import { useGoBack } from '@/components/navigation/useGoBack';
import { hasErrorCode, hasErrorStatus } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';

import { Button, type ButtonProps } from './Button';
import { Stack } from './Layout';
import { SkeletonList } from './Skeleton';
import { Text } from './Text';

const COMPACT_PICTURE_SIZE = 112;

interface EmptyStateProps extends PropsWithChildren {
  message: string;
  title?: string;
  picture?: EmptyPictureName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'loading' | 'variant'>;
  /** A smaller layout for use inside a card or a section. */
  compact?: boolean;
}

export function EmptyState({
  message,
  title,
  picture,
  action,
  compact,
  children,
}: EmptyStateProps) {
  return (
    <Stack
      align="center"
      justify="center"
      gap={compact ? 'sm' : 'lg'}
      padding={compact ? 'none' : 'xl'}
      style={!compact && { flexGrow: 1 }}
    >
      <EmptyPicture name={picture} size={compact ? COMPACT_PICTURE_SIZE : undefined} />
      <Stack gap="xs">
        {title ? (
          <Text variant="heading" role="heading" align="center">
            {title}
          </Text>
        ) : null}
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && (
        <Button
          size={compact ? 'small' : 'regular'}
          variant={compact ? 'tinted' : 'primary'}
          {...action}
        />
      )}
      {children}
    </Stack>
  );
}

/** For something that was deleted, or that the user may not see. */
export function UnavailableState({ message }: { message?: string }) {
  const { t } = useTranslation('ui');
  const goBack = useGoBack();
  return (
    <EmptyState
      picture="search"
      title={t('unavailableTitle')}
      message={message ?? t('unavailableMessage')}
      action={{ label: t('goBack'), onPress: goBack }}
    />
  );
}

/** The fields of a TanStack Query result that the state views read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

export function isUnavailableError(error: unknown): boolean {
  return hasErrorStatus(error, 403, 404);
}

/** Renders cached data when there is any, else the skeleton, offline, error or unavailable view. */
export function QueryView<Data>({ query, skeleton, compact, children }: QueryViewProps<Data>) {
  const { t } = useTranslation(['ui', 'common']);
  if (isUnavailableError(query.error)) return <UnavailableState />;
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton ?? <SkeletonList />;
  const isOffline = hasErrorCode(query.error, 'offline');
  return (
    <EmptyState
      picture={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'offlineTitle' : 'errorTitle')}
      message={isOffline ? t('offlineMessage') : getErrorMessage(query.error)}
      compact={compact}
      action={{
        label: t('common:actions.retry'),
        onPress: () => query.refetch(),
        loading: query.isFetching,
      }}
    />
  );
}
