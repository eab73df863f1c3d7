import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { NavigationHeader } from '@/components/navigation';
import {
  Button,
  Card,
  DetailRow,
  EmptyState,
  FormScreen,
  FormTextField,
  Notice,
} from '@/components/ui';
import { playHaptic } from '@/design';
import { formatVoucherCode } from '@/domain/rewards';
import { useLookUpVoucher, useRedeemVoucher } from '@/hooks/rewards';
import { isClientError } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';
import { voucherCodeSchema } from '@/validation/voucherCode';

import { VoucherTicket } from './VoucherTicket';

/** Staff check a code, see whose voucher it is, then redeem it. */
export function RedeemVoucherForm() {
  const { t } = useTranslation('rewards');
  const form = useForm({ resolver: zodResolver(voucherCodeSchema), defaultValues: { code: '' } });
  const lookup = useLookUpVoucher();
  const redemption = useRedeemVoucher();
  const result = redemption.data ?? lookup.data;

  const submitCode = form.handleSubmit(({ code }) =>
    lookup.mutate(code, {
      onSuccess: () => Keyboard.dismiss(),
      onError: (error) => {
        if (isClientError(error)) form.setError('code', { message: getErrorMessage(error) });
      },
    }),
  );

  function resetForm() {
    form.reset();
    lookup.reset();
    redemption.reset();
  }

  const header = <NavigationHeader title={t('redeem.title')} fallbackHref="/staff" />;
  if (!result) {
    return (
      <FormScreen
        header={header}
        footer={
          <Button label={t('redeem.check')} loading={lookup.isPending} onPress={submitCode} />
        }
      >
        <Card>
          <EmptyState compact picture="voucher" message={t('redeem.instructions')} />
          <FormTextField
            control={form.control}
            name="code"
            label={t('redeem.code')}
            icon="ticket-outline"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            keyboardType="ascii-capable"
            returnKeyType="search"
            onSubmitEditing={submitCode}
          />
        </Card>
      </FormScreen>
    );
  }

  const { voucher, holderName } = result;
  return (
    <FormScreen
      header={header}
      footer={
        <>
          {!redemption.isSuccess && (
            <Button
              label={t('redeem.confirm')}
              loading={redemption.isPending}
              onPress={() =>
                redemption.mutate(voucher.code, { onSuccess: () => playHaptic('success') })
              }
            />
          )}
          <Button variant="secondary" label={t('redeem.another')} onPress={resetForm} />
        </>
      }
    >
      <VoucherTicket voucher={voucher}>
        <DetailRow label={t('redeem.holder')} value={holderName} />
        <DetailRow label={t('redeem.code')} value={formatVoucherCode(voucher.code)} />
      </VoucherTicket>
      {redemption.isSuccess ? (
        <EmptyState picture="done" message={t('redeem.done', { name: holderName })} />
      ) : (
        <Notice message={t('redeem.warning')} />
      )}
    </FormScreen>
  );
}
