"""Phone numbers, which are stored in E.164 form and displayed in the local one."""

import re
from typing import Annotated

import phonenumbers
from phonenumbers import PhoneNumberFormat
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from sallang.core.schemas import ResponseSchema, normalize_typed_text

KOREAN_MOBILE_PATTERN = re.compile(r"\+8210([0-9]{4})([0-9]{4})")


class PhoneContact(ResponseSchema):
    """`number` is in E.164 form. `displayNumber` omits the country code of a Korean number."""

    number: str
    display_number: str


def normalize_phone_number(text: str) -> str:
    """Return the number in E.164 form. A number without a country code is Korean."""
    error = PydanticCustomError("invalid_phone_number", "value is not a valid phone number")
    try:
        phone_number = phonenumbers.parse(normalize_typed_text(text), "KR")
    except phonenumbers.NumberParseException as cause:
        raise error from cause
    if not phonenumbers.is_valid_number(phone_number):
        raise error
    return phonenumbers.format_number(phone_number, PhoneNumberFormat.E164)


def format_phone_number(number: str | None) -> str:
    """Return an empty string for `None`."""
    if number is None:
        return ""
    # Nearly every number has this form, and the library's general formatter dominates a list.
    if match := KOREAN_MOBILE_PATTERN.fullmatch(number):
        return f"010-{match[1]}-{match[2]}"
    parsed_number = phonenumbers.parse(number)
    is_korean = parsed_number.country_code == phonenumbers.country_code_for_region("KR")
    number_format = PhoneNumberFormat.NATIONAL if is_korean else PhoneNumberFormat.INTERNATIONAL
    return phonenumbers.format_number(parsed_number, number_format)


def build_phone_contact(number: str | None) -> PhoneContact | None:
    if number is None:
        return None
    return PhoneContact(number=number, display_number=format_phone_number(number))


PhoneNumber = Annotated[
    str, StringConstraints(max_length=40), AfterValidator(normalize_phone_number)
]
