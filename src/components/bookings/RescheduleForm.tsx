import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/components/navigation';
import { InlineNote, ScrollScreen, showToast, useDiscardGuard } from '@/components/ui';
import { toSchedule } from '@/domain/bookingSchedule';
import { useRescheduleEstimate } from '@/hooks/bookings';
import { useScheduleSelection } from '@/hooks/useScheduleSelection';
import { useFormatters } from '@/i18n/useFormatters';
import type { BookingDetail } from '@/network/generated';

import { RescheduleSheet } from './RescheduleSheet';
import { ScheduleFields } from './schedule/ScheduleFields';
import { ScheduleFooter } from './schedule/ScheduleFooter';
import { useBookingFormatters } from './useBookingFormatters';

const isSameInstant = (first: string, second: string) => Date.parse(first) === Date.parse(second);

export function RescheduleForm({ header, booking }: { header: ReactNode; booking: BookingDetail }) {
  const { t } = useTranslation('booking');
  const goBack = useGoBack(`/bookings/${booking.id}`);
  const { formatKrw } = useFormatters();
  const { formatPeriod } = useBookingFormatters();
  const [schedule, setSchedule] = useState(() => toSchedule(booking));
  const [isReviewing, setIsReviewing] = useState(false);
  const selection = useScheduleSelection(
    { service: booking.service, dogCount: 1, isStaffAction: true, currentBooking: booking },
    schedule,
  );
  const [period] = selection.periods;
  const { data: plan, error, refetch } = useRescheduleEstimate(booking.id, period);
  const isChanged =
    period !== undefined &&
    !(isSameInstant(period.startAt, booking.startAt) && isSameInstant(period.endAt, booking.endAt));
  const releaseGuard = useDiscardGuard(isChanged);

  function finishReschedule(): void {
    setIsReviewing(false);
    showToast(t('reschedule.done'));
    releaseGuard();
    goBack();
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <ScheduleFooter
          selection={selection}
          estimate={plan?.estimate}
          fullDates={plan?.fullDates ?? []}
          error={error}
          onRetry={refetch}
          action={{
            label: t('flow.review'),
            disabled: !isChanged,
            onPress: () => setIsReviewing(true),
          }}
        />
      }
    >
      <InlineNote
        icon="calendar-outline"
        text={t('reschedule.current', {
          period: `${formatPeriod(booking)} · ${formatKrw(booking.estimateKrw)}`,
        })}
      />
      <ScheduleFields
        selection={selection}
        onChange={(changes) => setSchedule({ ...schedule, ...changes })}
      />
      {period && plan && (
        <RescheduleSheet
          visible={isReviewing}
          booking={booking}
          period={period}
          plan={plan}
          onClose={() => setIsReviewing(false)}
          onSaved={finishReschedule}
        />
      )}
    </ScrollScreen>
  );
}
