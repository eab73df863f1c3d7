import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '@/components/illustrations';
import { NavigationHeader } from '@/components/navigation';
import { Button, FormScreen, FormTextField, Stack, Text } from '@/components/ui';
import { playHaptic } from '@/design';
import { useAcceptInvite } from '@/hooks/family';
import { isClientError } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';
import { joinSchema } from '@/validation/invite';

import { JoinConfirmation } from './JoinConfirmation';

/** A link fills in `initialCode`, but only the user's tap redeems it. */
export function JoinForm({ initialCode = '' }: { initialCode?: string }) {
  const { t } = useTranslation('family');
  const acceptInvite = useAcceptInvite();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { code: initialCode },
  });

  const join = handleSubmit(({ code }) => {
    if (acceptInvite.isPending) return;
    acceptInvite.mutate(code, {
      onSuccess: () => playHaptic('success'),
      onError: (error) =>
        isClientError(error) && setError('code', { message: getErrorMessage(error) }),
    });
  });

  if (acceptInvite.data) return <JoinConfirmation invite={acceptInvite.data} />;
  return (
    <FormScreen
      header={<NavigationHeader title={t('join.title')} />}
      footer={<Button label={t('join.action')} loading={acceptInvite.isPending} onPress={join} />}
    >
      <Stack align="center" padding="md">
        <EmptyPicture name="family" />
        <Text color="textSecondary" align="center">
          {t('join.prompt')}
        </Text>
      </Stack>
      <FormTextField
        control={control}
        name="code"
        label={t('invite.code')}
        icon="key-outline"
        hint={t('join.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="join"
        onSubmitEditing={() => join()}
      />
    </FormScreen>
  );
}
