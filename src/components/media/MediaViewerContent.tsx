import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { useGoBack } from '@/components/navigation';
import {
  Badge,
  ConnectionBanner,
  Icon,
  IconButton,
  Row,
  Stack,
  Text,
  Touchable,
} from '@/components/ui';
import { createThemedStyles, radius, sizes, spacing } from '@/design';
import { useIsStaff } from '@/hooks/currentUser';
import { useToday } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { MediaItem } from '@/network/generated';

import { ExportButtons } from './ExportButtons';
import { MediaPager } from './MediaPager';
import { StaffMediaActions } from './StaffMediaActions';
import { VideoPlayback } from './VideoPlayback';

const PRELOAD_ITEM_COUNT = 5;

interface MediaViewerContentProps {
  items: MediaItem[];
  initialId: string;
  onEndReached: () => void;
}

export function MediaViewerContent({ items, initialId, onEndReached }: MediaViewerContentProps) {
  const { t } = useTranslation(['media', 'common']);
  const { formatDayHeading, formatTime } = useFormatters();
  const styles = useStyles();
  const goBack = useGoBack();
  const today = useToday();
  const isStaff = useIsStaff();
  const pagerRef = useRef<GalleryRefType>(null);
  const [initialIndex] = useState(() => items.findIndex(({ id }) => id === initialId));
  const [index, setIndex] = useState(initialIndex);
  const [playingId, setPlayingId] = useState<string | undefined>(initialId);
  const item = items[Math.min(index, items.length - 1)];
  if (!item) return null;

  function handleIndexChange(nextIndex: number) {
    setIndex(nextIndex);
    if (nextIndex !== index) setPlayingId(undefined);
    if (nextIndex >= items.length - PRELOAD_ITEM_COUNT) onEndReached();
  }

  function renderVideoLayer({ id, url, status }: MediaItem) {
    if (url && playingId === id) {
      return <VideoPlayback key={id} url={url} onEnd={() => setPlayingId(undefined)} />;
    }
    return (
      <View style={[StyleSheet.absoluteFill, styles.videoPrompt]}>
        {status === 'ready' ? (
          <Touchable
            aria-label={t('viewer.play')}
            onPress={() => setPlayingId(id)}
            style={styles.playButton}
          >
            <Icon name="play" size={sizes.avatarSmall} color="onScrim" />
          </Touchable>
        ) : (
          <Badge tone="overlay" label={t(`statusDetail.${status}`)} />
        )}
      </View>
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <Row padding="md">
        <IconButton
          icon="close"
          variant="overlay"
          label={t('common:actions.close')}
          onPress={goBack}
        />
        <Stack gap="none" flex>
          <Text variant="bodyStrong" color="onScrim" role="heading">
            {formatDayHeading(item.createdAt, today)}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {formatTime(item.createdAt)}
          </Text>
        </Stack>
        <ExportButtons item={item} />
      </Row>
      <ConnectionBanner />
      <View style={styles.stage}>
        <MediaPager
          ref={pagerRef}
          items={items}
          initialIndex={initialIndex}
          onIndexChange={handleIndexChange}
        />
        {item.kind === 'video' && renderVideoLayer(item)}
      </View>
      <Row padding="md">
        <IconButton
          icon="chevron-back"
          variant="overlay"
          label={t('viewer.previous')}
          disabled={index === 0}
          onPress={() => pagerRef.current?.setIndex(index - 1)}
        />
        <Stack flex>{isStaff && <StaffMediaActions mediaId={item.id} onChanged={goBack} />}</Stack>
        <IconButton
          icon="chevron-forward"
          variant="overlay"
          label={t('viewer.next')}
          disabled={index >= items.length - 1}
          onPress={() => pagerRef.current?.setIndex(index + 1)}
        />
      </Row>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  stage: { flex: 1 },
  playButton: { padding: spacing.lg, borderRadius: radius.full, backgroundColor: colors.scrim },
  videoPrompt: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
}));
