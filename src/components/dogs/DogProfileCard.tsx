import { differenceInMonths } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { Card, Row, Stack, Text } from '@/components/ui';
import { toLocalCalendarDate } from '@/domain/venueTime';
import { useFormatBreed } from '@/hooks/breeds';
import { useToday } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { DogResponse } from '@/network/generated';

import { DogCover } from './DogCover';

const MONTHS_PER_YEAR = 12;

function ProfileFigure({ value, caption }: { value: string; caption: string }) {
  return (
    <Card variant="inset" gap="xxs" padding="md" flex>
      <Text variant="figure" align="center">
        {value}
      </Text>
      <Text variant="caption" align="center">
        {caption}
      </Text>
    </Card>
  );
}

export function DogProfileCard({ dog }: { dog: DogResponse }) {
  const { t } = useTranslation('dogs');
  const formatBreed = useFormatBreed();
  const { formatDate, formatWeight } = useFormatters();
  const today = useToday();
  const { birthDate } = dog;
  const traits = [
    formatBreed(dog.breed),
    dog.sex && t(`sex.${dog.sex}`),
    dog.neutered && t('profile.neutered'),
  ];

  function formatAge(date: string): string {
    const monthCount = differenceInMonths(toLocalCalendarDate(today), toLocalCalendarDate(date));
    return monthCount < MONTHS_PER_YEAR
      ? t('age.months', { count: monthCount })
      : t('age.years', { count: Math.floor(monthCount / MONTHS_PER_YEAR) });
  }

  return (
    <Card padding="none" gap="none">
      <DogCover dog={dog} />
      <Stack padding="lg" gap="lg">
        <Stack align="center" gap="xs">
          <Text variant="title" role="heading" align="center">
            {dog.name}
          </Text>
          <Text color="textSecondary" align="center">
            {traits.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Row align="stretch">
          <ProfileFigure
            value={formatWeight(dog.weightKg)}
            caption={t('sizeClass', { sizeClass: dog.sizeClass })}
          />
          <ProfileFigure
            value={birthDate ? formatAge(birthDate) : t('profile.unknownAge')}
            caption={
              birthDate
                ? t('profile.born', { date: formatDate(birthDate, 'withYear') })
                : t('profile.age')
            }
          />
        </Row>
      </Stack>
    </Card>
  );
}
