"""Staff redeem a café voucher at the counter by its code."""

from uuid import UUID

from sqlalchemy import bindparam, select

from sallang.core.clock import get_current_time
from sallang.core.database import db
from sallang.core.errors import ConflictError, InvalidInputError
from sallang.rewards.models import Voucher, VoucherService, VoucherStatus
from sallang.rewards.vouchers import require_active_voucher
from sallang.users.models import User

LOCK_VOUCHER_BY_CODE = (
    select(Voucher, User.display_name)
    .join(User, User.id == Voucher.user_id)
    .where(Voucher.code == bindparam("code"))
    .with_for_update(of=Voucher, key_share=True)
)


def get_redeemable_voucher(code: str) -> tuple[Voucher, str]:
    """Return the locked voucher and its holder's display name."""
    row = db.session.execute(LOCK_VOUCHER_BY_CODE, {"code": code}).first()
    if row is None:
        raise InvalidInputError("voucher_code_unknown", "code matches no voucher", field="code")
    voucher = row.Voucher
    require_active_voucher(voucher)
    if voucher.service != VoucherService.CAFE:
        raise ConflictError("voucher_not_cafe", f"voucher service ({voucher.service}) must be cafe")
    return voucher, row.display_name


def redeem_voucher(voucher: Voucher, staff_id: UUID) -> None:
    voucher.status = VoucherStatus.USED
    voucher.used_at = get_current_time()
    voucher.redeemed_by_id = staff_id
