from datetime import timedelta

from celery.schedules import crontab

from sallang.bookings.models import Booking, BookingStatus, has_status
from sallang.bookings.notifications import send_reminder
from sallang.bookings.transitions import expire_request, lock_bookings
from sallang.core.clock import get_current_time, get_venue_date, to_venue_instant
from sallang.core.tasks import define_task


@define_task(schedule=timedelta(minutes=5))
def reject_stale_requests() -> None:
    is_stale = Booking.end_at <= get_current_time()
    for record in lock_bookings(has_status(BookingStatus.REQUESTED), is_stale):
        expire_request(record)


# Runs hourly, so that a booking confirmed later in the day, or a missed run, is still covered.
@define_task(schedule=crontab(minute=0, hour="10-21"))
def send_booking_reminders() -> None:
    tomorrow_start_at = to_venue_instant(get_venue_date() + timedelta(days=1))
    records = lock_bookings(
        has_status(BookingStatus.CONFIRMED),
        Booking.start_at >= tomorrow_start_at,
        Booking.start_at < tomorrow_start_at + timedelta(days=1),
        Booking.reminded_at.is_(None),
    )
    for record in records:
        record.booking.reminded_at = get_current_time()
        send_reminder(record)
