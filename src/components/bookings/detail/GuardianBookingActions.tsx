import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '@/components/ui';
import { isOpenStatus } from '@/domain/bookingStatus';
import type { BookingDetail } from '@/network/generated';

import { useCancellation } from './useCancellation';

export function GuardianBookingActions({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation('booking');
  const router = useRouter();
  const { cancelBooking, isPending } = useCancellation(booking);
  const { service, dogId, status } = booking;
  const params = dogId ? { service, dogId } : { service };
  return (
    <ButtonRow>
      {isOpenStatus(status) && (
        <Button
          style={styles.action}
          variant="dangerTinted"
          label={t('cancel.action')}
          loading={isPending}
          onPress={cancelBooking}
        />
      )}
      <Button
        style={styles.action}
        variant={isOpenStatus(status) ? 'tinted' : 'primary'}
        label={t('detail.bookAgain')}
        onPress={() => router.push({ pathname: '/bookings/new', params })}
      />
    </ButtonRow>
  );
}

// Equal halves of a 320 pt screen would wrap the longer label.
const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
