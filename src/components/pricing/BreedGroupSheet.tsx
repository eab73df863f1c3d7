import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BreedPickerSheet } from '@/components/dogs/BreedPickerSheet';
import { EditorSheet } from '@/components/staff/EditorSheet';
import { Button, Field, FormTextField, MultiChipGroup } from '@/components/ui';
import { useFormatBreed } from '@/hooks/breeds';
import { useSaveBreedGroup } from '@/hooks/pricing';
import type { BreedGroupResponse } from '@/network/generated';
import { breedGroupSchema } from '@/validation/pricing';

import { useFormatBreedGroup } from './useFormatBreedGroup';

interface BreedGroupSheetProps {
  /** Undefined for a new group. */
  group?: BreedGroupResponse;
  onClose: () => void;
}

export function BreedGroupSheet({ group, onClose }: BreedGroupSheetProps) {
  const { t } = useTranslation('venue', { keyPrefix: 'breedGroups' });
  const formatBreed = useFormatBreed();
  const formatBreedGroup = useFormatBreedGroup();
  const saveBreedGroup = useSaveBreedGroup(group?.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(breedGroupSchema),
    defaultValues: { name: group ? formatBreedGroup(group) : '', breeds: group?.breeds ?? [] },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'breeds' });
  // A saved breed stays listed when it is unchecked, so that it can be checked again.
  const listedBreeds = [...new Set([...(group?.breeds ?? []), ...field.value])];

  return (
    <>
      <EditorSheet
        title={t(group ? 'edit' : 'add')}
        form={form}
        onSave={saveBreedGroup.mutateAsync}
        onClose={onClose}
      >
        <FormTextField control={form.control} name="name" label={t('name')} />
        <Field label={t('breeds')} error={fieldState.error?.message}>
          <MultiChipGroup
            options={listedBreeds.map((breed) => ({ value: breed, label: formatBreed(breed) }))}
            value={field.value}
            onChange={field.onChange}
          />
          <Button
            label={t('addBreed')}
            icon="add"
            variant="tinted"
            size="small"
            onPress={() => setIsPickerOpen(true)}
          />
        </Field>
      </EditorSheet>
      <BreedPickerSheet
        visible={isPickerOpen}
        onSelect={(breed) => field.onChange([...new Set([...field.value, breed])])}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
