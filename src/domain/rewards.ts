import type { Service, StampCardResponse, VoucherService } from '@/network/generated';

/** The booking service of which a voucher covers one unit. */
export const VOUCHER_BOOKING_SERVICES = {
  cafe: 'playroom',
  daycare: 'daycare',
  hotel: 'hotel',
} as const satisfies Record<VoucherService, Service>;

/** Returns the later of two states of a card. Home's copy lags behind a stamp's response. */
export function selectLatestCard(
  card: StampCardResponse,
  stampedCard: StampCardResponse | undefined,
): StampCardResponse {
  return stampedCard && stampedCard.dateKst >= card.dateKst ? stampedCard : card;
}

/** Returns `card` as of `today`: after midnight it is unstamped, and a full card restarts. */
export function advanceCardToDate(card: StampCardResponse, today: string): StampCardResponse {
  if (today <= card.dateKst) return card;
  const stampCount = card.stampCount % card.stampsPerVoucher;
  return { ...card, dateKst: today, stampCount, isStampedToday: false };
}

/** Splits a six-character code in two for reading aloud: `K7M 2QX`. */
export function formatVoucherCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}
