from collections.abc import Mapping
from datetime import date, datetime, time, timedelta
from typing import Protocol

from sallang.bookings.models import BookingStatus
from sallang.care_records.schemas import VaccinationFlag, VaccinationProblem
from sallang.core.clock import VENUE_TIME_ZONE, to_venue_date, to_venue_instant
from sallang.diary.models import Vaccine
from sallang.venue.models import Service

REQUIRED_VACCINES = (Vaccine.RABIES, Vaccine.DHPPL, Vaccine.KENNEL_COUGH)
# These are flagged only once a recorded vaccination lapses.
OPTIONAL_VACCINES = (Vaccine.CORONA, Vaccine.INFLUENZA)
# How long a vaccination without a next due date counts as valid.
DEFAULT_VALIDITY_DAYS = 365


class Stay(Protocol):
    """A `Booking`, or a row with these columns."""

    service: Service
    status: BookingStatus
    start_at: datetime
    end_at: datetime
    checked_in_at: datetime | None


class Schedule(Protocol):
    """A reminder or a stay medicine."""

    times: list[time]
    days: list[int]
    end_date: date | None


def find_vaccination_problem(
    vaccine: Vaccine, due_date: date | None, today: date, last_day: date
) -> VaccinationProblem | None:
    if due_date is None:
        return VaccinationProblem.MISSING if vaccine in REQUIRED_VACCINES else None
    if due_date < today:
        return VaccinationProblem.OVERDUE
    return VaccinationProblem.LAPSES if due_date < last_day else None


def list_vaccination_flags(
    due_dates: Mapping[Vaccine, date], today: date, last_day: date
) -> list[VaccinationFlag]:
    """A vaccination is valid through its due date. `last_day` is the last day of the stay."""
    return [
        VaccinationFlag(vaccine=vaccine, problem=problem, due_date=due_dates.get(vaccine))
        for vaccine in (*REQUIRED_VACCINES, *OPTIONAL_VACCINES)
        if (problem := find_vaccination_problem(vaccine, due_dates.get(vaccine), today, last_day))
    ]


def is_scheduled_on(schedule: Schedule, day: date) -> bool:
    return day.isoweekday() in schedule.days and day <= (schedule.end_date or day)


def to_venue_time(instant: datetime) -> time:
    return instant.astimezone(VENUE_TIME_ZONE).time()


def is_at_venue(stay: Stay, instant: datetime, now: datetime) -> bool:
    """An early check-in or a late pick-up extends the stay. A daycare dog sleeps at home."""
    if instant < stay.start_at:
        return stay.checked_in_at is not None and stay.checked_in_at <= instant
    if instant > stay.end_at:
        return stay.status == BookingStatus.CHECKED_IN and instant <= now
    drop_off_time, pick_up_time = to_venue_time(stay.start_at), to_venue_time(stay.end_at)
    # A last pick-up that is earlier in the day than the first drop-off defines no daily hours.
    if stay.service == Service.DAYCARE and drop_off_time < pick_up_time:
        return drop_off_time <= to_venue_time(instant) <= pick_up_time
    return True


def list_due_times(stay: Stay, schedule: Schedule, day: date, now: datetime) -> list[time]:
    """List the times on `day` at which the venue gives a dose."""
    if not is_scheduled_on(schedule, day):
        return []
    return [
        time_of_day
        for time_of_day in schedule.times
        if is_at_venue(stay, to_venue_instant(day, time_of_day), now)
    ]


def list_times_within_stay(stay: Stay, schedule: Schedule, now: datetime) -> list[time]:
    """List the times of `schedule` that are due at the venue on at least one day."""
    first_day = min(to_venue_date(stay.start_at), to_venue_date(stay.checked_in_at or stay.end_at))
    day_count = (to_venue_date(stay.end_at) - first_day).days + 1
    days = (first_day + timedelta(days=offset) for offset in range(day_count))
    return sorted({due for day in days for due in list_due_times(stay, schedule, day, now)})
