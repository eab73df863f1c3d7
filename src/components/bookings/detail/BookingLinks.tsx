import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, UserAvatar } from '@/components/ui';
import { useIsStaff } from '@/hooks/currentUser';
import type { BookingDetail } from '@/network/generated';

import { useOpenBookingChat } from './useCancellation';

export function BookingLinks({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation('booking');
  const router = useRouter();
  const isStaff = useIsStaff();
  const openChat = useOpenBookingChat(booking);
  const { dogId, userId, guardianName, status } = booking;
  const hasPhotos = dogId !== null && (status === 'checked_in' || status === 'completed');
  if (isStaff && !userId && !hasPhotos) return null;
  return (
    <ListCard>
      {hasPhotos && (
        <ListRow
          leading={<IconTile icon="images" />}
          title={t('detail.gallery')}
          onPress={() => router.push(`/dogs/${dogId}/gallery`)}
        />
      )}
      {isStaff && userId && (
        <ListRow
          leading={<UserAvatar name={guardianName} />}
          title={guardianName ?? ''}
          subtitle={t('detail.guardian')}
          onPress={() => router.push(`/staff/customers/${userId}`)}
        />
      )}
      {!isStaff && (
        <ListRow
          leading={<IconTile icon="chatbubble-ellipses" />}
          title={t('detail.askInChat')}
          onPress={openChat}
        />
      )}
    </ListCard>
  );
}
