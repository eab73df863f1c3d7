import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormChoiceField,
  FormDateInput,
  FormSwitchRow,
  FormTextField,
  ListCard,
  SelectField,
} from '@/components/ui';
import { useFormatBreed } from '@/hooks/breeds';
import { useToday } from '@/hooks/useNow';
import { MIN_DATE } from '@/validation/diaryFields';
import type { DogFormInput, DogFormOutput } from '@/validation/dogSchema';

import { BreedPickerSheet } from './BreedPickerSheet';

interface DogFieldsProps {
  control: Control<DogFormInput, unknown, DogFormOutput>;
}

function BreedField({ control }: DogFieldsProps) {
  const { t } = useTranslation('dogs');
  const formatBreed = useFormatBreed();
  const { field, fieldState } = useController({ control, name: 'breed' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('form.breed')}
        placeholder={t('form.breedPlaceholder')}
        value={formatBreed(field.value) || field.value}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <BreedPickerSheet
        visible={isOpen}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function DogFields({ control }: DogFieldsProps) {
  const { t } = useTranslation('dogs');
  const today = useToday();
  return (
    <>
      <FormTextField control={control} name="name" label={t('form.name')} autoCorrect={false} />
      <BreedField control={control} />
      <FormTextField
        control={control}
        name="weightKg"
        label={t('form.weight')}
        hint={t('form.weightHint')}
        suffix="kg"
        inputMode="decimal"
      />
      <FormChoiceField
        control={control}
        name="sex"
        label={t('form.sex')}
        options={[
          { value: 'male', label: t('sex.male'), icon: 'male' },
          { value: 'female', label: t('sex.female'), icon: 'female' },
        ]}
      />
      <FormDateInput
        control={control}
        name="birthDate"
        label={t('form.birthDate')}
        minimumDate={MIN_DATE}
        maximumDate={today}
        clearable
      />
      <ListCard>
        <FormSwitchRow control={control} name="neutered" label={t('form.neutered')} />
        <FormSwitchRow
          control={control}
          name="allowsVisitorPosts"
          label={t('form.visitorPosts')}
          description={t('form.visitorPostsDetail')}
        />
      </ListCard>
    </>
  );
}
