"""Base classes and field types of request and response schemas."""

import unicodedata
from datetime import UTC, date, datetime
from typing import Annotated, Any

import phonenumbers
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    InstanceOf,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError
from werkzeug.datastructures import FileStorage

MIN_YEAR = 1990
MAX_YEAR = 2100


class ResponseSchema(BaseModel):
    """The class name becomes the OpenAPI and TypeScript type name, so it must be unique."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    details: dict[str, Any]


def normalize_typed_text(text: str) -> str:
    """Convert full-width characters to ASCII, and drop invisible formatting and outer spaces."""
    normalized_text = unicodedata.normalize("NFKC", text)
    return "".join(char for char in normalized_text if unicodedata.category(char) != "Cf").strip()


def normalize_code(text: str) -> str:
    """Read a sign-in, invite or voucher code regardless of case, spaces and hyphens."""
    return "".join(char for char in normalize_typed_text(text) if char.isalnum()).upper()


def normalize_phone_number(text: str) -> str:
    """Return the number in E.164 form. A number without a country code is Korean."""
    error = PydanticCustomError("invalid_phone_number", "value is not a valid phone number")
    try:
        phone_number = phonenumbers.parse(normalize_typed_text(text), "KR")
    except phonenumbers.NumberParseException as cause:
        raise error from cause
    if not phonenumbers.is_valid_number(phone_number):
        raise error
    return phonenumbers.format_number(phone_number, phonenumbers.PhoneNumberFormat.E164)


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError(
            "year_out_of_range",
            "year must be from {minYear} to {maxYear}",
            {"minYear": MIN_YEAR, "maxYear": MAX_YEAR},
        )
    return value


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
PhoneNumber = Annotated[
    str, StringConstraints(max_length=40), AfterValidator(normalize_phone_number)
]
TypedCode = Annotated[str, StringConstraints(max_length=40), AfterValidator(normalize_code)]
UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]
