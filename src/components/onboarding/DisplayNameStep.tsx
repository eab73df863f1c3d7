import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepIntroduction } from '@/components/auth/StepIntroduction';
import { DogIllustration } from '@/components/illustrations';
import { Button, FormScreen, FormTextField } from '@/components/ui';
import { sizes } from '@/design';
import { useUpdateProfile } from '@/hooks/currentUser';
import { setPendingHref, useSessionStore } from '@/stores/sessionStore';
import { applyFieldErrors } from '@/validation/fieldErrors';
import { displayNameSchema } from '@/validation/profile';

export function DisplayNameStep({ header }: { header: ReactNode }) {
  const { t } = useTranslation(['auth', 'common']);
  const pendingHref = useSessionStore((state) => state.pendingHref);
  const updateProfile = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(displayNameSchema),
    defaultValues: { displayName: '' },
  });

  const submitForm = form.handleSubmit((profile) => {
    // Saving the name completes onboarding. A user who came from a link has already chosen.
    setPendingHref(pendingHref ?? '/welcome');
    updateProfile.mutate(profile, { onError: (error) => applyFieldErrors(error, form.setError) });
  });

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          label={t('common:actions.continue')}
          loading={updateProfile.isPending}
          onPress={submitForm}
        />
      }
    >
      <StepIntroduction
        picture={<DogIllustration expression="curious" size={sizes.avatarLarge} />}
        title={t('name.title')}
        subtitle={t('name.subtitle')}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('name.label')}
        icon="person-outline"
        autoFocus
        autoComplete="nickname"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
