import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, ButtonRow, IconButton, type SheetAction } from '@/components/ui';
import type { BookingDetail } from '@/network/generated';

import { AdjustmentSheet } from './AdjustmentSheet';
import { CancellationSheet } from './CancellationSheet';
import { CheckInSheet } from './CheckInSheet';
import { CheckOutSheet } from './CheckOutSheet';
import { RejectionSheet } from './RejectionSheet';
import { useConfirmRequest } from './useConfirmRequest';
import { useUndoActions } from './useUndoActions';

type SheetName = 'menu' | 'adjust' | 'reject' | 'rejectOne' | 'cancel' | 'checkIn' | 'checkOut';

/** The footer of a booking's detail screen for staff: the next step, and a menu of the rest. */
export function StaffBookingActions({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation('staff');
  const [sheetName, setSheetName] = useState<SheetName>();
  const confirmation = useConfirmRequest(booking);
  const undo = useUndoActions(booking);
  const { id, status, userId, groupBookings } = booking;
  const isRequested = status === 'requested';
  const isOpen = isRequested || status === 'confirmed';
  const requestedCount = groupBookings.filter((item) => item.status === 'requested').length || 1;
  const isGroupRequest = isRequested && requestedCount > 1;
  const sheetProps = { booking, onClose: () => setSheetName(undefined) };

  const createSheetAction = (name: Exclude<SheetName, 'menu'>) => ({
    label: t(`actions.${name}`),
    onPress: () => setSheetName(name),
  });
  const menuActions: (SheetAction | false)[] = [
    isRequested && { ...createSheetAction('adjust'), icon: 'pricetag-outline' },
    isGroupRequest && {
      label: t('actions.confirmOne'),
      icon: 'checkmark',
      onPress: confirmation.confirmOne,
    },
    isGroupRequest && { ...createSheetAction('rejectOne'), icon: 'close' },
    (isOpen || status === 'checked_in') && {
      label: t('actions.reschedule'),
      icon: 'calendar-outline',
      onPress: () => router.push(`/bookings/${id}/reschedule`),
    },
    status === 'checked_in' && {
      label: t('actions.undoCheckIn'),
      icon: 'arrow-undo-outline',
      onPress: undo.undoCheckIn,
    },
    userId !== null && {
      label: t('actions.customer'),
      icon: 'person-outline',
      onPress: () => router.push(`/staff/customers/${userId}`),
    },
    isOpen && { ...createSheetAction('cancel'), icon: 'close-circle-outline', isDestructive: true },
  ];
  const actions = menuActions.filter((action) => action !== false);
  const hasNextStep = isOpen || status === 'checked_in' || booking.canUndoCheckOut;
  if (!hasNextStep) {
    return actions.map((action) => <Button key={action.label} {...action} variant="secondary" />);
  }

  return (
    <ButtonRow>
      <IconButton
        icon="ellipsis-horizontal"
        variant="tinted"
        label={t('actions.more')}
        loading={undo.isPending}
        onPress={() => setSheetName('menu')}
      />
      {isRequested && (
        <>
          <Button flex variant="secondary" {...createSheetAction('reject')} />
          <Button
            flex
            label={
              isGroupRequest
                ? t('actions.confirmAll', { value: requestedCount })
                : t('actions.confirm')
            }
            loading={confirmation.isPending}
            onPress={confirmation.confirmAll}
          />
        </>
      )}
      {status === 'confirmed' && <Button flex {...createSheetAction('checkIn')} />}
      {status === 'checked_in' && <Button flex {...createSheetAction('checkOut')} />}
      {booking.canUndoCheckOut && (
        <Button
          flex
          variant="secondary"
          label={t('actions.undoCheckOut')}
          onPress={undo.undoCheckOut}
        />
      )}
      <ActionSheet
        visible={sheetName === 'menu'}
        title={t('actions.more')}
        actions={actions}
        onClose={sheetProps.onClose}
      />
      {sheetName === 'adjust' && <AdjustmentSheet {...sheetProps} />}
      {sheetName === 'reject' && <RejectionSheet {...sheetProps} bookingCount={requestedCount} />}
      {sheetName === 'rejectOne' && <RejectionSheet {...sheetProps} bookingCount={1} />}
      {sheetName === 'cancel' && <CancellationSheet {...sheetProps} />}
      {sheetName === 'checkIn' && <CheckInSheet {...sheetProps} />}
      {sheetName === 'checkOut' && <CheckOutSheet {...sheetProps} />}
    </ButtonRow>
  );
}
