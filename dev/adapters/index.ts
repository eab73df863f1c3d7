import type { Adapters } from '@/device/adapters';

import { fakeCameraPermission } from './fakeCameraPermission';
import { fakeCrashReporter } from './fakeCrashReporter';
import { fakeDateTimePicker } from './fakeDateTimePicker';
import { fakeFileParts } from './fakeFileParts';
import { fakeLocalNotifications } from './fakeLocalNotifications';
import { fakeMediaExporter } from './fakeMediaExporter';
import { fakeNotificationPermission } from './fakeNotificationPermission';
import { fakePushNotifications } from './fakePushNotifications';
import { fakeSystemSettings } from './fakeSystemSettings';
import { fakeTokenStorage } from './fakeTokenStorage';
import { fakeUploadFileStore } from './fakeUploadFileStore';

export function createFakeAdapters(): Adapters {
  return {
    cameraPermission: fakeCameraPermission,
    crashReporter: fakeCrashReporter,
    dateTimePicker: fakeDateTimePicker,
    fileParts: fakeFileParts,
    localNotifications: fakeLocalNotifications,
    mediaExporter: fakeMediaExporter,
    notificationPermission: fakeNotificationPermission,
    pushNotifications: fakePushNotifications,
    systemSettings: fakeSystemSettings,
    tokenStorage: fakeTokenStorage,
    uploadFileStore: fakeUploadFileStore,
  };
}
