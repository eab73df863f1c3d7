import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/staff/DeleteButton';
import { EditorScreen } from '@/components/staff/EditorScreen';
import {
  Card,
  confirmAction,
  FormDateInput,
  FormMultiChoiceField,
  FormSwitchRow,
  FormTextField,
  InlineNote,
  StackingRow,
} from '@/components/ui';
import { SERVICES } from '@/domain/services';
import { useToday } from '@/hooks/useNow';
import { useDeleteSpecialDate, useSaveSpecialDate } from '@/hooks/venue';
import { useFormatters } from '@/i18n/useFormatters';
import type { SpecialDateRequest, VenueResponse } from '@/network/generated';
import {
  specialDateSchema,
  toSpecialDateFormValues,
  type SpecialDateFormValues,
} from '@/validation/venue';

import { HalfHourField } from './HalfHourField';

/** Adds a special date when `date` is undefined. */
export function SpecialDateForm({ venue, date }: { venue: VenueResponse; date?: string }) {
  const { t } = useTranslation('venue', { keyPrefix: 'specialDates' });
  const { t: translateShared } = useTranslation(['common', 'venue']);
  const { formatDate, formatNumber } = useFormatters();
  const today = useToday();
  const saveSpecialDate = useSaveSpecialDate();
  const deleteSpecialDate = useDeleteSpecialDate();
  const findSpecialDate = (day?: string) => venue.specialDates.find((item) => item.date === day);
  const existing = findSpecialDate(date);
  const form = useForm<SpecialDateFormValues, unknown, SpecialDateRequest>({
    resolver: zodResolver(specialDateSchema),
    defaultValues: toSpecialDateFormValues(existing, venue.hours.weekend, formatNumber),
  });
  const { control } = form;
  const [hasHours, hasPeak] = useWatch({ control, name: ['hasHours', 'hasPeak'] });
  const services = SERVICES.map((value) => ({
    value,
    label: translateShared(`services.${value}`),
  }));

  async function confirmReplacement(request: SpecialDateRequest) {
    if (existing || !findSpecialDate(request.date)) return true;
    return confirmAction({
      title: t('replaceTitle'),
      message: t('replaceMessage', { date: formatDate(request.date) }),
      confirmLabel: translateShared('actions.save'),
    });
  }

  return (
    <EditorScreen
      title={t('editTitle')}
      form={form}
      onSave={saveSpecialDate.mutateAsync}
      confirmSave={confirmReplacement}
      renderTrailing={(close) =>
        existing && (
          <DeleteButton
            title={t('deleteTitle')}
            message={t('deleteMessage', { date: formatDate(existing.date) })}
            loading={deleteSpecialDate.isPending}
            onDelete={() => deleteSpecialDate.mutate(existing.date, { onSuccess: close })}
          />
        )
      }
    >
      <FormDateInput
        control={control}
        name="date"
        label={t('date')}
        minimumDate={today}
        disabled={Boolean(existing)}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
      />
      <FormMultiChoiceField
        control={control}
        name="closedServices"
        label={t('closedServices')}
        options={services}
      />
      <Card>
        <FormSwitchRow control={control} name="hasHours" label={t('hasHours')} />
        {hasHours && (
          <StackingRow align="flex-start" gap="md">
            <HalfHourField control={control} name="hours.opensAt" label={t('opensAt')} />
            <HalfHourField control={control} name="hours.closesAt" label={t('closesAt')} />
          </StackingRow>
        )}
        <FormSwitchRow control={control} name="hasPeak" label={t('hasPeak')} />
        {hasPeak && (
          <>
            <FormTextField
              control={control}
              name="peakSurchargeKrw"
              label={t('peakAmount')}
              suffix={translateShared('venue:prices.currency')}
              keyboardType="number-pad"
            />
            <FormMultiChoiceField
              control={control}
              name="peakServices"
              label={t('peakServices')}
              options={services}
            />
          </>
        )}
        <FormSwitchRow control={control} name="acceptsVouchers" label={t('acceptsVouchers')} />
      </Card>
      <InlineNote icon="information-circle-outline" text={t('hint')} />
    </EditorScreen>
  );
}
