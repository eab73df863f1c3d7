"""The current time and the venue's calendar."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from sallang.core.adapters import get_adapters

VENUE_TIME_ZONE = ZoneInfo("Asia/Seoul")


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def get_current_time() -> datetime:
    return get_adapters().clock.get_current_time()


def get_venue_date() -> date:
    return to_venue_date(get_current_time())


def to_venue_date(instant: datetime) -> date:
    return instant.astimezone(VENUE_TIME_ZONE).date()


def to_venue_instant(day: date, time_of_day: time = time.min) -> datetime:
    return datetime.combine(day, time_of_day, VENUE_TIME_ZONE)
