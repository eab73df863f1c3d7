"""Status changes. Each takes locked bookings, adds timeline entries and notifies."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, bindparam, func, insert, select

from sallang.bookings.models import Booking, BookingEvent, BookingEventType
from sallang.bookings.notifications import notify_members, notify_staff_of_cancellation
from sallang.bookings.periods import STAY_SERVICES, format_instant
from sallang.bookings.queries import (
    SELECT_BOOKINGS_WITH_DOG,
    SELECT_WITH_MEMBERSHIP,
    BookingWithDog,
    build_booking_with_dog,
    filter_visible_rows,
)
from sallang.bookings.rules import TRANSITIONS, get_cancel_deadline, is_within_cancel_deadline
from sallang.bookings.schemas import CancellationRequest, EstimateAdjustment
from sallang.core.clock import get_current_time, to_venue_date
from sallang.core.database import db
from sallang.core.errors import ConflictError, ForbiddenError, InvalidInputError
from sallang.rewards.bones import grant_bones
from sallang.rewards.models import BoneReason
from sallang.rewards.rules import BONES_PER_COMPLETED_STAY
from sallang.rewards.vouchers import release_voucher, use_voucher
from sallang.users.access import CurrentUser


def add_booking_lock(statement: Any) -> Any:
    return (
        statement.order_by(Booking.id)
        .with_for_update(of=Booking, key_share=True)
        .execution_options(populate_existing=True)
    )


LOCK_BOOKINGS = add_booking_lock(SELECT_BOOKINGS_WITH_DOG)
LOCK_BOOKING = add_booking_lock(SELECT_WITH_MEMBERSHIP.where(Booking.id == bindparam("id")))
LOCK_GROUP = add_booking_lock(SELECT_WITH_MEMBERSHIP.where(Booking.group_id == bindparam("id")))
INSERT_EVENTS = insert(BookingEvent).from_select(
    ["booking_id", "type", "actor_id", "reason"],
    select(
        func.unnest(bindparam("booking_ids", type_=ARRAY(Uuid))),
        bindparam("event_type", type_=BookingEvent.type.type),
        bindparam("event_actor_id", type_=Uuid),
        bindparam("event_reason", type_=BookingEvent.reason.type),
    ),
)


def lock_bookings(*conditions: ColumnElement[bool]) -> list[BookingWithDog]:
    rows = db.session.execute(LOCK_BOOKINGS.where(*conditions))
    return [build_booking_with_dog(row) for row in rows]


def lock_visible_booking(user: CurrentUser, booking_id: UUID) -> BookingWithDog:
    rows = db.session.execute(LOCK_BOOKING, {"id": booking_id, "user_id": user.id}).all()
    return build_booking_with_dog(filter_visible_rows(rows, user, booking_id)[0])


def lock_visible_group(
    user: CurrentUser, group_id: UUID, event_type: BookingEventType
) -> list[BookingWithDog]:
    """Return the group's bookings to which `event_type` applies, earliest first."""
    rows = db.session.execute(LOCK_GROUP, {"id": group_id, "user_id": user.id}).all()
    records = [build_booking_with_dog(row) for row in filter_visible_rows(rows, user, group_id)]
    applicable_records = [
        record
        for record in records
        if record.booking.status in TRANSITIONS[event_type].source_statuses
    ]
    if not applicable_records:
        raise create_status_error(records[0].booking, event_type)
    return sorted(applicable_records, key=lambda record: record.booking.start_at)


def create_status_error(booking: Booking, event_type: BookingEventType) -> ConflictError:
    return ConflictError(
        "booking_status_changed",
        f"event {event_type} does not apply to booking {booking.id} with status {booking.status}",
        {"status": booking.status},
    )


def create_overlap_error(record: BookingWithDog, start_at: datetime) -> ConflictError:
    return ConflictError(
        "booking_overlap",
        f"dog {record.booking.dog_id} has an active booking that overlaps the period from "
        f"{format_instant(start_at)}",
        {"dogName": record.dog.name if record.dog else "", "date": str(to_venue_date(start_at))},
    )


def require_source_status(booking: Booking, event_type: BookingEventType) -> None:
    if booking.status not in TRANSITIONS[event_type].source_statuses:
        raise create_status_error(booking, event_type)


def change_status(booking: Booking, event_type: BookingEventType) -> None:
    require_source_status(booking, event_type)
    booking.status = TRANSITIONS[event_type].target_status or booking.status
    booking.updated_at = get_current_time()


def insert_events(
    records: list[BookingWithDog],
    event_type: BookingEventType,
    actor_id: UUID | None,
    reason: str = "",
) -> None:
    booking_ids = [booking.id for booking, _ in records]
    db.session.connection().execute(
        INSERT_EVENTS,
        {
            "booking_ids": booking_ids,
            "event_type": event_type,
            "event_actor_id": actor_id,
            "event_reason": reason,
        },
    )


def apply_transition(
    records: list[BookingWithDog],
    event_type: BookingEventType,
    actor_id: UUID | None,
    reason: str = "",
) -> None:
    for booking, _ in records:
        change_status(booking, event_type)
    insert_events(records, event_type, actor_id, reason)


