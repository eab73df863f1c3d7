import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Badge, RemoteImage, Touchable } from '@/components/ui';
import { radius, spacing } from '@/design';
import { useFormatters } from '@/i18n/useFormatters';
import type { MediaItem } from '@/network/generated';

function formatDuration(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

function VideoBadge({ item: { status, durationSec } }: { item: MediaItem }) {
  const { t } = useTranslation('media');
  if (status === 'ready') {
    return <Badge tone="overlay" icon="play" label={formatDuration(durationSec ?? 0)} />;
  }
  const icon = status === 'failed' ? 'alert-circle' : 'hourglass-outline';
  return <Badge tone="overlay" icon={icon} label={t(`status.${status}`)} />;
}

interface MediaTileProps {
  item: MediaItem;
  /** The gallery that the viewer pages through. Without it, staff page through every upload. */
  dogId?: string;
  caption?: string;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail that opens the viewer. */
export function MediaTile({ item, dogId, caption, style }: MediaTileProps) {
  const { t } = useTranslation('media');
  const { formatDateTime } = useFormatters();
  const router = useRouter();
  return (
    <Touchable
      aria-label={t(`itemLabel.${item.kind}`, { time: formatDateTime(item.createdAt) })}
      onPress={() => router.push({ pathname: `/media/${item.id}`, params: dogId ? { dogId } : {} })}
      style={[styles.tile, style]}
    >
      <RemoteImage
        url={item.thumbnailUrl}
        thumbhash={item.thumbhash}
        style={StyleSheet.absoluteFill}
      />
      {caption ? <Badge tone="overlay" label={caption} /> : null}
      {item.kind === 'video' && <VideoBadge item={item} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.chip,
    overflow: 'hidden',
  },
});
