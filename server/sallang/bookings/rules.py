"""The booking state machine and its deadlines."""

from datetime import datetime, timedelta
from typing import NamedTuple

from sallang.bookings.models import (
    ACTIVE_STATUSES,
    OPEN_STATUSES,
    Booking,
    BookingEventType,
    BookingStatus,
)

CANCELLATION_NOTICE = timedelta(hours=24)
CHECK_OUT_UNDO_WINDOW = timedelta(hours=24)
# Per account and service: the hours, days, nights or sessions that can await staff's answer.
MAX_REQUESTED_UNIT_COUNT = 180


class Transition(NamedTuple):
    source_statuses: tuple[BookingStatus, ...]
    # `None` keeps the current status.
    target_status: BookingStatus | None


TRANSITIONS = {
    BookingEventType.CONFIRMED: Transition((BookingStatus.REQUESTED,), BookingStatus.CONFIRMED),
    BookingEventType.REJECTED: Transition((BookingStatus.REQUESTED,), BookingStatus.REJECTED),
    BookingEventType.EXPIRED: Transition((BookingStatus.REQUESTED,), BookingStatus.REJECTED),
    BookingEventType.CANCELLED: Transition(OPEN_STATUSES, BookingStatus.CANCELLED),
    BookingEventType.CHECKED_IN: Transition((BookingStatus.CONFIRMED,), BookingStatus.CHECKED_IN),
    BookingEventType.CHECKED_OUT: Transition((BookingStatus.CHECKED_IN,), BookingStatus.COMPLETED),
    BookingEventType.CHECK_IN_UNDONE: Transition(
        (BookingStatus.CHECKED_IN,), BookingStatus.CONFIRMED
    ),
    BookingEventType.CHECK_OUT_UNDONE: Transition(
        (BookingStatus.COMPLETED,), BookingStatus.CHECKED_IN
    ),
    BookingEventType.RESCHEDULED: Transition(ACTIVE_STATUSES, None),
}


def get_cancel_deadline(start_at: datetime) -> datetime:
    return start_at - CANCELLATION_NOTICE


def is_within_cancel_deadline(start_at: datetime, now: datetime) -> bool:
    return now <= get_cancel_deadline(start_at)


def can_undo_check_out(booking: Booking, now: datetime) -> bool:
    return (
        booking.checked_out_at is not None
        and booking.dog_id is not None
        and booking.user_id is not None
        and now <= booking.checked_out_at + CHECK_OUT_UNDO_WINDOW
    )
