import { updatePreferences } from '@/stores/preferencesStore';

declare global {
  interface Window {
    updatePreferences: typeof updatePreferences;
  }
}

/** Lets Playwright change the language as the settings screen does, without a reload. */
export function exposeAutomationApi(): void {
  window.updatePreferences = updatePreferences;
}
