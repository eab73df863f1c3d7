import { TextInput } from 'react-native';

import type { Adapters } from '@/device/adapters';
import { cameraPermission } from '@/device/cameraPermission';
import type { DateTimePickerProps } from '@/device/dateTimePicker';
import { fileParts } from '@/device/fileParts';
import type { TokenStorage } from '@/device/tokenStorage';

export function createInMemoryTokenStorage(initialValue: string | null = null): TokenStorage {
  let storedValue = initialValue;
  return {
    read: async () => storedValue,
    write: async (value) => {
      storedValue = value;
    },
    remove: async () => {
      storedValue = null;
    },
  };
}

/** Pick a value with `fireEvent.changeText(screen.getByLabelText('date picker'), '2027-03-01')`. */
function Picker({ mode, value, onChange }: DateTimePickerProps) {
  return <TextInput aria-label={`${mode} picker`} value={value} onChangeText={onChange} />;
}

/** Adapters whose methods are Jest mocks. */
export function createTestAdapters(overrides: Partial<Adapters> = {}): Adapters {
  return {
    cameraPermission,
    crashReporter: { setEnabled: jest.fn(async () => {}), recordError: jest.fn() },
    dateTimePicker: { presentation: 'inline', Picker },
    fileParts,
    localNotifications: {
      listIdentifiers: jest.fn(async () => []),
      schedule: jest.fn(async () => {}),
      cancel: jest.fn(async () => {}),
      openExactAlarmSettings: null,
    },
    mediaExporter: { saveToLibrary: jest.fn(async () => 'saved'), share: jest.fn(async () => {}) },
    notificationPermission: {
      getStatus: jest.fn(async () => 'granted'),
      request: jest.fn(async () => 'granted'),
    },
    pushNotifications: {
      getToken: jest.fn(async () => ({ token: 'device-token', platform: 'ios' })),
      unregister: jest.fn(async () => {}),
      subscribe: jest.fn(() => () => {}),
    },
    systemSettings: { open: jest.fn(async () => {}), setTheme: jest.fn() },
    tokenStorage: createInMemoryTokenStorage(),
    uploadFileStore: {
      save: jest.fn(async () => {}),
      getUri: jest.fn(async (name) => `file:///uploads/${name}`),
      remove: jest.fn(async () => {}),
    },
    ...overrides,
  };
}
