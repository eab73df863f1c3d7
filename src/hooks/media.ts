import { useQuery } from '@tanstack/react-query';

import {
  deleteMedia,
  getMediaTags,
  listDogMedia,
  listStaffMedia,
  listUploadTargets,
  setMediaTags,
  type MediaItem,
} from '@/network/generated';

import { bookingKeys } from './bookings';
import { homeKeys } from './home';
import { useApiMutation } from './useApiMutation';
import { useCursorList, type CursorList } from './useCursorList';

const PAGE_SIZE = 60;
/** A signed URL lasts at least an hour. */
const URL_REFRESH_INTERVAL_MS = 30 * 60_000;

export const mediaKeys = {
  all: ['media'] as const,
  list: (dogId?: string) => ['media', 'list', dogId ?? 'staff'] as const,
  tags: (mediaId: string) => ['media', 'tags', mediaId] as const,
  // Under the bookings, so that a check-in or a check-out refetches it.
  targets: [...bookingKeys.all, 'uploadTargets'] as const,
};

export const MEDIA_DEPENDENT_KEYS = [mediaKeys.all, bookingKeys.all, homeKeys.all];

/** One dog's gallery or, without `dogId`, every upload for staff. Newest first. */
export function useMediaList(dogId?: string): CursorList<MediaItem> {
  return useCursorList({
    queryKey: mediaKeys.list(dogId),
    fetchPage: (cursor) => {
      const query = { cursor, limit: PAGE_SIZE };
      return dogId ? listDogMedia({ path: { dog_id: dogId }, query }) : listStaffMedia({ query });
    },
    // A push opens the gallery, which must then show the new photo.
    staleTime: 0,
    refetchInterval: URL_REFRESH_INTERVAL_MS,
  });
}

export function useUploadTargets() {
  return useQuery({
    queryKey: mediaKeys.targets,
    queryFn: async () => (await listUploadTargets()).data.items,
  });
}

export function useMediaTags(mediaId: string) {
  return useQuery({
    queryKey: mediaKeys.tags(mediaId),
    queryFn: async () => (await getMediaTags({ path: { media_id: mediaId } })).data.dogs,
  });
}

export function useSetMediaTags(mediaId: string) {
  return useApiMutation({
    mutationFn: (dogIds: string[], { headers }) =>
      setMediaTags({ path: { media_id: mediaId }, body: { dogIds }, headers }),
    invalidates: MEDIA_DEPENDENT_KEYS,
  });
}

export function useDeleteMedia() {
  return useApiMutation({
    mutationFn: (mediaId: string, { headers }) =>
      deleteMedia({ path: { media_id: mediaId }, headers }),
    invalidates: MEDIA_DEPENDENT_KEYS,
  });
}
