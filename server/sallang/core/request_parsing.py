"""Parses and validates query strings, JSON bodies and forms."""

import unicodedata
from collections.abc import Callable
from functools import cache, partial
from typing import Any, get_origin

from flask import request
from pydantic import BaseModel, ValidationError
from pydantic_core import from_json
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


def compose_text(value: object) -> object:
    """Convert each string to NFC, so that decomposed Hangul has the usual length and equality."""
    if isinstance(value, str):
        return unicodedata.normalize("NFC", value)
    if isinstance(value, dict):
        return {name: compose_text(child) for name, child in value.items()}
    return [compose_text(child) for child in value] if isinstance(value, list) else value


def validate_input(schema: type[BaseModel], value: object) -> Any:
    """Return `value` as a `schema` instance, or raise an error that names each invalid field."""
    check_input_value(value)
    try:
        return schema.model_validate(compose_text(value))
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


def buffer_request_body() -> None:
    body = request.get_data()
    # Werkzeug truncates a chunked body at the limit instead of refusing it.
    if request.content_length is None and len(body) == request.max_content_length:
        raise RequestEntityTooLarge


def parse_json_body() -> object:
    body = request.get_data()
    if not body:
        return {}
    if not request.is_json:
        raise InvalidInputError("invalid_content_type", "Content-Type must be application/json")
    try:
        return from_json(body, allow_inf_nan=False)
    except ValueError as error:
        raise InvalidInputError("malformed_json", f"body is not valid JSON: {error}") from error


@cache
def list_repeatable_names(schema: type[BaseModel]) -> list[str | None]:
    fields = schema.model_fields.values()
    return [field.alias for field in fields if get_origin(field.annotation) is list]


def parse_parameters(schema: type[BaseModel], parameters: MultiDict[str, Any]) -> Any:
    """Read a repeated parameter as a list exactly when `schema` declares a list."""
    list_names = list_repeatable_names(schema)
    return validate_input(
        schema,
        {name: values if name in list_names else values[0] for name, values in parameters.lists()},
    )


def parse_query(schema: type[BaseModel]) -> Any:
    return parse_parameters(schema, request.args)


def parse_json(schema: type[BaseModel]) -> Any:
    return validate_input(schema, parse_json_body())


def parse_form(schema: type[BaseModel]) -> Any:
    return parse_parameters(schema, CombinedMultiDict([request.form, request.files]))


def create_input_parsers(type_hints: dict[str, Any]) -> dict[str, Callable[[], Any]]:
    """Map each of a view's `query`, `json` and `form` parameters to the function that reads it."""
    parsers = {"query": parse_query, "json": parse_json, "form": parse_form}
    return {
        name: partial(parse, type_hints[name])
        for name, parse in parsers.items()
        if name in type_hints
    }
