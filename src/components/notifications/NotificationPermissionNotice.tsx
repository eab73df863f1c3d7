import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useAdapters } from '@/device/AdapterContext';
import { useNotificationAuthorization } from '@/hooks/notificationPermission';

interface NotificationPermissionNoticeProps {
  /** What the user gains on this screen by allowing notifications. */
  reason: 'general' | 'media' | 'booking' | 'chat' | 'staff';
  /** After a refusal, shows a banner that opens the phone's Settings instead of nothing. */
  showsDenied?: boolean;
}

/** Explains the permission before the system asks for it. Renders nothing once it is granted. */
export function NotificationPermissionNotice(props: NotificationPermissionNoticeProps) {
  const { t } = useTranslation(['notifications', 'ui']);
  const { systemSettings } = useAdapters();
  const { status, request } = useNotificationAuthorization();

  if (status === 'undetermined') {
    return (
      <Notice
        icon="notifications"
        message={t(`permission.reasons.${props.reason}`)}
        action={{ label: t('permission.allow'), onPress: request }}
      />
    );
  }
  if (status !== 'denied' || !props.showsDenied) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('permission.deniedTitle')}
      message={t('permission.deniedMessage')}
      action={{ label: t('ui:openSettings'), onPress: () => systemSettings.open() }}
    />
  );
}
