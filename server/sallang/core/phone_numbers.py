"""Phone numbers, which are stored in E.164 form and displayed in the local one."""

from functools import lru_cache
from typing import Annotated

import phonenumbers
from phonenumbers import PhoneNumberFormat
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from sallang.core.schemas import ResponseSchema, normalize_typed_text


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


def parse_e164_number(number: str) -> phonenumbers.PhoneNumber:
    """Skip the general parser for a Korean mobile number: it costs as much as the formatting."""
    if number.startswith("+8210"):
        return phonenumbers.PhoneNumber(82, int(number.removeprefix("+82")))
    return phonenumbers.parse(number)


@lru_cache(maxsize=4096)
def build_phone_contact(number: str | None) -> PhoneContact | None:
    if number is None:
        return None
    parsed_number = parse_e164_number(number)
    is_korean = parsed_number.country_code == phonenumbers.country_code_for_region("KR")
    number_format = PhoneNumberFormat.NATIONAL if is_korean else PhoneNumberFormat.INTERNATIONAL
    display_number = phonenumbers.format_number(parsed_number, number_format)
    return PhoneContact(number=number, display_number=display_number)


def format_phone_number(number: str | None) -> str:
    """Return an empty string for `None`."""
    contact = build_phone_contact(number)
    return contact.display_number if contact else ""


PhoneNumber = Annotated[
    str, StringConstraints(max_length=40), AfterValidator(normalize_phone_number)
]
