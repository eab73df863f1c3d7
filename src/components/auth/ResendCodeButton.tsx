import { useTranslation } from 'react-i18next';

import { Button, showToast, Stack, Text } from '@/components/ui';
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

  if (remainingSec > 0) {
    return (
      <Stack padding="md">
        <Text color="textSecondary" align="center">
          {t('code.resendIn', { seconds: remainingSec })}
        </Text>
      </Stack>
    );
  }
  return (
    <Button
      variant="plain"
      size="small"
      label={t('code.resend')}
      loading={requestCode.isPending}
      onPress={() => requestCode.mutate(identifier, { onSuccess: handleSuccess })}
    />
  );
}
