import { useTranslation } from 'react-i18next';

import { Notice, type IconName } from '@/components/ui';
import { isVoidStatus } from '@/domain/bookingStatus';
import { useIsStaff } from '@/hooks/currentUser';
import type { BookingDetail, BookingStatus } from '@/network/generated';

import { STATUS_TONES } from '../BookingStatusBadge';

const STATUS_ICONS: Record<BookingStatus, IconName> = {
  requested: 'hourglass',
  confirmed: 'checkmark-circle',
  checked_in: 'paw',
  completed: 'home',
  cancelled: 'close-circle',
  rejected: 'close-circle',
};

export function BookingStatusNotice({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation('booking');
  const isStaff = useIsStaff();
  const { status } = booking;

  const reason = isVoidStatus(status) ? booking.timeline.at(-1)?.reason : undefined;
  const title = t(`statuses.${status}`);
  // The standard messages address the guardian.
  const message = reason || (isStaff ? undefined : t(`statusMessages.${status}`));
  return (
    <Notice
      tone={STATUS_TONES[status]}
      icon={STATUS_ICONS[status]}
      title={message && title}
      message={message ?? title}
    />
  );
}
