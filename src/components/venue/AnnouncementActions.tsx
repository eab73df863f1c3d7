import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/staff/DeleteButton';
import {
  Button,
  confirmAction,
  IconButton,
  InlineNote,
  Row,
  showToast,
  StackingRow,
} from '@/components/ui';
import { useDeleteAnnouncement, usePushAnnouncement } from '@/hooks/announcements';
import { useFormatters } from '@/i18n/useFormatters';
import type { AnnouncementResponse } from '@/network/generated';

interface AnnouncementActionsProps {
  announcement: AnnouncementResponse;
  onEdit: () => void;
}

export function AnnouncementActions({ announcement, onEdit }: AnnouncementActionsProps) {
  const { t } = useTranslation(['venue', 'common']);
  const { formatDateTime } = useFormatters();
  const pushAnnouncement = usePushAnnouncement();
  const deleteAnnouncement = useDeleteAnnouncement();
  const { id, title, pushedAt } = announcement;

  async function confirmPush() {
    const isConfirmed = await confirmAction({
      title: t('announcements.pushTitle'),
      message: t('announcements.pushMessage', { title }),
      confirmLabel: t('announcements.push'),
    });
    if (!isConfirmed) return;
    pushAnnouncement.mutate(id, { onSuccess: () => showToast(t('announcements.pushSent')) });
  }

  return (
    <StackingRow gap="none">
      <Row flex>
        {pushedAt ? (
          <InlineNote
            icon="checkmark-done"
            text={t('announcements.pushed', { date: formatDateTime(pushedAt, 'monthDay') })}
          />
        ) : (
          <Button
            label={t('announcements.push')}
            icon="notifications-outline"
            variant="tinted"
            size="small"
            loading={pushAnnouncement.isPending}
            onPress={confirmPush}
          />
        )}
      </Row>
      <Row gap="none">
        <IconButton
          icon="create-outline"
          variant="plain"
          label={t('common:actions.edit')}
          onPress={onEdit}
        />
        <DeleteButton
          title={t('announcements.deleteTitle')}
          message={t('announcements.deleteMessage', { title })}
          loading={deleteAnnouncement.isPending}
          onDelete={() => deleteAnnouncement.mutate(id)}
        />
      </Row>
    </StackingRow>
  );
}
