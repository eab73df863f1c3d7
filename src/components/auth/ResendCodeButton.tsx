import { useTranslation } from 'react-i18next';

import { Button, showToast } from '@/components/ui';
import { useRequestCode } from '@/hooks/signIn';
import { useCountdown } from '@/hooks/useCountdown';

const RESEND_DELAY_SEC = 30;

export function ResendCodeButton({
  identifier,
  onSent,
}: {
  identifier: string;
  onSent: () => void;
}) {
  const { t } = useTranslation('auth');
  const { remainingSec, restart } = useCountdown(RESEND_DELAY_SEC);
  const requestCode = useRequestCode();

  function handleSuccess(): void {
    restart();
    showToast(t('code.resent'));
    onSent();
  }

  return (
    <Button
      variant="plain"
      size="small"
      label={remainingSec > 0 ? t('code.resendIn', { seconds: remainingSec }) : t('code.resend')}
      disabled={remainingSec > 0}
      loading={requestCode.isPending}
      onPress={() => requestCode.mutate(identifier, { onSuccess: handleSuccess })}
    />
  );
}
