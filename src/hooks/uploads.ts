import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAdapters } from '@/device/AdapterContext';
import { getFileName } from '@/services/mediaPicker';
import { uploadQueueStore, type QueuedUpload } from '@/services/uploadQueue';

export function useQueuedUploads(): QueuedUpload[] {
  return useStore(uploadQueueStore, (state) => state.uploads);
}

export function useSentUploadCount(): number {
  return useStore(uploadQueueStore, (state) => state.sentCount);
}

/** The sent fraction of the upload, or undefined while it is not being sent. */
export function useUploadProgress(uploadId: string): number | undefined {
  return useStore(uploadQueueStore, ({ active }) =>
    active?.id === uploadId ? active.progress : undefined,
  );
}

/** Counts this phone's unsent files, refused ones included: all, or those that show `dogId`. */
export function usePendingUploadCount(dogId?: string): number {
  return useStore(
    uploadQueueStore,
    ({ uploads }) =>
      uploads.filter(({ dogs }) => !dogId || dogs.some(({ id }) => id === dogId)).length,
  );
}

export function useUploadPreviewUri(upload: QueuedUpload): string | undefined {
  const { uploadFileStore } = useAdapters();
  const fileName = getFileName(upload);
  return useQuery({
    queryKey: ['uploadPreviews', fileName],
    queryFn: () => uploadFileStore.getUri(fileName),
    staleTime: Infinity,
  }).data;
}
