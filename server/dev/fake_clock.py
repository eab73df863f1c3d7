from datetime import UTC, datetime, timedelta


class FakeClock:
    """Follows the system clock until it is set."""

    def __init__(self) -> None:
        self._offset = timedelta()
        self._frozen_time: datetime | None = None

    def get_current_time(self) -> datetime:
        return self._frozen_time or datetime.now(UTC) + self._offset

    def set_time(self, instant: datetime | None) -> None:
        """Keep running from `instant`, or from the system time if it is `None`."""
        self._offset = instant - datetime.now(UTC) if instant else timedelta()
        self._frozen_time = None

    def freeze_time(self, instant: datetime | str) -> None:
        parsed_instant = datetime.fromisoformat(instant) if isinstance(instant, str) else instant
        self._frozen_time = parsed_instant.astimezone(UTC)

    def advance_time(self, **duration: float) -> None:
        """Takes `timedelta`'s keyword arguments, and leaves the clock frozen."""
        self.freeze_time(self.get_current_time() + timedelta(**duration))
