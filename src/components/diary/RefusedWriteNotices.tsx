import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { diaryEntryWrite } from '@/hooks/diaryEntries';
import { reminderWrite } from '@/hooks/reminders';
import { useRefusedWrites } from '@/hooks/writeQueue';
import { useFormatters } from '@/i18n/useFormatters';
import { ApiError } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';
import { dismissRefusedWrite, type RefusedWrite } from '@/services/writeQueue';

import { useFormatEntryTitle } from './useFormatEntryTitle';

interface RefusedWriteNoticeProps {
  write: RefusedWrite;
  subject: string;
  /** What the user typed, so that it can be entered again. */
  details: (string | null)[];
}

function RefusedWriteNotice({ write, subject, details }: RefusedWriteNoticeProps) {
  const { t } = useTranslation('diary');
  const { code, status, details: errorDetails } = write.error;
  const reason = getErrorMessage(new ApiError(code, status, errorDetails));
  return (
    <Notice
      tone="danger"
      title={t('refusal.title', { subject })}
      message={`${details.filter(Boolean).join(' · ')}\n${reason}`}
      action={{ label: t('refusal.dismiss'), onPress: () => dismissRefusedWrite(write.id) }}
    />
  );
}

/** Queued writes that the server refused. They stay until the user dismisses them. */
export function RefusedWriteNotices() {
  const { formatDate } = useFormatters();
  const formatEntryTitle = useFormatEntryTitle();
  const entryNotices = useRefusedWrites(diaryEntryWrite).map((write) => {
    const { record } = write.payload;
    return {
      write,
      subject: formatEntryTitle(record),
      details: [formatDate(record.date, 'withYear'), record.clinic, record.memo],
    };
  });
  const reminderNotices = useRefusedWrites(reminderWrite).map((write) => {
    const { label, times } = write.payload.record;
    return { write, subject: label, details: times };
  });
  return [...entryNotices, ...reminderNotices].map((notice) => (
    <RefusedWriteNotice key={notice.write.id} {...notice} />
  ));
}
