import type { MediaExporter } from '@/device/mediaExporter';

import { recordDeviceEvent } from '../deviceEvents';

export const fakeMediaExporter: MediaExporter = {
  async saveToLibrary({ name }) {
    recordDeviceEvent('saveToLibrary', name);
    return 'saved';
  },
  share: async ({ name }) => recordDeviceEvent('share', name),
};
