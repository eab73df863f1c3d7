import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorSheet } from '@/components/staff/EditorSheet';
import { FormSwitchRow, FormTextField } from '@/components/ui';
import { useSaveAnnouncement } from '@/hooks/announcements';
import type { AnnouncementResponse } from '@/network/generated';
import { announcementSchema } from '@/validation/venue';

interface AnnouncementSheetProps {
  /** Undefined for a new announcement. */
  announcement?: AnnouncementResponse;
  onClose: () => void;
}

export function AnnouncementSheet({ announcement, onClose }: AnnouncementSheetProps) {
  const { t } = useTranslation('venue', { keyPrefix: 'announcements' });
  const saveAnnouncement = useSaveAnnouncement(announcement?.id);
  const form = useForm({
    resolver: zodResolver(announcementSchema),
    defaultValues: announcement ?? { title: '', body: '', isPinned: true },
  });
  return (
    <EditorSheet
      title={t(announcement ? 'edit' : 'add')}
      form={form}
      onSave={saveAnnouncement.mutateAsync}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('headline')}
        placeholder={t('headlinePlaceholder')}
      />
      <FormTextField control={form.control} name="body" label={t('body')} multiline />
      <FormSwitchRow
        control={form.control}
        name="isPinned"
        label={t('pin')}
        description={t('pinHint')}
      />
    </EditorSheet>
  );
}
