"""Creates bookings: a guardian's request, and staff booking for a customer."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import make_transient_to_detached

from sallang.bookings.models import Booking, BookingStatus, has_status
from sallang.bookings.notifications import notify_staff_of_request
from sallang.bookings.occupancy import require_capacity
from sallang.bookings.planning import BookingPlan, plan_bookings
from sallang.bookings.queries import BookingWithDog
from sallang.bookings.rules import MAX_REQUESTED_UNIT_COUNT
from sallang.bookings.schemas import BookingRequest, CustomerBookingRequest
from sallang.bookings.transitions import (
    check_in_booking,
    create_overlap_error,
    record_confirmation,
)
from sallang.core.clock import get_current_time
from sallang.core.database import Model, db
from sallang.core.errors import ConflictError
from sallang.rewards.vouchers import reserve_voucher
from sallang.users.access import CurrentUser

BOOKINGS_TABLE = Model.metadata.tables[Booking.__tablename__]
SUM_REQUESTED_UNITS = select(
    func.coalesce(func.sum(Booking.calculated_estimate["unitCount"].as_integer()), 0)
).where(
    # IS TRUE keeps PostgreSQL from also scanning the status index, which has every request.
    has_status(BookingStatus.REQUESTED).is_(True),
    Booking.user_id == bindparam("owner_id"),
    Booking.service == bindparam("requested_service"),
)
# A row that violates an overlap constraint is skipped, which identifies its dog and date.
# The sum saves a statement. It runs under the capacity lock and omits the inserted rows.
INSERT_BOOKINGS = (
    insert(BOOKINGS_TABLE)
    .on_conflict_do_nothing()
    .returning(BOOKINGS_TABLE.c.id, SUM_REQUESTED_UNITS.scalar_subquery().label("unit_count"))
)


def build_booking_rows(
    plan: BookingPlan, request: BookingRequest, booked_by_id: UUID | None, now: datetime
) -> list[dict[str, Any]]:
    group_id = uuid4() if len(plan.bookings) > 1 else None
    return [
        {
            "id": uuid4(),
            "group_id": group_id,
            "dog_id": planned.dog.id,
            "user_id": plan.owner_id,
            "booked_by_id": booked_by_id,
            "service": request.service,
            "start_at": planned.period.start_at,
            "end_at": planned.period.end_at,
            "status": BookingStatus.CONFIRMED if booked_by_id else BookingStatus.REQUESTED,
            "note": request.note or "",
            "voucher_id": planned.voucher_id,
            "calculated_estimate": planned.estimate.model_dump(mode="json"),
            "estimate_krw": planned.estimate.estimate_krw,
            "adjustment_reason": "",
            "checked_in_at": None,
            "checked_out_at": None,
            "created_at": now,
            "updated_at": now,
        }
        for planned in plan.bookings
    ]


def enforce_request_limit(plan: BookingPlan, previous_unit_count: int) -> None:
    unit_count = previous_unit_count + sum(item.estimate.unit_count for item in plan.bookings)
    if unit_count > MAX_REQUESTED_UNIT_COUNT:
        raise ConflictError(
            "request_limit_reached",
            f"user {plan.owner_id} would have {unit_count} requested units, "
            f"more than {MAX_REQUESTED_UNIT_COUNT}",
            {"maxUnitCount": MAX_REQUESTED_UNIT_COUNT},
        )


def insert_bookings(
    plan: BookingPlan, request: BookingRequest, booked_by_id: UUID | None = None
) -> list[BookingWithDog]:
    """Return the new bookings as objects that are not attached to the session."""
    if request.voucher_id:
        reserve_voucher(plan.owner_id, request.voucher_id, request.service)
    rows = build_booking_rows(plan, request, booked_by_id, get_current_time())
    parameters = {"owner_id": plan.owner_id, "requested_service": request.service}
    connection = db.session.connection()
    inserted_rows = connection.execute(INSERT_BOOKINGS, [row | parameters for row in rows]).all()
    inserted_ids = {row.id for row in inserted_rows}
    records = [
        BookingWithDog(Booking(**row), planned.dog)
        for row, planned in zip(rows, plan.bookings, strict=True)
    ]
    for record in records:
        if record.booking.id not in inserted_ids:
            raise create_overlap_error(record, record.booking.start_at)
    if booked_by_id is None:
        enforce_request_limit(plan, inserted_rows[0].unit_count)
    return records


def request_bookings(user: CurrentUser, request: BookingRequest) -> list[BookingWithDog]:
    plan = plan_bookings(user, request, is_for_customer=False, lock=True)
    require_capacity(plan.full_dates)
    records = insert_bookings(plan, request)
    notify_staff_of_request(records)
    return records


def book_for_customer(staff: CurrentUser, request: CustomerBookingRequest) -> list[BookingWithDog]:
    """Book in the name of the dogs' owner, confirm, and check in the first period if requested."""
    plan = plan_bookings(staff, request, is_for_customer=True, lock=True)
    if not request.override_capacity:
        require_capacity(plan.full_dates)
    records = insert_bookings(plan, request, staff.id)
    record_confirmation(records, staff.id)
    if request.check_in:
        for record in records[: len(request.dog_ids)]:
            # The row was inserted by this transaction, so it needs neither a reload nor a lock.
            make_transient_to_detached(record.booking)
            db.session.add(record.booking)
            check_in_booking(record, staff.id)
    return records
