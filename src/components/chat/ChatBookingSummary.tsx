import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ServiceIcon, Stack, Text } from '@/components/ui';
import { sizes } from '@/design';
import { useFormatters } from '@/i18n/useFormatters';
import type { ChatBooking } from '@/network/generated';

/** The parts of an attached booking, for use inside a `Row`. */
export function ChatBookingSummary({ booking }: { booking: Omit<ChatBooking, 'id'> }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const title = [t(`services.${booking.service}`), booking.dogName].filter(Boolean).join(' · ');
  return (
    <>
      <ServiceIcon service={booking.service} size={sizes.avatarSmall} />
      <Stack gap="none" style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{formatDateTime(booking.startAt)}</Text>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 } });
