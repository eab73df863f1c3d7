import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { AboutSettings } from '@/components/settings/AboutSettings';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { AppSettings } from '@/components/settings/AppSettings';
import { FamilySettings } from '@/components/settings/FamilySettings';
import { PrivacySettings } from '@/components/settings/PrivacySettings';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { ScrollScreen } from '@/components/ui';

export default function SettingsRoute() {
  const { t } = useTranslation('settings');
  return (
    <ScrollScreen header={<NavigationHeader title={t('title')} />}>
      <ProfileCard />
      <NotificationPermissionNotice reason="general" showsDenied />
      <FamilySettings />
      <AppSettings />
      <PrivacySettings />
      <AboutSettings />
      <AccountSettings />
    </ScrollScreen>
  );
}
