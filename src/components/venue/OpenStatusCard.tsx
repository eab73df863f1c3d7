import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignInHero } from '@/components/illustrations';
import { Badge, Card, Row, Stack, Text } from '@/components/ui';
import { radius } from '@/design';
import { toVenueDate } from '@/domain/venueTime';
import { useNow } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { OpenStatus } from '@/network/generated';

const PICTURE_HEIGHT = 176;

export function OpenStatusCard({ status }: { status: OpenStatus }) {
  const { t } = useTranslation('venue');
  const { formatTime } = useFormatters();
  const now = useNow();
  // A cached status is hidden once it has expired.
  const isCurrent = now < new Date(status.changesAt);
  const opensKey =
    toVenueDate(status.changesAt) === toVenueDate(now) ? 'opensToday' : 'opensTomorrow';
  return (
    <Card padding="none" gap="none">
      <SignInHero style={styles.picture} />
      <Stack padding="lg" gap="sm">
        <Text variant="heading">{t('name')}</Text>
        {isCurrent && (
          <Row wrap>
            <Badge
              label={t(status.isOpen ? 'openNow' : 'closedNow')}
              tone={status.isOpen ? 'success' : 'neutral'}
            />
            <Text color="textSecondary">
              {t(status.isOpen ? 'closesAt' : opensKey, { time: formatTime(status.changesAt) })}
            </Text>
          </Row>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: {
    height: PICTURE_HEIGHT,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
});
