"""Today's dogs, the guardian's history and plans, and some full and nearly full dates."""

from datetime import datetime, time, timedelta
from functools import partial
from typing import Any
from uuid import UUID, uuid4

from dev.booking_factories import insert_booking
from dev.seed.accounts import DemoAccounts
from sallang.bookings.models import BookingStatus
from sallang.core.clock import get_venue_date, to_venue_instant
from sallang.dogs.models import Dog

SATURDAY_INDEX = 5
# Customer index, status, service, and the day offset and hour of the start and of the end.
TODAY_ROWS = (
    (1, "checked_in", "hotel", (-1, 11), (2, 18)),
    (2, "checked_in", "playroom", (0, 10), (0, 12)),
    (3, "checked_in", "daycare", (0, 10), (0, 19)),
    (4, "checked_in", "hotel", (-3, 10), (0, 17)),
    (5, "checked_in", "daycare", (0, 10), (0, 18)),
    (6, "confirmed", "grooming", (0, 14), (0, 16)),
    (7, "checked_in", "daycare", (0, 10), (0, 20)),
    (8, "confirmed", "hotel", (0, 16), (3, 12)),
    (9, "confirmed", "playroom", (0, 18), (0, 20)),
    (10, "checked_in", "hotel", (-2, 15), (1, 11)),
    (11, "confirmed", "daycare", (1, 10), (1, 19)),
    (0, "requested", "hotel", (2, 10), (4, 18)),
)
GUARDIAN_HISTORY_ROWS = (
    ("completed", "daycare", (-3, 10), (-3, 18)),
    ("completed", "daycare", (-7, 10), (-7, 18)),
    ("cancelled", "playroom", (-12, 14), (-12, 16)),
    ("completed", "hotel", (-24, 11), (-22, 17)),
)


def get_instant(day_offset: int, hour: int) -> datetime:
    return to_venue_instant(get_venue_date() + timedelta(days=day_offset), time(hour))


def insert_demo_booking(
    staff_id: UUID,
    dog: Dog,
    status: str,
    service: str,
    start: tuple[int, int],
    end: tuple[int, int],
    **columns: Any,
) -> None:
    start_at, end_at = get_instant(*start), get_instant(*end)
    insert_booking(dog.id, status, service, start_at, end_at, staff_id, **columns)


def seed_bookings(accounts: DemoAccounts) -> None:
    book = partial(insert_demo_booking, accounts.staff.id)
    dogs = [dog for _, dog in accounts.customers]
    confirmed = BookingStatus.CONFIRMED

    for dog_index, status, service, start, end in TODAY_ROWS:
        book(dogs[dog_index], status, service, start, end)
    for status, service, start, end in GUARDIAN_HISTORY_ROWS:
        book(accounts.bori, status, service, start, end)
    book(accounts.bori, "checked_in", "daycare", (0, 10), (0, 19), note="공놀이를 제일 좋아해요.")
    book(accounts.mochi, "completed", "grooming", (-30, 11), (-30, 13))
    book(
        accounts.mochi, confirmed, "grooming", (0, 11), (0, 13), note="얼굴은 동그랗게 부탁드려요."
    )
    book(accounts.mochi, "requested", "playroom", (4, 15), (4, 17))

    saturday_offset = (SATURDAY_INDEX - get_venue_date().weekday()) % 7 + 7
    book(accounts.bori, confirmed, "hotel", (saturday_offset + 6, 10), (saturday_offset + 9, 18))
    # Ten dogs fill the hotel on two Saturdays, and eight of them also stay on the Friday.
    for offset in (saturday_offset, saturday_offset + 14):
        for dog_index, dog in enumerate(dogs[:10]):
            first_offset = offset - 1 if dog_index < 8 else offset
            book(dog, confirmed, "hotel", (first_offset, 11), (offset + 1, 17))

    group_id = uuid4()
    for day_offset in (3, 5, 10, 12):
        book(
            dogs[11], "requested", "daycare", (day_offset, 10), (day_offset, 18), group_id=group_id
        )
