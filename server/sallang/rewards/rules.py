from datetime import datetime, time, timedelta

from sallang.core.clock import to_venue_date, to_venue_instant
from sallang.rewards.models import VoucherStatus

BONES_PER_STAMP = 10
BONES_PER_COMPLETED_STAY = 50
STAMPS_PER_VOUCHER = 15
VOUCHER_VALIDITY_DAYS = 60
EXPIRY_NOTICE_DAYS = 7


def calculate_card_stamp_count(total_stamp_count: int, is_stamped_today: bool) -> int:
    """A completed card stays full for the rest of the day, and is empty from the next day."""
    remainder = total_stamp_count % STAMPS_PER_VOUCHER
    return STAMPS_PER_VOUCHER if remainder == 0 and is_stamped_today else remainder


def calculate_voucher_expiry(issued_at: datetime) -> datetime:
    last_valid_date = to_venue_date(issued_at) + timedelta(days=VOUCHER_VALIDITY_DAYS)
    return to_venue_instant(last_valid_date, time.max)


def calculate_voucher_status(
    stored_status: VoucherStatus, expires_at: datetime, now: datetime
) -> VoucherStatus:
    """Only an active voucher expires: a reserved one was valid when its booking was requested."""
    is_expired = stored_status == VoucherStatus.ACTIVE and now > expires_at
    return VoucherStatus.EXPIRED if is_expired else stored_status
