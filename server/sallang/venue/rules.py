"""What the regular hours and the special dates mean for one service on one date."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, time

from sallang.venue.models import Service

SATURDAY_INDEX = 5


@dataclass(frozen=True)
class TimeRange:
    opens_at: time
    closes_at: time

    def intersect(self, other: "TimeRange") -> "TimeRange | None":
        opens_at = max(self.opens_at, other.opens_at)
        closes_at = min(self.closes_at, other.closes_at)
        return TimeRange(opens_at, closes_at) if opens_at < closes_at else None


@dataclass(frozen=True)
class WeeklyHours:
    weekday: TimeRange
    weekend: TimeRange

    def get_hours(self, day: date) -> TimeRange:
        return self.weekend if day.weekday() >= SATURDAY_INDEX else self.weekday


@dataclass(frozen=True)
class DateOverride:
    """A special date as it applies to one service."""

    hours: TimeRange | None = None
    is_closed: bool = False
    peak_surcharge_krw: int = 0
    accepts_vouchers: bool = True


NO_OVERRIDE = DateOverride()


@dataclass(frozen=True)
class ServiceSchedule:
    """Valid only for the dates for which it was loaded."""

    service: Service
    capacity: int
    grooming_duration_min: int
    hours: WeeklyHours
    playroom_hours: WeeklyHours
    overrides: Mapping[date, DateOverride]

    def get_override(self, day: date) -> DateOverride:
        return self.overrides.get(day, NO_OVERRIDE)

    def get_opening_hours(self, day: date) -> TimeRange | None:
        """Return the service's hours whether or not it is closed to booking.

        The playroom runs only while the venue is open, so its hours can be empty.
        """
        venue_hours = self.get_override(day).hours or self.hours.get_hours(day)
        if self.service != Service.PLAYROOM:
            return venue_hours
        return venue_hours.intersect(self.playroom_hours.get_hours(day))
