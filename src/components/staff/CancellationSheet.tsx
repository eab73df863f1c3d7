import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSwitchRow, FormTextField, showToast } from '@/components/ui';
import { useCancelBooking } from '@/hooks/bookingActions';
import type { BookingResponse } from '@/network/generated';
import { cancellationSchema } from '@/validation/staff';

import { EditorSheet } from './EditorSheet';
import { ReasonChips } from './ReasonChips';
import { StaySummary } from './StaySummary';

interface CancellationSheetProps {
  booking: BookingResponse;
  onClose: () => void;
}

export function CancellationSheet({ booking, onClose }: CancellationSheetProps) {
  const { t } = useTranslation('staff');
  const cancelBooking = useCancelBooking();
  const form = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: '', returnVoucher: true },
  });
  return (
    <EditorSheet
      title={t('cancel.title')}
      form={form}
      onSave={(values) => cancelBooking.mutateAsync({ bookingId: booking.id, ...values })}
      onSaved={() => showToast(t('done.cancelled'))}
      onClose={onClose}
      submitButton={{ label: t('actions.cancel'), variant: 'danger' }}
    >
      <StaySummary booking={booking} />
      <ReasonChips
        reasons={[t('cancel.askedByGuardian'), t('cancel.noShow')]}
        onSelect={(reason) => form.setValue('reason', reason, { shouldValidate: true })}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reason.label')}
        hint={t('reason.hint')}
      />
      {booking.voucherId ? (
        <FormSwitchRow
          control={form.control}
          name="returnVoucher"
          label={t('cancel.returnVoucher')}
        />
      ) : null}
    </EditorSheet>
  );
}
