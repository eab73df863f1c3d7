import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, SegmentedControl } from '@/components/ui';
import { useRequestCode, useSignInMethods } from '@/hooks/signIn';
import { applyFieldErrors } from '@/validation/fieldErrors';
import { IDENTIFIER_SCHEMAS, type SignInMethod } from '@/validation/signIn';

const INPUT_PROPS = {
  phone: { icon: 'call-outline', keyboardType: 'phone-pad', autoComplete: 'tel' },
  email: { icon: 'mail-outline', keyboardType: 'email-address', autoComplete: 'email' },
} as const;

export function IdentifierForm({ onCodeSent }: { onCodeSent: (identifier: string) => void }) {
  const { t } = useTranslation('auth');
  const methods = useSignInMethods();
  const [selectedMethod, setSelectedMethod] = useState<SignInMethod>('phone');
  const method = methods.includes(selectedMethod) ? selectedMethod : 'email';
  // One form per method, so that switching keeps what was typed in the other.
  const forms = { phone: useIdentifierForm('phone'), email: useIdentifierForm('email') };
  const form = forms[method];
  const requestCode = useRequestCode();

  const submitForm = form.handleSubmit(({ identifier }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(identifier, {
      onSuccess: () => onCodeSent(identifier),
      onError: (error) => applyFieldErrors(error, form.setError),
    });
  });

  return (
    <>
      {methods.length > 1 && (
        <SegmentedControl
          aria-label={t('signIn.method')}
          options={methods.map((value) => ({ value, label: t(`signIn.${value}`) }))}
          value={method}
          onChange={setSelectedMethod}
        />
      )}
      <FormTextField
        key={method}
        control={form.control}
        name="identifier"
        label={t(`signIn.${method}Label`)}
        hideLabel
        placeholder={t(`signIn.${method}Placeholder`)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
        {...INPUT_PROPS[method]}
      />
      <Button label={t('signIn.sendCode')} loading={requestCode.isPending} onPress={submitForm} />
    </>
  );
}

function useIdentifierForm(method: SignInMethod) {
  return useForm({
    resolver: zodResolver(IDENTIFIER_SCHEMAS[method]),
    defaultValues: { identifier: '' },
  });
}
