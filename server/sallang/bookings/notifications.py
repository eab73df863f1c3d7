"""Who is notified of which booking change."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sallang.bookings.models import BookingEventType
from sallang.bookings.queries import BookingWithDog
from sallang.notifications.recipients import ALL_STAFF, DOG_MEMBERS
from sallang.notifications.service import notify_users
from sallang.notifications.types import NotificationType

NOTIFICATION_TYPES = {
    BookingEventType.CONFIRMED: NotificationType.BOOKING_CONFIRMED,
    BookingEventType.REJECTED: NotificationType.BOOKING_REJECTED,
    BookingEventType.EXPIRED: NotificationType.BOOKING_REJECTED,
    BookingEventType.CANCELLED: NotificationType.BOOKING_CANCELLED,
    BookingEventType.CHECKED_IN: NotificationType.BOOKING_CHECKED_IN,
    BookingEventType.CHECKED_OUT: NotificationType.BOOKING_COMPLETED,
    BookingEventType.CHECK_IN_UNDONE: NotificationType.BOOKING_CHANGED,
    BookingEventType.CHECK_OUT_UNDONE: NotificationType.BOOKING_CHANGED,
    BookingEventType.RESCHEDULED: NotificationType.BOOKING_CHANGED,
}


def notify_of_bookings(
    recipients: Any, notification_type: NotificationType, records: list[BookingWithDog]
) -> None:
    """Send one notification, which names the first booking and counts the others."""
    booking, dog = records[0]
    notify_users(
        recipients,
        notification_type,
        dog_id=dog.id if dog else None,
        subject_id=booking.id,
        service=booking.service,
        instant=booking.start_at,
        additional_count=len(records) - 1,
    )


def notify_members(records: list[BookingWithDog], event_type: BookingEventType) -> None:
    records_by_dog_id: defaultdict[UUID | None, list[BookingWithDog]] = defaultdict(list)
    for record in records:
        records_by_dog_id[record.booking.dog_id].append(record)
    for dog_records in records_by_dog_id.values():
        notify_of_bookings(DOG_MEMBERS, NOTIFICATION_TYPES[event_type], dog_records)


def send_reminder(record: BookingWithDog) -> None:
    notify_of_bookings(DOG_MEMBERS, NotificationType.BOOKING_TOMORROW, [record])


def notify_staff_of_request(records: list[BookingWithDog]) -> None:
    notify_of_bookings(ALL_STAFF, NotificationType.STAFF_BOOKING_REQUESTED, records)


def notify_staff_of_cancellation(records: list[BookingWithDog]) -> None:
    notify_of_bookings(ALL_STAFF, NotificationType.STAFF_BOOKING_CANCELLED, records)


def notify_staff_of_withdrawal(bookings: list[Any]) -> None:
    """Omit the dog, which is about to be deleted together with the notifications that name it."""
    anonymous_records = [BookingWithDog(booking, dog=None) for booking in bookings]
    notify_of_bookings(ALL_STAFF, NotificationType.STAFF_BOOKING_WITHDRAWN, anonymous_records)
