import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import type { BoardBooking } from '@/network/generated';

import { CheckInSheet } from '../CheckInSheet';
import { CheckOutSheet } from '../CheckOutSheet';
import { RejectionSheet } from '../RejectionSheet';

export type BoardSheetName = 'menu' | 'reject' | 'checkIn' | 'checkOut';

export interface BoardSheet {
  name: BoardSheetName;
  booking: BoardBooking;
  /** The size of the request that `reject` refers to. */
  bookingCount?: number;
}

interface BoardSheetsProps {
  sheet: BoardSheet;
  onChange: (sheet: BoardSheet | undefined) => void;
}

/** Mounted outside the list, so that a sheet stays open when its row moves or is recycled. */
export function BoardSheets({ sheet, onChange }: BoardSheetsProps) {
  const { t } = useTranslation('staff', { keyPrefix: 'actions' });
  const { name, booking, bookingCount = 1 } = sheet;
  const onClose = () => onChange(undefined);
  if (name === 'checkIn') return <CheckInSheet booking={booking} onClose={onClose} />;
  if (name === 'checkOut') return <CheckOutSheet booking={booking} onClose={onClose} />;
  if (name === 'reject') {
    return <RejectionSheet booking={booking} bookingCount={bookingCount} onClose={onClose} />;
  }

  const { id, dog, userId, hasCareLog } = booking;
  return (
    <ActionSheet
      visible
      title={dog?.name ?? ''}
      onClose={onClose}
      actions={[
        {
          label: t(hasCareLog ? 'editCareLog' : 'careLog'),
          icon: 'document-text-outline',
          onPress: () => router.push(`/staff/care-logs?dogId=${dog?.id}`),
        },
        {
          label: t('upload'),
          icon: 'camera-outline',
          onPress: () => router.push(`/staff/upload?dogId=${dog?.id}`),
        },
        {
          label: t('details'),
          icon: 'clipboard-outline',
          onPress: () => router.push(`/bookings/${id}`),
        },
        {
          label: t('customer'),
          icon: 'person-outline',
          onPress: () => router.push(`/staff/customers/${userId}`),
        },
        {
          label: t('checkOut'),
          icon: 'exit-outline',
          onPress: () => onChange({ name: 'checkOut', booking }),
        },
      ]}
    />
  );
}
