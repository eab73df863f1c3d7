import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BookingStatusBadge } from '@/components/bookings/BookingStatusBadge';
import { useBookingFormatters } from '@/components/bookings/useBookingFormatters';
import { VaccinationFlagNote } from '@/components/care/VaccinationFlagNote';
import {
  Button,
  ButtonRow,
  Card,
  DogAvatar,
  InlineNote,
  Row,
  Stack,
  Text,
  Touchable,
} from '@/components/ui';
import { useIsLargeText } from '@/design';
import { isStayService } from '@/domain/bookingSchedule';
import { useFormatters } from '@/i18n/useFormatters';
import type { BoardBooking } from '@/network/generated';

import { useConfirmRequest } from '../useConfirmRequest';
import { useDescribeDog } from '../useDescribeDog';

interface RequestCardProps {
  /** The first of `bookings`, which are in order of their start. */
  booking: BoardBooking;
  bookings: BoardBooking[];
  onReject: () => void;
}

export function RequestCard({ booking, bookings, onReject }: RequestCardProps) {
  const { t } = useTranslation(['staff', 'common']);
  const { formatDateRange, formatDateTime, formatKrw } = useFormatters();
  const { formatDogNames } = useBookingFormatters();
  const describeDog = useDescribeDog();
  const confirmation = useConfirmRequest(booking);
  const isLargeText = useIsLargeText();
  const isGroup = bookings.length > 1;
  // A dog's last booking has the vaccination flags for the whole request.
  const lastBookings = [...new Map(bookings.map((item) => [item.dog?.id, item])).values()];
  const hasOneDog = lastBookings.length === 1;
  const name = formatDogNames(lastBookings.map(({ dog }) => dog));
  const confirmLabel = isGroup
    ? t('actions.confirmAll', { value: bookings.length })
    : t('actions.confirm');
  const details = [
    t(`common:services.${booking.service}`),
    isGroup || isStayService(booking.service)
      ? formatDateRange(booking.startAt, (bookings.at(-1) ?? booking).endAt)
      : formatDateTime(booking.startAt),
    formatKrw(bookings.reduce((totalKrw, { estimateKrw }) => totalKrw + estimateKrw, 0)),
  ];

  return (
    <Card gap="sm">
      <Touchable onPress={() => router.push(`/bookings/${booking.id}`)}>
        <Row gap="md">
          {booking.dog && <DogAvatar dog={booking.dog} />}
          <Stack gap="xxs" flex>
            <Row wrap={isLargeText}>
              <Row gap="xs" align="baseline" wrap flex={!isLargeText} style={{ flexShrink: 1 }}>
                <Text variant="bodyStrong">{name}</Text>
                {hasOneDog && booking.dog && (
                  <Text variant="caption">{describeDog(booking.dog)}</Text>
                )}
              </Row>
              <BookingStatusBadge status="requested" />
            </Row>
            <Text variant="caption">{details.join(' · ')}</Text>
          </Stack>
        </Row>
      </Touchable>
      {booking.note ? <InlineNote icon="chatbox-outline" text={booking.note} /> : null}
      {lastBookings
        .filter(({ vaccinationFlags }) => vaccinationFlags.length > 0)
        .map(({ id, dog, vaccinationFlags }) => (
          <Stack key={id} gap="xxs">
            {!hasOneDog && <Text variant="captionStrong">{dog?.name}</Text>}
            <VaccinationFlagNote flags={vaccinationFlags} />
          </Stack>
        ))}
      <ButtonRow>
        <Button
          flex
          size="small"
          variant="secondary"
          label={t('actions.reject')}
          aria-label={t('actions.forDog', { action: t('actions.reject'), name })}
          onPress={onReject}
        />
        <Button
          flex
          size="small"
          label={confirmLabel}
          aria-label={t('actions.forDog', { action: confirmLabel, name })}
          // The card stays until the board has refetched, and must not be confirmed again.
          loading={confirmation.isPending || confirmation.isSuccess}
          onPress={confirmation.confirmAll}
        />
      </ButtonRow>
    </Card>
  );
}
