import { useTranslation } from 'react-i18next';

import { Button, Notice, Row, Skeleton, Stack, Text, type ButtonProps } from '@/components/ui';
import { spacing, useIsLargeText } from '@/design';
import type { ScheduleSelection } from '@/hooks/useScheduleSelection';
import { useFormatters } from '@/i18n/useFormatters';
import { isClientError } from '@/network/apiError';
import type { Estimate } from '@/network/generated';

import { useBookingFormatters } from '../useBookingFormatters';

interface ScheduleFooterProps {
  selection: ScheduleSelection;
  /** Undefined until the estimate for the current selection has arrived. */
  estimate: Pick<Estimate, 'estimateKrw' | 'unit' | 'unitCount'> | undefined;
  fullDates: string[];
  error: Error | null;
  onRetry: () => void;
  action: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'>;
}

function EstimateSummary({ selection, estimate, error }: ScheduleFooterProps) {
  const { t } = useTranslation('booking');
  const { formatKrw } = useFormatters();
  const { formatUnits } = useBookingFormatters();
  const { start, end, periods } = selection;
  if (periods.length === 0 || error) {
    if (!start.date || error) return <Text variant="caption">{t('schedule.hints.date')}</Text>;
    return <Text variant="caption">{t(`schedule.hints.${end.date ? 'time' : 'checkOut'}`)}</Text>;
  }
  if (!estimate) return <Skeleton width="70%" height={spacing.xl} />;
  return (
    <>
      <Text variant="caption">
        {t('estimate.summary', { units: formatUnits(estimate.unit, estimate.unitCount) })}
      </Text>
      <Text variant="figureLarge">{formatKrw(estimate.estimateKrw)}</Text>
    </>
  );
}

/** The live estimate, or what stands in its way, beside the button that continues. */
export function ScheduleFooter(props: ScheduleFooterProps) {
  const { selection, estimate, fullDates, error, onRetry, action } = props;
  const { t } = useTranslation(['booking', 'common']);
  const { formatError, formatDateList } = useBookingFormatters();
  const { isStaffAction } = selection.context;
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Stack : Row;
  const isFull = fullDates.length > 0;
  const isBlocked = !estimate || error !== null || (isFull && !isStaffAction);
  const retryAction = { label: t('common:actions.retry'), onPress: onRetry };
  return (
    <>
      {error && (
        <Notice
          tone="danger"
          message={formatError(error)}
          action={isClientError(error) ? undefined : retryAction}
        />
      )}
      {!error && isFull && (
        <Notice
          tone={isStaffAction ? 'warning' : 'danger'}
          message={t('datedErrors.capacity_full', { dates: formatDateList(fullDates) })}
        />
      )}
      <Container gap="md">
        <Stack gap="none" role="status" flex={!isLargeText}>
          <EstimateSummary {...props} />
        </Stack>
        <Button flex={!isLargeText} {...action} disabled={isBlocked || action.disabled} />
      </Container>
    </>
  );
}
