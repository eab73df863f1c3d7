"""Request rate limits, applied only by the routes that need one."""

import math
import time

from flask import Flask
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address

from sallang.core.errors import RateLimitError

STORAGE_TIMEOUT_SEC = 1

limiter = Limiter(
    get_remote_address,
    # While Redis is down, each worker counts in its own memory.
    in_memory_fallback_enabled=True,
    storage_options={
        "socket_timeout": STORAGE_TIMEOUT_SEC,
        "socket_connect_timeout": STORAGE_TIMEOUT_SEC,
    },
)


def init_rate_limits(app: Flask, storage_url: str) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = storage_url
    limiter.init_app(app)


def enforce_rate_limit(scope: str, limit: str, key: object) -> None:
    """Count one request for `key` in `scope`; raise once `limit`, such as "5/hour", is exceeded."""
    try:
        with limiter.shared_limit(limit, scope=scope, key_func=lambda: str(key)):
            return
    except RateLimitExceeded as error:
        reset_at = limiter.current_limit.reset_at if limiter.current_limit else time.time()
        raise RateLimitError(limit, max(1, math.ceil(reset_at - time.time()))) from error
