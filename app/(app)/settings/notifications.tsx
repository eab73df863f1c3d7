import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { NotificationToggles } from '@/components/notifications/NotificationToggles';
import { QueryView, ScrollScreen } from '@/components/ui';
import { useNotificationSettings } from '@/hooks/notifications';

export default function NotificationSettingsRoute() {
  const { t } = useTranslation('notifications');
  const settings = useNotificationSettings();
  return (
    <ScrollScreen header={<NavigationHeader title={t('settingsTitle')} fallbackHref="/settings" />}>
      <NotificationPermissionNotice reason="general" showsDenied />
      <QueryView query={settings}>{(items) => <NotificationToggles settings={items} />}</QueryView>
    </ScrollScreen>
  );
}
