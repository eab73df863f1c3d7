import { useQuery } from '@tanstack/react-query';

import {
  createBreedGroup,
  deleteBreedGroup,
  getPriceList,
  updateBreedGroup,
  updatePriceList,
  type BreedGroupRequest,
  type PriceRuleUpdate,
} from '@/network/generated';

import { bookingKeys } from './bookings';
import { useApiMutation } from './useApiMutation';

export const pricingKeys = { all: ['pricing'] as const };

// The bookings' keys include the estimates.
const invalidates = [pricingKeys.all, bookingKeys.all];

export function usePriceList() {
  return useQuery({ queryKey: pricingKeys.all, queryFn: async () => (await getPriceList()).data });
}

export function useUpdatePriceRules() {
  return useApiMutation({
    mutationFn: (rules: PriceRuleUpdate[], { headers }) =>
      updatePriceList({ body: { rules }, headers }),
    invalidates,
  });
}

/** Creates a group when `groupId` is undefined. */
export function useSaveBreedGroup(groupId: string | undefined) {
  return useApiMutation({
    mutationFn: (body: BreedGroupRequest, { headers }) =>
      groupId
        ? updateBreedGroup({ path: { group_id: groupId }, body, headers })
        : createBreedGroup({ body, headers }),
    invalidates,
  });
}

export function useDeleteBreedGroup() {
  return useApiMutation({
    mutationFn: (groupId: string, { headers }) =>
      deleteBreedGroup({ path: { group_id: groupId }, headers }),
    invalidates,
  });
}
