import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Notice, Sheet, Text } from '@/components/ui';
import type { Period } from '@/domain/bookingSchedule';
import { useRescheduleBooking } from '@/hooks/bookingActions';
import { useFormatters } from '@/i18n/useFormatters';
import { hasErrorStatus } from '@/network/apiError';
import type { BookingDetail, RescheduleEstimate } from '@/network/generated';
import { applyFieldErrors } from '@/validation/fieldErrors';
import { rescheduleSchema } from '@/validation/reschedule';

import { EstimateLines } from './EstimateCard';
import { useBookingFormatters } from './useBookingFormatters';

interface RescheduleSheetProps {
  visible: boolean;
  booking: BookingDetail;
  period: Period;
  plan: RescheduleEstimate;
  onClose: () => void;
  onSaved: () => void;
}

export function RescheduleSheet(props: RescheduleSheetProps) {
  const { visible, booking, period, plan, onClose, onSaved } = props;
  const { t } = useTranslation('booking');
  const { formatNumber, formatDateTime } = useFormatters();
  const { formatDateList, formatError } = useBookingFormatters();
  const form = useForm({
    resolver: zodResolver(rescheduleSchema),
    values: { estimateKrw: formatNumber(plan.estimate.estimateKrw), reason: '' },
  });
  const reschedule = useRescheduleBooking({
    isErrorHandled: (error) => hasErrorStatus(error, 409),
  });
  const overrideCapacity = plan.fullDates.length > 0;

  const submit = form.handleSubmit((values) =>
    reschedule.mutate(
      { bookingId: booking.id, ...period, ...values, overrideCapacity },
      { onSuccess: onSaved, onError: (error) => applyFieldErrors(error, form.setError) },
    ),
  );

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('reschedule.title')}
      isDirty={form.formState.isDirty}
      footer={
        <Button
          variant={overrideCapacity ? 'danger' : 'primary'}
          label={t(overrideCapacity ? 'override.confirm' : 'reschedule.save')}
          loading={reschedule.isPending}
          onPress={submit}
        />
      }
    >
      <Text variant="bodyStrong">
        {`${formatDateTime(period.startAt)} – ${formatDateTime(period.endAt)}`}
      </Text>
      <EstimateLines estimate={plan.estimate} />
      {plan.returnsVoucher && <Notice tone="warning" message={t('reschedule.voucherReturned')} />}
      {overrideCapacity && (
        <Notice
          tone="warning"
          message={t('override.message', { dates: formatDateList(plan.fullDates) })}
        />
      )}
      <FormTextField
        control={form.control}
        name="estimateKrw"
        label={t('reschedule.estimate')}
        keyboardType="number-pad"
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reschedule.reason')}
        hint={t('reschedule.reasonHint')}
      />
      {hasErrorStatus(reschedule.error, 409) && (
        <Notice tone="danger" message={formatError(reschedule.error)} />
      )}
    </Sheet>
  );
}
