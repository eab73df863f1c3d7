import { useTranslation } from 'react-i18next';

import { IconTile, InlineNote, ListCard, Section, SwitchRow } from '@/components/ui';
import { sizes } from '@/design';
import { useUpdateNotificationSetting } from '@/hooks/notifications';
import type { NotificationCategory, NotificationSetting } from '@/network/generated';

import { CATEGORY_STYLES } from './categoryStyles';

const GROUPS = ['staff', 'dog', 'venue'] as const;

const GROUP_BY_CATEGORY: Record<NotificationCategory, (typeof GROUPS)[number]> = {
  media: 'dog',
  care: 'dog',
  health: 'dog',
  family: 'dog',
  booking: 'venue',
  chat: 'venue',
  comment: 'venue',
  voucher: 'venue',
  announcement: 'venue',
  staff_booking: 'staff',
  staff_chat: 'staff',
};

export function NotificationToggles({ settings }: { settings: NotificationSetting[] }) {
  const { t } = useTranslation('notifications');
  const updateSetting = useUpdateNotificationSetting();

  function renderGroup(group: (typeof GROUPS)[number]) {
    const groupSettings = settings.filter(({ category }) => GROUP_BY_CATEGORY[category] === group);
    if (groupSettings.length === 0) return null;
    return (
      <Section key={group} title={t(`groups.${group}`)}>
        <ListCard>
          {groupSettings.map(({ category, isEnabled }) => (
            <SwitchRow
              key={category}
              label={t(`categories.${category}.title`)}
              description={t(`categories.${category}.description`)}
              leading={<IconTile {...CATEGORY_STYLES[category]} size={sizes.avatarSmall} />}
              value={isEnabled}
              onChange={(value) => updateSetting.mutate({ category, isEnabled: value })}
            />
          ))}
        </ListCard>
      </Section>
    );
  }

  return (
    <>
      {GROUPS.map(renderGroup)}
      <InlineNote icon="information-circle-outline" text={t('settingsHint')} />
    </>
  );
}
