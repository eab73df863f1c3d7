import type { MediaExporter } from '@/device/mediaExporter';

import { recordDeviceEvent } from '../deviceEvents';
import { STORAGE_KEYS } from '../storageKeys';

export const fakeMediaExporter: MediaExporter = {
  async saveToLibrary({ name }) {
    if (localStorage.getItem(STORAGE_KEYS.isMediaDenied)) return 'denied';
    recordDeviceEvent('saveToLibrary', name);
    return 'saved';
  },
  share: async ({ name }) => recordDeviceEvent('share', name),
};
