import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useLanguage } from '@/i18n/useLanguage';
import {
  THEME_PREFERENCES,
  updatePreferences,
  usePreferencesStore,
} from '@/stores/preferencesStore';

import { LanguageSheet } from './LanguageSheet';
import { SettingsGroup, SettingsRow } from './SettingsRow';

const THEME_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function AppSettings() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const language = useLanguage();
  const theme = usePreferencesStore((preferences) => preferences.theme);
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SettingsGroup title={t('sections.app')}>
        <SettingsRow
          icon="notifications"
          tone="danger"
          title={t('notifications')}
          onPress={() => router.push('/settings/notifications')}
        />
        <SettingsRow
          icon="globe"
          title={t('language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <SettingsRow
          icon="moon"
          tone="hotel"
          title={t('theme')}
          value={t(`themes.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
      </SettingsGroup>
      <LanguageSheet visible={openSheet === 'language'} onClose={closeSheet} />
      <OptionSheet
        visible={openSheet === 'theme'}
        onClose={closeSheet}
        title={t('theme')}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`themes.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={theme}
        onChange={(selectedTheme) => updatePreferences({ theme: selectedTheme })}
      />
    </>
  );
}
