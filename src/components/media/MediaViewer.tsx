import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import {
  isUnavailableError,
  QueryView,
  Screen,
  Skeleton,
  SkeletonGroup,
  UnavailableState,
} from '@/components/ui';
import { useMediaList } from '@/hooks/media';

import { MediaViewerContent } from './MediaViewerContent';

const PHOTO_HEIGHT = 280;

function PhotoSkeleton() {
  return (
    <SkeletonGroup justify="center" padding="lg" flex>
      <Skeleton height={PHOTO_HEIGHT} />
    </SkeletonGroup>
  );
}

/** Opens `mediaId` within the gallery of `dogId` or, for staff, within every upload. */
export function MediaViewer({ mediaId, dogId }: { mediaId: string; dogId?: string }) {
  const { t } = useTranslation('media');
  const list = useMediaList(dogId);
  const items = isUnavailableError(list.error) ? [] : (list.data ?? []);
  const [firstId, setFirstId] = useState<string>();
  if (!firstId && items.some(({ id }) => id === mediaId)) setFirstId(items[0]?.id);

  // Uploads that arrive while the viewer is open are left out, since they would shift the pages.
  const firstIndex = items.findIndex(({ id }) => id === firstId);
  const pagedItems = items.slice(Math.max(0, firstIndex));
  if (firstId && pagedItems.length > 0) {
    return (
      <MediaViewerContent items={pagedItems} initialId={mediaId} onEndReached={list.loadMore} />
    );
  }
  return (
    <Screen header={<NavigationHeader title={t('gallery.title')} />}>
      <QueryView
        query={list.error ? { ...list, data: undefined } : list}
        skeleton={<PhotoSkeleton />}
      >
        {() => (list.isFetching ? <PhotoSkeleton /> : <UnavailableState />)}
      </QueryView>
    </Screen>
  );
}
