import type { BookingStatus } from '@/network/generated';

/** True while the dog has yet to arrive. */
export function isOpenStatus(status: BookingStatus): boolean {
  return status === 'requested' || status === 'confirmed';
}

/** True when the visit will not take place. */
export function isVoidStatus(status: BookingStatus): boolean {
  return status === 'cancelled' || status === 'rejected';
}
