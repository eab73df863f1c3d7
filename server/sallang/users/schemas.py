from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from sallang.core.locales import Locale
from sallang.core.pagination import Page
from sallang.core.schemas import (
    PhoneNumber,
    RequestSchema,
    ResponseSchema,
    normalize_name,
    normalize_phone_number,
    normalize_typed_text,
)
from sallang.users.models import ConsentType, UserRole


def is_email_address(identifier: str) -> bool:
    return "@" in identifier


def normalize_identifier(text: str) -> str:
    """Return a lower-case e-mail address or an E.164 phone number."""
    identifier = normalize_typed_text(text)
    if not is_email_address(identifier):
        return normalize_phone_number(identifier)
    try:
        address = validate_email(identifier, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "value is not a valid e-mail address") from error
    return address.normalized.lower()


Identifier = Annotated[str, StringConstraints(max_length=254), AfterValidator(normalize_identifier)]
DisplayName = Annotated[
    str, StringConstraints(min_length=1, max_length=30), AfterValidator(normalize_name)
]


class UserResponse(ResponseSchema):
    id: UUID
    auth_id: str | None
    contact_phone: str | None
    display_name: str
    role: UserRole
    locale: Locale
    bone_balance: int
    is_suspended: bool
    created_at: datetime
    consents: list[ConsentType]
    has_required_consents: bool


class ProfileUpdate(RequestSchema):
    """An omitted field keeps its value. A null `contactPhone` clears it."""

    display_name: DisplayName | None = None
    locale: Locale | None = None
    contact_phone: PhoneNumber | None = None


class ConsentRequest(RequestSchema):
    types: list[ConsentType] = Field(min_length=1, max_length=len(ConsentType))


class StaffMemberResponse(ResponseSchema):
    id: UUID
    auth_id: str | None
    display_name: str
    role: UserRole


class StaffMemberPage(Page[StaffMemberResponse]):
    pass


class StaffMemberCreate(RequestSchema):
    identifier: Identifier


class RoleUpdate(RequestSchema):
    role: UserRole
