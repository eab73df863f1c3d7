"""Base classes and field types of request and response schemas."""

import re
import unicodedata
from datetime import UTC, date, datetime, time
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    InstanceOf,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError
from werkzeug.datastructures import FileStorage

MIN_YEAR = 1990
MAX_YEAR = 2100
MAX_AMOUNT_KRW = 10_000_000
# The number formats of the app's `parseTypedNumber`.
GROUPED_NUMBER_PATTERN = re.compile(r"-?[1-9][0-9]{0,2}(,[0-9]{3})+(\.[0-9]+)?")
DECIMAL_NUMBER_PATTERN = re.compile(r"-?([0-9]+([.,][0-9]*)?|[.,][0-9]+)")
# A Japanese input method types this letter for a hyphen.
PROLONGED_SOUND_MARK = "\u30fc"
# These are letters in Unicode, but have no glyph.
HANGUL_FILLERS = "\u115f\u1160"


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
    characters = normalize_typed_text(text).replace(PROLONGED_SOUND_MARK, "")
    return "".join(char for char in characters if char.isalnum()).upper()


def normalize_name(text: str) -> str:
    """Return `text` on one line, or refuse it if it has no visible character."""
    if not normalize_typed_text(text).strip(f"{HANGUL_FILLERS} "):
        raise PydanticCustomError(
            "string_too_short", "name must have a visible character", {"min_length": 1}
        )
    return " ".join(text.split())


def parse_typed_number(value: object) -> object:
    """Convert a string such as "8,2" or "30,000" to a number. Refuse a boolean."""
    if isinstance(value, str):
        text = "".join(normalize_typed_text(value).split()).replace("。", ".")
        if GROUPED_NUMBER_PATTERN.fullmatch(text):
            return float(text.replace(",", ""))
        if DECIMAL_NUMBER_PATTERN.fullmatch(text):
            return float(text.replace(",", "."))
    if isinstance(value, str | bool):
        raise PydanticCustomError("invalid_number", "value is not a number")
    return value


def validate_minute_precision(value: time) -> time:
    if value.second or value.microsecond or value.tzinfo:
        raise PydanticCustomError("invalid_time", "time must have the form HH:mm")
    return value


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


# List it after the bounds, so that they stay in the OpenAPI document.
TYPED_NUMBER = BeforeValidator(parse_typed_number)

AmountKrw = Annotated[int, Field(ge=0, le=MAX_AMOUNT_KRW), TYPED_NUMBER]
ClockTime = Annotated[
    time,
    AfterValidator(validate_minute_precision),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}),
]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
TypedCode = Annotated[str, StringConstraints(max_length=40), AfterValidator(normalize_code)]
UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]
