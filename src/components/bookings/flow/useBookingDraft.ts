import { useState } from 'react';

import { EMPTY_SCHEDULE, type BookingSchedule, type Period } from '@/domain/bookingSchedule';
import type { BookingRequest, Service } from '@/network/generated';

export interface BookingDraft {
  dogIds: string[];
  service: Service | null;
  schedule: BookingSchedule;
  voucherId: string | null;
  note: string;
  checkIn: boolean;
}

export function useBookingDraft(initialValues: Pick<BookingDraft, 'dogIds' | 'service'>) {
  const [draft, setDraft] = useState<BookingDraft>({
    ...initialValues,
    schedule: EMPTY_SCHEDULE,
    voucherId: null,
    note: '',
    checkIn: false,
  });

  function updateDraft(changes: Partial<BookingDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function updateSchedule(changes: Partial<BookingSchedule>): void {
    setDraft((current) => ({ ...current, schedule: { ...current.schedule, ...changes } }));
  }

  /** Dates, times and vouchers apply to one service only. */
  function selectService(service: Service): void {
    if (service !== draft.service) {
      updateDraft({ service, schedule: EMPTY_SCHEDULE, voucherId: null });
    }
  }

  return { draft, updateDraft, updateSchedule, selectService };
}

/** Returns the request without its voucher and note, or null while the draft is incomplete. */
export function buildRequest(
  service: Service,
  [dogId, ...additionalDogIds]: string[],
  [period, ...additionalPeriods]: Period[],
): BookingRequest | null {
  if (!dogId || !period) return null;
  return { dogId, service, ...period, additionalDogIds, additionalPeriods };
}
