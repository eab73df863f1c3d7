import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, RemoteImage, Row, Stack, Text, Touchable } from '@/components/ui';
import { createThemedStyles, radius, shadows, sizes, spacing } from '@/design';
import type { StoredImage } from '@/network/generated';

import { ChatBookingSummary } from './ChatBookingSummary';
import type { MessageRow } from './messageRows';

const IMAGE_WIDTH = sizes.avatarLarge * 2;
const MIN_IMAGE_ASPECT_RATIO = 3 / 4;
const MAX_IMAGE_ASPECT_RATIO = 2;

function getAspectRatio({ width, height }: StoredImage): number {
  return Math.min(Math.max(width / height, MIN_IMAGE_ASPECT_RATIO), MAX_IMAGE_ASPECT_RATIO);
}

interface MessageContentProps {
  row: MessageRow;
  onOpenImage: (image: StoredImage) => void;
}

export function MessageContent({ row, onOpenImage }: MessageContentProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const router = useRouter();
  const { text, image, booking, isOutgoing } = row;
  return (
    <Stack gap="xs" align={isOutgoing ? 'flex-end' : 'flex-start'} style={styles.content}>
      {booking && (
        <Card
          padding="md"
          style={styles.card}
          onPress={() => router.push(`/bookings/${booking.id}`)}
        >
          <Row>
            <ChatBookingSummary booking={booking} />
            <Icon name="chevron-forward" size={sizes.iconSmall} color="textSecondary" />
          </Row>
        </Card>
      )}
      {image && (
        <Touchable aria-label={t('openPhoto')} onPress={() => onOpenImage(image)}>
          <RemoteImage
            url={image.thumbnailUrl}
            thumbhash={image.thumbhash}
            style={[styles.image, { height: IMAGE_WIDTH / getAspectRatio(image) }]}
          />
        </Touchable>
      )}
      {text !== null && (
        <View style={[styles.bubble, isOutgoing ? styles.outgoing : styles.incoming]}>
          <Text selectable color={isOutgoing ? 'onPrimary' : 'text'}>
            {text}
          </Text>
        </View>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexShrink: 1 },
  card: { maxWidth: '100%' },
  image: { width: IMAGE_WIDTH, borderRadius: radius.card },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.card,
  },
  outgoing: { backgroundColor: colors.primary, borderTopRightRadius: radius.small },
  incoming: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.small,
    boxShadow: shadows.card,
  },
}));
