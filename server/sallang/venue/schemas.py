import datetime as dt
import re
from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
)
from pydantic_core import PydanticCustomError

from sallang.core.pagination import Page
from sallang.core.phone_numbers import PhoneContact, PhoneNumber
from sallang.core.schemas import (
    TYPED_NUMBER,
    AmountKrw,
    CalendarDate,
    ClockTime,
    RequestSchema,
    ResponseSchema,
    normalize_code,
    normalize_typed_text,
)
from sallang.venue.models import Service

TIME_GRID_MIN = 30
SOCIAL_HANDLE_PATTERN = re.compile(
    r"(?:(?:https?://)?(?:www\.)?instagram\.com/|@)?([a-z0-9._]{1,30})/?(?:\?.*)?"
)


def validate_grid_time(value: dt.time) -> dt.time:
    if value.tzinfo or value.minute % TIME_GRID_MIN or value.second or value.microsecond:
        raise PydanticCustomError("off_grid", "time must be HH:00 or HH:30, without an offset")
    return value


def normalize_social_handle(text: str) -> str:
    """Accept `name`, `@name` or the address of an Instagram profile, and return `name`."""
    match = SOCIAL_HANDLE_PATTERN.fullmatch(normalize_typed_text(text).lower())
    if match is None:
        raise PydanticCustomError("invalid_social_handle", "value is not an Instagram handle")
    return match[1]


def normalize_registration_number(text: str) -> str:
    match = re.fullmatch(r"([0-9]{3})([0-9]{2})([0-9]{5})", normalize_code(text))
    if match is None:
        raise PydanticCustomError("invalid_registration_number", "value must have 10 digits")
    return "-".join(match.groups())


GridTime = Annotated[dt.time, AfterValidator(validate_grid_time)]
SocialHandle = Annotated[
    str, StringConstraints(max_length=200), AfterValidator(normalize_social_handle)
]
RegistrationNumber = Annotated[
    str, StringConstraints(max_length=40), AfterValidator(normalize_registration_number)
]
ServiceList = Annotated[list[Service], Field(max_length=len(Service))]
Capacity = Annotated[int, Field(ge=1, le=500), TYPED_NUMBER]


class TimeRangeResponse(ResponseSchema):
    opens_at: ClockTime
    closes_at: ClockTime


class WeeklyHoursResponse(ResponseSchema):
    weekday: TimeRangeResponse
    weekend: TimeRangeResponse


class VenueContacts(ResponseSchema):
    general_phone: PhoneContact | None
    grooming_phone: PhoneContact | None


class SpecialDateResponse(ResponseSchema):
    date: dt.date
    name: str
    hours: TimeRangeResponse | None
    closed_services: list[Service]
    peak_surcharge_krw: int
    peak_services: list[Service]
    accepts_vouchers: bool


class OpenStatus(ResponseSchema):
    """`changesAt` is the next closing time while open, and otherwise the next opening time."""

    is_open: bool
    changes_at: dt.datetime


class VenueResponse(ResponseSchema):
    """`specialDates` starts today."""

    hours: WeeklyHoursResponse
    playroom_hours: WeeklyHoursResponse
    contacts: VenueContacts
    social_handle: str | None
    address: str | None
    business_registration_number: str | None
    open_status: OpenStatus
    special_dates: list[SpecialDateResponse]


class TimeRangeRequest(RequestSchema):
    opens_at: GridTime
    closes_at: GridTime

    @field_validator("closes_at")
    @classmethod
    def validate_order(cls, closes_at: dt.time, info: ValidationInfo) -> dt.time:
        if "opens_at" in info.data and closes_at <= info.data["opens_at"]:
            raise PydanticCustomError("closes_before_opening", "closesAt must be after opensAt")
        return closes_at


class WeeklyHoursRequest(RequestSchema):
    weekday: TimeRangeRequest
    weekend: TimeRangeRequest


class VenueContactsRequest(RequestSchema):
    general_phone: PhoneNumber | None = None
    grooming_phone: PhoneNumber | None = None


class VenueUpdate(RequestSchema):
    hours: WeeklyHoursRequest
    playroom_hours: WeeklyHoursRequest
    contacts: VenueContactsRequest
    social_handle: SocialHandle | None = None
    address: Annotated[str, StringConstraints(max_length=200)] | None = None
    business_registration_number: RegistrationNumber | None = None


class CapacityResponse(ResponseSchema):
    playroom: int
    daycare: int
    hotel: int
    grooming: int
    grooming_duration_min: int


class CapacityUpdate(RequestSchema):
    playroom: Capacity
    daycare: Capacity
    hotel: Capacity
    grooming: Capacity
    grooming_duration_min: int = Field(ge=TIME_GRID_MIN, le=480, multiple_of=TIME_GRID_MIN)


class SpecialDateQuery(RequestSchema):
    date: CalendarDate


class SpecialDateRequest(RequestSchema):
    """Replaces the date's settings. Existing bookings keep their times and estimates."""

    date: CalendarDate
    name: Annotated[str, StringConstraints(max_length=40)] = ""
    hours: TimeRangeRequest | None = None
    closed_services: ServiceList = Field(default_factory=list)
    peak_surcharge_krw: AmountKrw = 0
    peak_services: ServiceList = Field(default_factory=lambda: list(Service))
    accepts_vouchers: bool = True


class AnnouncementResponse(ResponseSchema):
    id: UUID
    title: str
    body: str
    is_pinned: bool
    pushed_at: dt.datetime | None
    created_at: dt.datetime


class AnnouncementPage(Page[AnnouncementResponse]):
    pass


class AnnouncementRequest(RequestSchema):
    """Pinning an announcement unpins the previous one."""

    title: Annotated[str, StringConstraints(min_length=1, max_length=60)]
    body: Annotated[str, StringConstraints(max_length=1000)] = ""
    is_pinned: bool = True
