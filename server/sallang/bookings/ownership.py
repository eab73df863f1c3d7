"""Cancels and anonymizes bookings for a deletion, and transfers them between accounts."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Update, Uuid, any_, bindparam, case, insert, null, select, update

from sallang.bookings.models import (
    OPEN_STATUSES,
    Booking,
    BookingEvent,
    BookingEventType,
    BookingStatus,
    has_status,
)
from sallang.bookings.notifications import notify_staff_of_withdrawal
from sallang.bookings.transitions import add_booking_lock, lock_bookings
from sallang.core.clock import get_current_time
from sallang.core.database import db, fetch_rows, inline_constant
from sallang.core.errors import ConflictError
from sallang.dogs.models import Dog
from sallang.rewards.vouchers import release_voucher

LOCK_BOOKING_ROWS = add_booking_lock(
    select(
        Booking.id,
        Booking.status,
        Booking.service,
        Booking.start_at,
        Booking.voucher_id,
        Dog.name.label("dog_name"),
    ).outerjoin_from(Booking, Dog)
)
LOCK_DOG_BOOKINGS = LOCK_BOOKING_ROWS.where(Booking.dog_id == bindparam("dog_id"))
LOCK_USER_BOOKINGS = LOCK_BOOKING_ROWS.where(Booking.user_id == bindparam("user_id"))

BOOKING_IDS = bindparam("booking_ids", type_=ARRAY(Uuid))
NOW = bindparam("now", type_=Booking.updated_at.type)
IS_OPEN = has_status(*OPEN_STATUSES)
ERASE_EVENT_REASONS = (
    update(BookingEvent)
    .where(BookingEvent.booking_id == any_(BOOKING_IDS), BookingEvent.reason != "")
    .values(reason=bindparam("erased_reason", ""))
)
INSERT_CANCELLATION_EVENTS = insert(BookingEvent).from_select(
    ["booking_id", "type", "actor_id", "created_at"],
    select(
        Booking.id,
        inline_constant(BookingEventType.CANCELLED),
        bindparam("cancelled_by_id", type_=Uuid),
        NOW,
    ).where(Booking.id == any_(BOOKING_IDS), IS_OPEN),
)
# This also clears the foreign keys, since each ON DELETE SET NULL would write every row again.
RELEASE_DOG_BOOKINGS = (
    update(Booking)
    .where(Booking.id == any_(BOOKING_IDS))
    .values(
        status=case((IS_OPEN, inline_constant(BookingStatus.CANCELLED)), else_=Booking.status),
        updated_at=case((IS_OPEN, NOW), else_=Booking.updated_at),
        voucher_id=case((IS_OPEN, null()), else_=Booking.voucher_id),
        note="",
        adjustment_reason="",
        dog_id=None,
    )
    .add_cte(ERASE_EVENT_REASONS.cte(), INSERT_CANCELLATION_EVENTS.cte())
)
RELEASE_USER_BOOKINGS = RELEASE_DOG_BOOKINGS.values(user_id=None)


def release_bookings(bookings: list[Any], statement: Update, actor_id: UUID | None) -> None:
    """`bookings` holds rows of `LOCK_BOOKING_ROWS`."""
    if not bookings:
        return
    for booking in bookings:
        if booking.status == BookingStatus.CHECKED_IN:
            raise ConflictError(
                "dog_checked_in",
                f"booking {booking.id} is checked in",
                {"dogName": booking.dog_name},
            )
    open_bookings = [booking for booking in bookings if booking.status in OPEN_STATUSES]
    for booking in open_bookings:
        if booking.voucher_id:
            release_voucher(booking.voucher_id)
    if open_bookings:
        notify_staff_of_withdrawal(open_bookings)
    booking_ids = [booking.id for booking in bookings]
    db.session.connection().execute(
        statement,
        {"booking_ids": booking_ids, "cancelled_by_id": actor_id, "now": get_current_time()},
    )


def release_dog_bookings(dog_id: UUID, actor_id: UUID) -> None:
    """Call before locking and deleting a dog. Raises `dog_checked_in` while it is in care.

    Cancels its open bookings, returns their vouchers, and erases the free text of all its bookings.
    """
    bookings = fetch_rows(LOCK_DOG_BOOKINGS, {"dog_id": dog_id})
    release_bookings(bookings, RELEASE_DOG_BOOKINGS, actor_id)


def release_user_bookings(user_id: UUID) -> None:
    """Like `release_dog_bookings`, for an account that is about to be deleted with its dogs."""
    bookings = fetch_rows(LOCK_USER_BOOKINGS, {"user_id": user_id})
    release_bookings(bookings, RELEASE_USER_BOOKINGS, actor_id=None)


def transfer_bookings(source_user_id: UUID, target_user_id: UUID) -> None:
    """Move every booking to the account that takes over the source user's dogs."""
    for booking, _ in lock_bookings(Booking.user_id == source_user_id):
        booking.user_id = target_user_id
    db.session.flush()
