import type { StampCardResponse, StampResponse, VoucherResponse } from '@/network/generated';

export function buildStampCard(overrides: Partial<StampCardResponse> = {}): StampCardResponse {
  return {
    dateKst: '2027-03-01',
    stampCount: 3,
    stampsPerVoucher: 15,
    isStampedToday: false,
    activeVoucherCount: 0,
    ...overrides,
  };
}

export function buildVoucher(overrides: Partial<VoucherResponse> = {}): VoucherResponse {
  return {
    id: 'voucher-1',
    service: 'hotel',
    status: 'active',
    code: 'K7M2QX',
    issuedAt: '2027-03-01T00:00:00Z',
    expiresAt: '2027-04-30T14:59:59.999999Z',
    usedAt: null,
    ...overrides,
  };
}

export function buildStamp(stampCount: number, voucher?: VoucherResponse): StampResponse {
  const card = buildStampCard({ stampCount, isStampedToday: true });
  return { card, grantedBones: 10, boneBalance: 10, voucher: voucher ?? null };
}
