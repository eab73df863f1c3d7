"""A day's time slots and a month's availability."""

from calendar import monthrange
from datetime import date, datetime, timedelta

from sallang.bookings.occupancy import Occupancy, get_slot_index, load_occupancy
from sallang.bookings.periods import (
    GRID_INTERVAL,
    GRID_INTERVAL_SEC,
    STAY_SERVICES,
    get_earliest_start,
    get_last_bookable_date,
    get_min_duration,
    get_opening_period,
)
from sallang.bookings.schemas import (
    AvailabilityQuery,
    DayAvailability,
    DayStatus,
    MonthAvailability,
    SlotList,
    SlotQuery,
)
from sallang.core.clock import get_current_time, to_venue_date
from sallang.venue.models import Service
from sallang.venue.rules import ServiceSchedule

MAX_LIMITED_REMAINING_COUNT = 3


def list_grid_indexes(schedule: ServiceSchedule, day: date, earliest_at: datetime) -> range:
    """Return the slot indexes from opening time, or from `earliest_at`, through closing time."""
    opening = get_opening_period(schedule, day)
    if opening is None:
        return range(0)
    earliest_index = -int(-earliest_at.timestamp() // GRID_INTERVAL_SEC)
    first_index = max(get_slot_index(opening.start_at), earliest_index)
    return range(first_index, get_slot_index(opening.end_at) + 1)


def count_min_slots(schedule: ServiceSchedule) -> int:
    return get_min_duration(schedule) // GRID_INTERVAL


def list_start_indexes(schedule: ServiceSchedule, day: date, grid_indexes: range) -> range:
    if schedule.get_override(day).is_closed:
        return range(0)
    return grid_indexes[: -count_min_slots(schedule)]


def count_remaining_on_date(occupancy: Occupancy, day: date) -> int:
    return occupancy.count_remaining(range(day.toordinal(), day.toordinal() + 1))


def list_slots(query: SlotQuery) -> SlotList:
    now = get_current_time()
    day = query.date
    occupancy = load_occupancy(query.service, day, day, query.excluded_booking_id)
    schedule = occupancy.schedule
    earliest_at = get_earliest_start(now, includes_past=query.includes_past)
    grid_indexes = list_grid_indexes(schedule, day, earliest_at)
    start_indexes = list_start_indexes(schedule, day, grid_indexes)
    if day > get_last_bookable_date(now):
        start_indexes = range(0)

    slot_count = count_min_slots(schedule)
    if query.service in STAY_SERVICES:
        remaining_counts = [count_remaining_on_date(occupancy, day)] * len(start_indexes)
    else:
        remaining_counts = [
            occupancy.count_remaining(range(index, index + slot_count)) for index in start_indexes
        ]
    # Pydantic reads these Unix timestamps as UTC instants.
    items = [
        {
            "start_at": index * GRID_INTERVAL_SEC,
            "end_at": (index + slot_count) * GRID_INTERVAL_SEC,
            "remaining_count": remaining_count,
        }
        for index, remaining_count in zip(start_indexes, remaining_counts, strict=True)
    ]
    end_times = [index * GRID_INTERVAL_SEC for index in grid_indexes]
    return SlotList.model_validate(
        {"items": items, "end_times": end_times if query.service in STAY_SERVICES else []}
    )


def count_max_remaining(occupancy: Occupancy, start_indexes: range) -> int:
    slot_count = count_min_slots(occupancy.schedule)
    max_count = 0
    for index in start_indexes:
        max_count = max(max_count, occupancy.count_remaining(range(index, index + slot_count)))
        if max_count == occupancy.schedule.capacity:
            break
    return max_count


def count_remaining_sessions(occupancy: Occupancy, start_indexes: range, dog_count: int) -> int:
    """Return how many more dogs can be groomed in consecutive sessions, `dog_count` at a time."""
    slot_count = count_min_slots(occupancy.schedule)
    session_count = 0
    index = start_indexes.start
    while index < start_indexes.stop:
        remaining_count = occupancy.count_remaining(range(index, index + slot_count))
        if remaining_count >= dog_count:
            session_count += remaining_count
            index += slot_count
        else:
            index += 1
    return session_count


def get_day_availability(
    occupancy: Occupancy, day: date, earliest_at: datetime, dog_count: int
) -> DayAvailability:
    schedule = occupancy.schedule
    start_indexes = list_start_indexes(schedule, day, list_grid_indexes(schedule, day, earliest_at))
    if not start_indexes:
        return DayAvailability(date=day, status=DayStatus.CLOSED, remaining_count=0)

    if schedule.service in STAY_SERVICES:
        remaining_count = count_remaining_on_date(occupancy, day)
    elif schedule.service == Service.PLAYROOM:
        remaining_count = count_max_remaining(occupancy, start_indexes)
    else:
        remaining_count = count_remaining_sessions(occupancy, start_indexes, dog_count)

    if remaining_count < dog_count:
        status = DayStatus.FULL
    elif remaining_count <= MAX_LIMITED_REMAINING_COUNT:
        status = DayStatus.LIMITED
    else:
        status = DayStatus.AVAILABLE
    return DayAvailability(date=day, status=status, remaining_count=remaining_count)


def get_month_availability(query: AvailabilityQuery) -> MonthAvailability:
    now = get_current_time()
    month_start = date.fromisoformat(f"{query.month}-01")
    month_end = month_start.replace(day=monthrange(month_start.year, month_start.month)[1])
    first_date = max(month_start, to_venue_date(now))
    last_date = min(month_end, get_last_bookable_date(now))
    occupancy = load_occupancy(query.service, month_start, month_end, query.excluded_booking_id)
    earliest_at = get_earliest_start(now, includes_past=query.includes_past)
    return MonthAvailability(
        items=[
            get_day_availability(
                occupancy, first_date + timedelta(days=offset), earliest_at, query.dog_count
            )
            for offset in range((last_date - first_date).days + 1)
        ],
        capacity=occupancy.schedule.capacity,
        last_bookable_date=get_last_bookable_date(now),
    )
