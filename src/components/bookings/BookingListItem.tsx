import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider, DogAvatar, Row, RowContent, ServiceIcon, Text } from '@/components/ui';
import { sizes } from '@/design';
import { isVoidStatus } from '@/domain/bookingStatus';
import { useFormatters } from '@/i18n/useFormatters';
import type { BookingSummary } from '@/network/generated';

import { BookingStatusBadge } from './BookingStatusBadge';
import { useBookingFormatters } from './useBookingFormatters';

export function BookingListItem({ booking }: { booking: BookingSummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatKrw } = useFormatters();
  const { formatPeriod, formatDogNames } = useBookingFormatters();

  return (
    <Card onPress={() => router.push(`/bookings/${booking.id}`)}>
      <Row gap="md">
        <RowContent
          leading={<ServiceIcon service={booking.service} />}
          title={t(`services.${booking.service}`)}
          subtitle={formatPeriod(booking)}
        />
      </Row>
      <Divider />
      <Row wrap justify="flex-end">
        <Row style={styles.dog}>
          {booking.dog && <DogAvatar dog={booking.dog} size={sizes.avatarSmall} />}
          <Text variant="bodyStrong">{formatDogNames([booking.dog])}</Text>
        </Row>
        <Row wrap style={styles.status}>
          {!isVoidStatus(booking.status) && (
            <Text color="textSecondary">{formatKrw(booking.estimateKrw)}</Text>
          )}
          <BookingStatusBadge status={booking.status} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dog: { flexGrow: 1, flexShrink: 1 },
  status: { flexShrink: 1 },
});
