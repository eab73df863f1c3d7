import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '@/components/illustrations';
import { NavigationHeader } from '@/components/navigation';
import { Button, FormScreen } from '@/components/ui';
import { sizes } from '@/design';
import { useVerifyCode } from '@/hooks/signIn';
import { isClientError } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';
import { signInCodeSchema } from '@/validation/signIn';

import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { StepIntroduction } from './StepIntroduction';

export function CodeForm({ identifier }: { identifier: string }) {
  const { t } = useTranslation('auth');
  const verifyCode = useVerifyCode();
  const form = useForm({
    resolver: zodResolver(signInCodeSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });

  function showRefusal(error: Error): void {
    if (isClientError(error)) form.setError('code', { message: getErrorMessage(error) });
  }

  const submitForm = form.handleSubmit(({ code }) => {
    if (!verifyCode.isPending) verifyCode.mutate({ identifier, code }, { onError: showRefusal });
  });

  function changeCode(code: string): void {
    form.clearErrors();
    field.onChange(code);
    if (signInCodeSchema.safeParse({ code }).success) void submitForm();
  }

  return (
    <FormScreen
      header={<NavigationHeader title={t('code.header')} fallbackHref="/sign-in" />}
      footer={
        <Button label={t('code.submit')} loading={verifyCode.isPending} onPress={submitForm} />
      }
    >
      <StepIntroduction
        picture={<EmptyPicture name="chat" size={sizes.avatarLarge} />}
        title={t('code.title')}
        subtitle={t('code.sentTo', { identifier })}
      />
      <CodeInput
        label={t('code.label')}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={changeCode}
      />
      <ResendCodeButton identifier={identifier} onSent={() => form.reset()} />
    </FormScreen>
  );
}
