import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, showToast } from '@/components/ui';
import { useRejectBooking, useRejectBookingGroup } from '@/hooks/bookingActions';
import type { BookingSummary, RejectionRequest } from '@/network/generated';
import { rejectionSchema } from '@/validation/staff';

import { EditorSheet } from './EditorSheet';
import { ReasonChips } from './ReasonChips';
import { StaySummary } from './StaySummary';

interface RejectionSheetProps {
  booking: BookingSummary;
  /** Above 1, every unanswered booking of the booking's group is rejected. */
  bookingCount: number;
  onClose: () => void;
}

export function RejectionSheet({ booking, bookingCount, onClose }: RejectionSheetProps) {
  const { t } = useTranslation('staff');
  const rejectBooking = useRejectBooking();
  const rejectGroup = useRejectBookingGroup();
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });

  function sendRejection(values: RejectionRequest): Promise<unknown> {
    return booking.groupId && bookingCount > 1
      ? rejectGroup.mutateAsync({ groupId: booking.groupId, ...values })
      : rejectBooking.mutateAsync({ bookingId: booking.id, ...values });
  }

  return (
    <EditorSheet
      title={t('reject.title', { count: bookingCount })}
      form={form}
      onSave={sendRejection}
      onSaved={() => showToast(t('done.rejected'))}
      onClose={onClose}
      submitButton={{ label: t('actions.reject'), variant: 'danger' }}
    >
      {bookingCount === 1 && <StaySummary booking={booking} />}
      <ReasonChips
        reasons={[t('reject.fullyBooked'), t('reject.vaccinationNeeded')]}
        onSelect={(reason) => form.setValue('reason', reason, { shouldValidate: true })}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reason.optionalLabel')}
        hint={t('reason.hint')}
      />
    </EditorSheet>
  );
}
