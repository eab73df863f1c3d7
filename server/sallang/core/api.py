"""Turns a typed view function into a documented, validated and transactional endpoint."""

from collections.abc import Callable
from functools import partial, wraps
from typing import Any, cast, get_type_hints
from uuid import UUID

import spectree
from flask import Response, request
from pydantic.alias_generators import to_camel
from pydantic_core import to_json

from sallang.core.adapters import get_app
from sallang.core.idempotency import run_idempotently
from sallang.core.request_parsing import buffer_request_body, create_input_parsers
from sallang.core.schemas import ErrorResponse, ResponseSchema
from sallang.core.transactions import (
    begin_read_only_work,
    commit_transaction,
    roll_back_transaction,
    run_callbacks_in_context,
)

MAX_JSON_BODY_BYTES = 64 * 1024
READ_METHODS = ("GET", "HEAD")
ERROR_DESCRIPTIONS = {
    401: "Invalid token",
    403: "Forbidden",
    404: "Not found",
    409: "State conflict",
    413: "Body too large",
    422: "Invalid input",
    429: "Rate limit exceeded",
    503: "Temporarily unavailable",
}

View = Callable[..., Any]

api = spectree.SpecTree(
    "flask",
    title="Sallang API",
    version="1.0.0",
    mode="strict",
    page_templates={},
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent_name, child_name: child_name,
    validation_error_model=ErrorResponse,
    security_schemes=[{"name": "bearer", "data": {"type": "http", "scheme": "bearer"}}],
)


def document_view(view: View, status: int, is_authenticated: bool) -> View:
    """Derive the OpenAPI operation from the view's name and its type annotations."""
    response_schema = get_type_hints(view)["return"]
    has_content = response_schema is not type(None)
    responses: dict[str, Any] = {
        f"HTTP_{code}": (ErrorResponse, description)
        for code, description in ERROR_DESCRIPTIONS.items()
    }
    responses[f"HTTP_{status if has_content else 204}"] = response_schema if has_content else None
    decorate = api.validate(
        resp=spectree.Response(**responses),
        operation_id=to_camel(view.__name__),
        tags=[view.__module__.split(".")[1]],
        security={"bearer": []} if is_authenticated else None,
    )
    return cast(View, decorate(view))


def build_response(result: ResponseSchema | None, status: int) -> Response:
    if result is None:
        return Response(status=204)
    return Response(to_json(result), status, content_type="application/json")


def define_endpoint(
    authenticate: Callable[[], UUID] | None,
    *,
    status: int = 200,
    max_body_bytes: int = MAX_JSON_BODY_BYTES,
    stores_response: bool = True,
) -> Callable[[View], View]:
    """Wrap a view whose `query`, `json` or `form` parameter and return type are schemas.

    A GET view must not write.
    A view that returns `None` answers 204. `authenticate` returns the caller's user id.
    `stores_response=False` ignores `Idempotency-Key`, for a POST that writes nothing.
    """

    def decorate(view: View) -> View:
        parsers = create_input_parsers(get_type_hints(view))
        is_upload = "form" in parsers

        def run_view(path_arguments: dict[str, Any]) -> Response:
            inputs = {name: parse_input() for name, parse_input in parsers.items()}
            return build_response(view(**path_arguments, **inputs), status)

        def dispatch_request(path_arguments: dict[str, Any]) -> Response:
            is_read = request.method in READ_METHODS
            if is_read or is_upload:
                begin_read_only_work()
            else:
                # A slow client must not hold a database connection while it sends its body.
                buffer_request_body()
            user_id = authenticate() if authenticate else None
            if is_upload:
                # This releases the connection before the file is received.
                commit_transaction()
            key = None if is_read else request.headers.get("Idempotency-Key")
            if user_id and key and stores_response:
                return run_idempotently(user_id, key, partial(run_view, path_arguments))
            return run_view(path_arguments)

        # SpecTree only documents: it would read malformed JSON as `{}`.
        @wraps(document_view(view, status, authenticate is not None))
        def handle_request(**path_arguments: Any) -> Response:
            request.max_content_length = max_body_bytes
            try:
                response = dispatch_request(path_arguments)
                callbacks = commit_transaction()
            except BaseException:
                roll_back_transaction()
                raise
            if callbacks:
                response.call_on_close(partial(run_callbacks_in_context, get_app(), callbacks))
            response.headers["Cache-Control"] = "no-store"
            return response

        return handle_request

    return decorate


public_endpoint = partial(define_endpoint, None)
