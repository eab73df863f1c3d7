import { useTranslation } from 'react-i18next';

import {
  DogAvatar,
  Field,
  ScrollRow,
  SelectableCard,
  Text,
  type DogAvatarSource,
} from '@/components/ui';
import { sizes, spacing } from '@/design';

export type DogOption = DogAvatarSource & { id: string; name: string };

interface PostDogFieldProps {
  dogs: DogOption[];
  value: string | null;
  error?: string;
  onChange: (dogId: string) => void;
}

export function PostDogField({ dogs, value, error, onChange }: PostDogFieldProps) {
  const { t } = useTranslation('community');
  return (
    <Field label={t('form.dog')} error={error}>
      <ScrollRow>
        {dogs.map((dog) => (
          <SelectableCard
            key={dog.id}
            aria-label={dog.name}
            selected={dog.id === value}
            onPress={() => onChange(dog.id)}
            style={{ marginVertical: spacing.xs }}
          >
            <DogAvatar dog={dog} size={sizes.avatarSmall} />
            <Text variant="bodyStrong">{dog.name}</Text>
          </SelectableCard>
        ))}
      </ScrollRow>
    </Field>
  );
}
