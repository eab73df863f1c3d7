"""JSON logs in which every line of a request carries its request id."""

import logging
import time
from functools import partial
from typing import Any
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

logger = logging.getLogger("sallang.requests")


def add_request_id(record: logging.LogRecord) -> bool:
    if has_app_context() and "request_id" in g:
        record.request_id = g.request_id
    return True


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "fmt": ["levelname", "name", "message"],
            "rename_fields": {"levelname": "level", "name": "logger"},
            "timestamp": True,
        }
    },
    "handlers": {
        "stderr": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "filters": [add_request_id],
        }
    },
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "sallang": {"level": "INFO"},
        "gunicorn.error": {"level": "INFO", "handlers": [], "propagate": True},
    },
}


def start_request_log() -> None:
    g.request_id = uuid4().hex
    g.request_start_sec = time.perf_counter()


def finish_request_log(response: Response) -> Response:
    """The query string is omitted, because it holds URL signatures and search terms."""
    response.headers["X-Request-Id"] = g.request_id
    fields = {
        "method": request.method,
        "path": request.path,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_sec) * 1000, 1),
        "request_id": g.request_id,
    }
    write_log = partial(logger.info, "request", extra=fields)
    # Werkzeug runs no close callback for a file that it passes directly to the server.
    if response.direct_passthrough:
        write_log()
    else:
        response.call_on_close(write_log)
    return response


def init_request_logs(app: Flask) -> None:
    app.before_request(start_request_log)
    app.after_request(finish_request_log)
