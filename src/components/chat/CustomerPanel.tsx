import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';

import { BookingRow } from '@/components/bookings/BookingRow';
import { useBookingFormatters } from '@/components/bookings/useBookingFormatters';
import { CustomerDogList } from '@/components/customers/CustomerDogList';
import {
  Card,
  DogAvatar,
  Icon,
  IconTile,
  ListCard,
  QueryView,
  Row,
  Stack,
  Text,
} from '@/components/ui';
import { createThemedStyles, sizes, spacing } from '@/design';
import { useCustomer, useCustomerBookingList } from '@/hooks/customers';
import type { ChatThreadResponse } from '@/network/generated';

/** The customer's dogs and next booking, which expand to all dogs and upcoming bookings. */
export function CustomerPanel({ thread }: { thread: ChatThreadResponse }) {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const router = useRouter();
  const { formatPeriod } = useBookingFormatters();
  const customer = useCustomer(thread.userId);
  const bookings = useCustomerBookingList(thread.userId, 'upcoming');
  const [isExpanded, setIsExpanded] = useState(false);
  const firstDog = customer.data?.dogs[0] ?? customer.data?.sharedDogs[0];
  const nextBooking = bookings.data?.[0];
  const fallbackSummary = t(bookings.data ? 'customer.noBookings' : 'customer.details');

  function toggleExpansion() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <Card padding="sm" style={styles.summary} onPress={toggleExpansion}>
        <Row gap="md">
          {firstDog ? <DogAvatar dog={firstDog} /> : <IconTile icon="paw" />}
          <Stack gap="none" flex>
            <Text variant="bodyStrong" numberOfLines={1}>
              {thread.dogNames.join(', ') || t('customer.noDogs')}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {nextBooking
                ? `${t(`common:services.${nextBooking.service}`)} · ${formatPeriod(nextBooking)}`
                : fallbackSummary}
            </Text>
          </Stack>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
        </Row>
      </Card>
      {isExpanded && (
        <ScrollView style={styles.details} contentContainerStyle={styles.detailsContent}>
          <QueryView query={customer} compact>
            {(data) => (
              <CustomerDogList customer={data} onSelect={(id) => router.push(`/dogs/${id}`)} />
            )}
          </QueryView>
          {nextBooking && (
            <ListCard>
              {bookings.data?.map((booking) => (
                <BookingRow key={booking.id} booking={booking} />
              ))}
            </ListCard>
          )}
        </ScrollView>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { marginHorizontal: sizes.gutter, marginBottom: spacing.xs, paddingRight: spacing.md },
  details: {
    flexGrow: 0,
    maxHeight: '50%',
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
  },
  detailsContent: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
}));
