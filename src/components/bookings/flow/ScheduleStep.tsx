import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/ui';
import type { BookingSchedule } from '@/domain/bookingSchedule';
import { useBookingEstimate } from '@/hooks/bookings';
import { useScheduleSelection } from '@/hooks/useScheduleSelection';
import type { Service } from '@/network/generated';

import { ScheduleFields } from '../schedule/ScheduleFields';
import { ScheduleFooter } from '../schedule/ScheduleFooter';

import type { ReviewedRequest } from './ReviewStep';
import { buildRequest } from './useBookingDraft';

interface ScheduleStepProps {
  header: ReactNode;
  service: Service;
  dogIds: string[];
  schedule: BookingSchedule;
  isForCustomer: boolean;
  onChange: (changes: Partial<BookingSchedule>) => void;
  onReview: (reviewed: ReviewedRequest) => void;
}

export function ScheduleStep(props: ScheduleStepProps) {
  const { header, service, dogIds, schedule, isForCustomer, onChange, onReview } = props;
  const { t } = useTranslation('booking');
  const context = { service, dogCount: dogIds.length, isStaffAction: isForCustomer };
  const selection = useScheduleSelection(context, schedule);
  const { periods } = selection;
  const request = buildRequest(service, dogIds, periods);
  const estimateQuery = useBookingEstimate(request, isForCustomer);
  const estimate = estimateQuery.isPlaceholderData ? undefined : estimateQuery.data;
  return (
    <ScrollScreen
      header={header}
      footer={
        <ScheduleFooter
          selection={selection}
          estimate={estimate}
          fullDates={estimate?.fullDates ?? []}
          error={estimateQuery.error}
          onRetry={estimateQuery.refetch}
          action={{
            label: t('flow.review'),
            onPress: () => request && estimate && onReview({ request, periods, estimate }),
          }}
        />
      }
    >
      <ScheduleFields selection={selection} onChange={onChange} />
    </ScrollScreen>
  );
}
