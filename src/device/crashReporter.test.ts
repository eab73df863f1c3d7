import { getApps } from '@react-native-firebase/app';
import * as Crashlytics from '@react-native-firebase/crashlytics';

import { crashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: false })),
  deleteUnsentReports: jest.fn(),
  recordError: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(),
}));

test('recordError passes the error to Crashlytics', () => {
  const error = new Error('TypeError');

  crashReporter.recordError(error);

  expect(Crashlytics.recordError).toHaveBeenCalledWith(expect.anything(), error);
});

test('enabling deletes the reports that were stored without consent', async () => {
  await crashReporter.setEnabled(true);

  expect(Crashlytics.deleteUnsentReports).toHaveBeenCalled();
  expect(Crashlytics.setCrashlyticsCollectionEnabled).toHaveBeenCalledWith(expect.anything(), true);
});

test('a build without Firebase never calls Crashlytics', async () => {
  jest.mocked(getApps).mockReturnValueOnce([]).mockReturnValueOnce([]);

  await crashReporter.setEnabled(true);
  crashReporter.recordError(new Error('TypeError'));

  expect(Crashlytics.getCrashlytics).not.toHaveBeenCalled();
});
