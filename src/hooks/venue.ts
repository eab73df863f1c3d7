import { useQuery } from '@tanstack/react-query';

import {
  deleteSpecialDate,
  getCapacity,
  getVenue,
  saveSpecialDate,
  updateCapacity,
  updateVenue,
  type CapacityUpdate,
  type SpecialDateRequest,
  type VenueUpdate,
} from '@/network/generated';
import { persistentQueryOptions } from '@/query/persistence';

import { bookingKeys } from './bookings';
import { pricingKeys } from './pricing';
import { useApiMutation } from './useApiMutation';

const OPEN_STATUS_REFRESH_MS = 60_000;

export const venueKeys = {
  all: ['venue'] as const,
  info: ['venue', 'info'] as const,
  capacity: ['venue', 'capacity'] as const,
};

// Slots, estimates and the board's occupancy all depend on the venue's settings.
const invalidates = [venueKeys.all, pricingKeys.all, bookingKeys.all];

export function useVenue() {
  return useQuery({
    queryKey: venueKeys.info,
    queryFn: async () => (await getVenue()).data,
    refetchInterval: OPEN_STATUS_REFRESH_MS,
    ...persistentQueryOptions,
  });
}

export function useUpdateVenue() {
  return useApiMutation({
    mutationFn: (body: VenueUpdate, { headers }) => updateVenue({ body, headers }),
    invalidates,
  });
}

export function useCapacity() {
  return useQuery({
    queryKey: venueKeys.capacity,
    queryFn: async () => (await getCapacity()).data,
  });
}

export function useUpdateCapacity() {
  return useApiMutation({
    mutationFn: (body: CapacityUpdate, { headers }) => updateCapacity({ body, headers }),
    invalidates,
  });
}

export function useSaveSpecialDate() {
  return useApiMutation({
    mutationFn: (body: SpecialDateRequest, { headers }) => saveSpecialDate({ body, headers }),
    invalidates,
  });
}

export function useDeleteSpecialDate() {
  return useApiMutation({
    mutationFn: (date: string, { headers }) => deleteSpecialDate({ query: { date }, headers }),
    invalidates,
  });
}
