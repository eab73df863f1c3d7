import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getAppVersion } from '@/config/environment';

import { SettingsGroup, SettingsRow } from './SettingsRow';

export function AboutSettings() {
  const { t } = useTranslation(['settings', 'legal']);
  const router = useRouter();
  return (
    <SettingsGroup title={t('sections.about')}>
      <SettingsRow
        icon="document-text"
        title={t('legal:terms.title')}
        onPress={() => router.push('/legal/terms')}
      />
      <SettingsRow
        icon="shield-checkmark"
        title={t('legal:privacy.title')}
        onPress={() => router.push('/legal/privacy')}
      />
      <SettingsRow icon="information-circle" title={t('version')} value={getAppVersion()} />
    </SettingsGroup>
  );
}
