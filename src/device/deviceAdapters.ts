import type { Adapters } from './adapters';
import { cameraPermission } from './cameraPermission';
import { crashReporter } from './crashReporter';
import { dateTimePicker } from './dateTimePicker';
import { fileParts } from './fileParts';
import { localNotifications } from './localNotifications';
import { mediaExporter } from './mediaExporter';
import { notificationPermission } from './notificationPermission';
import { pushNotifications } from './pushNotifications';
import { systemSettings } from './systemSettings';
import { tokenStorage } from './tokenStorage';
import { uploadFileStore } from './uploadFileStore';

export function createDeviceAdapters(): Adapters {
  return {
    cameraPermission,
    crashReporter,
    dateTimePicker,
    fileParts,
    localNotifications,
    mediaExporter,
    notificationPermission,
    pushNotifications,
    systemSettings,
    tokenStorage,
    uploadFileStore,
  };
}
