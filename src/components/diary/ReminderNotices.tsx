import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, Notice } from '@/components/ui';
import { useAdapters } from '@/device/AdapterContext';
import { planTriggers, toLocalDate, type Reminder } from '@/domain/reminderSchedule';
import { useNotificationAuthorization } from '@/hooks/notificationPermission';
import { useFormatters } from '@/i18n/useFormatters';
import { invalidateScheduledReminders } from '@/services/reminderScheduler';

/** Whatever keeps this phone from delivering `reminders`, which are those of all the dogs. */
export function ReminderNotices({ reminders, now }: { reminders: Reminder[]; now: Date }) {
  const { t } = useTranslation(['diary', 'ui']);
  const { formatDate } = useFormatters();
  const { systemSettings } = useAdapters();
  const { status, request } = useNotificationAuthorization();
  const { triggers, firstOmitted } = planTriggers(reminders, now);
  if (triggers.length === 0 || status === undefined) return null;

  if (status !== 'granted') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        message={t('reminders.permissionNeeded')}
        action={
          status === 'denied'
            ? { label: t('ui:openSettings'), onPress: () => systemSettings.open() }
            : { label: t('reminders.allow'), onPress: request }
        }
      />
    );
  }
  if (!firstOmitted) return null;
  const date = formatDate(toLocalDate(new Date(firstOmitted.trigger.timestampMs)));
  return <Notice message={t('reminders.limitReached', { date })} />;
}

/** Android 12 and later. The permission cannot be queried, so the row is always offered. */
export function ExactAlarmRow() {
  const { t } = useTranslation('diary');
  const { openExactAlarmSettings } = useAdapters().localNotifications;
  if (!openExactAlarmSettings) return null;
  return (
    <ListCard>
      <ListRow
        title={t('reminders.exactAlarmTitle')}
        subtitle={t('reminders.exactAlarmDetail')}
        leading={<IconTile icon="alarm" />}
        onPress={() => {
          // Alarms that were set without the permission stay inexact until they are set again.
          invalidateScheduledReminders();
          void openExactAlarmSettings();
        }}
      />
    </ListCard>
  );
}
