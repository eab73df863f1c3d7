import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { NotificationInbox } from '@/components/notifications/NotificationInbox';
import { IconButton, Screen } from '@/components/ui';

export default function NotificationsRoute() {
  const { t } = useTranslation('notifications');
  const router = useRouter();
  const settingsButton = (
    <IconButton
      icon="options-outline"
      label={t('settingsTitle')}
      onPress={() => router.push('/settings/notifications')}
    />
  );
  return (
    <Screen header={<NavigationHeader title={t('title')} trailing={settingsButton} />}>
      <NotificationInbox />
    </Screen>
  );
}
