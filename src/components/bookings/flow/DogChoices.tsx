import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DogAvatar, Row, RowContent, SelectableCard, Stack, Text } from '@/components/ui';
import { MAX_DOG_COUNT } from '@/domain/bookingSchedule';

import type { BookableDog } from '../BookingOverviewCard';
import { useBookingFormatters } from '../useBookingFormatters';

/** Two cards share a row unless the screen is too narrow for both. */
const MIN_CARD_WIDTH = 150;

interface DogChoicesProps {
  dogs: BookableDog[];
  selectedIds: string[];
  onChange: (dogIds: string[]) => void;
}

export function DogChoices({ dogs, selectedIds, onChange }: DogChoicesProps) {
  const { t } = useTranslation('booking');
  const { formatDogSize } = useBookingFormatters();
  const { fontScale } = useWindowDimensions();
  return (
    <Stack>
      <Stack gap="none">
        <Text variant="title" role="heading">
          {t('flow.dogQuestion')}
        </Text>
        {dogs.length > 1 && <Text variant="caption">{t('flow.dogHint')}</Text>}
      </Stack>
      <Row wrap align="stretch">
        {dogs.map((dog) => {
          const isSelected = selectedIds.includes(dog.id);
          const otherIds = selectedIds.filter((dogId) => dogId !== dog.id);
          return (
            <SelectableCard
              key={dog.id}
              role="checkbox"
              selected={isSelected}
              disabled={otherIds.length === MAX_DOG_COUNT}
              onPress={() => onChange(isSelected ? otherIds : [...otherIds, dog.id])}
              style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_CARD_WIDTH * fontScale }}
            >
              <RowContent
                leading={<DogAvatar dog={dog} />}
                title={dog.name}
                subtitle={formatDogSize(dog)}
              />
            </SelectableCard>
          );
        })}
      </Row>
    </Stack>
  );
}
