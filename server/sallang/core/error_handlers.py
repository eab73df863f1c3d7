"""Converts every exception that leaves a route to the API's error format."""

import logging

from flask import Flask, Response, jsonify, request
from psycopg.errors import NumericValueOutOfRange
from sqlalchemy.exc import (
    DataError,
    IntegrityError,
    InterfaceError,
    NoResultFound,
    OperationalError,
)
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from sallang.core.errors import (
    ApiError,
    ConflictError,
    InvalidInputError,
    PayloadTooLargeError,
    RateLimitError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestEntityTooLarge):
        max_bytes = request.max_content_length
        return PayloadTooLargeError(
            "payload_too_large", f"request body exceeds {max_bytes} bytes", {"maxBytes": max_bytes}
        )
    if isinstance(error, HTTPException):
        api_error = ApiError(error.name.lower().replace(" ", "_"), error.description or error.name)
        api_error.status = error.code or 500
        return api_error
    if isinstance(error, IntegrityError | StaleDataError | NoResultFound):
        logger.warning("request conflicted with a concurrent change: %s", type(error).__name__)
        return ConflictError("conflict", "the request conflicts with a concurrent change")
    if isinstance(error, DataError) and isinstance(error.orig, NumericValueOutOfRange):
        return InvalidInputError("invalid_input", "a number exceeds the range of its column")
    if isinstance(error, OperationalError | InterfaceError | PoolTimeoutError):
        logger.error("database unavailable", exc_info=error)
        return ServiceUnavailableError("service_unavailable", "the database is unavailable")
    logger.error("unhandled exception", exc_info=error)
    return ApiError("internal_error", "the server failed to handle the request")


def build_error_response(error: Exception) -> Response:
    api_error = convert_to_api_error(error)
    response = jsonify(code=api_error.code, message=api_error.message, details=api_error.details)
    response.status_code = api_error.status
    if isinstance(api_error, RateLimitError):
        response.headers["Retry-After"] = str(api_error.details["retryAfterSec"])
    if isinstance(error, HTTPException):
        response.headers.extend(
            (name, value) for name, value in error.get_headers() if name != "Content-Type"
        )
    return response


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(Exception, build_error_response)
