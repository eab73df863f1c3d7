from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from dev.reward_factories import insert_stamps, insert_voucher
from dev.seed.accounts import DemoAccounts
from sallang.core.clock import get_current_time, to_venue_date
from sallang.core.database import db
from sallang.rewards.bones import grant_bones
from sallang.rewards.models import BoneReason, BoneTransaction, VoucherStatus
from sallang.rewards.rules import BONES_PER_STAMP


def seed_stamps(user_id: UUID, stamp_count: int) -> None:
    """Insert stamps up to yesterday, each with a ledger row dated on its day."""
    insert_stamps(user_id, stamp_count)
    for day_offset in range(stamp_count, 0, -1):
        stamped_at = get_current_time() - timedelta(days=day_offset)
        source_id = str(to_venue_date(stamped_at))
        grant_bones(user_id, BONES_PER_STAMP, BoneReason.STAMP, source_id)
        db.session.execute(
            update(BoneTransaction)
            .filter_by(user_id=user_id, source_id=source_id)
            .values(created_at=stamped_at)
        )


def seed_rewards(accounts: DemoAccounts) -> None:
    guardian_id = accounts.guardian.id
    seed_stamps(guardian_id, 14)
    seed_stamps(accounts.player.id, 6)
    seed_stamps(accounts.family.id, 3)
    insert_voucher(guardian_id, "hotel", age_days=15)
    insert_voucher(guardian_id, "cafe", age_days=55)
    insert_voucher(guardian_id, "cafe", age_days=120)
    used_voucher = insert_voucher(guardian_id, "daycare", age_days=80)
    used_voucher.status = VoucherStatus.USED
    used_voucher.used_at = used_voucher.issued_at + timedelta(days=12)
