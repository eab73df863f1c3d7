import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NavigationHeader, useGoBack } from '@/components/navigation';
import {
  Button,
  FormScreen,
  FormTextField,
  showToast,
  Stack,
  Text,
  useDiscardGuard,
  UserAvatar,
} from '@/components/ui';
import { sizes } from '@/design';
import { useCurrentUser, useUpdateProfile } from '@/hooks/currentUser';
import { applyFieldErrors } from '@/validation/fieldErrors';
import { profileSchema } from '@/validation/profile';

export function ProfileForm() {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const goBack = useGoBack('/settings');
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: user.displayName,
      contactPhone: user.displayContactPhone,
    },
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit((profile) =>
    updateProfile.mutate(profile, {
      onSuccess: () => {
        showToast(t('common:saved'));
        releaseGuard();
        goBack();
      },
      onError: (error) => applyFieldErrors(error, form.setError),
    }),
  );

  return (
    <FormScreen
      header={<NavigationHeader title={t('profile.edit')} fallbackHref="/settings" />}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={updateProfile.isPending}
          onPress={submitForm}
        />
      }
    >
      <Stack align="center" gap="sm" padding="lg">
        <UserAvatar name={user.displayName} size={sizes.avatarLarge} />
        <Text color="textSecondary" align="center" style={{ alignSelf: 'stretch' }}>
          {t('profile.signedInAs', { identifier: user.displayAuthId })}
        </Text>
      </Stack>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth:name.label')}
        hint={t('auth:name.subtitle')}
        icon="person-outline"
        autoComplete="nickname"
      />
      <FormTextField
        control={form.control}
        name="contactPhone"
        label={t('profile.contactPhone')}
        hint={t('profile.contactPhoneHint')}
        icon="call-outline"
        keyboardType="phone-pad"
        autoComplete="tel"
      />
    </FormScreen>
  );
}
