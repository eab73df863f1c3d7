import type { CrashReporter } from '@/device/crashReporter';

import { recordDeviceEvent } from '../deviceEvents';

export const fakeCrashReporter: CrashReporter = {
  setEnabled: async () => undefined,
  recordError: (error) => recordDeviceEvent('crashReport', error.stack),
};
