import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, DogAvatar, Icon, Row, ServiceIcon, Stack, Text } from '@/components/ui';
import { sizes, spacing, useIsNarrowScreen } from '@/design';
import type { Period } from '@/domain/bookingSchedule';
import { useFormatters } from '@/i18n/useFormatters';
import type { DogSummary, Service } from '@/network/generated';

import { useBookingFormatters } from './useBookingFormatters';

const MAX_AVATAR_COUNT = 2;

export type BookableDog = Omit<DogSummary, 'isVirtual'>;

interface BookingOverviewCardProps {
  service: Service;
  /** A deleted dog is null. */
  dogs: (BookableDog | null)[];
  periods: Period[];
}

function PeriodSummary({ service, periods }: Omit<BookingOverviewCardProps, 'dogs'>) {
  const { t } = useTranslation('booking');
  const { formatDate, formatDateTime, formatTime } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const { formatTimeRange, formatDateList } = useBookingFormatters();
  const [period] = periods;

  function formatInstant(instant: string): string {
    return isNarrowScreen
      ? `${formatDate(instant)}\n${formatTime(instant)}`
      : formatDateTime(instant);
  }

  if (!period) return null;
  if (periods.length > 1) {
    return (
      <Stack gap="xxs">
        <Text variant="caption">
          {`${t('units.day', { count: periods.length })} · ${formatTimeRange(period)}`}
        </Text>
        <Text variant="bodyStrong">{formatDateList(periods.map(({ startAt }) => startAt))}</Text>
      </Stack>
    );
  }
  return (
    <Row justify="space-between">
      <Stack gap="none" style={{ flexShrink: 1 }}>
        <Text variant="caption">{t(`startLabels.${service}`)}</Text>
        <Text variant="bodyStrong">{formatInstant(period.startAt)}</Text>
      </Stack>
      <Icon name="arrow-forward" size={sizes.iconSmall} color="textSecondary" />
      <Stack gap="none" align="flex-end" style={{ flexShrink: 1 }}>
        <Text variant="caption">{t(`endLabels.${service}`)}</Text>
        <Text variant="bodyStrong" align="right">
          {formatInstant(period.endAt)}
        </Text>
      </Stack>
    </Row>
  );
}

export function BookingOverviewCard({ service, dogs, periods }: BookingOverviewCardProps) {
  const { t } = useTranslation('booking');
  const { formatDogNames, formatDogSize } = useBookingFormatters();
  const existingDogs = dogs.filter((dog) => dog !== null);
  const onlyDog = dogs.length === 1 ? dogs[0] : null;
  return (
    <Card>
      <Row gap="md">
        {existingDogs.slice(0, MAX_AVATAR_COUNT).map((dog, index) => (
          <View key={dog.id} style={index > 0 && { marginLeft: -spacing.xxl }}>
            <DogAvatar dog={dog} size={dogs.length > 1 ? sizes.avatar : sizes.control} />
          </View>
        ))}
        <Stack gap="none" flex>
          <Text variant="heading" role="heading">
            {t(`overviewTitles.${service}`, { names: formatDogNames(dogs), count: dogs.length })}
          </Text>
          {onlyDog && <Text variant="caption">{formatDogSize(onlyDog)}</Text>}
        </Stack>
        <ServiceIcon service={service} />
      </Row>
      <Divider />
      <PeriodSummary service={service} periods={periods} />
    </Card>
  );
}