def adjust_estimate(booking: Booking, adjustment: EstimateAdjustment) -> None:
    if adjustment.estimate_krw is None or adjustment.estimate_krw == booking.estimate_krw:
        return
    if not adjustment.reason:
        raise InvalidInputError(
            "reason_required", "reason is required when estimateKrw is adjusted", field="reason"
        )
    booking.estimate_krw = adjustment.estimate_krw
    booking.adjustment_reason = adjustment.reason


def return_voucher(booking: Booking) -> None:
    if booking.voucher_id:
        release_voucher(booking.voucher_id)
        booking.voucher_id = None


def record_confirmation(records: list[BookingWithDog], actor_id: UUID) -> None:
    """Take bookings whose status is already `CONFIRMED`."""
    insert_events(records, BookingEventType.CONFIRMED, actor_id)
    for booking, _ in records:
        if booking.voucher_id:
            use_voucher(booking.voucher_id)
    notify_members(records, BookingEventType.CONFIRMED)


def confirm_bookings(records: list[BookingWithDog], actor_id: UUID) -> None:
    for booking, _ in records:
        change_status(booking, BookingEventType.CONFIRMED)
    record_confirmation(records, actor_id)


def confirm_with_adjustment(
    record: BookingWithDog, actor_id: UUID, adjustment: EstimateAdjustment
) -> None:
    require_source_status(record.booking, BookingEventType.CONFIRMED)
    adjust_estimate(record.booking, adjustment)
    confirm_bookings([record], actor_id)


def reject_bookings(records: list[BookingWithDog], actor_id: UUID, reason: str) -> None:
    apply_transition(records, BookingEventType.REJECTED, actor_id, reason)
    for booking, _ in records:
        return_voucher(booking)
    notify_members(records, BookingEventType.REJECTED)


def expire_request(record: BookingWithDog) -> None:
    apply_transition([record], BookingEventType.EXPIRED, None)
    return_voucher(record.booking)
    notify_members([record], BookingEventType.EXPIRED)


def cancel_as_owner(records: list[BookingWithDog], owner_id: UUID) -> list[BookingWithDog]:
    now = get_current_time()
    require_source_status(records[0].booking, BookingEventType.CANCELLED)
    cancellable_records = [
        record for record in records if is_within_cancel_deadline(record.booking.start_at, now)
    ]
    if not cancellable_records:
        deadline = format_instant(get_cancel_deadline(records[0].booking.start_at))
        raise ConflictError(
            "cancel_deadline_passed",
            f"the cancellation deadline ({deadline}) has passed",
            {"cancelDeadlineAt": deadline},
        )
    apply_transition(cancellable_records, BookingEventType.CANCELLED, owner_id)
    for booking, _ in cancellable_records:
        return_voucher(booking)
    notify_staff_of_cancellation(cancellable_records)
    return cancellable_records


def cancel_as_staff(
    records: list[BookingWithDog], staff_id: UUID, request: CancellationRequest
) -> list[BookingWithDog]:
    require_source_status(records[0].booking, BookingEventType.CANCELLED)
    if "reason" in request.model_fields_set and not request.reason:
        raise InvalidInputError(
            "reason_required", "reason must not be blank when staff cancel", field="reason"
        )
    apply_transition(records, BookingEventType.CANCELLED, staff_id, request.reason)
    for booking, _ in records:
        if request.return_voucher:
            return_voucher(booking)
        elif booking.voucher_id:
            use_voucher(booking.voucher_id)
    return records


def cancel_bookings(
    records: list[BookingWithDog], user: CurrentUser, request: CancellationRequest
) -> list[BookingWithDog]:
    """Return the cancelled bookings. An owner cancels only those before their deadline."""
    is_owner = all(booking.user_id == user.id for booking, _ in records)
    if user.is_staff and (request.reason or not is_owner):
        cancelled_records = cancel_as_staff(records, user.id, request)
    elif is_owner:
        cancelled_records = cancel_as_owner(records, user.id)
    else:
        raise ForbiddenError("owner_only", f"user {user.id} is not the owner of the booking")
    notify_members(cancelled_records, BookingEventType.CANCELLED)
    return cancelled_records


def check_in_booking(record: BookingWithDog, actor_id: UUID) -> None:
    apply_transition([record], BookingEventType.CHECKED_IN, actor_id)
    record.booking.checked_in_at = get_current_time()
    notify_members([record], BookingEventType.CHECKED_IN)


def undo_check_in(record: BookingWithDog, actor_id: UUID) -> None:
    apply_transition([record], BookingEventType.CHECK_IN_UNDONE, actor_id)
    record.booking.checked_in_at = None
    notify_members([record], BookingEventType.CHECK_IN_UNDONE)


def check_out_booking(record: BookingWithDog, actor_id: UUID) -> None:
    booking = record.booking
    apply_transition([record], BookingEventType.CHECKED_OUT, actor_id)
    booking.checked_out_at = get_current_time()
    if booking.service in STAY_SERVICES and booking.user_id:
        # The ledger accepts each booking once, so a repeated check-out grants nothing.
        grant_bones(booking.user_id, BONES_PER_COMPLETED_STAY, BoneReason.BOOKING, booking.id)
    notify_members([record], BookingEventType.CHECKED_OUT)
