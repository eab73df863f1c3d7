import { useTranslation } from 'react-i18next';

import { useDescribeDog } from '@/components/staff/useDescribeDog';
import { Badge, DogAvatar, ListCard, ListRow, Text } from '@/components/ui';
import type { CustomerDetail } from '@/network/generated';

interface CustomerDogListProps {
  customer: CustomerDetail;
  onSelect: (dogId: string) => void;
}

export function CustomerDogList({ customer, onSelect }: CustomerDogListProps) {
  const { t } = useTranslation('customers');
  const describeDog = useDescribeDog();
  const dogs = [...customer.dogs, ...customer.sharedDogs];
  if (dogs.length === 0) return <Text color="textSecondary">{t('noDogs')}</Text>;
  return (
    <ListCard>
      {dogs.map((dog) => (
        <ListRow
          key={dog.id}
          title={dog.name}
          subtitle={describeDog(dog)}
          leading={<DogAvatar dog={dog} />}
          trailing={
            customer.sharedDogs.includes(dog) ? (
              <Badge label={t('sharedDog')} tone="neutral" />
            ) : undefined
          }
          onPress={() => onSelect(dog.id)}
        />
      ))}
    </ListCard>
  );
}
