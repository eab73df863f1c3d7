from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints, computed_field
from pydantic_core import PydanticCustomError

from sallang.core.locales import Locale
from sallang.core.pagination import Page
from sallang.core.phone_numbers import PhoneNumber, format_phone_number, normalize_phone_number
from sallang.core.schemas import RequestSchema, ResponseSchema, normalize_name, normalize_typed_text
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


class AccountResponse(ResponseSchema):
    id: UUID
    auth_id: str | None
    display_name: str
    role: UserRole

    @computed_field
    def display_auth_id(self) -> str:
        """The e-mail address, or the phone number as it is written locally."""
        if self.auth_id and is_email_address(self.auth_id):
            return self.auth_id
        return format_phone_number(self.auth_id)


class UserResponse(AccountResponse):
    contact_phone: str | None
    locale: Locale
    bone_balance: int
    is_suspended: bool
    created_at: datetime
    consents: list[ConsentType]
    has_required_consents: bool

    @computed_field
    def display_contact_phone(self) -> str:
        return format_phone_number(self.contact_phone)


class ProfileUpdate(RequestSchema):
    """An omitted field keeps its value. A null `contactPhone` clears it."""

    display_name: DisplayName | None = None
    locale: Locale | None = None
    contact_phone: PhoneNumber | None = None


class ConsentRequest(RequestSchema):
    types: list[ConsentType] = Field(min_length=1, max_length=len(ConsentType))


class StaffMemberResponse(AccountResponse):
    pass


class StaffMemberPage(Page[StaffMemberResponse]):
    pass


class StaffMemberCreate(RequestSchema):
    identifier: Identifier


class RoleUpdate(RequestSchema):
    role: UserRole
