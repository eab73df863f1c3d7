import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/device/AdapterContext';
import { useLanguage } from '@/i18n/useLanguage';
import { buildReminderNotifications, reconcileReminders } from '@/services/reminderScheduler';
import { registerSignOutHandler } from '@/services/signOutHandlers';
import { discardWriteQueue, startWriteQueue, writeQueueStore } from '@/services/writeQueue';
import { useSessionStore } from '@/stores/sessionStore';

import { useBreedList } from '../breeds';
import { useReportError } from '../crashReports';
import { diaryEntryWrite, useDiaryPrefetch } from '../diaryEntries';
import { useDogList } from '../dogs';
import { meadowWrite } from '../meadow';
import { useNotificationAuthorization } from '../notificationPermission';
import { reminderWrite, useReminders } from '../reminders';
import { useIsWriteQueueLoaded } from '../writeQueue';

const WRITE_DEFINITIONS = [diaryEntryWrite, reminderWrite, meadowWrite];

function useWriteQueueReplay(): void {
  const userId = useSessionStore((state) => state.session?.userId);
  useEffect(() => (userId ? startWriteQueue(userId, WRITE_DEFINITIONS) : undefined), [userId]);
}

/** Reconciles the local notifications at launch, in the foreground and after every change. */
function useReminderScheduling(): void {
  const { localNotifications } = useAdapters();
  const reportError = useReportError();
  const { query, reminders } = useReminders();
  const { data: dogs } = useDogList();
  const { status: permissionStatus } = useNotificationAuthorization();
  const isQueueLoaded = useIsWriteQueueLoaded();
  const language = useLanguage();
  const isPartial = query.data === undefined;

  useEffect(() => {
    function reconcile() {
      if (!dogs || !isQueueLoaded) return;
      const notifications =
        permissionStatus === 'granted'
          ? buildReminderNotifications(reminders, dogs, new Date())
          : [];
      reconcileReminders(localNotifications, notifications, { isPartial }).catch(reportError);
    }
    if (permissionStatus === undefined) return;
    reconcile();
    return focusManager.subscribe((isFocused) => isFocused && reconcile());
  }, [
    reminders,
    dogs,
    permissionStatus,
    isQueueLoaded,
    isPartial,
    language,
    localNotifications,
    reportError,
  ]);
}

function useSignOutCleanup(): void {
  const { localNotifications } = useAdapters();
  useEffect(
    () =>
      registerSignOutHandler({
        countPendingWrites: () => writeQueueStore.getState().pendingWrites.length,
        async cleanUp() {
          // Discarding the queue first also stops `useReminderScheduling`.
          await discardWriteQueue();
          await reconcileReminders(localNotifications, []);
        },
      }),
    [localNotifications],
  );
}

export function useDiaryEffects(): void {
  useWriteQueueReplay();
  useReminderScheduling();
  useSignOutCleanup();
  useBreedList();
  useDiaryPrefetch(useDogList().data);
}
