import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteDogButton } from '@/components/dogs/DeleteDogButton';
import { DEFAULT_APPEARANCE } from '@/components/illustrations';
import { Button, FormTextField, Sheet } from '@/components/ui';
import { getServerTime, submitMeadowWrite, type MeadowState } from '@/hooks/meadow';
import type { MeadowDog } from '@/network/generated';
import { dogNameSchema } from '@/validation/dogSchema';

import { AppearancePicker } from './AppearancePicker';

interface DogEditorSheetProps {
  meadow: MeadowState;
  /** Without a dog, the sheet creates the virtual dog. */
  dog: MeadowDog | undefined;
  onClose: () => void;
  onSaved: (dogId: string) => void;
}

export function DogEditorSheet({ meadow, dog, onClose, onSaved }: DogEditorSheetProps) {
  const { t } = useTranslation(['meadow', 'common']);
  const [appearance, setAppearance] = useState(dog?.appearance ?? DEFAULT_APPEARANCE);
  const hasName = !dog || dog.isVirtual;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: dogNameSchema.optional() })),
    defaultValues: { name: hasName ? (dog?.name ?? '') : undefined },
  });

  const save = handleSubmit(async ({ name }) => {
    const dogId = dog?.id ?? randomUUID();
    const isStored = await submitMeadowWrite(
      dog || !name
        ? { kind: 'updateDog', dogId, name, appearance }
        : { kind: 'createDog', dogId, name, appearance, createdAt: getServerTime(meadow) },
    );
    if (isStored) onSaved(dogId);
  });

  return (
    <Sheet
      visible
      title={t(dog ? 'editor.editTitle' : 'editor.createTitle')}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={
        <Button
          label={dog ? t('common:actions.save') : t('editor.create')}
          loading={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <AppearancePicker value={appearance} onChange={setAppearance} />
      {hasName && (
        <FormTextField
          control={control}
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => save()}
        />
      )}
      {dog?.isVirtual && (
        <DeleteDogButton dog={dog} message={t('editor.deletionMessage')} onDeleted={onClose} />
      )}
    </Sheet>
  );
}
