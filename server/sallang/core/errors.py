"""Errors that the API reports as `{code, message, details}`."""

from typing import Any


class ApiError(Exception):
    """`code` is stable and translated by the app; `message` is for developers."""

    status = 500

    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}


class UnauthorizedError(ApiError):
    status = 401


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    """Also raised for a resource that exists but that the user may not see."""

    status = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} {resource_id} was not found")


class ConflictError(ApiError):
    status = 409


class PayloadTooLargeError(ApiError):
    status = 413


class InvalidInputError(ApiError):
    """`field` is the JSON name of the input under which the app shows the error."""

    status = 422

    def __init__(
        self,
        code: str,
        message: str,
        details: dict[str, Any] | None = None,
        *,
        field: str | None = None,
    ) -> None:
        super().__init__(code, message, details)
        if field is not None:
            field_error = {"code": code, "message": message, "context": details or {}}
            self.details = {**self.details, "fields": {field: field_error}}


class RateLimitError(ApiError):
    status = 429

    def __init__(self, limit: str, retry_after_sec: int) -> None:
        super().__init__(
            "rate_limited", f"rate limit of {limit} exceeded", {"retryAfterSec": retry_after_sec}
        )


class ServiceUnavailableError(ApiError):
    status = 503
