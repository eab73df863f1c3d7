import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BookingStatusBadge } from '@/components/bookings/BookingStatusBadge';
import { useBookingFormatters } from '@/components/bookings/useBookingFormatters';
import { Button, DogAvatar, ListRow, ServiceIcon } from '@/components/ui';
import { isCheckOutDue } from '@/domain/staffBoard';
import { toVenueDate } from '@/domain/venueTime';
import type { BoardBooking } from '@/network/generated';

import type { BoardSheetName } from './BoardSheets';
import { useBoardSubtitle } from './useBoardSubtitle';

interface BoardRowProps {
  booking: BoardBooking;
  date: string;
  now: Date;
  onOpenSheet: (name: BoardSheetName) => void;
}

function getNextAction(booking: BoardBooking, now: Date) {
  if (booking.status === 'confirmed') return 'checkIn';
  return booking.status === 'checked_in' && isCheckOutDue(booking, now) ? 'checkOut' : undefined;
}

export function BoardRow({ booking, date, now, onOpenSheet }: BoardRowProps) {
  const { t } = useTranslation('staff');
  const { formatDogNames } = useBookingFormatters();
  const subtitle = useBoardSubtitle(booking, date, now);
  const { id, dog, service, status } = booking;
  const name = formatDogNames([dog]);
  const nextAction = date === toVenueDate(now) ? getNextAction(booking, now) : undefined;

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={dog ? <DogAvatar dog={dog} /> : <ServiceIcon service={service} />}
      detail={!nextAction && <BookingStatusBadge status={status} />}
      onPress={() =>
        status === 'checked_in' ? onOpenSheet('menu') : router.push(`/bookings/${id}`)
      }
      action={
        nextAction && (
          <Button
            size="small"
            variant="tinted"
            label={t(`board.${nextAction}`)}
            aria-label={t('actions.forDog', { action: t(`board.${nextAction}`), name })}
            onPress={() => onOpenSheet(nextAction)}
          />
        )
      }
    />
  );
}
