"""Inserts stamps, bones and vouchers for the seed, the fixture routes and the tests."""

from datetime import timedelta
from uuid import UUID, uuid4

from sallang.core.clock import get_venue_date
from sallang.core.database import db
from sallang.rewards.bones import grant_bones
from sallang.rewards.models import BoneReason, Stamp, Voucher, VoucherService
from sallang.rewards.rules import calculate_voucher_expiry
from sallang.rewards.vouchers import issue_voucher


def insert_stamps(user_id: UUID, stamp_count: int) -> None:
    """Insert one stamp for each day up to yesterday, without granting bones or vouchers."""
    today = get_venue_date()
    db.session.add_all(
        Stamp(user_id=user_id, date_kst=today - timedelta(days=day_offset))
        for day_offset in range(1, stamp_count + 1)
    )


def insert_bones(user_id: UUID, amount: int) -> None:
    grant_bones(user_id, amount, BoneReason.BOOKING, uuid4())


def insert_voucher(user_id: UUID, service: str | None = None, age_days: int = 0) -> Voucher:
    voucher = issue_voucher(user_id)
    voucher.service = VoucherService(service) if service else None
    voucher.issued_at -= timedelta(days=age_days)
    voucher.expires_at = calculate_voucher_expiry(voucher.issued_at)
    db.session.flush()
    return voucher
