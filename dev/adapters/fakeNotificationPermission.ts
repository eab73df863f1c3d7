import type {
  NotificationPermission,
  NotificationPermissionStatus,
} from '@/device/notificationPermission';

import { STORAGE_KEYS } from '../storageKeys';

async function getStatus(): Promise<NotificationPermissionStatus> {
  const status = localStorage.getItem(STORAGE_KEYS.notificationPermission) ?? 'undetermined';
  return status as NotificationPermissionStatus;
}

export const fakeNotificationPermission: NotificationPermission = {
  getStatus,
  async request() {
    if ((await getStatus()) === 'undetermined') {
      localStorage.setItem(STORAGE_KEYS.notificationPermission, 'granted');
    }
    return getStatus();
  },
};
