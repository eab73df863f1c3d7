import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Tone } from '@/design';
import type { BookingStatus } from '@/network/generated';

export const STATUS_TONES: Record<BookingStatus, Tone> = {
  requested: 'warning',
  confirmed: 'success',
  checked_in: 'primary',
  completed: 'neutral',
  cancelled: 'neutral',
  rejected: 'danger',
};

export function BookingStatusBadge({ status }: { status: BookingStatus }) {
  const { t } = useTranslation('booking');
  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
