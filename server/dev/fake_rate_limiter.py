from limits import parse
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from sallang.core.rate_limits import count_in_window


class FakeRateLimiter:
    """Allows every request, unless a test has started counting."""

    def __init__(self) -> None:
        self._strategy: FixedWindowRateLimiter | None = None

    def start_counting(self) -> None:
        self._strategy = FixedWindowRateLimiter(MemoryStorage())

    def stop_counting(self) -> None:
        self._strategy = None

    def count_request(self, limit: str, key: str) -> int | None:
        return count_in_window(self._strategy, parse(limit), key) if self._strategy else None
