"""Inserts bookings in any state for the seed, the fixture routes and the tests."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select

from sallang.bookings.models import Booking, BookingEvent, BookingEventType, BookingStatus
from sallang.bookings.occupancy import load_occupancy
from sallang.core.clock import get_current_time, to_venue_date
from sallang.core.database import db
from sallang.dogs.models import Dog, DogMember, DogMemberRole
from sallang.pricing.rules import calculate_estimate
from sallang.pricing.service import get_dog_price
from sallang.venue.models import Service

DEFAULT_DURATION = timedelta(hours=2)
REQUEST_LEAD_TIME = timedelta(days=3)
RESPONSE_DELAY = timedelta(minutes=25)

EVENT_TYPES_BY_STATUS = {
    BookingStatus.REQUESTED: [],
    BookingStatus.CONFIRMED: [BookingEventType.CONFIRMED],
    BookingStatus.CHECKED_IN: [BookingEventType.CONFIRMED, BookingEventType.CHECKED_IN],
    BookingStatus.COMPLETED: [
        BookingEventType.CONFIRMED,
        BookingEventType.CHECKED_IN,
        BookingEventType.CHECKED_OUT,
    ],
    BookingStatus.CANCELLED: [BookingEventType.CANCELLED],
    BookingStatus.REJECTED: [BookingEventType.REJECTED],
}


def insert_timeline(booking: Booking, staff_id: UUID | None) -> None:
    times = {
        BookingEventType.CHECKED_IN: booking.checked_in_at,
        BookingEventType.CHECKED_OUT: booking.checked_out_at,
    }
    db.session.add_all(
        BookingEvent(
            booking_id=booking.id,
            type=event_type,
            actor_id=booking.user_id if event_type == BookingEventType.CANCELLED else staff_id,
            created_at=times.get(event_type) or booking.created_at + RESPONSE_DELAY,
        )
        for event_type in EVENT_TYPES_BY_STATUS[booking.status]
    )
    db.session.flush()


def insert_booking(
    dog_id: UUID,
    status: str = BookingStatus.CONFIRMED,
    service: str = Service.DAYCARE,
    start_at: datetime | None = None,
    end_at: datetime | None = None,
    staff_id: UUID | None = None,
    **columns: Any,
) -> Booking:
    """Skip opening hours, capacity and notifications. By default it runs two hours from now."""
    now = get_current_time()
    service = Service(service)
    start_at = start_at or now
    default_duration = timedelta(days=1) if service == Service.HOTEL else DEFAULT_DURATION
    end_at = end_at or start_at + default_duration
    dog, owner_id = db.session.execute(
        select(Dog, DogMember.user_id)
        .join(DogMember)
        .where(Dog.id == dog_id, DogMember.role == DogMemberRole.OWNER)
    ).one()
    schedule = load_occupancy(service, to_venue_date(start_at), to_venue_date(end_at)).schedule
    price = get_dog_price(service, dog.weight_kg or 0, dog.breed)
    estimate = calculate_estimate(price, schedule, start_at, end_at)
    event_types = EVENT_TYPES_BY_STATUS[BookingStatus(status)]
    defaults = {
        "dog_id": dog_id,
        "user_id": owner_id,
        "service": service,
        "start_at": start_at,
        "end_at": end_at,
        "status": BookingStatus(status),
        "calculated_estimate": estimate.model_dump(mode="json"),
        "estimate_krw": estimate.estimate_krw,
        "checked_in_at": min(start_at, now) if BookingEventType.CHECKED_IN in event_types else None,
        "checked_out_at": min(end_at, now) if status == BookingStatus.COMPLETED else None,
        "created_at": min(start_at, now) - REQUEST_LEAD_TIME if event_types else now,
    }
    booking = Booking(**defaults | columns)
    db.session.add(booking)
    db.session.flush()
    insert_timeline(booking, staff_id)
    return booking
