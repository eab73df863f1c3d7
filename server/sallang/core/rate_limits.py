"""Request rate limits, applied only by the routes and socket events that need one."""

import logging
import math
import time
from functools import cache

from limits import RateLimitItem, parse
from limits.errors import StorageError
from limits.storage import MemoryStorage, storage_from_string
from limits.strategies import FixedWindowRateLimiter

from sallang.core.adapters import get_adapters
from sallang.core.errors import RateLimitError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SEC = 1

parse_limit = cache(parse)


def count_in_window(strategy: FixedWindowRateLimiter, limit: RateLimitItem, key: str) -> int | None:
    if strategy.hit(limit, key):
        return None
    return max(1, math.ceil(strategy.get_window_stats(limit, key).reset_time - time.time()))


class RedisRateLimiter:
    """Shares counts between workers. While Redis is down, each worker counts in its own memory."""

    def __init__(self, redis_url: str) -> None:
        storage = storage_from_string(
            redis_url,
            wrap_exceptions=True,
            socket_timeout=REDIS_TIMEOUT_SEC,
            socket_connect_timeout=REDIS_TIMEOUT_SEC,
        )
        self._shared_strategy = FixedWindowRateLimiter(storage)
        self._local_strategy = FixedWindowRateLimiter(MemoryStorage())

    def count_request(self, limit: str, key: str) -> int | None:
        try:
            return count_in_window(self._shared_strategy, parse_limit(limit), key)
        except StorageError as error:
            logger.warning("rate limit storage unavailable: %s", error.storage_error)
            return count_in_window(self._local_strategy, parse_limit(limit), key)


def enforce_rate_limit(scope: str, limit: str, key: object) -> None:
    """Count one request for `key` in `scope`; raise once `limit`, such as "5/hour", is exceeded."""
    retry_after_sec = get_adapters().rate_limiter.count_request(limit, f"{scope}:{key}")
    if retry_after_sec is not None:
        raise RateLimitError(limit, retry_after_sec)
