import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingStatusBadge } from '@/components/bookings/BookingStatusBadge';
import { useBookingFormatters } from '@/components/bookings/useBookingFormatters';
import {
  Button,
  Card,
  DogAvatar,
  Icon,
  ListCard,
  ListRow,
  Notice,
  Row,
  RowContent,
  Section,
  ServiceIcon,
  Sheet,
  Text,
  UserAvatar,
} from '@/components/ui';
import { sizes } from '@/design';
import { useCustomer } from '@/hooks/customers';

import { CustomerDogList } from './CustomerDogList';

/** A bar for the top of a staff chat thread. It opens the customer's dogs, bookings and notes. */
export function CustomerBar({ customerId }: { customerId: string }) {
  const { t } = useTranslation('customers');
  const { formatTitle, formatPeriod, formatDogNames } = useBookingFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const { data: customer } = useCustomer(customerId);
  if (!customer) return null;
  const { displayName, upcomingBookings, notes } = customer;
  const dogs = [...customer.dogs, ...customer.sharedDogs];
  const [nextBooking] = upcomingBookings;

  function closeAndOpen(href: string) {
    setIsOpen(false);
    router.push(href);
  }

  return (
    <>
      <Card padding="md" onPress={() => setIsOpen(true)}>
        <Row gap="md">
          <RowContent
            title={dogs.length > 0 ? formatDogNames(dogs) : t('noDogs')}
            subtitle={
              nextBooking
                ? `${formatTitle(nextBooking.service, [nextBooking.dog])} · ${formatPeriod(nextBooking)}`
                : t('noBookings.upcoming')
            }
            subtitleLineCount={1}
            leading={dogs[0] ? <DogAvatar dog={dogs[0]} /> : <UserAvatar name={displayName} />}
            trailing={<Icon name="chevron-down" size={sizes.iconSmall} color="textSecondary" />}
          />
        </Row>
      </Card>
      <Sheet
        visible={isOpen}
        title={displayName}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('openPage')}
            variant="tinted"
            onPress={() => closeAndOpen(`/staff/customers/${customerId}`)}
          />
        }
      >
        {notes[0] && (
          <Notice
            tone="neutral"
            icon="lock-closed"
            title={t('notes.title')}
            message={notes[0].body}
          />
        )}
        <CustomerDogList customer={customer} onSelect={(id) => closeAndOpen(`/dogs/${id}`)} />
        <Section title={t('scope.upcoming')}>
          {nextBooking ? (
            <ListCard>
              {upcomingBookings.map((booking) => (
                <ListRow
                  key={booking.id}
                  title={formatTitle(booking.service, [booking.dog])}
                  subtitle={formatPeriod(booking)}
                  leading={<ServiceIcon service={booking.service} />}
                  trailing={<BookingStatusBadge status={booking.status} />}
                  onPress={() => closeAndOpen(`/bookings/${booking.id}`)}
                />
              ))}
            </ListCard>
          ) : (
            <Text color="textSecondary">{t('noBookings.upcoming')}</Text>
          )}
        </Section>
      </Sheet>
    </>
  );
}
