import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from './SettingsRow';
import { useSignOutPrompt } from './useSignOutPrompt';

export function AccountSettings() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const promptSignOut = useSignOutPrompt();
  return (
    <SettingsGroup title={t('sections.account')}>
      <SettingsRow
        icon="log-out"
        tone="neutral"
        title={t('signOut.action')}
        trailing={null}
        onPress={promptSignOut}
      />
      <SettingsRow
        icon="trash"
        tone="danger"
        title={t('deletion.title')}
        titleColor="danger"
        onPress={() => router.push('/settings/delete-account')}
      />
    </SettingsGroup>
  );
}
