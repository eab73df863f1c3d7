import { useTranslation } from 'react-i18next';

import { InlineNote } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';

interface CancelDeadlineNoteProps {
  canCancel: boolean;
  cancelDeadlineAt: string;
}

export function CancelDeadlineNote({ canCancel, cancelDeadlineAt }: CancelDeadlineNoteProps) {
  const { t } = useTranslation('booking');
  const { formatDateTime } = useFormatters();
  return canCancel ? (
    <InlineNote
      icon="time-outline"
      text={t('cancel.deadline', { deadline: formatDateTime(cancelDeadlineAt) })}
    />
  ) : (
    <InlineNote icon="time-outline" color="warning" text={t('cancel.deadlinePassed')} />
  );
}
