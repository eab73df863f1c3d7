import { useTranslation } from 'react-i18next';

import { DogAvatar, InlineNote } from '@/components/ui';
import { sizes, useIsNarrowScreen } from '@/design';
import { toVenueInstant } from '@/domain/venueTime';
import { useIsStaff } from '@/hooks/currentUser';
import { useNow } from '@/hooks/useNow';
import type { StayDose } from '@/network/generated';

import { DoseRow } from './DoseRow';

function StayDoseNote({ dose }: { dose: StayDose }) {
  const { t } = useTranslation('care');
  const isDue = new Date(toVenueInstant(dose.date, dose.time)) <= useNow();
  if (!dose.isCheckedIn) return <InlineNote icon="time-outline" text={t('doses.notArrived')} />;
  return isDue ? <InlineNote icon="alarm" color="danger" text={t('doses.due')} /> : null;
}

export function getDoseKey({ bookingId, scheduleId, time }: StayDose): string {
  return `${bookingId} ${scheduleId} ${time}`;
}

/** A dose at the venue, which staff record. With `showsDog`, the dog replaces the time. */
export function StayDoseRow({ dose, showsDog }: { dose: StayDose; showsDog?: boolean }) {
  const isStaff = useIsStaff();
  // The smaller avatar leaves room for the button beside the text.
  const avatarSize = useIsNarrowScreen() ? sizes.avatarSmall : sizes.avatar;
  const { bookingId, scheduleId, date, time, dog, label } = dose;
  return (
    <DoseRow
      dose={{ dogId: dog.id, bookingId, scheduleId, date, time }}
      title={showsDog ? `${dog.name} · ${label}` : label}
      instructions={dose.instructions}
      record={dose.record}
      leading={showsDog ? <DogAvatar dog={dog} size={avatarSize} /> : undefined}
      note={<StayDoseNote dose={dose} />}
      canRecord={isStaff && dose.isCheckedIn}
    />
  );
}
