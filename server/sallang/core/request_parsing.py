"""Parses and validates query strings, JSON bodies and forms."""

from typing import Any, get_origin

from flask import Request
from pydantic import BaseModel, ValidationError
from pydantic_core import from_json
from spectree.plugins.base import Context
from spectree.plugins.flask_plugin import FlaskPlugin
from werkzeug.datastructures import CombinedMultiDict, MultiDict
from werkzeug.exceptions import RequestEntityTooLarge

from sallang.core.errors import InvalidInputError

MAX_JSON_DEPTH = 8


def check_input_value(value: object, depth: int = 0) -> None:
    """Refuse deep nesting, and NUL characters, which PostgreSQL cannot store."""
    if isinstance(value, str) and "\0" in value:
        raise InvalidInputError("invalid_character", "text must not contain a NUL character")
    if isinstance(value, dict | list):
        if depth == MAX_JSON_DEPTH:
            raise InvalidInputError("nesting_too_deep", f"JSON depth exceeds {MAX_JSON_DEPTH}")
        for child in value.values() if isinstance(value, dict) else value:
            check_input_value(child, depth + 1)


def validate_input(schema: type[BaseModel], value: object) -> Any:
    """Return `value` as a `schema` instance, or raise an error that names each invalid field."""
    check_input_value(value)
    try:
        return schema.model_validate(value)
    except ValidationError as error:
        field_errors = {
            ".".join(map(str, detail["loc"])): {
                "code": detail["type"],
                "message": detail["msg"],
                "context": {
                    name: limit if isinstance(limit, int | float) else str(limit)
                    for name, limit in detail.get("ctx", {}).items()
                },
            }
            for detail in error.errors()
        }
        message = "; ".join(
            f"{field or 'body'}: {detail['message']}" for field, detail in field_errors.items()
        )
        raise InvalidInputError("invalid_input", message, {"fields": field_errors}) from error


def buffer_request_body(request: Request) -> None:
    body = request.get_data()
    # Werkzeug truncates a chunked body at the limit instead of refusing it.
    if request.content_length is None and len(body) == request.max_content_length:
        raise RequestEntityTooLarge


def parse_json_body(request: Request) -> object:
    body = request.get_data()
    if not body:
        return {}
    if not request.is_json:
        raise InvalidInputError("invalid_content_type", "Content-Type must be application/json")
    try:
        return from_json(body, allow_inf_nan=False)
    except ValueError as error:
        raise InvalidInputError("malformed_json", f"body is not valid JSON: {error}") from error


def parse_parameters(schema: type[BaseModel], parameters: MultiDict[str, Any]) -> dict[str, Any]:
    """Read a repeated parameter as a list exactly when `schema` declares a list."""
    list_names = {
        field.alias
        for field in schema.model_fields.values()
        if get_origin(field.annotation) is list
    }
    return {
        name: values if name in list_names else values[0] for name, values in parameters.lists()
    }


class StrictFlaskPlugin(FlaskPlugin):
    """SpecTree's own plugin reads malformed JSON as `{}` and skips a body of the wrong type."""

    def request_validation(
        self, request: Any, query: Any, json: Any, form: Any, headers: Any, cookies: Any
    ) -> None:
        parsed_query = parsed_json = parsed_form = None
        if query:
            parsed_query = validate_input(query, parse_parameters(query, request.args))
        if json:
            parsed_json = validate_input(json, parse_json_body(request))
        if form:
            form_parts = CombinedMultiDict([request.form, request.files])
            parsed_form = validate_input(form, parse_parameters(form, form_parts))
        request.context = Context(parsed_query, parsed_json, parsed_form, None, None)
