"""Cancels and anonymizes bookings for a deletion, and transfers them between accounts."""

from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, update

from sallang.bookings.models import (
    OPEN_STATUSES,
    Booking,
    BookingEvent,
    BookingEventType,
    BookingStatus,
)
from sallang.bookings.notifications import notify_staff_of_withdrawal
from sallang.bookings.transitions import apply_transition, lock_bookings, return_voucher
from sallang.core.database import db
from sallang.core.errors import ConflictError

ERASE_EVENT_REASONS = (
    update(BookingEvent)
    .where(BookingEvent.booking_id == any_(bindparam("booking_ids", type_=ARRAY(Uuid))))
    .where(BookingEvent.reason != "")
    .values(reason="")
)


def cancel_and_anonymize(condition: ColumnElement[bool], actor_id: UUID) -> None:
    records = lock_bookings(condition)
    if not records:
        return
    for booking, dog in records:
        if booking.status == BookingStatus.CHECKED_IN:
            raise ConflictError(
                "dog_checked_in",
                f"dog {booking.dog_id} is checked in with booking {booking.id}",
                {"dogName": dog.name if dog else ""},
            )
    open_records = [record for record in records if record.booking.status in OPEN_STATUSES]
    for booking, _ in open_records:
        apply_transition(booking, BookingEventType.CANCELLED, actor_id)
        return_voucher(booking)
    if open_records:
        notify_staff_of_withdrawal(open_records)
    for booking, _ in records:
        booking.note = ""
        booking.adjustment_reason = ""
    db.session.flush()
    booking_ids = [booking.id for booking, _ in records]
    db.session.connection().execute(ERASE_EVENT_REASONS, {"booking_ids": booking_ids})


def release_dog_bookings(dog_id: UUID, actor_id: UUID) -> None:
    """Call before locking and deleting a dog. Raises `dog_checked_in` while it is in care.

    Cancels its open bookings, returns their vouchers, and erases the free text of all its bookings.
    """
    cancel_and_anonymize(Booking.dog_id == dog_id, actor_id)


def release_user_bookings(user_id: UUID) -> None:
    """Like `release_dog_bookings`, for every booking of an account that is about to be deleted."""
    cancel_and_anonymize(Booking.user_id == user_id, user_id)


def transfer_bookings(source_user_id: UUID, target_user_id: UUID) -> None:
    """Move every booking to the account that takes over the source user's dogs."""
    for booking, _ in lock_bookings(Booking.user_id == source_user_id):
        booking.user_id = target_user_id
    db.session.flush()
