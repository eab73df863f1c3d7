"""The statement that selects a service's hours, capacity and special dates, and its mapping."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import bindparam, select, true

from sallang.venue.models import Service, ServiceCapacity, SpecialDate, VenueInfo
from sallang.venue.rules import DateOverride, ServiceSchedule, TimeRange, WeeklyHours

# One row per special date in the range, or one row with a null `special_date`.
SELECT_SCHEDULE = (
    select(
        ServiceCapacity.capacity,
        VenueInfo.grooming_duration_min,
        VenueInfo.weekday_opens_at,
        VenueInfo.weekday_closes_at,
        VenueInfo.weekend_opens_at,
        VenueInfo.weekend_closes_at,
        VenueInfo.playroom_weekday_opens_at,
        VenueInfo.playroom_weekday_closes_at,
        VenueInfo.playroom_weekend_opens_at,
        VenueInfo.playroom_weekend_closes_at,
        SpecialDate.date.label("special_date"),
        SpecialDate.opens_at,
        SpecialDate.closes_at,
        SpecialDate.closed_services,
        SpecialDate.peak_surcharge_krw,
        SpecialDate.peak_services,
        SpecialDate.accepts_vouchers,
    )
    .select_from(ServiceCapacity)
    .join(VenueInfo, true())
    .outerjoin(
        SpecialDate, SpecialDate.date.between(bindparam("first_date"), bindparam("last_date"))
    )
    .where(ServiceCapacity.service == bindparam("service"))
)


def build_venue_hours(venue: Any) -> WeeklyHours:
    return WeeklyHours(
        weekday=TimeRange(venue.weekday_opens_at, venue.weekday_closes_at),
        weekend=TimeRange(venue.weekend_opens_at, venue.weekend_closes_at),
    )


def build_playroom_hours(venue: Any) -> WeeklyHours:
    return WeeklyHours(
        weekday=TimeRange(venue.playroom_weekday_opens_at, venue.playroom_weekday_closes_at),
        weekend=TimeRange(venue.playroom_weekend_opens_at, venue.playroom_weekend_closes_at),
    )


def build_special_hours(special_date: Any) -> TimeRange | None:
    if special_date.opens_at is None:
        return None
    return TimeRange(special_date.opens_at, special_date.closes_at)


def build_date_override(service: Service, row: Any) -> DateOverride:
    return DateOverride(
        hours=build_special_hours(row),
        is_closed=service in row.closed_services,
        peak_surcharge_krw=row.peak_surcharge_krw if service in row.peak_services else 0,
        accepts_vouchers=row.accepts_vouchers,
    )


def build_service_schedule(service: Service, rows: Sequence[Any]) -> ServiceSchedule:
    """Take the rows of `SELECT_SCHEDULE`, to which a caller may have added its own columns."""
    venue = rows[0]
    return ServiceSchedule(
        service=service,
        capacity=venue.capacity,
        grooming_duration_min=venue.grooming_duration_min,
        hours=build_venue_hours(venue),
        playroom_hours=build_playroom_hours(venue),
        overrides={
            row.special_date: build_date_override(service, row) for row in rows if row.special_date
        },
    )
