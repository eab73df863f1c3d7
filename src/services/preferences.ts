import type { SystemSettings } from '@/device/systemSettings';
import { getDeviceLanguage, i18n } from '@/i18n';
import { usePreferencesStore, type Preferences } from '@/stores/preferencesStore';

/** Applies the preferences now and after each change. Returns a function that stops it. */
export function startApplyingPreferences(systemSettings: SystemSettings): () => void {
  function applyPreferences({ language, theme }: Preferences): void {
    void i18n.changeLanguage(language ?? getDeviceLanguage());
    systemSettings.setTheme(theme);
  }

  applyPreferences(usePreferencesStore.getState());
  return usePreferencesStore.subscribe(applyPreferences);
}
