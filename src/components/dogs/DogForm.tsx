import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useForm, useWatch, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DEFAULT_APPEARANCE } from '@/components/illustrations';
import { useImageUpload } from '@/components/images/useImageUpload';
import { NavigationHeader } from '@/components/navigation';
import { Button, FormScreen, useDiscardGuard } from '@/components/ui';
import { showToast } from '@/design';
import { useBreedList } from '@/hooks/breeds';
import type { DogCreate, DogResponse } from '@/network/generated';
import { dogSchema, type DogFormInput, type DogFormOutput } from '@/validation/dogSchema';
import { applyFieldErrors } from '@/validation/fieldErrors';

import { DeleteDogButton } from './DeleteDogButton';
import { DogFields } from './DogFields';
import { DogPhotoInput } from './DogPhotoInput';

function buildDefaultValues(dog?: DogResponse): DefaultValues<DogFormInput> {
  return {
    photo: dog?.photo ?? null,
    name: dog?.name ?? '',
    breed: dog?.breed ?? '',
    weightKg: dog?.weightKg.toFixed(1) ?? '',
    birthDate: dog?.birthDate ?? null,
    sex: dog?.sex ?? undefined,
    neutered: dog?.neutered ?? false,
    allowsVisitorPosts: dog?.allowsVisitorPosts ?? false,
  };
}

interface DogFormProps {
  title: string;
  /** The dog being edited. */
  dog?: DogResponse;
  onSubmit: (fields: DogCreate, isWeightChanged: boolean) => Promise<DogResponse>;
  onSaved: (dog: DogResponse) => void;
}

export function DogForm({ title, dog, onSubmit, onSaved }: DogFormProps) {
  const { t } = useTranslation(['common', 'dogs']);
  const router = useRouter();
  const form = useForm<DogFormInput, unknown, DogFormOutput>({
    resolver: zodResolver(dogSchema),
    defaultValues: buildDefaultValues(dog),
  });
  const { control, formState } = form;
  const { isDirty, isSubmitting, dirtyFields } = formState;
  const releaseGuard = useDiscardGuard(isDirty);
  const upload = useImageUpload();
  const [photo, breed] = useWatch({ control, name: ['photo', 'breed'] });
  const breedAppearance = useBreedList().data?.find(({ code }) => code === breed)?.appearance;

  async function saveDog({ photo: newPhoto, ...fields }: DogFormOutput) {
    try {
      const photoKey = newPhoto?.key ?? null;
      const savedDog = await onSubmit({ ...fields, photoKey }, dirtyFields.weightKg === true);
      showToast(t('saved'));
      releaseGuard();
      onSaved(savedDog);
    } catch (error) {
      applyFieldErrors(error, form.setError);
    }
  }

  function leaveDeletedDog() {
    releaseGuard();
    router.dismissTo(dog?.role ? '/dogs' : '/staff');
  }

  return (
    <FormScreen
      header={<NavigationHeader title={title} />}
      footer={
        <Button
          label={t('actions.save')}
          loading={isSubmitting}
          disabled={upload.isUploading}
          onPress={form.handleSubmit(saveDog)}
        />
      }
    >
      <DogPhotoInput
        value={photo}
        onChange={(value) => form.setValue('photo', value, { shouldDirty: true })}
        appearance={
          dog && dog.breed === breed ? dog.appearance : (breedAppearance ?? DEFAULT_APPEARANCE)
        }
        upload={upload}
      />
      <DogFields control={control} />
      {dog && (
        <DeleteDogButton
          dog={dog}
          message={t('dogs:deletion.message')}
          onDeleted={leaveDeletedDog}
        />
      )}
    </FormScreen>
  );
}
