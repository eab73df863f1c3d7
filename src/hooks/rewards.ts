import { useQuery } from '@tanstack/react-query';

import { isClientError } from '@/network/apiError';
import {
  getBoneSummary,
  listBoneTransactions,
  listVouchers,
  lookUpVoucher,
  redeemVoucher,
  selectVoucherService,
  type VoucherService,
} from '@/network/generated';

import { bookingKeys } from './bookings';
import { useApiMutation } from './useApiMutation';
import { useCursorList } from './useCursorList';

export const rewardKeys = {
  all: ['rewards'] as const,
  vouchers: ['rewards', 'vouchers'] as const,
  boneSummary: ['rewards', 'boneSummary'] as const,
  boneTransactions: ['rewards', 'boneTransactions'] as const,
};

/** Newest first, so the first page holds every voucher that is still valid. */
export function useVoucherList() {
  return useCursorList({
    queryKey: rewardKeys.vouchers,
    fetchPage: (cursor) => listVouchers({ query: { cursor } }),
    // Staff change a voucher's status, so a cached list is always refetched.
    staleTime: 0,
  });
}

export function useSelectVoucherService(voucherId: string) {
  return useApiMutation({
    mutationFn: (service: VoucherService, { headers }) =>
      selectVoucherService({ path: { voucher_id: voucherId }, body: { service }, headers }),
    // A booking estimate includes the voucher that is available for its service.
    invalidates: [rewardKeys.vouchers, bookingKeys.all],
  });
}

export function useLookUpVoucher() {
  return useApiMutation({
    mutationFn: async (code: string) => (await lookUpVoucher({ body: { code } })).data,
    isErrorHandled: isClientError,
  });
}

export function useRedeemVoucher() {
  return useApiMutation({
    mutationFn: async (code: string, { headers }) =>
      (await redeemVoucher({ body: { code }, headers })).data,
  });
}

export function useBoneSummary() {
  return useQuery({
    queryKey: rewardKeys.boneSummary,
    queryFn: async () => (await getBoneSummary()).data,
    staleTime: 0,
  });
}

export function useBoneTransactionList() {
  return useCursorList({
    queryKey: rewardKeys.boneTransactions,
    fetchPage: (cursor) => listBoneTransactions({ query: { cursor } }),
    staleTime: 0,
  });
}
