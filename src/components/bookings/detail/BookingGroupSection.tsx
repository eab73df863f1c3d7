import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, DogAvatar, ListCard, ListRow, Section } from '@/components/ui';
import { sizes } from '@/design';
import { isOpenStatus, isVoidStatus } from '@/domain/bookingStatus';
import { useFormatters } from '@/i18n/useFormatters';
import type { BookingDetail } from '@/network/generated';

import { BookingStatusBadge } from '../BookingStatusBadge';
import { useBookingFormatters } from '../useBookingFormatters';

import { useCancellation } from './useCancellation';

/** The bookings that were requested together, with their total. */
export function BookingGroupSection({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation('booking');
  const router = useRouter();
  const { formatKrw, formatDateRange } = useFormatters();
  const { formatDogNames } = useBookingFormatters();
  const { cancelGroup, isPending } = useCancellation(booking);
  const { groupId, groupBookings } = booking;
  if (!groupId || groupBookings.length === 0) return null;
  const totalKrw = groupBookings
    .filter(({ status }) => !isVoidStatus(status))
    .reduce((sum, { estimateKrw }) => sum + estimateKrw, 0);
  const openCount = groupBookings.filter(({ status }) => isOpenStatus(status)).length;
  return (
    <Section
      title={t('detail.group')}
      detail={t('detail.groupTotal', { total: formatKrw(totalKrw) })}
    >
      <ListCard>
        {groupBookings.map(({ id, dog, startAt, endAt, status, estimateKrw }) => (
          <ListRow
            key={id}
            leading={dog && <DogAvatar dog={dog} size={sizes.avatarSmall} />}
            title={formatDateRange(startAt, endAt)}
            titleColor={id === booking.id ? 'primary' : undefined}
            subtitle={`${formatDogNames([dog])} · ${formatKrw(estimateKrw)}`}
            badge={<BookingStatusBadge status={status} />}
            onPress={id === booking.id ? undefined : () => router.replace(`/bookings/${id}`)}
          />
        ))}
      </ListCard>
      {booking.isOwner && openCount > 1 && (
        <Button
          variant="secondary"
          size="small"
          label={t('cancel.groupAction')}
          loading={isPending}
          onPress={() => cancelGroup(groupId)}
        />
      )}
    </Section>
  );
}
