import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import type { ThemePreference } from '@/stores/preferencesStore';

export interface SystemSettings {
  /** Opens this app's page in the phone's Settings. */
  open(): Promise<void>;
  /** Applies `theme` to what the system draws in this app: keyboards, pickers and dialogs. */
  setTheme(theme: ThemePreference): void;
}

export const systemSettings: SystemSettings = {
  open: openSettings,
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
