"""Daily attendance stamps."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from sallang.core.clock import get_current_time, get_venue_date
from sallang.core.database import db, fetch_rows
from sallang.core.errors import ConflictError
from sallang.rewards.bones import grant_bones
from sallang.rewards.models import BoneReason, Stamp, Voucher, VoucherStatus
from sallang.rewards.rules import BONES_PER_STAMP, STAMPS_PER_VOUCHER, calculate_card_stamp_count
from sallang.rewards.schemas import StampCardResponse, StampResponse, build_voucher_response
from sallang.rewards.vouchers import issue_voucher

INSERT_STAMP = (
    insert(Stamp)
    .on_conflict_do_nothing()
    .returning(Stamp.date_kst)
    .execution_options(dml_strategy="raw")
)
COUNT_ACTIVE_VOUCHERS = select(func.count()).where(
    Voucher.user_id == bindparam("user_id"),
    Voucher.status == VoucherStatus.ACTIVE,
    Voucher.expires_at >= bindparam("now"),
)
SELECT_STAMP_TOTALS = select(
    func.count(), func.max(Stamp.date_kst), COUNT_ACTIVE_VOUCHERS.scalar_subquery()
).where(Stamp.user_id == bindparam("user_id"))


def get_stamp_card(user_id: UUID) -> StampCardResponse:
    total_stamp_count, last_stamp_date, active_voucher_count = fetch_rows(
        SELECT_STAMP_TOTALS, {"user_id": user_id, "now": get_current_time()}
    )[0]
    today = get_venue_date()
    is_stamped_today = last_stamp_date == today
    return StampCardResponse(
        date_kst=today,
        stamp_count=calculate_card_stamp_count(total_stamp_count, is_stamped_today),
        stamps_per_voucher=STAMPS_PER_VOUCHER,
        is_stamped_today=is_stamped_today,
        active_voucher_count=active_voucher_count,
    )


def add_stamp(user_id: UUID) -> StampResponse:
    today = get_venue_date()
    if db.session.scalar(INSERT_STAMP, {"user_id": user_id, "date_kst": today}) is None:
        raise ConflictError("already_stamped", f"user {user_id} already has a stamp for {today}")
    # The grant locks the user's row, so concurrent stamps around midnight are counted serially.
    bone_balance = grant_bones(user_id, BONES_PER_STAMP, BoneReason.STAMP, today)
    card = get_stamp_card(user_id)
    voucher = None
    if card.stamp_count % STAMPS_PER_VOUCHER == 0:
        voucher = build_voucher_response(issue_voucher(user_id))
        card.active_voucher_count += 1
    return StampResponse(
        card=card, granted_bones=BONES_PER_STAMP, bone_balance=bone_balance, voucher=voucher
    )
