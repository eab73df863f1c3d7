import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Dot, Row, Section, Stack, Text } from '@/components/ui';
import { createThemedStyles, sizes, spacing } from '@/design';
import { useFormatters } from '@/i18n/useFormatters';
import type { BookingDetail } from '@/network/generated';

import { STATUS_TONES } from '../BookingStatusBadge';

export function BookingTimeline({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation('booking');
  const { formatDateTime } = useFormatters();
  const styles = useStyles();
  return (
    <Section title={t('detail.timeline')}>
      <Card gap="none">
        {booking.timeline.map(({ type, actorName, reason, createdAt }, index) => {
          const isLatest = index === booking.timeline.length - 1;
          return (
            <Row key={index} gap="md" align="stretch" accessible>
              <Stack gap="xs" align="center" style={styles.rail}>
                <Dot tone={isLatest ? STATUS_TONES[booking.status] : 'neutral'} />
                {!isLatest && <View style={styles.line} />}
              </Stack>
              <Stack gap="none" flex style={!isLatest && styles.entry}>
                <Text variant={isLatest ? 'bodyStrong' : 'body'}>{t(`events.${type}`)}</Text>
                <Text variant="caption">
                  {[formatDateTime(createdAt), actorName].filter(Boolean).join(' · ')}
                </Text>
                {reason ? <Text>{reason}</Text> : null}
              </Stack>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: { paddingTop: spacing.xs },
  line: { flex: 1, width: sizes.selectedBorder, backgroundColor: colors.border },
  entry: { paddingBottom: spacing.lg },
}));
