"""How much of a service's capacity is held.

Capacity is counted per unit: a day of daycare, a hotel night, or 30 minutes of the playroom or of
grooming. A unit is identified by its index: the date's ordinal, or the grid intervals since 1970.
"""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from itertools import chain
from uuid import UUID

from sqlalchemy import DateTime, Integer, bindparam, cast, func, select, type_coerce
from sqlalchemy.dialects.postgresql import ARRAY, array

from sallang.bookings.models import ACTIVE_STATUSES, Booking, has_status, overlaps_period
from sallang.bookings.periods import GRID_INTERVAL, GRID_INTERVAL_SEC, STAY_SERVICES, Period
from sallang.core.clock import to_venue_date, to_venue_instant
from sallang.core.database import fetch_rows
from sallang.core.errors import ConflictError
from sallang.venue.models import Service
from sallang.venue.rules import ServiceSchedule
from sallang.venue.schedule import SELECT_SCHEDULE, build_service_schedule

SLOTS_PER_DAY = timedelta(days=1) // GRID_INTERVAL
# The venue's UTC offset is constant, so one known midnight converts any slot index to a date.
REFERENCE_DATE = date(2000, 1, 1)
REFERENCE_ORDINAL = REFERENCE_DATE.toordinal()
REFERENCE_SLOT_INDEX = int(to_venue_instant(REFERENCE_DATE).timestamp()) // GRID_INTERVAL_SEC

# Two parallel arrays of integers load several times faster than a row of timestamps per booking.
SLOT_BOUNDS = [
    func.array_agg(cast(func.floor(func.date_part("epoch", instant) / GRID_INTERVAL_SEC), Integer))
    for instant in (Booking.start_at, Booking.end_at)
]
SELECT_HELD_SLOTS = select(type_coerce(array(SLOT_BOUNDS), ARRAY(Integer, dimensions=2))).where(
    has_status(*ACTIVE_STATUSES),
    Booking.service == bindparam("service"),
    overlaps_period(
        bindparam("range_start_at", type_=DateTime(timezone=True)),
        bindparam("range_end_at", type_=DateTime(timezone=True)),
    ),
    Booking.id.is_distinct_from(bindparam("excluded_booking_id")),
)
SELECT_OCCUPANCY = SELECT_SCHEDULE.add_columns(
    SELECT_HELD_SLOTS.scalar_subquery().label("held_slots")
)


def get_slot_index(instant: datetime) -> int:
    return int(instant.timestamp()) // GRID_INTERVAL_SEC


def convert_slots_to_units(service: Service, start_index: int, end_index: int) -> range:
    if service not in STAY_SERVICES:
        return range(start_index, end_index)
    first_ordinal = REFERENCE_ORDINAL + (start_index - REFERENCE_SLOT_INDEX) // SLOTS_PER_DAY
    last_ordinal = REFERENCE_ORDINAL + (end_index - REFERENCE_SLOT_INDEX) // SLOTS_PER_DAY
    return range(first_ordinal, last_ordinal if service == Service.HOTEL else last_ordinal + 1)


def list_unit_indexes(service: Service, start_at: datetime, end_at: datetime) -> range:
    return convert_slots_to_units(service, get_slot_index(start_at), get_slot_index(end_at))


def get_unit_date(service: Service, unit_index: int) -> date:
    if service in STAY_SERVICES:
        return date.fromordinal(unit_index)
    return to_venue_date(datetime.fromtimestamp(unit_index * GRID_INTERVAL_SEC, UTC))


def count_dogs_per_unit(service: Service, periods: Iterable[Period]) -> Counter[int]:
    return Counter(chain.from_iterable(list_unit_indexes(service, *period) for period in periods))


@dataclass(frozen=True)
class Occupancy:
    """Valid only for the dates for which it was loaded."""

    schedule: ServiceSchedule
    held_counts: Counter[int]

    def count_remaining(self, unit_indexes: range) -> int:
        """Return how many more dogs fit into every one of the units."""
        held_count = max(self.held_counts.get(index, 0) for index in unit_indexes)
        return max(0, self.schedule.capacity - held_count)

    def list_full_dates(self, added_counts: Counter[int]) -> list[date]:
        return sorted(
            {
                get_unit_date(self.schedule.service, index)
                for index, added_count in added_counts.items()
                if self.held_counts[index] + added_count > self.schedule.capacity
            }
        )


def load_occupancy(
    service: Service, first_date: date, last_date: date, excluded_booking_id: UUID | None = None
) -> Occupancy:
    """Before a write, lock the capacity row in an earlier statement, so that the count is fresh."""
    parameters = {
        "service": service,
        "first_date": first_date,
        "last_date": last_date,
        "range_start_at": to_venue_instant(first_date),
        "range_end_at": to_venue_instant(last_date + timedelta(days=1)),
        "excluded_booking_id": excluded_booking_id,
    }
    rows = fetch_rows(SELECT_OCCUPANCY, parameters)
    held_slots = zip(*rows[0].held_slots, strict=True)
    held_units = [convert_slots_to_units(service, start, end) for start, end in held_slots]
    held_counts = Counter(chain.from_iterable(held_units))
    return Occupancy(build_service_schedule(service, rows), held_counts)


def require_open_dates(schedule: ServiceSchedule, unit_indexes: Iterable[int]) -> None:
    dates = {get_unit_date(schedule.service, index) for index in unit_indexes}
    if closed_dates := sorted(day for day in dates if schedule.get_override(day).is_closed):
        raise ConflictError(
            "service_closed",
            f"{schedule.service} is closed to booking on {closed_dates[0]}",
            {"date": str(closed_dates[0])},
        )


def require_capacity(full_dates: list[date]) -> None:
    if full_dates:
        dates = [str(day) for day in full_dates]
        raise ConflictError(
            "capacity_full",
            f"capacity is exhausted on {', '.join(dates)}",
            {"date": dates[0], "dates": dates},
        )
