import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, showToast } from '@/components/ui';
import { useConfirmBooking } from '@/hooks/bookingActions';
import { useFormatters } from '@/i18n/useFormatters';
import type { BookingSummary } from '@/network/generated';
import { adjustmentSchema } from '@/validation/staff';

import { EditorSheet } from './EditorSheet';
import { StaySummary } from './StaySummary';

interface AdjustmentSheetProps {
  booking: BookingSummary;
  onClose: () => void;
}

export function AdjustmentSheet({ booking, onClose }: AdjustmentSheetProps) {
  const { t } = useTranslation(['staff', 'venue']);
  const { formatKrw, formatNumber } = useFormatters();
  const confirmBooking = useConfirmBooking();
  const form = useForm({
    resolver: zodResolver(adjustmentSchema),
    defaultValues: { estimateKrw: formatNumber(booking.estimateKrw), reason: '' },
  });
  return (
    <EditorSheet
      title={t('adjust.title')}
      form={form}
      onSave={(values) => confirmBooking.mutateAsync({ bookingId: booking.id, ...values })}
      onSaved={() => showToast(t('done.confirmed'))}
      onClose={onClose}
      submitButton={{ label: t('actions.confirm') }}
    >
      <StaySummary booking={booking} />
      <FormTextField
        control={form.control}
        name="estimateKrw"
        label={t('adjust.amount')}
        hint={t('adjust.calculated', { amount: formatKrw(booking.estimateKrw) })}
        suffix={t('venue:prices.currency')}
        keyboardType="number-pad"
        selectTextOnFocus
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reason.label')}
        hint={t('reason.hint')}
      />
    </EditorSheet>
  );
}
