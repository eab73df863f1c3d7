import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { useCurrentUser, useSetCrashReportConsent } from '@/hooks/currentUser';

import { SettingsGroup, SettingsIcon, SettingsRow } from './SettingsRow';

export function PrivacySettings() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const { consents } = useCurrentUser();
  const setConsent = useSetCrashReportConsent();
  return (
    <SettingsGroup title={t('sections.privacy')}>
      <SettingsRow
        icon="ban"
        tone="danger"
        title={t('blockedUsers')}
        onPress={() => router.push('/settings/blocked-users')}
      />
      <SwitchRow
        leading={<SettingsIcon icon="bug" tone="success" />}
        label={t('crashReports')}
        description={t('crashReportsHint')}
        value={setConsent.isPending ? setConsent.variables : consents.includes('crash_reports')}
        disabled={setConsent.isPending}
        onChange={(isGranted) => setConsent.mutate(isGranted)}
      />
    </SettingsGroup>
  );
}
