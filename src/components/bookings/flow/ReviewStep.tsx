import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormScreen, ListCard, Notice, SwitchRow, TextField } from '@/components/ui';
import type { Period } from '@/domain/bookingSchedule';
import { toVenueDate } from '@/domain/venueTime';
import { useRequestBooking } from '@/hooks/bookingActions';
import { useBookingEstimate } from '@/hooks/bookings';
import { useToday } from '@/hooks/useNow';
import { isClientError } from '@/network/apiError';
import type { BookingEstimate, BookingRequest, BookingResponse } from '@/network/generated';

import { BookingOverviewCard, type BookableDog } from '../BookingOverviewCard';
import { useBookingFormatters } from '../useBookingFormatters';
import { useCapacityOverride } from '../useCapacityOverride';

import { ReviewEstimate } from './ReviewEstimate';
import type { BookingDraft } from './useBookingDraft';
import { VoucherOffer } from './VoucherOffer';

const MAX_NOTE_LENGTH = 500;

export interface ReviewedRequest {
  request: BookingRequest;
  periods: Period[];
  /** The estimate without a voucher. */
  estimate: BookingEstimate;
}

interface ReviewStepProps {
  header: ReactNode;
  dogs: BookableDog[];
  reviewed: ReviewedRequest;
  draft: BookingDraft;
  isForCustomer: boolean;
  onChange: (changes: Partial<BookingDraft>) => void;
  onChangeDates: () => void;
  onCreated: (booking: BookingResponse) => void;
}

export function ReviewStep(props: ReviewStepProps) {
  const { header, dogs, reviewed, draft, isForCustomer, onChange } = props;
  const { t } = useTranslation(['booking', 'common']);
  const { formatError } = useBookingFormatters();
  const confirmOverride = useCapacityOverride();
  const { service, startAt } = reviewed.request;
  const { acceptsVouchers, availableVoucher } = reviewed.estimate;
  const isVoucherOffered = acceptsVouchers && availableVoucher?.id === draft.voucherId;
  const voucherId = isVoucherOffered ? draft.voucherId : null;
  const request = voucherId ? { ...reviewed.request, voucherId } : reviewed.request;
  const estimateQuery = useBookingEstimate(request, isForCustomer);
  const estimate = estimateQuery.data ?? reviewed.estimate;
  const submission = useRequestBooking(isForCustomer, { isErrorHandled: isClientError });
  const canCheckIn = useToday() === toVenueDate(startAt) && isForCustomer;
  const isEstimateCurrent = estimateQuery.data !== undefined && !estimateQuery.isPlaceholderData;
  const refusal = [submission.error, estimateQuery.error].find(isClientError);
  const isNoteTooLong = [...draft.note.trim()].length > MAX_NOTE_LENGTH;

  async function submit(): Promise<void> {
    if (isForCustomer && !(await confirmOverride(estimate.fullDates))) return;
    const staffOptions = isForCustomer && {
      overrideCapacity: estimate.fullDates.length > 0,
      checkIn: canCheckIn && draft.checkIn,
    };
    const body = { ...request, note: draft.note, ...staffOptions };
    submission.mutate(body, { onSuccess: props.onCreated });
  }

  const footer = (
    <>
      {refusal && (
        <Notice
          tone="danger"
          message={formatError(refusal)}
          action={{ label: t('flow.changeDates'), onPress: props.onChangeDates }}
        />
      )}
      {!refusal && estimateQuery.error && !isEstimateCurrent && (
        <Notice
          tone="danger"
          message={formatError(estimateQuery.error)}
          action={{ label: t('common:actions.retry'), onPress: estimateQuery.refetch }}
        />
      )}
      <Button
        label={t(isForCustomer ? 'flow.bookForCustomer' : 'flow.submit')}
        loading={submission.isPending || (estimateQuery.isFetching && !isEstimateCurrent)}
        disabled={isNoteTooLong || !isEstimateCurrent}
        onPress={submit}
      />
    </>
  );

  return (
    <FormScreen header={header} footer={footer} gap="md">
      <BookingOverviewCard service={service} dogs={dogs} periods={reviewed.periods} />
      {estimate.availableVoucher && service !== 'grooming' && (
        <VoucherOffer
          service={service}
          voucher={estimate.availableVoucher}
          isAccepted={estimate.acceptsVouchers}
          isApplied={voucherId !== null}
          onChange={(selectedId) => {
            submission.reset();
            onChange({ voucherId: selectedId });
          }}
        />
      )}
      {canCheckIn && (
        <ListCard>
          <SwitchRow
            label={t('flow.checkInNow')}
            value={draft.checkIn}
            onChange={(checkIn) => onChange({ checkIn })}
          />
        </ListCard>
      )}
      <TextField
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        multiline
        value={draft.note}
        onChangeText={(note) => onChange({ note })}
        error={
          isNoteTooLong ? t('common:validation.tooLong', { maximum: MAX_NOTE_LENGTH }) : undefined
        }
      />
      <ReviewEstimate estimate={estimate} dogs={dogs} isForCustomer={isForCustomer} />
    </FormScreen>
  );
}
