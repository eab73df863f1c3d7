from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from sallang.bookings.schemas import BookingSummary
from sallang.core.pagination import MAX_PAGE_SIZE, Page, PageQuery
from sallang.core.phone_numbers import PhoneContact, PhoneNumber
from sallang.core.schemas import RequestSchema, ResponseSchema
from sallang.dogs.schemas import DogSummary
from sallang.users.schemas import DisplayName


class CustomerQuery(PageQuery):
    # Staff search as they type, and two screens of rows arrive sooner than four.
    limit: int = Field(default=15, ge=1, le=MAX_PAGE_SIZE)
    search: str = Field(
        default="",
        max_length=60,
        description="Part of a guardian's or a dog's name, or the last digits of a phone number.",
    )


class CustomerSummary(ResponseSchema):
    """`dogs` holds the real dogs that the customer owns."""

    id: UUID
    display_name: str
    phone: PhoneContact | None
    has_login: bool
    dogs: list[DogSummary]


class CustomerPage(Page[CustomerSummary]):
    pass


class CustomerNoteResponse(ResponseSchema):
    id: UUID
    body: str
    author_name: str | None
    created_at: datetime


class CustomerDetail(CustomerSummary):
    """`sharedDogs` holds the dogs of which the customer is a family member."""

    email: str | None
    created_at: datetime
    shared_dogs: list[DogSummary]
    upcoming_bookings: list[BookingSummary]
    notes: list[CustomerNoteResponse]


class CustomerRequest(RequestSchema):
    display_name: DisplayName
    contact_phone: PhoneNumber | None = None


class CustomerNoteRequest(RequestSchema):
    body: Annotated[str, StringConstraints(min_length=1, max_length=1000)]


class OwnerInvite(ResponseSchema):
    code: str
    expires_at: datetime
