import type { CameraPermission } from '@/device/cameraPermission';

import { STORAGE_KEYS } from '../storageKeys';

export const fakeCameraPermission: CameraPermission = {
  request: async () => (localStorage.getItem(STORAGE_KEYS.isMediaDenied) ? 'denied' : 'granted'),
};
