import { useMutation } from '@tanstack/react-query';
import type { MediaType } from 'expo-image-picker';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { pickFilesWithPermission } from '@/components/images/pickFilesWithPermission';
import { playHaptic, showToast } from '@/design';
import { useAdapters } from '@/device/AdapterContext';
import { createDraft, reduceDraft } from '@/domain/uploadDraft';
import { useReportError } from '@/hooks/crashReports';
import { useCurrentUser } from '@/hooks/currentUser';
import { useUploadTargets } from '@/hooks/media';
import {
  runRecoverableCapture,
  takeInterruptedCapture,
  type InterruptedCapture,
} from '@/services/captureRecovery';
import { MAX_VIDEO_DURATION_SEC, type PickedFile, type PickRequest } from '@/services/mediaPicker';
import { getUploadQueue, type TaggedFile } from '@/services/uploadQueue';

/** Android's photo picker throws for a limit above `MediaStore.getPickImagesMaxLimit()`. */
const MAX_SELECTION_COUNT = 100;

/** The upload screen's unsent selection. `onQueued` follows a successful `send`. */
export function useUploadDraft(initialDogId: string | undefined, onQueued: () => void) {
  const { t } = useTranslation('media');
  const adapters = useAdapters();
  const reportError = useReportError();
  const { id: userId } = useCurrentUser();
  const targets = useUploadTargets();
  const [draft, dispatch] = useReducer(
    reduceDraft<PickedFile>,
    createDraft<PickedFile>(initialDogId ? [initialDogId] : []),
  );

  function addFiles(pickedFiles: PickedFile[]) {
    if (pickedFiles.some(({ isTooLong }) => isTooLong)) {
      showToast(t('errors.video_too_long', { maxDurationSec: MAX_VIDEO_DURATION_SEC }), 'error');
    }
    dispatch({ type: 'addFiles', files: pickedFiles.filter(({ isTooLong }) => !isTooLong) });
  }

  const restoreCapture = useEffectEvent((capture: InterruptedCapture) => {
    dispatch({ type: 'restore', draft: capture.draft });
    addFiles(capture.capturedFiles);
  });

  useEffect(() => {
    takeInterruptedCapture(userId)
      .then((capture) => capture && restoreCapture(capture))
      .catch(reportError);
  }, [userId, reportError]);

  const checkedInDogs = (targets.data ?? []).flatMap((item) => (item.isCheckedIn ? item.dog : []));
  // A dog that is checked out while the teacher is tagging loses its tags.
  const files = draft.files.map(({ dogIds, ...file }) => ({
    ...file,
    dogs: checkedInDogs.filter(({ id }) => dogIds.includes(id)),
  }));

  const enqueue = useMutation({
    mutationFn: (taggedFiles: TaggedFile[]) => getUploadQueue().enqueue(taggedFiles),
    onSuccess: () => {
      playHaptic('success');
      dispatch({ type: 'clear' });
      onQueued();
    },
    onError: () => showToast(t('upload.queueFailed'), 'error'),
  });

  async function pick(source: PickRequest['source'], mediaTypes: MediaType[]) {
    const request = { source, mediaTypes, maxCount: MAX_SELECTION_COUNT };
    const openPicker = () => pickFilesWithPermission(request, adapters);
    const pickedFiles = await (source === 'camera'
      ? runRecoverableCapture(userId, draft, openPicker)
      : openPicker());
    addFiles(pickedFiles);
  }

  function send() {
    const fileIds = files.filter(({ dogs }) => dogs.length === 0).map(({ id }) => id);
    if (fileIds.length > 0) {
      dispatch({ type: 'setFocus', fileIds: fileIds.length < files.length ? fileIds : [] });
      showToast(t('upload.untagged', { count: fileIds.length }), 'error');
      return;
    }
    enqueue.mutate(
      files.map((file) => ({ ...file, dogs: file.dogs.map(({ id, name }) => ({ id, name })) })),
    );
  }

  return { draft, files, targets, dispatch, pick, send, isSending: enqueue.isPending };
}

export type UploadDraftController = ReturnType<typeof useUploadDraft>;
