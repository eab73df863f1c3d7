"""Which start and end times a service accepts."""

from datetime import date, datetime, timedelta
from typing import NamedTuple

from sallang.core.clock import VENUE_TIME_ZONE, to_venue_date, to_venue_instant
from sallang.core.errors import InvalidInputError
from sallang.pricing.rules import count_units
from sallang.venue.models import Service
from sallang.venue.rules import ServiceSchedule
from sallang.venue.schemas import TIME_GRID_MIN

GRID_INTERVAL = timedelta(minutes=TIME_GRID_MIN)
GRID_INTERVAL_SEC = TIME_GRID_MIN * 60
MIN_PLAYROOM_DURATION = timedelta(hours=1)
MAX_ADVANCE_DAYS = 180
MAX_STAY_UNIT_COUNT = 30
# These are booked by the day or night. The other services are booked by the time slot.
STAY_SERVICES = (Service.DAYCARE, Service.HOTEL)


class Period(NamedTuple):
    start_at: datetime
    end_at: datetime


def format_instant(instant: datetime) -> str:
    return instant.astimezone(VENUE_TIME_ZONE).isoformat()


def get_last_bookable_date(now: datetime) -> date:
    return to_venue_date(now) + timedelta(days=MAX_ADVANCE_DAYS)


def get_min_duration(schedule: ServiceSchedule) -> timedelta:
    if schedule.service == Service.GROOMING:
        return timedelta(minutes=schedule.grooming_duration_min)
    return MIN_PLAYROOM_DURATION if schedule.service == Service.PLAYROOM else GRID_INTERVAL


def get_opening_period(schedule: ServiceSchedule, day: date) -> Period | None:
    hours = schedule.get_opening_hours(day)
    if hours is None:
        return None
    return Period(to_venue_instant(day, hours.opens_at), to_venue_instant(day, hours.closes_at))


def resolve_period(
    schedule: ServiceSchedule, start_at: datetime, end_at: datetime | None
) -> Period:
    """The venue sets the duration of grooming, so its `end_at` is ignored."""
    if schedule.service == Service.GROOMING:
        return Period(start_at, start_at + get_min_duration(schedule))
    if end_at is None:
        raise InvalidInputError(
            "end_required", f"endAt is required for service {schedule.service}", field="endAt"
        )
    return Period(start_at, end_at)


def create_time_error(code: str, field: str, instant: datetime, rule: str) -> InvalidInputError:
    message = f"{field} ({format_instant(instant)}) must be {rule}"
    return InvalidInputError(code, message, {"date": str(to_venue_date(instant))}, field=field)


def validate_duration(schedule: ServiceSchedule, period: Period) -> None:
    service = schedule.service
    start_at, end_at = period
    day_difference = (to_venue_date(end_at) - to_venue_date(start_at)).days
    if end_at <= start_at:
        rule = f"after startAt ({format_instant(start_at)})"
        raise create_time_error("end_before_start", "endAt", end_at, rule)
    if service == Service.HOTEL and day_difference == 0:
        raise create_time_error("night_required", "endAt", end_at, "on a later date than startAt")
    if service not in STAY_SERVICES and day_difference > 0:
        raise create_time_error("outside_opening_hours", "endAt", end_at, "on the date of startAt")
    if end_at - start_at < get_min_duration(schedule):
        rule = f"at least {get_min_duration(schedule)} after startAt"
        raise create_time_error("duration_too_short", "endAt", end_at, rule)
    if service in STAY_SERVICES and count_units(service, *period) > MAX_STAY_UNIT_COUNT:
        raise InvalidInputError(
            "stay_too_long",
            f"a {service} stay must not exceed {MAX_STAY_UNIT_COUNT} days or nights",
            {"maxUnitCount": MAX_STAY_UNIT_COUNT},
            field="endAt",
        )


def validate_time(
    schedule: ServiceSchedule, field: str, instant: datetime, earliest_at: datetime
) -> None:
    if instant.timestamp() % GRID_INTERVAL_SEC:
        raise create_time_error("time_off_grid", field, instant, "on the hour or the half hour")
    if instant < earliest_at:
        rule = f"at or after {format_instant(earliest_at)}"
        raise create_time_error("time_in_past", field, instant, rule)
    opening = get_opening_period(schedule, to_venue_date(instant))
    is_open = opening is not None and opening.start_at <= instant <= opening.end_at
    is_start_at_closing = opening is not None and field == "startAt" and instant == opening.end_at
    if not is_open or is_start_at_closing:
        rule = f"within the opening hours of {schedule.service}"
        raise create_time_error("outside_opening_hours", field, instant, rule)


def validate_period(
    schedule: ServiceSchedule,
    period: Period,
    *,
    now: datetime,
    earliest_at: datetime,
    current_period: Period | None = None,
) -> None:
    """A time that equals its value in `current_period` was validated before, and is accepted."""
    if to_venue_date(period.start_at) > get_last_bookable_date(now):
        raise InvalidInputError(
            "too_far_ahead",
            f"startAt ({format_instant(period.start_at)}) is over {MAX_ADVANCE_DAYS} days ahead",
            {"maxDays": MAX_ADVANCE_DAYS},
            field="startAt",
        )
    validate_duration(schedule, period)
    if current_period is None or period.start_at != current_period.start_at:
        validate_time(schedule, "startAt", period.start_at, earliest_at)
    if current_period is None or period.end_at != current_period.end_at:
        validate_time(schedule, "endAt", period.end_at, earliest_at)


def get_earliest_start(now: datetime, *, includes_past: bool) -> datetime:
    """Staff may use a time earlier today, for a dog that has already arrived."""
    return to_venue_instant(to_venue_date(now)) if includes_past else now
