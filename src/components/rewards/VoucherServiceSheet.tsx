import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Icon,
  InlineNote,
  RowContent,
  SelectableCard,
  ServiceIcon,
  Sheet,
  Stack,
  Text,
} from '@/components/ui';
import { playHaptic, showToast } from '@/design';
import { useSelectVoucherService } from '@/hooks/rewards';
import { useFormatters } from '@/i18n/useFormatters';
import type { VoucherResponse, VoucherService } from '@/network/generated';

import { VoucherCelebration } from './VoucherCelebration';

const VOUCHER_SERVICES: VoucherService[] = ['cafe', 'daycare', 'hotel'];

interface VoucherServiceSheetProps {
  voucher: VoucherResponse;
  /** Set right after the stamp that earned `voucher`, to show the celebration. */
  grantedBones?: number;
  onClose: () => void;
}

export function VoucherServiceSheet({ voucher, grantedBones, onClose }: VoucherServiceSheetProps) {
  const { t } = useTranslation('rewards');
  const { formatDate } = useFormatters();
  const selectService = useSelectVoucherService(voucher.id);
  const [selectedService, setSelectedService] = useState<VoucherService>();

  function confirmService(service: VoucherService) {
    selectService.mutate(service, {
      onSuccess: () => {
        playHaptic('success');
        showToast(t('choice.ready', { voucher: t(`voucher.${service}.name`) }));
        onClose();
      },
    });
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t(grantedBones ? 'choice.celebrationTitle' : 'choice.title')}
      footer={
        <>
          <Button
            label={t('choice.confirm')}
            disabled={!selectedService}
            loading={selectService.isPending}
            onPress={() => selectedService && confirmService(selectedService)}
          />
          <Button variant="plain" size="small" label={t('choice.later')} onPress={onClose} />
        </>
      }
    >
      {grantedBones ? (
        <Stack>
          <VoucherCelebration />
          <Text align="center">{t('choice.celebrationMessage', { amount: grantedBones })}</Text>
        </Stack>
      ) : null}
      <Stack gap="sm" role="radiogroup">
        {VOUCHER_SERVICES.map((service) => (
          <SelectableCard
            key={service}
            selected={service === selectedService}
            onPress={() => setSelectedService(service)}
          >
            <RowContent
              leading={<ServiceIcon service={service} />}
              title={t(`voucher.${service}.name`)}
              subtitle={t(`voucher.${service}.benefit`)}
              trailing={
                service === selectedService && <Icon name="checkmark-circle" color="primary" />
              }
            />
          </SelectableCard>
        ))}
      </Stack>
      <InlineNote
        icon="time-outline"
        text={t('choice.note', { date: formatDate(voucher.expiresAt, 'monthDay') })}
      />
    </Sheet>
  );
}
