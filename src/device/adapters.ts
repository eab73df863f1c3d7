import type { CameraPermission } from './cameraPermission';
import type { CrashReporter } from './crashReporter';
import type { DateTimePicker } from './dateTimePicker';
import type { FileParts } from './fileParts';
import type { LocalNotifications } from './localNotifications';
import type { MediaExporter } from './mediaExporter';
import type { NotificationPermission } from './notificationPermission';
import type { PushNotifications } from './pushNotifications';
import type { SystemSettings } from './systemSettings';
import type { TokenStorage } from './tokenStorage';
import type { UploadFileStore } from './uploadFileStore';

/** The phone's facilities. The entry point passes an implementation to `registerApp`. */
export interface Adapters {
  cameraPermission: CameraPermission;
  crashReporter: CrashReporter;
  dateTimePicker: DateTimePicker;
  fileParts: FileParts;
  localNotifications: LocalNotifications;
  mediaExporter: MediaExporter;
  notificationPermission: NotificationPermission;
  pushNotifications: PushNotifications;
  systemSettings: SystemSettings;
  tokenStorage: TokenStorage;
  uploadFileStore: UploadFileStore;
}
