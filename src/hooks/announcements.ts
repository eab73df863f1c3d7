import {
  createAnnouncement,
  deleteAnnouncement,
  listAnnouncements,
  pushAnnouncement,
  updateAnnouncement,
  type AnnouncementRequest,
} from '@/network/generated';

import { homeKeys } from './home';
import { useApiMutation } from './useApiMutation';
import { useCursorList } from './useCursorList';

export const announcementKeys = { all: ['announcements'] as const };

const invalidates = [announcementKeys.all, homeKeys.all];

export function useAnnouncementList() {
  return useCursorList({
    queryKey: announcementKeys.all,
    fetchPage: (cursor) => listAnnouncements({ query: { cursor } }),
  });
}

/** Creates an announcement when `announcementId` is undefined. */
export function useSaveAnnouncement(announcementId: string | undefined) {
  return useApiMutation({
    mutationFn: (body: AnnouncementRequest, { headers }) =>
      announcementId
        ? updateAnnouncement({ path: { announcement_id: announcementId }, body, headers })
        : createAnnouncement({ body, headers }),
    invalidates,
  });
}

export function usePushAnnouncement() {
  return useApiMutation({
    mutationFn: (announcementId: string, { headers }) =>
      pushAnnouncement({ path: { announcement_id: announcementId }, headers }),
    invalidates,
  });
}

export function useDeleteAnnouncement() {
  return useApiMutation({
    mutationFn: (announcementId: string, { headers }) =>
      deleteAnnouncement({ path: { announcement_id: announcementId }, headers }),
    invalidates,
  });
}
