import type { SystemSettings } from '@/device/systemSettings';

import { recordDeviceEvent } from '../deviceEvents';

export const fakeSystemSettings: SystemSettings = {
  open: async () => recordDeviceEvent('settings'),
  setTheme: () => undefined,
};
