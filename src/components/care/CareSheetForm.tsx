import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NavigationHeader, useGoBack } from '@/components/navigation';
import { Button, FormScreen, FormTextField, Notice, useDiscardGuard } from '@/components/ui';
import { showToast } from '@/design';
import { useSaveCareSheet } from '@/hooks/care';
import type { CareSheetFields, CareSheetResponse, DogResponse } from '@/network/generated';
import { careSheetSchema } from '@/validation/careSchemas';
import { applyFieldErrors } from '@/validation/fieldErrors';

const TEXT_FIELD_NAMES = ['allergies', 'feeding', 'temperament'] as const;

interface CareSheetFormProps {
  dog: DogResponse;
  careSheet: CareSheetResponse;
}

export function CareSheetForm({ dog, careSheet }: CareSheetFormProps) {
  const { t } = useTranslation(['care', 'common']);
  const goBack = useGoBack(`/dogs/${dog.id}`);
  const saving = useSaveCareSheet(dog.id);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(careSheetSchema),
    values: {
      ...careSheet,
      contactPhone: careSheet.contactPhone?.displayNumber ?? '',
      vetPhone: careSheet.vetPhone?.displayNumber ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const releaseGuard = useDiscardGuard(formState.isDirty);

  function saveCareSheet(fields: CareSheetFields) {
    saving.mutate(fields, {
      onSuccess() {
        showToast(t('common:saved'));
        releaseGuard();
        goBack();
      },
      onError: (error) => applyFieldErrors(error, setError),
    });
  }

  return (
    <FormScreen
      header={<NavigationHeader title={t('sheet.title')} subtitle={dog.name} />}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={saving.isPending}
          onPress={handleSubmit(saveCareSheet)}
        />
      }
    >
      <Notice message={t('sheet.introduction')} />
      <FormTextField
        control={control}
        name="contactPhone"
        label={t('sheet.contactPhone')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
      {TEXT_FIELD_NAMES.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`sheet.${name}`)}
          placeholder={t(`sheet.placeholders.${name}`)}
          multiline
        />
      ))}
      <FormTextField control={control} name="vetName" label={t('sheet.vetName')} />
      <FormTextField
        control={control}
        name="vetPhone"
        label={t('sheet.vetPhone')}
        icon="call-outline"
        inputMode="tel"
      />
    </FormScreen>
  );
}
