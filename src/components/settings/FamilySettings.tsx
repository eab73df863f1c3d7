import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from './SettingsRow';

export function FamilySettings() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  return (
    <SettingsGroup title={t('sections.family')}>
      <SettingsRow
        icon="paw"
        tone="warning"
        title={t('myDogs')}
        onPress={() => router.push('/dogs')}
      />
      <SettingsRow
        icon="people"
        tone="success"
        title={t('joinFamily')}
        onPress={() => router.push('/join')}
      />
    </SettingsGroup>
  );
}
