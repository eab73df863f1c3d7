"""The voucher life cycle: issue, select a service, then reserve and use, or redeem."""

from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from sallang.core.clock import get_current_time
from sallang.core.codes import generate_code
from sallang.core.database import db
from sallang.core.errors import ConflictError, NotFoundError
from sallang.core.pagination import Paginator
from sallang.rewards.models import Voucher, VoucherService, VoucherStatus
from sallang.rewards.rules import calculate_voucher_expiry, calculate_voucher_status
from sallang.venue.models import Service

# The booking service of which a voucher covers one unit.
BOOKING_SERVICES = {
    VoucherService.CAFE: Service.PLAYROOM,
    VoucherService.DAYCARE: Service.DAYCARE,
    VoucherService.HOTEL: Service.HOTEL,
}

INSERT_VOUCHER = insert(Voucher).on_conflict_do_nothing(index_elements=["code"]).returning(Voucher)
SELECT_OWNED_VOUCHER = select(Voucher).where(
    Voucher.id == bindparam("voucher_id"), Voucher.user_id == bindparam("user_id")
)
LOCK_OWNED_VOUCHER = SELECT_OWNED_VOUCHER.with_for_update(key_share=True).execution_options(
    populate_existing=True
)
UPDATE_VOUCHER = (
    update(Voucher)
    .where(Voucher.id == bindparam("voucher_id"))
    .execution_options(synchronize_session=False)
)
VOUCHER_PAGINATOR = Paginator(
    select(Voucher.__table__).where(Voucher.user_id == bindparam("user_id")),
    Voucher.issued_at,
    Voucher.id,
)


def issue_voucher(user_id: UUID) -> Voucher:
    now = get_current_time()
    columns = {"user_id": user_id, "issued_at": now, "expires_at": calculate_voucher_expiry(now)}
    # Retry on a code collision.
    while True:
        voucher = db.session.scalar(INSERT_VOUCHER, {**columns, "code": generate_code()})
        if voucher is not None:
            return voucher


def get_owned_voucher(user_id: UUID, voucher_id: UUID, *, lock: bool = False) -> Voucher:
    statement = LOCK_OWNED_VOUCHER if lock else SELECT_OWNED_VOUCHER
    voucher = db.session.scalar(statement, {"user_id": user_id, "voucher_id": voucher_id})
    if voucher is None:
        raise NotFoundError("voucher", voucher_id)
    return voucher


def require_active_voucher(voucher: Voucher) -> None:
    """Raises `voucher_reserved`, `voucher_used` or `voucher_expired`."""
    status = calculate_voucher_status(voucher.status, voucher.expires_at, get_current_time())
    if status != VoucherStatus.ACTIVE:
        raise ConflictError(f"voucher_{status}", f"voucher {voucher.id} is {status}")


def select_voucher_service(voucher: Voucher, service: VoucherService) -> None:
    require_active_voucher(voucher)
    if voucher.service not in (None, service):
        raise ConflictError(
            "voucher_service_selected", f"voucher {voucher.id} is already for {voucher.service}"
        )
    voucher.service = service


def get_applicable_voucher(
    user_id: UUID, voucher_id: UUID, service: Service, *, lock: bool = False
) -> Voucher:
    """Return the user's voucher if it can discount a booking of `service` requested now."""
    voucher = get_owned_voucher(user_id, voucher_id, lock=lock)
    require_active_voucher(voucher)
    if voucher.service is None or BOOKING_SERVICES[voucher.service] != service:
        raise ConflictError(
            "voucher_service_mismatch",
            f"voucher service ({voucher.service}) does not cover booking service ({service})",
        )
    return voucher


def reserve_voucher(user_id: UUID, voucher_id: UUID, service: Service) -> None:
    get_applicable_voucher(user_id, voucher_id, service, lock=True).status = VoucherStatus.RESERVED


def use_voucher(voucher_id: UUID) -> None:
    """Mark a reserved voucher as used. The caller holds the lock on its booking."""
    statement = UPDATE_VOUCHER.values(status=VoucherStatus.USED, used_at=get_current_time())
    db.session.execute(statement, {"voucher_id": voucher_id})


def release_voucher(voucher_id: UUID) -> None:
    """Return a reserved or used voucher. The caller holds the lock on its booking."""
    statement = UPDATE_VOUCHER.values(status=VoucherStatus.ACTIVE, used_at=None)
    db.session.execute(statement, {"voucher_id": voucher_id})
