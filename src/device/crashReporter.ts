import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';

export interface CrashReporter {
  setEnabled(isEnabled: boolean): Promise<void>;
  recordError(error: Error): void;
}

/** False in a build that was made without the Google service files. */
function isFirebaseConfigured(): boolean {
  return getApps().length > 0;
}

export const crashReporter: CrashReporter = {
  async setEnabled(isEnabled) {
    if (!isFirebaseConfigured()) return;
    const crashlytics = getCrashlytics();
    // Crashlytics stores crashes while collection is off and would upload them once it is on.
    if (!crashlytics.isCrashlyticsCollectionEnabled) await deleteUnsentReports(crashlytics);
    await setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
  },
  recordError(error) {
    if (isFirebaseConfigured()) recordError(getCrashlytics(), error);
  },
};
